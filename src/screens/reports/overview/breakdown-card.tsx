import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { CurrencyOverview } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { calculateRatio } from '@/lib/money';
import { type BreakdownDimension, BREAKDOWNS, type ReportScope } from '@/lib/report-figures';

import { ChartCard } from './chart-card';
import { getGroupName, SpendGroupRow } from '../spend-group-row';

interface BreakdownCardProps {
  dimension: BreakdownDimension;
  overview: CurrencyOverview;
  scope: ReportScope;
}

/** The largest groups of one breakdown. It renders nothing when the period has no charges. */
export function BreakdownCard({ dimension, overview: { spend }, scope }: BreakdownCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWholeMoney, formatPercent } = useLocaleFormat();
  const { groups, otherAmount } = spend[BREAKDOWNS[dimension].summaryField];
  const [largestGroup] = groups;
  if (!largestGroup) return null;

  const name = getGroupName(t, largestGroup, dimension);
  const share = calculateRatio(largestGroup.amount, spend.total);
  // Returns to other groups can make the total smaller than the largest group, or negative.
  const summary =
    share === null || share > 1
      ? t('reports.returnsOffsetSpend')
      : t('reports.largestShare', { name, percent: formatPercent(share) });

  return (
    <ChartCard title={t(`reports.breakdowns.${dimension}.title`)} summary={summary}>
      {groups.map((group) => (
        <SpendGroupRow
          key={group.key}
          group={group}
          largestGroup={largestGroup}
          dimension={dimension}
          scope={scope}
        />
      ))}
      {Number(otherAmount) !== 0 && (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('SpendBreakdown', { ...scope, dimension })}
          className="-me-1.5 min-h-12 flex-row items-center active:opacity-60"
        >
          <Text variant="caption" className="flex-1 pe-2">
            {t('reports.otherGroups', { amount: formatWholeMoney(otherAmount, scope.currency) })}
          </Text>
          <Text variant="label" tone="content">
            {t('common.seeAll')}
          </Text>
          <Icon name="chevronRight" size={18} />
        </Pressable>
      )}
    </ChartCard>
  );
}
