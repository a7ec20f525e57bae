import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuditEntriesQuery } from '@/api/audit-entries';
import type { AuditCategory, UserSummary } from '@/api/generated';
import { ChipRow } from '@/components/ui/chip';
import { ANY_DATE, DateFilterButton, DateFilterChip } from '@/components/ui/date-filter';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { FilterChip } from '@/components/ui/filter-chip';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';

import { ActorChip } from './actor-chip';
import { AuditEntryCard } from './audit-entry-card';

const CATEGORIES: AuditCategory[] = ['access', 'limit', 'price', 'supplier', 'stock_setting'];

/** With params, it lists the entries of one record. */
export function AuditScreen({
  route,
}: StaticScreenProps<{ entityId: string; entityName: string } | undefined>) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [category, setCategory] = useState<AuditCategory>();
  const [actor, setActor] = useState<UserSummary>();
  const [dateRange, setDateRange] = useState(ANY_DATE);
  const filters = { q, category, actorId: actor?.id, ...dateRange };
  const entriesQuery = useAuditEntriesQuery({ ...filters, entityId: route.params?.entityId });

  function clearFilters(): void {
    setQ('');
    setCategory(undefined);
    setActor(undefined);
    setDateRange(ANY_DATE);
  }

  return (
    <Screen
      title={t('admin.audit.title')}
      subtitle={route.params?.entityName}
      actions={<DateFilterButton range={dateRange} onChange={setDateRange} />}
      toolbar={
        <>
          {!route.params && (
            <DebouncedSearchField placeholder={t('admin.audit.search')} q={q} onSearch={setQ} />
          )}
          <ChipRow>
            <DateFilterChip range={dateRange} onChange={setDateRange} />
            <FilterChip
              label={t('admin.audit.category')}
              options={CATEGORIES.map((value) => ({ value, label: t(`admin.audit.categories.${value}`) }))}
              value={category}
              onChange={setCategory}
              onClear={() => setCategory(undefined)}
            />
            <ActorChip actor={actor} onChange={setActor} />
          </ChipRow>
        </>
      }
    >
      <QueryList
        query={entriesQuery}
        getKey={(entry) => String(entry.id)}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
        scrollResetKey={JSON.stringify(filters)}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={
          Object.values(filters).some(Boolean) ? (
            <NoResultsState onClear={clearFilters} />
          ) : (
            <EmptyState icon="history" title={t('admin.audit.empty')} message={t('admin.audit.emptyHint')} />
          )
        }
      />
    </Screen>
  );
}
