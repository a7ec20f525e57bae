import { act, screen, waitFor } from '@testing-library/react-native';
import type { Response } from 'express';
import { AppState, type AppStateStatus } from 'react-native';

import type { InboxEntry } from '@/api/generated';
import { i18n } from '@/lib/i18n';
import { socketPushService } from '@/services/push-service';
import { dismissToast, presentToast } from '@/stores/active-toast';

import { buildOrder, NO_PERMISSIONS } from '../../dev/in-memory-server/records';
import { sendError } from '../../dev/in-memory-server/state';
import { createFakePushService } from '../../dev/services/fake-push-service';
import { getLatestSocket } from '../support/mock-web-socket';
import { launchSignedInApp, pressControl, server } from '../support/render-app';
import { signOut } from '../support/sessions';

const APPROVAL_ENTRY: InboxEntry = {
  id: 'entry-1',
  payload: { kind: 'order_approved', orderId: 'order-1', refOrderNo: 'RIV-1', approverName: 'Sam Keller' },
  unread: true,
  createdAt: '2027-01-08T15:00:00Z',
};

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)));
}

function addPendingOrder(permissions = NO_PERMISSIONS) {
  const order = buildOrder({ status: 'pending_approval', permissions });
  server.state.orders.push(order);
  return order;
}

describe('live updates', () => {
  /** Presses Approve, lets a live event unmount the button, and returns the response that is still unsent. */
  async function approveWithDelayedResponse() {
    const order = addPendingOrder({ ...NO_PERMISSIONS, canApprove: true });
    const responsePromise = new Promise<Response>((resolve) => {
      server.overrides.post('/orders/:orderId/approve', (_request, response) => resolve(response));
    });
    await launchSignedInApp(`orders/${order.id}`);
    await pressControl('Approve');

    Object.assign(order, { status: 'approved', permissions: NO_PERMISSIONS });
    getLatestSocket().emitMessage({ type: 'order', ids: [order.id] });
    await waitFor(() => expect(screen.queryAllByText('Approve').length).toBe(0));
    return { order, response: await responsePromise };
  }

  test('the success toast shows after a live event has unmounted the button', async () => {
    const { order, response } = await approveWithDelayedResponse();

    response.json(order);

    expect(await screen.findByText(`${order.refOrderNo} approved`)).toBeOnTheScreen();
  });

  test('the failure toast shows after a live event has unmounted the button', async () => {
    const { response } = await approveWithDelayedResponse();

    sendError(response, 409, 'order_status_conflict', { actorName: 'Priya Nair', status: 'approved' });

    expect(await screen.findByText(/Priya Nair got there first/)).toBeOnTheScreen();
  });

  test('a new connection refetches what changed without an event', async () => {
    const order = addPendingOrder();
    await launchSignedInApp(`orders/${order.id}`);
    order.status = 'cancelled';

    getLatestSocket().emitMessage({ type: 'ready' });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('close code 4401 ends the session with the reason from GET /me', async () => {
    await launchSignedInApp();
    server.overrides.get('/me', (_request, response) => sendError(response, 403, 'user_inactive'));

    getLatestSocket().emitClose(4401);

    expect(await screen.findByText(i18n.t('errors.user_inactive'))).toBeOnTheScreen();
  });

  test('the socket is closed while the app is in the background', async () => {
    await launchSignedInApp();

    setAppState('background');
    expect(getLatestSocket().isClosed).toBe(true);

    setAppState('active');
    expect(getLatestSocket().isClosed).toBe(false);
  });

  test('sign-out closes the socket', async () => {
    await launchSignedInApp();

    await signOut();

    expect(getLatestSocket().isClosed).toBe(true);
  });
});

describe('push', () => {
  test('a session registers the installation', async () => {
    await launchSignedInApp();

    expect(server.findRequests('PUT /me/push-token')[0].body).toEqual({ token: expect.any(String) });
  });

  test('a message waits until the active toast is dismissed', async () => {
    await launchSignedInApp();
    act(() => presentToast({ message: 'Save failed', tone: 'error' }));

    act(() => getLatestSocket().emitMessage({ type: 'push', entry: APPROVAL_ENTRY }));
    expect(screen.getByText('Save failed')).toBeOnTheScreen();

    act(dismissToast);
    expect(screen.getByText('Your order was approved RIV-1')).toBeOnTheScreen();
  });

  test("the fake's test message is logged and shown", async () => {
    const writeLog = jest.fn();
    const push = createFakePushService(socketPushService, writeLog);
    await launchSignedInApp('home', { push });

    act(() => push.fireTestMessage());

    expect(screen.getByText('3 parts are running low')).toBeOnTheScreen();
    expect(writeLog).toHaveBeenCalledWith(expect.stringContaining('low_stock'));
  });

  test('a switch returns to its stored value when the save fails', async () => {
    server.overrides.patch('/me', (request) => request.socket.destroy());
    await launchSignedInApp('profile');

    await pressControl(/Push notifications/, 'switch');

    expect(await screen.findByText(i18n.t('errors.unreachable'))).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: /Push notifications/, checked: true }),
    ).toBeOnTheScreen();
  });
});
