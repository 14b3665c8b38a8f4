import { screen, within } from '@testing-library/react-native';
import { loadAppMeta } from '../../src/services/books/appMeta';
import { loadProfile } from '../../src/services/books/profile';
import { fill, openTab, press, renderApp, settle } from '../support/renderApp';
import {
  addAcceptanceRecords,
  addSales,
  backupOf,
  booksWithSales,
  entryCount,
  everythingIn,
} from './support';

const NAME = 'Ọjà Foods Ltd';

async function openData(link: 'Backup' | 'Restore' | 'Reset') {
  await openTab('Settings');
  await press(link);
}

async function backUp(label = 'Back up now') {
  await press(label);
  await screen.findByText('Backup file made');
}

async function preview() {
  await press('Choose backup file');
  await screen.findByTestId('backup-heading');
}

const inside = (testID: string) => within(screen.getByTestId(testID));
const clientB = async () => ({
  name: 'b.taxbook',
  bytes: await backupOf((await booksWithSales(3, 'Client B Ltd')).books),
});

test('acceptance 7 and known fault 8: back up, reset, then restore from first run without restarting', async () => {
  const { books, device } = await renderApp({ seed: addAcceptanceRecords });
  const before = await everythingIn(books);
  await openData('Backup');
  expect(screen.getByText('The file is not encrypted')).toBeTruthy();
  await backUp();
  await inside('last-backup').findByText('6 Jan 2027');
  device.answers.picked = device.calls.handedOver[0]!;

  await press('Back');
  await press('Reset');
  await fill({ 'Type the business name': NAME });
  await press('Erase everything');
  await press('Restore a backup');
  expect(await loadProfile(books)).toBeNull();

  await preview();
  expect(inside('backup-heading').getByText(NAME)).toBeTruthy();
  expect(inside('backup-transactions').getByText('25')).toBeTruthy();
  expect(inside('backup-assets').getByText('3')).toBeTruthy();
  expect(inside('preview-2026').getByText('₦210,000.00')).toBeTruthy();
  await press('Restore these books');
  expect(await screen.findByRole('tab', { name: 'Ledger', selected: true })).toBeTruthy();
  expect(await everythingIn(books)).toEqual(before);
});

test('acceptance 8: a file with one byte changed gives an error and changes nothing', async () => {
  const picked = await clientB();
  picked.bytes[200]! ^= 1;
  const { books } = await renderApp({ seed: (seeded) => addSales(seeded, 2), device: { picked } });
  const before = await everythingIn(books);
  await openData('Restore');
  await press('Choose backup file');
  expect(await screen.findByText(/The file is damaged/)).toBeTruthy();
  expect(screen.queryByText('Replace books with this backup')).toBeNull();
  expect(await everythingIn(books)).toEqual(before);
});

test('acceptance 9: the reset button stays disabled until the name is exact', async () => {
  const { books } = await renderApp();
  await openData('Reset');
  const erase = () => screen.getByRole('button', { name: 'Erase everything' });
  for (const typed of ['', 'Oja Foods Ltd', NAME.toLowerCase(), `${NAME} `, 'Ọjà Foods']) {
    await fill({ 'Type the business name': typed });
    expect(erase()).toBeDisabled();
  }
  await press('Erase everything');
  expect(await loadProfile(books)).not.toBeNull();
  await fill({ 'Type the business name': NAME.normalize('NFD') });
  expect(erase()).toBeEnabled();
});

