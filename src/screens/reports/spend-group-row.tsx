import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { SpendGroup } from '@/api/generated';
import { ChartRow } from '@/components/charts/chart-row';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { type BreakdownDimension, BREAKDOWNS, type ReportScope } from '@/lib/report-figures';

export function getGroupName(t: TFunction, group: SpendGroup, dimension: BreakdownDimension): string {
  return group.name || t(`reports.breakdowns.${dimension}.unassigned`);
}

interface SpendGroupRowProps {
  group: SpendGroup;
  largestGroup: SpendGroup;
  dimension: BreakdownDimension;
  scope: ReportScope;
}

/** One category, supplier or work order. A press opens its charges. */
export function SpendGroupRow({ group, largestGroup, dimension, scope }: SpendGroupRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWholeMoney } = useLocaleFormat();
  const groupName = getGroupName(t, group, dimension);
  const { filterName } = BREAKDOWNS[dimension];

  return (
    <ChartRow
      label={groupName}
      valueLabel={formatWholeMoney(group.amount, scope.currency)}
      value={Number(group.amount)}
      maxValue={Number(largestGroup.amount)}
      onPress={() =>
        navigation.navigate('FigureRows', {
          ...scope,
          figure: 'spend',
          [filterName]: group.key,
          groupName,
          groupAmount: group.amount,
        })
      }
    />
  );
}
