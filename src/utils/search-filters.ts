import type {
  Campus,
  Coordinates,
  HouseholdGender,
  ListingSort,
  RoomType,
  SearchListingsData,
  State,
  Suburb,
} from '@/api/generated';
import { getDistanceMeters } from '@/utils/geometry';

/** The server returns only listings within this distance of the campus. */
const CAMPUS_SEARCH_RADIUS_METERS = 100_000;

export type SearchParameters = NonNullable<SearchListingsData['query']>;

/** Where to search. A campus takes precedence over the state. */
type SearchArea = { campusId: string | null; state: State | null };

export type SearchFilters = {
  suburb: Suburb | null;
  maxRentWeekly: number | null;
  maxCommuteMinutes: number | null;
  roomType: RoomType | null;
  moveIn: string | null;
  householdGender: HouseholdGender | null;
  billsIncluded: boolean;
  furnished: boolean;
};

export type SearchCriteria = SearchArea & SearchFilters;

export type FilterName = keyof SearchFilters;

export const EMPTY_FILTERS: SearchFilters = {
  suburb: null,
  maxRentWeekly: null,
  maxCommuteMinutes: null,
  roomType: null,
  moveIn: null,
  householdGender: null,
  billsIncluded: false,
  furnished: false,
};

const FILTER_NAMES = Object.keys(EMPTY_FILTERS) as FilterName[];

export function getActiveFilterNames(filters: SearchFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => filters[name] !== EMPTY_FILTERS[name]);
}

function isNearCampus(suburb: Suburb, campus: Campus): boolean {
  return getDistanceMeters(campus, suburb) <= CAMPUS_SEARCH_RADIUS_METERS;
}

export function removeCampus(criteria: SearchCriteria, state: State | null): SearchCriteria {
  return { ...criteria, state, campusId: null, maxCommuteMinutes: null };
}

export function applyCampus(criteria: SearchCriteria, campus: Campus): SearchCriteria {
  const suburb = criteria.suburb && isNearCampus(criteria.suburb, campus) ? criteria.suburb : null;
  return { ...criteria, campusId: campus.id, state: campus.state, suburb };
}

/** Drops the campus and suburb if they contradict `state`. */
export function applyState(
  criteria: SearchCriteria,
  state: State | null,
  campus: Campus | undefined,
): SearchCriteria {
  if (campus && campus.state === state) return criteria;
  const suburb = state === null || criteria.suburb?.state === state ? criteria.suburb : null;
  return { ...removeCampus(criteria, state), suburb };
}

/** Drops the campus if the suburb is too far from it to have results. */
export function applySuburb(
  criteria: SearchCriteria,
  suburb: Suburb,
  campus: Campus | undefined,
): SearchCriteria {
  if (campus && isNearCampus(suburb, campus)) return { ...criteria, suburb };
  return { ...removeCampus(criteria, suburb.state), suburb };
}

/** Falls back to `newest` when the sort has no campus or position to measure from. */
export function resolveSort(
  sort: ListingSort,
  campusId: string | null,
  deviceLocation: Coordinates | null,
): ListingSort {
  if (campusId) return sort;
  return sort === 'commute' || (sort === 'distance' && !deviceLocation) ? 'newest' : sort;
}

export function toSearchParameters(criteria: SearchCriteria): SearchParameters {
  return {
    campusId: criteria.campusId ?? undefined,
    // A campus near a border has rooms in two states.
    state: criteria.campusId ? undefined : (criteria.state ?? undefined),
    suburbId: criteria.suburb?.id,
    maxRentWeekly: criteria.maxRentWeekly ?? undefined,
    maxCommuteMinutes: criteria.maxCommuteMinutes ?? undefined,
    roomType: criteria.roomType ?? undefined,
    moveIn: criteria.moveIn ?? undefined,
    householdGender: criteria.householdGender ?? undefined,
    // A switch that is off means "either", and not "without".
    billsIncluded: criteria.billsIncluded || undefined,
    furnished: criteria.furnished || undefined,
  };
}
