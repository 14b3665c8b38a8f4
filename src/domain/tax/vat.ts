import type { MeasureId } from '../../types/yearFigures';
import { type Month, monthOf, shiftMonth } from '../../utils/dates';
import { atLeastNil, NIL } from '../../utils/money';
import { ACT_START } from '../rules/defaults';
import { monthsOfYear } from '../years';
import { broughtForward, type YearContext } from './context';
import type { LineKind } from './lineKinds';
import { type Figure, less } from './worksheet';

type VatKind = LineKind & `vat.${string}`;
const idOf = (period: string, kind: VatKind): string => `vat/${period}/${kind.slice('vat.'.length)}`;

/** The input VAT that may be claimed: all of it, unless some of the last twelve months' sales were exempt. */
function inputVat(
  { sheet }: YearContext,
  month: Month,
  total: (kind: VatKind, measure: MeasureId) => Figure,
): Figure {
  const window = { from: shiftMonth(month, -11), to: month };
  const taxable = sheet.entries(
    idOf(month, 'vat.taxableSales'),
    'vat.taxableSales',
    { measure: 'salesTaxable', ...window },
    window,
  );
  const exempt = sheet.entries(
    idOf(month, 'vat.exemptSales'),
    'vat.exemptSales',
    { measure: 'salesExempt', ...window },
    window,
  );
  const shared = total('vat.shared', 'vatShared');
  const taxableSales = atLeastNil(taxable.value);
  const claimed = exempt.value.gt(0)
    ? shared.value.times(taxableSales).div(taxableSales.plus(exempt.value))
    : shared.value;
  const apportioned = sheet.worked(idOf(month, 'vat.apportioned'), 'vat.apportioned', claimed, [
    shared,
    taxable,
    exempt,
  ]);
  total('vat.forExempt', 'vatForExempt');
  return sheet.sum(
    idOf(month, 'vat.input'),
    'vat.input',
    [total('vat.forTaxable', 'vatForTaxable'), apportioned],
    { month },
  );
}

function vatMonth(
  context: YearContext,
  month: Month,
  credit: Figure,
): Record<'output' | 'input' | 'unclaimed' | 'payable' | 'carried', Figure> {
  const { sheet } = context;
  const total = (kind: VatKind, measure: MeasureId): Figure =>
    sheet.entries(idOf(month, kind), kind, { measure, from: month, to: month }, { month });
  const sum = (kind: VatKind, terms: Figure[]): Figure =>
    sheet.sum(idOf(month, kind), kind, terms, { month });

  total('vat.standard', 'salesStandard');
  total('vat.zero', 'salesZero');
  total('vat.exempt', 'salesExempt');
  total('vat.outside', 'salesOutside');
  total('vat.assetSales', 'assetSales');
  const output = total('vat.output', 'vatOutput');
  const claimable = sum('vat.claimable', [
    total('vat.goods', 'vatOnGoods'),
    total('vat.services', 'vatOnServices'),
    total('vat.assets', 'vatOnAssets'),
  ]);
  const input = inputVat(context, month, total);
  const net = sum('vat.net', [output, less(total('vat.withheld', 'vatWithheld')), less(input), less(credit)]);
  return {
    output,
    input,
    unclaimed: sum('vat.unclaimed', [claimable, less(input)]),
    payable: sheet.worked(idOf(month, 'vat.payable'), 'vat.payable', atLeastNil(net.value), [net], { month }),
    carried: sheet.worked(
      idOf(month, 'vat.creditCarried'),
      'vat.creditCarried',
      atLeastNil(net.value.neg()),
      [net],
      { month },
    ),
  };
}

function creditBroughtInto(context: YearContext, month: Month, carried: Figure | undefined): Figure {
  const id = idOf(month, 'vat.creditBroughtForward');
  if (!carried) {
    return broughtForward(context, {
      id,
      kind: 'vat.creditBroughtForward',
      carried: () => idOf(shiftMonth(month, -1), 'vat.creditCarried'),
      opening: 'vatCredit',
    });
  }
  return month === monthOf(ACT_START)
    ? context.sheet.worked(id, 'vat.oldLawCredit', NIL, [carried])
    : context.sheet.sum(id, 'vat.creditBroughtForward', [carried]);
}

/** Works out each month's return. Returns the year's input VAT that could not be claimed, which is a cost. */
export function vatForYear(context: YearContext): Figure {
  const { sheet, year } = context;
  const months: ReturnType<typeof vatMonth>[] = [];
  for (const month of monthsOfYear(year)) {
    months.push(vatMonth(context, month, creditBroughtInto(context, month, months.at(-1)?.carried)));
  }
  sheet.sum(
    `vat/${year.id}/output`,
    'vat.yearOutput',
    months.map((month) => month.output),
  );
  sheet.sum(
    `vat/${year.id}/input`,
    'vat.yearInput',
    months.map((month) => month.input),
  );
  sheet.sum(
    `vat/${year.id}/payable`,
    'vat.yearPayable',
    months.map((month) => month.payable),
  );
  return sheet.sum(
    `profit/${year.id}/unclaimedVat`,
    'profit.unclaimedVat',
    months.map((month) => month.unclaimed),
  );
}
