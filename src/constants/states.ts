import type { State } from '@/api/generated';

export const STATES = ['NSW', 'VIC', 'QLD', 'SA', 'WA'] as const satisfies readonly State[];
