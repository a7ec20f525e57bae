import type { ReactNode } from 'react';

import type { ItemSummary, SourceStock, StoreResponse, StoreStockResponse } from '@/api/generated';
import { useItemQuery } from '@/api/items';
import { useItemStockQuery } from '@/api/stock-items';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { hasErrorCode } from '@/lib/api-error';
import { NoStoreScreen } from '@/screens/stock/no-store-screen';
import { useSelectedStore } from '@/stores/selected-store';

export interface StockItem {
  store: StoreResponse;
  item: ItemSummary;
  /** The server's figures, or else the fewer ones of the synced catalog. */
  stock: StoreStockResponse | SourceStock | undefined;
  isNotStocked: boolean;
}

interface StockItemLoaderProps {
  title: string;
  itemId: string;
  children: (stockItem: StockItem) => ReactNode;
}

function StoreItemLoader({
  store,
  title,
  itemId,
  children,
}: StockItemLoaderProps & { store: StoreResponse }) {
  const stockQuery = useItemStockQuery(store.id, itemId);
  const itemQuery = useItemQuery(itemId);
  const item = stockQuery.data?.item ?? itemQuery.data;
  if (!item) {
    return (
      <PlaceholderScreen
        title={title}
        query={itemQuery}
        skeleton={<CardListSkeleton cardCount={2} hasImage />}
      />
    );
  }

  const catalogStocks = itemQuery.data?.sources.flatMap((source) => source.stock ?? []);
  const stock = stockQuery.data ?? catalogStocks?.find((candidate) => candidate.store.id === store.id);
  return children({ store, item, stock, isNotStocked: hasErrorCode(stockQuery.error, 'item_not_stocked') });
}

/** Loads an item and its stock at the selected store, and shows a placeholder screen meanwhile. */
export function StockItemLoader(props: StockItemLoaderProps) {
  const store = useSelectedStore();
  return store ? <StoreItemLoader key={props.itemId} store={store} {...props} /> : <NoStoreScreen />;
}
