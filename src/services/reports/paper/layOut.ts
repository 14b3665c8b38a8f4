import type { Translate } from '../../../types/message';
import { type Column, isFigure, type Report, type ShownRow, shownTable } from '../model';
import {
  BODY_SIZE,
  CELL_PADDING,
  type ColumnSpan,
  columnWidths,
  isBold,
  measureColumns,
  sizeToFit,
} from './fitColumns';
import { type Band, type Box, heightOf, MARGIN, PageFlow } from './pageFlow';
import { A4, type Lettering, type Printout } from './printout';

/** A report turns sideways sooner than print a table smaller than this. */
const SMALLEST_UPRIGHT = 7.5;
const SMALL_PRINT: Lettering = { size: 7.5, ink: 'dimgray' };
const GAP = 14;
const MOST_ROWS_KEPT_TOGETHER = 13;
const INSET = BODY_SIZE * CELL_PADDING;

interface MeasuredTable {
  title: string;
  columns: Column[];
  rows: ShownRow[];
  spans: ColumnSpan[];
}

const across = (text: string, room: number, lettering: Lettering, inset = 0): Box[] => [
  { ...lettering, text, left: inset, width: room - 2 * inset },
];

function addHead(flow: PageFlow, report: Report, room: number, t: Translate): void {
  const { issuer, facts = [] } = report;
  const line = (text: string, lettering: Lettering): void =>
    flow.add({ boxes: across(text, room, lettering) });
  const quiet: Lettering = { size: BODY_SIZE, ink: 'dimgray' };
  line(issuer.name, { size: 15, bold: true });
  if (issuer.address) line(issuer.address.replace(/,?\s*[\r\n]+\s*/g, ', '), quiet);
  if (issuer.taxId) line(t('reports.page.taxId', { taxId: issuer.taxId }), quiet);
  flow.skip(GAP / 2);
  flow.add({ boxes: across(report.title, room, { size: 13, bold: true }), padding: 5, ruleAbove: 'black' });
  flow.skip(-4);
  line(t('reports.page.periodAndRules', { period: report.period, version: report.ruleVersion }), {
    size: BODY_SIZE,
  });

  if (facts.length > 0) flow.skip(GAP / 2);
  const half = room / 2;
  const labelWidth = 92;
  for (let index = 0; index < facts.length; index += 2) {
    const boxes = facts.slice(index, index + 2).flatMap(([label, value], side): Box[] => [
      { ...quiet, text: label, left: side * half, width: labelWidth - INSET },
      { size: BODY_SIZE, text: value, left: side * half + labelWidth, width: half - labelWidth - INSET },
    ]);
    flow.add({ boxes, padding: 1.5 });
  }

  const notices = [...(report.stamp ? [report.stamp] : []), ...report.warnings];
  if (notices.length > 0) flow.skip(GAP / 2);
  for (const notice of notices) {
    const lettering = notice === report.stamp ? { size: 11, bold: true } : { size: BODY_SIZE };
    flow.add({ boxes: across(notice, room, lettering, INSET), padding: 4, shade: 'whitesmoke' });
    flow.skip(2);
  }
}

/** Where a page has only a label and a figure, a detail's figure stands one column in, as in printed accounts. */
function inInnerColumn(boxes: Box[]): Box[] {
  const [label, figure] = boxes;
  if (!label || !figure || boxes.length > 2) return boxes;
  const shift = figure.width + GAP;
  return [
    { ...label, width: label.width - shift },
    { ...figure, left: figure.left - shift },
  ];
}

