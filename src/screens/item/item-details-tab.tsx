import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemResponse, StockLevelResponse } from '@/api/generated';
import { flattenPages, type PagedQuery } from '@/api/paged-query';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { STORE_ICONS } from '@/constants/icons';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';
import { describePriceUnit, translateUnit } from '@/lib/units';
import { useCurrentUser } from '@/stores/session-store';

import { SiteStock } from './site-stock';

function StoreStockRow({ level }: { level: StockLevelResponse }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const isHomeStore = level.storeId === useCurrentUser().homeStoreId;

  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={STORE_ICONS[level.store.kind]} tint={isHomeStore ? 'blue' : 'grey'} />
      <View className="flex-1">
        <Text variant="strong">{level.store.name}</Text>
        <Text variant="caption">{level.store.site.name}</Text>
        <Text variant="caption">
          {joinParts(
            level.bin && t('item.bin', { bin: level.bin }),
            level.reserved > 0 && t('item.reserved', { count: level.reserved }),
          )}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="heading">{formatNumber(level.onHand)}</Text>
        <Text variant="caption">{t('item.onHand')}</Text>
      </View>
    </View>
  );
}

export function ItemDetailsTab({
  item,
  levelsQuery,
}: {
  item: ItemResponse;
  levelsQuery: PagedQuery<StockLevelResponse>;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const levels = flattenPages(levelsQuery.data);

  return (
    <>
      <Card>
        <DetailRow label={t('item.unitOfMeasure')} value={translateUnit(t, item.unitOfMeasure)} />
        <DetailRow
          label={t('item.catalogPrice')}
          value={`${formatMoney(item.packPrice, item.currency)} / ${describePriceUnit(t, item)}`}
        />
        <DetailRow label={t('item.barcode')} value={item.barcode} />
      </Card>
      {levels.length === 0 ? (
        <SiteStock item={item} levelsQuery={levelsQuery} />
      ) : (
        <RowGroup>
          {levels.map((level) => (
            <StoreStockRow key={level.storeId} level={level} />
          ))}
        </RowGroup>
      )}
      {levelsQuery.hasNextPage && (
        <Button
          variant="secondary"
          label={t('item.moreStores')}
          isPending={levelsQuery.isFetchingNextPage}
          onPress={levelsQuery.fetchNextPage}
        />
      )}
    </>
  );
}
