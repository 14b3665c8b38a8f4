import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadCase } from '../../scripts/books/loadCase';
import { run } from '../../scripts/books/reports';
import type { Books } from '../../src/services/books/books';
import type { ReportId } from '../../src/services/reports/catalogue';
import { readTables } from '../../src/services/import/readTables';
import { csvRecords, exported, recordsOf } from './support';

const CASES = join(__dirname, '..', 'fixtures', 'cases');

type Records = Record<string, string>[];
const kobo = (amount = '') => BigInt(amount.replace('.', ''));
const total = (records: Records, heading: string) =>
  records.reduce((sum, record) => sum + kobo(record[heading]), 0n);
const item = (records: Records, label: string) =>
  kobo(records.find(({ Item }) => Item!.startsWith(label))!.Amount);

/** Where each of a case's figures is found in a report. A sign of -1 marks one that the report subtracts. */
const ITEMS: Record<string, [ReportId, string, bigint?]> = {
  'profit/turnover': ['profit-and-loss', 'Turnover'],
  'profit/cogs': ['profit-and-loss', 'Cost of goods sold', -1n],
  'profit/accounting': ['profit-and-loss', 'Accounting profit'],
  'cit/taxableProfit': ['company-tax', 'Taxable profit'],
  'cit/tax': ['company-tax', 'Company income tax'],
  'cit/levy': ['company-tax', 'Development levy'],
  'cit/whtUsed': ['company-tax', 'WHT credit used', -1n],
  'cit/payable': ['company-tax', 'CIT and levy payable'],
  'pit/chargeableIncome': ['personal-tax', 'Chargeable income'],
  'pit/tax': ['personal-tax', 'Personal income tax'],
  'pit/payable': ['personal-tax', 'PIT payable'],
  'cash/closing': ['cash-flow', 'Cash at the end'],
};

/** The figure as the exported files give it, or undefined for one that this test does not look for. */
async function reported(books: Books, key: string): Promise<bigint | undefined> {
  const [area, period = '', ...rest] = key.split('/');
  const name = `${area}/${rest.at(-1)}`;
  const csv = (report: ReportId) => recordsOf(books, { report, period });
  const secondSheet = async (report: ReportId) => {
    const [headings = [], ...rows] = (
      await readTables((await exported(books, { report, period }, 'xlsx')).bytes)
    )[1]!.rows;
    return rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]!])));
  };
  const rowWith = (records: Records, heading: string) =>
    records.find((record) => record[heading] === rest[0])!;

  if (ITEMS[name]) {
    const [report, label, sign = 1n] = ITEMS[name];
    return sign * item(await csv(report), label);
  }
  switch (name) {
    case 'vat/output':
      return total(await csv('vat-schedule'), 'Output VAT');
    case 'vat/input':
      return item(await secondSheet('vat-schedule'), 'Input VAT');
    case 'vat/payable':
      return item(await secondSheet('vat-schedule'), 'VAT payable');
    case 'vat/creditCarried':
      // A month with no credit leaves the row out.
      return total(
        (await secondSheet('vat-schedule')).filter(({ Item }) => Item === 'Credit carried forward'),
        'Amount',
      );
    case 'wht/deducted':
      return total(await csv('wht-schedule'), 'WHT deducted');
    case 'wht/suffered':
      return total(await csv('wht-credits'), 'WHT suffered');
    case 'cgt/tax':
      return item(await secondSheet('capital-gains'), 'Tax on the gains');
    case 'asset/allowance':
      return kobo(rowWith(await csv('capital-allowances'), 'Asset').Allowance);
    case 'asset/taxWdv':
      return kobo(rowWith(await csv('capital-allowances'), 'Asset')['Closing tax value']);
    case 'payslip/paye':
      return kobo(rowWith(await csv('paye-schedule'), 'Staff ID').PAYE);
    case 'payslip/net':
      return kobo(rowWith(await csv('payroll-summary'), 'Staff ID')['Net pay']);
    default:
      return undefined;
  }
}

test.each(readdirSync(CASES).filter((name) => name.endsWith('.json')))(
  'the exports of %s hold its figures',
  async (name) => {
    const path = join(CASES, name);
    const { books } = await loadCase(path);
    const figures: Record<string, string> = JSON.parse(readFileSync(path, 'utf8')).expect;
    const [found, wanted]: Record<string, string>[] = [{}, {}];
    for (const [key, amount] of Object.entries(figures)) {
      const figure = await reported(books, key);
      if (figure !== undefined) [found![key], wanted![key]] = [String(figure), String(kobo(amount))];
    }
    expect(Object.keys(found!).length).toBeGreaterThan(0);
    expect(found).toEqual(wanted);
  },
);

test('`books reports` writes every report of the first year as CSV and XLSX', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'reports-'));
  try {
    await run([join(CASES, 'whole-year-company.json'), folder]);
    const names = readdirSync(folder);
    for (const stem of [
      'company-tax',
      'vat-schedule',
      'wht-schedule',
      'ledger',
      'inventory',
      'paye-schedule-2026-12',
      'paye-annual-return-2026',
    ]) {
      expect(names).toEqual(expect.arrayContaining([`${stem}.csv`, `${stem}.xlsx`]));
    }
    expect(names.filter((name) => /2027|personal/.test(name))).toEqual([]);
    expect(csvRecords(readFileSync(join(folder, 'vat-schedule.csv')))[0]).toHaveProperty('Description');
  } finally {
    rmSync(folder, { recursive: true });
  }
});
