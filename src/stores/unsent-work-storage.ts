import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

import { ApiError } from '@/lib/api-error';

import { presentErrorToast } from './active-toast';
import { deleteCaches } from './cache-storage';

const latestValuesByKey = new Map<string, string>();

async function writeEvictingCaches(key: string, value: string): Promise<void> {
  latestValuesByKey.set(key, value);
  try {
    await AsyncStorage.setItem(key, value);
  } catch {
    await deleteCaches();
    // The state can change while the caches are being deleted.
    await AsyncStorage.setItem(key, latestValuesByKey.get(key) ?? value);
  }
}

/** Most writes are not awaited, so a failure is shown here and returned, not thrown. */
async function writeUnsentWork(key: string, value: string): Promise<ApiError | null> {
  try {
    await writeEvictingCaches(key, value);
    return null;
  } catch (cause) {
    const error = new ApiError('storage_write_failed', `Writing key=${key} failed: ${String(cause)}`);
    presentErrorToast(error);
    return error;
  }
}

/** Storage for data that exists nowhere else. When a write fails, it deletes the caches and retries. */
export const unsentWorkStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: writeUnsentWork,
  removeItem: (key) => AsyncStorage.removeItem(key),
};
