import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/ui/notice';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import type { CartLine } from '@/lib/cart-lines';

/** Says what changed on a reordered line, and how old its supplier price is. */
export function CartLineNotes({ line: { reorder, quote } }: { line: CartLine }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useLocaleFormat();
  if (!reorder) return null;

  // The row reports insufficient stock from the current qty.
  const changes = reorder.changes.filter((change) => change !== 'insufficient_stock');
  return (
    <>
      {changes.map((change) => (
        <InlineMessage
          key={change}
          tone="warning"
          icon="info"
          message={t(`cart.changes.${change}`, { price: formatMoney(reorder.previousUnitPrice) })}
        />
      ))}
      {quote && (
        <InlineMessage
          tone="muted"
          icon="clock"
          message={t('cart.quotedOn', { date: formatDate(quote.quotedAt) })}
        />
      )}
    </>
  );
}