function addTable(
  flow: PageFlow,
  table: MeasuredTable,
  title: string | null,
  room: number,
  t: Translate,
): void {
  const size = sizeToFit(table.spans, room);
  const widths = columnWidths(table.spans, room, size);
  const inset = size * CELL_PADDING;
  const padding = size * 0.3;

  function boxesOf(texts: readonly string[], lettering: Lettering, indent = 0): Box[] {
    let left = 0;
    return table.columns.map((column, index) => {
      const [width = 0, text = '', shift] = [widths[index], texts[index], index === 0 ? indent : 0];
      left += width;
      const figures = isFigure(column.kind);
      return {
        ...lettering,
        figures,
        text,
        left: left - width + inset + shift,
        width: width - 2 * inset - shift,
      };
    });
  }

  function bandOf(row: ShownRow): Band {
    const lettering = { size, bold: isBold(row) };
    switch (row.style) {
      case 'heading':
        return { boxes: across(row.texts[0] ?? '', room, lettering, inset), padding };
      case 'detail':
        return {
          boxes: inInnerColumn(boxesOf(row.texts, { size, ink: 'dimgray' }, size)),
          padding,
          ruleBelow: 'lightgray',
        };
      case 'subtotal':
        return {
          boxes: boxesOf(row.texts, lettering),
          padding,
          ruleAbove: 'dimgray',
          ruleBelow: 'lightgray',
        };
      case 'total':
        return {
          boxes: boxesOf(row.texts, lettering),
          padding,
          shade: 'whitesmoke',
          ruleAbove: 'black',
          ruleBelow: 'black',
        };
      default:
        return { boxes: boxesOf(row.texts, lettering), padding, ruleBelow: 'lightgray' };
    }
  }

  const headings = table.columns.map((column) => column.heading);
  const head: Band[] = [
    ...(title === null ? [] : [{ boxes: across(title, room, { size: 10.5, bold: true }), padding: 3 }]),
    { boxes: boxesOf(headings, { size, bold: true }), padding, shade: 'whitesmoke', ruleBelow: 'dimgray' },
  ];
  // A short table moves whole to the next page, and no heading is left alone at the foot of one.
  const rowHeight = size * 2;
  const kept = table.rows.length <= MOST_ROWS_KEPT_TOGETHER ? table.rows.length + 1 : 4;
  flow.skip(GAP);
  flow.reserve(head.reduce((height, band) => height + heightOf(band), kept * rowHeight));
  head.forEach((band) => flow.add(band));
  flow.repeated = head;
  for (const row of table.rows) {
    if (row.style === 'heading') {
      flow.skip(size * 0.75);
      flow.reserve(3 * rowHeight);
    }
    flow.add(bandOf(row));
  }
  if (table.rows.length === 0) {
    flow.add({ boxes: across(t('reports.page.noRows'), room, { size, ink: 'dimgray' }, inset), padding });
  }
  flow.repeated = [];
}

/** Every page carries the business, the report, its period, the disclaimer and its number. */
export function layOut(report: Report, t: Translate): Printout {
  const tables = report.tables.map((table): MeasuredTable => {
    const { columns, rows } = shownTable(table);
    return { title: table.title, columns, rows, spans: measureColumns(columns, rows) };
  });
  const upright = tables.every(({ spans }) => sizeToFit(spans, A4.short - 2 * MARGIN) >= SMALLEST_UPRIGHT);
  const [width, height] = upright ? [A4.short, A4.long] : [A4.long, A4.short];
  const room = width - 2 * MARGIN;

  const numberWidth = 80;
  const footerOf = (page: number, pages: number): Band => ({
    boxes: [
      { ...SMALL_PRINT, text: t('disclaimer.short'), left: 0, width: room - numberWidth },
      {
        ...SMALL_PRINT,
        text: t('reports.page.number', { page, pages }),
        figures: true,
        left: room - numberWidth,
        width: numberWidth,
      },
    ],
    padding: 4,
    ruleAbove: 'lightgray',
  });
  const footerTop = height - MARGIN + 6 - heightOf(footerOf(1, 1));
  const running = [report.stamp, report.issuer.name, report.title, report.period, report.ruleVersion];
  const flow = new PageFlow(room, footerTop - GAP / 2, {
    boxes: across(running.filter(Boolean).join(' · ').replace(/\s+/g, ' '), room, SMALL_PRINT),
    padding: 4,
  });

  addHead(flow, report, room, t);
  for (const table of tables)
    addTable(flow, table, table.title === report.title ? null : table.title, room, t);
  flow.skip(GAP / 2);
  for (const note of report.footnotes)
    flow.add({ boxes: across(note, room, { size: 8, ink: 'dimgray' }), padding: 2 });
  flow.addFooters(footerOf, footerTop);
  return { title: `${report.title}, ${report.period}`, width, height, pages: flow.pages };
}
