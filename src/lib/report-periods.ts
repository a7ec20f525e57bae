import { clamp } from 'date-fns/clamp';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import { formatIsoDate } from './dates';

/** Both dates are inclusive ISO dates. */
export type ReportPeriod = { dateFrom: string; dateTo: string };

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'last3Months',
  'last6Months',
  'last12Months',
  'thisYear',
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function createPeriod(start: Date, end: Date): ReportPeriod {
  return { dateFrom: formatIsoDate(start), dateTo: formatIsoDate(end) };
}

/** A preset of several months counts the current month as one of them. */
export function getPresetPeriod(preset: PeriodPreset, today = new Date()): ReportPeriod {
  const monthStart = startOfMonth(today);
  switch (preset) {
    case 'thisMonth':
      return createPeriod(monthStart, today);
    case 'lastMonth':
      return createPeriod(subMonths(monthStart, 1), endOfMonth(subMonths(monthStart, 1)));
    case 'last3Months':
      return createPeriod(subMonths(monthStart, 2), today);
    case 'last6Months':
      return createPeriod(subMonths(monthStart, 5), today);
    case 'last12Months':
      return createPeriod(subMonths(monthStart, 11), today);
    case 'thisYear':
      return createPeriod(startOfYear(today), today);
  }
}

/** Returns the days of `month` (`yyyy-MM`) that are within `period`. */
export function getMonthPeriod(month: string, period: ReportPeriod): ReportPeriod {
  const interval = { start: parseISO(period.dateFrom), end: parseISO(period.dateTo) };
  const monthStart = parseISO(month);
  return createPeriod(clamp(monthStart, interval), clamp(endOfMonth(monthStart), interval));
}
