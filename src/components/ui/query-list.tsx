import { type ReactNode, useMemo } from 'react';

import { flattenPages, type PagedQuery, useRequestNextPage } from '@/api/paged-query';

import { ErrorNotice } from './notice';
import { QueryPlaceholder, StaleDataBanner } from './query-states';
import { ScreenList, type ScreenListProps } from './screen-list';
import { CardListSkeleton } from './skeleton';

interface QueryListProps<Item> extends Omit<
  ScreenListProps<Item>,
  'items' | 'footer' | 'onRefresh' | 'onEndReached'
> {
  query: PagedQuery<Item>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Set when a tall header leaves the list little room. See QueryPlaceholder. */
  isCompact?: boolean;
}

/** A paged list with its loading, empty, error and offline states. */
export function QueryList<Item>({
  query,
  emptyState,
  skeleton,
  isCompact,
  header,
  ...listProps
}: QueryListProps<Item>) {
  // Rows of the previous filters are shown only while the new rows are being fetched.
  const data = query.isPlaceholderData && !query.isFetching ? undefined : query.data;
  const items = useMemo(() => flattenPages(data), [data]);
  const requestNextPage = useRequestNextPage(query);

  function renderFooter(): ReactNode {
    if (items.length === 0) {
      return data && !query.isPlaceholderData ? (
        emptyState
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} isCompact={isCompact} />
      );
    }
    if (query.isFetchingNextPage) return <CardListSkeleton cardCount={1} />;
    return query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <ScreenList
      {...listProps}
      items={items}
      header={
        <>
          <StaleDataBanner query={query} />
          {header}
        </>
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
      onEndReached={requestNextPage}
    />
  );
}
