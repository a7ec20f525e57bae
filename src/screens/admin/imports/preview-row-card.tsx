import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFieldChange, ImportFieldOption, ImportRowResponse } from '@/api/generated';
import { Card, Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeChange, isLongChange, listDisplayedChanges } from '@/lib/import-changes';

function ChangeRow({ label, change }: { label: string; change: ImportFieldChange }) {
  const { t } = useTranslation();
  const { locale } = useLocaleFormat();
  if (!isLongChange(change)) return <DetailRow label={label} value={describeChange(t, locale, change)} />;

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

export function PreviewRowCard({ row, fields }: { row: ImportRowResponse; fields: ImportFieldOption[] }) {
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
        <ChangeRow
          key={change.field}
          label={fields.find(({ field }) => field === change.field)?.label ?? ''}
          change={change}
        />
      ))}
      {row.refusals.map(({ message }) => (
        <InlineMessage key={message} tone="danger" message={message} />
      ))}
    </Card>
  );
}
