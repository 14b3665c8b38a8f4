import type { Page } from '@playwright/test';
import { addAcceptanceRecords, addSales, backupOf, opened } from '../__tests__/backup/support';
import { testBooks } from '../__tests__/support/testBooks';
import { createMemoryStorage } from '../scripts/memoryStorage';
import {
  button,
  downloadFrom,
  expect,
  expectAccessible,
  fill,
  openTab,
  pickFile,
  press,
  test,
  text,
} from './support';

const NAME = 'Ọjà Foods Ltd';

/** A file of 25 transactions and 3 assets, and a later one of the same books with 5 more sales. */
async function files() {
  const { books } = await testBooks();
  await addAcceptanceRecords(books);
  const first = await backupOf(books);
  await addSales(books, 5, 'Later');
  return { first, later: await backupOf(books) };
}

const chooseFile = (page: Page, bytes: Uint8Array) =>
  pickFile(page, () => press(page, /^Choose (backup|another) file$/), { name: 'books.taxbook', bytes });

async function open(page: Page, link: 'Backup' | 'Restore' | 'Reset') {
  await openTab(page, 'Settings');
  await press(page, new RegExp(`${link}\\b`));
}

async function restoreAtFirstRun(page: Page, bytes: Uint8Array) {
  await press(page, 'Restore a backup');
  await chooseFile(page, bytes);
  await press(page, 'Restore these books');
  await expect(page.getByRole('tab', { name: 'Ledger', selected: true })).toBeVisible();
}

async function startReplacing(page: Page, bytes: Uint8Array) {
  await open(page, 'Restore');
  await chooseFile(page, bytes);
  await press(page, 'Replace books with this backup');
}

async function replaceWith(page: Page, bytes: Uint8Array) {
  await startReplacing(page, bytes);
  await expect(page.getByRole('tab', { name: 'Ledger', selected: true })).toBeVisible();
}

async function backUp(page: Page) {
  await open(page, 'Backup');
  const file = await downloadFrom(page, () => press(page, 'Back up now'));
  await expect(text(page, 'Backup file made')).toBeVisible();
  return file;
}

const recordsHere = async (page: Page) => opened((await backUp(page)).bytes).records;

/** The databases as the browser's private file system holds them. The app must not be running. */
async function storedFiles(page: Page): Promise<Buffer[]> {
  await page.goto('/manifest.webmanifest');
  const encoded = await page.evaluate<string[]>(`(async () => {
    const found = [];
    const walk = async (folder) => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await walk(entry);
        else found.push(new Uint8Array(await (await entry.getFile()).arrayBuffer()).toBase64());
      }
    };
    await walk(await navigator.storage.getDirectory());
    return found;
  })()`);
  return encoded.map((file) => Buffer.from(file, 'base64'));
}

async function liveDatabase(page: Page): Promise<Buffer> {
  const file = (await storedFiles(page)).find((stored) =>
    /^[./]*books\.db\0/.test(stored.toString('latin1', 0, 40)),
  )!;
  // The browser's file pool puts a header of its own first.
  return file.subarray(file.indexOf('SQLite format 3'));
}

async function integrityOf(page: Page) {
  const storage = await createMemoryStorage();
  storage.load('books', await liveDatabase(page));
  const verdict = await (await storage.open('books')).all('PRAGMA integrity_check');
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Ledger' })).toBeVisible();
  return verdict;
}

test('acceptance 7 and 9, known fault 8: back up, reset, then restore without restarting', async ({
  page,
}) => {
  const { first } = await files();
  await restoreAtFirstRun(page, first);
  const backup = await backUp(page);
  expect(backup.name).toBe('Ọjà-Foods-Ltd-2027-01-06.taxbook');
  await expectAccessible(page);

  await open(page, 'Reset');
  await fill(page, 'Type the business name', 'Oja Foods Ltd');
  await expect(button(page, 'Erase everything')).toBeDisabled();
  await fill(page, 'Type the business name', NAME);
  await expectAccessible(page);
  await press(page, 'Erase everything');

  await press(page, 'Restore a backup');
  await chooseFile(page, backup.bytes);
  await expect(page.getByTestId('backup-transactions')).toHaveText('Transactions25');
  await expect(page.getByTestId('backup-assets')).toHaveText('Assets3');
  await expect(page.getByTestId('preview-2026')).toContainText('₦210,000.00');
  await press(page, 'Restore these books');
  await expect(page.getByRole('tab', { name: 'Ledger', selected: true })).toBeVisible();
  expect(await recordsHere(page)).toEqual(opened(first).records);
});

test('acceptance 8: one changed byte gives an error and leaves the books alone', async ({ page }) => {
  const { first, later } = await files();
  await restoreAtFirstRun(page, first);
  // The file's date, the packed records, the manifest and the seal itself.
  for (const at of [10, 500, later.length - 300, later.length - 1]) {
    const changed = later.slice();
    changed[at]! ^= 1;
    await open(page, 'Restore');
    await chooseFile(page, changed);
    await expect(text(page, /its seal does not match/)).toBeVisible();
  }
  expect(await recordsHere(page)).toEqual(opened(first).records);
});

