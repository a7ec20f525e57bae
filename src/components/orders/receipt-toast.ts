import type { OrderResponse } from '@/api/generated';
import { sendReceiptReversal } from '@/api/order-corrections';
import { invalidateOrderQueries } from '@/api/orders';
import { i18n } from '@/lib/i18n';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

function reverseReceipt(orderId: string, receiptId: string): void {
  sendReceiptReversal(orderId, receiptId, { reason: i18n.t('corrections.receipt.reasons.mistake') })
    .finally(invalidateOrderQueries)
    .then(() => presentToast({ message: i18n.t('corrections.receipt.reversed') }), presentErrorToast);
}

/** Confirms the order's newest receipt, with an action that reverses it. */
export function presentReceiptToast(order: OrderResponse, message: string): void {
  const receipt = order.receipts.at(-1);
  presentToast({
    message,
    action: receipt && { label: i18n.t('common.undo'), onPress: () => reverseReceipt(order.id, receipt.id) },
  });
}
