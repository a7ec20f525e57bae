import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useOpenTab } from '@/hooks/use-open-tab';
import { hasErrorCode } from '@/lib/api-error';
import { updateCart } from '@/stores/cart-store';

import type { Checkout } from './use-checkout';

/** Opens when a submission succeeded, its response was lost, and the user edited the cart afterwards. */
export function ResubmissionSheet({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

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
      <Button label={t('cart.resubmission.viewOrders')} onPress={() => openTab('Orders')} />
      <Button variant="secondary" label={t('cart.resubmission.submitAgain')} onPress={submitAsNewOrder} />
    </Sheet>
  );
}
