import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderLineResponse, OrderResponse } from '@/api/generated';
import { useReplaceShortfallMutation } from '@/api/order-corrections';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { isForOtherWorkOrder } from '@/lib/drafts';
import { presentErrorToast } from '@/stores/active-toast';
import { useCartStore } from '@/stores/cart-store';

function ShortfallCard({ order, line }: { order: OrderResponse; line: OrderLineResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const conflictSheet = useDisclosure();
  const hasCartConflict = useCartStore((cart) => isForOtherWorkOrder(cart, order.workOrderNo));
  const replaceMutation = useReplaceShortfallMutation(order.id, line.id);

  function openCart(): void {
    conflictSheet.close();
    navigation.navigate('Cart');
  }

  function replaceShortfall(): void {
    replaceMutation.mutateAsync().then(openCart, presentErrorToast);
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon="warning" tint="orange" />
        <View className="flex-1">
          <Text variant="strong">
            {t('corrections.shortfall.title', { qty: line.qtyShort, name: line.description })}
          </Text>
          <Text variant="caption">
            {t('corrections.shortfall.description', { storeName: line.sourceStore?.name })}
          </Text>
        </View>
      </View>
      <OfflineHint />
      <Button
        icon="cart"
        label={t('corrections.shortfall.replace', { qty: line.qtyShort })}
        disabled={!isOnline}
        isPending={replaceMutation.isPending}
        onPress={hasCartConflict ? conflictSheet.open : replaceShortfall}
      />
      <ConfirmSheet
        isOpen={conflictSheet.isOpen}
        onClose={conflictSheet.close}
        title={t('corrections.shortfall.conflictTitle')}
        description={t('corrections.shortfall.conflictDescription', { workOrderNo: order.workOrderNo })}
        confirmLabel={t('corrections.shortfall.openCart')}
        onConfirm={openCart}
      />
    </Card>
  );
}

/** One card for each line whose reservation a count has reduced. */
export function ShortfallCards({ order }: { order: OrderResponse }) {
  return order.lines
    .filter((line) => line.qtyShort > 0)
    .map((line) => <ShortfallCard key={line.id} order={order} line={line} />);
}
