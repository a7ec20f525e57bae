import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useViewOrdersAction } from '@/components/orders/use-view-orders-action';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { hasErrorCode } from '@/lib/api-error';
import { updateCart } from '@/stores/cart-store';

import type { Checkout } from './use-checkout';

/** Opens when a submission succeeded, its response was lost, and the user edited the cart afterwards. */
export function ResubmissionSheet({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const viewOrdersAction = useViewOrdersAction();

  function submitAsNewOrder(): void {
    updateCart({ id: randomUUID() });
    checkout.submitCart();
  }

  return (
    <Sheet
      isOpen={hasErrorCode(checkout.error, 'idempotency_key_reused')}
      onClose={checkout.clearError}
      title={t('cart.resubmission.title')}
      description={t('cart.resubmission.description')}
    >
      <Button {...viewOrdersAction} variant="primary" />
      <Button variant="secondary" label={t('cart.resubmission.submitAgain')} onPress={submitAsNewOrder} />
    </Sheet>
  );
}
