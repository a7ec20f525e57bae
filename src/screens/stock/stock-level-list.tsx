import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreStockView } from '@/api/generated';
import { useStoreStockQuery } from '@/api/stock';
import { StockLevelCard } from '@/components/stock/stock-level-card';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { CardListSkeleton } from '@/components/ui/skeleton';

interface StockLevelListProps {
  storeId: string;
  view: StoreStockView;
  /** Hidden during a search, so that the matches appear above the keyboard. */
  summary: ReactNode;
  viewSelector: ReactNode;
}

export function StockLevelList({ storeId, view, summary, viewSelector }: StockLevelListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const q = view === 'all' ? searchText : '';
  const query = useStoreStockQuery(storeId, { view, q });

  return (
    <QueryList
      query={query}
      getKey={(stock) => stock.itemId}
      renderItem={(stock) => (
        <StockLevelCard
          stock={stock}
          onPress={() => navigation.navigate('StockItem', { itemId: stock.itemId })}
        />
      )}
      scrollResetKey={q}
      header={
        <>
          {q === '' && summary}
          {viewSelector}
          {view === 'all' && (
            <DebouncedSearchField
              placeholder={t('stock.searchPlaceholder')}
              q={searchText}
              onSearch={setSearchText}
            />
          )}
        </>
      }
      skeleton={<CardListSkeleton hasImage />}
      emptyState={
        q === '' ? (
          <EmptyState
            isCompact
            icon={view === 'low' ? 'checkAll' : undefined}
            title={t(`stock.empty.${view}`)}
            message={t(`stock.empty.${view}Hint`)}
          />
        ) : (
          <NoResultsState onClear={() => setSearchText('')} />
        )
      }
    />
  );
}
