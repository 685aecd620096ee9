import { useMutation, useQueryClient } from '@tanstack/react-query';

import { publishHostListing, saveHostListing } from '@/api/generated';
import { hostListingKeys } from '@/queries/keys/host-listings';
import { listingKeys } from '@/queries/keys/listings';
import {
  deleteListingDraft,
  getListingDraft,
  hasUnsavedChanges,
  updateListingDraft,
} from '@/stores/listing-draft-store';
import type { ListingFormValues } from '@/types/listing-form';
import { hasErrorCode } from '@/utils/api-error';
import { toListingContent } from '@/utils/listing-content';

/** Writes run one at a time. An older save that arrived last would delete newer photos. */
export const LISTING_WRITE_SCOPE = { id: 'host-listings' };

async function saveValues(id: string, values: ListingFormValues, isBackground: boolean) {
  const body = toListingContent(values);
  const { data } = await saveHostListing({ path: { id }, body, isBackground });
  updateListingDraft(id, {
    savedValues: values,
    savedAt: data.updatedAt,
    isPublished: data.status !== 'draft',
  });
  return data;
}

/** Sends a draft's unsaved changes, if it has any, without opening the offline screen. */
export function useSyncListingDraft() {
  const queryClient = useQueryClient();

  return useMutation({
    scope: LISTING_WRITE_SCOPE,
    async mutationFn(id: string) {
      const draft = getListingDraft(id);
      if (!draft || draft.isPublished || !hasUnsavedChanges(draft)) return;

      await saveValues(id, draft.values, true);
      void queryClient.invalidateQueries({ queryKey: hostListingKeys.list });
    },
    onError(error, id) {
      if (hasErrorCode(error, 'listing_not_found')) deleteListingDraft(id);
    },
  });
}

/** Saves the values, and publishes the listing if it is a draft. */
export function useSubmitListing(id: string) {
  const queryClient = useQueryClient();

  return useMutation({
    scope: LISTING_WRITE_SCOPE,
    async mutationFn(values: ListingFormValues) {
      const listing = await saveValues(id, values, false);
      if (listing.status !== 'draft') return listing;
      return (await publishHostListing({ path: { id } })).data;
    },
    onSuccess(listing) {
      deleteListingDraft(id);
      queryClient.setQueryData(hostListingKeys.detail(id), listing);
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
    },
  });
}
