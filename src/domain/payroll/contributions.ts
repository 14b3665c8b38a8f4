import { CASH_PAY_FIELDS, type Pay, type PayTerms } from '../../types/employee';
import type { Rules } from '../../types/rules';
import { type Money, type MoneyLike, NIL, percentOf } from '../../utils/money';
import { sumOfAmounts } from './amounts';

export const EMPLOYER_COSTS = ['employerPension', 'employerNhis', 'nsitf', 'itf'] as const;
export type Contribution = 'pension' | 'nhf' | 'nhis' | (typeof EMPLOYER_COSTS)[number];

export const cashPayOf = (pay: Pay): string => sumOfAmounts(CASH_PAY_FIELDS.map((name) => pay[name]));

/** A full month's contributions, unrounded. Bonuses and benefits in kind bear none. */
export function monthlyContributions(terms: PayTerms, rules: Rules['payroll']): Record<Contribution, Money> {
  const cash = cashPayOf(terms);
  const pensionable = sumOfAmounts([terms.basic, terms.housing, terms.transport]);
  const share = (applies: boolean, base: MoneyLike, rate: string): Money =>
    applies ? percentOf(base, rate) : NIL;
  return {
    pension: share(terms.pensionOptIn, pensionable, rules.pensionRate),
    nhf: share(terms.nhfOptIn, rules.nhfBase === 'gross' ? cash : terms.basic, rules.nhfRate),
    nhis: share(terms.nhisOptIn, terms.basic, rules.nhisRate),
    employerPension: share(terms.pensionOptIn, pensionable, rules.employerPensionRate),
    employerNhis: share(terms.nhisOptIn && rules.employerNhisOn, terms.basic, rules.employerNhisRate),
    nsitf: share(rules.nsitfOn, cash, rules.nsitfRate),
    itf: share(rules.itfOn, cash, rules.itfRate),
  };
}
