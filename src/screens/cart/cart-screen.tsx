import { type ReactNode, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { useSearchCatalogAction } from '@/components/catalog/use-search-catalog-action';
import { useStoreOptions } from '@/components/stores/use-store-options';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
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

function EmptyCartScreen({ scanButton }: { scanButton: ReactNode }) {
  const { t } = useTranslation();
  const searchCatalogAction = useSearchCatalogAction();
  return (
    <Screen title={t('cart.title')}>
      <ScreenScrollView>
        <EmptyState title={t('cart.empty')} message={t('cart.emptyHint')} action={searchCatalogAction} />
        <View className="-mt-8 items-center">{scanButton}</View>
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

function CartContent({ scanButton }: { scanButton: ReactNode }) {
  const { t } = useTranslation();
  const isEmpty = useCartStore((cart) => cart.lines.length === 0);
  const workOrderInputRef = useRef<TextInput>(null);
  const checkout = useCheckout(workOrderInputRef);
  const sourceLine = useCartStore((cart) => cart.lines.find(({ id }) => id === checkout.sourceLineId));
  const storeOptions = useStoreOptions(checkout.deliveryStore?.id, ({ id, name }) =>
    updateCart({ deliveryStore: { id, name } }),
  );
  if (isEmpty) return <EmptyCartScreen scanButton={scanButton} />;

  return (
    <Screen title={t('cart.title')} actions={<CartMenu />} footer={<CheckoutFooter checkout={checkout} />}>
      <CartLineList onChangeSource={checkout.setSourceLineId}>
        {scanButton}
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
  const { t } = useTranslation();
  const scanner = useDisclosure();
  return (
    <>
      <CartContent
        scanButton={
          <Button
            variant="secondary"
            icon="scan"
            label={t('scanner.title')}
            onPress={scanner.open}
            className="px-7"
          />
        }
      />
      <CartScannerSheet isOpen={scanner.isOpen} onClose={scanner.close} />
    </>
  );
}
