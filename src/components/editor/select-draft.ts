import type { HostListing } from '@/api/generated';
import { EDITOR_STEPS, LAST_STEP_INDEX } from '@/components/editor/editor-steps';
import { createListingSchema } from '@/components/editor/listing-schema';
import {
  createListingDraft,
  isDraftOutdated,
  type ListingDraft,
} from '@/stores/listing-draft-store';
import type { ListingFormValues } from '@/types/listing-form';

function findFirstIncompleteStepIndex(values: ListingFormValues): number {
  const issues = createListingSchema(values).safeParse(values).error?.issues ?? [];
  const stepIndex = EDITOR_STEPS.findIndex(({ fields }) =>
    fields.some((field) => issues.some((issue) => issue.path[0] === field)),
  );
  return stepIndex === -1 ? LAST_STEP_INDEX : stepIndex;
}

/** Returns the device's draft, unless the server's `listing` is newer. */
export function selectDraft(listing: HostListing, storedDraft?: ListingDraft): ListingDraft {
  if (storedDraft && !isDraftOutdated(storedDraft, listing)) return storedDraft;

  const draft = createListingDraft(listing);
  if (draft.isPublished) return draft;
  return { ...draft, stepIndex: findFirstIncompleteStepIndex(draft.values) };
}
