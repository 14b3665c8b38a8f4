import { inEnglish } from '../../src/i18n';
import { buildReport } from '../../src/services/reports';
import type { ReportRequest } from '../../src/services/reports/catalogue';
import { mainTableOf, shownTable } from '../../src/services/reports/model';
import type { TransactionInput } from '../../src/types/transaction';
import { addEntry, testBooks } from '../support/testBooks';
import { exported, linesOf, recordsOf } from './support';

const SALE: Partial<TransactionInput> = { type: 'income', category: 'sales', vatStatus: 'standard' };
const pdfText = async (...args: [Parameters<typeof exported>[0], ReportRequest]) =>
  linesOf(await exported(...args, 'pdf')).join(' ');

test('known fault 16: VAT-inclusive sales are split alike on every report', async () => {
  const { books } = await testBooks();
  for (const amount of ['1000', '2500']) await addEntry(books, { ...SALE, amount, includesVat: true });
  const split = [
    { 'Amount before VAT': '930.23', VAT: '69.77' },
    { 'Amount before VAT': '2325.58', VAT: '174.42' },
  ];
  expect(await recordsOf(books, { report: 'vat-schedule', period: '2026-03' })).toMatchObject(split);
  expect(await recordsOf(books, { report: 'ledger', period: '2026' })).toMatchObject(split);
  expect(await pdfText(books, { report: 'vat-schedule', period: '2026-03' })).toMatch(
    /VAT payable, March 2026 [^₦]*₦244\.19/,
  );
  expect(await pdfText(books, { report: 'vat-schedule', period: '2026' })).toContain(
    'March 2026 ₦3,255.81 ₦244.19',
  );
  expect(await pdfText(books, { report: 'profit-and-loss', period: '2026' })).toContain('Turnover ₦3,255.81');
  expect(await pdfText(books, { report: 'cash-flow', period: '2026' })).toContain('Sales ₦3,500.00');
});

test('the VAT schedule lists every sale and purchase in its VAT month, and nothing else', async () => {
  const { books } = await testBooks();
  await addEntry(books, {
    ...SALE,
    description: 'paid ahead',
    amount: '1000',
    date: '2026-04-02',
    paidOn: '2026-03-30',
  });
  await addEntry(books, {
    category: 'rent',
    description: 'exempt',
    amount: '500',
    vatStatus: 'exempt',
    date: '2026-03-01',
  });
  await addEntry(books, {
    category: 'sales-refund',
    description: 'refund',
    amount: '200',
    vatStatus: 'standard',
    date: '2026-03-02',
  });
  await addEntry(books, {
    category: 'supplies',
    description: 'private',
    amount: '400',
    vatStatus: 'standard',
    deductible: false,
  });
  await addEntry(books, { type: 'income', category: 'loan-in', description: 'loan', amount: '9000' });
  expect(await recordsOf(books, { report: 'vat-schedule', period: '2026-03' })).toMatchObject([
    { Description: 'exempt', 'VAT status': 'Exempt', VAT: '0.00' },
    { Description: 'refund', Type: 'Sales refund', 'Amount before VAT': '-200.00', 'Output VAT': '-15.00' },
    { Description: 'private', VAT: '30.00', 'VAT on purchases': '' },
    { Description: 'paid ahead', Date: '2026-04-02', 'VAT month': '2026-03', 'Output VAT': '75.00' },
  ]);
  expect(await recordsOf(books, { report: 'vat-schedule', period: '2026-04' })).toEqual([]);
});

test('the WHT schedule lists paid bills that bear WHT, for the authority chosen', async () => {
  const { books } = await testBooks();
  const bill = { category: 'professional-fees', amount: '1000', whtRate: '5' };
  await addEntry(books, { ...bill, description: 'federal', counterparty: 'Audit Ltd' });
  await addEntry(books, { ...bill, description: 'state', whtAuthority: 'state', amount: '3000' });
  await addEntry(books, { ...bill, description: 'unpaid', paid: false });
  await addEntry(books, { ...bill, description: 'no WHT', whtRate: '' });
  const request = { report: 'wht-schedule', period: '2026-03' } as const;
  expect((await recordsOf(books, request)).map((row) => row.Description)).toEqual(['federal', 'state']);
  const report = await buildReport(books, { ...request, authority: 'federal' }, inEnglish);
  expect(shownTable(mainTableOf(report)).rows.map(({ texts }) => texts.filter(Boolean))).toEqual([
    ['10 Mar 2026', 'Audit Ltd', 'federal', '₦1,000.00', '5%', '₦50.00', 'Federal (NRS)'],
    ['Total', '₦1,000.00', '₦50.00'],
  ]);
  expect(report.warnings).toEqual([expect.stringMatching(/^1 payment has no counterparty Tax ID/)]);
});

test('a preview loads only its first rows, and still totals them all', async () => {
  const { books } = await testBooks();
  for (let count = 0; count < 5; count += 1) await addEntry(books, { ...SALE, amount: '1000' });
  const table = mainTableOf(
    await buildReport(books, { report: 'vat-schedule', period: '2026' }, inEnglish, 2),
  );
  expect([table.rows.length, table.rowCount]).toEqual([2, 5]);
  expect(table.totals).toContain('375.00');
});

test('a ledger of several batches is exported whole, in order and with its counterparties', async () => {
  const { books } = await testBooks();
  const { entry } = await addEntry(books, {
    ...SALE,
    amount: '1',
    description: '0',
    counterparty: 'First Ltd',
  });
  const copies = Array.from({ length: 10_500 }, (_, index) => ({
    ...entry,
    id: `z${100_000 + index}`,
    description: String(index + 1),
  }));
  await books.write((repo) => repo.transactions.putMany(copies));
  await addEntry(books, {
    ...SALE,
    amount: '1',
    date: '2026-12-31',
    description: '10501',
    counterparty: 'Last Ltd',
  });
  const rows = await recordsOf(books, { report: 'ledger', period: '2026' });
  expect(rows.map((row) => row.Description).join()).toBe([...Array(10_502).keys()].join());
  expect(rows.slice(-2).map((row) => row.Counterparty)).toEqual(['First Ltd', 'Last Ltd']);
});

test('the PDF says when the estimate alone makes the company not small', async () => {
  const { books } = await testBooks({ turnoverEstimate: '500,000,000' });
  await addEntry(books, { ...SALE, amount: '10,000,000' });
  const text = await pdfText(books, { report: 'company-tax', period: '2026' });
  expect(text).toContain('Only your turnover estimate of ₦500,000,000.00 makes the company not small');
  expect(text).toContain('Company income tax at 30% NTA s.56 ₦3,000,000.00');
  expect(text).toContain('may be out by a kobo');
});

test('a month before 2026 is marked as old law on the page and on each row', async () => {
  const { books } = await testBooks({ fyStartMonth: '7', firstYear: '2025' });
  for (const date of ['2025-12-31', '2026-01-01']) await addEntry(books, { ...SALE, amount: '1000', date });
  expect((await recordsOf(books, { report: 'vat-schedule', period: '2025' })).map((row) => row.Note)).toEqual(
    ['Old law: not for filing', ''],
  );
  const stampOf = async (period: string) =>
    (await buildReport(books, { report: 'vat-schedule', period }, inEnglish)).stamp;
  expect([await stampOf('2025-12'), await stampOf('2026-01')]).toEqual([
    'Old law: not for filing',
    undefined,
  ]);
});

test('a period outside the books is refused', async () => {
  const { books } = await testBooks();
  await expect(buildReport(books, { report: 'ledger', period: '2031-01' }, inEnglish)).rejects.toThrow(
    'reports.fault.noPeriod',
  );
});
