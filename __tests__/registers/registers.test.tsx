import { screen, within } from '@testing-library/react-native';
import type { Books } from '../../src/services/books/books';
import { saveAsset } from '../../src/services/books/assets';
import { startRun } from '../../src/services/books/payrollRuns';
import { choose, fill, inView, openTab, pick, press, renderApp, switchYear } from '../support/renderApp';
import { addEntry } from '../support/testBooks';
import { figure, VAN } from './support';

const card = (testId: string) => within(screen.getByTestId(testId));
const assetsIn = (books: Books) => books.read((repo) => repo.assets.all());

describe('cash flow', () => {
  it('acceptance 11: “Cash positive” is shown when income exceeds expenses', async () => {
    await renderApp();
    await press('Cash flow');
    expect(card('runway').getByText('Not enough data')).toBeTruthy();
    await press('Back');

    await press('Add transaction');
    await pick('Income');
    await fill({ Amount: '500,000' });
    await pick('No VAT');
    await press('Save');
    await press('Add transaction');
    await pick('Expense');
    await choose('Category', 'Rent');
    await fill({ Amount: '200,000' });
    await press('Save');

    await press('Cash flow');
    expect(card('runway').getByText('Cash positive')).toBeTruthy();
    expect(card('balance').getByText('₦300,000.00')).toBeTruthy();
  });

  it('shows the burn and the runway, and the chart’s figures as text', async () => {
    await renderApp({
      seed: async (books) => {
        await addEntry(books, { type: 'income', category: 'capital-in', amount: '7500000' });
        await addEntry(books, { category: 'rent', amount: '3000000', date: '2026-11-15' });
      },
    });
    await press('Cash flow');
    expect(card('burn').getByText('₦1,000,000.00')).toBeTruthy();
    expect(card('runway').getByText('4.5 months')).toBeTruthy();
    expect(screen.getAllByText('₦3,000,000.00')).toHaveLength(1);
  });
});

describe('assets', () => {
  it('takes an asset from before the books began, asking for its written-down value', async () => {
    await renderApp();
    await press('Assets');
    await press('Add asset');
    await fill({ Name: 'Cold room', Cost: '10,000,000', 'Date acquired': '01/05/2024' });
    await choose('Class', 'Plant and machinery');
    await press('Save');
    expect(screen.getByText(/enter its tax written-down value/)).toBeTruthy();
    await fill({ 'Written-down value on 1 Jan 2026': '6,000,000', 'Years already claimed': '2' });
    await press('Save');
    await switchYear('2026');
    expect(screen.getAllByText('₦4,000,000.00')).toHaveLength(2);
  });

  it('registers capex that has no asset, prefilled from its entry', async () => {
    const { books } = await renderApp({
      seed: (opened) =>
        addEntry(opened, { type: 'capex', description: 'Oven', amount: '900000', addToRegister: false }),
    });
    await press('Assets');
    await press('Oven');
    await choose('Class', 'Plant and machinery');
    await press('Save');
    expect(await assetsIn(books)).toMatchObject([
      { name: 'Oven', cost: '900000.00', acquiredOn: '2026-03-10', sourceTransactionId: expect.any(String) },
    ]);
    expect(screen.queryByText('Capex that is not in the register')).toBeNull();
  });

  it('sells an asset through one ledger entry, which feeds the gain', async () => {
    const { books } = await renderApp({ seed: (opened) => saveAsset(opened, 'van', VAN) });
    await press('Assets');
    await press('Van');
    await press('Sell or dispose');
    await fill({ Amount: '7,000,000' });
    await press('Save');
    expect(screen.getByText('Sold on 6 Jan 2027 for')).toBeTruthy();
    expect(screen.queryByText('Delete asset')).toBeNull();
    expect(await figure(books, 'cgt/2027/chargeableGains')).toBe('1000000.00');
  });

  it('deletes an asset after asking', async () => {
    await renderApp({ seed: (opened) => saveAsset(opened, 'van', VAN) });
    await press('Assets');
    await press('Van');
    await fill({ Name: 'Half-typed' });
    await press('Delete asset');
    await press('Delete');
    expect(screen.getByText('No assets yet')).toBeTruthy();
  });
});

describe('closing a year', () => {
  it('checks first, leads to the stock count, needs the final turnover, and asks before reopening', async () => {
    const { books } = await renderApp({
      company: { turnoverEstimate: '150000000' },
      seed: async (opened) => {
        await addEntry(opened, { type: 'income', category: 'sales', amount: '60000000' });
        await addEntry(opened, { category: 'stock', amount: '9000000' });
        await startRun(opened, '2026-12');
      },
    });
    await openTab('Settings');
    await press('Fiscal years');
    await press('Close 2026');
    expect(screen.getByText('1 payroll run is still a draft')).toBeTruthy();

    await press('1 stock item is not counted');
    await press('General stock');
    await fill({ 'Closing stock': '5,000,000' });
    await press('Save');
    expect(card('cogs').getByText('₦4,000,000.00')).toBeTruthy();
    await press('Back');
    expect(screen.getByText('No stock is waiting to be counted')).toBeTruthy();

    expect(screen.getByRole('button', { name: 'Close 2026' })).toBeDisabled();
    await pick('The ledger’s');
    await press('Close 2026');
    expect(inView().getByText(/still a draft/)).toBeTruthy();
    await press('Close the year');
    expect(card('year-2026').getByText('Closed')).toBeTruthy();
    expect(await figure(books, 'cit/2026/tax')).toBe('0.00');

    await press('Reopen 2026');
    await press('Cancel');
    expect(card('year-2026').getByText('Closed')).toBeTruthy();
    await press('Reopen 2026');
    await press('Reopen 2026');
    expect(card('year-2026').getByText('Open')).toBeTruthy();
  });
});
