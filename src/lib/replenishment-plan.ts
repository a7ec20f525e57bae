/** The quantities of a replenishment review after the user's edits. */
import type { ReplenishmentRequest, ReplenishmentSuggestion } from '@/api/generated';

import { countPacks } from './cart-lines';

/** A quantity that is undefined follows the suggestion. */
export interface PlanEdit {
  isSkipped?: boolean;
  transferQty?: number;
  packQty?: number;
}

export interface PlanLine {
  suggestion: ReplenishmentSuggestion;
  isSkipped: boolean;
  /** Counts units. */
  transferQty: number;
  packQty: number;
}

/** Unless `edit` sets it, packQty is the number of whole packs that covers what the transfer leaves. */
export function createPlanLine(
  suggestion: ReplenishmentSuggestion,
  canOrder: boolean,
  edit: PlanEdit = {},
): PlanLine {
  if (edit.isSkipped) return { suggestion, isSkipped: true, transferQty: 0, packQty: 0 };

  const { transfer, neededQty, stock } = suggestion;
  const transferQty = transfer ? Math.min(edit.transferQty ?? transfer.qty, transfer.surplusQty) : 0;
  const remainingQty = Math.max(neededQty - transferQty, 0);
  const packQty = edit.packQty ?? countPacks(remainingQty, stock.item.packSize);
  return { suggestion, isSkipped: false, transferQty, packQty: canOrder ? packQty : 0 };
}

/** Returns the available quantity once the line and all earlier orders have arrived. */
export function calculateProjectedQty({ suggestion: { stock }, transferQty, packQty }: PlanLine): number {
  return stock.availableQty + stock.onOrderQty + transferQty + packQty * stock.item.packSize;
}

export function createReplenishmentRequest(
  lines: readonly PlanLine[],
  note: string,
): Required<ReplenishmentRequest> {
  const request: Required<ReplenishmentRequest> = { transfers: [], purchases: [], note };
  for (const { suggestion, transferQty, packQty } of lines) {
    const { itemId, item } = suggestion.stock;
    if (suggestion.transfer && transferQty > 0) {
      request.transfers.push({ itemId, fromStoreId: suggestion.transfer.fromStore.id, qty: transferQty });
    }
    if (packQty > 0) request.purchases.push({ itemId, qty: packQty, poUnitPrice: item.packPrice });
  }
  return request;
}
