import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { EDITOR_FIELDS, findStepIndex, getStep } from '@/components/editor/editor-steps';
import type { ListingForm } from '@/components/editor/use-listing-form';
import { updateListingDraft } from '@/stores/listing-draft-store';
import type { ListingField } from '@/types/listing-form';

export function useWizardSteps(id: string, form: ListingForm, initialStepIndex: number) {
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [focusRequest, setFocusRequest] = useState<{ field: ListingField }>();

  // A field can take focus only after its step has rendered.
  useEffect(() => {
    if (focusRequest) form.setFocus(focusRequest.field);
  }, [focusRequest, form]);

  function openStep(index: number) {
    Keyboard.dismiss();
    setStepIndex(index);
    updateListingDraft(id, { stepIndex: index });
  }

  function openFirstError(fields: readonly ListingField[] = EDITOR_FIELDS) {
    const field = fields.find((candidate) => form.getFieldState(candidate).invalid);
    if (!field) return;
    openStep(findStepIndex(field));
    setFocusRequest({ field });
  }

  async function validateFields(fields: readonly ListingField[]): Promise<boolean> {
    const isValid = await form.trigger(fields);
    if (!isValid) openFirstError(fields);
    return isValid;
  }

  async function openNextStep() {
    if (await validateFields(getStep(stepIndex).fields)) openStep(stepIndex + 1);
  }

  return { stepIndex, openStep, openNextStep, openFirstError, validateFields };
}
