import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StockCountResponse } from '@/api/generated';
import { useCountLinesQuery, useCountQuery, usePostCountMutation } from '@/api/stock-counts';
import { OutboxBanner } from '@/components/stock/outbox-banner';
import { AccentCard } from '@/components/ui/accent-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, InlineMessage, Notice, OfflineHint } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { formatValueDelta } from '@/lib/movement-text';
import { belongsToCount } from '@/lib/outbox-entries';
import { describeBinRange } from '@/lib/stock-level-text';
import { presentToast } from '@/stores/active-toast';
import { useOutboxEntries } from '@/stores/stock-outbox-store';

import { ClosedCountScreen, useOpenStockHistory } from './closed-count-screen';
import { DifferenceCard } from './count-line-card';
import { CountSheets, useCountSheets } from './count-sheets';

function CountTotals({ count }: { count: StockCountResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const uncountedLineCount = count.lineCount - count.countedLineCount;
  return (
    <>
      <AccentCard className="gap-0.5">
        <Text variant="label" tone="on-accent">
          {t('stock.count.netValue')}
        </Text>
        <Text variant="title" tone="on-accent">
          {formatValueDelta(count.netValue, formatMoney(count.netValue, count.currency))}
        </Text>
        <Text variant="caption" tone="on-accent">
          {t('stock.count.gainAndLoss', {
            gain: formatMoney(count.gainValue, count.currency),
            loss: formatMoney(count.lossValue, count.currency),
          })}
        </Text>
      </AccentCard>
      <OutboxBanner />
      {uncountedLineCount > 0 && (
        <Notice tone="muted" message={t('stock.count.uncountedCount', { count: uncountedLineCount })} />
      )}
      {count.differenceLineCount > 0 && (
        <SectionTitle title={t('stock.count.differenceCount', { count: count.differenceLineCount })} />
      )}
    </>
  );
}

export function CountReviewScreen({ route }: StaticScreenProps<{ countId: string }>) {
  const { t } = useTranslation();
  const openHistory = useOpenStockHistory();
  const isOnline = useIsOnline();
  const { countId } = route.params;
  const countQuery = useCountQuery(countId);
  const linesQuery = useCountLinesQuery(countId, 'differences');
  const postMutation = usePostCountMutation(countId);
  const sheets = useCountSheets();
  const hasUnsentEntries = useOutboxEntries().some((entry) => belongsToCount(entry, countId));
  const count = countQuery.data;

  if (!count) return <PlaceholderScreen title={t('stock.count.reviewTitle')} query={countQuery} />;
  if (count.status !== 'open') return <ClosedCountScreen status={count.status} />;

  function showPostedCount(): void {
    presentToast({ message: t('stock.count.closed.posted') });
    openHistory();
  }

  const emptyStateKey = count.countedLineCount === 0 ? 'noEntries' : 'allMatch';
  const footer = (
    <>
      <OfflineHint />
      {isOnline && hasUnsentEntries && (
        <InlineMessage tone="warning" message={t('stock.count.unsentEntries')} />
      )}
      <ErrorNotice error={postMutation.error} />
      <Button
        label={t('stock.count.post')}
        disabled={!isOnline || hasUnsentEntries || count.countedLineCount === 0}
        isPending={postMutation.isPending || countQuery.isFetching}
        onPress={() => postMutation.mutate(undefined, { onSuccess: showPostedCount })}
      />
    </>
  );

  return (
    <Screen title={t('stock.count.reviewTitle')} subtitle={describeBinRange(t, count)} footer={footer}>
      <QueryList
        query={linesQuery}
        getKey={(line) => line.item.id}
        renderItem={(line) => <DifferenceCard line={line} onSelect={sheets.countItem} />}
        header={<CountTotals count={count} />}
        emptyState={
          <EmptyState
            icon="count"
            title={t(`stock.count.${emptyStateKey}`)}
            message={t(`stock.count.${emptyStateKey}Hint`)}
          />
        }
      />
      <CountSheets sheets={sheets} store={count.store} countId={countId} />
    </Screen>
  );
}
