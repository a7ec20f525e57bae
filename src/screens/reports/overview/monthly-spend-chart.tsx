import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import type { SpendGroup } from '@/api/generated';
import { ChartColumn } from '@/components/charts/chart-column';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';

const MAX_COLUMN_HEIGHT = 96;
// A larger font scale would make a label wider than its column.
const MAX_LABEL_FONT_SCALE = 1.15;

interface MonthlySpendChartProps {
  /** Oldest first. Each key is `yyyy-MM`. */
  months: SpendGroup[];
  currency: string;
  onPressMonth: (month: string) => void;
}

/** Months that do not fit scroll sideways, starting at the latest, so that each stays a full touch target. */
export function MonthlySpendChart({ months, currency, onPressMonth }: MonthlySpendChartProps) {
  const { t } = useTranslation();
  const { formatWholeMoney, formatCompactNumber, formatMonth, formatMonthAndYear } = useLocaleFormat();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxAmount = Math.max(...months.map(({ amount }) => Number(amount)));
  const highestMonth = months.find(({ amount }) => Number(amount) === maxAmount);

  if (!highestMonth || maxAmount <= 0)
    return <Text variant="caption">{t('reports.figures.spend.empty')}</Text>;
  if (months.length === 1) return null;

  function scrollToLatestMonth() {
    scrollViewRef.current?.scrollToEnd({ animated: false });
    scrollViewRef.current?.flashScrollIndicators();
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        persistentScrollbar
        onContentSizeChange={scrollToLatestMonth}
        className="-mx-2"
        contentContainerClassName="grow pb-1"
      >
        {months.map(({ key, amount }, index) => (
          <Pressable
            key={key}
            role="button"
            aria-label={`${formatMonthAndYear(key)}, ${formatWholeMoney(amount, currency)}`}
            onPress={() => onPressMonth(key)}
            className="w-11 grow items-center justify-end gap-1 active:opacity-60"
          >
            <Text variant="amount" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} className="text-xs">
              {formatCompactNumber(Number(amount))}
            </Text>
            <ChartColumn
              value={Number(amount)}
              maxValue={maxAmount}
              maxHeight={MAX_COLUMN_HEIGHT}
              isHighlighted={index === months.length - 1}
              className="w-4/5 rounded-lg"
            />
            <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {formatMonth(key)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
      <Text variant="caption">
        {t('reports.highestMonth', {
          month: formatMonthAndYear(highestMonth.key),
          amount: formatWholeMoney(highestMonth.amount, currency),
        })}
      </Text>
    </>
  );
}
