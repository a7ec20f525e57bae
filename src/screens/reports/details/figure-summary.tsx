import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOverviewQuery } from '@/api/reports';
import { AccentCard } from '@/components/ui/accent-card';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeScope, type FigureSelection, formatFigure } from '@/lib/report-figures';

/** A figure's scope, value and definition, shown above its rows. */
export function FigureSummary({ selection }: { selection: FigureSelection }) {
  const { t } = useTranslation();
  const format = useLocaleFormat();
  const { siteId, dateFrom, dateTo } = selection;
  const overviewQuery = useOverviewQuery({ siteId, dateFrom, dateTo });
  const overview = overviewQuery.data?.currencies.find(({ currency }) => currency === selection.currency);
  const value = overview && formatFigure(t, format, overview, selection);

  return (
    <AccentCard>
      <View className="gap-0.5">
        <Text variant="label" tone="on-accent">
          {describeScope(t, format, selection)}
        </Text>
        {value ? (
          <Text role="heading" variant="title" tone="on-accent">
            {value}
          </Text>
        ) : null}
        <Text variant="caption" tone="on-accent">
          {t(`reports.figures.${selection.figure}.definition`)}
        </Text>
      </View>
    </AccentCard>
  );
}
