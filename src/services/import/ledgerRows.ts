import { readAmountCell } from '../../domain/import/amountCell';
import { cellAt, type Cells, type Sheet, withoutFormulaGuard } from '../../domain/import/cells';
import { createDateReader, type DateOrder, provenOrder, weighDates } from '../../domain/import/dateCell';
import { findHeadings, type HeadingRow, type Synonyms } from '../../domain/import/headings';
import { TREATMENTS, VAT_STATUSES } from '../../types/category';
import { optionalRate } from '../../types/fields';
import { Refusal } from '../../types/message';
import { WHT_KINDS } from '../../types/rules';
import { MOST_NAME_LENGTH, MOST_TEXT_LENGTH } from '../../types/stored';
import {
  GAIN_RELIEFS,
  isScrapped,
  TRANSACTION_TYPES,
  type TransactionValues,
  VAT_USES,
  WHT_AUTHORITIES,
} from '../../types/transaction';
import { amountOfKobo, NIL_AMOUNT } from '../../utils/money';
import { LEDGER_COLUMNS, type LedgerField, NO, YES } from './ledgerColumns';
import { Unsettled } from './statement/types';

export interface LedgerTable extends HeadingRow<LedgerField> {
  sheet: Sheet;
}

const HEADINGS = Object.fromEntries(
  Object.entries(LEDGER_COLUMNS).map(([field, { heading }]) => [
    field,
    [heading] as readonly (string | RegExp)[],
  ]),
) as Synonyms<LedgerField>;
/** No bank prints these together. Without any one of them, an entry's figures cannot come back. */
const NEEDED: LedgerField[] = [
  'date',
  'type',
  'category',
  'amount',
  'vatStatus',
  'vatAmount',
  'whtAmount',
  'paidOn',
];

/** The table of a file that this app's ledger report wrote, or null for any other file. */
export function ledgerTableIn(sheets: readonly Sheet[]): LedgerTable | null {
  for (const sheet of sheets) {
    const found = findHeadings(sheet.rows, HEADINGS, (columns) => NEEDED.every((field) => field in columns));
    if (found) return { ...found, sheet };
  }
  return null;
}

export interface LedgerRow {
  values: TransactionValues;
  /** Null where the file does not say. */
  vatRegistered: boolean | null;
  treatment: (typeof TREATMENTS)[number] | null;
  supply: 'goods' | 'services';
  names: Record<'category' | 'categoryId' | 'counterparty' | 'taxId' | 'asset' | 'item', string>;
}

/** Makes the reader of a ledger file's rows. It refuses a row by naming the cell at fault. */
export function createRowReader(
  { sheet, columns }: LedgerTable,
  given?: DateOrder,
): (cells: Cells) => LedgerRow {
  const readDate = createDateReader();
  const evidence = weighDates(
    sheet.rows.flatMap((cells) => [cellAt(cells, columns.date), cellAt(cells, columns.paidOn)]),
    readDate,
  );
  const order = given ?? provenOrder(evidence);
  if (!order) throw new Unsettled('order', { value: evidence.doubtful ?? evidence.proof.dayFirst ?? '' });
  const rates = new Map<string, string | undefined>();

  return (cells) => {
    const cell = (field: LedgerField): string => cellAt(cells, columns[field]);
    const refuse = (field: LedgerField): never => {
      const values = { heading: LEDGER_COLUMNS[field].heading, value: cell(field).slice(0, 40) };
      throw new Refusal('importing.ledger.badCell', values);
    };
    const text = (field: LedgerField, most = MOST_NAME_LENGTH): string => {
      const read = withoutFormulaGuard(cell(field))
        .replace(/[\0\p{Cs}]/gu, '')
        .trim();
      return read.length <= most ? read : refuse(field);
    };
    const day = (field: LedgerField): string => readDate(cell(field))[order] ?? refuse(field);
    const amount = (field: LedgerField): string => {
      const kobo = readAmountCell(cell(field));
      if (kobo === 'blank') return NIL_AMOUNT;
      return kobo === 'unreadable' || kobo < 0n ? refuse(field) : amountOfKobo(kobo);
    };
    const oneOf = <Word extends string>(field: LedgerField, words: readonly Word[]): Word | null => {
      const written = cell(field);
      if (written === '') return null;
      return (
        words.find((word) => word === written) ??
        words.find((word) => word.toLowerCase() === written.toLowerCase()) ??
        refuse(field)
      );
    };
    const isSet = (field: LedgerField): boolean => oneOf(field, [YES, NO]) === YES;

    const rate = cell('whtRate');
    if (!rates.has(rate)) {
      const read = optionalRate.safeParse(rate);
      rates.set(rate, read.success ? (read.data ?? '0') : undefined);
    }
    // A spreadsheet turns a month into its first day.
    const period = cell('taxPeriod').replace(/^(\d{4}-\d\d)-01$/, '$1');
    const values: TransactionValues = {
      type: oneOf('type', TRANSACTION_TYPES) ?? refuse('type'),
      date: day('date'),
      paid: cell('paidOn') !== '',
      paidOn: cell('paidOn') === '' ? null : day('paidOn'),
      category: null,
      description: text('description', MOST_TEXT_LENGTH),
      amount: amount('amount'),
      vatStatus: oneOf('vatStatus', VAT_STATUSES) ?? 'none',
      includesVat: false,
      vatAmount: amount('vatAmount'),
      vatUse: oneOf('vatUse', VAT_USES) ?? 'shared',
      vatWithheld: isSet('vatWithheld'),
      vatNotCharged: isSet('vatNotCharged'),
      whtRate: rates.get(rate) ?? refuse('whtRate'),
      whtAmount: amount('whtAmount'),
      whtKind: oneOf('whtKind', WHT_KINDS),
      whtAuthority: oneOf('whtAuthority', WHT_AUTHORITIES) ?? 'federal',
      whtNoteReceived: isSet('whtNoteReceived'),
      counterparty: null,
      invoiceNumber: text('invoiceNumber', MOST_TEXT_LENGTH),
      deductible: cell('deductible') === '' || isSet('deductible'),
      addToRegister: false,
      assetClass: text('assetClass') || null,
      assetId: null,
      sellingCosts: amount('sellingCosts'),
      gainRelief: oneOf('gainRelief', GAIN_RELIEFS),
      reinvested: amount('reinvested'),
      inventoryItemId: null,
      taxPeriod: /^(\d{4}(-\d\d)?)?$/.test(period) ? period || null : refuse('taxPeriod'),
      amountIsCash: false,
    };
    if (values.amount === NIL_AMOUNT && (!isScrapped(values) || cell('amount') === '')) refuse('amount');
    return {
      values,
      vatRegistered: cell('vatRegistered') === '' ? null : isSet('vatRegistered'),
      treatment: oneOf('treatment', TREATMENTS),
      supply: oneOf('supply', ['goods', 'services']) ?? 'services',
      names: {
        category: text('category'),
        categoryId: text('categoryId'),
        counterparty: text('counterparty'),
        taxId: text('taxId'),
        asset: text('asset'),
        item: text('item'),
      },
    };
  };
}
