import { screen } from '@testing-library/react-native';
import { loadInventory, saveItem } from '../../src/services/books/inventory';
import { choose, fill, pick, press, renderApp, toggle } from '../support/renderApp';
import { add, allEntries } from './support';

it('links a stock purchase to its item, and keeps its VAT for exempt sales', async () => {
  const { books } = await renderApp({
    seed: (books) => saveItem(books, 'rice', '2026', { name: 'Rice', opening: '', closing: '' }),
  });
  await press('Add transaction');
  await fill({ Amount: '40,000' });
  await choose('Category', 'Stock purchases');
  await choose('Stock item', 'Rice');
  await press('More details');
  await choose('Bought for', 'Exempt sales only');
  expect(screen.getByText('None of this VAT is claimed.')).toBeVisible();
  await press('Save');
  expect(await allEntries(books)).toMatchObject([
    { inventoryItemId: 'rice', vatUse: 'exempt', vatAmount: '3000.00' },
  ]);
  expect((await loadInventory(books, '2027')).rows.filter((row) => Number(row.purchases) > 0)).toMatchObject([
    { name: 'Rice' },
  ]);
});

it('asks whether VAT was due only when none was charged, and marks the cost', async () => {
  const { books } = await renderApp();
  await press('Add transaction');
  await fill({ Amount: '40,000' });
  await choose('Category', 'Utilities');
  await press('More details');
  expect(screen.queryByRole('switch', { name: 'VAT was due but not charged' })).toBeNull();
  await pick('No VAT');
  await toggle('VAT was due but not charged');
  await press('Save');
  expect(await allEntries(books)).toMatchObject([{ vatNotCharged: true, vatAmount: '0.00' }]);
  expect(screen.getByText('Not deductible')).toBeVisible();
});

it('writes an asset off from the register, with no amount to type', async () => {
  const { books } = await renderApp({
    seed: (books) => add(books, { type: 'capex', description: 'Freezer' }),
  });
  await press('Assets');
  await press('Freezer');
  await press('Write off');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await press('Save');
  expect(screen.getByText('Written off 6 Jan 2027')).toBeVisible();
  expect((await allEntries(books))[1]).toMatchObject({ type: 'disposal', amount: '0.00', vatStatus: 'none' });
});
