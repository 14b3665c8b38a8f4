import { yearWithFigures } from '../../src/services/books/years';
import { backupOf, restore } from '../backup/support';
import { addEntry, emptyBooks, testBooks } from '../support/testBooks';
import { add, allEntries, refusal } from './support';

async function withVan() {
  const { books } = await testBooks();
  const { newAssetId } = await addEntry(books, { type: 'capex', amount: '4,000,000', assetClass: 'vehicle' });
  return { books, nil: { type: 'disposal', date: '2027-01-05', amount: '0', assetId: newAssetId! } as const };
}

it('makes a capital loss of what was left to claim, and comes back from a backup', async () => {
  const { books, nil } = await withVan();
  await add(books, { ...nil, scrapped: true });
  // One year's allowance of 25% leaves ₦3m.
  const { figures } = await books.read((repo) => yearWithFigures(repo, '2027'));
  expect(Number(figures.lines['cgt/2027/lossArising']?.amount)).toBe(3_000_000);

  const other = await emptyBooks();
  await restore(other.books, await backupOf(books));
  expect(await allEntries(other.books)).toEqual(await allEntries(books));
});

it('refuses a nil amount anywhere else', async () => {
  const { books, nil } = await withVan();
  await expect(add(books, nil)).rejects.toMatchObject(refusal('faults.amount.nil', 'amount'));
  await expect(add(books, { amount: '0', scrapped: true })).rejects.toMatchObject(
    refusal('faults.amount.nil', 'amount'),
  );
  await expect(add(books, { ...nil, scrapped: true, gainRelief: 'reinvested' })).rejects.toMatchObject(
    refusal('entry.faults.nothingToReinvest', 'gainRelief'),
  );
});
