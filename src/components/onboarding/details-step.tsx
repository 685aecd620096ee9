import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CampusPicker } from '@/components/geography/campus-picker';
import type { OnboardingForm } from '@/components/onboarding/onboarding-form';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormCheckbox, FormTextField } from '@/components/ui/form-fields';
import { PanelScreen } from '@/components/ui/panel-screen';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { getCurrentLanguage } from '@/i18n/i18n';
import { useUpdateCurrentUser } from '@/queries/use-current-user';
import { setEntryPath } from '@/stores/entry-path-store';
import { applyFieldErrors } from '@/utils/form-errors';

export function DetailsStep({ form, onBack }: { form: OnboardingForm; onBack: () => void }) {
  const { t } = useTranslation('onboarding');
  const { control } = form;
  const { errors } = useFormState({ control });
  const campus = useController({ control, name: 'campusId' });
  const userUpdate = useUpdateCurrentUser();
  const isStudent = form.getValues('role') === 'student';
  useHardwareBack(onBack);

  const submitDetails = form.handleSubmit(({ campusId, ...details }) => {
    setEntryPath('/verification');
    userUpdate.mutate(
      { ...details, campusId: isStudent ? campusId : undefined, language: getCurrentLanguage() },
      {
        onError(error) {
          setEntryPath(null);
          applyFieldErrors(error, form);
        },
      },
    );
  });

  return (
    <PanelScreen title={t('details.title')} navigation="back" onBack={onBack}>
      <FormBody
        footer={
          <Button label={t('continue')} isLoading={userUpdate.isPending} onPress={submitDetails} />
        }
      >
        <FormTextField
          control={control}
          name="displayName"
          label={t('details.name')}
          hint={t('details.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
        />
        {isStudent && (
          <CampusPicker
            label={t('details.campus')}
            hint={t('details.campusHint')}
            error={campus.fieldState.error?.message}
            value={campus.field.value}
            onChange={({ id }) => campus.field.onChange(id)}
          />
        )}
        <FormCheckbox control={control} name="isAdult" label={t('details.isAdult')} />
        <FieldError message={errors.root?.server?.message} />
      </FormBody>
    </PanelScreen>
  );
}
