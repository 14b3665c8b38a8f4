import { cellAt, isBlankCell, storableText, withoutFormulaGuard } from '../../../domain/import/cells';
import type { DateOrder } from '../../../domain/import/dateCell';
import { type Message, Refusal } from '../../../types/message';
import { MOST_NAME_LENGTH, MOST_TEXT_LENGTH } from '../../../types/stored';
import type { Day } from '../../../utils/dates';
import { followBalances, markChanges, runsUpwards } from './balances';
import { type Movement, quoted } from './movements';
import type { Role } from './roles';
import { rowsAboveHeadings, type Scan, skippedRow, type Table } from './scanRows';
import { createMovedTest, isDone, settleMoney } from './settleMoney';
import { accountIn, figuresIn, foreignCurrencyIn } from './titles';
import type { Answers, BankFigures, BankLine, Statement } from './types';

function lineOf(movement: Movement, day: Day, { columns, sheet }: Table): BankLine {
  const { cells, cash, balance, index, more } = movement;
  const text = (role: Role): string => {
    const cell = cellAt(cells, columns[role]);
    return isBlankCell(cell) ? '' : withoutFormulaGuard(cell);
  };
  const narration = text('description') + more;
  const party = (cash > 0n ? text('paidBy') || text('paidTo') : text('paidTo')) || '';
  const words =
    narration && party && !narration.includes(party) ? `${narration} · ${party}` : narration || party;
  return {
    sheet: sheet.name,
    row: index + 1,
    day,
    cash,
    balance,
    description: storableText(words || text('payee') || text('kind') || text('reference'), MOST_TEXT_LENGTH),
    payee: storableText(text('payee'), MOST_NAME_LENGTH),
    category: text('category'),
    reference: text('reference'),
  };
}

/** The titles' figures come first. Of the table's own, those between two pages speak of a page alone. */
function statedFigures(
  { sheet, row, mark }: Table,
  { stated, movements }: Scan,
  isNewestFirst: boolean,
): BankFigures {
  const titles = sheet.rows.slice(0, Math.max(0, row));
  const above = titles.map((cells, index) => figuresIn(cells, titles[index + 1] ?? [], mark));
  const inTable = stated.filter(({ after }) => after === 0 || after === movements.length);
  const oldestFirst = isNewestFirst ? [...inTable].reverse() : inTable;
  const first = (figure: keyof BankFigures, rows: Partial<BankFigures>[]): bigint | null =>
    [...above, ...rows].find((figures) => figures[figure] !== undefined)?.[figure] ?? null;
  return {
    opening: first('opening', oldestFirst),
    closing: first('closing', [...oldestFirst].reverse()),
    statedIn: first('statedIn', oldestFirst),
    statedOut: first('statedOut', oldestFirst),
  };
}

export function totalsOf(
  lines: readonly BankLine[],
): Pick<Statement, 'totalIn' | 'totalOut' | 'firstDay' | 'lastDay'> {
  const totals = { totalIn: 0n, totalOut: 0n, firstDay: lines[0]?.day ?? '', lastDay: '' };
  for (const { cash, day } of lines) {
    if (cash > 0n) totals.totalIn += cash;
    else totals.totalOut -= cash;
    if (day < totals.firstDay) totals.firstDay = day;
    if (day > totals.lastDay) totals.lastDay = day;
  }
  return totals;
}

/** One sheet's scanned rows as a statement. */
export function sheetStatement(table: Table, scan: Scan, order: DateOrder, given: Answers): Statement {
  const { sheet, columns } = table;
  const titles = sheet.rows.slice(0, Math.max(0, table.row));
  const currency = foreignCurrencyIn([
    ...titles,
    ...(sheet.rows[table.row] ?? []).map((cell) => ['ccy', cell]),
  ]);
  if (currency) throw new Refusal('importing.statement.currency', { currency });

  // A bank that prints the date once a day leaves the rows beneath it blank.
  const undated = new Set(scan.movements.filter(({ dates }) => dates === null));
  scan.movements.forEach((movement, index) => (movement.dates ??= scan.movements[index - 1]?.dates ?? null));
  const [top, bottom] = [scan.movements[0]?.dates?.[order], scan.movements.at(-1)?.dates?.[order]];
  const isNewestFirst = runsUpwards(scan.movements) ?? (top ?? '') > (bottom ?? '');
  const movements = isNewestFirst ? [...scan.movements].reverse() : scan.movements;
  const stated = statedFigures(table, scan, isNewestFirst);
  markChanges(movements, stated.opening);
  const answers = settleMoney(movements, table, stated, given);

  const hasMoved = createMovedTest(movements, table);
  const lines: BankLine[] = [];
  const skipped = [...rowsAboveHeadings(table), ...scan.skipped];
  for (const movement of movements) {
    const skip = (reason: Message, isProblem: boolean): void =>
      void skipped.push(skippedRow(sheet, movement.index, reason, isProblem));
    const day = movement.dates?.[order];
    if (!isDone(movement, table) && (movement.cash === 0n || !hasMoved(movement))) {
      skip({ key: 'importing.skip.status', values: quoted(cellAt(movement.cells, columns.status)) }, false);
    } else if (movement.doubt) skip(movement.doubt, true);
    else if (movement.cash === 0n) skip({ key: 'importing.skip.noMoney' }, (movement.change ?? 0n) !== 0n);
    else if (day) lines.push(lineOf(movement, day, table));
    else if (undated.has(movement)) skip({ key: 'importing.skip.noDate' }, true);
    else skip({ key: 'importing.skip.date', values: quoted(cellAt(movement.cells, columns.date)) }, true);
  }

  return {
    ...stated,
    ...totalsOf(lines),
    ...followBalances(lines, stated),
    lines,
    skipped: skipped.sort((a, b) => a.row - b.row),
    account: accountIn(titles),
    answers,
    otherSheets: [],
  };
}
