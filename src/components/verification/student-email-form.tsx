import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zTypedEmail } from '@/api/generated/zod.gen';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { FormTextField } from '@/components/ui/form-fields';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { applyFieldErrors } from '@/utils/form-errors';

const schema = z.object({ email: zTypedEmail.trim().min(1) });

type StudentEmailFormProps = { initialEmail: string; onSubmit: (email: string) => Promise<void> };

export function StudentEmailForm({ initialEmail, onSubmit }: StudentEmailFormProps) {
  const { t } = useTranslation('verification');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: initialEmail } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ email }) =>
    onSubmit(email).catch((error) => applyFieldErrors(error, form)),
  );

  return (
    <FormBody
      footer={<Button label={t('email.send')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t('email.title')}
        </Text>
        <Text variant="bodyLarge" color="gray600">
          {t('email.description')}
        </Text>
      </Column>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        placeholder="name@student.unsw.edu.au"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={errors.root?.server?.message} />
    </FormBody>
  );
}
