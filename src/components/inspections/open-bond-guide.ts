import { router } from 'expo-router';

import type { Inspection } from '@/api/generated';

export function openBondGuide({ listing }: Inspection): void {
  router.push({ pathname: '/bond', params: { state: listing.state, listingId: listing.id } });
}
