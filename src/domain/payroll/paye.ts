import type { Employee, PayTerms } from '../../types/employee';
import type { AnnualTax, PayeWorking, Payslip, SlipHistory } from '../../types/payslip';
import type { Rules } from '../../types/rules';
import {
  calendarYearOf,
  daysInMonth,
  type Month,
  monthNumberOf,
  monthRange,
  shiftMonth,
} from '../../utils/dates';
import { atLeastNil, type Money, money, NIL } from '../../utils/money';
import { sumOfAmounts } from './amounts';
import { rentReliefOn, taxOnBands, withinMinimumWage } from '../tax/bands';

/** Taxes a year's pay and benefits, given the contributions made from them. */
export type YearTaxer = (pay: Money, contributions: Money) => AnnualTax;

type Reliefs = Pick<PayeWorking, 'rentRelief' | 'homeLoanInterest' | 'lifePremium'>;

export const reliefsOf = (terms: PayTerms, pit: Rules['pit']): Reliefs => ({
  rentRelief: rentReliefOn(terms.annualRent, pit).toFixed(),
  homeLoanInterest: terms.homeLoanInterest,
  lifePremium: terms.lifePremium,
});

export const yearTaxer =
  (reliefs: Reliefs, pit: Rules['pit']): YearTaxer =>
  (pay, contributions) => {
    const chargeable = atLeastNil(
      pay
        .minus(contributions)
        .minus(reliefs.rentRelief)
        .minus(reliefs.homeLoanInterest)
        .minus(reliefs.lifePremium),
    );
    const exempt = withinMinimumWage(pay, pit);
    return {
      pay: pay.toFixed(),
      contributions: contributions.toFixed(),
      chargeable: chargeable.toFixed(),
      exempt,
      tax: (exempt ? NIL : taxOnBands(chargeable, pit.bands)).toFixed(),
    };
  };

/** A twelfth of the year's tax, for the days employed. It divides once, and last. */
export const monthShare = (
  yearTax: string,
  { month, daysEmployed }: Pick<Payslip, 'month' | 'daysEmployed'>,
): Money =>
  money(yearTax)
    .times(daysEmployed)
    .div(12 * daysInMonth(month));

export const oneOffPayIn = (slips: readonly SlipHistory[]): string =>
  sumOfAmounts(slips.flatMap((slip) => [slip.bonus, slip.payAdjustment]));

/** A calendar year's pay and benefits, contributions and PAYE before its December. */
export interface YearSoFar {
  pay: string;
  contributions: string;
  paye: string;
}

/** The earlier pay that counts towards a year whose first slip is `first`. January's leaves no room for any. */
export const earlierPayBefore = (first: Month, earlierPay: Employee['earlierPay']): Employee['earlierPay'] =>
  monthNumberOf(first) > 1 && earlierPay?.year === calendarYearOf(first) ? earlierPay : null;

/** What the year paid before this December, or why that is not known. */
export function yearBefore(
  december: Month,
  slips: readonly SlipHistory[],
  earlierPay: Employee['earlierPay'],
): YearSoFar | NonNullable<PayeWorking['unsettled']> {
  const paid = slips.map((slip) => slip.month).sort();
  const first = paid[0] ?? december;
  const earlier = earlierPayBefore(first, earlierPay);
  const missingMonths = monthRange(first, shiftMonth(december, -1)).filter((month) => !paid.includes(month));
  const earlierPayUnknown = monthNumberOf(first) > 1 && earlier === null;
  if (missingMonths.length > 0 || earlierPayUnknown) return { missingMonths, earlierPayUnknown };

  const total = (read: (slip: SlipHistory) => string[], before: string | undefined): string =>
    sumOfAmounts([...slips.flatMap(read), ...(before ? [before] : [])]);
  return {
    pay: total((slip) => [slip.gross, slip.benefitsInKind], earlier?.gross),
    contributions: total((slip) => [slip.pension, slip.nhf, slip.nhis], earlier?.contributions),
    paye: total((slip) => [slip.paye], earlier?.paye),
  };
}
