import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  listBondRuleChanges,
  listBondRules,
  updateBondRule,
  type BondRule,
  type BondRuleContent,
  type State,
} from '@/api/generated';
import { bondRuleKeys } from '@/queries/keys/bond';

export type BondRules = Record<State, BondRule>;

function indexByState(rules: BondRule[]): BondRules {
  return Object.fromEntries(rules.map((rule) => [rule.state, rule])) as BondRules;
}

/** The bond cap of a listing is `rentWeekly * data[state].maxWeeks`. */
export function useBondRules({ isBackground = false } = {}) {
  return useQuery({
    queryKey: bondRuleKeys.list,
    queryFn: async ({ signal }) => (await listBondRules({ signal })).data.items,
    select: indexByState,
    meta: { isPersisted: true, isBackground },
  });
}

export function useBondRuleChanges(state: State) {
  return useQuery({
    queryKey: bondRuleKeys.changes(state),
    queryFn: async ({ signal }) =>
      (await listBondRuleChanges({ path: { state }, signal })).data.items,
    meta: { isBackground: true },
  });
}

export function useUpdateBondRule(state: State) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: BondRuleContent) =>
      (await updateBondRule({ path: { state }, body })).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: bondRuleKeys.all }),
  });
}
