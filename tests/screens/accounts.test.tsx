import { act, screen, waitFor } from '@testing-library/react-native';
import type { Response } from 'express';
import { AppState, type AppStateStatus, Linking } from 'react-native';

import type { InboxEntry } from '@/api/generated';
import { queryClient } from '@/api/query-client';
import { i18n } from '@/lib/i18n';
import { socketPushService } from '@/services/push-service';
import { dismissToast, presentToast } from '@/stores/active-toast';
import { useSessionStore } from '@/stores/session-store';

import accounts from '../../dev/accounts.json';
import { buildOrder, NO_PERMISSIONS } from '../../dev/in-memory-server/records';
import { buildPage, sendError } from '../../dev/in-memory-server/state';
import { createFakePushService } from '../../dev/services/fake-push-service';
import { getLatestSocket } from '../support/mock-web-socket';
import { fillField, launchApp, launchSignedInApp, pressControl, server } from '../support/render-app';

const [account] = accounts;
const CODE_PATH = 'set-password?email=robin%2Bwork%40example.com&code=45C3-GW9N';
const APPROVAL_ENTRY: InboxEntry = {
  id: 'entry-1',
  payload: { kind: 'order_approved', orderId: 'order-1', refOrderNo: 'RIV-1', approverName: 'Sam Keller' },
  unread: true,
  createdAt: '2027-01-08T15:00:00Z',
};

async function signIn() {
  await fillField('Work email', account.email);
  await fillField('Password', account.password);
  await pressControl('Sign in');
}

async function signOut() {
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByLabelText('Work email');
}

function openLink(path: string) {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => handleLink({ url: `partrun://${path}` }));
}

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)));
}

function addPendingOrder(permissions = NO_PERMISSIONS) {
  const order = buildOrder({ status: 'pending_approval', permissions });
  server.state.orders.push(order);
  return order;
}

describe('signing in', () => {
  function configureSingleSignOn(ssoStartUrl: string | null) {
    server.overrides.get('/auth/options', (_request, response) => response.json({ ssoStartUrl }));
  }

  test('the single sign-on button is absent when it is not configured', async () => {
    configureSingleSignOn(null);

    await launchApp();

    await waitFor(() => expect(queryClient.getQueryData(['sign-in-options'])).toBeDefined());
    expect(screen.queryByText('Use single sign-on')).not.toBeOnTheScreen();
  });

  test('the single sign-on button is present after a sign-out', async () => {
    configureSingleSignOn('https://api.example.com/auth/sso/start');
    await launchSignedInApp();

    await signOut();

    expect(await screen.findByText('Use single sign-on')).toBeOnTheScreen();
  });

  test('an access request carries the language chosen before sign-in', async () => {
    const businessUnits = buildPage([{ id: 'unit-1', name: 'Monterrey' }]);
    server.overrides.get('/access-requests/business-units', (_request, response) =>
      response.json(businessUnits),
    );
    server.overrides.post('/access-requests', (_request, response) => response.sendStatus(204));
    await launchApp('request-access');
    await fillField('Full name', 'Robin Hale');
    await fillField('Work email', 'robin@example.com');
    await fillField('Reason', 'New hire');
    await pressControl(/^Business unit/);
    await pressControl('Monterrey', 'radio');

    await pressControl(/^Language/);
    await pressControl('Español', 'radio');
    await pressControl('Enviar solicitud');

    expect(await screen.findByText('Solicitud enviada')).toBeOnTheScreen();
    expect(server.findRequests('POST /access-requests')[0].body).toMatchObject({
      businessUnitId: 'unit-1',
      language: 'es',
    });
  });

  test('an expired code is explained and the typed password stays', async () => {
    server.overrides.post('/auth/set-password', (_request, response) =>
      sendError(response, 400, 'password_code_invalid'),
    );
    await launchApp(CODE_PATH);

    await fillField('New password', 'replacement-password');
    await pressControl('Save and sign in');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('replacement-password');
  });
});

describe('deep links', () => {
  test('a set-password link fills in the form of a running app', async () => {
    await launchApp('set-password');

    openLink(CODE_PATH);

    expect(await screen.findByDisplayValue('45C3-GW9N')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('robin+work@example.com')).toBeOnTheScreen();
  });

  test('an order link opened while signed out opens after sign-in', async () => {
    const order = addPendingOrder();
    await launchApp();

    openLink(`orders/${order.id}`);
    await signIn();

    expect(await screen.findByRole('heading', { name: order.refOrderNo })).toBeOnTheScreen();
  });

  test("a link to a screen that the user's role lacks opens Home", async () => {
    await launchApp('approvals');

    await signIn();

    expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
  });

  test("the next session starts on Home and not on the previous session's screen", async () => {
    const order = addPendingOrder();
    await launchApp(`orders/${order.id}`);
    await signIn();
    await screen.findByRole('heading', { name: order.refOrderNo });

    act(() => void useSessionStore.setState({ token: null }));
    await signIn();

    expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: order.refOrderNo })).not.toBeOnTheScreen();
  });
});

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
