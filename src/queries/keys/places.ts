import type { ListSuburbsData } from '@/api/generated';

export const placeKeys = {
  campuses: ['campuses'] as const,
  suburbs: (parameters: ListSuburbsData['query']) => ['suburbs', parameters] as const,
};
