import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useSessionStore } from '@/stores/session-store';

import { buildOrder } from '../../dev/in-memory-server/records';
import { launchApp, server } from '../support/render-app';
import { signIn } from '../support/sessions';

function openLink(path: string) {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => handleLink({ url: `partrun://${path}` }));
}

function addOrder() {
  const order = buildOrder({ status: 'pending_approval' });
  server.state.orders.push(order);
  return order;
}

test('a set-password link fills in the form of a running app', async () => {
  await launchApp('set-password');

  openLink('set-password?email=robin%2Bwork%40example.com&code=45C3-GW9N');

  expect(await screen.findByDisplayValue('45C3-GW9N')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('robin+work@example.com')).toBeOnTheScreen();
});

test('an order link opened while signed out opens after sign-in', async () => {
  const order = addOrder();
  await launchApp();

  openLink(`orders/${order.id}`);
  await signIn();

  expect(await screen.findByRole('heading', { name: order.refOrderNo })).toBeOnTheScreen();
});

test('a link to a missing order offers no retry', async () => {
  await launchApp('orders/00000000-0000-4000-8000-000000000000');

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test("a link to a screen that the user's role lacks opens Home", async () => {
  await launchApp('approvals');

  await signIn();

  expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
});

test("the next session starts on Home and not on the previous session's screen", async () => {
  const order = addOrder();
  await launchApp(`orders/${order.id}`);
  await signIn();
  await screen.findByRole('heading', { name: order.refOrderNo });

  act(() => void useSessionStore.setState({ token: null }));
  await signIn();

  expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: order.refOrderNo })).not.toBeOnTheScreen();
});
