import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CurrencyOverview } from '@/api/generated';
import { ChartRow } from '@/components/charts/chart-row';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import type { ReportScope } from '@/lib/report-figures';

import { ChartCard } from './chart-card';

/** Each supplier's on-time rate, lowest first. It renders nothing when no line was due. */
export function OnTimeCard({ overview, scope }: { overview: CurrencyOverview; scope: ReportScope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useLocaleFormat();
  const suppliers = overview.onTime.bySupplier
    .map((supplier) => ({ ...supplier, rate: supplier.rate ?? 0 }))
    .sort((first, second) => first.rate - second.rate);
  const [lowestRated] = suppliers;
  if (!lowestRated) return null;

  const lateCount = lowestRated.lineCount - lowestRated.onTimeCount;
  const summary =
    lateCount === 0
      ? t('reports.onTime.allOnTime')
      : t('reports.onTime.lowestRate', {
          name: lowestRated.name,
          count: lateCount,
          lineCount: lowestRated.lineCount,
        });

  return (
    <ChartCard title={t('reports.onTime.title')} summary={summary}>
      {suppliers.map(({ key, name, rate }) => (
        <ChartRow
          key={key}
          label={name}
          valueLabel={formatPercent(rate)}
          value={rate}
          maxValue={1}
          onPress={() =>
            navigation.navigate('FigureRows', { ...scope, figure: 'on_time', supplier: key, groupName: name })
          }
        />
      ))}
    </ChartCard>
  );
}
