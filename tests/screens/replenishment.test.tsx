import { screen } from '@testing-library/react-native';

import type { OrderResponse } from '@/api/generated';
import { createCartLine } from '@/lib/cart-lines';
import { updateCart } from '@/stores/cart-store';

import {
  buildItem,
  buildOrder,
  buildOrderLine,
  buildProfile,
  NO_PERMISSIONS,
} from '../../dev/in-memory-server/records';
import { sendError } from '../../dev/in-memory-server/state';
import { fillField, launchSignedInApp, pressControl, server } from '../support/render-app';
import { buildReplenishmentSuggestion, buildStockSuggestion } from '../support/replenishment-records';

const REVIEW_PATH = '/stores/store-1/replenishment';
const SUGGESTIONS_PATH = '/stores/store-1/suggestions';

async function openReview(suggestion = buildReplenishmentSuggestion()) {
  server.overrides.get(REVIEW_PATH, (_request, response) =>
    response.json({
      itemCount: 1,
      currency: 'USD',
      canOrder: true,
      suggestions: [suggestion],
    }),
  );
  await launchSignedInApp('replenishment?storeId=store-1');
}

/** Serves one suggestion per page. */
async function openSuggestions(itemIds: string[]) {
  server.state.profile.role = 'approver';
  server.overrides.get(SUGGESTIONS_PATH, ({ query }, response) => {
    const index = Number(query.cursor ?? 0);
    response.json({
      items: [buildStockSuggestion({ item: buildItem({ id: itemIds[index] }) })],
      nextCursor: index + 1 < itemIds.length ? String(index + 1) : null,
      totalCount: itemIds.length,
    });
  });
  server.overrides.post(`${SUGGESTIONS_PATH}/:decision`, (_request, response) => response.sendStatus(204));
  await launchSignedInApp('stores/store-1/suggestions');
}

async function openOrder(overrides: Partial<OrderResponse>) {
  const order = buildOrder({ id: 'order-1', status: 'approved', ...overrides });
  server.overrides.all('/orders/order-1{/*action}', (_request, response) => response.json(order));
  await launchSignedInApp('orders/order-1');
}

describe('replenishment review', () => {
  test('removing the transfer buys more packs', async () => {
    await openReview();

    await fillField('Quantity of V-belt A42 to transfer', '0');

    expect(await screen.findByText('Buy 3 packs of 4')).toBeOnTheScreen();
  });

  test('a review with every line skipped cannot be submitted', async () => {
    await openReview();

    await pressControl(/V-belt A42/, 'checkbox');

    expect(await screen.findByRole('button', { name: 'Submit order' })).toBeDisabled();
  });

  test('a changed price reloads the review and keeps the edited quantity', async () => {
    const suggestion = buildReplenishmentSuggestion();
    server.overrides.post(REVIEW_PATH, (_request, response) => sendError(response, 409, 'price_changed'));
    await openReview(suggestion);
    await fillField('Quantity of V-belt A42 to buy', '5');
    suggestion.stock.item.packPrice = '40.00';

    await pressControl('Transfer and submit order');

    expect(await screen.findByText('5 × $40.00 = $200.00')).toBeOnTheScreen();
    expect(screen.getByText(/nothing was sent/)).toBeOnTheScreen();
  });
});

describe('stock suggestions', () => {
  test('Select all accepts the suggestions of every page', async () => {
    await openSuggestions(['belt', 'filter']);

    await pressControl('Select all');
    await pressControl('Accept 2 suggestions');

    await screen.findByText('Reorder point and max updated for 2 parts');
    expect(server.findRequests(`POST ${SUGGESTIONS_PATH}/accept`)[0].body.suggestions).toEqual([
      { itemId: 'belt', reorderPoint: 7, max: 15 },
      { itemId: 'filter', reorderPoint: 7, max: 15 },
    ]);
  });

  test('a suggestion is dismissed after confirmation', async () => {
    await openSuggestions(['belt']);
    await pressControl('Dismiss');
    await screen.findByText('Dismiss this suggestion?');

    await pressControl('Dismiss');

    await screen.findByText('Suggestion dismissed');
    expect(server.findRequests(`POST ${SUGGESTIONS_PATH}/dismiss`)[0].body).toEqual({ itemIds: ['belt'] });
  });
});

describe('order corrections', () => {
  test('a receipt is reversed from the activity with the chosen reason', async () => {
    const user = buildProfile();
    const createdAt = new Date().toISOString();
    const lines = [{ orderLineId: 'line-1', qty: 1, reversedAt: null }];
    await openOrder({
      lines: [buildOrderLine({ id: 'line-1', qtyDelivered: 1 })],
      events: [{ id: 1, action: 'receive_all', actor: user, qty: 1, note: null, createdAt }],
      receipts: [{ id: 'receipt-1', user, createdAt, lines, isReversed: false, canReverse: true }],
    });

    await pressControl('Undo receipt');
    await pressControl('Wrong quantity');
    await pressControl('Undo receipt');

    await screen.findByText('Receipt undone');
    const [request] = server.findRequests('POST /orders/order-1/receipts/receipt-1/reversal');
    expect(request.body).toEqual({ reason: 'Wrong quantity' });
  });

  test('a remainder is closed with the chosen reason', async () => {
    await openOrder({
      lines: [buildOrderLine({ id: 'line-1' })],
      permissions: { ...NO_PERMISSIONS, canCloseRemainder: true },
    });

    await pressControl('Close remainder, V-belt A42');
    await pressControl('Discontinued');
    await pressControl('Close remainder');

    await screen.findByText('Remainder closed');
    expect(server.findRequests('POST /orders/order-1/lines/line-1/close')[0].body).toEqual({
      reason: 'Discontinued',
    });
  });

  test('a shortfall stays open while the cart is for another work order', async () => {
    await openOrder({
      workOrderNo: 'WO-48213',
      lines: [buildOrderLine({ id: 'line-1', qty: 5, qtyShort: 2 })],
    });
    updateCart({ workOrderNo: 'WO-48190', lines: [createCartLine(buildItem(), 1)] });

    await pressControl('Get 2 from another source');

    expect(await screen.findByText('Your cart is for another work order')).toBeOnTheScreen();
    expect(server.findRequests('POST /orders/order-1/lines/line-1/close-shortfall')).toEqual([]);
  });
});
