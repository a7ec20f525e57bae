/** Builders for the in-memory server's seeded records. Tests pass overrides for the values that matter. */
import { randomUUID } from 'node:crypto';

import type {
  ItemResponse,
  OrderLineResponse,
  OrderResponse,
  ProfileResponse,
  SourceOption,
  StoreResponse,
} from '@/api/generated';
import { calculateLineTotal, calculateTotal } from '@/lib/money';

const BUSINESS_UNIT_ID = 'business-unit-1';

export const HOME_STORE: StoreResponse = {
  id: 'store-1',
  name: 'North Plant Crib',
  kind: 'crib',
  selfService: true,
  site: { id: 'site-1', businessUnitId: BUSINESS_UNIT_ID, name: 'Riverside Campus' },
};

export function buildProfile(overrides: Partial<ProfileResponse> = {}): ProfileResponse {
  return {
    id: 'user-1',
    fullName: 'Dana Ortiz',
    email: 'dana.ortiz@example.com',
    employeeId: '10482',
    role: 'technician',
    hasPassword: true,
    language: 'en',
    notifyPartialEmail: true,
    notifyPush: true,
    businessUnitId: BUSINESS_UNIT_ID,
    businessUnit: {
      id: BUSINESS_UNIT_ID,
      parentId: null,
      code: 'RIV',
      name: 'Riverside',
      country: 'US',
      currency: 'USD',
      timeZone: 'America/Chicago',
      autoApproveLimit: '0.00',
    },
    homeStoreId: HOME_STORE.id,
    homeStore: HOME_STORE,
    ...overrides,
  };
}

export function buildCatalogSource(poUnitPrice: string, packSize = 1): SourceOption {
  return { source: 'catalog', poUnitPrice, packSize, stock: null };
}

export function buildInventorySource(poUnitPrice: string, availableQty: number): SourceOption {
  return {
    source: 'inventory',
    poUnitPrice,
    packSize: 1,
    stock: { store: HOME_STORE, bin: 'A-01-3', availableQty, isLow: false },
  };
}

export function buildItem(overrides: Partial<ItemResponse> = {}): ItemResponse {
  return {
    id: randomUUID(),
    sku: 'BLT-A42',
    name: 'V-belt A42',
    description: 'Classical V-belt for fan drives.',
    category: 'HVAC',
    itemType: 'Spare part',
    unitOfMeasure: 'each',
    imageUrl: null,
    thumbnailUrl: null,
    currency: 'USD',
    unitPrice: '8.75',
    packSize: 1,
    packPrice: '8.75',
    leadTimeDays: 5,
    archived: false,
    sources: [buildCatalogSource('8.75')],
    supplier: null,
    supplierPartNo: null,
    manufacturer: null,
    manufacturerPartNo: null,
    barcode: null,
    ...overrides,
  };
}

export function buildOrderLine(overrides: Partial<OrderLineResponse> = {}): OrderLineResponse {
  const { qty = 1, qtyDelivered = 0, poUnitPrice = '8.75' } = overrides;
  return {
    id: randomUUID(),
    refOrderNo: 'RIV-20270110-0001',
    refLineNo: 1,
    status: 'pending_approval',
    source: 'catalog',
    itemId: null,
    punchoutLineId: null,
    sourceStoreId: null,
    sourceStore: null,
    supplier: null,
    supplierPartNo: null,
    description: 'V-belt A42',
    thumbnailUrl: null,
    unitOfMeasure: 'each',
    packSize: 1,
    qty,
    qtyDelivered,
    qtyClosed: 0,
    qtyOutstanding: qty - qtyDelivered,
    qtyShort: 0,
    poUnitPrice,
    lineTotal: calculateLineTotal({ qty, poUnitPrice }),
    quotedAt: null,
    replacedUnitPrice: null,
    expectedDate: null,
    promisedDate: null,
    isLate: false,
    qtyShipped: 0,
    qtyOnBackorder: 0,
    qtyRejected: 0,
    supplierNote: null,
    shipments: [],
    ...overrides,
  };
}

export const NO_PERMISSIONS = {
  canApprove: false,
  canReject: false,
  canCancel: false,
  canMarkOrdered: false,
  canReceive: false,
  canCloseRemainder: false,
};

export function buildOrder(overrides: Partial<OrderResponse> = {}): OrderResponse {
  const { lines = [buildOrderLine()] } = overrides;
  return {
    id: randomUUID(),
    refOrderNo: 'RIV-20270110-0001',
    kind: 'work_order',
    status: 'pending_approval',
    businessUnitId: BUSINESS_UNIT_ID,
    requester: buildProfile(),
    workOrderNo: 'WO-48213',
    workOrderDescription: null,
    urgent: false,
    total: calculateTotal(lines),
    currency: 'USD',
    createdAt: new Date().toISOString(),
    firstLineDescription: lines[0]?.description ?? '',
    lineCount: lines.length,
    qty: lines.reduce((total, line) => total + line.qty, 0),
    qtyDelivered: lines.reduce((total, line) => total + line.qtyDelivered, 0),
    expectedDate: null,
    isLate: false,
    deliveryStore: HOME_STORE,
    neededBy: null,
    note: '',
    rejectReason: null,
    approver: null,
    approvedAt: null,
    orderedAt: null,
    deliveredAt: null,
    lines,
    events: [],
    purchaseOrders: [],
    receipts: [],
    permissions: NO_PERMISSIONS,
    ...overrides,
  };
}
