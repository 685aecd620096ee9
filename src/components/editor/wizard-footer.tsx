import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getStep, LAST_STEP_INDEX } from '@/components/editor/editor-steps';
import type { ListingForm } from '@/components/editor/use-listing-form';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FieldError } from '@/components/ui/field';
import { getErrorMessage } from '@/i18n/error-message';
import { ApiError } from '@/utils/api-error';

type WizardFooterProps = {
  form: ListingForm;
  stepIndex: number;
  isPublished: boolean;
  isSubmitting: boolean;
  autosaveError: Error | null;
  onBack: () => void;
  onNext: () => void;
  onSubmit: () => void;
};

/** Other autosave failures need nothing from the host, because a later attempt can succeed. */
function isRejectedInput(error: Error | null): boolean {
  return error instanceof ApiError && error.status === 422;
}

export function WizardFooter({
  form,
  stepIndex,
  isPublished,
  isSubmitting,
  autosaveError,
  onBack,
  onNext,
  onSubmit,
}: WizardFooterProps) {
  const { t } = useTranslation(['editor', 'ui']);
  const { errors } = useFormState({ control: form.control });
  const isLastStep = stepIndex === LAST_STEP_INDEX;

  function getErrorSummary() {
    if (errors.root?.server) return errors.root.server.message;
    if (isRejectedInput(autosaveError)) return getErrorMessage(autosaveError);
    if (getStep(stepIndex).fields.some((field) => errors[field])) return t('checkFields');
  }

  return (
    <>
      <FieldError message={getErrorSummary()} />
      <ButtonRow>
        {stepIndex > 0 && (isLastStep || !isPublished) && (
          <Button label={t('ui:back')} variant="outline" onPress={onBack} />
        )}
        {!isLastStep && (
          <Button
            label={t('nextStep', { step: t(`${getStep(stepIndex + 1).name}.name`) })}
            variant={isPublished ? 'outline' : 'primary'}
            onPress={onNext}
          />
        )}
        {(isLastStep || isPublished) && (
          <Button
            label={isPublished ? t('saveChanges') : t('publish')}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        )}
      </ButtonRow>
    </>
  );
}
