import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  confirmStudentEmail,
  requestStudentEmailCode,
  type StudentEmailConfirmation,
} from '@/api/generated';
import { meKeys } from '@/queries/keys/me';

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
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: meKeys.current });
      queryClient.setQueryData(meKeys.current, user);
    },
  });
}
