import { useTranslation } from 'react-i18next';

import { ItemHeading } from '@/components/catalog/item-heading';
import { Divider } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailRow } from '@/components/ui/detail-row';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { applyPriceChanges, getPriceChanges, type PriceChange } from '@/lib/drafts';
import { calculateTotal } from '@/lib/money';
import { describePriceUnit } from '@/lib/units';
import { updateCart, useCartStore } from '@/stores/cart-store';

import type { Checkout } from './use-checkout';

function PriceChangeRows({ changes }: { changes: PriceChange[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const lines = useCartStore((cart) => cart.lines);
  const repricedLines = applyPriceChanges(lines, changes);

  return (
    <>
      {changes.map(({ lineIndex, poUnitPrice, packSize }) => {
        const line = lines[lineIndex];
        if (!line) return null;
        const prices = `${formatMoney(line.poUnitPrice)} → ${formatMoney(poUnitPrice)}`;
        return (
          <ItemHeading
            key={line.id}
            name={line.description}
            thumbnailUrl={line.thumbnailUrl}
            caption={`${prices} / ${describePriceUnit(t, { ...line, packSize })}`}
          />
        );
      })}
      <Divider />
      <DetailRow label={t('cart.priceChange.newTotal')} value={formatMoney(calculateTotal(repricedLines))} />
    </>
  );
}

/** Asks the user to confirm the server's current prices after a `price_changed` refusal. */
export function PriceChangeSheet({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const changes = getPriceChanges(checkout.error);

  function adoptPrices(): void {
    updateCart({ lines: applyPriceChanges(useCartStore.getState().lines, changes) });
    checkout.clearError();
  }

  function submitAtNewPrices(): void {
    adoptPrices();
    checkout.submitCart();
  }

  return (
    <ConfirmSheet
      isOpen={changes.length > 0}
      onClose={adoptPrices}
      title={t('cart.priceChange.title')}
      description={t('cart.priceChange.description')}
      cancelLabel={t('cart.priceChange.review')}
      confirmLabel={t('cart.priceChange.confirm')}
      onConfirm={submitAtNewPrices}
    >
      <PriceChangeRows changes={changes} />
    </ConfirmSheet>
  );
}