test('known fault 7, known fault 10: a restore and its undo both outlive a forced close', async ({
  page,
  desktop,
}) => {
  const { first, later } = await files();
  await restoreAtFirstRun(page, later);
  await open(page, 'Restore');
  await chooseFile(page, first);
  await expect(text(page, 'This backup is older than your books')).toBeVisible();
  await expect(page.getByTestId('effect-transactions')).toContainText('5 lost');
  await expectAccessible(page);
  await replaceWith(page, first);
  await desktop.kill();

  page = await desktop.restart();
  expect(await recordsHere(page)).toEqual(opened(first).records);
  expect(await integrityOf(page)).toEqual([{ integrity_check: 'ok' }]);
  await open(page, 'Restore');
  await press(page, 'Undo last restore');
  await press(page, 'Bring them back');
  await expect(text(page, 'The earlier books are back')).toBeVisible();
  expect(await recordsHere(page)).toEqual(opened(later).records);
});

test('reset leaves nothing readable in the browser’s files, the undo copy included', async ({ page }) => {
  const { first, later } = await files();
  await restoreAtFirstRun(page, first);
  await replaceWith(page, later);
  const holding = async () =>
    (await storedFiles(page)).filter((file) => file.includes('Freezer') || file.includes(NAME));
  expect(await holding()).toHaveLength(2);

  await page.goto('/reset');
  await fill(page, 'Type the business name', NAME);
  await press(page, 'Erase everything');
  await expect(button(page, 'Set up my business')).toBeVisible();
  expect(await holding()).toHaveLength(0);
});

test.describe('a restore that is cut off', () => {
  async function largeFile(name: string) {
    const { books } = await testBooks({ name });
    await addSales(books, 1);
    await books.write(async (repo) => {
      const [model] = await repo.transactions.all();
      await repo.transactions.putMany(
        Array.from({ length: 12_000 }, (_, index) => ({
          ...model!,
          id: `${name}${index}`,
          description: `${name} ${index}`,
        })),
      );
    });
    return backupOf(books);
  }

  /** Which company the books hold, once it is clear that they hold the whole of it and nothing else. */
  async function wholeCompany(page: Page, candidates: Record<string, Uint8Array>) {
    const records = await recordsHere(page);
    const name = String(records.company![0]!.name);
    expect(JSON.stringify(records) === JSON.stringify(opened(candidates[name]!).records)).toBe(true);
    expect(await integrityOf(page)).toEqual([{ integrity_check: 'ok' }]);
    return name;
  }

  /** Has SQLite's worker count its writes to disk, and stop dead before the nth until the browser is killed. */
  async function watchWrites(page: Page, stopAt = Infinity) {
    const [worker] = page.workers();
    await worker!.evaluate(`{
      // Wrapping an earlier wrapper would count each write twice.
      const write = (self.plainWrite ??= FileSystemSyncAccessHandle.prototype.write);
      self.writes = 0;
      FileSystemSyncAccessHandle.prototype.write = function (...parts) {
        if (++self.writes === ${stopAt}) {
          console.info('stopped');
          for (;;);
        }
        return write.apply(this, parts);
      };
    }`);
    return () => worker!.evaluate<number>('self.writes');
  }

  test('by a killed browser leaves wholly the old books or wholly the new', async ({ page, desktop }) => {
    const candidates = { A: await largeFile('A'), B: await largeFile('B') };
    await restoreAtFirstRun(page, candidates.B);
    const writesSoFar = await watchWrites(page);
    await replaceWith(page, candidates.A);
    const writes = await writesSoFar();

    // In the import, the undo copy and the swap's journal, and last with the live file half overwritten.
    for (const share of [0.08, 0.25, 0.6, 0.96]) {
      await watchWrites(page, Math.round(writes * share));
      const stopped = page.waitForEvent('console', (message) => message.text() === 'stopped');
      await startReplacing(page, candidates.B);
      await stopped;
      await desktop.kill();
      await desktop.launch();
      expect((await liveDatabase(desktop.page)).includes('B 100')).toBe(share > 0.9);
      page = await desktop.restart();
      expect(await wholeCompany(page, candidates)).toBe('A');
    }
    await open(page, 'Restore');
    await press(page, 'Undo last restore');
    await press(page, 'Bring them back');
    await expect(text(page, 'The earlier books are back')).toBeVisible();
    expect(await wholeCompany(page, candidates)).toBe('B');
  });

  test('by a full disk says "Could not save file" and leaves the old books', async ({ page, desktop }) => {
    const candidates = { [NAME]: (await files()).first, B: await largeFile('B') };
    await restoreAtFirstRun(page, candidates[NAME]);
    const devtools = await page.context().newCDPSession(page);
    const origin = desktop.address;
    // An open file keeps the space that it was promised, so the limit bites after a reload.
    const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
    await page.goto('/manifest.webmanifest');
    await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: Math.min(usage, 3e6) });
    await page.goto('/');
    await startReplacing(page, candidates.B);
    await expect(text(page, 'Could not save file')).toBeVisible();

    page = await desktop.restart();
    expect(await wholeCompany(page, candidates)).toBe(NAME);
    await replaceWith(page, candidates.B);
    expect(await wholeCompany(page, candidates)).toBe('B');
  });
});
