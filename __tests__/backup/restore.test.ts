import { createBackup, handOverBackup } from '../../src/services/backup/createBackup';
import { eraseBooks, loadUndoPoint, restoreBackup, undoRestore } from '../../src/services/backup/restore';
import { loadAppMeta, updateAppMeta } from '../../src/services/books/appMeta';
import { createBooks } from '../../src/services/books/books';
import { setUpBooks } from '../../src/services/books/company';
import { loadProfile } from '../../src/services/books/profile';
import { UNDO_FILES } from '../../src/services/database/undoQueries';
import { fakeDevice } from '../support/fakeDevice';
import { emptyBooks, TEST_COMPANY, TEST_NOW } from '../support/testBooks';
import {
  addSales,
  backupOf,
  booksWithSales,
  entryCount,
  everythingIn,
  inspect,
  outcomeOf,
  restore,
} from './support';

async function client(name: string, entries: number) {
  const { books } = await booksWithSales(entries, name);
  return { bytes: await backupOf(books), records: await everythingIn(books) };
}

const DEVICE_ROW = {
  launchCount: 7,
  milestoneCount: 60,
  reviewedMilestone: 50,
  lastReviewPromptAt: '2026-12-01T10:00:00.000Z',
  lockEnabled: true,
  language: 'pcm',
} as const;

// The tests that inject faults make tidying fail too, which is logged.
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test("known fault 7: restoring client B and undoing it, after a restart, brings back all 40 of A's entries", async () => {
  const { books, storage } = await booksWithSales(40);
  const [ours, theirs] = [await everythingIn(books), await client('Client B Ltd', 3)];
  await restore(books, theirs.bytes);
  expect(await everythingIn(books)).toEqual(theirs.records);

  const reopened = await createBooks({ storage });
  expect(await loadUndoPoint(reopened)).toMatchObject({ companyName: 'Client A Ltd', entries: 40 });
  await undoRestore(reopened);
  expect(await entryCount(reopened)).toBe(40);
  expect(await everythingIn(reopened)).toEqual(ours);
  expect(await outcomeOf(undoRestore(reopened))).toMatch(/no longer on this device/);
});

test('undo brings back what the latest restore replaced, and no earlier copy is kept', async () => {
  const { books, storage } = await booksWithSales(1);
  const clients = [await client('B', 2), await client('C', 3), await client('D', 4)];
  for (const { bytes } of clients) await restore(books, bytes);
  await undoRestore(books);
  expect(await everythingIn(books)).toEqual(clients[1]!.records);
  expect(await loadUndoPoint(books)).toBeNull();
  for (const name of ['restore', ...UNDO_FILES] as const)
    expect(() => storage.bytesOf(name)).toThrow('no database');
});

test('an undo copy that has gone missing is not swapped in as empty books', async () => {
  const { books, storage } = await booksWithSales(1);
  await restore(books, (await client('B', 2)).bytes);
  await storage.remove((await loadUndoPoint(books))!.file);
  expect(await outcomeOf(undoRestore(books))).toMatch(/no longer on this device/);
  expect(await entryCount(books)).toBe(2);
});

test('a restore at first run has nothing to undo, and the restored books take new entries', async () => {
  const { books } = await emptyBooks();
  await restore(books, (await client('B', 2)).bytes);
  expect(await loadUndoPoint(books)).toBeNull();
  await addSales(books, 1);
  expect(await entryCount(books)).toBe(3);
});

test("the device's own settings outlive restore, undo and reset", async () => {
  const { books } = await booksWithSales(1);
  await updateAppMeta(books, () => ({ activeYearId: '2026', changesSinceBackup: 9 }));
  await restore(books, (await client('B', 2)).bytes);
  expect(await loadAppMeta(books)).toMatchObject({
    activeYearId: null,
    lastBackupAt: TEST_NOW.toISOString(),
    changesSinceBackup: 0,
  });

  await updateAppMeta(books, () => DEVICE_ROW);
  await undoRestore(books);
  expect(await loadAppMeta(books)).toMatchObject({
    ...DEVICE_ROW,
    activeYearId: '2026',
    lastBackupAt: null,
    changesSinceBackup: 9,
  });
  await restore(books, (await client('C', 2)).bytes);
  expect(await loadAppMeta(books)).toMatchObject(DEVICE_ROW);
  await eraseBooks(books, fakeDevice());
  expect(await loadAppMeta(books)).toEqual({
    id: 'device',
    ...DEVICE_ROW,
    activeYearId: null,
    lastBackupAt: null,
    changesSinceBackup: 0,
  });
});

