import { router } from 'expo-router';

export function openSlotManager(listingId: string): void {
  router.push(`/listings/${listingId}/slots`);
}
