import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboardQuery } from '@/api/dashboard';
import { useOrdersQuery } from '@/api/orders';
import { flattenPages } from '@/api/paged-query';
import { useSearchCatalogAction } from '@/components/catalog/use-search-catalog-action';
import { OrderCard } from '@/components/orders/order-card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ANY_DATE, DateFilterButton, DateFilterChip } from '@/components/ui/date-filter';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { useDraftsStore } from '@/stores/drafts-store';

import { ApprovalsShortcut } from './approvals-shortcut';
import { DraftList } from './draft-list';
import { STATUS_FILTERS, type StatusFilter } from './status-filters';

export function OrdersScreen({ route }: StaticScreenProps<{ status?: StatusFilter } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchCatalogAction = useSearchCatalogAction();
  const [q, setQ] = useState('');
  const [dateRange, setDateRange] = useState(ANY_DATE);
  const statusFilter = STATUS_FILTERS.find(({ name }) => name === route.params?.status) ?? STATUS_FILTERS[0];

  const filters = { q, status: statusFilter.statuses, ...dateRange };
  const ordersQuery = useOrdersQuery(filters);
  const openOrderCount = useDashboardQuery().data?.openOrderCount;
  const hasStatusOrDateFilter =
    statusFilter.name !== 'all' || Boolean(dateRange.dateFrom || dateRange.dateTo);
  const isFiltered = hasStatusOrDateFilter || q !== '';
  const hasDrafts = useDraftsStore((state) => state.savedDrafts.length > 0);
  const isListEmpty =
    ordersQuery.isSuccess && !ordersQuery.isPlaceholderData && flattenPages(ordersQuery.data).length === 0;
  const showsFilters = isFiltered || hasDrafts || !isListEmpty;
  const selectStatus = (status: StatusFilter) => navigation.dispatch(CommonActions.setParams({ status }));

  function clearFilters(): void {
    setQ('');
    setDateRange(ANY_DATE);
    selectStatus('all');
  }

  return (
    <Screen
      title={t('common.tabs.orders')}
      subtitle={openOrderCount ? t('orders.openCount', { count: openOrderCount }) : undefined}
      actions={showsFilters && <DateFilterButton range={dateRange} onChange={setDateRange} />}
      toolbar={
        showsFilters && (
          <>
            <DebouncedSearchField
              placeholder={t('orders.searchPlaceholder')}
              autoCapitalize="characters"
              q={q}
              onSearch={setQ}
            />
            <ChipRow>
              <DateFilterChip range={dateRange} onChange={setDateRange} />
              {STATUS_FILTERS.map(({ name }) => (
                <Chip
                  key={name}
                  label={t(`orders.filters.${name}`)}
                  isSelected={name === statusFilter.name}
                  onPress={() => selectStatus(name)}
                />
              ))}
            </ChipRow>
          </>
        )
      }
    >
      <QueryList
        query={ordersQuery}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} />}
        scrollResetKey={JSON.stringify(filters)}
        header={
          <>
            {!isFiltered && <ApprovalsShortcut />}
            {!hasStatusOrDateFilter && <DraftList searchText={q} />}
          </>
        }
        emptyState={
          isFiltered ? (
            <NoResultsState onClear={clearFilters} />
          ) : (
            <EmptyState
              title={t('orders.empty')}
              message={t('orders.emptyHint')}
              action={searchCatalogAction}
            />
          )
        }
      />
    </Screen>
  );
}
