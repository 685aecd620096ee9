import type { Campus } from '@/api/generated';
import type { SearchCriteria } from '@/utils/search-filters';

export type SearchProps = {
  criteria: SearchCriteria;
  /** The campus of `criteria.campusId`, once the campuses have loaded. */
  campus: Campus | undefined;
  onCriteriaChange: (criteria: SearchCriteria) => void;
};
