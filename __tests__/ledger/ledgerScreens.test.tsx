import { screen, within } from '@testing-library/react-native';
import type { Books } from '../../src/services/books/books';
import { loadCounterparties } from '../../src/services/books/counterparties';
import { closeYear } from '../../src/services/books/yearClose';
import { choose, fill, pick, press, renderApp, switchYear, toggle, settle } from '../support/renderApp';
import { add, addBankLine, allAssets, allEntries, profileOf } from './support';

const date = '2027-01-04';
async function seed(books: Books) {
  await add(books, {
    date,
    description: 'Ọjà rent',
    amount: '90000',
    counterparty: 'Landlord',
    invoiceNumber: 'R1',
  });
  await add(books, {
    date,
    description: 'Yams',
    amount: '200000',
    type: 'income',
    category: 'sales',
    paid: false,
    counterparty: 'Bola',
  });
}
const total = (type: string) => within(screen.getByTestId(`total-${type}`)).getByText(/₦/).props.children;

it.each([390, 1280])('filters and searches with totals that follow, at %i px', async (width) => {
  await renderApp({ seed, width });
  expect([total('income'), total('expense')]).toEqual(['₦200,000.00', '₦90,000.00']);
  await fill({ 'Search the ledger': 'oja' });
  expect(screen.queryByText('Yams')).toBeNull();
  expect([total('income'), total('expense')]).toEqual(['₦0.00', '₦90,000.00']);
  await pick('Income');
  expect(screen.getByText('Nothing matches')).toBeVisible();
  await press('Clear filters');
  expect(screen.getByText('Yams')).toBeVisible();
  // The search box shows what was typed until the keys have paused.
  await settle(250);
  expect(screen.getByLabelText('Search the ledger').props.value).toBe('');
  expect(screen.getByText('Yams')).toBeVisible();
});

it('points to an entry that the filters hide, and to a year that has entries', async () => {
  await renderApp({ seed });
  await pick('Income');
  await press('Add transaction');
  await fill({ Amount: '5' });
  await choose('Category', 'Rent');
  await press('Save');
  expect(screen.getByText(/Your transaction of 6 Jan 2027 is saved/)).toBeVisible();
  await switchYear('2026');
  expect(screen.getByText('Show 2027, which has 3 transactions')).toBeVisible();
});

it('duplicates an entry for today, without its invoice number', async () => {
  const { books } = await renderApp({ seed });
  await press('Actions for Ọjà rent');
  await press('Duplicate');
  await press('Save');
  const [original, , copy] = await allEntries(books);
  expect(copy).toMatchObject({
    amount: '90000.00',
    counterpartyId: original!.counterpartyId,
    date: '2027-01-06',
    invoiceNumber: '',
  });
});

it('asks about the asset when capex is deleted from a changed form, and undoes both', async () => {
  const { books } = await renderApp({
    seed: (books) => add(books, { date, type: 'capex', description: 'Van' }),
  });
  const before = [await allEntries(books), await allAssets(books)];
  await press('Van');
  await fill({ Amount: '7' });
  await press('Delete');
  await press('Delete both');
  expect(screen.getByText('No transactions yet')).toBeVisible();
  expect(await allAssets(books)).toEqual([]);
  await press('Undo');
  expect([await allEntries(books), await allAssets(books)]).toEqual(before);
});

it('recategorises the waiting bank lines together', async () => {
  const { books } = await renderApp({
    seed: async (books) => {
      await seed(books);
      for (const cash of ['1075', '2150']) await addBankLine(books, 'expense', cash, date);
    },
  });
  expect(screen.getByText(/2 transactions, ₦3,225.00 in all, have no category/)).toBeVisible();
  await press('Show them');
  await press('Select');
  await press('Select all');
  await press('Recategorise');
  await choose('Category', 'Utilities');
  await press('Save');
  expect((await allEntries(books)).map(({ amount }) => amount)).toEqual([
    '90000.00',
    '200000.00',
    '1000.00',
    '2000.00',
  ]);
  expect(screen.queryByText(/have no category/)).toBeNull();
});

it('drops ticks when the filter changes, so that nothing hidden is deleted', async () => {
  await renderApp({ seed });
  await press('Select');
  await toggle('Select Yams');
  expect(screen.getByText('1 selected')).toBeVisible();
  await pick('Expense');
  expect(screen.getByText('0 selected')).toBeVisible();
});

it('lists who owes, and marks an invoice paid on a chosen day', async () => {
  const { books } = await renderApp({ seed });
  await press('Unpaid');
  expect(screen.getByText('1 unpaid, since 4 Jan 2027')).toBeVisible();
  await press('Mark paid: Yams');
  await fill({ 'Paid on': '05/01/2027' });
  await press('Mark paid');
  expect(screen.getByText('Nobody owes you')).toBeVisible();
  expect((await allEntries(books))[1]?.paidOn).toBe('2027-01-05');
});

it('shows an entry of a closed year read-only, and marks it paid', async () => {
  const { books } = await renderApp({
    seed: async (books) => {
      await add(books, { description: 'Old bill', paid: false });
      await closeYear(books, '2026');
    },
  });
  await switchYear('2026');
  await press('Old bill');
  expect(screen.getByText(/belongs to a closed year/)).toBeVisible();
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await press('Mark paid');
  await press('Mark paid');
  expect(await allEntries(books)).toMatchObject([{ paidOn: '2027-01-06' }]);
});

it('merges counterparties', async () => {
  const { books } = await renderApp({ seed });
  await press('Counterparties');
  await press('Actions for Bola');
  await press('Merge');
  await choose('Merge into', 'Landlord');
  await press('Merge');
  expect(await loadCounterparties(books)).toMatchObject([{ name: 'Landlord', entries: 2 }]);
});

it('adds and archives a category', async () => {
  const { books } = await renderApp();
  await press('Categories');
  await press('Add a category');
  await fill({ Name: 'Security' });
  await press('Save');
  await press('Actions for Security');
  await press('Archive');
  expect([...(await profileOf(books)).categories.values()].at(-1)).toMatchObject({
    name: 'Security',
    treatment: 'deductible',
    archived: true,
  });
});
