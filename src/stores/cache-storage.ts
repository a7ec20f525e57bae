/** Stored copies of server data. Unlike unsent work, they can be deleted at any time. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSignedInUserId } from './session-store';

const KEY_PREFIX = 'partrun:cache:';
/** Increment when a cached shape changes, API responses included. Caches of other versions are deleted. */
const CACHE_VERSION = 1;

function getUserPrefix(userId: string): string {
  return `${KEY_PREFIX}v${CACHE_VERSION}:${userId}:`;
}

/** Returns null when the entry is missing or unreadable. */
export async function readCache<Value>(userId: string, name: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(getUserPrefix(userId) + name)) ?? 'null');
  } catch {
    return null;
  }
}

/** Writes `[name, json]` entries in one transaction, unless the user has signed out in the meantime. */
export async function writeCache(userId: string, entries: [string, string][]): Promise<void> {
  if (getSignedInUserId() !== userId) return;
  await AsyncStorage.multiSet(entries.map(([name, json]) => [getUserPrefix(userId) + name, json]));
}

/** Deletes all caches, except the current version of those of `retainedUserId`. */
export async function deleteCaches(retainedUserId?: string): Promise<void> {
  const isRetained = (key: string) =>
    retainedUserId !== undefined && key.startsWith(getUserPrefix(retainedUserId));
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !isRetained(key),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
