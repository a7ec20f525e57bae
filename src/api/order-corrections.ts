/** Reversal of receipts, and closing of quantities that will not be delivered. */
import { createCartLine, mergeCartLines } from '@/lib/cart-lines';
import { updateCart, useCartStore } from '@/stores/cart-store';

import { readBody } from './client';
import {
  type ClosedShortfall,
  closeLineRemainder,
  closeLineShortfall,
  type LineClosingRequest,
  type OrderResponse,
  type ReversalRequest,
  reverseReceipt,
} from './generated';
import { sendIdempotentRequest } from './idempotency';
import { type OrderMutation, useOrderMutation } from './orders';

export function sendReceiptReversal(
  orderId: string,
  receiptId: string,
  body: ReversalRequest,
): Promise<OrderResponse> {
  return sendIdempotentRequest(`receipt-reversal:${receiptId}`, (headers) =>
    reverseReceipt({ path: { order_id: orderId, receipt_id: receiptId }, body, headers }),
  );
}

export function useReverseReceiptMutation(
  orderId: string,
  receiptId: string,
): OrderMutation<ReversalRequest> {
  return useOrderMutation((body) => sendReceiptReversal(orderId, receiptId, body));
}

export function useCloseRemainderMutation(
  orderId: string,
  lineId: string,
): OrderMutation<LineClosingRequest> {
  return useOrderMutation((body) =>
    readBody(closeLineRemainder({ path: { order_id: orderId, order_line_id: lineId }, body })),
  );
}

function addShortfallToCart({ order, item, qty }: ClosedShortfall): void {
  const { lines } = useCartStore.getState();
  if (lines.length === 0) updateCart({ deliveryStore: order.deliveryStore, urgent: order.urgent });
  updateCart({
    lines: mergeCartLines(lines, [createCartLine(item, qty)]),
    workOrderNo: order.workOrderNo ?? '',
  });
}

/** Closes the line's shortfall, and adds that quantity to the cart from the first source that covers it. */
export function useReplaceShortfallMutation(orderId: string, lineId: string): OrderMutation {
  return useOrderMutation(async () => {
    const shortfall = await sendIdempotentRequest(`shortfall:${lineId}`, (headers) =>
      closeLineShortfall({ path: { order_id: orderId, order_line_id: lineId }, headers }),
    );
    addShortfallToCart(shortfall);
    return shortfall.order;
  });
}
