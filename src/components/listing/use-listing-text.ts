import { useState } from 'react';

import type { Listing, ListingTranslation } from '@/api/generated';
import { useListingTranslation } from '@/queries/use-listing';

type ListingText = Omit<ListingTranslation, 'status'>;

export type TranslationState =
  'none' | 'loading' | 'translated' | 'showingOriginal' | 'unavailable';

/** Returns the host's text in the reader's language where possible, with a toggle to the original. */
export function useListingText(listing: Listing) {
  const { data: translation, isLoading, isLoadingError } = useListingTranslation(listing);
  const [isOriginalShown, setIsOriginalShown] = useState(false);

  function getTranslationState(): TranslationState {
    if (isLoading) return 'loading';
    if (isLoadingError || translation?.status === 'unavailable') return 'unavailable';
    if (translation?.status !== 'translated') return 'none';
    return isOriginalShown ? 'showingOriginal' : 'translated';
  }

  const translationState = getTranslationState();
  const text: ListingText =
    translation && translationState === 'translated' ? translation : listing;
  return { text, translationState, toggleOriginal: () => setIsOriginalShown(!isOriginalShown) };
}
