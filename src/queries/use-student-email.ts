import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  confirmStudentEmail,
  requestStudentEmailCode,
  type StudentEmailConfirmation,
} from '@/api/generated';
import { cacheCurrentUser } from '@/queries/use-current-user';

export function useRequestStudentEmailCode() {
  return useMutation({
    mutationFn: async (email: string) => (await requestStudentEmailCode({ body: { email } })).data,
  });
}

export function useConfirmStudentEmail() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: StudentEmailConfirmation) =>
      (await confirmStudentEmail({ body })).data,
    onSuccess: (user) => cacheCurrentUser(queryClient, user),
  });
}
