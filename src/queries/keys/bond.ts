import type { State } from '@/api/generated';

export const bondRuleKeys = {
  all: ['bondRules'] as const,
  list: ['bondRules', 'list'] as const,
  changes: (state: State) => ['bondRules', 'changes', state] as const,
};

export const receiptKeys = {
  list: ['receipts', 'list'] as const,
  detail: (id: string) => ['receipts', 'detail', id] as const,
  listings: ['receipts', 'listings'] as const,
};
