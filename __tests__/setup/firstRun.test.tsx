import { render, screen } from '@testing-library/react-native';
import { Root } from '../../src/navigation/Root';
import { loadProfile } from '../../src/services/books/profile';
import { Refusal } from '../../src/types/message';
import {
  choose,
  completeFirstRun,
  fill,
  openTab,
  pick,
  press,
  renderApp,
  toggle,
} from '../support/renderApp';

const ACCEPT = 'I understand that the figures are estimates';

test('first run stores the profile, makes every year up to today’s and opens the ledger', async () => {
  const { books } = await renderApp({ company: null });
  await press('Set up my business');
  await pick('NGO');
  await choose('Sector', 'Education');
  await toggle('Registered for VAT');
  await fill({
    'Business name': 'Ìmọ́lẹ̀ Trust',
    'Date business began': '5/3/2019',
    'Yearly turnover estimate': '₦80,000,000',
  });
  await toggle(ACCEPT);
  await press('Start my books');

  expect(await screen.findByRole('tab', { name: 'Ledger' })).toBeSelected();
  const { company, years } = (await loadProfile(books))!;
  expect(company).toMatchObject({
    entityType: 'ngo',
    sector: 'education',
    vatRegistered: true,
    businessStartedOn: '2019-03-05',
    turnoverEstimate: '80000000.00',
  });
  expect(years.map(({ label }) => label)).toEqual(['2026', '2027']);
});

test('the years on offer follow the month in which the year starts', async () => {
  const { books } = await renderApp({ company: null });
  await press('Set up my business');
  await choose('Fiscal year starts in', 'July');
  await choose('First year to keep here', '2026/27');
  await fill({ 'Business name': 'July Ltd' });
  await toggle(ACCEPT);
  await press('Start my books');

  expect((await loadProfile(books))!.years).toMatchObject([
    { startDate: '2026-07-01', endDate: '2027-06-30' },
  ]);
});

test('each field names its own fault and keeps what was typed, and the disclaimer must be acknowledged', async () => {
  const { books } = await renderApp({ company: null });
  await press('Set up my business');
  await fill({ 'Date business began': '31/02/2026', 'Total fixed assets': '12k' });
  await press('Start my books');

  expect(screen.getByText('Fill this in.')).toBeVisible();
  expect(screen.getByText(/not a real date/)).toBeVisible();
  expect(screen.getByText('An amount cannot contain “k”.')).toBeVisible();
  expect(screen.getByText('Tick this to continue.')).toBeVisible();
  expect(screen.getByLabelText('Date business began')).toHaveDisplayValue('31/02/2026');
  expect(await loadProfile(books)).toBeNull();
});

test('the full disclaimer can be read before there are any books', async () => {
  await renderApp({ company: null });
  await press(/These figures are estimates/);
  expect(screen.getByText(/National Assembly’s copy/)).toBeVisible();
  await press('Back');
  await completeFirstRun();
  expect(await screen.findByRole('tab', { name: 'Ledger' })).toBeSelected();
});

test.each([
  [new Refusal('device.openElsewhere'), 'Open in another tab'],
  [new Error('file is not a database'), /file is not a database/],
])('books that cannot be opened say why: %s', async (error, words) => {
  render(<Root starting={Promise.reject(error)} />);
  expect(await screen.findByText(words)).toBeVisible();
});

test('after a restart for a full disk, the app says that nothing was saved', async () => {
  await renderApp({ restartedForFullDisk: true });
  expect(screen.getByText(/^Could not save file/)).toBeVisible();
});

test('the sample books are marked on every screen, and leaving them returns to first run', async () => {
  const { books } = await renderApp({ company: null });
  await press('Try sample books');
  await openTab('Settings');
  await press('Business profile');
  expect(screen.getByText('Sample books, not real')).toBeVisible();

  await press('Leave the sample');
  await press('Cancel');
  expect((await loadProfile(books))!.company.isSample).toBe(true);

  await press('Leave the sample');
  await press('Erase the sample');
  await completeFirstRun();
  expect(await screen.findByRole('tab', { name: 'Ledger' })).toBeSelected();
  expect(screen.queryByText('Sample books, not real')).toBeNull();
  expect(await books.read((repo) => repo.transactions.count())).toBe(0);
});
