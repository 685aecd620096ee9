import type { InspectionPeriod } from '@/api/generated';

export const inspectionKeys = {
  all: ['inspections'] as const,
  lists: ['inspections', 'list'] as const,
  list: (period: InspectionPeriod) => ['inspections', 'list', period] as const,
  openSlots: (listingId: string) => ['inspections', 'open-slots', listingId] as const,
  schedule: (listingId: string) => ['inspections', 'schedule', listingId] as const,
  addressAccess: (listingId: string) => ['address-access', listingId] as const,
};
