import { startYearOf } from '../../src/domain/years';
import { saveAsset } from '../../src/services/books/assets';
import { type Books, createBooks } from '../../src/services/books/books';
import { saveOpeningBalances, setUpBooks } from '../../src/services/books/company';
import { saveEntry } from '../../src/services/books/entries';
import { saveStockCount } from '../../src/services/books/inventory';
import { addYearAfter, savePersonal } from '../../src/services/books/years';
import { GENERAL_STOCK } from '../../src/types/inventory';
import { Refusal } from '../../src/types/message';
import { BLANK_TRANSACTION } from '../../src/types/transaction';
import { calendarYearOf, dateOfDay, isDay, monthNumberOf } from '../../src/utils/dates';
import { createMemoryStorage, type MemoryStorage } from '../memoryStorage';
import { type Case, type CaseTransaction, readCase } from './caseFile';
import { loadCasePayroll } from './casePayroll';

export interface LoadedCase {
  books: Books;
  storage: MemoryStorage;
  /** The id of the case's first fiscal year. */
  firstYearId: string;
  /** The books' id for each asset that the case names. */
  assetIds: Map<string, string>;
}

function lastYearMentioned(input: Case): number {
  const { firstYearStart } = input.company;
  const days = input.transactions
    .flatMap(({ refused, date, paidOn }) => (refused ? [] : [date, paidOn ?? '']))
    .filter(isDay);
  const expected = Object.keys(input.expect).map((key) => key.split('/')[1] ?? '');
  const periods = [
    firstYearStart,
    ...days,
    ...input.payroll.map(({ month }) => month),
    ...Object.keys(input.closingStock),
    ...Object.keys(input.personal),
    ...expected,
  ];
  return periods
    .filter((period) => /^\d{4}/.test(period))
    .reduce(
      (last, period) =>
        Math.max(
          last,
          period.length === 4 ? Number(period) : startYearOf(period, monthNumberOf(firstYearStart)),
        ),
      0,
    );
}

async function enter({ books, assetIds }: LoadedCase, transaction: CaseTransaction): Promise<void> {
  const { vat, paidOn, asset, refused: _refused, ...fields } = transaction;
  const { newAssetId } = await saveEntry(books, books.newId(), {
    ...BLANK_TRANSACTION,
    ...fields,
    description: fields.description || (asset ?? ''),
    vatStatus: vat,
    paid: paidOn !== null,
    paidOn: paidOn ?? '',
    addToRegister: asset !== undefined,
    assetId: assetIds.get(asset ?? '') ?? '',
    inventoryItemId: GENERAL_STOCK,
  });
  if (asset !== undefined && newAssetId !== null) assetIds.set(asset, newAssetId);
}

async function enterRefused(loaded: LoadedCase, transaction: CaseTransaction): Promise<void> {
  const countRecords = (): Promise<number> =>
    loaded.books.read(async (repo) => (await repo.transactions.count()) + (await repo.assets.count()));
  const before = await countRecords();
  try {
    await enter(loaded, transaction);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  if ((await countRecords()) !== before)
    throw new Error(`The entry of "${transaction.amount}" on ${transaction.date} should have been refused.`);
}

/** Enters a case as the screens would: through the forms' own schemas and the app's own services. */
export async function enterCase(input: Case): Promise<LoadedCase> {
  const { firstYearStart, ...company } = input.company;
  const firstYear = calendarYearOf(firstYearStart);
  // First run makes every year up to today's, so it happens on the case's first day.
  let setUpDay: Date | undefined = dateOfDay(firstYearStart);
  const storage = await createMemoryStorage();
  const books = await createBooks({ storage, now: () => setUpDay ?? new Date() });
  const loaded: LoadedCase = { books, storage, firstYearId: String(firstYear), assetIds: new Map() };

  await setUpBooks(books, {
    ...company,
    name: 'Case Books',
    taxId: '',
    address: '',
    fyStartMonth: String(monthNumberOf(firstYearStart)),
    firstYear: String(firstYear),
  });
  setUpDay = undefined;
  for (let year = firstYear, last = lastYearMentioned(input); year < last; year += 1)
    await addYearAfter(books, String(year));
  await saveOpeningBalances(books, {
    ...input.opening,
    cash: input.opening.cash.replace(/^-/, ''),
    overdrawn: input.opening.cash.startsWith('-'),
  });

  for (const { id: name, taxWdv, yearsClaimed, ...asset } of input.assets) {
    const id = books.newId();
    await saveAsset(books, id, {
      ...asset,
      name,
      sourceTransactionId: '',
      earnsAllowance: true,
      openingWdv: taxWdv,
      yearsClaimed: String(yearsClaimed),
    });
    loaded.assetIds.set(name, id);
  }
  // An asset must be in the register before its sale can be entered.
  const isSale = ({ type }: CaseTransaction): number => Number(type === 'disposal');
  for (const transaction of input.transactions.toSorted((a, b) => isSale(a) - isSale(b))) {
    await (transaction.refused ? enterRefused : enter)(loaded, transaction);
  }
  for (const [year, closing] of Object.entries(input.closingStock))
    await saveStockCount(books, GENERAL_STOCK, year, closing);
  for (const [year, personal] of Object.entries(input.personal)) await savePersonal(books, year, personal);
  await loadCasePayroll(books, input.employees, input.payroll);
  return loaded;
}

export const loadCase = (path: string): Promise<LoadedCase> => enterCase(readCase(path));
