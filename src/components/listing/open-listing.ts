import { router } from 'expo-router';

/** `campusId` keeps the commute's destination the same as on the card. */
export function openListing(id: string, campusId?: string) {
  router.push({ pathname: '/listings/[id]', params: campusId ? { id, campusId } : { id } });
}
