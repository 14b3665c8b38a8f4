import { strFromU8 } from 'fflate';
import { inEnglish } from '../../src/i18n';
import { saveAsset } from '../../src/services/books/assets';
import type { Books } from '../../src/services/books/books';
import { saveCategory } from '../../src/services/books/categories';
import { saveEntry } from '../../src/services/books/entries';
import { figuresOfYear, loadTaxPosition } from '../../src/services/books/taxes';
import { undoImport } from '../../src/services/import/imports';
import { BLANK_TRANSACTION } from '../../src/types/transaction';
import { backupOf, inspect } from '../backup/support';
import { payMonth, saveStaff } from '../payroll/support';
import { exported } from '../reports/support';
import { addEntry, testBooks } from '../support/testBooks';
import { entriesIn, importFile, plain, preview, problemsOf, statementPlan } from './support';

const ledgerOf = async (books: Books, format: 'csv' | 'xlsx' = 'csv') =>
  (await exported(books, { report: 'ledger', period: '2026' }, format)).bytes;

async function variedBooks() {
  const { books } = await testBooks({ turnoverEstimate: '500000000' });
  const sale = { type: 'income', category: 'sales', vatStatus: 'standard' } as const;
  await saveCategory(
    books,
    'tolls',
    { type: 'expense', name: 'Ọjà tolls', treatment: 'addedBack', defaultVat: 'none', supply: 'goods' },
    inEnglish,
  );
  await books.write((repo) => repo.inventoryItems.put({ id: 'rice', name: 'Rice', opening: '0.00' }));
  await addEntry(books, {
    ...sale,
    amount: '900000000000000.01',
    description: '=1+1',
    counterparty: '@Ada & Co',
    invoiceNumber: '007',
  });
  await addEntry(books, {
    ...sale,
    amount: '1000',
    vatAmount: '74.99',
    vatWithheld: true,
    whtRate: '2.5',
    whtKind: 'services',
    whtNoteReceived: true,
    paid: false,
  });
  await addEntry(books, {
    category: 'rent',
    amount: '5000',
    whtRate: '10',
    whtAuthority: 'state',
    paidOn: '2027-01-02',
    description: '-Shop, "A"\nand B',
  });
  await addEntry(books, {
    category: 'stock',
    amount: '700',
    vatStatus: 'standard',
    vatUse: 'taxable',
    inventoryItemId: 'rice',
  });
  await addEntry(books, { category: 'tolls', amount: '50' });
  await addEntry(books, { category: 'tolls', amount: '50' });
  await addEntry(books, { category: 'repairs', amount: '80', deductible: false, vatNotCharged: true });
  await addEntry(books, { category: 'vat-paid', amount: '30', taxPeriod: '2026-02' });
  const { newAssetId } = await addEntry(books, {
    type: 'capex',
    amount: '40000',
    vatStatus: 'standard',
    description: 'Van',
    assetClass: 'vehicle',
  });
  await addEntry(books, {
    type: 'disposal',
    date: '2026-09-01',
    amount: '55000',
    assetId: newAssetId!,
    sellingCosts: '500',
  });
  await importFile(books, plain('2026-06-01,Unsorted,-12.5'));
  await saveStaff(books);
  await payMonth(books, '2026-03');
  return books;
}

async function taxesOf(books: Books) {
  const { lines } = figuresOfYear(await loadTaxPosition(books), '2026');
  // A category's or an asset's own line has its id in it, which differs from one set of books to the next.
  const shared = Object.values(lines).filter(({ id }) => /^(profit|vat|wht|cit|cgt)\/[\d-]+\/\w+$/.test(id));
  return Object.fromEntries(shared.map(({ id, amount }) => [id, amount]));
}

test.each(['csv', 'xlsx'] as const)(
  'the ledger’s own %s imports again with the same figures',
  async (format) => {
    const source = await variedBooks();
    const { books } = await testBooks({ turnoverEstimate: '500000000' });
    const file = await ledgerOf(source, format);
    expect(problemsOf(await preview(books, file))).toEqual([]);
    const { id } = await importFile(books, file);

    expect(strFromU8(await ledgerOf(books)).replace(/,\w+,addedBack/g, ',tolls,addedBack')).toBe(
      strFromU8(await ledgerOf(source)),
    );
    expect(await taxesOf(source)).toHaveProperty(['cit/2026/tax']);
    expect(await taxesOf(books)).toEqual(await taxesOf(source));
    await inspect(books, await backupOf(books));

    await undoImport(books, id);
    expect([await entriesIn(books), await books.read((repo) => repo.assets.all())]).toEqual([[], []]);
  },
);

test('doubles nothing in its own books, or when imported twice with an edit between', async () => {
  const source = await variedBooks();
  const file = await ledgerOf(source);
  expect(await preview(source, file)).toMatchObject({ known: 13, additions: { entries: [] } });

  const { books } = await testBooks();
  await importFile(books, file);
  await saveEntry(books, (await entriesIn(books))[0]!.id, {
    ...BLANK_TRANSACTION,
    category: 'fuel',
    date: '2026-01-01',
    amount: '1',
  });
  expect(await preview(books, file)).toMatchObject({ known: 13, additions: { entries: [] } });
  expect((await statementPlan(books, plain('2026-03-10,Toll,-50'))).lines[0]!.match?.kind).toBe('typed');
});

test('says what cannot come back', async () => {
  const { books: source } = await testBooks();
  const plot = {
    name: 'Old plot',
    assetClass: 'land',
    cost: '900',
    acquiredOn: '2020-01-01',
    openingWdv: '900',
    yearsClaimed: '0',
  };
  await saveAsset(source, 'plot', { ...plot, sourceTransactionId: '', earnsAllowance: true });
  await addEntry(source, { type: 'disposal', amount: '2000', assetId: 'plot' });
  await addEntry(source, { type: 'income', category: 'sales', amount: '100', vatStatus: 'standard' });
  await saveStaff(source);
  await payMonth(source, '2026-03');

  const { books } = await testBooks({ vatRegistered: false });
  await saveStaff(books, { basic: '90000' });
  await payMonth(books, '2026-03');
  expect(problemsOf(await preview(books, await ledgerOf(source)))).toEqual([
    expect.stringContaining('“Old plot”, which is not in the asset register'),
    expect.stringContaining('VAT-registered'),
    expect.stringContaining('March 2026 is locked'),
  ]);
});
