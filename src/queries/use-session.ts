import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  requestSignInCode,
  signOut,
  verifySignInCode,
  type PhoneCodeDelivery,
  type Session,
} from '@/api/generated';
import { getCurrentLanguage } from '@/i18n/i18n';
import { meKeys } from '@/queries/keys/me';
import { useDeviceStore } from '@/stores/device-store';
import { setSessionToken } from '@/stores/session-store';
import { clearUserStores } from '@/stores/user-store';
import { ApiError } from '@/utils/api-error';

async function clearUserData(queryClient: QueryClient): Promise<void> {
  useDeviceStore.setState({ userId: null });
  queryClient.removeQueries();
  await clearUserStores();
}

async function startSession(queryClient: QueryClient, { token, user }: Session): Promise<void> {
  if (user.id === useDeviceStore.getState().userId) {
    await queryClient.invalidateQueries({ refetchType: 'none' });
  } else {
    await clearUserData(queryClient);
  }
  useDeviceStore.setState({ userId: user.id });
  queryClient.setQueryData(meKeys.current, user);
  setSessionToken(token);
}

/** A code that was sent moments ago is still valid, so a repeated request leads to the same step. */
async function deliverSignInCode(phone: string): Promise<PhoneCodeDelivery> {
  try {
    return (await requestSignInCode({ body: { phone, language: getCurrentLanguage() } })).data;
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'code_resend_too_soon') throw error;
    return { phone, resendAfterSeconds: Number(error.parameters.retryAfterSeconds) };
  }
}

export function useRequestSignInCode() {
  return useMutation({ mutationFn: deliverSignInCode });
}

export function useSignIn() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ phone, code }: { phone: string; code: string }) =>
      (await verifySignInCode({ body: { phone, code, language: getCurrentLanguage() } })).data,
    onSuccess: (session) => startSession(queryClient, session),
  });
}

/** Returns a function that removes the session and the user's data from this device only. */
export function useClearSession() {
  const queryClient = useQueryClient();

  return useCallback(async () => {
    setSessionToken(null);
    await clearUserData(queryClient);
  }, [queryClient]);
}

/** Revokes the session if the API is reachable, and clears this device in either case. */
export function useSignOut() {
  const clearSession = useClearSession();

  return useMutation({
    mutationFn: () => signOut({ isBackground: true, throwOnError: false }),
    onSettled: clearSession,
  });
}
