import { act, screen, waitFor } from '@testing-library/react-native';

import { type CartLine, createCartLine } from '@/lib/cart-lines';
import { updateCart } from '@/stores/cart-store';

import { buildCatalogSource, buildItem } from '../../dev/in-memory-server/records';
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

function buildCartLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) =>
    createCartLine(buildItem({ name: `Part ${index + 1}` }), 1),
  );
}

async function openCartWithLines(lines: CartLine[]) {
  await launchSignedInApp('cart');
  act(() => updateCart({ lines }));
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

test('a line total is rounded to cents while its unit price keeps four decimals', async () => {
  await openCartWithLines([createCartLine(buildItem({ sources: [buildCatalogSource('0.0355')] }), 10)]);

  // The line and the footer show the same total.
  expect(await screen.findAllByText('$0.36')).toHaveLength(2);
  expect(screen.getByText(/\$0\.0355 \/ each/)).toBeOnTheScreen();
});

test('Undo returns a removed line to its index', async () => {
  await openCartWithLines(buildCartLines(3));
  await pressControl('Remove Part 2');

  await pressControl('Undo');

  expect(screen.getAllByText(/^Part \d$/).map((name) => name.props.children)).toEqual([
    'Part 1',
    'Part 2',
    'Part 3',
  ]);
});

test('a cart of 200 lines submits the lines that are not mounted', async () => {
  await openCartWithLines(buildCartLines(200));
  await fillField('Work order', 'WO-48213');
  expect(screen.queryByText('Part 200')).toBeNull();

  await pressControl('Submit order');

  await waitFor(() => expect(server.findRequests('POST /orders')[0]?.body.lines).toHaveLength(200));
});
