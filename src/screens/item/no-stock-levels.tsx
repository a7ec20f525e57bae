import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { QueryPlaceholder, type QueryState } from '@/components/ui/query-states';
import { CardListSkeleton } from '@/components/ui/skeleton';

/** What a tab shows while it has no stock level: the query's state, or that no store has the part. */
export function NoStockLevels({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  if (query.data === undefined)
    return <QueryPlaceholder query={query} skeleton={<CardListSkeleton cardCount={2} />} />;
  return <Notice tone="muted" message={t('item.notStocked')} />;
}
