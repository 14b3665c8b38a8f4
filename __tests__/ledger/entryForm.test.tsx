import { fireEvent, screen, within } from '@testing-library/react-native';
import { saveCounterparty } from '../../src/services/books/counterparties';
import { loadAppMeta } from '../../src/services/books/appMeta';
import { choose, fill, inView, pick, press, renderApp, settle, toggle } from '../support/renderApp';
import { add, addBankLine, allAssets, allEntries, lockPayroll } from './support';

async function openForm(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await press('Add transaction');
  return app;
}
const typedIn = (label: string) => screen.getByLabelText(label).props.value;
const figures = () =>
  ['value', 'vat', 'wht', 'cash'].map(
    (name) => within(screen.getByTestId(`figure-${name}`)).getByText(/₦/).props.children,
  );
const PARTY = { taxId: '', kind: '', resident: true, address: '', state: '' };

it('acceptance 1: a pasted amount is stored as a plain figure', async () => {
  const { books } = await renderApp();
  expect(screen.getByText('No transactions yet')).toBeVisible();
  await press('Add a transaction');
  await fill({ Amount: '₦1,250,000.50' });
  await choose('Category', 'Rent');
  await press('Save');
  expect(await allEntries(books)).toMatchObject([
    { type: 'expense', amount: '1250000.50', date: '2027-01-06', paidOn: '2027-01-06', vatStatus: 'exempt' },
  ]);
  expect(within(screen.getByTestId('total-expense')).getByText('₦1,250,000.50')).toBeVisible();
  expect((await loadAppMeta(books)).milestoneCount).toBe(1);
});

it('acceptance 6: capex goes into the register, linked to its transaction', async () => {
  const { books } = await openForm();
  await pick('Capex');
  expect(screen.getByRole('switch', { name: 'Add to register' })).toBeChecked();
  await fill({ Amount: '8,000,000', Description: 'Delivery van' });
  await choose('Asset class', 'Motor vehicles');
  await press('Save');
  expect(screen.getByDisplayValue('Delivery van')).toBeVisible();
  await press('Save');
  await press('Assets');
  expect(screen.getByText('Delivery van')).toBeVisible();
  const [entry] = await allEntries(books);
  expect(await allAssets(books)).toMatchObject([
    { assetClass: 'vehicle', cost: '8000000.00', sourceTransactionId: entry!.id },
  ]);
});

