import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Stores are read explicitly at startup. A change of shape needs a higher `version` and a `migrate`. */
export function createPersistOptions<State, StoredState = State>(
  name: string,
): PersistOptions<State, StoredState> {
  return {
    name: `partrun:${name}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
