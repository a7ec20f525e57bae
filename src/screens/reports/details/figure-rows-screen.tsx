import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createFigureExportRequests, useFigureRowsQuery } from '@/api/reports';
import { ExportButton } from '@/components/documents/export-sheet';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeScope, type FigureSelection } from '@/lib/report-figures';
import { joinParts } from '@/lib/text';

import { FigureRowCard } from './figure-row-card';
import { FigureSummary } from './figure-summary';
import { NoFigureRows } from './no-figure-rows';

export function FigureRowsScreen({ route }: StaticScreenProps<FigureSelection>) {
  const { t } = useTranslation();
  const format = useLocaleFormat();
  const selection = route.params;
  const { figure, groupName } = selection;
  const rowsQuery = useFigureRowsQuery(selection);
  const title = t(`reports.figures.${figure}.title`);

  return (
    <Screen
      title={title}
      subtitle={groupName}
      actions={
        <ExportButton
          title={joinParts(title, groupName)}
          description={describeScope(t, format, selection)}
          requests={createFigureExportRequests(selection)}
        />
      }
    >
      <QueryList
        query={rowsQuery}
        getKey={(row) => row.id}
        renderItem={(row) => <FigureRowCard figure={figure} row={row} currency={selection.currency} />}
        header={<FigureSummary selection={selection} />}
        emptyState={<NoFigureRows figure={figure} />}
      />
    </Screen>
  );
}
