import { createMemoryStorage } from '../../scripts/memoryStorage';
import { type Books, type BooksOptions, createBooks } from '../../src/services/books/books';
import { setUpBooks } from '../../src/services/books/company';
import { saveEntry } from '../../src/services/books/entries';
import type { FirstRunInput } from '../../src/types/company';
import { BLANK_TRANSACTION, type TransactionInput } from '../../src/types/transaction';

export const TEST_NOW = new Date(2027, 0, 6, 9, 30);

export const TEST_COMPANY: FirstRunInput = {
  entityType: 'company',
  name: 'Ọjà Foods Ltd',
  taxId: '',
  address: '',
  sector: 'general',
  fyStartMonth: '1',
  turnoverEstimate: '',
  fixedAssetsTotal: '',
  businessStartedOn: '',
  etrInScope: false,
  vatRegistered: true,
  firstYear: '2026',
};

/** In-memory books before first run. */
export async function emptyBooks(options: Partial<BooksOptions> = {}) {
  const storage = await createMemoryStorage();
  return { storage, books: await createBooks({ storage, now: () => TEST_NOW, ...options }) };
}

/** In-memory books with the years 2026 and 2027. */
export async function testBooks(company: Partial<FirstRunInput> = {}, options: Partial<BooksOptions> = {}) {
  const opened = await emptyBooks(options);
  await setUpBooks(opened.books, { ...TEST_COMPANY, ...company });
  return opened;
}

export const addEntry = (books: Books, input: Partial<TransactionInput>) =>
  saveEntry(books, books.newId(), { ...BLANK_TRANSACTION, date: '2026-03-10', ...input });
