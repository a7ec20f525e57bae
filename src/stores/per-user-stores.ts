/** Stores of unsent work. Each user's state stays on the device, under their id, after sign-out. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './device-storage';
import { unsentWorkStorage } from './unsent-work-storage';

const storeLoaders: ((userId: string) => Promise<void>)[] = [];

export function createPerUserStore<State extends object>(
  name: string,
  createInitialState: () => State,
): UseBoundStore<StoreApi<State>> {
  const signedOutOptions = createPersistOptions<State>(`user:none:${name}`, unsentWorkStorage);
  const store = create<State>()(persist(createInitialState, signedOutOptions));

  storeLoaders.push(async (userId) => {
    // setState writes to storage, so the previous user's state is reset under the signed-out key.
    store.persist.setOptions(signedOutOptions);
    store.setState(createInitialState(), true);
    store.persist.setOptions(createPersistOptions(`user:${userId}:${name}`, unsentWorkStorage));
    await store.persist.rehydrate();
  });
  return store;
}

export async function loadPerUserStores(userId: string): Promise<void> {
  await Promise.all(storeLoaders.map((loadStore) => loadStore(userId)));
}

/** Resolves when the store's current state is on disk: a persisted store's setState returns its write. */
export async function flushStore<State>(store: StoreApi<State>): Promise<void> {
  const writeError: unknown = await store.setState({});
  if (writeError) throw writeError;
}
