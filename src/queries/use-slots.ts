import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createSlots,
  getSlotSchedule,
  listOpenSlots,
  removeSlot,
  type SlotCreation,
} from '@/api/generated';
import { inspectionKeys } from '@/queries/keys/inspections';

export function useOpenSlots(listingId: string, isEnabled: boolean) {
  return useQuery({
    queryKey: inspectionKeys.openSlots(listingId),
    queryFn: async ({ signal }) =>
      (await listOpenSlots({ path: { id: listingId }, signal })).data.items,
    enabled: isEnabled,
    // Other seekers book slots without an event to this user.
    staleTime: 0,
  });
}

export function useSlotSchedule(listingId: string) {
  return useQuery({
    queryKey: inspectionKeys.schedule(listingId),
    queryFn: async ({ signal }) =>
      (await getSlotSchedule({ path: { id: listingId }, signal })).data,
    // The listing's status decides whether slots can be added, and changes on other screens.
    staleTime: 0,
  });
}

export function useCreateSlots(listingId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: SlotCreation) =>
      (await createSlots({ path: { id: listingId }, body })).data,
    onSuccess: (schedule) => queryClient.setQueryData(inspectionKeys.schedule(listingId), schedule),
  });
}

export function useRemoveSlot() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id: string) => removeSlot({ path: { id } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: inspectionKeys.all }),
  });
}
