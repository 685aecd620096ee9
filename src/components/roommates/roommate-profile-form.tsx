import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoommateProfile } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormScreen } from '@/components/ui/form-screen';
import { useCurrentUser, useUpdateCurrentUser } from '@/queries/use-current-user';
import { useSaveRoommateProfile } from '@/queries/use-roommates';
import { showSnackbar } from '@/stores/snackbar-store';
import { applyFieldErrors } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigate-back';

import { getProfileFormValues, profileFormSchema } from './profile-form-schema';
import { RoommateProfileFields } from './roommate-profile-fields';

export function RoommateProfileForm({ profile }: { profile: RoommateProfile | null }) {
  const { t } = useTranslation(['roommates', 'common']);
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const saveProfile = useSaveRoommateProfile();
  const form = useForm({
    defaultValues: getProfileFormValues(user, profile),
    resolver: zodResolver(profileFormSchema),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  // The field with the error may be scrolled out of view.
  const hasFieldError = Object.keys(errors).some((name) => name !== 'root');

  const submitForm = form.handleSubmit(async ({ bio, gender, suburbs, ...content }) => {
    try {
      // The bio goes first, so that a rejected one leaves the profile unpublished.
      await updateUser.mutateAsync({ bio, gender });
      await saveProfile.mutateAsync({ ...content, suburbIds: suburbs.map(({ id }) => id) });
      showSnackbar(t(content.visible ? 'editor.published' : 'editor.savedHidden'));
      navigateBack();
    } catch (error) {
      applyFieldErrors(error, form);
    }
  });

  return (
    <FormScreen title={t('editor.title')} hasChanges={isDirty}>
      <FormBody
        isFooterRaised
        footer={
          <>
            <FieldError
              message={
                hasFieldError ? t('common:errors.validation_failed') : errors.root?.server?.message
              }
            />
            <Button label={t('editor.save')} isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <RoommateProfileFields control={form.control} />
      </FormBody>
    </FormScreen>
  );
}
