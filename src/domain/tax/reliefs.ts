import type { YearFigures } from '../../types/yearFigures';
import { atLeastNil, lesserOf, type Money } from '../../utils/money';
import type { Gains } from './cgt';
import { broughtForward, type YearContext } from './context';
import type { Profit } from './profit';
import { type Figure, less } from './worksheet';

/** What CIT and PIT both start from, and the carry-forwards that both keep in the same way. */
export interface IncomeTaxBase {
  profit: Profit;
  gains: Gains;
  lossBroughtForward: Figure;
  lossArising: Figure;
  /** Earlier losses set against this year's profit. */
  lossAgainstProfit: Figure;
  allowanceAvailable: Figure;
  whtSuffered: Figure;
}

export function incomeTaxBase(
  context: YearContext,
  {
    profit,
    gains,
    allowance,
    whtSuffered,
  }: Pick<IncomeTaxBase, 'profit' | 'gains' | 'whtSuffered'> & { allowance: Figure },
): IncomeTaxBase {
  const { sheet, year } = context;
  const id = `relief/${year.id}`;
  const { adjusted } = profit;
  const lossBroughtForward = broughtForward(context, {
    id: `${id}/lossBroughtForward`,
    kind: 'relief.lossBroughtForward',
    carried: ({ yearId }) => `relief/${yearId}/lossCarried`,
    opening: 'loss',
  });
  const unusedAllowances = broughtForward(context, {
    id: `${id}/allowanceBroughtForward`,
    kind: 'relief.allowanceBroughtForward',
    carried: ({ yearId }) => `relief/${yearId}/allowanceCarried`,
    opening: 'unusedAllowances',
  });
  return {
    profit,
    gains,
    whtSuffered,
    lossBroughtForward,
    lossArising: sheet.worked(`${id}/lossArising`, 'relief.lossArising', atLeastNil(adjusted.value.neg()), [
      adjusted,
    ]),
    lossAgainstProfit: sheet.worked(
      `${id}/lossAgainstProfit`,
      'relief.lossAgainstProfit',
      lesserOf(lossBroughtForward.value, atLeastNil(adjusted.value)),
      [lossBroughtForward, adjusted],
    ),
    allowanceAvailable: sheet.sum(`${id}/allowanceAvailable`, 'relief.allowanceAvailable', [
      unusedAllowances,
      allowance,
    ]),
  };
}

/** The business's profit after earlier losses, and before gains, other income and allowances. */
export const profitAfterLosses = ({ profit, lossAgainstProfit }: IncomeTaxBase): Money =>
  atLeastNil(profit.adjusted.value).minus(lossAgainstProfit.value);

/** Closes the tables of losses. An individual may also have set this year's against other income. */
export function carryLosses(
  { sheet, year }: YearContext,
  base: IncomeTaxBase,
  againstIncome?: { trading: Figure; capital: Figure },
): Figure {
  const { gains } = base;
  const [relief, cgt] = [`relief/${year.id}`, `cgt/${year.id}`];
  const capitalUsed = sheet.sum(`${cgt}/lossUsed`, 'cgt.lossUsed', [
    gains.lossAgainstGains,
    ...(againstIncome ? [againstIncome.capital] : []),
  ]);
  sheet.sum(`${cgt}/lossCarried`, 'cgt.lossCarried', [
    gains.lossBroughtForward,
    gains.lossArising,
    less(capitalUsed),
  ]);
  const used = sheet.sum(`${relief}/lossUsed`, 'relief.lossUsed', [
    base.lossAgainstProfit,
    ...(againstIncome ? [againstIncome.trading] : []),
  ]);
  sheet.sum(`${relief}/lossCarried`, 'relief.lossCarried', [
    base.lossBroughtForward,
    base.lossArising,
    less(used),
  ]);
  return used;
}

/** Allowances come last and cannot make a loss; what is not used carries forward. */
export function claimAllowances(
  { sheet, year }: YearContext,
  { allowanceAvailable }: IncomeTaxBase,
  amount: Money,
  room: Figure,
): Figure {
  const id = `relief/${year.id}`;
  const used = sheet.worked(`${id}/allowanceUsed`, 'relief.allowanceUsed', amount, [
    allowanceAvailable,
    room,
  ]);
  sheet.sum(`${id}/allowanceCarried`, 'relief.allowanceCarried', [allowanceAvailable, less(used)]);
  return used;
}

/** Sets WHT credit against the tax, and carries the rest forward. */
export function claimWhtCredit(
  context: YearContext,
  tax: YearFigures['incomeTax'],
  { whtSuffered }: IncomeTaxBase,
  owed: Figure,
): Figure {
  const { sheet, year } = context;
  const id = `${tax}/${year.id}`;
  const opening = broughtForward(context, {
    id: `${id}/whtBroughtForward`,
    kind: 'wht.broughtForward',
    carried: ({ incomeTax, yearId }) => `${incomeTax}/${yearId}/whtCarried`,
    opening: 'whtCredit',
  });
  const used = sheet.worked(
    `${id}/whtUsed`,
    'wht.used',
    lesserOf(opening.value.plus(whtSuffered.value), owed.value),
    [opening, whtSuffered, owed],
  );
  sheet.sum(`${id}/whtCarried`, 'wht.carried', [opening, whtSuffered, less(used)]);
  return used;
}

/** CGT is no tax of its own: it is the income tax with the gains, less the income tax without them. */
export function taxOnGains(
  { sheet, year }: YearContext,
  { gains }: IncomeTaxBase,
  tax: Figure,
  withoutGains: Money,
): void {
  const without = sheet.worked(`cgt/${year.id}/taxWithout`, 'cgt.taxWithout', withoutGains, [
    tax,
    gains.chargeable,
  ]);
  sheet.sum(`cgt/${year.id}/tax`, 'cgt.tax', [tax, less(without)]);
}
