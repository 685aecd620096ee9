import Sofa from 'lucide-react-native/icons/sofa';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CampusPicker } from '@/components/geography/campus-picker';
import { ChipGroup } from '@/components/ui/chip-group';
import { DateField } from '@/components/ui/date-field';
import { SelectField } from '@/components/ui/select-field';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { HOUSEHOLD_GENDERS, ROOM_TYPES } from '@/constants/listing-options';
import { STATES } from '@/constants/states';
import { useCampus } from '@/queries/use-campuses';
import { applyCampus, applyState, type SearchCriteria } from '@/utils/search-filters';

import { LimitSlider } from './limit-slider';

const RENT_RANGE = { minimumValue: 50, maximumValue: 1000, step: 10 };
const COMMUTE_RANGE = { minimumValue: 5, maximumValue: 90, step: 5 };

type FilterFieldsProps = { criteria: SearchCriteria; onChange: (criteria: SearchCriteria) => void };

export function FilterFields({ criteria, onChange }: FilterFieldsProps) {
  const { t } = useTranslation(['search', 'listing', 'commute']);
  const campus = useCampus(criteria.campusId);
  const state = campus?.state ?? criteria.state;
  const anyOption = { value: null, label: t('filters.any') };

  function updateCriteria(changes: Partial<SearchCriteria>) {
    onChange({ ...criteria, ...changes });
  }

  return (
    <>
      <Row gap="md" align="flex-end">
        <SelectField
          label={t('filters.state')}
          options={[anyOption, ...STATES.map((value) => ({ value, label: value }))]}
          value={state}
          onChange={(selectedState) => onChange(applyState(criteria, selectedState, campus))}
          containerStyle={styles.stateField}
        />
        <CampusPicker
          label={t('filters.university')}
          placeholder={t('filters.any')}
          value={criteria.campusId}
          state={state}
          onChange={(selectedCampus) => onChange(applyCampus(criteria, selectedCampus))}
          containerStyle={styles.flexibleField}
        />
      </Row>
      <LimitSlider
        {...RENT_RANGE}
        label={t('filters.maxRent')}
        limit={criteria.maxRentWeekly}
        formatLimit={(amount) => t('listing:weeklyRent', { amount })}
        onChange={(maxRentWeekly) => updateCriteria({ maxRentWeekly })}
      />
      {criteria.campusId ? (
        <LimitSlider
          {...COMMUTE_RANGE}
          label={t('filters.maxCommute')}
          limit={criteria.maxCommuteMinutes}
          formatLimit={(minutes) => t('commute:minutes', { minutes })}
          onChange={(maxCommuteMinutes) => updateCriteria({ maxCommuteMinutes })}
        />
      ) : (
        <Text color="gray600">{t('filters.commuteNeedsCampus')}</Text>
      )}
      <ChipGroup
        label={t('filters.roomType')}
        layout="fill"
        options={[
          anyOption,
          ...ROOM_TYPES.map((value) => ({ value, label: t(`filters.roomTypes.${value}`) })),
        ]}
        value={criteria.roomType}
        onChange={(roomType) => updateCriteria({ roomType })}
      />
      <Row gap="md" align="flex-end" isWrapping>
        <DateField
          label={t('filters.moveIn')}
          placeholder={t('filters.anyDate')}
          value={criteria.moveIn}
          minimumDate={new Date()}
          onChange={(moveIn) => updateCriteria({ moveIn })}
          onClear={() => updateCriteria({ moveIn: null })}
          containerStyle={styles.wrappingField}
        />
        <SelectField
          label={t('filters.household')}
          options={[
            anyOption,
            ...HOUSEHOLD_GENDERS.map((value) => ({
              value,
              label: t(`listing:household.${value}`),
            })),
          ]}
          value={criteria.householdGender}
          onChange={(householdGender) => updateCriteria({ householdGender })}
          containerStyle={styles.wrappingField}
        />
      </Row>
      <View>
        <SwitchRow
          label={t('listing:billsIncluded')}
          icon={Zap}
          value={criteria.billsIncluded}
          onChange={(billsIncluded) => updateCriteria({ billsIncluded })}
        />
        <SwitchRow
          label={t('listing:furnished')}
          icon={Sofa}
          value={criteria.furnished}
          onChange={(furnished) => updateCriteria({ furnished })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stateField: { minWidth: 104 },
  flexibleField: { flex: 1 },
  wrappingField: { flexGrow: 1, flexBasis: 150 },
});
