import type { Personal } from '../../types/year';
import { atLeastNil, lesserOf, type Money, NIL } from '../../utils/money';
import { rentReliefOn, sliceIntoBands, taxOnBands, withinMinimumWage } from './bands';
import type { IncomeTaxRates } from './cit';
import type { YearContext } from './context';
import {
  carryLosses,
  claimAllowances,
  claimWhtCredit,
  type IncomeTaxBase,
  profitAfterLosses,
  taxOnGains,
} from './reliefs';
import { type Figure, less } from './worksheet';

const personalFigure = ({ sheet, year }: YearContext, name: keyof Personal): Figure =>
  sheet.entered(`pit/${year.id}/${name}`, `pit.${name}`, year.personal?.[name] ?? NIL, {
    type: 'personal',
    id: year.id,
  });

function deductionsOf(context: YearContext): Figure {
  const { sheet, year, rules } = context;
  const rent = personalFigure(context, 'annualRent');
  const rentRelief = sheet.worked(
    `pit/${year.id}/rentRelief`,
    'pit.rentRelief',
    rentReliefOn(rent.value, rules.pit),
    [rent],
    {
      rate: rules.pit.rentReliefRate,
      cap: rules.pit.rentReliefCap,
    },
  );
  const paid = (['pension', 'nhf', 'nhis', 'homeLoanInterest', 'lifePremium'] as const).map((name) =>
    personalFigure(context, name),
  );
  return sheet.sum(`pit/${year.id}/deductions`, 'pit.deductions', [...paid, rentRelief]);
}

/** This year's trading loss, then its capital loss, then allowances, each taking at most what remains. */
function setOff(
  income: Money,
  base: IncomeTaxBase,
): Record<'trading' | 'capital' | 'allowances' | 'left', Money> {
  let left = income;
  const take = ({ value }: Figure): Money => {
    const taken = lesserOf(value, left);
    left = left.minus(taken);
    return taken;
  };
  const [trading, capital, allowances] = [
    take(base.lossArising),
    take(base.gains.lossArising),
    take(base.allowanceAvailable),
  ];
  return { trading, capital, allowances, left };
}

function bandsOn(
  { sheet, year, rules }: YearContext,
  chargeable: Figure,
): { tax: Figure; marginalRate: string | null } {
  const slices = sliceIntoBands(chargeable.value, rules.pit.bands);
  const lines = slices.map(({ income, rate, width, tax }, index) =>
    sheet.worked(
      `pit/${year.id}/band/${index + 1}`,
      width === null ? 'pit.topBand' : index === 0 ? 'pit.firstBand' : 'pit.band',
      tax,
      [chargeable],
      {
        income: income.toFixed(),
        rate,
        width: width ?? '',
      },
    ),
  );
  // The next naira falls in the first band that is not yet full.
  const next = slices.find(({ income, width }) => width === null || income.lt(width));
  return { tax: sheet.sum(`pit/${year.id}/tax`, 'pit.tax', lines), marginalRate: next?.rate ?? null };
}

/** An individual's income tax, on the business and everything else together. */
export function pitForYear(context: YearContext, base: IncomeTaxBase): IncomeTaxRates {
  const { sheet, year, rules } = context;
  const id = `pit/${year.id}`;
  if (year.personal === null) sheet.note('personalMissing');

  const salary = personalFigure(context, 'salary');
  const exemptSalary = sheet.worked(
    `${id}/exemptSalary`,
    'pit.exemptSalary',
    withinMinimumWage(salary.value, rules.pit) ? salary.value : NIL,
    [salary],
    { wage: rules.pit.monthlyMinimumWage },
  );
  const otherIncome = personalFigure(context, 'otherIncome');
  const beforeGains = profitAfterLosses(base)
    .plus(salary.value)
    .minus(exemptSalary.value)
    .plus(otherIncome.value);
  const taken = setOff(beforeGains.plus(base.gains.chargeable.value), base);

  const others = [salary, otherIncome, base.gains.chargeable];
  const trading = sheet.worked(
    `relief/${year.id}/lossAgainstIncome`,
    'relief.lossAgainstIncome',
    taken.trading,
    [base.lossArising, ...others],
  );
  const capital = sheet.worked(`cgt/${year.id}/lossAgainstIncome`, 'cgt.lossAgainstIncome', taken.capital, [
    base.gains.lossArising,
    base.profit.adjusted,
    salary,
    otherIncome,
  ]);
  const lossUsed = carryLosses(context, base, { trading, capital });
  const remainder = sheet.sum(`${id}/remainder`, 'relief.remainder', [
    base.profit.adjusted,
    base.lossArising,
    salary,
    less(exemptSalary),
    otherIncome,
    base.gains.chargeable,
    less(lossUsed),
    less(capital),
  ]);
  const income = sheet.sum(`${id}/totalIncome`, 'pit.totalIncome', [
    remainder,
    less(claimAllowances(context, base, taken.allowances, remainder)),
  ]);

  const deductions = deductionsOf(context);
  const chargeable = sheet.worked(
    `${id}/chargeableIncome`,
    'pit.chargeableIncome',
    atLeastNil(income.value.minus(deductions.value)),
    [income, deductions],
  );
  const { tax, marginalRate } = bandsOn(context, chargeable);

  const payePaid = personalFigure(context, 'payePaid');
  const payeUsed = sheet.worked(`${id}/payeUsed`, 'pit.payeUsed', lesserOf(payePaid.value, tax.value), [
    payePaid,
    tax,
  ]);
  sheet.sum(`${id}/payeOverpaid`, 'pit.payeOverpaid', [payePaid, less(payeUsed)]);
  const afterPaye = sheet.sum(`${id}/afterPaye`, 'pit.afterPaye', [tax, less(payeUsed)]);
  sheet.sum(`${id}/payable`, 'pit.payable', [
    afterPaye,
    less(claimWhtCredit(context, 'pit', base, afterPaye)),
  ]);
  taxOnGains(
    context,
    base,
    tax,
    taxOnBands(setOff(beforeGains, base).left.minus(deductions.value), rules.pit.bands),
  );

  const effectiveRate = income.value.gt(0) ? tax.value.times(100).div(income.value).toFixed() : null;
  return { sizeTest: null, effectiveRate, marginalRate };
}
