import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import { createQueryClient } from '@/queries/query-client';
import { USER_STORAGE_PREFIX } from '@/stores/user-store';

function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: `${USER_STORAGE_PREFIX}query-cache`,
    }),
    maxAge: Infinity,
    // Stored responses may not match a newer version's types.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a query's data after a refetch fails offline.
      shouldDehydrateQuery: (query) => Boolean(query.meta?.isPersisted && query.state.data),
      shouldDehydrateMutation: () => false,
    },
  };
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const { network } = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => onlineManager.setEventListener(network.addConnectionListener), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
