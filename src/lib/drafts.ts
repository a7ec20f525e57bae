import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { OrderRequest, OrderSummary, StoreSummary } from '@/api/generated';

import { type ApiError, hasErrorCode } from './api-error';
import { type CartLine, createLineRequest } from './cart-lines';

/** An order that exists only on the device. */
export interface Draft {
  /** The Idempotency-Key of every submission of this draft, so that it creates at most one order. */
  id: string;
  lines: CartLine[];
  workOrderNo: string;
  /** Null selects the user's home store. */
  deliveryStore: StoreSummary | null;
  neededBy: string | null;
  urgent: boolean;
  note: string;
}

const priceChangesSchema = z.array(
  z.object({ lineIndex: z.number(), poUnitPrice: z.string(), packSize: z.number() }),
);
const stockShortageSchema = z.object({ itemId: z.string(), storeId: z.string(), availableQty: z.number() });

export type PriceChange = z.infer<typeof priceChangesSchema>[number];

export function createDraft(): Draft {
  return {
    id: randomUUID(),
    lines: [],
    workOrderNo: '',
    deliveryStore: null,
    neededBy: null,
    urgent: false,
    note: '',
  };
}

/** Returns whether `draft` has lines that are charged to a work order other than `workOrderNo`. */
export function isForOtherWorkOrder(draft: Draft, workOrderNo: string | null): boolean {
  const draftWorkOrderNo = draft.workOrderNo.trim().toUpperCase();
  return draft.lines.length > 0 && draftWorkOrderNo !== '' && draftWorkOrderNo !== workOrderNo;
}

export function createOrderRequest(draft: Draft, deliveryStoreId: string): OrderRequest {
  const { workOrderNo, neededBy, urgent, note, lines } = draft;
  return { workOrderNo, deliveryStoreId, neededBy, urgent, note, lines: lines.map(createLineRequest) };
}

export function describeSubmission(t: TFunction, { refOrderNo, status }: OrderSummary): string {
  return t(status === 'pending_approval' ? 'cart.submitted' : 'cart.autoApproved', { refOrderNo });
}

/** Returns the current prices that a `price_changed` error lists, or none for another error. */
export function getPriceChanges(error: unknown): PriceChange[] {
  return hasErrorCode(error, 'price_changed') ? priceChangesSchema.parse(error.details.lines) : [];
}

export function applyPriceChanges(lines: CartLine[], changes: PriceChange[]): CartLine[] {
  return lines.map((line, lineIndex) => {
    const change = changes.find((candidate) => candidate.lineIndex === lineIndex);
    return change ? { ...line, poUnitPrice: change.poUnitPrice, packSize: change.packSize } : line;
  });
}

/** Returns the line that an `insufficient_stock` error names, with the stock that is available now. */
export function findShortLine(lines: CartLine[], error: ApiError): CartLine | undefined {
  const { itemId, storeId, availableQty } = stockShortageSchema.parse(error.details);
  const line = lines.find(
    (candidate) => candidate.itemId === itemId && candidate.sourceStore?.id === storeId,
  );
  return line && { ...line, availableQty };
}
