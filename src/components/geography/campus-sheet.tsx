import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Campus, State } from '@/api/generated';
import { SearchSheet } from '@/components/ui/search-sheet';
import { useCampuses } from '@/queries/use-campuses';
import { matchesSearchQuery } from '@/utils/text-search';

import { renderPickerStatus } from './picker-status';

type CampusSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  value: string | null | undefined;
  onSelect: (campus: Campus) => void;
  /** Lists only the campuses in this state. */
  state?: State | null;
};

function getSearchableText({ name, university, shortName, suburb, state }: Campus): string {
  return [name, university, shortName, suburb, state].join(' ');
}

export function CampusSheet({ value, onSelect, state, ...sheetProps }: CampusSheetProps) {
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  const campusesQuery = useCampuses();
  const campuses = (campusesQuery.data ?? [])
    .filter((campus) => !state || campus.state === state)
    .filter((campus) => matchesSearchQuery(getSearchableText(campus), query))
    .sort((first, second) => Number(second.id === value) - Number(first.id === value));

  function selectCampus(campusId: string) {
    const selectedCampus = campuses.find((campus) => campus.id === campusId);
    if (selectedCampus) onSelect(selectedCampus);
  }

  return (
    <SearchSheet
      {...sheetProps}
      title={t('campus.title')}
      searchLabel={t('campus.search')}
      onQueryChange={setQuery}
      options={campuses.map((campus) => ({
        value: campus.id,
        label: campus.name,
        description: `${campus.university} · ${campus.state}`,
      }))}
      selectedValues={value ? [value] : []}
      onSelect={selectCampus}
      emptyContent={renderPickerStatus(campusesQuery)}
    />
  );
}
