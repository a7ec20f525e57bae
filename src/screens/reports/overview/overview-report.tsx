import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrencyOverview } from '@/api/generated';
import { createOverviewExportRequests, useOverviewQuery } from '@/api/reports';
import { ExportButton } from '@/components/documents/export-sheet';
import { InlineMessage } from '@/components/ui/notice';
import { QueryPlaceholder, StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionTitle } from '@/components/ui/section-title';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describePeriod, type ReportScope } from '@/lib/report-figures';
import { joinParts } from '@/lib/text';

import { BreakdownCard } from './breakdown-card';
import { FigureTile, TileRow } from './figure-tile';
import { OnTimeCard } from './on-time-card';
import { OverviewFilterChips, type OverviewFilters } from './overview-filter-chips';
import { OverviewSkeleton } from './overview-skeleton';
import { SpendCard } from './spend-card';

function OverviewFigures(props: { overview: CurrencyOverview; scope: ReportScope }) {
  const { t } = useTranslation();
  return (
    <>
      <SpendCard {...props} />
      <TileRow>
        <FigureTile {...props} figure="savings" />
        <FigureTile {...props} figure="approval_time" />
      </TileRow>
      <BreakdownCard {...props} dimension="category" />
      <BreakdownCard {...props} dimension="supplier" />
      <BreakdownCard {...props} dimension="work_order" />
      <SectionTitle title={t('reports.deliveries')} />
      <TileRow>
        <FigureTile {...props} figure="on_time" />
        <FigureTile
          {...props}
          figure="late_orders"
          tone={props.overview.lateOrders.rowCount > 0 ? 'danger' : 'content'}
        />
      </TileRow>
      <OnTimeCard {...props} />
      <SectionTitle title={t('reports.stockToday')} />
      <TileRow>
        <FigureTile {...props} figure="stock_value" />
        <FigureTile {...props} figure="idle_stock" />
      </TileRow>
    </>
  );
}

interface OverviewReportProps {
  filters: OverviewFilters;
  onChangeFilters: (filters: OverviewFilters) => void;
  tabBar: ReactNode;
}

export function OverviewReport({ filters, onChangeFilters, tabBar }: OverviewReportProps) {
  const { t } = useTranslation();
  const format = useLocaleFormat();
  const { site, period } = filters;
  const queryFilters = { siteId: site?.id, ...period };
  const overviewQuery = useOverviewQuery(queryFilters);
  const currencyOverviews = overviewQuery.data?.currencies ?? [];
  const overview =
    currencyOverviews.find(({ currency }) => currency === filters.currency) ?? currencyOverviews[0];

  return (
    <Screen
      title={t('reports.title')}
      actions={
        <ExportButton
          title={t('reports.tabs.overview')}
          description={joinParts(site?.name ?? t('reports.allSites'), describePeriod(format, period))}
          requests={createOverviewExportRequests(queryFilters)}
        />
      }
      toolbar={
        <>
          {tabBar}
          <OverviewFilterChips
            filters={{ ...filters, currency: overview?.currency ?? filters.currency }}
            currencyOverviews={currencyOverviews}
            onChange={onChangeFilters}
          />
        </>
      }
    >
      <ScreenScrollView onRefresh={overviewQuery.refetch}>
        <StaleDataBanner query={overviewQuery} />
        {overview ? (
          <OverviewFigures
            overview={overview}
            scope={{ ...queryFilters, siteName: site?.name, currency: overview.currency }}
          />
        ) : (
          <QueryPlaceholder query={overviewQuery} skeleton={<OverviewSkeleton />} />
        )}
        {overview && currencyOverviews.length > 1 && (
          <InlineMessage tone="muted" message={t('reports.oneCurrency', { currency: overview.currency })} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
