import { fireEvent, screen } from '@testing-library/react-native';

import type { PunchoutReview, ReorderResponse } from '@/api/generated';

import {
  buildPunchoutReview,
  buildReorderLine,
  buildReviewLine,
} from '../../dev/in-memory-server/punchout-records';
import { buildOrder, buildOrderLine } from '../../dev/in-memory-server/records';
import { mockWebViewHandle } from '../support/mock-web-view';
import { fillField, launchSignedInApp, pressControl, server } from '../support/render-app';

const RETURN_SIGNAL = { nativeEvent: { data: '{"type":"punchout_return"}' } };
const LOAD_ERROR = { preventDefault: jest.fn() };

/** Returns the web view, and the punchout that the server reports, which the test can change. */
async function openShop() {
  const punchout = buildPunchoutReview({ status: 'open' });
  server.overrides
    .post('/punchout/sessions', (_request, response) =>
      response.json({ id: punchout.id, startUrl: 'https://shop.example' }),
    )
    .get('/punchout/sessions/:id', (_request, response) => response.json(punchout));
  await launchSignedInApp('suppliers/supplier-1/shop');
  return { punchout, webView: await screen.findByLabelText('Supplier shop') };
}

async function returnCart(result: Partial<PunchoutReview>) {
  const { punchout, webView } = await openShop();
  Object.assign(punchout, result);
  fireEvent(webView, 'message', RETURN_SIGNAL);
}

async function reorderPastOrder(reorder: Partial<ReorderResponse>) {
  const order = buildOrder();
  server.state.orders = [order];
  server.overrides.get('/orders/:id/reorder', (_request, response) =>
    response.json({ lines: [buildReorderLine()], unavailableLines: [], ...reorder }),
  );
  await launchSignedInApp(`orders/${order.id}`);
  await pressControl('Reorder');
}

beforeEach(() => mockWebViewHandle.goBack.mockClear());

test('Back returns to the previous page of the shop', async () => {
  const { webView } = await openShop();
  fireEvent(webView, 'navigationStateChange', { canGoBack: true });

  await pressControl('Back');

  expect(mockWebViewHandle.goBack).toHaveBeenCalled();
});

test('a shop page that failed to load can be reloaded', async () => {
  const { webView } = await openShop();
  fireEvent(webView, 'error', LOAD_ERROR);

  await pressControl('Retry');

  expect(mockWebViewHandle.reload).toHaveBeenCalled();
});

test('Back leaves a page with a server error for the previous page of the shop', async () => {
  const { webView } = await openShop();
  fireEvent(webView, 'navigationStateChange', { canGoBack: true });
  fireEvent(webView, 'httpError', { nativeEvent: { statusCode: 500 } });
  await screen.findByText("The shop didn't load");

  await pressControl('Back');

  expect(mockWebViewHandle.goBack).toHaveBeenCalled();
  expect(screen.getByLabelText('Supplier shop')).toBeVisible();
});

test('closing the shop after a failed load needs a confirmation', async () => {
  const { webView } = await openShop();
  fireEvent(webView, 'error', LOAD_ERROR);

  await pressControl('Close shop');

  expect(await screen.findByText('Leave the shop?')).toBeOnTheScreen();
});

test('an expired punchout is reported', async () => {
  await returnCart({ status: 'expired' });

  expect(await screen.findByText('This visit has expired')).toBeOnTheScreen();
});

test('an expired punchout does not ask for a checkout', async () => {
  await returnCart({ status: 'expired' });

  await screen.findByText('This visit has expired');
  expect(screen.queryByText('Check out to bring your cart back')).toBeNull();
});

test('a refused cart can be corrected in the same punchout', async () => {
  await returnCart({ status: 'refused', errorCode: 'supplier_cart_currency' });
  await screen.findByText(/priced this cart in another currency/);

  await pressControl('Back to the shop');

  expect(await screen.findByLabelText('Supplier shop')).toBeVisible();
  expect(server.findRequests('POST /punchout/sessions')).toHaveLength(1);
});

test('a line with a fractional qty gets its options once the user enters a whole qty', async () => {
  const line = buildReviewLine({ qty: 2.5, problem: 'fractional_qty', options: [] });
  server.overrides
    .get('/punchout/sessions/:id', (_request, response) =>
      response.json(buildPunchoutReview({ lines: [line] })),
    )
    .patch('/punchout/sessions/:id/lines/:lineId', ({ body }, response) =>
      response.json(buildPunchoutReview({ lines: [buildReviewLine(body)] })),
    );
  await launchSignedInApp('punchouts/punchout-1');

  await pressControl('Set quantity');
  await fillField('Quantity', '3');
  await pressControl('Save');

  expect(await screen.findByRole('radio', { name: /From stock/ })).toBeChecked();
  expect(screen.getByText(/Qty 3$/)).toBeOnTheScreen();
});

async function openSuppliersWithUnreviewedCarts(cartCount: number) {
  const items = Array.from({ length: cartCount }, (_, index) =>
    buildPunchoutReview({ id: `punchout-${index}` }),
  );
  server.overrides.get('/punchout/sessions', (_request, response) =>
    response.json({ items, nextCursor: null }),
  );
  await launchSignedInApp('suppliers');
}

test('unreviewed carts are collapsed to one', async () => {
  await openSuppliersWithUnreviewedCarts(3);

  expect(await screen.findAllByText('Supplier cart to review')).toHaveLength(1);
});

test('"Show all" lists every unreviewed cart', async () => {
  await openSuppliersWithUnreviewedCarts(3);

  await pressControl('Show all 3 carts');

  expect(screen.getAllByText('Supplier cart to review')).toHaveLength(3);
});

test('a reordered line shows its previous price', async () => {
  await reorderPastOrder({ lines: [buildReorderLine({ changes: ['price'], previousUnitPrice: '9.75' })] });

  expect(await screen.findByText('Price changed, was $9.75')).toBeOnTheScreen();
});

test('a reorder names the archived part that it leaves out', async () => {
  await reorderPastOrder({ unavailableLines: [{ description: 'V-belt A40', qty: 1, reason: 'archived' }] });

  expect(await screen.findByText('V-belt A40 was archived and is left out.')).toBeOnTheScreen();
});

test.each([
  ['Add to cart', '4'],
  ['Replace cart', '2'],
])('reordering 2 into a cart of 2 with "%s" gives %s', async (choice, expectedQty) => {
  await reorderPastOrder({});
  await screen.findByLabelText('Quantity of Pleated filter');
  await pressControl('Back');

  await pressControl('Reorder');
  await pressControl(choice);

  expect(await screen.findByLabelText('Quantity of Pleated filter')).toHaveDisplayValue(expectedQty);
});

test('a late line shows its missed date and its backorder', async () => {
  const line = buildOrderLine({
    isLate: true,
    expectedDate: '2026-03-04',
    qtyOutstanding: 2,
    qtyOnBackorder: 2,
  });
  const order = buildOrder({ lines: [line] });
  server.state.orders = [order];

  await launchSignedInApp(`orders/${order.id}`);

  expect(await screen.findByText(/Late · was due Mar 4/)).toBeOnTheScreen();
  expect(screen.getByText('2 on backorder')).toBeOnTheScreen();
});
