import type { ListSuburbsData } from '@/api/generated';

export const geographyKeys = {
  campuses: ['campuses'] as const,
  suburbs: (parameters: ListSuburbsData['query']) => ['suburbs', parameters] as const,
};
