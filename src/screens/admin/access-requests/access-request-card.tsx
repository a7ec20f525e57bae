import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccessRequestResponse } from '@/api/generated';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';

import { ApprovalSheet, RejectionSheet } from './decision-sheets';

function AccessDecisionButtons({ accessRequest }: { accessRequest: AccessRequestResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const approvalSheet = useDisclosure();
  const rejectionSheet = useDisclosure();
  return (
    <>
      <OfflineHint />
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t('approvals.reject')}
          disabled={!isOnline}
          onPress={rejectionSheet.open}
          className="grow"
        />
        <Button
          label={t('approvals.approve')}
          disabled={!isOnline}
          onPress={approvalSheet.open}
          className="grow"
        />
      </ButtonRow>
      <ApprovalSheet accessRequest={accessRequest} sheet={approvalSheet} />
      <RejectionSheet accessRequest={accessRequest} sheet={rejectionSheet} />
    </>
  );
}

export function AccessRequestCard({ accessRequest }: { accessRequest: AccessRequestResponse }) {
  const { t } = useTranslation();
  const { formatElapsedTime } = useLocaleFormat();
  const { fullName, email, businessUnit, reason, status, reviewer, createdAt } = accessRequest;

  return (
    <Card role="group" aria-label={fullName}>
      <View className="flex-row items-center gap-3">
        <InitialsBadge fullName={fullName} />
        <View className="flex-1">
          <Text variant="strong">{fullName}</Text>
          <Text variant="caption" selectable>
            {email}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2.5 rounded-xl bg-background px-3 py-2">
        <Icon name="businessUnit" size={18} />
        <Text variant="caption" tone="content" className="flex-1">
          {businessUnit.name}
        </Text>
        <Text variant="caption">{formatElapsedTime(createdAt)}</Text>
      </View>
      <Text>{reason}</Text>
      {status === 'pending' && <AccessDecisionButtons accessRequest={accessRequest} />}
      {status !== 'pending' && reviewer && (
        <InlineMessage
          tone={status === 'approved' ? 'success' : 'muted'}
          icon={status === 'approved' ? 'checkCircle' : 'block'}
          message={t(`admin.requests.decidedBy.${status}`, { name: reviewer.fullName })}
        />
      )}
    </Card>
  );
}
