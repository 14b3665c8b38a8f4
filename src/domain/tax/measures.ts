import type { EntrySlice, MeasureId } from '../../types/yearFigures';
import type { Month } from '../../utils/dates';
import { isMoneyIn, isPurchase, isRefund, isSale, movesNoCash } from '../ledger/categories';
import { cashOf, claimsVat, costOf, type EntryGroup, isAllowed, stockItemOf } from '../ledger/totals';

/** Which entries a figure counts, in which month, and what each adds to it. */
export interface Measure {
  basis: 'month' | 'vatMonth' | 'paidMonth';
  counts(group: EntryGroup): boolean;
  kobo(group: EntryGroup): bigint;
}

type Test = Measure['counts'];

const reversing = (group: EntryGroup, kobo: bigint): bigint => (isRefund(group.kind) ? -kobo : kobo);
const value: Measure['kobo'] = (group) => reversing(group, group.amount);
const cost: Measure['kobo'] = (group) => reversing(group, costOf(group));
const vat: Measure['kobo'] = (group) => reversing(group, group.vatAmount);

const isTrading: Test = ({ kind }) => kind === 'turnover' || kind === 'salesRefund';
const isOtherCost: Test = ({ kind }) =>
  kind === 'depreciation' || (isPurchase(kind) && kind !== 'stock' && kind !== 'capex');
const isCost: Test = (group) => isOtherCost(group) || group.kind === 'stock';
const isDisallowed: Test = (group) =>
  group.kind === 'addedBack' || group.kind === 'depreciation' || !group.deductible;

const forProfit = (counts: Test, kobo: Measure['kobo']): Measure => ({ basis: 'month', counts, kobo });

const sales = (...statuses: EntryGroup['vatStatus'][]): Measure => ({
  basis: 'vatMonth',
  counts: (group) => isTrading(group) && statuses.includes(group.vatStatus),
  kobo: value,
});
const bearingVat = (counts: Test): Measure => ({
  basis: 'vatMonth',
  counts: (group) => group.vatStatus === 'standard' && counts(group),
  kobo: vat,
});
const claimable = (counts: Test): Measure =>
  bearingVat((group) => isPurchase(group.kind) && claimsVat(group) && counts(group));

const withheld = (counts: Test): Measure => ({
  basis: 'paidMonth',
  counts: (group) => group.whtAmount > 0n && counts(group),
  kobo: (group) => group.whtAmount,
});
const cash = (isIn: boolean): Measure => ({
  basis: 'paidMonth',
  counts: (group) => isMoneyIn(group.type) === isIn && !movesNoCash(group.kind),
  kobo: cashOf,
});

export const MEASURES: Record<MeasureId, Measure> = {
  turnover: forProfit((group) => isTrading(group) || group.kind === 'dividend', value),
  dividends: forProfit(({ kind }) => kind === 'dividend', value),
  purchases: forProfit(({ kind }) => kind === 'stock', cost),
  cost: forProfit(isOtherCost, cost),
  payroll: forProfit(({ kind }) => kind === 'payroll', value),
  disallowed: forProfit((group) => isCost(group) && isDisallowed(group), cost),
  vatNotCharged: forProfit((group) => isCost(group) && !isDisallowed(group) && group.vatNotCharged, cost),
  donations: forProfit((group) => group.kind === 'donation' && isAllowed(group), cost),

  salesStandard: sales('standard'),
  salesZero: sales('zero'),
  salesExempt: sales('exempt'),
  salesOutside: sales('none'),
  salesTaxable: sales('standard', 'zero'),
  assetSales: { basis: 'vatMonth', counts: ({ kind }) => kind === 'disposal', kobo: value },
  vatOutput: bearingVat(({ kind }) => isSale(kind)),
  vatWithheld: bearingVat((group) => group.vatWithheld),
  vatOnGoods: claimable(({ supply }) => supply === 'goods'),
  vatOnServices: claimable(({ supply }) => supply === 'services'),
  vatOnAssets: claimable(({ kind }) => kind === 'capex'),
  vatForTaxable: claimable(({ vatUse }) => vatUse === 'taxable'),
  vatForExempt: claimable(({ vatUse }) => vatUse === 'exempt'),
  vatShared: claimable(({ vatUse }) => vatUse === 'shared'),

  whtSuffered: withheld((group) => isMoneyIn(group.type) && group.kind !== 'dividend'),
  whtFinal: withheld(({ kind }) => kind === 'dividend'),
  whtFederal: withheld((group) => !isMoneyIn(group.type) && group.whtAuthority === 'federal'),
  whtState: withheld((group) => !isMoneyIn(group.type) && group.whtAuthority === 'state'),

  cashIn: cash(true),
  cashOut: cash(false),
};

/** The ledger's totals, sorted by month once so that each line reads only its own. */
export class LedgerIndex {
  private readonly byMonth: Record<Measure['basis'], Map<Month, EntryGroup[]>> = {
    month: new Map(),
    vatMonth: new Map(),
    paidMonth: new Map(),
  };

  constructor(readonly groups: readonly EntryGroup[]) {
    for (const basis of ['month', 'vatMonth', 'paidMonth'] as const) {
      const index = this.byMonth[basis];
      for (const group of groups) {
        const month = group[basis];
        if (month === null) continue;
        const held = index.get(month);
        if (held) held.push(group);
        else index.set(month, [group]);
      }
    }
  }

  groupsIn({ measure, from, to, category, item }: EntrySlice): EntryGroup[] {
    const { basis, counts } = MEASURES[measure];
    const found: EntryGroup[] = [];
    for (const [month, groups] of this.byMonth[basis]) {
      if (month < from || month > to) continue;
      for (const group of groups) {
        const isNamed = (!category || group.category === category) && (!item || stockItemOf(group) === item);
        if (isNamed && counts(group)) found.push(group);
      }
    }
    return found;
  }
}

export const koboOfGroups = (measure: MeasureId, groups: readonly EntryGroup[]): bigint =>
  groups.reduce((total, group) => total + MEASURES[measure].kobo(group), 0n);
