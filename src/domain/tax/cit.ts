import type { SizeTest, YearFigures } from '../../types/yearFigures';
import { atLeastNil, lesserOf, type Money, NIL, percentOf } from '../../utils/money';
import type { YearContext } from './context';
import {
  carryLosses,
  claimAllowances,
  claimWhtCredit,
  type IncomeTaxBase,
  profitAfterLosses,
  taxOnGains,
} from './reliefs';
import { sectorRulesFor } from './sector';
import type { Size } from './size';
import { type Figure, less } from './worksheet';

export type IncomeTaxRates = Pick<YearFigures, 'sizeTest' | 'effectiveRate' | 'marginalRate'>;

/** Both limits are inclusive. */
function testSize({ sheet, facts, rules }: YearContext, size: Size): SizeTest {
  const { smallTurnover, smallAssets, professionalCanBeSmall } = rules.cit;
  const barredAsProfessional = facts.company.sector === 'professional' && !professionalCanBeSmall;
  const smallWith = (turnover: Figure): boolean =>
    !barredAsProfessional && turnover.value.lte(smallTurnover) && size.fixedAssets.value.lte(smallAssets);
  const small = smallWith(size.turnover);
  if (!small && smallWith(size.ledgerTurnover)) {
    sheet.note('estimateDecides', {
      estimate: size.turnover.value.toFixed(),
      ledger: size.ledgerTurnover.value.toFixed(),
    });
  }
  return {
    small,
    turnoverFrom: size.turnoverFrom,
    assetsFrom: size.assetsFrom,
    turnoverLimit: smallTurnover,
    assetsLimit: smallAssets,
    barredAsProfessional,
  };
}

/** Warns of an effective rate under the floor, and charges nothing. Returns that rate. */
function checkEffectiveRate(
  { sheet, facts, year, rules }: YearContext,
  { profit }: IncomeTaxBase,
  taxes: Figure[],
): string | null {
  const id = `cit/${year.id}`;
  const income = sheet.sum(`${id}/netIncome`, 'cit.netIncome', [profit.accounting, less(profit.dividends)]);
  const paid = sheet.sum(`${id}/taxes`, 'cit.taxes', taxes);
  if (income.value.lte(0)) return null;
  const effective = paid.value.times(100).div(income.value).toFixed();
  if (facts.company.etrInScope) {
    const floor = rules.cit.etrFloor;
    const gap = atLeastNil(percentOf(income.value, floor).minus(paid.value));
    sheet.worked(`${id}/etrShortfall`, 'cit.etrShortfall', gap, [income, paid], { rate: floor });
    if (gap.gt(0)) sheet.note('etrShortfall', { rate: effective, floor, amount: gap.toFixed() });
  }
  return effective;
}

/** Company income tax and the development levy, for a company or an NGO. */
export function citForYear(context: YearContext, base: IncomeTaxBase, size: Size): IncomeTaxRates {
  const { sheet, facts, year, rules } = context;
  const id = `cit/${year.id}`;
  const { adjusted } = base.profit;
  const sizeTest = testSize(context, size);
  const { small } = sizeTest;
  const override = sectorRulesFor(facts.company, rules).find(
    (rule) => rule.citRateOverride !== null,
  )?.citRateOverride;
  const rate = override ?? rules.cit.rate;
  const { levyRate, otherPrintTurnover } = rules.cit;
  const allowancesAgainst = (remainder: Money): Money => lesserOf(base.allowanceAvailable.value, remainder);
  const fullTaxOn = (remainder: Money): Money =>
    percentOf(remainder.minus(allowancesAgainst(remainder)), rate);

  const remainder = sheet.sum(`${id}/remainder`, 'relief.remainder', [
    adjusted,
    base.lossArising,
    base.gains.chargeable,
    less(carryLosses(context, base)),
  ]);
  const allowanceUsed = claimAllowances(context, base, allowancesAgainst(remainder.value), remainder);
  const taxable = sheet.sum(`${id}/taxableProfit`, 'cit.taxableProfit', [remainder, less(allowanceUsed)]);

  const [fullTax, fullLevy] = [fullTaxOn(remainder.value), percentOf(atLeastNil(adjusted.value), levyRate)];
  const tested = [size.turnover, size.fixedAssets];
  const limits = { turnoverLimit: sizeTest.turnoverLimit, assetsLimit: sizeTest.assetsLimit };
  const tax = small
    ? sheet.worked(`${id}/tax`, 'cit.smallTax', NIL, [taxable, ...tested], limits)
    : sheet.worked(`${id}/tax`, override ? 'cit.sectorTax' : 'cit.tax', fullTax, [taxable, ...tested], {
        rate,
      });
  const levy = small
    ? sheet.worked(`${id}/levy`, 'cit.smallLevy', NIL, tested, limits)
    : sheet.worked(`${id}/levy`, 'cit.levy', fullLevy, [adjusted], { rate: levyRate });
  sheet.sum(`${id}/payable`, 'cit.payable', [tax, less(claimWhtCredit(context, 'cit', base, tax)), levy]);
  taxOnGains(context, base, tax, small ? NIL : fullTaxOn(profitAfterLosses(base)));

  const otherPrintTaxes =
    size.turnover.value.gt(otherPrintTurnover) || facts.company.sector === 'professional';
  if (small && otherPrintTaxes && fullTax.plus(fullLevy).gt(0)) {
    sheet.note('otherPrint', { limit: otherPrintTurnover, amount: fullTax.plus(fullLevy).toFixed() });
  }
  return { sizeTest, effectiveRate: checkEffectiveRate(context, base, [tax, levy]), marginalRate: null };
}
