import { screen } from '@testing-library/react-native';

import { sendError } from '../../dev/in-memory-server/state';
import {
  fillField,
  launchSignedInApp,
  pressControl,
  restartApp,
  server,
  setOnline,
} from '../support/render-app';

async function openCartWithBelt() {
  await launchSignedInApp('catalog');
  await pressControl('Add V-belt A42 to cart');
  await pressControl('Cart, 1');
  await fillField('Work order', 'WO-48213');
}

test('the cart survives a restart', async () => {
  await openCartWithBelt();

  await restartApp('cart');

  expect(await screen.findByLabelText('Quantity of V-belt A42')).toHaveDisplayValue('1');
});

test('a missing delivery store is reported at its field and in a toast', async () => {
  Object.assign(server.state.profile, { homeStoreId: null, homeStore: null });
  await openCartWithBelt();

  await pressControl('Submit order');

  expect(await screen.findAllByText('Choose where the parts should go.')).toHaveLength(2);
});

test('a submission repeated after a lost response and a restart has the same Idempotency-Key', async () => {
  server.overrides.post('/orders', (request) => request.socket.destroy());
  await openCartWithBelt();
  await pressControl('Submit order');
  await screen.findByText("Can't reach the server, try again");

  await restartApp('cart');
  await pressControl('Submit order');
  await screen.findByText("Can't reach the server, try again");

  const [firstRequest, secondRequest] = server.findRequests('POST /orders');
  expect(secondRequest.get('Idempotency-Key')).toBe(firstRequest.get('Idempotency-Key'));
});

test('a changed price is submitted after confirmation', async () => {
  const details = { lines: [{ lineIndex: 0, poUnitPrice: '9.25', packSize: 1 }] };
  server.overrides.post('/orders', ({ body }, response, next) =>
    body.lines[0].poUnitPrice === '9.25' ? next() : sendError(response, 409, 'price_changed', details),
  );
  await openCartWithBelt();
  await pressControl('Submit order');

  await pressControl('Accept and submit');

  await screen.findByText(/sent for approval/);
  expect(server.state.orders.map((order) => order.total)).toEqual(['9.25']);
});

test('Submit is disabled offline', async () => {
  await openCartWithBelt();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Submit order' })).toBeDisabled();
});
