import { skipToken, useQuery } from '@tanstack/react-query';

import { getMediaStatus } from '@/api/generated';
import { mediaKeys } from '@/queries/keys/media';

const POLL_INTERVAL_MS = 2000;

/** Polls one of the user's files until it is `ready` or `failed`. */
export function useMediaStatus(key: string | null | undefined) {
  return useQuery({
    queryKey: mediaKeys.status(key),
    queryFn: key
      ? async ({ signal }) => (await getMediaStatus({ path: { key }, signal })).data
      : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'processing') === 'processing' ? POLL_INTERVAL_MS : false,
    meta: { isBackground: true },
  });
}
