import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { MAX_QUERY_CACHE_BYTES } from '@/constants/storage-limits';

import { buildOrder, buildProfile } from '../../dev/in-memory-server/records';
import {
  launchWithCaches,
  listCacheKeys,
  restartOffline,
  saveDraft,
  signInAs,
  signOut,
  waitForCache,
} from '../support/offline-session';
import { fillField, launchSignedInApp, pressControl, restartApp, server } from '../support/render-app';

describe('caches', () => {
  test('a search never made before shows the part, its bin and the sync time after an offline start', async () => {
    await launchWithCaches();
    await restartOffline('catalog');

    await fillField('Part name, number or size', 'baering');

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
});
