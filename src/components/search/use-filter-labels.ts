import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '@/utils/dates';
import { getActiveFilterNames, type FilterName, type SearchFilters } from '@/utils/search-filters';

/** Returns a short label for each active filter. */
export function useFilterLabels(filters: SearchFilters): { name: FilterName; label: string }[] {
  const { t } = useTranslation(['search', 'listing', 'commute']);
  const { suburb, maxRentWeekly, maxCommuteMinutes, roomType, moveIn, householdGender } = filters;

  const labels: Record<FilterName, string | null | undefined> = {
    suburb: suburb?.name,
    maxRentWeekly: t('chips.maxRent', { amount: maxRentWeekly }),
    maxCommuteMinutes: t('commute:minutes', { minutes: maxCommuteMinutes }),
    roomType: roomType && t(`filters.roomTypes.${roomType}`),
    moveIn: moveIn && t('chips.moveIn', { date: formatCalendarDate(moveIn, 'dayMonth') }),
    householdGender: householdGender && t(`listing:household.${householdGender}`),
    billsIncluded: t('listing:billsIncluded'),
    furnished: t('listing:furnished'),
  };

  return getActiveFilterNames(filters).map((name) => ({ name, label: labels[name] ?? '' }));
}
