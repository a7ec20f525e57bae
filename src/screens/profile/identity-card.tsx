import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { Text } from '@/components/ui/text';
import { addEmailWrapPoint, joinParts } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

export function IdentityCard() {
  const { t } = useTranslation();
  const { fullName, email, role, employeeId, businessUnit } = useCurrentUser();
  return (
    <Card className="flex-row items-center">
      <InitialsBadge fullName={fullName} variant="accent" />
      <View className="flex-1">
        <Text variant="heading">{fullName}</Text>
        <View
          accessible
          accessibilityHint={t('profile.emailReadOnly')}
          className="flex-row items-center gap-1"
        >
          <Text variant="caption" className="shrink">
            {addEmailWrapPoint(email)}
          </Text>
          <Icon name="lock" size={14} color="muted" />
        </View>
        <Text variant="caption">
          {joinParts(t(`common.roles.${role}`), employeeId && t('profile.employeeId', { employeeId }))}
        </Text>
        <Text variant="caption">{businessUnit.name}</Text>
      </View>
    </Card>
  );
}
