import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../support/renderApp';
import { addEntry } from '../support/testBooks';
import { enterOpening } from './support';

async function openCit(company: object, sales: string, costs = '', loss = '') {
  await renderApp({
    company,
    now: new Date(2026, 5, 15),
    async seed(books) {
      await enterOpening(books, { loss });
      await addEntry(books, { type: 'income', category: 'sales', amount: sales });
      if (costs) await addEntry(books, { category: 'rent', amount: costs });
    },
  });
  await openTab('Tax');
  await press('CIT');
}

const expectLine = (id: string, amount: string) =>
  expect(screen.getAllByTestId(id)[0]).toHaveTextContent(amount, { exact: false });

test('acceptance 3: a small company pays no CIT and no levy', async () => {
  await openCit(
    { turnoverEstimate: '80,000,000', fixedAssetsTotal: '100,000,000' },
    '80,000,000',
    '30,000,000',
  );
  expectLine('cit/2026/taxableProfit', '₦50,000,000.00');
  expectLine('cit/2026/tax', '₦0.00');
  expectLine('cit/2026/levy', '₦0.00');
});

test('acceptance 4: a large company pays 30% and the 4% levy', async () => {
  await openCit({ turnoverEstimate: '500,000,000' }, '500,000,000', '400,000,000');
  expectLine('cit/2026/tax', '₦30,000,000.00');
  expectLine('cit/2026/levy', '₦4,000,000.00');
});

test('acceptance 5: loss relief stops at adjusted profit, and the rest carries', async () => {
  await openCit({ turnoverEstimate: '500,000,000' }, '12,000,000', '', '20,000,000');
  expectLine('relief/2026/lossUsed', '₦12,000,000.00');
  expectLine('relief/2026/lossCarried', '₦8,000,000.00');
});
