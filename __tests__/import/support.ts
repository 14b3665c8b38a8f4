import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { columnLetters } from '../../src/domain/import/cells';
import { inEnglish } from '../../src/i18n';
import type { Books } from '../../src/services/books/books';
import { runImport } from '../../src/services/import/imports';
import { type Decisions, lineSetsOf, NO_DECISIONS, type StatementPlan } from '../../src/services/import/plan';
import { previewImport } from '../../src/services/import/preview';
import { readTables } from '../../src/services/import/readTables';
import { readStatement } from '../../src/services/import/statement/readStatement';
import type { ReadingChoices, Statement } from '../../src/services/import/statement/types';
import { type Label, NO_LABEL } from '../../src/types/import';
import { reasonFor } from '../../src/types/message';
import { amountOfKobo } from '../../src/utils/money';

export type File = string | Uint8Array;
export type Rows = (string | number)[][];

export const sample = (name: string) => readFileSync(join(__dirname, '../fixtures/statements', name));
export const bytesOf = (file: File) => (typeof file === 'string' ? strToU8(file) : file);

export const csv = (rows: Rows, separator = ',') =>
  rows
    .map((cells) =>
      cells
        .map((cell) => (/[",;\n]/.test(`${cell}`) ? `"${`${cell}`.replace(/"/g, '""')}"` : cell))
        .join(separator),
    )
    .join('\r\n');

function sheetXml(rows: Rows) {
  const cellXml = (cell: string | number, place: string) =>
    typeof cell === 'number'
      ? `<c r="${place}"><v>${cell}</v></c>`
      : cell && `<c r="${place}" t="inlineStr"><is><t>${cell.replace(/&/g, '&amp;')}</t></is></c>`;
  const body = rows.map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((cell, at) => cellXml(cell, `${columnLetters(at)}${row + 1}`)).join('')}</row>`,
  );
  return `<worksheet><sheetData>${body.join('')}</sheetData></worksheet>`;
}

/** A workbook whose sheets' XML can be spoiled on the way. */
export function xlsx(sheets: Record<string, Rows>, spoil = (xml: string) => xml) {
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="r"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, at) => `<Relationship Id="s${at}" Type="${type}" Target="worksheets/${at}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf/></cellXfs></styleSheet>',
  };
  names.forEach((name, at) => (parts[`xl/worksheets/${at}.xml`] = spoil(sheetXml(sheets[name]!))));
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}

export const read = async (file: File, choices?: ReadingChoices) =>
  readStatement(await readTables(bytesOf(file)), choices);

export const movesOf = ({ lines }: Statement) => lines.map(({ day, cash }) => `${day} ${amountOfKobo(cash)}`);

export const problemsOf = ({ skipped }: Pick<Statement, 'skipped'>) =>
  skipped
    .filter(({ isProblem }) => isProblem)
    .map(({ row, reason }) => `${row}: ${inEnglish(reason.key, reason.values)}`);

/** What the user is told when the work is refused. */
export const refusalOf = (work: Promise<unknown>) =>
  work.then(
    () => 'accepted',
    (error: unknown) => inEnglish(reasonFor(error).key, reasonFor(error).values),
  );

export const preview = async (books: Books, file: File, choices: ReadingChoices = {}) =>
  previewImport(books, await readTables(bytesOf(file)), choices, inEnglish);

export const statementPlan = async (books: Books, file: File) =>
  (await preview(books, file)) as StatementPlan;

/** Decisions that label each set of lines whose first description starts with a key. */
export const labelling = (plan: StatementPlan, labels: Record<string, Partial<Label>>): Decisions => ({
  ...NO_DECISIONS,
  labels: new Map(
    Object.entries(labels).map(([start, label]) => [
      lineSetsOf(plan, NO_DECISIONS).find(({ lines }) => lines[0].description.startsWith(start))!.key,
      { ...NO_LABEL, ...label },
    ]),
  ),
});

export async function importFile(books: Books, file: File, labels: Record<string, Partial<Label>> = {}) {
  const plan = await preview(books, file);
  return runImport(
    books,
    'statement.csv',
    plan,
    plan.source === 'ledger' ? NO_DECISIONS : labelling(plan, labels),
  );
}

export const entriesIn = (books: Books) => books.read((repo) => repo.transactions.all());

/** A statement of `date,description,amount` lines. */
export const plain = (...lines: string[]) => ['Date,Description,Amount', ...lines].join('\n');
