import type { SavedSearch } from '@/api/generated';
import { EMPTY_FILTERS, toSearchParameters, type SearchCriteria } from '@/utils/search-filters';

export function toSearchCriteria({ filter, suburb }: SavedSearch): SearchCriteria {
  return { ...EMPTY_FILTERS, campusId: null, state: null, ...filter, suburb: suburb ?? null };
}

export function isSameSearch(search: SavedSearch, criteria: SearchCriteria): boolean {
  const serialize = (value: SearchCriteria) => JSON.stringify(toSearchParameters(value));
  return serialize(toSearchCriteria(search)) === serialize(criteria);
}
