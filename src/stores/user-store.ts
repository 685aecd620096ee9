import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

/** Every AsyncStorage key with this prefix holds the signed-in user's data. */
export const USER_STORAGE_PREFIX = 'user:';

type UserStoreOptions<State, PersistedState> = Omit<
  PersistOptions<State, PersistedState>,
  'name' | 'storage'
>;

type PersistedStore = {
  persist: { hasHydrated: () => boolean; onFinishHydration: (listener: () => void) => () => void };
};

const resetCallbacks = new Map<string, () => void>();

/**
 * Creates a persisted store that survives a restart and an expired session, and is cleared on
 * sign-out or when another user signs in.
 */
export function createUserStore<State, PersistedState = Partial<State>>(
  name: string,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  options?: UserStoreOptions<State, PersistedState>,
) {
  const store = create<State>()(
    persist(initializer, {
      ...options,
      name: USER_STORAGE_PREFIX + name,
      storage: createJSONStorage<PersistedState>(() => AsyncStorage),
    }),
  );
  resetCallbacks.set(name, () => store.setState(store.getInitialState(), true));
  return store;
}

/** Clears storage by prefix, because routes load lazily and a store may not exist in memory yet. */
export async function clearUserStores(): Promise<void> {
  resetCallbacks.forEach((resetStore) => resetStore());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_STORAGE_PREFIX)));
}

/** Returns true once `store` holds its persisted state. */
export function useStoreHydration(store: PersistedStore): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
