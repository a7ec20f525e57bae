import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createCartLine } from '@/lib/cart-lines';
import { updateCart, useCartStore } from '@/stores/cart-store';
import { saveCartAsDraft } from '@/stores/drafts-store';

import { fillField, launchSignedInApp, pressControl, restartApp, server, setOnline } from './render-app';
import { buildPartition, buildSyncedItem, buildSyncResponse } from './synced-catalog';
import accounts from '../../dev/accounts.json';
import { buildItem, HOME_STORE } from '../../dev/in-memory-server/records';

export async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('partrun:cache:'));
}

export async function waitForCache(name) {
  const key = `partrun:cache:v1:user-1:${name}`;
  await waitFor(async () => expect(await listCacheKeys()).toContain(key));
  return key;
}

/** Starts the app and waits until it has stored its orders and a synced catalog of one ball bearing. */
export async function launchWithCaches(path = 'home') {
  const syncResponse = buildSyncResponse(buildPartition([buildSyncedItem({ name: 'Ball bearing' })]));
  server.overrides.get('/catalog-sync', (_request, response) =>
    response.json(server.state.profile.id === 'user-1' ? syncResponse : buildSyncResponse()),
  );
  await launchSignedInApp(path);
  await waitForCache('catalog');
  await waitForCache('queries:orders');
}

export async function restartOffline(path) {
  setOnline(false);
  await restartApp(path);
}

export async function signOut() {
  await pressControl(/^Profile/, 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByLabelText('Work email');
}

export async function signInAs(profile) {
  server.state.profile = profile;
  await fillField('Work email', accounts[0].email);
  await fillField('Password', accounts[0].password);
  await pressControl('Sign in');
  await screen.findByText(/^Hello, /);
}

export function fillCart(workOrderNo) {
  updateCart({ workOrderNo, deliveryStore: HOME_STORE, lines: [createCartLine(buildItem(), 1)] });
}

export async function saveDraft(workOrderNo, refusal?) {
  fillCart(workOrderNo);
  await saveCartAsDraft(useCartStore.getState(), refusal);
}
