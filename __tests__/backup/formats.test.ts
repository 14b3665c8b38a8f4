import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createMemoryStorage } from '../../scripts/memoryStorage';
import { lineOf } from '../../src/domain/tax/lines';
import { type Books, createBooks } from '../../src/services/books/books';
import { loadRunSlips } from '../../src/services/books/payslips';
import { figuresOfYear, loadTaxPosition } from '../../src/services/books/taxes';
import { reopenYear } from '../../src/services/books/yearClose';
import { MIGRATIONS, SCHEMA_VERSION } from '../../src/services/database/migrations';
import { emptyBooks } from '../support/testBooks';
import { backupOf, inspect, restore } from './support';

const fixture = (version: number, name: string) =>
  readFileSync(join(__dirname, '../fixtures/formats', String(version), name));

// Worked by hand from the entries in scripts/formatFixtures.ts. Profit is 200m of sales, less 80m of stock sold,
// 4,505,000 of rent and 495,000 of payroll. With 1m added back and 5m allowed on the van, 111m is taxable.
const FIGURES = {
  'profit/2026/accounting': '115000000',
  'cit/2026/tax': '33300000',
  'cit/2026/levy': '4640000',
  'cit/2026/payable': '33940000',
  'vat/2026-02/payable': '8250000',
};

async function expectTheKnownBooks(books: Books) {
  const figures = async () => {
    const year = figuresOfYear(await loadTaxPosition(books), '2026');
    return Object.fromEntries(Object.keys(FIGURES).map((id) => [id, lineOf(year, id).amount]));
  };
  const { company, years, counts } = (await inspect(books, await backupOf(books))).summary;
  expect(company.name).toBe('Ọjà Foods Ltd');
  expect(years).toMatchObject([
    { id: '2026', status: 'closed', count: 6, income: '200000000.00', expense: '95000000.00' },
    { id: '2027', status: 'open', count: 2, income: '1250000.50' },
  ]);
  expect(counts).toMatchObject({
    assets: 1,
    employees: 1,
    payrollRuns: 2,
    payExtras: 1,
    ruleSets: 2,
    filings: 1,
    imports: 1,
  });
  expect((await loadRunSlips(books, '2026-05'))!.slips).toMatchObject([
    { paye: '55670.00', net: '350830.00' },
  ]);
  expect(await figures()).toEqual(FIGURES);
  // Reopened, the year is worked out from its records and no longer read from its snapshot.
  await reopenYear(books, '2026');
  expect(await figures()).toEqual(FIGURES);
}

describe.each(Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1))('format %i', (version) => {
  test('its backup restores', async () => {
    const { books } = await emptyBooks();
    await restore(books, fixture(version, 'books.taxbook'));
    await expectTheKnownBooks(books);
  });

  test('its database opens', async () => {
    const storage = await createMemoryStorage();
    storage.load('books', gunzipSync(fixture(version, 'books.db.gz')));
    await expectTheKnownBooks(await createBooks({ storage }));
  });

  test('its migration is as released, since devices that have run it never run it again', () => {
    const lines = (sql: string) => sql.split(/\r?\n/);
    expect(lines(MIGRATIONS[version - 1]!)).toEqual(lines(fixture(version, 'migration.sql').toString()));
  });
});
