import { screen } from '@testing-library/react-native';
import { payMonth, saveStaff } from '../payroll/support';
import { inView, openTab, press, renderApp } from '../support/renderApp';
import { buy, earn, LARGE, trade } from './support';

const now = new Date(2026, 11, 15);
const expectText = (text: string | RegExp) => expect(inView().getAllByText(text)[0]).toBeOnTheScreen();

test('PAYE leads from a state down to a pay slip', async () => {
  await renderApp({
    now,
    async seed(books) {
      await saveStaff(books, { name: 'Ada Obi', state: '' });
      await payMonth(books, '2026-01');
      await saveStaff(books, { name: 'Ada Obi', state: 'Enugu' });
    },
  });
  await openTab('Tax');
  await press('PIT and PAYE');
  expect(inView().queryByText('No state given')).toBeNull();
  for (const name of ['Enugu', 'Enugu, January 2026', 'Ada Obi']) await press(name);
  expectText('₦350,830.00');
});

test('CIT leads from its allowances down to an asset, with the rate and the law', async () => {
  await renderApp({
    now,
    company: LARGE,
    async seed(books) {
      await earn(books, '10,000,000');
      await buy(books, 'vehicle', '8,000,000', { description: 'Van' });
    },
  });
  await openTab('Tax');
  await press('CIT');
  for (const name of [
    'Capital allowances',
    'Allowances available',
    'Allowances of this year',
    'Allowances on the register’s assets',
    'Van: allowance',
  ])
    await press(name);
  expectText(/25% of its cost of ₦8,000,000.00/);
  expectText('The law: Nigeria Tax Act 2025, Sch.1 para 6');
  await press('Open the asset');
  expect(inView().getByDisplayValue('Van')).toBeOnTheScreen();
});

test('a share sale’s exemption leads to the sales that were tested', async () => {
  await renderApp({ now, seed: (books) => trade(books, 'shares', '1,000,000', '3,000,000') });
  await openTab('Tax');
  await press('CGT');
  await press('Exempt: small share sales');
  expectText(/From April 2025 to March 2026, share proceeds were ₦3,000,000.00/);
  await press('Share proceeds, twelve months');
  await press('Proceeds');
  await press('Open the entry');
  expect(inView().getByDisplayValue('3,000,000.00')).toBeOnTheScreen();
});

test('the hub shows money owed ahead of nil returns, which are marked filed together', async () => {
  await renderApp({
    now,
    seed: (books) => earn(books, '1,000,000', { date: '2026-10-10', vatStatus: 'standard', whtRate: '5' }),
  });
  await openTab('Tax');
  expect(screen.getByTestId('due-vat/2026-10')).toHaveTextContent(/Due 21 Nov 2026.*Overdue.*₦75,000.00/);
  await press('9 nil VAT returns are overdue');
  await press('Mark them filed');
  await press('Mark them filed');
  expectText('1 item is overdue');

  await press('Back');
  await press('WHT');
  expectText(/1 credit note, for ₦50,000.00, has not arrived/);
  await press('Mark the credit note for ₦50,000.00 as received');
  expectText('Credit note received');
  expect(inView().queryByText(/has not arrived/)).toBeNull();
});

test('an outgrown VAT exemption is named on the hub, and one tap drops an estimate that alone makes tax', async () => {
  await renderApp({
    now,
    company: { ...LARGE, vatRegistered: false },
    seed: (books) => earn(books, '60,000,000'),
  });
  await openTab('Tax');
  expectText(/has outgrown the small-business exemption/);
  expect(screen.getByTestId('tax-cit')).toHaveTextContent(/₦20,400,000.00.*Rests on your turnover estimate/);
  await press('Use the ledger’s turnover');
  await press('CIT');
  expect(screen.getByTestId('headline')).toHaveTextContent(/₦0.00/);
  expectText(/Two official prints of the Act disagree.*would be ₦20,400,000.00/);
});
