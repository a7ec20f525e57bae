import { useTranslation } from 'react-i18next';

import type { PunchoutReview } from '@/api/generated';
import { SavingsCard } from '@/components/punchout/savings-card';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { isPositiveAmount, negateAmount } from '@/lib/money';
import type { ReviewResult } from '@/lib/punchout-review';

/** What the replacements save. It renders nothing when no line matches the catalog. */
export function ReviewSavings({ review, result }: { review: PunchoutReview; result: ReviewResult }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { lines, lineCount } = review;
  const stockedCount = lines.filter((line) => line.options[0]?.kind === 'inventory').length;
  const matchedCount = lines.filter((line) => line.options.length > 1).length;
  if (matchedCount === 0) return null;

  function getTitle(): string {
    const extraCost = negateAmount(result.amountSaved);
    if (isPositiveAmount(result.amountSaved)) {
      const usesCatalog = result.lines.some((line) => line.source === 'catalog');
      const amount = formatMoney(result.amountSaved);
      return t(usesCatalog ? 'punchout.savings.total' : 'punchout.savings.fromStock', { amount });
    }
    if (isPositiveAmount(review.amountSaved)) {
      return t('punchout.savings.possible', { amount: formatMoney(review.amountSaved) });
    }
    if (isPositiveAmount(extraCost))
      return t('punchout.savings.extraCost', { amount: formatMoney(extraCost) });
    return t('punchout.savings.none');
  }

  const message =
    stockedCount > 0
      ? t('punchout.savings.stockedLines', { count: stockedCount, lineCount })
      : t('punchout.savings.matchedLines', { count: matchedCount, lineCount });
  const singleLineMessage = t(
    stockedCount > 0 ? 'punchout.savings.stockedPart' : 'punchout.savings.matchedPart',
  );
  return <SavingsCard title={getTitle()} message={lineCount === 1 ? singleLineMessage : message} />;
}
