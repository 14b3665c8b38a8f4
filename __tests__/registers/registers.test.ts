import { loadAssetChoices, loadAssetRegister } from '../../src/services/books/assetRegister';
import { deleteAsset, saveAsset } from '../../src/services/books/assets';
import { deleteItem, loadInventory, saveItem } from '../../src/services/books/inventory';
import { closeYear } from '../../src/services/books/yearClose';
import { addEntry, testBooks } from '../support/testBooks';
import { VAN } from './support';

describe('the asset register', () => {
  it('shows each asset as it stood in the chosen year', async () => {
    const { books } = await testBooks();
    await saveAsset(books, 'van', VAN);
    await saveAsset(books, 'shed', { ...VAN, assetClass: 'building', acquiredOn: '2027-01-02' });
    await addEntry(books, { type: 'disposal', assetId: 'van', amount: '7000000', date: '2027-01-04' });
    expect(await loadAssetRegister(books, '2026')).toMatchObject({
      rows: [
        { id: 'shed', taxWdv: null },
        { id: 'van', allowance: '2000000', taxWdv: '6000000', soldOn: '2027-01-04' },
      ],
      taxWdv: '6000000',
    });
    expect(await loadAssetRegister(books, '2027')).toMatchObject({ allowance: '800000', taxWdv: '7200000' });
    await expect(deleteAsset(books, 'van')).rejects.toThrow('assets.faults.sold');
  });

  it('offers capex that has no asset, at its cost with the VAT that cannot be claimed', async () => {
    const { books } = await testBooks({ vatRegistered: false });
    const { entry, newAssetId } = await addEntry(books, {
      type: 'capex',
      description: 'Oven',
      amount: '1000',
      vatStatus: 'standard',
    });
    expect((await loadAssetRegister(books, '2026')).unregistered).toEqual([]);
    expect((await loadAssetChoices(books, { sourceTransactionId: entry.id })).asset?.id).toBe(newAssetId);

    await deleteAsset(books, newAssetId!);
    expect((await loadAssetRegister(books, '2026')).unregistered).toMatchObject([
      { name: 'Oven', cost: '1075.00', sourceTransactionId: entry.id },
    ]);
  });

  it.each([
    ['', 'faults.asset.wdvMissing'],
    ['8000000.01', 'faults.asset.wdvAboveCost'],
  ])('refuses an older asset whose written-down value is “%s”', async (openingWdv, key) => {
    const { books } = await testBooks();
    await expect(
      saveAsset(books, 'van', { ...VAN, acquiredOn: '2024-01-01', openingWdv }),
    ).rejects.toMatchObject({ reason: { key }, field: 'openingWdv' });
  });
});

describe('inventory', () => {
  const RICE = { name: 'Rice', opening: '100', closing: '250' };

  it('counts each purchase once, under its item or general stock, and carries the count forward', async () => {
    const { books } = await testBooks();
    await saveItem(books, 'rice', '2026', RICE);
    await addEntry(books, { category: 'stock', amount: '900', inventoryItemId: 'rice' });
    await addEntry(books, { category: 'stock', amount: '40' });
    expect(await loadInventory(books, '2026')).toMatchObject({
      rows: [
        { id: 'general', purchases: '40', cogs: '40', needsCount: true },
        { id: 'rice', opening: '100', purchases: '900', closing: '250', cogs: '750', needsCount: false },
      ],
      totals: { purchases: '940', cogs: '790' },
    });

    await closeYear(books, '2026');
    await saveItem(books, 'rice', '2027', { name: 'Ofada rice', opening: '', closing: '0' });
    await saveItem(books, 'oil', '2027', { name: 'Oil', opening: '', closing: '' });
    expect((await loadInventory(books, '2027')).rows[1]).toMatchObject({
      opening: '250',
      closing: '0',
      cogs: '250',
    });
    expect((await loadInventory(books, '2026')).rows.map(({ id }) => id)).toEqual(['general', 'rice']);
  });

  it('takes an item’s first stock while a later year is showing, with no effect on the earlier one’s cost', async () => {
    const { books } = await testBooks();
    await saveItem(books, 'rice', '2027', { name: 'Rice', opening: '700', closing: '200' });
    expect((await loadInventory(books, '2026')).totals.cogs).toBe('0');
    expect((await loadInventory(books, '2027')).totals).toMatchObject({ opening: '700', cogs: '500' });
  });

  it('refuses a second item of one name, and keeps an item that is in use', async () => {
    const { books } = await testBooks();
    await saveItem(books, 'rice', '2026', RICE);
    await expect(saveItem(books, 'other', '2026', { ...RICE, name: 'RICE' })).rejects.toMatchObject({
      field: 'name',
    });
    await saveItem(books, 'oil', '2026', { ...RICE, name: 'Oil' });
    await addEntry(books, { category: 'stock', amount: '900', inventoryItemId: 'rice' });
    await expect(deleteItem(books, 'rice')).rejects.toThrow('assets.stock.faults.linked');
    await deleteItem(books, 'oil');
    expect((await loadInventory(books, '2026')).totals.opening).toBe('100');
  });
});
