import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFieldChange, ImportResponse, ImportRowResponse } from '@/api/generated';
import { Card, Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeChange, isLongChange, listDisplayedChanges } from '@/lib/import-changes';
import { formatPriceInput } from '@/lib/number-input';

function ChangeRow({ job, change }: { job: ImportResponse; change: ImportFieldChange }) {
  const { t } = useTranslation();
  const { locale, formatMoney } = useLocaleFormat();
  const label = job.fields.find(({ field }) => field === change.field)?.label ?? '';

  function formatPrice(amount: string): string {
    // When each row names its store, the currency can differ from row to row.
    const hasOneCurrency = job.kind === 'items' || job.store !== null;
    return hasOneCurrency ? formatMoney(amount, job.currency) : formatPriceInput(amount, locale);
  }

  if (!isLongChange(change))
    return <DetailRow label={label} value={describeChange(t, formatPrice, change)} />;

  return (
    <View className="gap-0.5">
      <Text tone="muted">{label}</Text>
      {change.oldValue ? (
        <Text variant="caption" numberOfLines={3} className="line-through">
          {change.oldValue}
        </Text>
      ) : null}
      <Text numberOfLines={4}>{change.newValue}</Text>
    </View>
  );
}

export function PreviewRowCard({ job, row }: { job: ImportResponse; row: ImportRowResponse }) {
  const { t } = useTranslation();
  const changes = listDisplayedChanges(row);

  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {row.name || row.key || t('imports.preview.unnamedRow')}
          </Text>
          {row.name && row.key ? <Text variant="caption">{row.key}</Text> : null}
        </View>
        <View className="rounded-full bg-fill px-2.5 py-1">
          <Text variant="label">{t('imports.preview.rowNumber', { rowNumber: row.rowNumber })}</Text>
        </View>
      </View>
      {changes.length > 0 && <Divider />}
      {changes.map((change) => (
        <ChangeRow key={change.field} job={job} change={change} />
      ))}
      {row.refusals.map(({ message }) => (
        <InlineMessage key={message} tone="danger" message={message} />
      ))}
    </Card>
  );
}
