import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRetryEmailMutation } from '@/api/failed-emails';
import type { FailedEmail } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { LinkButton } from '@/components/ui/link-button';
import { InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

/** The SMTP error is untranslated technical text, so it appears on request. */
function ErrorDetails({ message }: { message: string }) {
  const { t } = useTranslation();
  const details = useDisclosure();
  if (!details.isOpen) return <LinkButton label={t('admin.emails.showError')} onPress={details.open} />;
  return (
    <View className="rounded-xl bg-background px-3 py-2">
      <Text variant="caption" tone="content" selectable>
        {message}
      </Text>
    </View>
  );
}

export function FailedEmailCard({ failedEmail }: { failedEmail: FailedEmail }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const isOnline = useIsOnline();
  const { id, email, subject, status, attempts, lastError, nextAttemptAt, createdAt } = failedEmail;
  const { mutateAsync, isPending } = useRetryEmailMutation(id);

  function retryEmail(): void {
    mutateAsync().then(
      () => presentToast({ message: t('admin.emails.retrying', { email }) }),
      presentErrorToast,
    );
  }

  return (
    <Card role="group" aria-label={email}>
      <View className="flex-row gap-3">
        <IconTile icon="email" tint="rose" />
        <View className="flex-1">
          <Text variant="strong">{subject}</Text>
          <Text variant="caption" selectable>
            {email}
          </Text>
          <Text variant="caption">{formatDayAndTime(createdAt)}</Text>
        </View>
      </View>
      {status === 'queued' && nextAttemptAt ? (
        <InlineMessage
          tone="warning"
          icon="clock"
          message={t('admin.emails.nextAttempt', { time: formatDayAndTime(nextAttemptAt) })}
        />
      ) : (
        <InlineMessage tone="danger" message={t('admin.emails.notDelivered', { count: attempts })} />
      )}
      {lastError ? <ErrorDetails message={lastError} /> : null}
      <OfflineHint />
      <Button
        variant="secondary"
        icon="send"
        label={t('admin.emails.retry')}
        isPending={isPending}
        disabled={!isOnline}
        onPress={retryEmail}
      />
    </Card>
  );
}
