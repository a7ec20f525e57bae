import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useItemQuery, useItemStockLevelsQuery } from '@/api/items';
import { CartButton } from '@/components/cart/cart-button';
import { EditItemButton } from '@/components/catalog/edit-item-button';
import { ItemImage } from '@/components/catalog/item-image';
import { ItemPrice } from '@/components/catalog/item-price';
import { SplitRow } from '@/components/ui/detail-row';
import { Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useActiveColorScheme } from '@/hooks/use-palette';
import { useCurrentUser } from '@/stores/session-store';

import { AddToCartBar } from './add-to-cart-bar';
import { InventoryDetailsTab } from './inventory-details-tab';
import { ItemDetailsTab } from './item-details-tab';
import { SummaryTab } from './summary-tab';

const TABS = ['summary', 'details', 'inventory'] as const;

function ItemSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-6 w-3/4" />
      <SkeletonBlock className="w-1/3" />
      <SkeletonBlock className="h-12 rounded-control" />
      <SkeletonBlock className="h-44 rounded-card" />
    </Skeleton>
  );
}

export function ItemScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  const { businessUnit } = useCurrentUser();
  const colorScheme = useActiveColorScheme();
  const itemQuery = useItemQuery(route.params.itemId);
  const levelsQuery = useItemStockLevelsQuery(route.params.itemId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');

  const item = itemQuery.data;
  if (!item)
    return <PlaceholderScreen title={t('item.title')} query={itemQuery} skeleton={<ItemSkeleton />} />;
  const isOrderable = !item.archived && item.currency === businessUnit.currency;

  return (
    <Screen
      title={t('item.title')}
      actions={
        <>
          <EditItemButton itemId={item.id} />
          <CartButton />
        </>
      }
      footer={isOrderable && <AddToCartBar item={item} />}
    >
      <ScreenScrollView onRefresh={() => Promise.all([itemQuery.refetch(), levelsQuery.refetch()])}>
        <StaleDataBanner query={itemQuery} />
        <View className="items-center rounded-card bg-surface p-3">
          <ItemImage
            url={item.imageUrl}
            placeholderUrl={item.thumbnailUrl}
            size={136}
            isPlain={colorScheme === 'light'}
          />
        </View>
        <View>
          <Text role="heading" variant="subtitle">
            {item.name}
          </Text>
          <SplitRow>
            <Text tone="muted" selectable className="shrink">
              {item.sku}
            </Text>
            <ItemPrice item={item} />
          </SplitRow>
        </View>
        {item.archived && <Notice tone="warning" icon="archive" message={t('item.archived')} />}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`item.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'summary' && <SummaryTab item={item} />}
        {tab === 'details' && <ItemDetailsTab item={item} levelsQuery={levelsQuery} />}
        {tab === 'inventory' && <InventoryDetailsTab levelsQuery={levelsQuery} />}
      </ScreenScrollView>
    </Screen>
  );
}
