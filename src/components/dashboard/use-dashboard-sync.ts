import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useSyncListingDraft } from '@/queries/use-listing-draft';
import { useListingDraftStore } from '@/stores/listing-draft-store';
import { useStoreHydration } from '@/stores/user-store';

type ListingsQuery = {
  dataUpdatedAt: number;
  refetch: (options: { cancelRefetch: boolean }) => unknown;
};

/** Refreshes the counts on each visit, and sends drafts written offline once the API answers. */
export function useDashboardSync({ dataUpdatedAt, refetch }: ListingsQuery) {
  const { mutate: syncDraft } = useSyncListingDraft();
  const isHydrated = useStoreHydration(useListingDraftStore);
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  useEffect(() => {
    if (!isFocused || !isHydrated || dataUpdatedAt === 0) return;
    Object.keys(useListingDraftStore.getState().draftsById).forEach((id) => syncDraft(id));
  }, [dataUpdatedAt, isFocused, isHydrated, syncDraft]);
}
