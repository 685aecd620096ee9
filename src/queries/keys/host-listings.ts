export const hostListingKeys = {
  list: ['listings', 'host-list'] as const,
  detail: (id: string) => ['listings', 'host-detail', id] as const,
};
