import type { Message } from '../../types/message';
import { STATES } from '../../types/states';
import { amountOfKobo } from '../../utils/money';
import { readAmountCell } from '../import/amountCell';
import { isBlankCell, storableText, withoutFormulaGuard } from '../import/cells';
import type { DateOrder, DateReader } from '../import/dateCell';
import { headingKey } from '../import/headings';
import type { RosterField } from './rosterColumns';

/** Gives what the employee form would hold for a cell, or why it cannot be read. */
type CellReader = (cell: string) => string | boolean | Message;

const amount: CellReader = (cell) => {
  const kobo = readAmountCell(cell);
  if (kobo === 'blank') return '';
  if (kobo === 'unreadable') return { key: 'roster.import.faults.amount' };
  return kobo < 0n ? { key: 'roster.import.faults.negative' } : amountOfKobo(kobo);
};

const flag: CellReader = (cell) => {
  if (/^(y|yes|true|1|on|active)$/i.test(cell)) return true;
  return /^(n|no|false|0|off|inactive)$/i.test(cell) ? false : { key: 'roster.import.faults.flag' };
};

/** The length is left for the form to judge, so that nothing is cut short unseen. */
const text = (cell: string): string => storableText(withoutFormulaGuard(cell), cell.length);

/** People keep leading zeros in a spreadsheet by typing `'007`. Some programs add `.0` to a long number. */
const identifier: CellReader = (cell) =>
  /^\d(\.\d+)?e\+\d+$/i.test(cell)
    ? { key: 'roster.import.faults.shortened' }
    : text(cell.replace(/^'/, '').replace(/^(\d{5,})\.0$/, '$1'));

const STATE_NAMES = new Map<string, string>([
  ...STATES.map((name) => [headingKey(name), name] as const),
  ...['abuja', 'fctabuja', 'abujafct', 'federalcapitalterritory'].map((name) => [name, 'FCT'] as const),
]);
const state: CellReader = (cell) =>
  STATE_NAMES.get(headingKey(cell).replace(/state$/, '')) ?? { key: 'roster.import.faults.state' };

/** With no order settled, a date that could be two different days is not guessed. */
const date =
  (read: DateReader, order: DateOrder | null): CellReader =>
  (cell) => {
    const readings = read(cell);
    const isDoubtful = order === null && readings.dayFirst !== readings.monthFirst;
    if (isDoubtful) return { key: 'roster.import.faults.dateOrder' };
    return readings[order ?? 'dayFirst'] ?? { key: 'faults.date' };
  };

/** Reads one file's cells. A blank cell gives undefined, so that the form's default stands. */
export function createCellReader(
  readDate: DateReader,
  order: DateOrder | null,
): (field: RosterField, cell: string) => ReturnType<CellReader> | undefined {
  const day = date(readDate, order);
  // prettier-ignore
  const readers: Record<RosterField, CellReader> = {
    name: text, firstName: text, middleName: text, surname: text, jobTitle: text, nationality: text,
    pensionAdministrator: text, bankName: text, earlierYear: text, state,
    staffId: identifier, taxId: identifier, pensionPin: identifier, nhfNumber: identifier, bankAccount: identifier,
    basic: amount, housing: amount, transport: amount, otherAllowances: amount, gross: amount, benefitsInKind: amount,
    annualRent: amount, homeLoanInterest: amount, lifePremium: amount,
    earlierGross: amount, earlierContributions: amount, earlierPaye: amount,
    pensionOptIn: flag, nhfOptIn: flag, nhisOptIn: flag, active: flag, startedOn: day, leftOn: day,
  };
  return (field, cell) => {
    // "None" under Pension must not pass as blank, which would switch pension on.
    const isBlank = readers[field] === flag ? cell === '' : isBlankCell(cell);
    return isBlank ? undefined : readers[field](cell);
  };
}
