import { screen } from '@testing-library/react-native';

import { buildOrder, buildOrderLine, NO_PERMISSIONS } from '../../dev/in-memory-server/records';
import { fillField, launchSignedInApp, pressControl, server, setOnline } from '../support/render-app';

async function openApprovals() {
  server.state.profile.role = 'approver';
  server.state.orders = [buildOrder()];
  await launchSignedInApp('approvals');
}

test('Orders without an order points to the catalog', async () => {
  await launchSignedInApp('orders');

  expect(await screen.findByText('No orders yet — search the catalog')).toBeOnTheScreen();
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
  const lines = [buildOrderLine({ qty: 12, qtyDelivered: 5 })];
  const order = buildOrder({ lines, permissions: { ...NO_PERMISSIONS, canReceive: true } });
  server.state.orders = [order];

  await launchSignedInApp(`orders/${order.id}/receive`);

  expect(await screen.findByLabelText('Quantity of V-belt A42')).toHaveDisplayValue('7');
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
