import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listSuburbs, type ListSuburbsData } from '@/api/generated';

import { geographyKeys } from './keys/geography';

export function useSuburbs(parameters: ListSuburbsData['query'], isEnabled: boolean) {
  return useQuery({
    queryKey: geographyKeys.suburbs(parameters),
    queryFn: async ({ signal }) => (await listSuburbs({ query: parameters, signal })).data.items,
    enabled: isEnabled,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
