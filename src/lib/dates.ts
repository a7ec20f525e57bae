import { formatISO } from 'date-fns/formatISO';

/** Returns the local calendar date as `yyyy-MM-dd`. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
