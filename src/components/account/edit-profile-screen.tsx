import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zDisplayName, zUserUpdate } from '@/api/generated/zod.gen';
import { AboutFields } from '@/components/account/about-fields';
import { AvatarEditor } from '@/components/account/avatar-editor';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormTextField } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { Column } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { useCurrentUser, useUpdateCurrentUser } from '@/queries/use-current-user';
import { showSnackbar } from '@/stores/snackbar-store';
import { applyFieldErrors } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigate-back';

const schema = zUserUpdate
  .pick({ bio: true, gender: true })
  .required()
  .extend({ displayName: zDisplayName });

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const { displayName, bio, gender, idStatus } = useCurrentUser();
  const updateUser = useUpdateCurrentUser();
  const form = useForm({
    resolver: zodResolver(schema),
    values: { displayName, bio, gender },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const isNameVerified = idStatus === 'verified';

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await updateUser.mutateAsync(values);
      showSnackbar(t('edit.saved'));
      navigateBack();
    } catch (error) {
      applyFieldErrors(error, form);
    }
  });

  return (
    <FormScreen title={t('edit.title')} hasChanges={isDirty}>
      <FormBody
        footer={<Button label={t('edit.save')} isLoading={isSubmitting} onPress={submitForm} />}
      >
        <AvatarEditor />
        <Column align="flex-start">
          <FormTextField
            control={form.control}
            name="displayName"
            label={t('edit.name')}
            hint={isNameVerified ? t('edit.verifiedNameHint') : undefined}
            editable={!isNameVerified}
            autoComplete="name"
            autoCapitalize="words"
            containerStyle={{ alignSelf: 'stretch' }}
          />
          {isNameVerified && (
            <TextLink
              label={t('edit.changeName')}
              onPress={() => router.push('/verification/id')}
            />
          )}
        </Column>
        <AboutFields control={form.control} genderName="gender" bioName="bio" />

        <FieldError message={errors.root?.server?.message} />
      </FormBody>
    </FormScreen>
  );
}
