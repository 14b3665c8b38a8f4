import { screen } from '@testing-library/react-native';
import { markFiled } from '../../src/services/books/filings';
import { fill, inView, openTab, pick, press, renderApp } from '../support/renderApp';
import { addEntry } from '../support/testBooks';

const now = new Date(2026, 1, 15);
const sale = { type: 'income', category: 'sales', date: '2026-01-10', vatStatus: 'standard' } as const;

test('an edit of a filed period asks first, and the difference then shows', async () => {
  await renderApp({
    now,
    async seed(books) {
      await addEntry(books, { ...sale, amount: '1,000,000' });
      await markFiled(books, ['vat/2026-01']);
    },
  });
  await press('Add transaction');
  await pick('Income');
  await fill({ Amount: '200,000', Date: '20/01/2026' });
  await press('Save');
  expect(inView().getByText(/from ₦75,000.00 to ₦90,000.00/)).toBeOnTheScreen();
  await press('Change it anyway');
  await openTab('Tax');
  await press('VAT, January 2026');
  expect(screen.getByText(/VAT payable.*a difference of ₦15,000.00/)).toBeOnTheScreen();
});

test('an individual’s reliefs and an adjustment reach the bands', async () => {
  await renderApp({
    now,
    company: { entityType: 'individual' },
    seed: (books) => addEntry(books, { ...sale, amount: '3,000,000' }),
  });
  await openTab('Tax');
  await press('PIT and PAYE');
  await press('Your income and reliefs');
  await fill({ 'Rent paid': '1,000,000' });
  await press('Save');
  // 15% of 3,000,000 less 200,000 of rent relief and the free 800,000.
  expect(screen.getByTestId('headline')).toHaveTextContent(/₦300,000.00/);
  await press('Add an adjustment');
  await fill({ 'What it is for': 'Private travel', Amount: '100,000' });
  await press('Save');
  expect(screen.getByTestId('headline')).toHaveTextContent(/₦315,000.00/);
});
