export const savedKeys = {
  listingIds: ['saved', 'listing-ids'] as const,
  listings: ['saved', 'listings'] as const,
  listingsNear: (campusId: string | null) => ['saved', 'listings', campusId] as const,
  searches: ['saved', 'searches'] as const,
};
