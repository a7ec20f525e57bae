/** Arithmetic on the API's decimal strings. */
import Big from 'big.js';

interface PricedLine {
  qty: number;
  poUnitPrice: string;
}

export function calculateLineTotal({ qty, poUnitPrice }: PricedLine): string {
  return Big(poUnitPrice).times(qty).toFixed();
}

/** Sums the exact line totals, then rounds half-up to two decimals. */
export function calculateTotal(lines: readonly PricedLine[]): string {
  return lines
    .reduce((total, line) => total.plus(calculateLineTotal(line)), Big(0))
    .toFixed(2, Big.roundHalfUp);
}

/** Rounds half-up to two decimals. */
export function roundAmount(amount: string): string {
  return Big(amount).toFixed(2, Big.roundHalfUp);
}

/** Returns `amount / base` rounded to a whole percent, or null when `base` is not positive. */
export function calculateRatio(amount: string, base: string): number | null {
  return Big(base).gt(0) ? Big(amount).div(base).round(2, Big.roundHalfUp).toNumber() : null;
}

interface CurrencyTotal {
  currency: string;
  total: string;
}

/** Returns one sum per currency, in order of first appearance. */
export function sumTotalsByCurrency(totals: readonly CurrencyTotal[]): CurrencyTotal[] {
  const sums = new Map<string, Big>();
  for (const { currency, total } of totals) sums.set(currency, Big(total).plus(sums.get(currency) ?? 0));
  return Array.from(sums, ([currency, sum]) => ({ currency, total: sum.toFixed(2) }));
}

export function subtractAmounts(minuend: string, subtrahend: string): string {
  return Big(minuend).minus(subtrahend).toFixed();
}

export function negateAmount(amount: string): string {
  return Big(amount).neg().toFixed();
}

export function isPositiveAmount(amount: string): boolean {
  return Big(amount).gt(0);
}
