import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zGender } from '@/api/generated/zod.gen';
import { FormChipGroup, FormTextField } from '@/components/ui/form-fields';

type AboutFieldsProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  genderName: FieldPath<Values>;
  bioName: FieldPath<Values>;
};

/** The user's gender and bio, which the account and the roommate profile share. */
export function AboutFields<Values extends FieldValues, Output>({
  control,
  genderName,
  bioName,
}: AboutFieldsProps<Values, Output>) {
  const { t } = useTranslation('account');

  return (
    <>
      <FormChipGroup
        control={control}
        name={genderName}
        layout="grid"
        label={t('edit.gender')}
        options={zGender.options.map((value) => ({ value, label: t(`gender.${value}`) }))}
      />
      <FormTextField
        control={control}
        name={bioName}
        label={t('edit.bio')}
        hint={t('edit.bioHint')}
        multiline
      />
    </>
  );
}
