import { columnLetters } from '../../../domain/import/cells';
import { serialOfDay } from '../../../domain/import/dateCell';
import {
  type Cell,
  cellText,
  type Column,
  dataRowsOf,
  kindOf,
  looksLikeFormula,
  type Row,
  type Table,
  valueOf,
} from '../model';
import { amountText, escapeMarkup, inBatches } from './shared';

export const XML_HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SHEET_NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';

/** Each is a cell format's attributes and alignment. Formats 4 and 49 are built in: `#,##0.00` and text. */
const FORMATS = {
  number: ['numFmtId="0"', ''],
  text: ['numFmtId="49"', ''],
  // The spreadsheet's own guard: an apostrophe that shows only while the cell is edited.
  guarded: ['numFmtId="49" quotePrefix="1"', ''],
  wrapped: ['numFmtId="49" quotePrefix="1"', 'wrapText="1"'],
  amount: ['numFmtId="4"', ''],
  longAmount: ['numFmtId="49"', 'horizontal="right"'],
  day: ['numFmtId="164"', 'horizontal="left"'],
} as const;
type Format = keyof typeof FORMATS;
const FORMAT_NAMES = Object.keys(FORMATS) as Format[];

const styleOf = (format: Format, bold: boolean): number => FORMAT_NAMES.indexOf(format) * 2 + Number(bold);

const cellFormats = Object.values(FORMATS).flatMap(([attributes, alignment]) =>
  [0, 1].map(
    (font) =>
      `<xf ${attributes} fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment vertical="top" ${alignment}/></xf>`,
  ),
);

export const STYLES = `${XML_HEAD}<styleSheet ${SHEET_NAMESPACE}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${cellFormats.length}">${cellFormats.join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** The workbook's texts, each with the number by which cells point at it. */
export type SharedTexts = Map<string, number>;

/** XML cannot hold control characters, so the format spells them `_x0007_`, and escapes text that reads so. */
export const textXml = (text: string): string =>
  escapeMarkup(text)
    .replace(
      /_(?=x[\da-f]{4}_)|(?![\t\n\r\x7F-\x9F])[\p{Cc}\uFFFE\uFFFF]/giu,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replaceAll('\r', '&#13;');

/** A spreadsheet keeps fifteen digits of a number. */
const MOST_DIGITS = 15;
const isTooLongForNumber = (amount: string): boolean =>
  amount.length > MOST_DIGITS + 1 && amount.replace(/\D/g, '').length > MOST_DIGITS;

/** Spreadsheets disagree about the days before this one. */
const FIRST_SERIAL_DAY = '1900-03-01';

const WIDEST_COLUMN = 70;
const ROWS_TO_MEASURE = 200;

function widthOf(column: Column, index: number, rows: readonly Row[]): number {
  const lengths = rows.map(({ cells }) => cellText(cells[index], column).length);
  // A number that is wider than its column shows as ####, and the widest may lie past the rows measured.
  const least = column.kind === 'amount' ? 18 : 0;
  return Math.min(WIDEST_COLUMN, Math.max(least, column.heading.length, ...lengths) + 3);
}

/** Writes a table as a worksheet, piece by piece. Returns whether any amount had to be kept as text. */
export async function writeSheet(
  table: Table,
  texts: SharedTexts,
  emit: (xml: string) => void,
): Promise<boolean> {
  const { columns } = table;
  const names = columns.map((_, index) => columnLetters(index));
  let hasLongAmount = false;

  function textCell(text: string, format: Format, bold: boolean): string {
    if (!texts.has(text)) texts.set(text, texts.size);
    return `s="${styleOf(format, bold)}" t="s"><v>${texts.get(text)}`;
  }

  function content(value: string, cell: Cell | undefined, column: Column, bold: boolean): string {
    const kind = kindOf(cell, column);
    if (kind === 'amount') {
      const amount = amountText(value);
      if (!isTooLongForNumber(amount)) return `s="${styleOf('amount', bold)}"><v>${amount}`;
      hasLongAmount = true;
      return textCell(amount, 'longAmount', bold);
    }
    if (kind === 'rate' || kind === 'count') return `s="${styleOf('number', bold)}"><v>${value}`;
    if (kind === 'day' && value >= FIRST_SERIAL_DAY) {
      return `s="${styleOf('day', bold)}"><v>${serialOfDay(value)}`;
    }
    if (value.length > WIDEST_COLUMN || value.includes('\n')) return textCell(value, 'wrapped', bold);
    return textCell(value, looksLikeFormula(value) ? 'guarded' : 'text', bold);
  }

  function rowXml({ cells, style }: Row, number: number): string {
    const bold = style !== undefined && style !== 'detail';
    const filled = columns.map((column, index) => {
      const value = valueOf(cells[index]);
      return value
        ? `<c r="${names[index]}${number}" ${content(value, cells[index], column, bold)}</v></c>`
        : '';
    });
    return `<row r="${number}">${filled.join('')}</row>`;
  }

  const rows = dataRowsOf(table);
  const measured = rows.slice(0, ROWS_TO_MEASURE);
  const widths = columns.map(
    (column, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${widthOf(column, index, measured)}" customWidth="1"/>`,
  );
  const headings = columns.map(({ heading }): Cell => ({ kind: 'text', value: heading }));
  emit(
    `${XML_HEAD}<worksheet ${SHEET_NAMESPACE}><dimension ref="A1:${names.at(-1)}${rows.length + 1}"/>` +
      '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
      `<cols>${widths.join('')}</cols><sheetData>${rowXml({ cells: headings, style: 'heading' }, 1)}`,
  );
  await inBatches(rows, (batch, start) =>
    emit(batch.map((row, index) => rowXml(row, start + index + 2)).join('')),
  );
  emit('</sheetData></worksheet>');
  return hasLongAmount;
}
