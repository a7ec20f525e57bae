import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CurrencyOverview, SpendSummary } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { calculateRatio } from '@/lib/money';
import type { ReportScope } from '@/lib/report-figures';
import { getMonthPeriod } from '@/lib/report-periods';

import { MonthlySpendChart } from './monthly-spend-chart';

// Above this ratio, the previous total is easier to read than a percentage.
const MAX_PERCENT_RATIO = 3;

/** Compares the total with that of the previous period. It renders nothing when that period had no spend. */
function SpendChange({ spend, currency }: { spend: SpendSummary; currency: string }) {
  const { t } = useTranslation();
  const { formatPercent, formatWholeMoney } = useLocaleFormat();
  const ratio = calculateRatio(spend.total, spend.previousTotal);
  if (ratio === null) return null;
  if (ratio === 1) return <Text variant="label">{t('reports.spendChange.same')}</Text>;
  if (ratio > MAX_PERCENT_RATIO) {
    return (
      <Text variant="label">
        {t('reports.spendChange.upFrom', { amount: formatWholeMoney(spend.previousTotal, currency) })}
      </Text>
    );
  }

  const percent = formatPercent(Math.abs(ratio - 1));
  return (
    <Text variant="label" tone={ratio < 1 ? 'success' : 'warning'}>
      {t(ratio < 1 ? 'reports.spendChange.less' : 'reports.spendChange.more', { percent })}
    </Text>
  );
}

export function SpendCard({ overview, scope }: { overview: CurrencyOverview; scope: ReportScope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWholeMoney, formatMonthAndYear } = useLocaleFormat();
  const { spend, currency } = overview;

  function openMonthRows(month: string): void {
    navigation.navigate('FigureRows', {
      ...scope,
      ...getMonthPeriod(month, scope),
      figure: 'spend',
      groupName: formatMonthAndYear(month),
    });
  }

  return (
    <Card className="gap-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('FigureRows', { ...scope, figure: 'spend' })}
        className="-me-2 flex-row items-center active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="label">{t('reports.figures.spend.title')}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" className="text-[30px] leading-9">
              {formatWholeMoney(spend.total, currency)}
            </Text>
            <SpendChange spend={spend} currency={currency} />
          </View>
        </View>
        <Icon name="chevronRight" size={18} color="muted" />
      </Pressable>
      <MonthlySpendChart months={spend.byMonth} currency={currency} onPressMonth={openMonthRows} />
    </Card>
  );
}
