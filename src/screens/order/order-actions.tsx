import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMarkOrderedMutation } from '@/api/approvals';
import type { OrderResponse } from '@/api/generated';
import { useCancelOrderMutation } from '@/api/orders';
import { ReorderButton } from '@/components/favorites/reorder-button';
import { DecisionButtons } from '@/components/orders/decision-buttons';
import { Button, ButtonRow } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OfflineHint } from '@/components/ui/notice';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useIsOnline } from '@/hooks/use-is-online';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

/** The actions that the server permits on the order. */
export function OrderActions({ order, canReorder }: { order: OrderResponse; canReorder: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  const cancelSheet = useDisclosure();
  const cancelMutation = useCancelOrderMutation(order.id);
  const markOrderedMutation = useMarkOrderedMutation(order.id);
  const { canApprove, canCancel, canMarkOrdered, canReceive } = order.permissions;
  const isFooterFull = canApprove || canMarkOrdered || (isNarrow && (canCancel || canReceive));
  // The order's menu always offers Reorder.
  const showsReorder = canReorder && !isFooterFull;

  // A live event can unmount these actions before the response arrives, and `mutate` then drops its callbacks.
  function cancelOrder(): void {
    cancelMutation
      .mutateAsync()
      .then(() => presentToast({ message: t('orders.cancelled') }), presentErrorToast)
      .finally(cancelSheet.close);
  }

  function markAsOrdered(): void {
    markOrderedMutation
      .mutateAsync()
      .then(() => presentToast({ message: t('orders.markedOrdered') }), presentErrorToast);
  }

  return (
    <>
      {canApprove ? <DecisionButtons order={order} /> : <OfflineHint />}
      {(canCancel || canReceive || showsReorder) && (
        <ButtonRow>
          {showsReorder && (
            <ReorderButton
              source={{ orderId: order.id }}
              variant={canCancel || canReceive ? 'secondary' : 'primary'}
              className="grow"
            />
          )}
          {canCancel && (
            <Button
              variant="dangerSecondary"
              label={t('orders.cancel')}
              disabled={!isOnline}
              onPress={cancelSheet.open}
              className="grow"
            />
          )}
          {canMarkOrdered && (
            <Button
              variant="secondary"
              label={t('orders.markOrdered')}
              disabled={!isOnline}
              isPending={markOrderedMutation.isPending}
              onPress={markAsOrdered}
              className="grow"
            />
          )}
          {canReceive && (
            <Button
              label={t('orders.receive.title')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('Receive', { orderId: order.id })}
              className="grow"
            />
          )}
        </ButtonRow>
      )}
      <ConfirmSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        title={t('orders.cancelTitle')}
        description={t('orders.cancelDescription')}
        cancelLabel={t('orders.keepOrder')}
        confirmLabel={t('orders.cancel')}
        isDestructive
        isPending={cancelMutation.isPending}
        onConfirm={cancelOrder}
      />
    </>
  );
}
