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
  /** Rounds to whole units of `currency`: "$84,210". */
  formatWholeMoney: (amount: string, currency: string) => string;
  formatNumber: (value: number) => string;
  /** "950", "15.9k", "159k" or "1.6M". */
  formatCompactNumber: (value: number) => string;
  /** "6%" for 0.06. */
  formatPercent: (ratio: number) => string;
  /** "Jan". */
  formatMonth: (date: string) => string;
  /** "January 2027". */
  formatMonthAndYear: (date: string) => string;
  /** "Jan 8", with the year when it is not the current one. */
  formatDate: (date: string) => string;
  formatDateWithYear: (date: string) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (date: string) => string;
  formatDayAndTime: (timestamp: string) => string;
  /** "9:12 AM" today, otherwise "Jan 8, 9:12 AM". */
  formatTime: (timestamp: string) => string;
  /** "40 min ago" or "2 h ago" within a day, otherwise the day. */
  formatElapsedTime: (timestamp: string) => string;
}

export function createLocaleFormat(t: TFunction, locale: string, defaultCurrency: string): LocaleFormat {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const monthDayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short' });
  const monthYearFormat = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'long' });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const moneyFormats: Record<string, Intl.NumberFormat> = {};
  const wholeMoneyFormats: Record<string, Intl.NumberFormat> = {};

  function formatMoney(amount: string, currency = defaultCurrency): string {
    moneyFormats[currency] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      maximumFractionDigits: 4,
    });
    return moneyFormats[currency].format(Number(amount));
  }

  function formatWholeMoney(amount: string, currency: string): string {
    wholeMoneyFormats[currency] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    return wholeMoneyFormats[currency].format(Number(amount));
  }

  // Hermes on iOS does not implement Intl's compact notation.
  function formatCompactNumber(value: number): string {
    const magnitude = Math.abs(value);
    if (magnitude >= 1e6) return t('common.compact.millions', { value: numberFormat.format(value / 1e6) });
    if (magnitude >= 1e5) return t('common.compact.thousands', { value: Math.round(value / 1e3) });
    if (magnitude >= 1e3) return t('common.compact.thousands', { value: numberFormat.format(value / 1e3) });
    return numberFormat.format(Math.round(value));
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

  function formatTime(timestamp: string): string {
    const date = parseISO(timestamp);
    return isToday(date) ? timeFormat.format(date) : `${formatDate(timestamp)}, ${timeFormat.format(date)}`;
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
    formatWholeMoney,
    formatNumber: (value) => numberFormat.format(value),
    formatCompactNumber,
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatMonth: (date) => monthFormat.format(parseISO(date)),
    formatMonthAndYear: (date) => monthYearFormat.format(parseISO(date)),
    formatDate,
    formatDateWithYear: (date) => fullDateFormat.format(parseISO(date)),
    formatDay,
    formatDayAndTime: (timestamp) => `${formatDay(timestamp)}, ${timeFormat.format(parseISO(timestamp))}`,
    formatTime,
    formatElapsedTime,
  };
}
