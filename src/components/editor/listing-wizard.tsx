import { useNavigation } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HostListing } from '@/api/generated';
import { AddressStep } from '@/components/editor/address-step';
import { BasicsStep } from '@/components/editor/basics-step';
import {
  EDITOR_FIELDS,
  EDITOR_STEPS,
  findStepIndex,
  getStep,
} from '@/components/editor/editor-steps';
import { EditorTitle } from '@/components/editor/editor-title';
import { InclusionsStep } from '@/components/editor/inclusions-step';
import { PhotoGrid } from '@/components/editor/photo-grid';
import { SaveStatus } from '@/components/editor/save-status';
import { StepTabs } from '@/components/editor/step-tabs';
import { useAutosave } from '@/components/editor/use-autosave';
import { useListingForm } from '@/components/editor/use-listing-form';
import { useListingMedia } from '@/components/editor/use-listing-media';
import { useWizardSteps } from '@/components/editor/use-wizard-steps';
import { VideoSection } from '@/components/editor/video-section';
import { WizardFooter } from '@/components/editor/wizard-footer';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormBody } from '@/components/ui/form-body';
import { Notice } from '@/components/ui/notice';
import { PanelScreen } from '@/components/ui/panel-screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useSubmitListing } from '@/queries/use-listing-draft';
import {
  deleteListingDraft,
  hasUnsavedChanges,
  isEmptyDraft,
  useListingDraftStore,
  type ListingDraft,
} from '@/stores/listing-draft-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { hasErrorCode } from '@/utils/api-error';
import { applyFieldErrors } from '@/utils/form-errors';
import { navigateBack } from '@/utils/navigate-back';

type ListingWizardProps = {
  id: string;
  /** Read once; later changes on the server do not replace the host's input. */
  openedDraft: ListingDraft;
  /** Missing for a new listing, and while offline. */
  listing?: HostListing;
  onSubmitted: () => void;
};

export function ListingWizard({ id, openedDraft, listing, onSubmitted }: ListingWizardProps) {
  const { t } = useTranslation('editor');
  const [initialDraft] = useState(openedDraft);
  const draft = useListingDraftStore((state) => state.draftsById[id]) ?? initialDraft;
  const form = useListingForm(id, initialDraft);
  const steps = useWizardSteps(id, form, initialDraft.stepIndex);
  const autosave = useAutosave(id, draft);
  const media = useListingMedia(id, form, autosave.saveNow);
  const submission = useSubmitListing(id);
  const requireVerification = useRequireVerification();
  const leaveSheet = useDisclosure();
  const navigation = useNavigation();

  const { stepIndex } = steps;
  const step = getStep(stepIndex);
  const isAddressLocked = listing?.isAddressLocked ?? false;
  const leaveWarning = draft.isPublished ? 'discardChanges' : 'cancelUploads';
  const shouldConfirmLeaving =
    media.hasUnfinishedUploads || (draft.isPublished && hasUnsavedChanges(draft));
  const canClearBadge = step.name === 'photos' || (step.name === 'address' && !isAddressLocked);

  function leaveEditor() {
    leaveSheet.close();
    if (draft.isPublished || isEmptyDraft(draft)) deleteListingDraft(id);
    else autosave.saveNow();
    navigateBack();
  }

  function requestLeave() {
    if (shouldConfirmLeaving) leaveSheet.open();
    else leaveEditor();
  }

  function sendListing() {
    submission.mutate(
      { ...form.getValues() },
      {
        onSuccess({ status }) {
          if (status === 'pending' || status === 'live') return onSubmitted();
          showSnackbar(t('changesSaved'));
          navigateBack();
        },
        onError(error) {
          applyFieldErrors(error, form);
          if (hasErrorCode(error, 'media_unavailable')) steps.openStep(findStepIndex('photos'));
          else steps.openFirstError();
        },
      },
    );
  }

  async function submitListing() {
    form.clearErrors('root');
    if (media.hasUnfinishedUploads) {
      steps.openStep(findStepIndex('photos'));
      showSnackbar(t('uploadsUnfinished'));
    } else if (await steps.validateFields(EDITOR_FIELDS)) {
      requireVerification(sendListing);
    }
  }

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !shouldConfirmLeaving });
  }, [navigation, shouldConfirmLeaving]);
  useHardwareBack(() => (stepIndex > 0 ? steps.openStep(stepIndex - 1) : requestLeave()));

  return (
    <PanelScreen
      titleContent={<EditorTitle title={draft.isPublished ? t('editTitle') : t('newTitle')} />}
      navigation="close"
      onBack={requestLeave}
      actions={<SaveStatus draft={draft} hasSyncFailed={autosave.error !== null} />}
      headerContent={<StepTabs stepIndex={stepIndex} onSelect={steps.openStep} />}
    >
      <FormBody
        key={step.name}
        isFooterRaised
        footer={
          <WizardFooter
            form={form}
            stepIndex={stepIndex}
            isPublished={draft.isPublished}
            isSubmitting={submission.isPending}
            autosaveError={autosave.error}
            onBack={() => steps.openStep(stepIndex - 1)}
            onNext={steps.openNextStep}
            onSubmit={submitListing}
          />
        }
      >
        <Column>
          <Text variant="caption" weight="bold" color="lime700" aria-live="polite">
            {t('stepPosition', { position: stepIndex + 1, total: EDITOR_STEPS.length })}
          </Text>
          <Text role="heading" variant="title">
            {t(`${step.name}.heading`)}
          </Text>
        </Column>
        {canClearBadge && listing?.videoStatus === 'verified' && (
          <Notice tone="warning" icon={ShieldAlert} message={t('badgeWarning')} />
        )}
        {step.name === 'basics' && <BasicsStep form={form} isAddressLocked={isAddressLocked} />}
        {step.name === 'inclusions' && <InclusionsStep form={form} />}
        {step.name === 'photos' && <PhotoGrid form={form} media={media} />}
        {step.name === 'photos' && <VideoSection form={form} media={media} listing={listing} />}
        {step.name === 'address' && <AddressStep form={form} isLocked={isAddressLocked} />}
      </FormBody>
      <ConfirmSheet
        isOpen={leaveSheet.isOpen}
        onClose={leaveSheet.close}
        title={t(`leave.${leaveWarning}.title`)}
        message={t(`leave.${leaveWarning}.message`)}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        isDestructive
        onConfirm={leaveEditor}
      />
    </PanelScreen>
  );
}
