import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';

/** Stores are read explicitly at startup. A change of shape needs a higher `version` and a `migrate`. */
export function createPersistOptions<State, StoredState = State>(
  name: string,
  storage: StateStorage = AsyncStorage,
): PersistOptions<State, StoredState> {
  return {
    name: `partrun:${name}`,
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  };
}
