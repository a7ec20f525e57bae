import { readBody } from './client';
import type { DocumentRequest } from './documents';
import { downloadPurchaseOrder, markPurchaseOrderAsOrdered, retryPurchaseOrder } from './generated';
import { type OrderMutation, useOrderMutation } from './orders';

export function useRetryPurchaseOrderMutation(purchaseOrderId: string): OrderMutation {
  return useOrderMutation(() =>
    readBody(retryPurchaseOrder({ path: { purchase_order_id: purchaseOrderId } })),
  );
}

export function useMarkPurchaseOrderOrderedMutation(purchaseOrderId: string): OrderMutation {
  return useOrderMutation(() =>
    readBody(markPurchaseOrderAsOrdered({ path: { purchase_order_id: purchaseOrderId } })),
  );
}

export function createPurchaseOrderPdfRequest(purchaseOrderId: string): DocumentRequest {
  return (options) => downloadPurchaseOrder({ ...options, path: { purchase_order_id: purchaseOrderId } });
}
