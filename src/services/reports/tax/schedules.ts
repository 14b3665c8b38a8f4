import { assetClassName } from '../../../domain/assets';
import { cgtLayout, movementLayouts } from '../../../domain/tax/layouts';
import { lineLabel, lineOf } from '../../../domain/tax/lines';
import type { Asset } from '../../../types/asset';
import type { Line } from '../../../types/yearFigures';
import { money } from '../../../utils/money';
import type { Cell, CellKind, Table } from '../model';
import { type SpanSource, spanReport } from '../spanReport';
import { statementTable } from '../statement';
import { type ColumnOf, columnOf, firstRowsOf, SHEET_ONLY, tableOf, withTotals } from '../tables';
import { lineColumn, notesOfKind, sectionOf, warningsOn } from './engineLines';

/** In these tables a row is the stem of its lines' ids. */

const scheduleOf = (
  { t, rowLimit }: SpanSource,
  title: string,
  columns: ColumnOf<string>[],
  stems: string[],
): Table => firstRowsOf(withTotals(tableOf(title, columns, stems), t('common.total')), rowLimit);

function assetColumns({
  figures,
  facts,
  t,
}: SpanSource): Record<'name' | 'class' | 'acquired' | 'cost', ColumnOf<string>> {
  const assets = new Map(facts.assets.map((asset) => [`asset/${figures.yearId}/${asset.id}`, asset]));
  const column = (heading: string, kind: CellKind, read: (asset: Asset) => Cell): ColumnOf<string> =>
    columnOf(heading, kind, (stem) => {
      const asset = assets.get(stem);
      return asset ? read(asset) : null;
    });
  return {
    // The line's own copy, which a closed year keeps.
    name: columnOf(
      t('reports.column.asset'),
      'text',
      (stem) => lineOf(figures, `${stem}/taxCost`).values?.name ?? null,
    ),
    class: column(t('reports.column.assetClass'), 'text', (asset) => assetClassName(asset.assetClass, t)),
    acquired: column(t('reports.column.acquired'), 'day', (asset) => asset.acquiredOn),
    cost: column(t('reports.column.cost'), 'amount', (asset) => asset.cost),
  };
}

export function allowanceTable(source: SpanSource, { brief = false } = {}): Table {
  const { figures, t } = source;
  const asset = assetColumns(source);
  const line = (stem: string, name: string): Line => lineOf(figures, `${stem}/${name}`);
  const taxCostIf = (heading: string, applies: (stem: string) => boolean): ColumnOf<string> =>
    columnOf(heading, 'amount', (stem) => (applies(stem) ? line(stem, 'taxCost').amount : null));
  const isNew = (stem: string): boolean => line(stem, 'taxCost').kind === 'asset.cost';
  const columns = [
    asset.name,
    ...[asset.class, asset.acquired, asset.cost].map((column) => ({ ...column, sheetOnly: brief })),
    columnOf<string>(
      t('reports.column.rate'),
      'rate',
      (stem) => line(stem, 'allowance').values?.rate ?? null,
    ),
    taxCostIf(t('reports.column.openingWdv'), (stem) => !isNew(stem)),
    taxCostIf(t('reports.column.additions'), isNew),
    taxCostIf(t('reports.column.soldWdv'), (stem) => line(stem, 'taxWdv').kind === 'asset.soldWdv'),
    lineColumn(source, t('reports.column.allowance'), 'allowance'),
    lineColumn(source, t('reports.column.closingWdv'), 'taxWdv'),
  ];
  const stems = figures.assetIds.map((id) => `asset/${figures.yearId}/${id}`);
  return scheduleOf(source, t('reports.name.capital-allowances'), columns, stems);
}

