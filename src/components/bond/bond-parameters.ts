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

/** Returns undefined for an unknown code, as in a mistyped link. */
export function parseState(code: string | undefined): State | undefined {
  return STATES.find((state) => state === code?.toUpperCase());
}

export function useBondParameters(): BondParameters {
  const parameters = useLocalSearchParams<Partial<Record<keyof BondParameters, string>>>();
  return {
    ...parameters,
    state: parseState(parameters.state),
  };
}
