import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getCurrentUser, updateCurrentUser, type User, type UserUpdate } from '@/api/generated';
import { meKeys } from '@/queries/keys/me';
import { useSessionStore } from '@/stores/session-store';

/** Launching, foregrounding, reconnecting and socket events refresh the user; a mount does not. */
export function useCurrentUserQuery(refetchOnMount: 'always' | false = false) {
  const isSignedIn = useSessionStore((state) => state.token !== null);

  return useQuery({
    queryKey: meKeys.current,
    queryFn: async ({ signal }) => (await getCurrentUser({ signal })).data,
    enabled: isSignedIn,
    refetchOnMount,
    meta: { isPersisted: true },
  });
}

/** Returns the signed-in user. The root navigator loads it before it shows a screen that needs it. */
export function useCurrentUser(): User {
  const { data } = useCurrentUserQuery();
  // A screen can render once more between sign-out and its removal.
  const [initialUser] = useState(data);
  const user = data ?? initialUser;
  if (!user) throw new Error('useCurrentUser requires a signed-in user.');
  return user;
}

export async function cacheCurrentUser(queryClient: QueryClient, user: User): Promise<void> {
  // A refetch that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: meKeys.current });
  queryClient.setQueryData(meKeys.current, user);
}

export function useUpdateCurrentUser() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: UserUpdate) => (await updateCurrentUser({ body })).data,
    onSuccess: (user) => cacheCurrentUser(queryClient, user),
  });
}
