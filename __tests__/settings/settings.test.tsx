import { screen } from '@testing-library/react-native';
import { updateAppMeta } from '../../src/services/books/appMeta';
import { loadProfile } from '../../src/services/books/profile';
import {
  choose,
  fill,
  openTab,
  pick,
  press,
  renderApp,
  settle,
  switchYear,
  toggle,
} from '../support/renderApp';
import { addEntry } from '../support/testBooks';

const SALE = { type: 'income', category: 'sales', amount: '1000' } as const;

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Settings');
  return { ...app, company: async () => (await loadProfile(app.books))!.company };
}

test('the summary counts what is stored, and shows a backup made while it was out of view', async () => {
  const { books } = await openSettings();
  expect(screen.getByText('No backup has been made on this device.')).toBeVisible();
  await addEntry(books, SALE);
  await settle();
  expect(screen.getByTestId('count-transactions')).toHaveTextContent('1Transactions');

  await press('Device lock');
  await updateAppMeta(books, () => ({ lastBackupAt: books.now().toISOString(), changesSinceBackup: 2 }));
  await press('Back');
  expect(screen.getByText('Last backup made on 6 Jan 2027. 2 changes since.')).toBeVisible();
});

test('the profile can be edited', async () => {
  const { company } = await openSettings();
  await press('Business profile');
  await fill({ 'Business name': 'A&B <Ltd>', 'Tax ID': '0012345' });
  await press('More details');
  await toggle('The minimum tax rate applies');
  await press('Save');

  expect(await company()).toMatchObject({ name: 'A&B <Ltd>', taxId: '0012345', etrInScope: true });
  expect(screen.getByText('A&B <Ltd>')).toBeVisible();
});

test('a refusal from the books appears on its field', async () => {
  const { company } = await openSettings({ seed: (books) => addEntry(books, SALE) });
  await press('Business profile');
  await choose('Fiscal year starts in', 'April');
  await press('Save');

  expect(screen.getByText(/start cannot move once the books hold records/)).toBeVisible();
  expect(screen.queryByText('Not saved')).toBeNull();
  expect((await company()).fyStartMonth).toBe(1);
});

test('opening balances are stored and shown again', async () => {
  const { company } = await openSettings();
  await press('Opening balances');
  await fill({ 'Cash and bank balance': '₦250,000.5', 'Unused trading losses': '20000000' });
  await toggle('This balance was overdrawn');
  await press('Save');
  expect((await company()).opening).toMatchObject({
    cash: '-250000.50',
    loss: '20000000.00',
    vatCredit: '0.00',
  });

  await press('Opening balances');
  expect(screen.getByLabelText('Cash and bank balance')).toHaveDisplayValue('250,000.50');
  expect(screen.getByRole('switch', { name: 'This balance was overdrawn' })).toBeChecked();
});

test('VAT registration changes from a date inside the books', async () => {
  const { company } = await openSettings({ company: { vatRegistered: false } });
  await press('VAT registration');
  await fill({ 'From this date': '1/6/2025' });
  await press('Save');
  expect(screen.getByText(/before these books began/)).toBeVisible();

  await fill({ 'From this date': '1/6/2026' });
  await press('Save');
  expect((await company()).vatChanges).toEqual([{ from: '2026-06-01', registered: true }]);
  expect(screen.getByText('Registered')).toBeVisible();
});

test('the disclaimer names the text of the Act, what is left out, and both versions', async () => {
  await openSettings();
  await press('About these estimates');
  for (const words of [
    /certified professional/,
    /National Assembly’s copy/,
    /^Petroleum/,
    /^Free zones/,
    '1.0.0',
    'NTA-2025.1',
  ]) {
    expect(screen.getByText(words)).toBeVisible();
  }
});

test('the language and the active year outlast a restart', async () => {
  const { relaunch } = await openSettings();
  await switchYear('2026');
  await pick('Pidgin');
  await relaunch();
  await openTab('Settings');
  expect(screen.getByText('Wetin dey this device')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Year: 2026' })).toBeVisible();
});

test('the next year can be added, and becomes the active one', async () => {
  await openSettings();
  await switchYear('Add the next year');
  expect(await screen.findByRole('button', { name: 'Year: 2028' })).toBeVisible();
});
