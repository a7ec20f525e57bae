import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SourcedItem } from '@/api/generated';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import type { QueryState } from '@/components/ui/query-states';
import { Text } from '@/components/ui/text';
import { useIsServerReachable } from '@/stores/connection-store';
import { useCurrentUser } from '@/stores/session-store';

import { NoStockLevels } from './no-stock-levels';

/** Stands in for stock levels that cannot be loaded, with the bins and quantities of the item's sources. */
export function SiteStock({ item, levelsQuery }: { item: SourcedItem; levelsQuery: QueryState }) {
  const { t } = useTranslation();
  const { homeStoreId } = useCurrentUser();
  const isServerReachable = useIsServerReachable();
  const stocks = item.sources.flatMap(({ stock }) => stock ?? []);
  if (isServerReachable || stocks.length === 0) return <NoStockLevels query={levelsQuery} />;

  return (
    <RowGroup>
      {stocks.map(({ store, bin, availableQty }) => (
        <View key={store.id} className="flex-row items-center gap-3 py-3">
          <IconTile icon="stock" tint={store.id === homeStoreId ? 'blue' : 'grey'} />
          <View className="flex-1">
            <Text variant="strong">{store.name}</Text>
            <View className="flex-row flex-wrap justify-between gap-x-2">
              {bin !== '' && <Text variant="caption">{t('item.bin', { bin })}</Text>}
              <Text variant="label" tone="content">
                {t('cart.available', { count: availableQty })}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
