import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { State, Suburb } from '@/api/generated';
import { SearchSheet } from '@/components/ui/search-sheet';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useSuburbs } from '@/queries/use-suburbs';

import { renderPickerStatus } from './picker-status';

const QUERY_DEBOUNCE_MS = 200;

export type SuburbScope = {
  /** Lists only the suburbs in this state. */
  state?: State | null;
  /** Suggests and ranks suburbs by their distance from this campus. */
  campusId?: string | null;
};

type SuburbSheetProps = SuburbScope & {
  isOpen: boolean;
  onClose: () => void;
  selectedIds: readonly number[];
  onSelect: (suburb: Suburb) => void;
  isMultiple?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
};

export function SuburbSheet({
  state,
  campusId,
  selectedIds,
  onSelect,
  ...sheetProps
}: SuburbSheetProps) {
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  const debouncedQuery = useDebouncedValue(query.trim(), QUERY_DEBOUNCE_MS);
  const suburbsQuery = useSuburbs(
    {
      query: debouncedQuery || undefined,
      state: state ?? undefined,
      campusId: campusId ?? undefined,
    },
    sheetProps.isOpen,
  );
  const suburbs = suburbsQuery.data ?? [];

  function selectSuburb(suburbId: number) {
    const selectedSuburb = suburbs.find((suburb) => suburb.id === suburbId);
    if (selectedSuburb) onSelect(selectedSuburb);
  }

  return (
    <SearchSheet
      {...sheetProps}
      title={t(sheetProps.isMultiple ? 'suburb.multipleTitle' : 'suburb.title')}
      searchLabel={t('suburb.search')}
      onQueryChange={setQuery}
      options={suburbs.map((suburb) => ({
        value: suburb.id,
        label: suburb.name,
        description: `${suburb.state} ${suburb.postcode}`,
      }))}
      selectedValues={selectedIds}
      onSelect={selectSuburb}
      emptyContent={renderPickerStatus(suburbsQuery)}
    />
  );
}
