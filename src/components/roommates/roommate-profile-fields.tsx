import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AboutFields } from '@/components/account/about-fields';
import { AvatarEditor } from '@/components/account/avatar-editor';
import { MultiSuburbPicker } from '@/components/geography/multi-suburb-picker';
import { Card } from '@/components/ui/card';
import { FormDateField, FormMultiChipGroup, FormTextField } from '@/components/ui/form-fields';
import { SectionHeading } from '@/components/ui/section-heading';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useCurrentUser } from '@/queries/use-current-user';

import type { ProfileFormOutput, ProfileFormValues } from './profile-form-schema';
import { MAX_SUBURB_COUNT, getLanguageOptions, getLifestyleOptions } from './roommate-options';

type RoommateProfileFieldsProps = {
  control: Control<ProfileFormValues, unknown, ProfileFormOutput>;
};

export function RoommateProfileFields({ control }: RoommateProfileFieldsProps) {
  const { t } = useTranslation('roommates');
  const { campusId, idStatus } = useCurrentUser();
  const requireVerification = useRequireVerification();

  return (
    <>
      <Card tone="highlight">
        <Controller
          control={control}
          name="visible"
          render={({ field }) => (
            <SwitchRow
              label={t('editor.visible')}
              description={t(
                idStatus === 'verified' ? 'editor.visibleHint' : 'editor.visibleNeedsId',
              )}
              value={field.value}
              onChange={(isVisible) => requireVerification(() => field.onChange(isVisible))}
            />
          )}
        />
      </Card>
      <SectionHeading title={t('editor.homeSection')} />
      <FormTextField
        control={control}
        name="budgetWeeklyMax"
        label={t('fields.budget')}
        hint={t('editor.budgetHint')}
        prefix="$"
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="suburbs"
        render={({ field, fieldState }) => (
          <MultiSuburbPicker
            label={t('fields.suburbs')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            maxCount={MAX_SUBURB_COUNT}
            campusId={campusId}
          />
        )}
      />
      <FormDateField
        control={control}
        name="moveIn"
        label={t('fields.moveIn')}
        minimumDate={new Date()}
      />
      <SectionHeading title={t('editor.personSection')} />
      <AvatarEditor />

      <AboutFields control={control} genderName="gender" bioName="bio" />
      <FormMultiChipGroup
        control={control}
        name="languages"
        label={t('fields.languages')}
        options={getLanguageOptions()}
      />
      <FormMultiChipGroup
        control={control}
        name="lifestyle"
        label={t('fields.lifestyle')}
        options={getLifestyleOptions()}
      />
    </>
  );
}
