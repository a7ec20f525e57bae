import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { SourcedItem } from '@/api/generated';
import { useItemSearchQuery } from '@/api/items';
import { flattenPages } from '@/api/paged-query';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Icon } from '@/components/ui/icon';
import { ErrorNotice, InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const MAX_MATCH_COUNT = 4;

interface ItemMatchesProps {
  searchText: string;
  onSelect: (item: SourcedItem) => void;
}

/** The best few catalog matches for `searchText`, as rows for a sheet. */
export function ItemMatches({ searchText, onSelect }: ItemMatchesProps) {
  const { t } = useTranslation();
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
  if (items.length === 0) return <InlineMessage tone="muted" message={t('scanner.noMatches')} />;
  return items.map((item) => (
    <Pressable
      key={item.id}
      role="button"
      aria-label={item.name}
      onPress={() => onSelect(item)}
      className="active:opacity-60"
    >
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={item.sku}
        trailing={<Icon name="chevronRight" size={18} color="muted" />}
      />
    </Pressable>
  ));
}
