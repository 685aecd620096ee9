import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { EDITOR_FIELDS } from '@/components/editor/editor-steps';
import { createListingSchema, exceedsBondCap } from '@/components/editor/listing-schema';
import { useBondRules, type BondRules } from '@/queries/use-bond-rules';
import {
  setListingDraft,
  updateListingDraft,
  type ListingDraft,
} from '@/stores/listing-draft-store';
import type { ListingField, ListingFormValues } from '@/types/listing-form';

type FormContext = { bondRules?: BondRules };

export type ListingForm = UseFormReturn<ListingFormValues>;

/** A change to the key can correct the errors of these other fields. */
const DEPENDENT_FIELDS: Partial<Record<ListingField, ListingField[]>> = {
  suburbId: ['bondAmount'],
  rentWeekly: ['bondAmount'],
  availableFrom: ['availableUntil'],
  billsIncluded: ['billsWeeklyEstimate'],
  videoKey: ['isVideoFilmedByHost'],
};

const resolveListing: Resolver<ListingFormValues, FormContext> = (values, context, options) => {
  const schema = createListingSchema(values, context?.bondRules);
  const formSchema = schema as z.ZodType as z.ZodType<unknown, ListingFormValues>;
  return zodResolver(formSchema, undefined, { raw: true })(values, context, options);
};

function listChangedFields(previous: ListingFormValues, current: ListingFormValues) {
  return EDITOR_FIELDS.filter(
    (field) => JSON.stringify(previous[field]) !== JSON.stringify(current[field]),
  );
}

/** Stores every change on the device at once, and keeps the shown errors current. */
export function useListingForm(id: string, initialDraft: ListingDraft): ListingForm {
  const bondRules = useBondRules({ isBackground: true }).data;
  const previousValuesRef = useRef(initialDraft.values);
  const form = useForm<ListingFormValues, FormContext>({
    defaultValues: initialDraft.values,
    mode: 'onTouched',
    context: { bondRules },
    resolver: resolveListing,
  });

  const handleValues = useEffectEvent((values: ListingFormValues) => {
    const changedFields = listChangedFields(previousValuesRef.current, values);
    if (changedFields.length === 0) return;
    // The form mutates its values object, so the store gets a copy.
    previousValuesRef.current = { ...values };
    updateListingDraft(id, { values: previousValuesRef.current });

    const outdatedFields = changedFields
      .flatMap((field) => [field, ...(DEPENDENT_FIELDS[field] ?? [])])
      .filter(
        (field) =>
          form.getFieldState(field).invalid ||
          (field === 'bondAmount' && exceedsBondCap(values, bondRules)),
      );
    if (outdatedFields.length > 0) void form.trigger(outdatedFields);
  });

  useEffect(() => setListingDraft(id, initialDraft), [id, initialDraft]);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValues(values),
      }),
    [form],
  );

  return form;
}
