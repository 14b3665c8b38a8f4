import type { MessageKey } from '../../types/message';
import type { YearFigures } from '../../types/yearFigures';
import type { Month } from '../../utils/dates';
import { type LayoutSection, rowsOf, shortened } from './layoutRows';
import { lineOf } from './lines';

/** Which lines each computation shows, and in what order. Screens and reports both draw these. */

export type { LayoutRow, LayoutSection } from './layoutRows';

/** Turnover down to accounting profit. */
export function profitLayout(figures: YearFigures): LayoutSection {
  const { details, optional, total } = rowsOf(figures);
  const id = `profit/${figures.yearId}`;
  const rows = [
    details(`${id}/turnover`),
    details(`-${id}/cogs`),
    details(`-${id}/otherCosts`),
    optional(`-${id}/payroll`),
    total(`${id}/accounting`),
  ];
  return { title: 'lines.sections.profit', rows: rows.flat() };
}

function adjustedProfitLayout(figures: YearFigures): LayoutSection {
  const { item, details, optional, subtotal } = rowsOf(figures);
  const id = `profit/${figures.yearId}`;
  const ownDeductions = (lineOf(figures, `${id}/adjusted`).sum ?? []).filter((term) =>
    term.includes('/adjustment/'),
  );
  const exempt = optional(`-${id}/exemptIncome`).length > 0 ? details(`-${id}/exemptIncome`) : [];
  const rows = [
    item(`${id}/accounting`),
    details(`${id}/addBacks`),
    exempt,
    ...ownDeductions.map(item),
    subtotal(`${id}/adjusted`),
  ];
  return { title: 'lines.sections.adjusted', rows: rows.flat() };
}

/** Allowances stand above loss relief, though the amounts are the Act's, where losses are used first. */
export function citLayout(figures: YearFigures): LayoutSection[] {
  const { item, optional, subtotal, total } = rowsOf(figures);
  const { yearId } = figures;
  const [id, relief] = [`cit/${yearId}`, `relief/${yearId}`];
  const taxable = [
    item(`profit/${yearId}/adjusted`),
    optional(`${relief}/lossArising`),
    optional(`cgt/${yearId}/chargeableGains`),
    item(`-${relief}/allowanceUsed`),
    item(`-${relief}/lossUsed`),
    subtotal(`${id}/taxableProfit`),
  ];
  return [
    adjustedProfitLayout(figures),
    { title: 'lines.sections.taxable', rows: taxable.flat() },
    {
      title: 'lines.sections.tax',
      rows: [item(`${id}/tax`), item(`${id}/levy`), item(`-${id}/whtUsed`), total(`${id}/payable`)].flat(),
    },
  ];
}

export function sizeLayout(figures: YearFigures): LayoutSection {
  const { item } = rowsOf(figures);
  return {
    title: 'lines.sections.size',
    rows: [item(`size/${figures.yearId}/turnover`), item(`size/${figures.yearId}/fixedAssets`)].flat(),
  };
}

export function etrLayout(figures: YearFigures): LayoutSection {
  const { item } = rowsOf(figures);
  const ids = ['netIncome', 'taxes', 'etrShortfall'].map((name) => `cit/${figures.yearId}/${name}`);
  return { title: 'lines.sections.etr', rows: ids.filter((id) => id in figures.lines).flatMap(item) };
}

export function pitLayout(
  figures: YearFigures,
): Record<'business' | 'income' | 'bands' | 'payable', LayoutSection> {
  const { item, optional, details, terms, memo, subtotal, total } = rowsOf(figures);
  const id = `pit/${figures.yearId}`;
  const income = [
    terms(`${id}/remainder`),
    optional(`-relief/${figures.yearId}/allowanceUsed`),
    subtotal(`${id}/totalIncome`),
    details(`-${id}/deductions`),
    subtotal(`${id}/chargeableIncome`),
  ];
  const payable = [
    item(`${id}/tax`),
    optional(`-${id}/payeUsed`),
    item(`-${id}/whtUsed`),
    total(`${id}/payable`),
    memo(`${id}/payeOverpaid`),
  ];
  return {
    business: adjustedProfitLayout(figures),
    income: { title: 'lines.sections.income', rows: income.flat() },
    bands: {
      title: 'lines.sections.bands',
      rows: [...(lineOf(figures, `${id}/tax`).sum ?? []).flatMap(item), ...subtotal(`${id}/tax`)],
    },
    payable: { title: 'lines.sections.tax', rows: payable.flat() },
  };
}

