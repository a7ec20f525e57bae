import { screen, waitFor } from '@testing-library/react-native';

import type { OrderLineResponse } from '@/api/generated';

import { buildOrder, buildOrderLine, buildProfile, NO_PERMISSIONS } from '../../dev/in-memory-server/records';
import { fillField, launchSignedInApp, pressControl, server, setOnline } from '../support/render-app';

async function openApprovals(requester = buildProfile({ id: 'user-2' })) {
  server.state.profile.role = 'approver';
  server.state.orders = [buildOrder({ requester })];
  await launchSignedInApp('approvals');
}

async function openReceive(lines: OrderLineResponse[]) {
  const order = buildOrder({ lines, permissions: { ...NO_PERMISSIONS, canReceive: true } });
  server.state.orders = [order];
  await launchSignedInApp(`orders/${order.id}/receive`);
}

test('Orders without an order points to the catalog', async () => {
  await launchSignedInApp('orders');

  expect(await screen.findByText('No orders yet — search the catalog')).toBeOnTheScreen();
});

test('Orders without an order hides its search field', async () => {
  await launchSignedInApp('orders');

  await screen.findByText('No orders yet — search the catalog');
  expect(screen.queryByPlaceholderText('Order or work order number')).toBeNull();
});

test('a pending order line shows its quantity and rounded total', async () => {
  const order = buildOrder({ lines: [buildOrderLine({ qty: 10, poUnitPrice: '0.0355' })] });
  server.state.orders = [order];

  await launchSignedInApp(`orders/${order.id}`);

  expect(await screen.findByText('Qty 10 · $0.36')).toBeOnTheScreen();
});

test('an order line opens its part', async () => {
  const [item] = server.state.items;
  const order = buildOrder({ lines: [buildOrderLine({ itemId: item.id })] });
  server.state.orders = [order];
  await launchSignedInApp(`orders/${order.id}`);

  await pressControl(/Line 1/);

  expect(await screen.findByText(item.sku)).toBeOnTheScreen();
});

test('a failed load shows the cause and not an empty list', async () => {
  server.overrides.get('/orders', (request) => request.socket.destroy());

  await launchSignedInApp('orders');

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  expect(screen.queryByText('No orders yet — search the catalog')).toBeNull();
});

test('a pending order is cancelled after confirmation', async () => {
  const order = buildOrder({ permissions: { ...NO_PERMISSIONS, canCancel: true } });
  server.state.orders = [order];
  await launchSignedInApp(`orders/${order.id}`);

  await pressControl('Cancel order');
  await screen.findByText('Cancel this order?');
  await pressControl('Cancel order');

  await screen.findByText('Order cancelled');
  expect(order.status).toBe('cancelled');
});

test('Receive is prefilled with the outstanding quantity', async () => {
  await openReceive([buildOrderLine({ qty: 12, qtyDelivered: 5 })]);

  expect(await screen.findByLabelText('Quantity of V-belt A42')).toHaveDisplayValue('7');
});

test('Receive says when its quantities were last updated while offline', async () => {
  await openReceive([buildOrderLine({ qty: 12 })]);

  setOnline(false);

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
});

test('Receive counts the lines that are not mounted', async () => {
  await openReceive(
    Array.from({ length: 200 }, (_, index) => buildOrderLine({ description: `Part ${index + 1}` })),
  );
  expect(screen.queryByText('Part 200')).toBeNull();

  await fillField('Quantity of Part 1', '0');

  expect(screen.getByRole('button', { name: 'Receive 199 items' })).toBeEnabled();
});

test('leaving Receive with entered quantities needs a confirmation', async () => {
  await openReceive([buildOrderLine({ qty: 12 })]);
  await fillField('Quantity of V-belt A42', '5');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a receipt repeated after a lost response and a refetch has the same Idempotency-Key', async () => {
  const permissions = { ...NO_PERMISSIONS, canReceive: true };
  const order = buildOrder({ lines: [buildOrderLine({ qty: 12 })], permissions });
  server.state.orders = [order];
  server.overrides.post('/orders/:orderId/receipts', (request) => {
    order.lines[0].qtyOutstanding = 7;
    order.events = [
      { id: 1, action: 'receive_part', actor: null, qty: 5, note: null, createdAt: order.createdAt },
    ];
    request.socket.destroy();
  });
  await launchSignedInApp(`orders/${order.id}/receive`);
  await fillField('Quantity of V-belt A42', '5');
  await pressControl('Receive 5 items');
  await screen.findByText('7 expected');

  await pressControl('Receive 5 items');

  const findReceiptRequests = () => server.findRequests(`POST /orders/${order.id}/receipts`);
  await waitFor(() => expect(findReceiptRequests()).toHaveLength(2));
  const [firstRequest, secondRequest] = findReceiptRequests();
  expect(secondRequest.get('Idempotency-Key')).toBe(firstRequest.get('Idempotency-Key'));
});

test('a sole approver is not offered Reject on their own order', async () => {
  await openApprovals(server.state.profile);

  await screen.findByRole('button', { name: 'Approve' });
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

test('a reject reason under 5 characters is refused at its field', async () => {
  await openApprovals();
  await pressControl('Reject');
  await fillField('Reason', 'No');

  await pressControl('Reject');

  expect(await screen.findByText('Enter a reason of at least 5 characters.')).toBeOnTheScreen();
});

test('Approve is disabled offline', async () => {
  await openApprovals();

  setOnline(false);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a render error shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  server.state.orders = [buildOrder({ createdAt: 'not a timestamp' })];

  await launchSignedInApp('orders');

  expect(await screen.findByRole('button', { name: 'Restart Partrun' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
