import { useTranslation } from 'react-i18next';

import { RemovableChip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { formatCalendarDate } from '@/utils/dates';
import { EMPTY_FILTERS, getActiveFilterNames, type FilterName } from '@/utils/search-filters';

import type { SearchProps } from './search-props';

export function ActiveFilterChips({ criteria, onCriteriaChange }: Omit<SearchProps, 'campus'>) {
  const { t } = useTranslation(['search', 'listing', 'commute']);
  const { suburb, maxRentWeekly, maxCommuteMinutes, roomType, moveIn, householdGender } = criteria;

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

  return (
    <Row gap="sm" isWrapping>
      {getActiveFilterNames(criteria).map((name) => (
        <RemovableChip
          key={name}
          label={labels[name] ?? ''}
          onRemove={() => onCriteriaChange({ ...criteria, [name]: EMPTY_FILTERS[name] })}
        />
      ))}
    </Row>
  );
}