/** A section for each disposal, then the year's gains and the tax on them. */
export function cgtLayout(figures: YearFigures): { disposals: LayoutSection[]; summary: LayoutSection[] } {
  const { item, optional, subtotal, total } = rowsOf(figures);
  const id = `cgt/${figures.yearId}`;
  const disposals = (lineOf(figures, `${id}/netGains`).sum ?? []).map((taxed): LayoutSection => {
    const asset = taxed.replace(/\/taxedGain$/, '');
    const rows = [
      item(`${asset}/proceeds`),
      optional(`-${asset}/sellingCosts`),
      shortened(item(`-${asset}/taxCost`), 'tax.cgt.taxCost'),
      subtotal(`${asset}/gain`),
      item(`-${asset}/exempt`),
      shortened(total(taxed), 'tax.cgt.counts'),
    ];
    return { title: 'lines.sections.disposal', values: lineOf(figures, taxed).values, rows: rows.flat() };
  });
  const gains = [
    item(`${id}/netGains`),
    optional(`${id}/lossArising`),
    optional(`-${id}/lossAgainstGains`),
    subtotal(`${id}/chargeableGains`),
  ];
  const tax = [
    item(`${figures.incomeTax}/${figures.yearId}/tax`),
    item(`-${id}/taxWithout`),
    total(`${id}/tax`),
  ];
  return {
    disposals,
    summary: [
      { title: 'lines.sections.gains', rows: gains.flat() },
      { title: 'lines.sections.gainsTax', rows: tax.flat() },
    ],
  };
}

export function vatLayout(figures: YearFigures, month: Month): LayoutSection[] {
  const { item, optional, memo, subtotal, total } = rowsOf(figures);
  const id = `vat/${month}`;
  const sales = [
    item(`${id}/standard`),
    item(`${id}/zero`),
    item(`${id}/exempt`),
    optional(`${id}/outside`),
    optional(`${id}/assetSales`),
  ];
  const input = [
    item(`${id}/goods`),
    item(`${id}/services`),
    item(`${id}/assets`),
    shortened(optional(`-${id}/unclaimed`), 'tax.vat.unclaimed'),
    subtotal(`${id}/input`),
    memo(`${id}/forExempt`),
  ];
  const net = [
    item(`${id}/output`),
    optional(`-${id}/withheld`),
    item(`-${id}/input`),
    item(`-${id}/creditBroughtForward`),
    subtotal(`${id}/net`),
    shortened(total(`${id}/payable`), 'tax.vat.columns.payable'),
    memo(`${id}/creditCarried`),
  ];
  return [
    { title: 'lines.sections.sales', rows: sales.flat() },
    { title: 'lines.sections.inputVat', rows: input.flat() },
    { title: 'lines.sections.netVat', rows: net.flat() },
  ];
}

/** How a month's shared input VAT was divided. Null where no sales were exempt, since all of it is then claimed. */
export function apportionmentLayout(figures: YearFigures, month: Month): LayoutSection | null {
  const { item, optional, subtotal } = rowsOf(figures);
  const id = `vat/${month}`;
  const [shared, exempt] = [optional(`${id}/shared`), optional(`${id}/exemptSales`)];
  if (shared.length === 0 || exempt.length === 0) return null;
  const rows = [item(`${id}/taxableSales`), exempt, shared, subtotal(`${id}/apportioned`)];
  return { title: 'tax.vat.apportionment', rows: rows.flat() };
}

/** One WHT register's months that have something in them. */
export function whtLayout(figures: YearFigures, register: 'suffered' | 'federal' | 'state'): LayoutSection {
  const { optional, memo, total } = rowsOf(figures);
  const months = figures.months.flatMap(({ month }) => optional(`wht/${month}/${register}`));
  const final = register === 'suffered' ? memo(`wht/${figures.yearId}/final`) : [];
  return { title: 'tax.byMonth', rows: [...months, ...total(`wht/${figures.yearId}/${register}`), ...final] };
}

/** The employer's PAYE for the year, by month and by state. */
export function payeLayout(figures: YearFigures): LayoutSection[] {
  const { item, total } = rowsOf(figures);
  const section = (title: MessageKey, id: string): LayoutSection => ({
    title,
    rows: [...(lineOf(figures, id).sum ?? []).flatMap(item), ...total(id)],
  });
  return [
    section('lines.sections.payeByMonth', `paye/${figures.yearId}/total`),
    section('lines.sections.payeByState', `paye/${figures.yearId}/byState`),
  ];
}

/** Brought forward, arising, used and carried, for each balance that outlives a year. */
export function movementLayouts(
  figures: YearFigures,
): Record<'losses' | 'allowances' | 'capitalLosses' | 'whtCredit', LayoutSection> {
  const { item, subtotal } = rowsOf(figures);
  const { yearId, incomeTax } = figures;
  const movement = (title: MessageKey, stem: string, arising: string): LayoutSection => ({
    title,
    rows: [
      shortened(item(`${stem}BroughtForward`), 'tax.movement.broughtForward'),
      shortened(item(arising), 'tax.movement.arising'),
      shortened(item(`-${stem}Used`), 'tax.movement.used'),
      shortened(subtotal(`${stem}Carried`), 'tax.movement.carried'),
    ].flat(),
  });
  return {
    losses: movement('lines.sections.losses', `relief/${yearId}/loss`, `relief/${yearId}/lossArising`),
    allowances: movement(
      'lines.sections.allowances',
      `relief/${yearId}/allowance`,
      `relief/${yearId}/allowanceForYear`,
    ),
    capitalLosses: movement(
      'lines.sections.capitalLosses',
      `cgt/${yearId}/loss`,
      `cgt/${yearId}/lossArising`,
    ),
    whtCredit: movement('lines.sections.whtCredit', `${incomeTax}/${yearId}/wht`, `wht/${yearId}/suffered`),
  };
}
