/** The user's choices among the options of a returned supplier cart. */
import type { PricedLine, PunchoutReview, ReviewLine, ReviewOption } from '@/api/generated';

import { calculateTotal, subtractAmounts } from './money';

/** The chosen option's key, by line id. */
export type OptionSelections = Record<string, string>;

export interface ReviewResult {
  lines: PricedLine[];
  total: string;
  /** Negative when the chosen options cost more than the supplier's cart. */
  amountSaved: string;
}

/** Identifies an option across refetches, which can add or remove others. */
export function getOptionKey({ kind, lines }: ReviewOption): string {
  return [kind, ...lines.flatMap((line) => [line.itemId, line.sourceStoreId])].join(':');
}

/** Falls back to the first option, which the server preselects. A line with a problem has none. */
export function getSelectedOption(line: ReviewLine, selections: OptionSelections): ReviewOption | undefined {
  return line.options.find((option) => getOptionKey(option) === selections[line.id]) ?? line.options[0];
}

export function calculateReviewResult(review: PunchoutReview, selections: OptionSelections): ReviewResult {
  const lines = review.lines.flatMap((line) => getSelectedOption(line, selections)?.lines ?? []);
  const total = calculateTotal(lines);
  return { lines, total, amountSaved: subtractAmounts(review.supplierTotal, total) };
}

/** Returns false when a pack or a split makes the options' unit prices incomparable. */
export function hasComparableUnitPrices({ options }: ReviewLine): boolean {
  return options.every(({ lines }) => lines.length === 1 && lines.every((line) => line.packSize === 1));
}

export function sortProblemsFirst(lines: readonly ReviewLine[]): ReviewLine[] {
  return [...lines.filter((line) => line.problem), ...lines.filter((line) => !line.problem)];
}
