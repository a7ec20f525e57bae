import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { queryClient } from '@/api/query-client';
import { MAX_DRAFTS_BYTES } from '@/constants/storage-limits';
import { ApiError } from '@/lib/api-error';
import { updateCart } from '@/stores/cart-store';

import { buildProfile } from '../../dev/in-memory-server/records';
import { sendError } from '../../dev/in-memory-server/state';
import {
  fillCart,
  launchWithCaches,
  listCacheKeys,
  restartOffline,
  saveDraft,
  signInAs,
  signOut,
} from '../support/offline-session';
import { launchSignedInApp, pressControl, restartApp, server, setOnline } from '../support/render-app';

const setItemMock = jest.mocked(AsyncStorage.setItem);
const writeItem = setItemMock.getMockImplementation();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

afterEach(() => {
  setItemMock.mockImplementation(writeItem);
});

function holdDraft(workOrderNo = 'WO-48230') {
  return saveDraft(workOrderNo, new ApiError('work_order_check_pending', ''));
}

function reconnect() {
  setOnline(false);
  setOnline(true);
}

describe('drafts', () => {
  test('a saved draft is listed in Orders after an offline start', async () => {
    await launchSignedInApp('cart');
    fillCart('WO-48230');
    await pressControl('More actions');
    await pressControl('Save as draft');
    await screen.findByText('Draft saved on this phone');

    await restartOffline('orders');

    expect(await screen.findByText('WO-48230')).toBeOnTheScreen();
  });

  test('resuming a draft swaps it with the cart', async () => {
    await launchSignedInApp('orders');
    await saveDraft('WO-48230');
    fillCart('WO-48231');

    await pressControl(/WO-48230/);
    await pressControl('Resume');

    expect(await screen.findByLabelText('Work order')).toHaveDisplayValue('WO-48230');
    await pressControl('Back');
    expect(await screen.findByText(/^WO-4823/)).toHaveTextContent('WO-48231');
  });

  test('discarding a draft keeps the others', async () => {
    await launchSignedInApp('orders');
    await saveDraft('WO-48230');
    await saveDraft('WO-48231');

    await pressControl(/WO-48230/);
    await pressControl('Discard');
    await pressControl('Discard');

    await screen.findByText('Draft discarded');
    expect(screen.getByText(/^WO-4823/)).toHaveTextContent('WO-48231');
  });

  test('caches are deleted to make room for a draft', async () => {
    await launchWithCaches();
    setItemMock.mockImplementation(async (key, value) => {
      if (key.endsWith(':drafts') && (await listCacheKeys()).length > 0) throw new Error('SQLITE_FULL');
      return writeItem(key, value);
    });

    await saveDraft('WO-48230');

    expect(await AsyncStorage.getItem('partrun:user:user-1:drafts')).toContain('WO-48230');
  });

  test('a draft that cannot be written stays in the cart, with a message', async () => {
    await launchSignedInApp('cart');
    fillCart('WO-48230');
    setOnline(false);
    setItemMock.mockRejectedValue(new Error('SQLITE_FULL'));

    await pressControl('Save as draft');

    expect(await screen.findByText(/couldn't be saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work order')).toHaveDisplayValue('WO-48230');
  });

  test('a draft past the size limit is refused', async () => {
    await launchSignedInApp();
    updateCart({ note: 'x'.repeat(MAX_DRAFTS_BYTES) });

    await expect(saveDraft('WO-48230')).rejects.toMatchObject({ code: 'draft_limit_reached' });
  });
});

describe('held drafts', () => {
  test('a cart whose work order cannot be checked is held in Orders', async () => {
    server.state.workOrderStatus = 'pending';
    await launchSignedInApp('cart');
    fillCart('WO-48230');

    await pressControl('Submit order');

    expect(await screen.findByRole('button', { name: /Work order check pending/ })).toHaveTextContent(
      /WO-48230/,
    );
  });

  test.each([
    ['reconnect', reconnect],
    [
      'resume',
      () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    ],
    ['restart', () => restartApp('orders')],
    ['reconnect after an offline start', () => restartOffline('orders').then(() => setOnline(true))],
    ['request', () => pressControl(/WO-48230/).then(() => pressControl('Check again'))],
  ])('a held draft is submitted on %s', async (_trigger, triggerRecheck) => {
    await launchSignedInApp('orders');
    await holdDraft('WO-48230');

    await triggerRecheck();

    expect(await screen.findByText('RIV-20270110-0001 sent for approval')).toBeOnTheScreen();
    expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
  });

  test('a draft that the user only saved is not submitted', async () => {
    await launchSignedInApp('orders');
    await holdDraft('WO-48230');
    await saveDraft('WO-48231');

    reconnect();

    await screen.findByText(/sent for approval/);
    expect(server.state.orders.map(({ workOrderNo }) => workOrderNo)).toEqual(['WO-48230']);
  });

  test.each([
    ['work_order_closed', /WO-48230 is closed/],
    ['work_order_unknown', /WO-48230 wasn't found/],
    ['price_changed', /Some prices changed/],
  ])('after %s, the draft stays and says why', async (code, expectedMessage) => {
    server.overrides.post('/orders', (_request, response) =>
      sendError(response, 409, code, { workOrderNo: 'WO-48230' }),
    );
    await launchSignedInApp('orders');
    await holdDraft('WO-48230');

    reconnect();

    expect(await screen.findByRole('button', { name: expectedMessage })).toHaveTextContent(/Draft/);
  });

  test('a recheck whose response was lost is repeated with the same Idempotency-Key', async () => {
    server.overrides.post('/orders', (request, _response, next) =>
      server.findRequests('POST /orders').length === 1 ? request.socket.destroy() : next(),
    );
    await launchSignedInApp('orders');
    await holdDraft('WO-48230');
    await pressControl(/WO-48230/);
    await pressControl('Check again');
    await screen.findByText("Can't reach the server, try again");

    await restartApp('orders');

    await screen.findByText(/sent for approval/);
    const [firstRequest, secondRequest] = server.findRequests('POST /orders');
    expect(secondRequest.get('Idempotency-Key')).toBe(firstRequest.get('Idempotency-Key'));
  });
});

describe('held drafts across sessions', () => {
  test("a held draft survives a refused session, and is submitted at its user's next sign-in", async () => {
    await launchSignedInApp();
    await holdDraft();
    server.overrides.post('/orders', (request, response, next) =>
      request.get('Authorization') === 'Bearer test-token'
        ? sendError(response, 401, 'unauthenticated')
        : next(),
    );
    reconnect();

    await signInAs(buildProfile());

    expect(await screen.findByText(/sent for approval/)).toBeOnTheScreen();
  });

  test("a recheck in progress does not continue under the next user's session", async () => {
    await launchSignedInApp();
    await holdDraft('WO-48230');
    await holdDraft('WO-48231');
    const firstRequest = new Promise((resolve) =>
      server.overrides.post('/orders', (_request, _response, next) => resolve(next)),
    );
    reconnect();
    const sendFirstResponse = await firstRequest;
    const recheck = queryClient.getMutationCache().find({ mutationKey: ['draft-recheck'] });
    await signOut();
    await signInAs(buildProfile({ id: 'user-2' }));

    sendFirstResponse();

    await waitFor(() => expect(recheck.state.status).toBe('success'));
    expect(server.findRequests('POST /orders')).toHaveLength(1);
    expect(screen.queryByText(/sent for approval/)).not.toBeOnTheScreen();
  });
});
