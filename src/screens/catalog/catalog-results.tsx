import { useTranslation } from 'react-i18next';

import { useItemSearchQuery } from '@/api/items';
import { EmptyCatalog } from '@/components/catalog/empty-catalog';
import { NoResultsState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsServerReachable } from '@/stores/connection-store';

import type { CatalogFilters } from './catalog-filter-chips';
import { ItemCard } from './item-card';
import { RecentItems } from './recent-items';

interface CatalogResultsProps {
  q: string;
  filters: CatalogFilters;
  /** The store whose stock each card shows. */
  stockStoreId: string | undefined;
  onClear: () => void;
}

export function CatalogResults({ q, filters, stockStoreId, onClear }: CatalogResultsProps) {
  const { t } = useTranslation();
  const isServerReachable = useIsServerReachable();
  const searchParameters = { ...filters, q, store: filters.store?.id };
  const searchQuery = useItemSearchQuery(searchParameters);
  const isFiltered = Object.values(searchParameters).some(Boolean);
  const correctedQuery = searchQuery.data?.pages[0]?.correctedQuery;

  return (
    <QueryList
      query={searchQuery}
      getKey={(item) => item.id}
      renderItem={(item) => <ItemCard item={item} stockStoreId={stockStoreId} />}
      extraData={stockStoreId}
      scrollResetKey={JSON.stringify(searchParameters)}
      skeleton={<CardListSkeleton hasImage />}
      header={
        <>
          {!isFiltered && <RecentItems />}
          {correctedQuery ? (
            <Text variant="caption">
              {t('catalog.showingResultsFor')}{' '}
              <Text variant="label" tone="content">
                {correctedQuery}
              </Text>
            </Text>
          ) : null}
        </>
      }
      emptyState={
        isFiltered ? (
          <NoResultsState
            message={t(isServerReachable ? 'catalog.noResultsHint' : 'catalog.noOfflineResultsHint')}
            onClear={onClear}
          />
        ) : (
          <EmptyCatalog />
        )
      }
    />
  );
}
