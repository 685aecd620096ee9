import { useLocalSearchParams } from 'expo-router';

import type { State } from '@/api/generated';
import { STATES } from '@/constants/states';

export const STATE_OPTIONS = STATES.map((state) => ({ value: state, label: state }));

type BondParameters = {
  state?: State;
  listingId?: string;
  rentWeekly?: string;
  bondAmount?: string;
};

/** Reads the route's parameters. An unknown `state`, as in a mistyped link, is ignored. */
export function useBondParameters(): BondParameters {
  const parameters = useLocalSearchParams<Partial<Record<keyof BondParameters, string>>>();
  return {
    ...parameters,
    state: STATES.find((state) => state === parameters.state?.toUpperCase()),
  };
}
