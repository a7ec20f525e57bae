import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createFigureExportRequests, useSpendGroupsQuery } from '@/api/reports';
import { ExportButton } from '@/components/documents/export-sheet';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import {
  type BreakdownDimension,
  describeScope,
  type FigureSelection,
  type ReportScope,
} from '@/lib/report-figures';

import { FigureSummary } from './figure-summary';
import { NoFigureRows } from './no-figure-rows';
import { SpendGroupRow } from '../spend-group-row';

/** Every category, supplier or work order of the period, largest first. */
export function BreakdownScreen({
  route,
}: StaticScreenProps<ReportScope & { dimension: BreakdownDimension }>) {
  const { t } = useTranslation();
  const format = useLocaleFormat();
  const { dimension, ...scope } = route.params;
  const selection: FigureSelection = { ...scope, figure: 'spend' };
  const groupsQuery = useSpendGroupsQuery(dimension, scope);
  const largestGroup = groupsQuery.data?.pages[0]?.items[0];

  return (
    <Screen
      title={t('reports.figures.spend.title')}
      subtitle={t(`reports.breakdowns.${dimension}.title`)}
      actions={
        <ExportButton
          title={t('reports.figures.spend.title')}
          description={describeScope(t, format, selection)}
          requests={createFigureExportRequests(selection)}
        />
      }
    >
      <QueryList
        query={groupsQuery}
        getKey={(group) => `${dimension}:${group.key}`}
        isGrouped
        extraData={largestGroup}
        renderItem={(group) => (
          <View className="py-1.5">
            <SpendGroupRow
              group={group}
              largestGroup={largestGroup ?? group}
              dimension={dimension}
              scope={scope}
            />
          </View>
        )}
        header={<FigureSummary selection={selection} />}
        emptyState={<NoFigureRows figure="spend" />}
      />
    </Screen>
  );
}
