import { useCurrentUser } from '@/queries/use-current-user';
import { useSearchStore } from '@/stores/search-store';
import { EMPTY_FILTERS, type SearchCriteria } from '@/utils/search-filters';

/** Returns the stored search, which starts at the profile's campus and follows changes to it. */
export function useSearchCriteria() {
  const { campusId } = useCurrentUser();
  const storedCriteria = useSearchStore((state) => state.criteria);
  const isCampusUnchanged = useSearchStore((state) => state.profileCampusId === campusId);

  const criteria: SearchCriteria =
    storedCriteria && isCampusUnchanged
      ? storedCriteria
      : { ...EMPTY_FILTERS, ...storedCriteria, campusId, state: null, suburb: null };

  function setCriteria(nextCriteria: SearchCriteria) {
    useSearchStore.setState({ criteria: nextCriteria, profileCampusId: campusId });
  }

  return { criteria, setCriteria };
}
