import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Suburb } from '@/api/generated';
import { getBondCap } from '@/components/editor/listing-schema';
import type { ListingForm } from '@/components/editor/use-listing-form';
import { SuburbPicker } from '@/components/geography/suburb-picker';
import { FormChipGroup, FormDateField, FormTextField } from '@/components/ui/form-fields';
import { ROOM_TYPES } from '@/constants/listing-options';
import { useBondRules } from '@/queries/use-bond-rules';

type BasicsStepProps = { form: ListingForm; isAddressLocked: boolean };

function SuburbField({ form, isAddressLocked }: BasicsStepProps) {
  const { t } = useTranslation('editor');
  const { field, fieldState } = useController({ control: form.control, name: 'suburbId' });
  const suburb = useWatch({ control: form.control, name: 'suburb' });

  function selectSuburb(selected: Suburb) {
    if (selected.id === field.value) return;
    form.setValue('suburb', selected);
    form.setValue('location', { lat: selected.lat, lng: selected.lng });
    field.onChange(selected.id);
  }

  return (
    <SuburbPicker
      label={t('basics.suburb')}
      value={suburb}
      onChange={selectSuburb}
      disabled={isAddressLocked}
      hint={isAddressLocked ? t('errors.address_locked') : undefined}
      error={fieldState.error?.message}
    />
  );
}

function BondField({ form }: { form: ListingForm }) {
  const { t } = useTranslation(['editor', 'listing']);
  const [rentWeekly, suburb] = useWatch({ control: form.control, name: ['rentWeekly', 'suburb'] });
  const bondRules = useBondRules({ isBackground: true }).data;
  const bondCap = getBondCap({ ...form.getValues(), rentWeekly, suburb }, bondRules);

  return (
    <FormTextField
      control={form.control}
      name="bondAmount"
      label={t('listing:bond')}
      prefix="$"
      keyboardType="number-pad"
      hint={bondCap ? t('basics.bondCap', bondCap) : t('basics.bondHint')}
    />
  );
}

export function BasicsStep({ form, isAddressLocked }: BasicsStepProps) {
  const { t } = useTranslation(['editor', 'listing']);
  const { control } = form;
  const today = new Date();

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('basics.title')}
        placeholder={t('basics.titlePlaceholder')}
      />
      <SuburbField form={form} isAddressLocked={isAddressLocked} />
      <FormTextField
        control={control}
        name="rentWeekly"
        label={t('basics.rent')}
        prefix="$"
        keyboardType="number-pad"
      />
      <BondField form={form} />
      <FormChipGroup
        control={control}
        name="roomType"
        label={t('basics.roomType')}
        layout="fill"
        options={ROOM_TYPES.map((value) => ({ value, label: t(`listing:roomType.${value}`) }))}
      />
      <FormDateField
        control={control}
        name="availableFrom"
        label={t('basics.availableFrom')}
        minimumDate={today}
      />
      <FormDateField
        control={control}
        name="availableUntil"
        label={t('optional', { label: t('basics.availableUntil') })}
        minimumDate={today}
        onClear={() => form.setValue('availableUntil', null)}
      />
      <FormTextField
        control={control}
        name="minimumStayWeeks"
        label={t('optional', { label: t('basics.minimumStay') })}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('basics.description')}
        hint={t('basics.descriptionHint')}
        multiline
      />
    </>
  );
}
