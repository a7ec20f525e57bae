import { type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useSearchCatalogAction } from '@/components/catalog/use-search-catalog-action';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SelectField } from '@/components/ui/select-field';
import { WorkOrderField } from '@/components/work-orders/work-order-field';
import { useDisclosure } from '@/hooks/use-disclosure';
import { updateCart, useCartStore } from '@/stores/cart-store';

import { CartLineList } from './cart-line-list';
import { CartMenu } from './cart-menu';
import { CartScannerSheet } from './cart-scanner-sheet';
import { CheckoutFooter } from './checkout-footer';
import { OrderOptions } from './order-options';
import { PriceChangeSheet } from './price-change-sheet';
import { ResubmissionSheet } from './resubmission-sheet';
import { SourceSheet } from './source-sheet';
import { type Checkout, useCheckout } from './use-checkout';

function EmptyCartScreen({ onScan }: { onScan: () => void }) {
  const { t } = useTranslation();
  const searchCatalogAction = useSearchCatalogAction();
  return (
    <Screen
      title={t('cart.title')}
      actions={<IconButton variant="accent" icon="scan" label={t('scanner.title')} onPress={onScan} />}
    >
      <ScreenScrollView>
        <EmptyState title={t('cart.empty')} message={t('cart.emptyHint')} action={searchCatalogAction} />
      </ScreenScrollView>
    </Screen>
  );
}

/** It subscribes to the number itself, so that typing does not render the screen. */
function CartWorkOrderField({ checkout, ref }: { checkout: Checkout; ref: Ref<TextInput> }) {
  const workOrderNo = useCartStore((cart) => cart.workOrderNo);
  return (
    <WorkOrderField
      ref={ref}
      value={workOrderNo}
      onChangeText={(text) => updateCart({ workOrderNo: text })}
      storeId={checkout.deliveryStore?.id}
      error={checkout.fieldErrors.workOrderNo}
    />
  );
}

function CartContent({ onScan }: { onScan: () => void }) {
  const { t } = useTranslation();
  const lineCount = useCartStore((cart) => cart.lines.length);
  const workOrderInputRef = useRef<TextInput>(null);
  const checkout = useCheckout(workOrderInputRef);
  const sourceLine = useCartStore((cart) => cart.lines.find(({ id }) => id === checkout.sourceLineId));
  const storeOptions = useStoreOptions(checkout.deliveryStore?.id, ({ id, name }) =>
    updateCart({ deliveryStore: { id, name } }),
  );
  if (lineCount === 0) return <EmptyCartScreen onScan={onScan} />;

  return (
    <Screen
      title={t('cart.title')}
      subtitle={t('punchout.lineCount', { count: lineCount })}
      actions={<CartMenu />}
      footer={<CheckoutFooter checkout={checkout} />}
    >
      <CartLineList onChangeSource={checkout.setSourceLineId}>
        <Button variant="secondary" icon="scan" label={t('scanner.title')} onPress={onScan} />
        <CartWorkOrderField ref={workOrderInputRef} checkout={checkout} />
        <SelectField
          {...storeOptions}
          icon="store"
          label={t('cart.deliverTo')}
          valueLabel={checkout.deliveryStore?.name}
          error={checkout.fieldErrors.deliveryStore}
        />
        <OrderOptions />
      </CartLineList>
      <SourceSheet line={sourceLine} onClose={() => checkout.setSourceLineId(null)} />
      <PriceChangeSheet checkout={checkout} />
      <ResubmissionSheet checkout={checkout} />
    </Screen>
  );
}

/** The scanner is outside the content, so that it stays open when the first scan fills an empty cart. */
export function CartScreen() {
  const scanner = useDisclosure();
  return (
    <>
      <CartContent onScan={scanner.open} />
      <CartScannerSheet isOpen={scanner.isOpen} onClose={scanner.close} />
    </>
  );
}
