import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RoommateProfile } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useHardwareBack } from '@/hooks/use-hardware-back';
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
  const discardSheet = useDisclosure();
  const form = useForm({ defaultValues: getProfileFormValues(user, profile), resolver: zodResolver(profileFormSchema) });
  const { errors, isDirty, isSubmitting } = form.formState;
  // The field with the error may be scrolled out of view.
  const hasFieldError = Object.keys(errors).some((name) => name !== 'root');
  const handleBack = isDirty ? discardSheet.open : navigateBack;
  useHardwareBack(handleBack);

  const submit = form.handleSubmit(async ({ bio, gender, suburbs, ...content }) => {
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

  function discardChanges() {
    discardSheet.close();
    navigateBack();
  }

  return (
    <StackScreen title={t('editor.title')} onBack={handleBack}>
      <Stack.Screen options={{ gestureEnabled: !isDirty }} />
      <FormBody
        isFooterRaised
        footer={
          <>
            <FieldError message={hasFieldError ? t('common:errors.validation_failed') : errors.root?.server?.message} />
            <Button label={t('editor.save')} isLoading={isSubmitting} onPress={submit} />
          </>
        }
      >
        <RoommateProfileFields control={form.control} />
      </FormBody>
      <ConfirmSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} title={t('editor.discardTitle')} confirmLabel={t('editor.discard')} isDestructive onConfirm={discardChanges} />
    </StackScreen>
  );
}
