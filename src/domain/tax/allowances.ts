import type { Asset } from '../../types/asset';
import { monthOf, monthsBetween } from '../../utils/dates';
import { lesserOf, money, NIL, percentOf } from '../../utils/money';
import { previousFigure, type YearContext } from './context';
import { exemptPartOf, type Profit } from './profit';
import { type Figure, less } from './worksheet';

export interface HeldAsset {
  asset: Asset;
  /** The written-down value at the start of the year, or the cost if bought in it. */
  taxCost: Figure;
  allowance: Figure;
  taxWdv: Figure;
}

function rateOf({ rules, facts }: YearContext, assetClass: string): string {
  // A class that the user added may be missing from the version in force at this year's end.
  const rate =
    rules.assetClasses[assetClass] ??
    facts.ruleVersions.findLast((version) => assetClass in version.rules.assetClasses)?.rules.assetClasses[
      assetClass
    ];
  if (rate === undefined) throw new Error(`No rule set has a rate for the asset class ${assetClass}.`);
  return rate;
}

function monthsInBusiness({ facts, year, span }: YearContext): number {
  const began = facts.company.businessStartedOn;
  return began !== null && year.startDate <= began && began <= year.endDate
    ? monthsBetween(monthOf(began), span.to) + 1
    : 12;
}

function allowanceOn(context: YearContext, asset: Asset, id: string, taxCost: Figure): Figure {
  const { sheet } = context;
  const rate = rateOf(context, asset.assetClass);
  const values = { name: asset.name, rate, cost: asset.cost };
  if (!asset.earnsAllowance || money(rate).isZero()) {
    return sheet.worked(
      id,
      asset.earnsAllowance ? 'asset.noRate' : 'asset.disallowed',
      NIL,
      [taxCost],
      values,
    );
  }
  if (asset.openingWdv !== null) {
    // Years left are 100 ÷ rate − years claimed; this is that, times the rate.
    const rateLeft = money('100').minus(money(rate).times(asset.yearsClaimed));
    const share = rateLeft.gt(0) ? money(asset.openingWdv).times(rate).div(rateLeft) : taxCost.value;
    return sheet.worked(id, 'asset.takenOn', lesserOf(share, taxCost.value), [taxCost], {
      ...values,
      wdv: asset.openingWdv,
      claimed: String(asset.yearsClaimed),
    });
  }
  const months = monthsInBusiness(context);
  const share = percentOf(asset.cost, rate).times(months).div(12);
  return sheet.worked(
    id,
    months === 12 ? 'asset.allowance' : 'asset.firstYear',
    lesserOf(share, taxCost.value),
    [taxCost],
    { ...values, months: String(months) },
  );
}

function assetForYear(context: YearContext, asset: Asset, isSold: boolean): HeldAsset {
  const { sheet, year } = context;
  const id = `asset/${year.id}/${asset.id}`;
  const values = { name: asset.name };
  const lastWdv = previousFigure(context, ({ yearId }) => `asset/${yearId}/${asset.id}/taxWdv`);
  const taxCost = lastWdv
    ? sheet.sum(`${id}/taxCost`, 'asset.openingWdv', [lastWdv], values)
    : sheet.entered(
        `${id}/taxCost`,
        asset.openingWdv === null ? 'asset.cost' : 'asset.openingWdv',
        asset.openingWdv ?? asset.cost,
        { type: 'asset', id: asset.id },
        values,
      );
  if (isSold) {
    const allowance = sheet.worked(`${id}/allowance`, 'asset.soldAllowance', NIL, [taxCost], values);
    return {
      asset,
      taxCost,
      allowance,
      taxWdv: sheet.worked(`${id}/taxWdv`, 'asset.soldWdv', NIL, [taxCost], values),
    };
  }
  const allowance = allowanceOn(context, asset, `${id}/allowance`, taxCost);
  return {
    asset,
    taxCost,
    allowance,
    taxWdv: sheet.sum(`${id}/taxWdv`, 'asset.taxWdv', [taxCost, less(allowance)], values),
  };
}

/** Each asset that the business held at some time in the year. */
export function assetsForYear(context: YearContext): HeldAsset[] {
  const { facts, year } = context;
  const soldOn = new Map(facts.disposals.map((sale) => [sale.assetId, sale.date]));
  return facts.assets.flatMap((asset) => {
    const sold = soldOn.get(asset.id);
    const isHeld = asset.acquiredOn <= year.endDate && (sold === undefined || sold >= year.startDate);
    return isHeld ? [assetForYear(context, asset, sold !== undefined && sold <= year.endDate)] : [];
  });
}

/** The year's allowance, less the exempt share once that share is large enough to count. */
export function allowanceForYear(
  { sheet, year, rules }: YearContext,
  held: readonly HeldAsset[],
  profit: Profit,
): Figure {
  const id = `relief/${year.id}`;
  const onAssets = sheet.sum(
    `${id}/allowanceOnAssets`,
    'relief.allowanceOnAssets',
    held.map(({ allowance }) => allowance),
  );
  const rate = rules.cit.exemptShareThreshold;
  const counts = profit.sectorExempt.value.gte(percentOf(profit.shareBase.value, rate));
  const lost = sheet.worked(
    `${id}/allowanceExempt`,
    'relief.allowanceExempt',
    counts ? exemptPartOf(onAssets.value, profit) : NIL,
    [onAssets, profit.sectorExempt, profit.shareBase],
    { rate },
  );
  return sheet.sum(`${id}/allowanceForYear`, 'relief.allowanceForYear', [onAssets, less(lost)]);
}
