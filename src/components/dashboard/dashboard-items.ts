import type { HostListing } from '@/api/generated';
import { selectDraft } from '@/components/editor/select-draft';
import { hasUnsavedChanges, isEmptyDraft, type ListingDraft } from '@/stores/listing-draft-store';
import { toListingContent } from '@/utils/listing-content';

export type DashboardItem = {
  id: string;
  /** Missing for a draft that the loaded pages do not contain. */
  listing?: HostListing;
  draft: ListingDraft;
};

/** `listings` is undefined if they could not be loaded, which leaves every draft on the device. */
export function listDashboardItems(
  listings: HostListing[] | undefined,
  draftsById: Record<string, ListingDraft>,
): DashboardItem[] {
  const listingIds = new Set(listings?.map((listing) => listing.id));
  const deviceItems = Object.entries(draftsById)
    .filter(([id, draft]) => !listingIds.has(id) && !draft.isPublished && !isEmptyDraft(draft))
    .filter(([, draft]) => !listings || hasUnsavedChanges(draft))
    .map(([id, draft]) => ({ id, draft }))
    .reverse();
  const serverItems = (listings ?? []).map((listing) => ({
    id: listing.id,
    listing,
    draft: selectDraft(listing, draftsById[listing.id]),
  }));
  return [...deviceItems, ...serverItems];
}

/** A published listing shows what students see, without the host's unsaved changes. */
export function getDisplayedContent({ listing, draft }: DashboardItem) {
  if (listing && listing.status !== 'draft') return { ...listing.content, suburb: listing.suburb };
  return { ...toListingContent(draft.values), suburb: draft.values.suburb };
}
