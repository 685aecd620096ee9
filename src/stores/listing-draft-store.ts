import type { HostListing } from '@/api/generated';
import { createUserStore } from '@/stores/user-store';
import type { ListingFormValues } from '@/types/listing-form';
import { toListingFormValues } from '@/utils/listing-content';

/** The editor's state on this device: a draft listing, or unsaved changes to a published one. */
export type ListingDraft = {
  values: ListingFormValues;
  /** The values that the server last stored. */
  savedValues: ListingFormValues;
  /** The server's `updatedAt` for `savedValues`, or null if the server has no copy yet. */
  savedAt: string | null;
  stepIndex: number;
  /** Changes to a published listing reach the server only when the host saves them. */
  isPublished: boolean;
};

type ListingDraftState = { draftsById: Record<string, ListingDraft> };

export const useListingDraftStore = createUserStore<ListingDraftState>('listing-drafts', () => ({
  draftsById: {},
}));

/** Without `listing`, the draft is empty. */
export function createListingDraft(listing?: HostListing): ListingDraft {
  const values = toListingFormValues(listing ?? { content: {} });
  return {
    values,
    savedValues: values,
    savedAt: listing?.updatedAt ?? null,
    stepIndex: 0,
    isPublished: listing !== undefined && listing.status !== 'draft',
  };
}

export function getListingDraft(id: string): ListingDraft | undefined {
  return useListingDraftStore.getState().draftsById[id];
}

export function setListingDraft(id: string, draft: ListingDraft): void {
  useListingDraftStore.setState(({ draftsById }) => ({
    draftsById: { ...draftsById, [id]: draft },
  }));
}

/** Ignores a deleted draft, so that a late response cannot restore it. */
export function updateListingDraft(id: string, changes: Partial<ListingDraft>): void {
  const draft = getListingDraft(id);
  if (draft) setListingDraft(id, { ...draft, ...changes });
}

export function deleteListingDraft(id: string): void {
  const draftsById = { ...useListingDraftStore.getState().draftsById };
  delete draftsById[id];
  useListingDraftStore.setState({ draftsById });
}

export function hasUnsavedChanges({ values, savedValues }: ListingDraft): boolean {
  return JSON.stringify(values) !== JSON.stringify(savedValues);
}

export function isEmptyDraft(draft: ListingDraft): boolean {
  return draft.savedAt === null && !hasUnsavedChanges(draft);
}

/** Returns true if `listing` changed after `draft` was saved and replacing `draft` loses no input. */
export function isDraftOutdated(draft: ListingDraft, listing: HostListing): boolean {
  if (hasUnsavedChanges(draft)) return false;
  return draft.savedAt === null || Date.parse(listing.updatedAt) > Date.parse(draft.savedAt);
}
