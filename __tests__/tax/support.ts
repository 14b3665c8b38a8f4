import { findLine } from '../../src/domain/tax/lines';
import type { Books } from '../../src/services/books/books';
import { saveOpeningBalances } from '../../src/services/books/company';
import { loadDues, loadTaxPosition } from '../../src/services/books/taxes';
import { savePersonal } from '../../src/services/books/years';
import type { FirstRunInput, OpeningInput } from '../../src/types/company';
import type { TransactionInput } from '../../src/types/transaction';
import { PERSONAL_FIELDS, type PersonalInput } from '../../src/types/year';
import { addEntry, testBooks } from '../support/testBooks';

export { editRules, figure } from '../registers/support';

type Entry = Partial<TransactionInput>;

export const booksOf = async (company: Partial<FirstRunInput> = {}, now?: Date) =>
  (await testBooks(company, now && { now: () => now })).books;

/** Not small, whatever its ledger holds. */
export const LARGE = { turnoverEstimate: '500,000,000' };
export const PERSON = { entityType: 'individual' } as const;

export const earn = (books: Books, amount: string, entry: Entry = {}) =>
  addEntry(books, { type: 'income', category: 'sales', amount, ...entry });
export const spend = (books: Books, amount: string, entry: Entry = {}) =>
  addEntry(books, { category: 'other-expense', amount, ...entry });

/** Returns the new asset's id. */
export const buy = async (books: Books, assetClass: string, amount: string, entry: Entry = {}) =>
  (
    await addEntry(books, {
      type: 'capex',
      date: '2026-01-05',
      addToRegister: true,
      assetClass,
      amount,
      ...entry,
    })
  ).newAssetId!;

/** Buys an asset and sells it. Returns its id. */
export async function trade(
  books: Books,
  assetClass: string,
  cost: string,
  amount: string,
  sale: Entry = {},
) {
  const assetId = await buy(books, assetClass, cost);
  await addEntry(books, { type: 'disposal', assetId, amount, ...sale });
  return assetId;
}

export const enterPersonal = (books: Books, figures: Partial<PersonalInput>) =>
  savePersonal(books, '2026', {
    ...Object.fromEntries(PERSONAL_FIELDS.map((name) => [name, ''])),
    ...figures,
  } as PersonalInput);

export const enterOpening = (books: Books, figures: Partial<OpeningInput>) =>
  saveOpeningBalances(books, {
    cash: '',
    overdrawn: false,
    stock: '',
    loss: '',
    unusedAllowances: '',
    capitalLoss: '',
    vatCredit: '',
    whtCredit: '',
    ...figures,
  });

export const firstYearOf = async (books: Books) => (await loadTaxPosition(books)).years[0]!;
export const lineIn = async (books: Books, id: string) => findLine((await loadTaxPosition(books)).years, id)!;

/** The values of the first year's note of this kind, if it has one. */
export const noteIn = async (books: Books, kind: string) =>
  (await firstYearOf(books)).notes.find((note) => note.kind === kind)?.values;

export const dueIn = async (books: Books, id: string) =>
  (await loadDues(books)).items.find((item) => item.id === id);