describe.each([
  ['one failed call', 'disk I/O error', false, /nothing was changed/],
  ['a disk that stays full', 'database or disk is full', true, /^Could not save file/],
])('%s at each step', (_, detail, lasting, message) => {
  /** Books of client B with client A to undo to, on storage that fails at its nth call of any kind. */
  async function failingAt(step: number) {
    const { books, storage } = await booksWithSales(2);
    const first = await everythingIn(books);
    await restore(books, second.bytes);
    const checked = await inspect(books, third.bytes);
    let calls = 0;
    const fail = () => {
      calls += 1;
      if (calls === step || (lasting && calls > step)) throw new Error(detail);
    };
    const { open, remove } = storage;
    storage.beforeStatement = (sql) => sql === 'ROLLBACK' || fail();
    storage.open = async (name) => (fail(), open(name));
    storage.remove = async (name) => (fail(), remove(name));
    const mend = () => Object.assign(storage, { open, remove, beforeStatement: undefined }) && calls >= step;
    return { books, first, checked, mend };
  }
  let second: Awaited<ReturnType<typeof client>>;
  let third: typeof second;
  beforeAll(async () => {
    [second, third] = [await client('B', 3), await client('C', 4)];
  });

  test('of a restore leaves wholly the old books with their undo copy, or wholly the new', async () => {
    let failures = 0;
    for (let step = 1, reached = true; reached; step++) {
      const { books, first, checked, mend } = await failingAt(step);
      const outcome = await outcomeOf(restoreBackup(books, checked));
      reached = mend();
      const restored = outcome === 'accepted';
      expect(outcome).toMatch(restored ? /accepted/ : message);
      expect(await everythingIn(books)).toEqual(restored ? third.records : second.records);
      await undoRestore(books);
      expect(await everythingIn(books)).toEqual(restored ? second.records : first);
      failures += Number(!restored);
    }
    expect(failures).toBeGreaterThan(20);
  });

  test('of an undo leaves it to be tried again', async () => {
    for (let step = 1, reached = true; reached; step++) {
      const { books, first, mend } = await failingAt(step);
      const outcome = await outcomeOf(undoRestore(books));
      reached = mend();
      if (outcome !== 'accepted') {
        expect(await everythingIn(books)).toEqual(second.records);
        await undoRestore(books);
      }
      expect(await everythingIn(books)).toEqual(first);
    }
  });

  test('of a reset leaves the books whole, or gone', async () => {
    for (let step = 1, reached = true; reached; step++) {
      const { books, mend } = await failingAt(step);
      const outcome = await outcomeOf(eraseBooks(books, fakeDevice()));
      reached = mend();
      if (outcome === 'accepted') expect(await loadProfile(books)).toBeNull();
      else expect(await everythingIn(books)).toEqual(second.records);
    }
  });
});

test('reset leaves nothing readable in any file, and first run works again', async () => {
  const { books, storage } = await booksWithSales(30, 'Kelechi Secret Ltd');
  await restore(books, await backupOf(books));
  const holdsName = () => Buffer.from(storage.bytesOf('books')).includes('Kelechi');
  expect(holdsName()).toBe(true);
  const device = fakeDevice();
  await eraseBooks(books, device);

  expect(holdsName()).toBe(false);
  for (const name of ['restore', ...UNDO_FILES] as const)
    expect(() => storage.bytesOf(name)).toThrow('no database');
  expect(device.calls.copiesCleared).toBe(1);
  expect(await loadUndoPoint(books)).toBeNull();
  expect(await everythingIn(books)).toEqual(await everythingIn((await emptyBooks()).books));
  await setUpBooks(books, TEST_COMPANY);
});

test('a backup counts as made only once it is handed over, and later changes stay counted', async () => {
  const { books } = await booksWithSales(2);
  const device = fakeDevice({ diskFull: true });
  const backup = await createBackup(books, device);
  expect(await outcomeOf(handOverBackup(books, device, backup))).toMatch(/^Could not save file/);
  expect((await loadAppMeta(books)).lastBackupAt).toBeNull();

  await addSales(books, 3);
  device.answers.diskFull = false;
  await handOverBackup(books, device, backup);
  expect(await loadAppMeta(books)).toMatchObject({
    lastBackupAt: TEST_NOW.toISOString(),
    changesSinceBackup: 3,
  });
});
