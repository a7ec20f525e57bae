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
