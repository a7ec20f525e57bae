import type { TFunction } from 'i18next';

/** Returns "V-belt A42", or "V-belt A42 and 2 more" for three lines. */
export function describeLines(
  t: TFunction,
  { firstLineDescription, lineCount }: { firstLineDescription: string; lineCount: number },
): string {
  if (lineCount === 1) return firstLineDescription;
  return `${firstLineDescription} ${t('orders.otherLines', { count: lineCount - 1 })}`;
}
