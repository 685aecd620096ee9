import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FilterPanel } from '@/components/ui/filter-panel';
import { useFilterDraft } from '@/hooks/use-filter-draft';
import { useListingCount } from '@/queries/use-listing-search';
import { EMPTY_FILTERS, toSearchParameters, type SearchCriteria } from '@/utils/search-filters';

import { FilterFields } from './filter-fields';
import { formatListingCount } from './format-listing-count';

type FilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  criteria: SearchCriteria;
  onApply: (criteria: SearchCriteria) => void;
};

function ApplyButton({ criteria, onPress }: { criteria: SearchCriteria; onPress: () => void }) {
  const { t } = useTranslation('search');
  const { data: count } = useListingCount(toSearchParameters(criteria));
  const label =
    count === undefined
      ? t('filters.apply')
      : t('filters.applyCount', { rooms: formatListingCount(t, count) });

  return <Button label={label} onPress={onPress} />;
}

export function FilterSheet({ isOpen, onClose, criteria, onApply }: FilterSheetProps) {
  const { t } = useTranslation('search');
  const {
    filters: displayedCriteria,
    setDraft,
    applyDraft,
  } = useFilterDraft(criteria, onApply, onClose);

  return (
    <FilterPanel
      isOpen={isOpen}
      onClose={applyDraft}
      clearLabel={t('filters.clearAll')}
      onClear={() => setDraft({ ...displayedCriteria, ...EMPTY_FILTERS })}
      applyButton={<ApplyButton criteria={displayedCriteria} onPress={applyDraft} />}
    >
      <FilterFields criteria={displayedCriteria} onChange={setDraft} />
    </FilterPanel>
  );
}
