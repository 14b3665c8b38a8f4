import type { Adjustment } from '../../types/year';
import type { MeasureId } from '../../types/yearFigures';
import { atLeastNil, lesserOf, type Money, NIL, percentOf } from '../../utils/money';
import { listsBy, type YearContext } from './context';
import type { LineKind } from './lineKinds';
import { exemptCategories } from './sector';
import { cogsForYear } from './stock';
import { type Figure, less } from './worksheet';

export interface Profit {
  turnover: Figure;
  dividends: Figure;
  accounting: Figure;
  adjusted: Figure;
  sectorExempt: Figure;
  /** Turnover less dividends: what the exempt share is a share of. */
  shareBase: Figure;
}

/** The part of an amount that belongs to exempt income. Multiplying first keeps it exact where it can be. */
export const exemptPartOf = (
  amount: Money,
  { sectorExempt, shareBase }: Pick<Profit, 'sectorExempt' | 'shareBase'>,
): Money => (sectorExempt.value.isZero() ? NIL : amount.times(sectorExempt.value).div(shareBase.value));

const categoryValues = ({ facts }: YearContext, category: string): Record<string, string> => ({
  category,
  name: facts.categories.get(category)?.name ?? '',
});

/** A line for each category that has entries, in the categories' own order. */
function byCategory(context: YearContext, measure: MeasureId, kind: LineKind): Figure[] {
  const { sheet, ledger, facts, year, span } = context;
  const lists = listsBy(ledger.groupsIn({ measure, ...span }), (group) => group.category ?? '');
  return [...facts.categories.keys()].flatMap((category) => {
    const groups = lists.get(category);
    const id = `profit/${year.id}/${measure}/${category}`;
    return groups
      ? [sheet.entries(id, kind, { measure, ...span, category }, categoryValues(context, category), groups)]
      : [];
  });
}

function adjustmentsOf({ sheet, facts, year }: YearContext, kind: Adjustment['kind']): Figure[] {
  return facts.adjustments
    .filter((adjustment) => adjustment.fiscalYearId === year.id && adjustment.kind === kind)
    .map(({ id, label, amount }) =>
      sheet.entered(
        `profit/${year.id}/adjustment/${id}`,
        kind === 'addBack' ? 'profit.ownAddBack' : 'profit.ownDeduction',
        amount,
        { type: 'adjustment', id },
        { name: label },
      ),
    );
}

function excessDonations({ sheet, facts, year, span, rules }: YearContext, accounting: Figure): Figure {
  const id = `profit/${year.id}`;
  const donations = sheet.entries(`${id}/donations`, 'profit.donations', { measure: 'donations', ...span });
  if (facts.company.entityType === 'individual')
    return sheet.sum(`${id}/excessDonations`, 'profit.personalDonations', [donations]);
  const rate = rules.cit.donationCap;
  const excess = atLeastNil(donations.value.minus(percentOf(atLeastNil(accounting.value), rate)));
  return sheet.worked(`${id}/excessDonations`, 'profit.excessDonations', excess, [donations, accounting], {
    rate,
  });
}

/** Refunds come off other turnover first, so exempt income is at most what is left of turnover. */
function sectorExemptIncome(context: YearContext, shareBase: Figure): Figure {
  const { sheet, year, span } = context;
  const id = `profit/${year.id}`;
  const earned = [...exemptCategories(context)].map(([category, to]) =>
    sheet.entries(
      `${id}/exempt/${category}`,
      'profit.exemptCategory',
      { measure: 'turnover', from: span.from, to, category },
      { ...categoryValues(context, category), to },
    ),
  );
  const total = sheet.sum(`${id}/sectorIncome`, 'profit.sectorIncome', earned);
  return sheet.worked(
    `${id}/sectorExempt`,
    'profit.sectorExempt',
    atLeastNil(lesserOf(total.value, shareBase.value)),
    [total, shareBase],
  );
}

/** From turnover to adjusted profit, which the Act calls assessable profit. */
export function profitForYear(context: YearContext, unclaimedVat: Figure): Profit {
  const { sheet, year, span } = context;
  const id = `profit/${year.id}`;
  const total = (name: 'dividends' | 'payroll' | 'vatNotCharged'): Figure =>
    sheet.entries(`${id}/${name}`, `profit.${name}`, { measure: name, ...span });

  const turnover = sheet.sum(
    `${id}/turnover`,
    'profit.turnover',
    byCategory(context, 'turnover', 'profit.income'),
  );
  const otherCosts = sheet.sum(`${id}/otherCosts`, 'profit.otherCosts', [
    ...byCategory(context, 'cost', 'profit.cost'),
    unclaimedVat,
  ]);
  const costs = [cogsForYear(context), otherCosts, total('payroll')];
  const accounting = sheet.sum(`${id}/accounting`, 'profit.accounting', [turnover, ...costs.map(less)]);

  const dividends = total('dividends');
  const shareBase = sheet.sum(`${id}/shareBase`, 'profit.shareBase', [turnover, less(dividends)]);
  const sectorExempt = sectorExemptIncome(context, shareBase);

  const disallowed = [
    ...byCategory(context, 'disallowed', 'profit.disallowed'),
    total('vatNotCharged'),
    excessDonations(context, accounting),
  ];
  const allowed = sheet.sum(`${id}/allowedCosts`, 'profit.allowedCosts', [...costs, ...disallowed.map(less)]);
  const exemptCosts = sheet.worked(
    `${id}/exemptCosts`,
    'profit.exemptCosts',
    exemptPartOf(allowed.value, { sectorExempt, shareBase }),
    [allowed, sectorExempt, shareBase],
  );

  const adjusted = sheet.sum(`${id}/adjusted`, 'profit.adjusted', [
    accounting,
    sheet.sum(`${id}/addBacks`, 'profit.addBacks', [
      ...disallowed,
      exemptCosts,
      ...adjustmentsOf(context, 'addBack'),
    ]),
    less(sheet.sum(`${id}/exemptIncome`, 'profit.exemptIncome', [dividends, sectorExempt])),
    ...adjustmentsOf(context, 'deduction').map(less),
  ]);
  return { turnover, dividends, accounting, adjusted, sectorExempt, shareBase };
}
