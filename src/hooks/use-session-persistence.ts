import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import type { SecureStoreAdapter } from '@/adapters/secure-store';
import { useDeviceStore } from '@/stores/device-store';
import { setSessionToken, useSessionStore } from '@/stores/session-store';

export const SESSION_TOKEN_KEY = 'session-token';

async function restoreSession(secureStore: SecureStoreAdapter): Promise<void> {
  await useDeviceStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token without a stored user ID is stale.
  if (useDeviceStore.getState().userId === null) return;
  // Android cannot decrypt the token after its keystore is reset; the user then signs in again.
  setSessionToken(await secureStore.getItem(SESSION_TOKEN_KEY).catch(() => null));
}

/** Keeps the session token in the secure store. Returns true once the stored session is loaded. */
export function useSessionPersistence(): boolean {
  const { secureStore } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession(secureStore).finally(() => setIsRestored(true));
    return useSessionStore.subscribe(({ token }) => {
      if (token) void secureStore.setItem(SESSION_TOKEN_KEY, token);
      else void secureStore.removeItem(SESSION_TOKEN_KEY);
    });
  }, [secureStore]);

  return isRestored;
}
