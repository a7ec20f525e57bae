import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportCounts } from '@/api/generated';
import { useConfirmImportMutation } from '@/api/imports';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/menu-row';
import { ErrorNotice, InlineMessage, OfflineHint } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';

/** Confirms a previewed import. Refused rows block it until the user chooses to skip them. */
export function ConfirmFooter({ importId, counts }: { importId: string; counts: ImportCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useLocaleFormat();
  const isOnline = useIsOnline();
  const confirmMutation = useConfirmImportMutation(importId);
  const [skipRefusedRows, setSkipRefusedRows] = useState(false);
  const changedRowCount = counts.created + counts.updated;
  const hasRefusedRows = counts.refused > 0;

  if (changedRowCount === 0)
    return (
      <>
        <InlineMessage
          tone={hasRefusedRows ? 'warning' : 'success'}
          message={t(hasRefusedRows ? 'imports.preview.onlyRefused' : 'imports.preview.upToDate')}
        />
        <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
      </>
    );
  return (
    <>
      {hasRefusedRows && (
        <View className="-my-2">
          <SwitchRow
            icon="block"
            tint="rose"
            label={t('imports.preview.skip', {
              count: counts.refused,
              formattedCount: formatNumber(counts.refused),
            })}
            description={t('imports.preview.skipHint')}
            isOn={skipRefusedRows}
            onChange={setSkipRefusedRows}
          />
        </View>
      )}
      <OfflineHint />
      <ErrorNotice error={confirmMutation.error} />
      <Button
        label={t('imports.preview.confirm', {
          count: changedRowCount,
          formattedCount: formatNumber(changedRowCount),
        })}
        isPending={confirmMutation.isPending}
        disabled={!isOnline || (hasRefusedRows && !skipRefusedRows)}
        onPress={() => confirmMutation.mutate({ skipRefusedRows })}
      />
    </>
  );
}
