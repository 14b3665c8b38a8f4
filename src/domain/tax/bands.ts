import type { Band, Rules } from '../../types/rules';
import { atLeastNil, lesserOf, type Money, type MoneyLike, percentOf, money, sumOf } from '../../utils/money';

export interface BandSlice extends Band {
  /** The income that falls in this band. */
  income: Money;
  tax: Money;
}

/** Shares chargeable income out over every band, the empty ones too. */
export function sliceIntoBands(chargeable: MoneyLike, bands: readonly Band[]): BandSlice[] {
  let rest = atLeastNil(chargeable);
  return bands.map((band) => {
    const income = band.width === null ? rest : lesserOf(rest, band.width);
    rest = rest.minus(income);
    return { ...band, income, tax: percentOf(income, band.rate) };
  });
}

export const taxOnBands = (chargeable: MoneyLike, bands: readonly Band[]): Money =>
  sumOf(sliceIntoBands(chargeable, bands).map((slice) => slice.tax));

export const rentReliefOn = (annualRent: MoneyLike, pit: Rules['pit']): Money =>
  lesserOf(percentOf(annualRent, pit.rentReliefRate), pit.rentReliefCap);

/** A cliff, not a band: a year's pay is exempt only if all of it is within the minimum wage. */
export const withinMinimumWage = (annualPay: MoneyLike, pit: Rules['pit']): boolean =>
  money(annualPay).lte(money(pit.monthlyMinimumWage).times(12));
