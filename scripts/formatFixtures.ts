import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createBackup } from '../src/services/backup/createBackup';
import { type Books, createBooks } from '../src/services/books/books';
import { setUpBooks } from '../src/services/books/company';
import { saveEmployee } from '../src/services/books/employees';
import { saveEntry } from '../src/services/books/entries';
import { markFiled } from '../src/services/books/filings';
import { saveStockCount } from '../src/services/books/inventory';
import { lockRun, saveExtras, startRun } from '../src/services/books/payrollRuns';
import { loadRunSlips } from '../src/services/books/payslips';
import { addAssetClass } from '../src/services/books/rules';
import { closeYear } from '../src/services/books/yearClose';
import { saveAdjustment } from '../src/services/books/years';
import { MIGRATIONS, SCHEMA_VERSION } from '../src/services/database/migrations';
import { runImport } from '../src/services/import/imports';
import { NO_DECISIONS } from '../src/services/import/plan';
import { previewImport } from '../src/services/import/preview';
import { readTables } from '../src/services/import/readTables';
import { inEnglish } from '../src/i18n';
import { BLANK_EMPLOYEE } from '../src/types/employee';
import { BLANK_EXTRAS, PAID_AT_MONTH_END } from '../src/types/payrollRun';
import { BLANK_TRANSACTION, type TransactionInput } from '../src/types/transaction';
import { nodeHasher } from './books/nodeHasher';
import { createMemoryStorage } from './memoryStorage';

/**
 * Writes this version's backup, database and migration into __tests__/fixtures/formats. Run it for a version that is
 * not yet released. The books use every table, and __tests__/backup/formats.test.ts holds their figures.
 */

const ENTRIES: Partial<TransactionInput>[] = [
  {
    date: '2026-02-10',
    type: 'income',
    category: 'sales',
    amount: '200,000,000',
    vatStatus: 'standard',
    whtRate: '2',
    counterparty: 'Adé & Sons',
  },
  { date: '2026-02-12', category: 'stock', amount: '90,000,000', vatStatus: 'standard' },
  { date: '2026-03-01', category: 'rent', amount: '4,505,000', description: 'Ọjà rent, ₦ "cash"' },
  { date: '2026-04-01', type: 'capex', amount: '20,000,000', assetClass: 'vehicle', description: 'Van' },
  { date: '2027-01-04', type: 'income', category: 'sales', amount: '1,250,000.50', paid: false },
];
const STATEMENT = 'Date,Narration,Debit,Credit\n2027-01-05,Stamp duty,50.00,\n';

async function enterBooks(books: Books): Promise<void> {
  await setUpBooks(books, {
    entityType: 'company',
    name: 'Ọjà Foods Ltd',
    taxId: '1234567-0001',
    address: '14 Broad Street, Lagos',
    sector: 'trade',
    fyStartMonth: '1',
    turnoverEstimate: '',
    fixedAssetsTotal: '',
    businessStartedOn: '2020-01-01',
    etrInScope: false,
    vatRegistered: true,
    firstYear: '2026',
  });
  await addAssetClass(books, { name: 'Boats', rate: '12.5' });
  for (const entry of ENTRIES) await saveEntry(books, books.newId(), { ...BLANK_TRANSACTION, ...entry });
  await saveStockCount(books, 'general', '2026', '10,000,000');
  await saveAdjustment(books, books.newId(), '2026', {
    kind: 'addBack',
    label: 'Private use',
    amount: '1,000,000',
  });

  const pay = { basic: '300,000', housing: '100,000', transport: '50,000' };
  const { id } = await saveEmployee(books, books.newId(), {
    ...BLANK_EMPLOYEE,
    ...pay,
    name: 'Ṣẹ́gun Bello',
    staffId: 'S1',
  });
  await startRun(books, '2026-05');
  await lockRun(books, '2026-05', (await loadRunSlips(books, '2026-05'))?.slips ?? [], PAID_AT_MONTH_END);
  await startRun(books, '2027-01');
  await saveExtras(books, '2027-01', id, { ...BLANK_EXTRAS, bonus: '20,000' });

  const plan = await previewImport(books, await readTables(Buffer.from(STATEMENT)), {}, inEnglish);
  await runImport(books, 'statement.csv', plan, NO_DECISIONS);
  await markFiled(books, ['vat/2026-02']);
  await closeYear(books, '2026');
}

async function main(): Promise<void> {
  const storage = await createMemoryStorage();
  const books = await createBooks({ storage, now: () => new Date('2027-01-06T08:30:00Z') });
  await enterBooks(books);

  const folder = join(__dirname, '../__tests__/fixtures/formats', String(SCHEMA_VERSION));
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'books.taxbook'), (await createBackup(books, nodeHasher)).bytes);
  writeFileSync(join(folder, 'books.db.gz'), gzipSync(storage.bytesOf('books')));
  writeFileSync(join(folder, 'migration.sql'), MIGRATIONS.at(-1) ?? '');
  console.log(`Wrote ${folder}`);
}

void main();
