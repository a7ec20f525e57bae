import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import { useIsOnline } from '@/hooks/use-is-online';
import { translateError } from '@/lib/api-error';

import { Icon } from './icon';
import { LinkButton } from './link-button';
import { Text } from './text';

const TONES = {
  muted: { icon: 'info', className: 'bg-fill' },
  success: { icon: 'checkCircle', className: 'bg-success/10' },
  warning: { icon: 'warning', className: 'bg-warning-fill/15' },
  danger: { icon: 'error', className: 'bg-danger/10' },
} as const;

export interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An icon and one sentence, as shown under a field or inside a card. */
export function InlineMessage({ tone, message, icon, action }: NoticeProps) {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" className="flex-row gap-1.5">
      <Icon name={icon ?? TONES[tone].icon} size={18} color={tone} />
      <Text variant="label" tone={tone} className="flex-1">
        {message}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}

/** An InlineMessage on a tinted background. */
export function Notice(props: NoticeProps) {
  return (
    <View className={twJoin('rounded-control p-3.5', TONES[props.tone].className)}>
      <InlineMessage {...props} />
    </View>
  );
}

/** Explains a failed request. It renders nothing without an error. */
export function ErrorNotice({ error, onRetry }: { error: Error | null | undefined; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={translateError(t, error)} action={action} />;
}

/** Says why the action beside it is disabled. It renders nothing while online. */
export function OfflineHint({ message }: { message?: string }) {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <InlineMessage tone="muted" icon="offline" message={message ?? t('common.needsConnection')} />
  );
}
