import { useQuery } from '@tanstack/react-query';

import { listCampuses, type Campus } from '@/api/generated';

import { geographyKeys } from './keys/geography';

const STALE_TIME_MS = 60 * 60 * 1000;

export function useCampuses() {
  return useQuery({
    queryKey: geographyKeys.campuses,
    queryFn: async ({ signal }) => (await listCampuses({ signal })).data.items,
    staleTime: STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

/** Returns undefined until the campuses have loaded. */
export function useCampus(campusId: string | null | undefined): Campus | undefined {
  return useCampuses().data?.find((campus) => campus.id === campusId);
}
