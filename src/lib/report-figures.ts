import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { CurrencyOverview, ReportFigure, SpendSummary } from '@/api/generated';

import type { LocaleFormat } from './locale-format';
import type { ReportPeriod } from './report-periods';
import { joinParts, preventWrapping } from './text';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** These figures describe the present, whatever the period. */
const CURRENT_STATE_FIGURES: readonly ReportFigure[] = ['late_orders', 'stock_value', 'idle_stock'];

/** For each breakdown of spend: its field in SpendSummary, and the filter that selects one of its groups. */
export const BREAKDOWNS = {
  category: { summaryField: 'byCategory', filterName: 'category' },
  supplier: { summaryField: 'bySupplier', filterName: 'supplier' },
  work_order: { summaryField: 'byWorkOrder', filterName: 'workOrder' },
} as const;

export type BreakdownDimension = keyof typeof BREAKDOWNS;

/** What a figure covers. Without `siteId`, it covers every site that uses `currency`. */
export type ReportScope = ReportPeriod & {
  currency: string;
  siteId?: string;
  siteName?: string;
};

/** A figure of a scope, optionally narrowed by a group's key. The empty key selects ungrouped rows. */
export type FigureSelection = ReportScope & {
  figure: ReportFigure;
  category?: string;
  supplier?: string;
  workOrder?: string;
  groupName?: string;
  /** The spend of the group, for use when it is not among the largest, which the overview lists. */
  groupAmount?: string;
};

/** A period that spans years names the year of both dates. */
export function describePeriod(format: LocaleFormat, { dateFrom, dateTo }: ReportPeriod): string {
  const formatDate = isSameYear(parseISO(dateFrom), parseISO(dateTo))
    ? format.formatDate
    : format.formatDateWithYear;
  return `${preventWrapping(formatDate(dateFrom))} – ${preventWrapping(formatDate(dateTo))}`;
}

/** Returns "All sites · Jan 1 – Jan 10 · USD". */
export function describeScope(
  t: TFunction,
  format: LocaleFormat,
  { figure, ...scope }: FigureSelection,
): string {
  return joinParts(
    scope.siteName ?? t('reports.allSites'),
    CURRENT_STATE_FIGURES.includes(figure) ? t('common.time.today') : describePeriod(format, scope),
    scope.currency,
  );
}

/** Uses minutes below one hour, and days from two days. */
export function formatDuration(t: TFunction, { formatNumber }: LocaleFormat, hours: number): string {
  if (hours < 1) return t('reports.duration.minutes', { minutes: Math.round(hours * MINUTES_PER_HOUR) });
  if (hours < 2 * HOURS_PER_DAY) return t('reports.duration.hours', { hours: formatNumber(hours) });
  return t('reports.duration.days', { days: formatNumber(hours / HOURS_PER_DAY) });
}

function findSpendAmount(spend: SpendSummary, selection: FigureSelection): string | undefined {
  const breakdown = Object.values(BREAKDOWNS).find(({ filterName }) => selection[filterName] !== undefined);
  if (!breakdown) return spend.total;
  const { groups } = spend[breakdown.summaryField];
  return groups.find(({ key }) => key === selection[breakdown.filterName])?.amount ?? selection.groupAmount;
}

/** Returns null for a median or rate of no rows, and for a group whose amount is unknown. */
export function formatFigure(
  t: TFunction,
  format: LocaleFormat,
  overview: CurrencyOverview,
  selection: FigureSelection,
): string | null {
  const { currency, spend, approvalTime, onTime } = overview;
  switch (selection.figure) {
    case 'spend': {
      const amount = findSpendAmount(spend, selection);
      return amount === undefined ? null : format.formatWholeMoney(amount, currency);
    }
    case 'savings':
      return format.formatWholeMoney(overview.savings.amount, currency);
    case 'approval_time':
      return approvalTime.medianHours === null ? null : formatDuration(t, format, approvalTime.medianHours);
    case 'on_time': {
      const { supplier } = selection;
      const rate = supplier ? onTime.bySupplier.find(({ key }) => key === supplier)?.rate : onTime.rate;
      return typeof rate === 'number' ? format.formatPercent(rate) : null;
    }
    case 'late_orders':
      return format.formatNumber(overview.lateOrders.rowCount);
    case 'stock_value':
      return format.formatWholeMoney(overview.stockValue.amount, currency);
    case 'idle_stock':
      return format.formatWholeMoney(overview.idleStock.amount, currency);
  }
}
