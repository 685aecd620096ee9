import type { Gender, Language, LifestyleTag, ListRoommatesData, Suburb } from '@/api/generated';

export type RoommateFilters = {
  minBudgetWeekly: number | null;
  maxBudgetWeekly: number | null;
  suburbs: Suburb[];
  languages: Language[];
  lifestyle: LifestyleTag[];
  moveIn: string | null;
  gender: Gender | null;
};

export const EMPTY_FILTERS: RoommateFilters = {
  minBudgetWeekly: null,
  maxBudgetWeekly: null,
  suburbs: [],
  languages: [],
  lifestyle: [],
  moveIn: null,
  gender: null,
};

export function countActiveFilters(filters: RoommateFilters): number {
  return Object.values(filters).filter((value) =>
    Array.isArray(value) ? value.length > 0 : value !== null,
  ).length;
}

export function toRoommateQuery(filters: RoommateFilters): ListRoommatesData['query'] {
  return {
    minBudgetWeekly: filters.minBudgetWeekly ?? undefined,
    maxBudgetWeekly: filters.maxBudgetWeekly ?? undefined,
    suburbId: filters.suburbs.map((suburb) => suburb.id),
    language: filters.languages,
    lifestyle: filters.lifestyle,
    moveIn: filters.moveIn ?? undefined,
    gender: filters.gender ?? undefined,
  };
}
