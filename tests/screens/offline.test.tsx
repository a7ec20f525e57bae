import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { queryClient } from '@/api/query-client';
import {
  MAX_CART_BYTES,
  MAX_DRAFTS_BYTES,
  MAX_OUTBOX_BYTES,
  MAX_QUERY_CACHE_BYTES,
} from '@/constants/storage-limits';
import { ApiError } from '@/lib/api-error';
import { createCartLine } from '@/lib/cart-lines';
import { updateCart, useCartStore } from '@/stores/cart-store';
import { saveCartAsDraft } from '@/stores/drafts-store';
import { useStockOutboxStore } from '@/stores/stock-outbox-store';

import accounts from '../../dev/accounts.json';
import { buildItem, buildOrder, buildProfile, HOME_STORE } from '../../dev/in-memory-server/records';
import { sendError } from '../../dev/in-memory-server/state';
import { getLatestSocket } from '../support/mock-web-socket';
import {
  fillField,
  launchSignedInApp,
  pressControl,
  restartApp,
  server,
  setOnline,
} from '../support/render-app';
import { buildPartition, buildSyncedItem, buildSyncResponse } from '../support/synced-catalog';

const SEARCH_LABEL = 'Part name, number or size';
const setItemMock = jest.mocked(AsyncStorage.setItem);
const writeItem = setItemMock.getMockImplementation();

beforeEach(() => {
  const syncResponse = buildSyncResponse(buildPartition([buildSyncedItem({ name: 'Ball bearing' })]));
  server.overrides.get('/catalog-sync', (_request, response) =>
    response.json(server.state.profile.id === 'user-1' ? syncResponse : buildSyncResponse()),
  );
  jest.mocked(AppState.addEventListener).mockClear();
});

afterEach(() => {
  setItemMock.mockImplementation(writeItem);
});

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('partrun:cache:'));
}

async function waitForCache(name) {
  const key = `partrun:cache:v1:user-1:${name}`;
  await waitFor(async () => expect(await listCacheKeys()).toContain(key));
  return key;
}

async function launchWithCaches(path = 'home') {
  await launchSignedInApp(path);
  await waitForCache('catalog');
  await waitForCache('queries:orders');
}

async function restartOffline(path) {
  setOnline(false);
  await restartApp(path);
}

