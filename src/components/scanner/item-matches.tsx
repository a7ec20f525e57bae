import type { ReactNode } from 'react';

import type { SourcedItem } from '@/api/generated';
import { useItemSearchQuery } from '@/api/items';
import { flattenPages } from '@/api/paged-query';
import { ItemOption } from '@/components/stock/item-option';
import { ErrorNotice, OfflineHint } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const MAX_MATCH_COUNT = 4;

interface ItemMatchesProps {
  searchText: string;
  emptyState: ReactNode;
  onSelect: (item: SourcedItem) => void;
}

/** The best few catalog matches for `searchText`, as rows for a sheet. */
export function ItemMatches({ searchText, emptyState, onSelect }: ItemMatchesProps) {
  const query = useItemSearchQuery({ q: useDebouncedValue(searchText.trim()) });
  const items = flattenPages(query.data).slice(0, MAX_MATCH_COUNT);

  if (!query.data) {
    if (query.error) return <ErrorNotice error={query.error} />;
    if (query.isPaused) return <OfflineHint />;
    return (
      <Skeleton>
        <SkeletonBlock className="h-12" />
      </Skeleton>
    );
  }
  if (items.length === 0) return emptyState;
  return items.map((item) => (
    <ItemOption key={item.id} item={item} caption={item.sku} onPress={() => onSelect(item)} />
  ));
}
