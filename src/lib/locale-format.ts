import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const MINUTES_PER_HOUR = 60;

/** Date parameters are ISO dates or timestamps. */
export interface LocaleFormat {
  locale: string;
  /** Shows two decimals unless `amount` has more. `currency` defaults to the business unit's. */
  formatMoney: (amount: string, currency?: string) => string;
  formatNumber: (value: number) => string;
  /** "Jan 8", with the year when it is not the current one. */
  formatDate: (date: string) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (date: string) => string;
  formatDayAndTime: (timestamp: string) => string;
  /** "40 min ago" or "2 h ago" within a day, otherwise the day. */
  formatElapsedTime: (timestamp: string) => string;
}

export function createLocaleFormat(t: TFunction, locale: string, defaultCurrency: string): LocaleFormat {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const monthDayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const moneyFormats: Record<string, Intl.NumberFormat> = {};

  function formatMoney(amount: string, currency = defaultCurrency): string {
    moneyFormats[currency] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      maximumFractionDigits: 4,
    });
    return moneyFormats[currency].format(Number(amount));
  }

  function formatDate(isoDate: string): string {
    const date = parseISO(isoDate);
    return (isThisYear(date) ? monthDayFormat : fullDateFormat).format(date);
  }

  function formatDay(isoDate: string): string {
    if (isToday(parseISO(isoDate))) return t('common.time.today');
    if (isYesterday(parseISO(isoDate))) return t('common.time.yesterday');
    return formatDate(isoDate);
  }

  function formatElapsedTime(timestamp: string): string {
    const minutes = differenceInMinutes(Date.now(), parseISO(timestamp));
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    if (minutes < 1) return t('common.time.justNow');
    if (hours < 1) return t('common.time.minutesAgo', { minutes });
    return hours < 24 ? t('common.time.hoursAgo', { hours }) : formatDay(timestamp);
  }

  return {
    locale,
    formatMoney,
    formatNumber: (value) => numberFormat.format(value),
    formatDate,
    formatDay,
    formatDayAndTime: (timestamp) => `${formatDay(timestamp)}, ${timeFormat.format(parseISO(timestamp))}`,
    formatElapsedTime,
  };
}
