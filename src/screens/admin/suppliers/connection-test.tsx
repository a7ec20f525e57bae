import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ConnectionCheck } from '@/api/generated';
import { useConnectionTestMutation } from '@/api/suppliers';
import { Button } from '@/components/ui/button';
import { ErrorNotice, InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';

function CheckResult({ target, failure, supplierMessage }: ConnectionCheck) {
  const { t } = useTranslation();
  if (!failure) return <InlineMessage tone="success" message={t(`supplierAdmin.test.passed.${target}`)} />;
  return (
    <>
      <InlineMessage
        tone="danger"
        message={t(`supplierAdmin.test.failed.${target}`, { cause: t(`purchasing.failures.${failure}`) })}
      />
      {supplierMessage ? (
        <Text variant="caption" numberOfLines={4} selectable>
          {t('purchasing.supplierMessage', { message: supplierMessage })}
        </Text>
      ) : null}
    </>
  );
}

/** Tests the supplier's saved settings, and shows the result for each address. */
export function ConnectionTest({ supplierId }: { supplierId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, data, error, isPending, reset } = useConnectionTestMutation(supplierId);
  // A result from before the edit screen opened would describe the previous settings.
  useFocusEffect(reset);

  return (
    <>
      <OfflineHint />
      <ErrorNotice error={error} />
      {data?.checks.map((check) => (
        <CheckResult key={check.target} {...check} />
      ))}
      <Button
        label={t('supplierAdmin.test.action')}
        disabled={!isOnline}
        isPending={isPending}
        onPress={mutate}
      />
    </>
  );
}
