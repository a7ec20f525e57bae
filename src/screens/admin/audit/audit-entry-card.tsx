import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AuditEntityType, AuditEntryResponse } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import type { TileTint } from '@/constants/palettes';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { formatAuditValue, isSecretField } from '@/lib/audit-values';
import { joinParts } from '@/lib/text';

const ENTITY_TILES: Record<AuditEntityType, { icon: IconName; tint: TileTint }> = {
  user: { icon: 'profile', tint: 'blue' },
  business_unit: { icon: 'businessUnit', tint: 'purple' },
  store: { icon: 'store', tint: 'blue' },
  item: { icon: 'package', tint: 'green' },
  supplier: { icon: 'supplier', tint: 'orange' },
  stock_level: { icon: 'stock', tint: 'cyan' },
};

function ValueChange({ entry }: { entry: AuditEntryResponse }) {
  const { t } = useTranslation();
  const localeFormat = useLocaleFormat();
  if (isSecretField(entry.field)) return <Text>{t('admin.audit.secretChanged')}</Text>;

  const oldValue = formatAuditValue(t, localeFormat, entry, entry.oldValue);
  const newValue = formatAuditValue(t, localeFormat, entry, entry.newValue);
  return (
    <Text tone="muted" aria-label={t('admin.audit.change', { oldValue, newValue })}>
      {oldValue} → <Text variant="strong">{newValue}</Text>
    </Text>
  );
}

export function AuditEntryCard({ entry }: { entry: AuditEntryResponse }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const actorLabel = entry.actor
    ? t('admin.audit.byUser', { name: entry.actor.fullName })
    : t('admin.audit.bySystem');

  return (
    <Card role="group" aria-label={entry.entityName} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...ENTITY_TILES[entry.entityType]} />
        <View className="flex-1">
          <Text variant="strong">{entry.entityName}</Text>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="caption">{actorLabel}</Text>
            <Text variant="caption">{formatDayAndTime(entry.createdAt)}</Text>
          </View>
        </View>
      </View>
      <View className="rounded-xl bg-background px-3 py-2">
        <Text variant="label">{joinParts(t(`admin.audit.fields.${entry.field}`), entry.storeName)}</Text>
        <ValueChange entry={entry} />
      </View>
    </Card>
  );
}
