import type { ListingSort } from '@/api/generated';
import { createUserStore } from '@/stores/user-store';
import type { SearchCriteria } from '@/utils/search-filters';

type SearchState = {
  criteria: SearchCriteria | null;
  /** The profile's campus when `criteria` was stored. A later change to the profile takes over. */
  profileCampusId: string | null;
  sort: ListingSort;
};

export const useSearchStore = createUserStore<SearchState>('search', () => ({
  criteria: null,
  profileCampusId: null,
  sort: 'newest',
}));
