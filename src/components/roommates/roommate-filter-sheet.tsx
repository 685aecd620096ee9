import { useTranslation } from 'react-i18next';

import { zGender } from '@/api/generated/zod.gen';
import { MultiSuburbPicker } from '@/components/geography/multi-suburb-picker';
import { LimitSlider } from '@/components/search/limit-slider';
import { Button } from '@/components/ui/button';
import { ChipGroup, MultiChipGroup } from '@/components/ui/chip-group';
import { DateField } from '@/components/ui/date-field';
import { FilterPanel } from '@/components/ui/filter-panel';
import { SliderField } from '@/components/ui/slider-field';
import { Column } from '@/components/ui/stack';
import { useFilterDraft } from '@/hooks/use-filter-draft';
import { useCurrentUser } from '@/queries/use-current-user';

import { EMPTY_FILTERS, type RoommateFilters } from './roommate-filters';
import { MAX_SUBURB_COUNT, getLanguageOptions, getLifestyleOptions } from './roommate-options';

const BUDGET_RANGE = { minimumValue: 100, maximumValue: 800, step: 10 };
const GENDERS = zGender.exclude(['unspecified']).options;

type FilterFieldsProps = {
  filters: RoommateFilters;
  onChange: (changes: Partial<RoommateFilters>) => void;
};

function BudgetFields({ filters, onChange }: FilterFieldsProps) {
  const { t } = useTranslation(['roommates', 'search', 'listing']);
  const { minBudgetWeekly: minimum, maxBudgetWeekly: maximum } = filters;

  // Each limit moves the other along, so that the range is never empty.
  function changeMinimum(amount: number) {
    const minBudgetWeekly = amount > BUDGET_RANGE.minimumValue ? Math.round(amount) : null;
    onChange({
      minBudgetWeekly,
      maxBudgetWeekly: maximum && Math.max(maximum, minBudgetWeekly ?? 0),
    });
  }

  function changeMaximum(maxBudgetWeekly: number | null) {
    onChange({
      maxBudgetWeekly,
      minBudgetWeekly: minimum && Math.min(minimum, maxBudgetWeekly ?? minimum),
    });
  }

  return (
    <Column gap="xs">
      <SliderField
        {...BUDGET_RANGE}
        label={t('filters.minBudget')}
        value={minimum ?? BUDGET_RANGE.minimumValue}
        formatValue={(amount) =>
          amount > BUDGET_RANGE.minimumValue
            ? t('listing:weeklyRent', { amount })
            : t('search:filters.noLimit')
        }
        onChange={changeMinimum}
      />
      <LimitSlider
        {...BUDGET_RANGE}
        label={t('filters.maxBudget')}
        limit={maximum}
        formatLimit={(amount) => t('listing:weeklyRent', { amount })}
        onChange={changeMaximum}
      />
    </Column>
  );
}

type RoommateFilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  filters: RoommateFilters;
  onApply: (filters: RoommateFilters) => void;
};

export function RoommateFilterSheet({
  isOpen,
  onClose,
  filters: appliedFilters,
  onApply,
}: RoommateFilterSheetProps) {
  const { t } = useTranslation(['roommates', 'search', 'account']);
  const { campusId } = useCurrentUser();
  const { filters, setDraft, applyDraft } = useFilterDraft(appliedFilters, onApply, onClose);

  function updateDraft(changes: Partial<RoommateFilters>) {
    setDraft({ ...filters, ...changes });
  }

  return (
    <FilterPanel
      isOpen={isOpen}
      onClose={applyDraft}
      clearLabel={t('search:filters.clearAll')}
      onClear={() => setDraft(EMPTY_FILTERS)}
      applyButton={<Button label={t('filters.apply')} onPress={applyDraft} />}
    >
      <BudgetFields filters={filters} onChange={updateDraft} />
      <MultiSuburbPicker
        label={t('fields.suburbs')}
        value={filters.suburbs}
        maxCount={MAX_SUBURB_COUNT}
        campusId={campusId}
        onChange={(suburbs) => updateDraft({ suburbs })}
      />
      <DateField
        label={t('filters.moveIn')}
        placeholder={t('search:filters.anyDate')}
        value={filters.moveIn}
        minimumDate={new Date()}
        onChange={(moveIn) => updateDraft({ moveIn })}
        onClear={() => updateDraft({ moveIn: null })}
      />
      <ChipGroup
        label={t('account:edit.gender')}
        options={[
          { value: null, label: t('search:filters.any') },
          ...GENDERS.map((value) => ({ value, label: t(`account:gender.${value}`) })),
        ]}
        layout="fill"
        value={filters.gender}
        onChange={(gender) => updateDraft({ gender })}
      />
      <MultiChipGroup
        label={t('fields.languages')}
        options={getLanguageOptions()}
        value={filters.languages}
        onChange={(languages) => updateDraft({ languages })}
      />
      <MultiChipGroup
        label={t('fields.lifestyle')}
        options={getLifestyleOptions()}
        value={filters.lifestyle}
        onChange={(lifestyle) => updateDraft({ lifestyle })}
      />
    </FilterPanel>
  );
}
