import { changeLineSource, convertPricedLine, createLineRequest, mergeCartLines } from '@/lib/cart-lines';
import { calculateReviewResult, getOptionKey, getSelectedOption } from '@/lib/punchout-review';

import {
  buildPunchoutReview,
  buildReplacementLine,
  buildReviewLine,
  buildSupplierLine,
  INVENTORY_OPTION,
  SUPPLIER_OPTION,
} from '../../dev/in-memory-server/punchout-records';
import { buildCatalogSource, buildItem } from '../../dev/in-memory-server/records';

function buildSupplierCartLine(qty: number, punchoutLineId = 'quote-1') {
  return convertPricedLine(buildSupplierLine({ qty, punchoutLineId }));
}

test('the amount saved starts from the first option of each line', () => {
  expect(calculateReviewResult(buildPunchoutReview(), {})).toMatchObject({
    total: '21.00',
    amountSaved: '7.5',
  });
});

test('keeping the supplier line saves nothing', () => {
  const selections = { 'quote-1': getOptionKey(SUPPLIER_OPTION) };

  expect(calculateReviewResult(buildPunchoutReview(), selections).amountSaved).toBe('0');
});

test('a selected option that is no longer offered falls back to the first', () => {
  const line = buildReviewLine({ options: [SUPPLIER_OPTION] });

  expect(getSelectedOption(line, { [line.id]: getOptionKey(INVENTORY_OPTION) })).toBe(SUPPLIER_OPTION);
});

test('a replacement line is submitted with the quote that it replaces', () => {
  const request = createLineRequest(convertPricedLine(buildReplacementLine()));

  expect(request).toMatchObject({ source: 'inventory', punchoutLineId: 'quote-1' });
});

test('a supplier line moved to the catalog still refers to its quote', () => {
  const line = changeLineSource(buildSupplierCartLine(2), buildItem(), buildCatalogSource('12.00'));

  expect(line).toMatchObject({ source: 'catalog', punchoutLineId: 'quote-1', quote: null });
});

test('a repeated line adds to the qty in the cart', () => {
  expect(mergeCartLines([buildSupplierCartLine(2)], [buildSupplierCartLine(3)])).toMatchObject([{ qty: 5 }]);
});

test('supplier lines without an item stay separate when their quotes differ', () => {
  expect(mergeCartLines([buildSupplierCartLine(2)], [buildSupplierCartLine(3, 'quote-2')])).toHaveLength(2);
});

test('repeated lines stay separate when their sum exceeds the maximum qty', () => {
  expect(mergeCartLines([buildSupplierCartLine(9999)], [buildSupplierCartLine(1)])).toHaveLength(2);
});
