import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

import { setEntryPath } from '@/stores/entry-path-store';
import { useSessionStore } from '@/stores/session-store';

const LISTING_PATH_PATTERN = /\/listings\/[0-9a-f-]{36}/i;

/** Remembers a listing link that arrives while signed out, so that it opens after sign-in. */
export function useDeferredListingLink(): void {
  const url = useLinkingURL();

  useEffect(() => {
    const listingPath = url?.match(LISTING_PATH_PATTERN)?.[0];
    if (listingPath && !useSessionStore.getState().token) setEntryPath(listingPath);
  }, [url]);
}
