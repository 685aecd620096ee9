import type { Language } from '@/api/generated';
import type { SearchParameters } from '@/utils/search-filters';

export const listingKeys = {
  all: ['listings'] as const,
  search: (parameters: SearchParameters) => ['listings', 'search', parameters] as const,
  searchPage: (parameters: SearchParameters) => ['listings', 'search-page', parameters] as const,
  detail: (id: string, campusId: string | null) => ['listings', 'detail', id, campusId] as const,
  translation: (id: string, language: Language, sourceTexts: readonly string[]) =>
    ['listing-translations', id, language, sourceTexts] as const,
};
