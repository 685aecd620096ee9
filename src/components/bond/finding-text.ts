import type { TFunction } from 'i18next';

import type { ReceiptCheck, ReceiptFinding, ReceiptFindingCode } from '@/api/generated';
import type { BondRules } from '@/queries/use-bond-rules';
import { formatMoney } from '@/utils/money';

const CENTS_PER_DOLLAR = 100;
const MATCH_CODES = ['body_found', 'bond_number_found', 'amount_matches'] as const;

type MatchCode = (typeof MATCH_CODES)[number];

export type MatchText = { code: MatchCode; label: string; value: string };

type ProblemText = {
  code: Exclude<ReceiptFindingCode, MatchCode>;
  isFailure: boolean;
  title: string;
  nextStep: string;
};

function isMatchCode(code: ReceiptFindingCode): code is MatchCode {
  return MATCH_CODES.some((matchCode) => matchCode === code);
}

function getAmount(finding: ReceiptFinding): number {
  return (finding.amountCents ?? 0) / CENTS_PER_DOLLAR;
}

/** Splits the findings into what matched and what needs a next step, failures first. */
export function describeFindings(check: ReceiptCheck, rules: BondRules, t: TFunction<'bond'>) {
  const matches: MatchText[] = [];
  const problems: ProblemText[] = [];
  const body = rules[check.state].lodgeBody;

  for (const finding of check.findings) {
    const { code } = finding;
    if (isMatchCode(code)) {
      const values = {
        body_found: body,
        bond_number_found: finding.bondNumber ?? '',
        amount_matches: formatMoney(getAmount(finding)),
      };
      matches.push({ code, label: t(`matches.${code}`), value: values[code] });
      continue;
    }

    const replace = {
      body,
      state: check.state,
      otherBody: finding.bodyState && rules[finding.bodyState].lodgeBody,
      otherState: finding.bodyState,
      amount: getAmount(finding),
      expectedAmount: check.bondAmount,
      maxAmount: check.maxBondAmount,
      weeksOfRent: t('rules.weeksOfRent', { count: check.maxWeeks }),
    };
    problems.push({
      code,
      isFailure: finding.result === 'fail',
      title: t(`problems.${code}.title`, { replace }),
      nextStep: t(`problems.${code}.nextStep`, { replace }),
    });
  }

  problems.sort((first, second) => Number(second.isFailure) - Number(first.isFailure));
  return { matches, problems };
}
