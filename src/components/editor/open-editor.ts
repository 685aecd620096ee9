import { router } from 'expo-router';

import { createListingDraft, setListingDraft } from '@/stores/listing-draft-store';
import { createUuid } from '@/utils/uuid';

export function openEditor(id: string) {
  router.push(`/listings/${id}/edit`);
}

export function startNewListing() {
  const id = createUuid();
  setListingDraft(id, createListingDraft());
  openEditor(id);
}
