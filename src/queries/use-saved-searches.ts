import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteSavedSearch,
  listSavedSearches,
  saveSearch,
  type SearchFilter,
} from '@/api/generated';
import { savedKeys } from '@/queries/keys/saved';
import { createUuid } from '@/utils/uuid';

export function useSavedSearches({ isBackground = false } = {}) {
  return useQuery({
    queryKey: savedKeys.searches,
    queryFn: async ({ signal }) => (await listSavedSearches({ signal })).data.items,
    meta: { isBackground },
  });
}

export function useSaveSearch() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: SearchFilter) => saveSearch({ path: { id: createUuid() }, body }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: savedKeys.searches }),
  });
}

export function useDeleteSavedSearch() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id: string) => deleteSavedSearch({ path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: savedKeys.searches }),
  });
}
