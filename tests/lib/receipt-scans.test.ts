import { applyReceiptScan } from '@/lib/receipt-scans';

import { buildOrderLine } from '../../dev/in-memory-server/records';

const LINES = [
  buildOrderLine({ id: 'line-1', itemId: 'belt', qty: 2 }),
  buildOrderLine({ id: 'line-2', itemId: 'belt', qty: 1 }),
  buildOrderLine({ id: 'line-3', itemId: 'filter', qty: 5 }),
];

test('the first scan sets its line to 1 and the other lines to 0', () => {
  expect(applyReceiptScan(LINES, {}, 'filter')).toMatchObject({
    qtyByLineId: { 'line-1': 0, 'line-2': 0, 'line-3': 1 },
  });
});

test("a scan goes to the item's next line once the first is complete", () => {
  expect(applyReceiptScan(LINES, { 'line-1': 2 }, 'belt')).toMatchObject({
    qtyByLineId: { 'line-1': 2, 'line-2': 1 },
  });
});

test('a scan beyond the outstanding quantity is not counted', () => {
  expect(applyReceiptScan(LINES, { 'line-3': 5 }, 'filter')).toEqual({ outcome: 'complete' });
});

test('an item that is not on the order is not counted', () => {
  expect(applyReceiptScan(LINES, {}, 'valve')).toEqual({ outcome: 'notOrdered' });
});