async function signOut() {
  await pressControl(/^Profile/, 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByLabelText('Work email');
}

async function signInAs(profile) {
  server.state.profile = profile;
  await fillField('Work email', accounts[0].email);
  await fillField('Password', accounts[0].password);
  await pressControl('Sign in');
  await screen.findByText(/^Hello, /);
}

function fillCart(workOrderNo) {
  updateCart({ workOrderNo, deliveryStore: HOME_STORE, lines: [createCartLine(buildItem(), 1)] });
}

async function saveDraft(workOrderNo, refusal?) {
  fillCart(workOrderNo);
  await saveCartAsDraft(useCartStore.getState(), refusal);
}

function holdDraft(workOrderNo = 'WO-48230') {
  return saveDraft(workOrderNo, new ApiError('work_order_check_pending', ''));
}

function reconnect() {
  setOnline(false);
  setOnline(true);
}

describe('caches', () => {
  test('a search never made before shows the part, its bin and the sync time after an offline start', async () => {
    await launchWithCaches();
    await restartOffline('catalog');

    await fillField(SEARCH_LABEL, 'baering');

    expect(await screen.findByText('Showing results for bearing')).toBeOnTheScreen();
    expect(screen.getByText('Ball bearing')).toBeOnTheScreen();
    expect(screen.getByText('Bin C-07-2')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  test('the synced catalog is shown when the server is unreachable', async () => {
    await launchWithCaches();
    server.stop();

    await restartApp('catalog');

    expect(await screen.findByText('Ball bearing')).toBeOnTheScreen();
    expect(screen.getByText("Can't reach the server, try again")).toBeOnTheScreen();
  });

  test('a sync after a restart sends the stored digests', async () => {
    await launchWithCaches();

    await restartApp();

    await waitFor(() => expect(server.findRequests('GET /catalog-sync')[1]?.query.digests).toMatch(/^a1,/));
  });

  test('an open order that was never viewed opens offline', async () => {
    server.state.orders = [buildOrder({ note: 'Leave at dock 2' })];
    await launchWithCaches();
    const key = await waitForCache('queries:orders');
    await waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain('"detail"'));
    await restartOffline('orders');

    await pressControl(/RIV-20270110-0001/);

    expect(await screen.findByText('Leave at dock 2')).toBeOnTheScreen();
  });

  test('an unreadable cache does not prevent a start', async () => {
    await launchWithCaches();
    await AsyncStorage.multiSet((await listCacheKeys()).map((key) => [key, '{"truncated']));

    await restartOffline('home');

    expect(screen.getByText('Hello, Dana')).toBeOnTheScreen();
  });

  test('the oldest results are evicted at the size limit', async () => {
    await launchSignedInApp('profile');

    for (let index = 1; index <= 100; index++) {
      queryClient.setQueryData(['items', index], 'x'.repeat(MAX_QUERY_CACHE_BYTES / 50), {
        updatedAt: index,
      });
    }

    const storedQueries = JSON.parse(await AsyncStorage.getItem(await waitForCache('queries:items')));
    const storedIndexes = storedQueries.map(({ queryKey }) => queryKey[1]);
    expect(storedIndexes).toContain(100);
    expect(storedIndexes).not.toContain(50);
  });
});

describe('search', () => {
  test('clearing a search without results empties the field and lists the parts again', async () => {
    await launchSignedInApp('catalog');
    await fillField(SEARCH_LABEL, 'turbine');

    await pressControl('Clear search and filters');

    expect(await screen.findByText('V-belt A42')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('sessions', () => {
  test('sign-out deletes the caches', async () => {
    await launchWithCaches();

    await signOut();

    await waitFor(async () => expect(await listCacheKeys()).toEqual([]));
  });

  test("a second user sees none of the first user's data", async () => {
    server.state.orders = [buildOrder({ workOrderNo: 'WO-48213' })];
    await launchWithCaches();
    await saveDraft('WO-48230');
    await signOut();
    server.overrides.get(/./, (request) => request.socket.destroy());

    await signInAs(buildProfile({ id: 'user-2', fullName: 'Luc Bernard' }));

    for (const path of ['orders', 'catalog']) {
      await restartOffline(path);
      expect(await screen.findByText("You're offline")).toBeOnTheScreen();
      expect(screen.queryByText(/WO-482|Ball bearing/)).not.toBeOnTheScreen();
    }
  });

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

describe('size limits of unsent work', () => {
  test('a part is not added to a full cart', async () => {
    await launchSignedInApp('catalog');
    updateCart({ lines: [createCartLine(buildItem({ name: 'x'.repeat(MAX_CART_BYTES) }), 1)] });

    await pressControl('Add V-belt A42 to cart');

    expect(await screen.findByText(/The cart is full/)).toBeOnTheScreen();
    expect(useCartStore.getState().lines).toHaveLength(1);
  });

  test('a use that does not fit in the outbox stays in its form', async () => {
    server.state.items[0].name = 'x'.repeat(MAX_OUTBOX_BYTES);
    await launchSignedInApp(`stock/items/${server.state.items[0].id}/use`);
    await fillField('Work order', 'WO-48213');

    await pressControl('Use 1');

    expect(await screen.findByText(/no room for another unsent entry/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work order')).toHaveDisplayValue('WO-48213');
    expect(useStockOutboxStore.getState().entries).toEqual([]);
  });
});

describe('a stock event in a paged list', () => {
  function sendOnePartPage({ query }, response) {
    const partNo = Number(query.cursor ?? 1);
    const item = buildItem({ id: `part-${partNo}`, name: `Part ${partNo}` });
    response.json({ items: [item], nextCursor: String(partNo + 1), correctedQuery: null });
  }

  function scrollToEnd() {
    fireEvent(screen.getByText('Part 1'), 'endReached');
  }

  test('the next page loads when the end was reached during the refetch', async () => {
    server.overrides.get('/items', (request, response) => {
      const isRefetch = server.findRequests('GET /items').length === 2;
      if (isRefetch) scrollToEnd();
      sendOnePartPage(request, response);
    });
    await launchSignedInApp('catalog');

    getLatestSocket().emitMessage({ type: 'stock', ids: [] });

    expect(await screen.findByText('Part 2')).toBeOnTheScreen();
  });

  test('a list of nine pages is not refetched', async () => {
    server.overrides.get('/items', sendOnePartPage);
    await launchSignedInApp('catalog');
    await screen.findByText('Part 1');
    for (let partNo = 2; partNo <= 9; partNo++) {
      scrollToEnd();
      await screen.findByText(`Part ${partNo}`);
    }

    getLatestSocket().emitMessage({ type: 'stock', ids: [] });

    await waitFor(() => expect(server.findRequests('GET /items/facets')).toHaveLength(2));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(server.findRequests('GET /items')).toHaveLength(9);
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