export const capitalAllowances = spanReport((source) => {
  const { figures, t } = source;
  const lost = lineOf(figures, `relief/${figures.yearId}/allowanceExempt`).amount;
  const { lines } = sectionOf(movementLayouts(figures).allowances, t);
  return {
    tables: [allowanceTable(source), statementTable(t('reports.table.allowancesUsed'), [{ lines }], t)],
    warnings: notesOfKind(source, 'beganUnderOldLaw', 'openingMissing', 'capexNotRegistered'),
    footnotes: [
      ...(money(lost).isZero() ? [] : [t('reports.tax.allowanceLost', { amount: lost })]),
      t('reports.note.rounding'),
    ],
  };
});

export function gainsTable(source: SpanSource, { brief = false } = {}): Table {
  const { figures, t } = source;
  const asset = assetColumns(source);
  const columns = [
    asset.name,
    ...[asset.class, asset.acquired].map((column) => ({ ...column, ...SHEET_ONLY })),
    columnOf<string>(
      t('reports.column.soldOn'),
      'day',
      (stem) => lineOf(figures, `${stem}/gain`).values?.date ?? null,
    ),
    lineColumn(source, t('lines.gain.proceeds.label'), 'proceeds'),
    lineColumn(source, t('lines.gain.sellingCosts.label'), 'sellingCosts'),
    lineColumn(source, t('reports.column.taxCost'), 'taxCost'),
    { ...lineColumn(source, t('lines.gain.gain.label'), 'gain'), sheetOnly: brief },
    lineColumn(source, t('lines.exemption.none.label'), 'exempt'),
    lineColumn(source, t('reports.column.taxedGain'), 'taxedGain'),
    columnOf<string>(
      t('reports.column.note'),
      'text',
      (stem) => {
        const exemption = lineOf(figures, `${stem}/exempt`);
        return exemption.kind === 'exemption.none' ? null : lineLabel(exemption, t);
      },
      { sheetOnly: brief },
    ),
  ];
  const stems = (lineOf(figures, `cgt/${figures.yearId}/netGains`).sum ?? []).map((id) =>
    id.replace(/\/taxedGain$/, ''),
  );
  return scheduleOf(source, t('reports.name.capital-gains'), columns, stems);
}

export const capitalGains = spanReport((source) => {
  const { figures, t } = source;
  const sections = [...cgtLayout(figures).summary, movementLayouts(figures).capitalLosses];
  return {
    tables: [
      gainsTable(source),
      statementTable(
        t('lines.sections.gainsTax'),
        sections.map((section) => sectionOf(section, t)),
        t,
      ),
    ],
    warnings: warningsOn(source, 'cgt'),
    footnotes: [t('reports.tax.gainsIncluded'), t('reports.note.rounding')],
  };
});

const STOCK_PARTS = ['opening', 'purchases', 'closing'] as const;

export const inventorySchedule = spanReport((source) => {
  const { figures, facts, t } = source;
  // An item that was added after the year closed has no lines in it.
  const stems = facts.items
    .map((item) => `stock/${figures.yearId}/${item.id}`)
    .filter((stem) =>
      STOCK_PARTS.some((part) => !money(figures.lines[`${stem}/${part}`]?.amount ?? '0').isZero()),
    );
  const closing = (stem: string): Line => lineOf(figures, `${stem}/closing`);
  const columns = [
    columnOf<string>(
      t('reports.column.item'),
      'text',
      (stem) => closing(stem).values?.item || t('lines.generalStock'),
    ),
    ...STOCK_PARTS.map((part) => lineColumn(source, t(`lines.stock.${part}.label`), part)),
    lineColumn(source, t('lines.profit.cogs.label'), 'cogs'),
    columnOf<string>(t('reports.column.counted'), 'text', (stem) =>
      t(closing(stem).kind === 'stock.itemUncounted' ? 'reports.tax.notCounted' : 'common.yes'),
    ),
  ];
  return {
    tables: [scheduleOf(source, t('reports.name.inventory'), columns, stems)],
    warnings: notesOfKind(source, 'stockUncounted'),
    footnotes: [t('reports.tax.cogsBasis')],
  };
});
