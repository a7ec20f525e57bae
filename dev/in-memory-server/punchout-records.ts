import type { PricedLine, PunchoutReview, ReorderLine, ReviewLine, ReviewOption } from '@/api/generated';

import { buildInventorySource, buildItem, HOME_STORE } from './records';

const SUPPLIER = { id: 'supplier-1', name: 'Northfield Supply' };
const QUOTED_AT = '2026-03-02T15:00:00Z';

export function buildSupplierLine(overrides: Partial<PricedLine> = {}): PricedLine {
  return {
    source: 'punchout',
    itemId: null,
    sourceStoreId: null,
    punchoutLineId: 'quote-1',
    qty: 2,
    poUnitPrice: '14.25',
    packSize: 1,
    stock: null,
    description: 'Pleated filter',
    thumbnailUrl: null,
    unitOfMeasure: 'each',
    leadTimeDays: null,
    supplier: SUPPLIER,
    supplierPartNo: '6B925',
    quotedAt: QUOTED_AT,
    ...overrides,
  };
}

/** The inventory line that replaces the default supplier line. */
export function buildReplacementLine(): PricedLine {
  return buildSupplierLine({
    ...buildInventorySource('10.50', 24),
    itemId: 'item-filter',
    sourceStoreId: HOME_STORE.id,
    supplier: null,
    quotedAt: null,
  });
}

export function buildReorderLine(overrides: Partial<ReorderLine> = {}): ReorderLine {
  return { ...buildReplacementLine(), item: null, previousUnitPrice: '10.50', changes: [], ...overrides };
}

export const INVENTORY_OPTION: ReviewOption = {
  kind: 'inventory',
  lines: [buildReplacementLine()],
  total: '21.00',
  amountSaved: '7.50',
};

export const SUPPLIER_OPTION: ReviewOption = {
  kind: 'supplier',
  lines: [buildSupplierLine()],
  total: '28.50',
  amountSaved: '0',
};

export function buildReviewLine(overrides: Partial<ReviewLine> = {}): ReviewLine {
  return {
    id: 'quote-1',
    supplierPartNo: '6B925',
    displayName: 'Pleated filter',
    description: 'Pleated filter',
    unitOfMeasure: 'EA',
    qty: 2,
    unitPrice: '14.25',
    lineTotal: '28.50',
    problem: null,
    matchedItems: [buildItem()],
    options: [INVENTORY_OPTION, SUPPLIER_OPTION],
    ...overrides,
  };
}

export function buildPunchoutReview(overrides: Partial<PunchoutReview> = {}): PunchoutReview {
  return {
    id: 'punchout-1',
    supplier: SUPPLIER,
    status: 'returned',
    errorCode: null,
    errorMessage: null,
    expiresAt: QUOTED_AT,
    returnedAt: QUOTED_AT,
    currency: 'USD',
    lineCount: 1,
    lines: [buildReviewLine()],
    supplierTotal: '28.50',
    total: '21.00',
    amountSaved: '7.50',
    ...overrides,
  };
}