describe('bad input', () => {
  it('is named on each field, and what was typed stays', async () => {
    const { books } = await openForm();
    await press(/Withholding tax/);
    await fill({ Amount: '12x', Date: '31/02/2027', 'WHT rate': '101', Description: 'Kept' });
    await press('Save');
    for (const fault of [
      /cannot contain “x”/,
      /not a real date/,
      /between 0 and 100/,
      'Choose a category.',
    ]) {
      expect(screen.getByText(fault)).toBeVisible();
    }
    expect(['Amount', 'Date', 'WHT rate', 'Description'].map(typedIn)).toEqual([
      '12x',
      '31/02/2027',
      '101',
      'Kept',
    ]);

    await choose('Category', 'Utilities');
    for (const [fields, fault] of [
      [{ Amount: '0', Date: '05/01/2027', 'WHT rate': '' }, /must be above nil/],
      [{ Amount: '100', Date: '31/12/2025' }, /before these books began/],
      [{ Date: '05/01/2027', 'Paid on': '31/12/2025' }, /before these books began/],
      [{ 'Paid on': '', 'VAT amount': '101' }, /VAT cannot be more than/],
    ] as const) {
      await fill(fields);
      await press('Save');
      expect(screen.getByText(fault)).toBeVisible();
    }
    expect(await allEntries(books)).toEqual([]);
  });

  it('known fault 2: one decimal digit is tenths of a naira', async () => {
    const { books } = await openForm();
    await fill({ Amount: '₦7,310.4' });
    await choose('Category', 'Rent');
    await press('Save');
    expect(await allEntries(books)).toMatchObject([{ amount: '7310.40' }]);
  });

  it.each([
    ['known fault 3: continental separators are refused', '1.250,50', /cannot come after the decimal point/],
    ['known fault 3: a decimal comma is refused', '12,5', /followed by exactly three digits/],
    ['known fault 4: a bracketed negative is refused', '(7,500.00)', /cannot contain “\(”/],
  ])('%s', async (_name, typed, fault) => {
    const { books } = await openForm();
    await fill({ Amount: typed });
    await choose('Category', 'Rent');
    await press('Save');
    expect(screen.getByText(fault)).toBeVisible();
    expect(await allEntries(books)).toEqual([]);
  });

  it('a double tap on Save stores one record', async () => {
    const { books } = await openForm();
    await fill({ Amount: '500' });
    await choose('Category', 'Rent');
    const save = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(save);
    fireEvent.press(save);
    await settle();
    expect(await allEntries(books)).toHaveLength(1);
  });

  it('a failed write stores nothing, says so, and can be tried again', async () => {
    const { books, storage } = await openForm();
    await pick('Capex');
    await fill({ Amount: '500' });
    storage.beforeStatement = (sql) => {
      if (sql.startsWith('INSERT INTO assets')) throw new Error('disk I/O error');
    };
    await press('Save');
    expect(screen.getByText(/Could not save, so nothing was changed/)).toBeVisible();
    expect([await allEntries(books), typedIn('Amount')]).toEqual([[], '500']);
    storage.beforeStatement = undefined;
    await press('Save');
    expect(await allEntries(books)).toHaveLength(1);
  });

  it('leaving a changed form asks first', async () => {
    await openForm();
    await fill({ Amount: '500' });
    await press('Back');
    await press('Keep editing');
    expect(typedIn('Amount')).toBe('500');
  });
});

it('known fault 5: an entry made at twenty past midnight on New Year’s Day is in the new year', async () => {
  const { books } = await openForm({ now: new Date(2027, 0, 1, 0, 20) });
  await pick('Income');
  await fill({ Amount: '1000' });
  await press('Save');
  expect(await allEntries(books)).toMatchObject([{ date: '2027-01-01', fiscalYearId: '2027' }]);
  expect(screen.getByText('1 Jan 2027')).toBeVisible();
});

it('known fault 16: amounts that include VAT split to the kobo and add up', async () => {
  const { books } = await openForm();
  await pick('Income');
  await toggle('Amount includes VAT');
  await fill({ Amount: '1000' });
  expect(figures()).toEqual(['₦930.23', '₦69.77', '₦0.00', '₦1,000.00']);
  await press('Save and add another');
  expect(typedIn('Amount')).toBe('');
  await fill({ Amount: '2500' });
  await press('Save');
  expect(await allEntries(books)).toMatchObject([
    { amount: '930.23', vatAmount: '69.77' },
    { amount: '2325.58', vatAmount: '174.42' },
  ]);
});

describe('defaults', () => {
  it.each([
    [{ entityType: 'ngo' }, { category: 'grants', vatStatus: 'none' }],
    [{ sector: 'agriculture' }, { category: 'farm-sales', vatStatus: 'zero' }],
    [{ vatRegistered: false }, { category: 'sales', vatStatus: 'none' }],
  ] as const)('for the income of %j', async (company, expected) => {
    const { books } = await openForm({ company });
    await pick('Income');
    await fill({ Amount: '1000' });
    await press('Save');
    expect(await allEntries(books)).toMatchObject([expected]);
  });

  it('prefill VAT, which can be typed over until the amount changes', async () => {
    await openForm();
    await fill({ Amount: '1000' });
    await choose('Category', 'Utilities');
    expect(typedIn('VAT amount')).toBe('75.00');
    await fill({ 'VAT amount': '74.99' });
    expect(figures()).toEqual(['₦1,000.00', '₦74.99', '₦0.00', '₦1,074.99']);
    await fill({ Amount: '2000' });
    expect(typedIn('VAT amount')).toBe('150.00');
    await pick('No VAT');
    await choose('Category', 'Marketing');
    expect(figures()[1]).toBe('₦0.00');
  });

  it('suggest WHT, doubled until the payee’s tax ID is supplied', async () => {
    const { books } = await openForm({
      seed: (books) => saveCounterparty(books, 'bola', { ...PARTY, name: 'Bola' }),
    });
    await fill({ Amount: '100000' });
    await choose('Category', 'Professional fees');
    await choose('Counterparty', 'Bola');
    await press(/Withholding tax/);
    await choose('Kind of payment', 'Professional, consultancy or commission fees');
    expect(typedIn('WHT rate')).toBe('10');
    expect(screen.getByText(/twice the usual rate/)).toBeVisible();

    await press('Edit their details');
    await pick('Individual');
    await fill({ 'Tax ID': '1234567890123' });
    await press('Save');
    expect(figures()).toEqual(['₦100,000.00', '₦7,500.00', '₦5,000.00', '₦102,500.00']);
    expect(screen.getByText(/January 2027 comes to ₦100,000.00, which is within/)).toBeVisible();
    await press('Save');
    expect(await allEntries(books)).toMatchObject([
      { whtRate: '5', whtAuthority: 'state', whtKind: 'professional' },
    ]);
  });

  it('tell an individual that they need not deduct WHT', async () => {
    await openForm({ company: { entityType: 'individual' } });
    await press(/Withholding tax/);
    expect(screen.getByText(/Individuals need not deduct/)).toBeVisible();
  });

  it('come from the counterparty’s last entry', async () => {
    const last = { counterparty: 'Bola', category: 'repairs', vatStatus: 'none', whtRate: '2' } as const;
    const { books } = await openForm({ seed: (books) => add(books, last) });
    await fill({ Amount: '5000' });
    await choose('Counterparty', 'Bola');
    await press('Save');
    expect((await allEntries(books))[1]).toMatchObject({
      category: 'repairs',
      vatStatus: 'none',
      whtAmount: '100.00',
    });
  });

  it('offer net pay in place of wages in a month with a locked run', async () => {
    const { books } = await openForm({ seed: (books) => lockPayroll(books, '2026-12') });
    await fill({ Amount: '777' });
    await choose('Category', 'Wages outside payroll');
    expect(screen.queryByText('Use net pay instead')).toBeNull();
    await fill({ Date: '28/12/2026' });
    await press('Use net pay instead');
    await press('Save');
    expect((await allEntries(books)).find(({ amount }) => amount === '777.00')?.category).toBe('net-pay');
  });

  it.each([
    ['VAT paid over', '2026-03'],
    ['Income tax paid', '2025'],
  ])('put %s against the period before its date', async (category, taxPeriod) => {
    const { books } = await openForm();
    await choose('Category', category);
    await fill({ Amount: '900', Date: '20/04/2026' });
    await press('Save');
    expect(await allEntries(books)).toMatchObject([{ taxPeriod, vatStatus: 'none' }]);
  });
});

it('sells an asset with selling costs and an exemption', async () => {
  const { books } = await openForm({
    seed: (books) => add(books, { type: 'capex', description: 'Plot', assetClass: 'land' }),
  });
  await pick('Disposal');
  await choose('Asset', 'Plot');
  await fill({ Amount: '9000', 'Selling costs': '500' });
  await choose('Exemption', 'A gift');
  expect(figures()).toEqual(['₦9,000.00', '₦0.00', '₦0.00', '₦8,500.00']);
  await press('Save');
  expect((await allEntries(books))[1]).toMatchObject({
    type: 'disposal',
    sellingCosts: '500.00',
    gainRelief: 'gift',
  });
});

it('keeps a bank line’s cash as it is given a category', async () => {
  const { books } = await renderApp({ seed: (books) => addBankLine(books, 'expense', '1075', '2027-01-04') });
  await press('Bank 1075');
  await choose('Category', 'Utilities');
  expect(figures()).toEqual(['₦1,000.00', '₦75.00', '₦0.00', '₦1,075.00']);
  await press('Save');
  expect(await allEntries(books)).toMatchObject([{ amount: '1000.00', vatAmount: '75.00' }]);
});

it('changes no figure of a stored entry when its category changes', async () => {
  const fees = {
    description: 'Fees',
    date: '2027-01-04',
    category: 'repairs',
    vatStatus: 'standard',
    vatAmount: '70',
  } as const;
  const { books } = await renderApp({ seed: (books) => add(books, fees) });
  await press('Fees');
  await choose('Category', 'Rent');
  await press('Save');
  expect(await allEntries(books)).toMatchObject([
    { category: 'rent', amount: '1000.00', vatAmount: '70.00' },
  ]);
});

it('shows an entry dated last year, by moving the ledger to that year', async () => {
  await openForm();
  await fill({ Amount: '500', Description: 'Old bill', Date: '10/03/2026' });
  await choose('Category', 'Rent');
  await press('Save');
  expect(inView().getByRole('button', { name: 'Year: 2026' })).toBeVisible();
  expect(screen.getByText('Old bill')).toBeVisible();
});
