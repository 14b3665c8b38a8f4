import type { Books } from '../../src/services/books/books';
import { saveEmployee } from '../../src/services/books/employees';
import { lockRun, startRun } from '../../src/services/books/payrollRuns';
import { loadRunSlips } from '../../src/services/books/payslips';
import { loadProfile } from '../../src/services/books/profile';
import { BLANK_EMPLOYEE } from '../../src/types/employee';
import { PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import type { Transaction, TransactionInput } from '../../src/types/transaction';
import { addEntry } from '../support/testBooks';

export const profileOf = async (books: Books) => (await loadProfile(books))!;
export const allEntries = (books: Books) => books.read((repo) => repo.transactions.all());
export const allAssets = (books: Books) => books.read((repo) => repo.assets.all());
export const stored = async (books: Books, id: string) =>
  (await books.read((repo) => repo.transactions.get(id)))!;

export const add = async (books: Books, input: Partial<TransactionInput>) =>
  (await addEntry(books, { category: 'rent', amount: '1000', ...input })).entry;

/** An imported row that has no category yet. */
export async function addBankLine(
  books: Books,
  type: 'income' | 'expense',
  amount: string,
  date = '2026-03-10',
) {
  const entry = await add(books, { type, amount, date, category: type === 'income' ? 'grants' : 'rent' });
  const line: Transaction = {
    ...entry,
    category: null,
    importId: 'statement',
    description: `Bank ${amount}`,
  };
  await books.write((repo) => repo.transactions.put(line));
  return line;
}

export async function lockPayroll(books: Books, month: string) {
  await saveEmployee(books, 'ada', { ...BLANK_EMPLOYEE, name: 'Ada Obi', staffId: 'A1', basic: '300000' });
  await startRun(books, month);
  await lockRun(books, month, (await loadRunSlips(books, month))!.slips, PAID_AT_MONTH_END);
}

/** Matches the Refusal with this key, and on this field if one is given. */
export const refusal = (key: string, field?: string) => ({ reason: { key }, ...(field && { field }) });
