import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemUsageResponse, StockLevelResponse } from '@/api/generated';
import { useItemUsageQuery } from '@/api/usage';
import { ChartColumn } from '@/components/charts/chart-column';
import { StockSuggestionCard } from '@/components/suggestions/stock-suggestion-card';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { InlineMessage } from '@/components/ui/notice';
import { QueryPlaceholder } from '@/components/ui/query-states';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeForecast, describeTimeLeft } from '@/lib/usage-text';

const FORECAST_WEEK_COUNT = 4;
const MAX_COLUMN_HEIGHT = 72;

/** One column per past week, followed by the forecast weeks in the accent color. */
function UsageChart({ usage: { weeks, weeklyForecast } }: { usage: ItemUsageResponse }) {
  const { t } = useTranslation();
  const usedQuantities = weeks.map(({ qty }) => qty);
  const forecastQuantities =
    weeklyForecast === null ? [] : Array<number>(FORECAST_WEEK_COUNT).fill(weeklyForecast);
  const quantities = [...usedQuantities, ...forecastQuantities];
  const maxQty = Math.max(...quantities, 1);

  return (
    <View
      accessible
      role="img"
      aria-label={t('item.usage.chartLabel', { quantities: usedQuantities.join(', ') })}
      className="flex-row items-end gap-[5px]"
    >
      {quantities.map((qty, index) => (
        <ChartColumn
          key={index}
          value={qty}
          maxValue={maxQty}
          maxHeight={MAX_COLUMN_HEIGHT}
          isHighlighted={index >= weeks.length}
          className="flex-1"
        />
      ))}
    </View>
  );
}

function UsageCard({ usage, level }: { usage: ItemUsageResponse; level: StockLevelResponse }) {
  const { t } = useTranslation();
  const format = useLocaleFormat();
  const { weeks, weeklyForecast, daysLeft } = usage;
  const usedQty = weeks.reduce((total, { qty }) => total + qty, 0);
  const weekCount = weeks.length;

  return (
    <Card className="gap-2">
      <View>
        <SplitRow>
          <Text role="heading" variant="strong">
            {t('item.usage.title')}
          </Text>
          <Text variant="label" tone={level.isLow ? 'warning' : 'muted'}>
            {describeTimeLeft(t, { availableQty: level.availableQty, daysLeft })}
          </Text>
        </SplitRow>
        <Text variant="caption">
          {usedQty > 0
            ? t('item.usage.total', { count: usedQty, weekCount })
            : t('item.usage.noneUsed', { weekCount })}
        </Text>
      </View>
      <UsageChart usage={usage} />
      <SplitRow>
        <Text variant="caption">{weeks[0] && format.formatDate(weeks[0].startDate)}</Text>
        {weeklyForecast !== null && (
          <View className="shrink flex-row items-center gap-1.5">
            <View className="size-2.5 rounded-sm bg-accent" />
            <Text variant="caption" className="shrink">
              {describeForecast(t, format, weeklyForecast)}
            </Text>
          </View>
        )}
      </SplitRow>
      {weeklyForecast === null && <InlineMessage tone="muted" message={t('item.usage.tooLittleHistory')} />}
    </Card>
  );
}

function UsageSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-44 rounded-card" />
    </Skeleton>
  );
}

/** A part's usage and forecast at one store. The server sends a suggestion to approvers only. */
export function UsageSection({ level }: { level: StockLevelResponse }) {
  const usageQuery = useItemUsageQuery(level.storeId, level.itemId);
  const usage = usageQuery.data;
  if (!usage) return <QueryPlaceholder query={usageQuery} skeleton={<UsageSkeleton />} />;

  return (
    <>
      <UsageCard usage={usage} level={level} />
      {usage.suggestion && <StockSuggestionCard key={level.storeId} suggestion={usage.suggestion} />}
    </>
  );
}
