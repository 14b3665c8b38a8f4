import {
  cgtLayout,
  citLayout,
  etrLayout,
  movementLayouts,
  pitLayout,
  profitLayout,
  sizeLayout,
} from '../../../domain/tax/layouts';
import { Refusal } from '../../../types/message';
import type { SizeTest } from '../../../types/yearFigures';
import { money } from '../../../utils/money';
import { rowCountOf, type Table } from '../model';
import { type ReportBody, titleOf } from '../source';
import { type SpanSource, spanReport } from '../spanReport';
import { type StatementLine, type StatementSection, statementTable } from '../statement';
import { notesOfKind, sectionOf, warningsOn } from './engineLines';
import { allowanceTable, gainsTable } from './schedules';

function profitTable({ figures, t }: SpanSource): Table {
  // These are the books' own figures, so no section of the Act is cited.
  const lines = sectionOf(profitLayout(figures), t).lines.map(({ law: _law, ...line }) => line);
  return statementTable(t('reports.name.profit-and-loss'), [{ lines }], t);
}

export const profitAndLoss = spanReport((source) => ({
  tables: [profitTable(source)],
  warnings: notesOfKind(source, 'uncategorised', 'stockUncounted'),
  footnotes: [source.t('reports.tax.profitBasis'), source.t('reports.note.rounding')],
}));

const rateLine = (label: string, rate: string | null): StatementLine[] =>
  rate === null ? [] : [{ label, amount: { kind: 'rate', value: money(rate).toDP(2).toFixed() } }];

/** An income tax's own sections, then the schedules that support them. Schedules with nothing in them are left out. */
function computation(source: SpanSource, sections: readonly StatementSection[]): ReportBody {
  const { figures, t } = source;
  const supporting = [...cgtLayout(figures).summary.slice(0, 1), ...Object.values(movementLayouts(figures))]
    .filter(({ rows }) => rows.some(({ amount }) => !money(amount).isZero()))
    .map((section) => sectionOf(section, t));
  const schedules = [allowanceTable(source, { brief: true }), gainsTable(source, { brief: true })];
  return {
    tables: [
      statementTable(titleOf(source), [...sections, ...supporting], t),
      profitTable(source),
      ...schedules.filter((table) => rowCountOf(table) > 0),
    ],
    warnings: warningsOn(source, figures.incomeTax),
    footnotes: [t('reports.tax.beforePayments'), t('reports.note.rounding'), t('reports.tax.acts')],
  };
}

function sizeSection({ figures, t }: SpanSource, test: SizeTest): StatementSection {
  const { title, lines } = sectionOf(sizeLayout(figures), t);
  const bases = [
    { from: test.turnoverFrom, limit: test.turnoverLimit },
    { from: test.assetsFrom, limit: test.assetsLimit },
  ];
  const tested = lines.map((line, index) => {
    const basis = bases[index];
    return basis ? { ...line, label: t(`reports.tax.tested.${basis.from}`, { limit: basis.limit }) } : line;
  });
  const verdict: StatementLine = {
    label: t(test.barredAsProfessional ? 'reports.tax.smallBarred' : 'reports.tax.small'),
    amount: { kind: 'text', value: t(test.small ? 'common.yes' : 'common.no') },
    style: 'subtotal',
  };
  return { title, lines: [...tested, verdict] };
}

export const companyTax = spanReport((source) => {
  const { figures, t } = source;
  if (!figures.sizeTest) throw new Refusal('reports.fault.otherTax');
  const etr = sectionOf(etrLayout(figures), t);
  return computation(source, [
    ...citLayout(figures).map((section) => sectionOf(section, t)),
    sizeSection(source, figures.sizeTest),
    { ...etr, lines: [...etr.lines, ...rateLine(t('lines.sections.etr'), figures.effectiveRate)] },
  ]);
});

export const personalTax = spanReport((source) => {
  const { figures, t } = source;
  if (figures.incomeTax !== 'pit') throw new Refusal('reports.fault.otherTax');
  const rates = [
    ...rateLine(t('lines.sections.etr'), figures.effectiveRate),
    ...rateLine(t('reports.tax.marginalRate'), figures.marginalRate),
  ];
  return computation(source, [
    ...Object.values(pitLayout(figures)).map((section) => sectionOf(section, t)),
    { title: t('reports.tax.rates'), lines: rates },
  ]);
});
