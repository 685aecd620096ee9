import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { zDisplayName, zIdDocumentType } from '@/api/generated/zod.gen';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { FieldError } from '@/components/ui/field';
import { FormBody } from '@/components/ui/form-body';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { IdPhotoField } from '@/components/verification/id-photo-field';
import { getErrorMessage } from '@/i18n/error-message';
import { useCurrentUser } from '@/queries/use-current-user';
import { useSubmitId } from '@/queries/use-id-verification';
import {
  clearIdDraft,
  updateIdDraft,
  useIdDraftStore,
  type IdPhotoName,
} from '@/stores/id-draft-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { ApiError } from '@/utils/api-error';

export function IdSubmissionForm() {
  const { t } = useTranslation('verification');
  const user = useCurrentUser();
  const draft = useIdDraftStore();
  const { mutation, progress, cancelSubmission } = useSubmitId();
  const [hasAttempted, setHasAttempted] = useState(false);

  const displayName = draft.displayName ?? user.displayName;
  const parsedName = zDisplayName.safeParse(displayName.trim());
  // An edit changes the submission ID, which retires the previous attempt's error.
  const error = mutation.variables?.id === draft.submissionId ? mutation.error : null;
  const failedField = error instanceof ApiError ? error.fieldErrors[0]?.field : undefined;

  function getServerError(field: string) {
    return failedField === field ? getErrorMessage(error) : undefined;
  }

  function getPhotoError(name: IdPhotoName) {
    return hasAttempted && !draft[name] ? t(`photos.${name}.required`) : getServerError(name);
  }

  function submitDraft() {
    setHasAttempted(true);
    const { submissionId, documentType, document, selfie } = draft;
    if (!parsedName.success || !document || !selfie) return;

    mutation.mutate(
      { id: submissionId, documentType, displayName: parsedName.data, document, selfie },
      {
        onSuccess() {
          router.dismissTo('/verification');
          showSnackbar(t('submission.sent'));
          setHasAttempted(false);
          clearIdDraft();
        },
      },
    );
  }

  const footer = mutation.isPending ? (
    <>
      <Text weight="bold">
        {t('submission.sending', { percentage: Math.round(progress * 100) })}
      </Text>
      <ProgressBar progress={progress} label={t('submission.progress')} />
      <Button label={t('submission.cancel')} variant="outline" onPress={cancelSubmission} />
    </>
  ) : (
    <>
      <FieldError message={error && !failedField ? getErrorMessage(error) : undefined} />
      <Button label={t('submission.submit')} onPress={submitDraft} />
    </>
  );

  return (
    <FormBody footer={footer}>
      <ChipGroup
        label={t('submission.documentType')}
        layout="fill"
        options={zIdDocumentType.options.map((value) => ({
          value,
          label: t(`documentTypes.${value}`),
        }))}
        value={draft.documentType}
        onChange={(documentType) => updateIdDraft({ documentType })}
      />
      <Row gap="md" align="flex-start">
        <IdPhotoField name="document" error={getPhotoError('document')} />
        <IdPhotoField name="selfie" error={getPhotoError('selfie')} />
      </Row>
      <TextField
        label={t('submission.name')}
        hint={t('submission.nameHint')}
        value={displayName}
        onChangeText={(text) => updateIdDraft({ displayName: text })}
        error={
          (hasAttempted && parsedName.error?.issues[0]?.message) || getServerError('displayName')
        }
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Notice icon={Lock} message={t('privacy')} />
    </FormBody>
  );
}
