import { RemovableChip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { EMPTY_FILTERS } from '@/utils/search-filters';

import type { SearchProps } from './search-props';
import { useFilterLabels } from './use-filter-labels';

export function ActiveFilterChips({ criteria, onCriteriaChange }: Omit<SearchProps, 'campus'>) {
  const filterLabels = useFilterLabels(criteria);

  return (
    <Row gap="sm" isWrapping>
      {filterLabels.map(({ name, label }) => (
        <RemovableChip
          key={name}
          label={label}
          onRemove={() => onCriteriaChange({ ...criteria, [name]: EMPTY_FILTERS[name] })}
        />
      ))}
    </Row>
  );
}
