import { nodeHasher } from '../../scripts/books/nodeHasher';
import { beginPreview } from '../../src/services/backup/preview';
import { backupIsDue, loadBackupStatus } from '../../src/services/backup/reminder';
import { updateAppMeta } from '../../src/services/books/appMeta';
import type { Books } from '../../src/services/books/books';
import { saveEntry } from '../../src/services/books/entries';
import { BLANK_TRANSACTION } from '../../src/types/transaction';
import { addEntry, emptyBooks, TEST_NOW, testBooks } from '../support/testBooks';
import {
  addAcceptanceRecords,
  addSales,
  backupOf,
  booksWithSales,
  entryCount,
  everythingIn,
  inspect,
  restore,
} from './support';

const compare = async (books: Books, bytes: Uint8Array) =>
  (await beginPreview(books, nodeHasher)(bytes)).comparison;

/** Books whose clock moves on a minute each time it is read. */
function ticking() {
  let minutes = 0;
  return testBooks({}, { now: () => new Date(TEST_NOW.getTime() + 60_000 * minutes++) });
}

test("the preview gives each year's figures from the rows, equal to the device's own, and changes nothing", async () => {
  const { books, storage } = await testBooks();
  await addAcceptanceRecords(books);
  for (let count = 0; count < 2; count++) {
    await addEntry(books, { date: '2027-01-01', category: 'fines', amount: '999,999,999,999,999.99' });
  }
  const bytes = await backupOf(books);
  const before = storage.bytesOf('books');

  const { summary } = await inspect(books, bytes);
  expect(summary.years).toEqual([
    { id: '2026', label: '2026', status: 'open', count: 25, income: '210000.00', expense: '700.50' },
    { id: '2027', label: '2027', status: 'open', count: 2, income: '0.00', expense: '1999999999999999.98' },
  ]);
  expect(summary.counts).toMatchObject({ transactions: 27, assets: 3, employees: 0, payrollRuns: 0 });
  expect(await compare(books, bytes)).toMatchObject({
    here: summary,
    sameBooks: true,
    older: false,
    total: { lost: 0, changed: 0, added: 0 },
  });
  expect(Buffer.from(storage.bytesOf('books')).equals(before)).toBe(true);
});

test('it counts the records that would be lost, changed and brought back, and sees that the file is older', async () => {
  const { books } = await ticking();
  await addSales(books, 10);
  const bytes = await backupOf(books);
  const [first, second] = await books.read((repo) => repo.transactions.all());
  await addSales(books, 5);
  await saveEntry(books, first!.id, {
    ...BLANK_TRANSACTION,
    date: '2026-04-01',
    category: 'rent',
    amount: '5',
  });
  await books.write((repo) => repo.transactions.remove(second!.id));

  const comparison = await compare(books, bytes);
  expect(comparison).toMatchObject({
    sameBooks: true,
    older: true,
    total: { lost: 5, changed: 1, added: 1 },
  });
  expect(comparison!.byTable.transactions).toEqual({ lost: 5, changed: 1, added: 1 });
});

test('a change that carries no date still shows the file to be older, on the device that made it', async () => {
  const { books } = await testBooks();
  const bytes = await backupOf(books);
  await updateAppMeta(books, () => ({ lastBackupAt: TEST_NOW.toISOString() }));
  await books.write((repo) => repo.years.update('2026', { turnoverEstimate: '5.00' }));
  expect(await compare(books, bytes)).toMatchObject({ older: true, total: { lost: 0, changed: 1 } });
});

test('a later copy from another device is not called older', async () => {
  const { books: phone } = await ticking();
  await addSales(phone, 2);
  const { books: laptop } = await emptyBooks();
  await restore(laptop, await backupOf(phone));
  await addSales(phone, 3);
  expect(await compare(laptop, await backupOf(phone))).toMatchObject({
    older: false,
    total: { lost: 0, changed: 0, added: 3 },
  });
});

test("another company's file would lose every entry here, and first run has nothing to compare", async () => {
  const bytes = await backupOf((await booksWithSales(3, 'B')).books);
  expect(await compare((await booksWithSales(40)).books, bytes)).toMatchObject({
    sameBooks: false,
    older: false,
    byTable: { transactions: { lost: 40, changed: 0, added: 3 } },
  });
  expect(await compare((await emptyBooks()).books, bytes)).toBeNull();
});

test('a ledger of several blocks, with gaps where entries were deleted, compares and comes back whole', async () => {
  const { books } = await booksWithSales(1);
  const [model] = await books.read((repo) => repo.transactions.all());
  const entries = Array.from({ length: 16_000 }, (_, index) => ({
    ...model!,
    id: `e${index}`,
    amount: `${index + 1}.25`,
  }));
  await books.write((repo) => repo.transactions.putMany(entries));
  await books.write((repo) => repo.transactions.removeMany(entries.slice(4000, 10_500).map(({ id }) => id)));
  const [bytes, before] = [await backupOf(books), await everythingIn(books)];

  await restore(books, bytes);
  expect(await entryCount(books)).toBe(9501);
  expect(await everythingIn(books)).toEqual(before);
  await books.write((repo) => repo.transactions.update('e15999', { whtNoteReceived: true }));
  expect((await compare(books, bytes))!.total).toEqual({ lost: 0, changed: 1, added: 0 });
});

test('new books need no reminder, and what they gain counts as having no backup', async () => {
  const { books } = await testBooks();
  expect(await loadBackupStatus(books)).toMatchObject({ lastBackupAt: null, changes: 0 });
  await addAcceptanceRecords(books);
  expect(await loadBackupStatus(books)).toMatchObject({ changes: 28, days: 0 });
});

test.each([
  [99, 29, true, false],
  [100, 0, true, true],
  [1, 30, true, true],
  [0, 400, false, false],
  [19, 6, false, false],
  [20, 0, false, true],
  [1, 7, false, true],
])('%i changes after %i days, with storage kept: %s, is due: %s', (changes, days, persistent, due) => {
  expect(backupIsDue({ lastBackupAt: null, changes, days, isSample: false }, persistent)).toBe(due);
  expect(backupIsDue({ lastBackupAt: null, changes, days, isSample: true }, persistent)).toBe(false);
});
