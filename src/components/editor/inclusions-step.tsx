import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zAmenity, zHouseRulePreset } from '@/api/generated/zod.gen';
import type { ListingForm } from '@/components/editor/use-listing-form';
import {
  FormChipGroup,
  FormMultiChipGroup,
  FormSwitchRow,
  FormTextField,
} from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { AMENITY_ICONS, HOUSE_RULE_ICONS, HOUSEHOLD_GENDERS } from '@/constants/listing-options';

export function InclusionsStep({ form: { control } }: { form: ListingForm }) {
  const { t } = useTranslation(['editor', 'listing']);
  const billsIncluded = useWatch({ control, name: 'billsIncluded' });

  return (
    <>
      <Column>
        <FormSwitchRow control={control} name="furnished" label={t('listing:furnished')} />
        <FormSwitchRow control={control} name="billsIncluded" label={t('listing:billsIncluded')} />
      </Column>
      {!billsIncluded && (
        <FormTextField
          control={control}
          name="billsWeeklyEstimate"
          label={t('optional', { label: t('inclusions.billsEstimate') })}
          prefix="$"
          keyboardType="number-pad"
        />
      )}
      <FormTextField
        control={control}
        name="billsNote"
        label={t('optional', { label: t('inclusions.billsNote') })}
      />
      <FormMultiChipGroup
        control={control}
        name="amenities"
        label={t('inclusions.amenities')}
        options={zAmenity.options.map((value) => ({
          value,
          label: t(`listing:amenity.${value}`),
          icon: AMENITY_ICONS[value],
        }))}
      />

      <SectionHeading title={t('inclusions.household')} />
      <FormTextField
        control={control}
        name="occupantCount"
        label={t('optional', { label: t('inclusions.occupantCount') })}
        keyboardType="number-pad"
      />
      <FormChipGroup
        control={control}
        name="householdGender"
        label={t('inclusions.householdGender')}
        layout="fill"
        options={HOUSEHOLD_GENDERS.map((value) => ({
          value,
          label: t(`listing:household.${value}`),
        }))}
      />
      <FormSwitchRow control={control} name="isHostResident" label={t('inclusions.isResident')} />

      <SectionHeading title={t('listing:houseRules')} />
      <FormMultiChipGroup
        control={control}
        name="houseRulePresets"
        options={zHouseRulePreset.options.map((value) => ({
          value,
          label: t(`listing:houseRule.${value}`),
          icon: HOUSE_RULE_ICONS[value],
        }))}
      />
      <FormTextField
        control={control}
        name="houseRules"
        label={t('optional', { label: t('inclusions.otherRules') })}
        hint={t('inclusions.otherRulesHint')}
        multiline
      />
    </>
  );
}
