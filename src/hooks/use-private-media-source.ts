import { useMemo } from 'react';

import { useSessionStore } from '@/stores/session-store';
import { getMediaSource, type MediaVariant } from '@/utils/media-source';

/**
 * Returns the source of an ID image, a receipt or report evidence. Show it with
 * `cachePolicy="none"`, because expo-image's disk cache ignores `Cache-Control`.
 */
export function usePrivateMediaSource(key: string, variant: MediaVariant) {
  const token = useSessionStore((state) => state.token);
  return useMemo(
    () => ({ ...getMediaSource(key, variant), headers: { Authorization: `Bearer ${token}` } }),
    [key, variant, token],
  );
}
