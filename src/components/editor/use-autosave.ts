import { useEffect } from 'react';

import { useSyncListingDraft } from '@/queries/use-listing-draft';
import { hasUnsavedChanges, type ListingDraft } from '@/stores/listing-draft-store';

const AUTOSAVE_DELAY_MS = 1000;
const AUTOSAVE_RETRY_INTERVAL_MS = 20_000;

/** Sends a draft to the server after a pause in typing, and retries until the server has it. */
export function useAutosave(id: string, draft: ListingDraft) {
  const { mutate: syncDraft, error } = useSyncListingDraft();
  const needsSync = !draft.isPublished && hasUnsavedChanges(draft);

  useEffect(() => {
    if (!needsSync) return;
    const timeout = setTimeout(() => syncDraft(id), AUTOSAVE_DELAY_MS);
    const interval = setInterval(() => syncDraft(id), AUTOSAVE_RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [id, needsSync, draft.values, syncDraft]);

  return { saveNow: () => syncDraft(id), error: needsSync ? error : null };
}
