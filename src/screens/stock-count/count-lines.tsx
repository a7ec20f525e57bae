import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockCountLine, StockCountResponse } from '@/api/generated';
import { useCountLinesQuery } from '@/api/stock-counts';
import { OutboxBanner } from '@/components/stock/outbox-banner';
import { AccentCard } from '@/components/ui/accent-card';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { QueryList } from '@/components/ui/query-list';
import { ScreenList } from '@/components/ui/screen-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { CountEntry } from '@/lib/outbox-entries';
import { useOutboxEntries } from '@/stores/stock-outbox-store';

import { CountLineCard, UnsentCountCard } from './count-line-card';

const VIEWS = ['uncounted', 'all'] as const;

type SelectionProps = { onSelect: (item: CountEntry['item']) => void };

/** Returns the count's latest unsent entry of each item, by item id. */
function useUnsentEntries(countId: string): Map<string, CountEntry> {
  const entries = useOutboxEntries()
    .filter((entry) => entry.kind === 'count')
    .filter((entry) => entry.countId === countId);
  return new Map(entries.map((entry) => [entry.item.id, entry]));
}

/** The entries of a count that was started offline, whose list of parts is not known yet. */
export function UnsentCountLines({ countId, onSelect }: SelectionProps & { countId: string }) {
  const { t } = useTranslation();
  const entries = [...useUnsentEntries(countId).values()].reverse();
  return (
    <ScreenList
      items={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <UnsentCountCard entry={entry} onSelect={onSelect} />}
      header={<OutboxBanner />}
      footer={
        entries.length === 0 && (
          <EmptyState icon="scan" title={t('stock.count.unsent')} message={t('stock.count.unsentHint')} />
        )
      }
    />
  );
}

export function CountLines({ count, onSelect }: SelectionProps & { count: StockCountResponse }) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('uncounted');
  const query = useCountLinesQuery(count.id, view);
  const unsentEntries = useUnsentEntries(count.id);
  const { countedLineCount, lineCount } = count;

  function renderLine(line: StockCountLine) {
    const entry = unsentEntries.get(line.item.id);
    return entry ? (
      <UnsentCountCard entry={entry} onSelect={onSelect} />
    ) : (
      <CountLineCard line={line} onSelect={onSelect} />
    );
  }

  return (
    <QueryList
      query={query}
      getKey={(line) => line.item.id}
      renderItem={renderLine}
      extraData={unsentEntries}
      header={
        <>
          <AccentCard>
            <Text variant="heading" tone="on-accent">
              {t('stock.count.progress', { countedLineCount, lineCount })}
            </Text>
            <Text variant="caption" tone="on-accent">
              {t('stock.count.differenceCount', { count: count.differenceLineCount })}
            </Text>
            <ProgressBar
              value={countedLineCount}
              max={lineCount}
              color="on-accent"
              className="mb-1 mt-3 bg-on-accent/15"
            />
          </AccentCard>
          <OutboxBanner />
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`stock.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      skeleton={<CardListSkeleton hasImage />}
      emptyState={
        <EmptyState
          icon="checkAll"
          title={t('stock.count.complete')}
          message={t('stock.count.completeHint')}
        />
      }
    />
  );
}
