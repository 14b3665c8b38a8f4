import { loadEntryChoices } from '../../src/services/books/entryForm';
import { loadProfile } from '../../src/services/books/profile';
import { loadTaxPosition } from '../../src/services/books/taxes';
import { addEntry, testBooks } from '../support/testBooks';

test('a plain entry leaves the profile as it was read, and moves the totals', async () => {
  const { books } = await testBooks();
  const profile = await loadProfile(books);
  await loadTaxPosition(books);
  await addEntry(books, { type: 'expense', category: 'rent', amount: '500' });
  expect(await loadProfile(books)).toBe(profile);
  expect((await loadTaxPosition(books)).facts.groups.map(({ amount }) => amount)).toEqual([50_000n]);
});

test('an entry that adds a counterparty or an asset is seen by what was read before it', async () => {
  const { books } = await testBooks();
  await loadEntryChoices(books, undefined);
  await addEntry(books, { type: 'expense', category: 'rent', amount: '500', counterparty: 'Landlord' });
  expect((await loadEntryChoices(books, undefined)).counterparties).toMatchObject([{ name: 'Landlord' }]);

  await addEntry(books, { type: 'capex', description: 'Van', assetClass: 'vehicle', amount: '900' });
  expect((await loadEntryChoices(books, undefined)).assetsForSale).toMatchObject([{ name: 'Van' }]);
  expect((await loadTaxPosition(books)).facts.assets).toHaveLength(1);
});
