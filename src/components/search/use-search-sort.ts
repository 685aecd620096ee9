import { useTranslation } from 'react-i18next';

import type { ListingSort } from '@/api/generated';
import { useSearchStore } from '@/stores/search-store';
import { resolveSort } from '@/utils/search-filters';

import { useDeviceLocation } from './use-device-location';

const SORTS = ['newest', 'commute', 'rent', 'distance'] as const satisfies readonly ListingSort[];

export function useSearchSort(campusId: string | null) {
  const { t } = useTranslation('search');
  const { deviceLocation, isLocating, locateDevice } = useDeviceLocation(campusId !== null);
  const storedSort = useSearchStore((state) => state.sort);
  const sort = resolveSort(storedSort, campusId, deviceLocation);

  async function selectSort(selectedSort: ListingSort) {
    if (selectedSort === 'distance') await locateDevice();
    useSearchStore.setState({ sort: selectedSort });
  }

  function getSortLabel(): string {
    if (isLocating) return t('location.locating');
    return t(sort === 'distance' && !deviceLocation ? 'sort.campusDistance' : `sort.${sort}`);
  }

  return {
    sort,
    sortLabel: getSortLabel(),
    sortParameters: sort === 'distance' ? { sort, ...deviceLocation } : { sort },
    sortOptions: SORTS.filter((value) => value !== 'commute' || campusId).map((value) => ({
      value,
      label: t(`sort.${value}`),
    })),
    selectSort,
  };
}