test("known fault 7: another company's file is called that, and its restore can be undone after a restart", async () => {
  const { books, device, relaunch } = await renderApp({
    seed: (seeded) => addSales(seeded, 40),
    device: { picked: await clientB() },
  });
  await openData('Restore');
  await preview();
  expect(screen.getByText('This is another business’s backup')).toBeTruthy();
  expect(inside('effect-transactions').getByText('40 lost, 3 added')).toBeTruthy();
  expect(
    inside('preview-2026').getByLabelText('Income. In the file: ₦6,000.00. On this device: ₦820,000.00'),
  ).toBeTruthy();
  await backUp('Back up current books first');
  expect(device.calls.handedOver[0]!.name).toBe('Ọjà-Foods-Ltd-2027-01-06.taxbook');
  await press('Replace books with this backup');
  await screen.findByText('Books restored');
  await openTab('Settings');
  expect(screen.getAllByText('Client B Ltd')).not.toHaveLength(0);

  await relaunch();
  await openData('Restore');
  await press('Undo last restore');
  await press('Bring them back');
  await screen.findByText('The earlier books are back');
  expect(await entryCount(books)).toBe(40);
});

test('an older file of these books says so, and cancelling the picker or the preview changes nothing', async () => {
  const { books, device } = await renderApp({ seed: (seeded) => addSales(seeded, 2) });
  await openData('Backup');
  await backUp();
  await press('Back');
  await addSales(books, 5);
  const before = await everythingIn(books);

  await press('Restore');
  await press('Choose backup file');
  device.answers.picked = device.calls.handedOver[0]!;
  await preview();
  expect(screen.getByText('This backup is older than your books')).toBeTruthy();
  expect(screen.getByText('5 records here would be lost or changed')).toBeTruthy();
  await press('Cancel');
  expect(screen.queryByText('Undo last restore')).toBeNull();
  expect(await everythingIn(books)).toEqual(before);
});

test('a full disk says "Could not save file", and trying again works, for a backup and for a restore', async () => {
  const { books, device, storage } = await renderApp({ device: { diskFull: true, picked: await clientB() } });
  await openData('Backup');
  await press('Back up now');
  await screen.findByText(/^Could not save file/);
  expect((await loadAppMeta(books)).lastBackupAt).toBeNull();
  device.answers.diskFull = false;
  await backUp('Try again');

  await press('Back');
  await press('Restore');
  await preview();
  storage.beforeStatement = (sql) => {
    if (sql === 'COPY') throw new Error('database or disk is full');
  };
  await press('Replace books with this backup');
  await screen.findByText(/^Could not save file/);
  expect((await loadProfile(books))!.company.name).toBe(NAME);
  storage.beforeStatement = undefined;
  await press('Try again');
  await screen.findByText('Books restored');
});

test('a backup of books that restore would refuse says so at once', async () => {
  const { books } = await renderApp({ seed: (seeded) => addSales(seeded, 1) });
  await books.writeQuietly(({ sql }) => sql.run("UPDATE transactions SET date = '2026-02-30'"));
  await openData('Backup');
  await press('Back up now');
  expect(await screen.findByText(/^That file would not restore/)).toBeTruthy();
  expect(screen.getByText(/has a value for “date”/)).toBeTruthy();
});

test('known fault 12: a dismissed share sheet is never called saved, and one that hangs leaves the buttons working', async () => {
  const { books, device } = await renderApp();
  await openData('Reset');
  const { handOver } = device.files;
  const hanging = jest.fn(() => new Promise<never>(() => undefined));
  device.files.handOver = hanging;
  await press('Back up current books first');
  await settle();
  expect(hanging).toHaveBeenCalledTimes(1);

  device.files.handOver = handOver;
  await backUp('Back up current books first');
  expect(screen.getByText(/The app cannot tell whether it was kept/)).toBeTruthy();
  expect(screen.queryByText(/\b(saved|safe)\b/i)).toBeNull();
  await fill({ 'Type the business name': NAME });
  await press('Erase everything');
  await screen.findByText('Set up my business');
  expect(await loadProfile(books)).toBeNull();
});

test('the ledger asks for a backup sooner where the browser may clear the books, and stops once one is made', async () => {
  const { device, relaunch } = await renderApp({ seed: (books) => addSales(books, 20) });
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
  device.answers.persistent = false;
  await relaunch();
  expect(await screen.findByText(/20 records are on this device only/)).toBeTruthy();
  await press('Back up');
  await backUp();
  await press('Back');
  await settle();
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
});
