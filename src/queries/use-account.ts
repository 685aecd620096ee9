import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  changePhone,
  deleteCurrentUser,
  requestPhoneChangeCode,
  type PhoneChangeRequest,
} from '@/api/generated';
import { cacheCurrentUser } from '@/queries/use-current-user';
import { useClearSession } from '@/queries/use-session';

export function useRequestPhoneChangeCode() {
  return useMutation({
    mutationFn: async (phone: string) => (await requestPhoneChangeCode({ body: { phone } })).data,
  });
}

export function useChangePhone() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: PhoneChangeRequest) => (await changePhone({ body })).data,
    onSuccess: (user) => cacheCurrentUser(queryClient, user),
  });
}

export function useDeleteAccount() {
  const clearSession = useClearSession();

  return useMutation({ mutationFn: () => deleteCurrentUser(), onSuccess: clearSession });
}
