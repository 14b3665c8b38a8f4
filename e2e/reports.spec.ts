import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { hire, lockMonth } from '../__tests__/reports/support';
import { fakeDevice } from '../__tests__/support/fakeDevice';
import { addEntry, testBooks } from '../__tests__/support/testBooks';
import { createBackup } from '../src/services/backup/createBackup';
import {
  choose,
  downloadFrom,
  expect,
  expectAccessible,
  openTab,
  pickFile,
  press,
  test,
  text,
} from './support';

const poppler = (program: string, args: string[], pdf: Uint8Array) =>
  execFileSync(program, args, { input: pdf }).toString();
/** Extraction can put spaces around tone marks, so all white space is dropped. */
const textOf = (pdf: Uint8Array) =>
  poppler('pdftotext', ['-layout', '-', '-'], pdf).replace(/\s/g, '').normalize('NFC');

async function openBooks(page: Page) {
  // Twenty past midnight by the clock of the phone that makes the backup.
  const now = () => new Date(2027, 0, 1, 0, 20);
  const { books } = await testBooks({ name: 'Ọ̀ṣẹ́ ọ ẹ ṣ ị ụ Ltd' }, { now });
  await hire(books, 'ola', { jobTitle: 'ọ ẹ ṣ ị ụ' });
  await hire(books, 'zainab', { name: 'Zainab Bello', staffId: '008', basic: '111000' });
  await hire(books, 'uche', { name: 'Uche Obi', staffId: '009', basic: '222000' });
  await lockMonth(books, '2027-01');
  await addEntry(books, {
    date: books.today(),
    type: 'income',
    category: 'sales',
    description: 'A&B <Ltd> "=1+1"',
    amount: '1000',
    vatStatus: 'standard',
  });
  const backup = await createBackup(books, fakeDevice());
  await press(page, 'Restore a backup');
  await pickFile(page, () => press(page, 'Choose backup file'), backup);
  await press(page, 'Restore these books');
  await openTab(page, 'Reports');
}

// West of Greenwich, where a date read as an instant slips into the month before.
test.use({ computer: { timeZone: 'America/New_York' } });

test('known fault 6, known fault 19, known fault 20: slips download as A4 PDFs with the right month, figures and letters', async ({
  page,
}) => {
  await openBooks(page);
  await press(page, /^Pay slips/);
  await choose(page, 'Employee', /^Ọláyínká/);
  await expectAccessible(page);

  const slip = await downloadFrom(page, () => press(page, 'Export this slip (PDF)'));
  expect(slip.name).toMatch(/^pay-slip-January-2027-007-.*\.pdf$/);
  const words = textOf(slip.bytes);
  for (const expected of [
    'January2027',
    'Ọláyínká',
    'ọẹṣịụLtd',
    'Jobtitleọẹṣịụ',
    'Pension₦36,000.00',
    'NHF₦7,500.00',
    'PAYE₦55,670.00',
    'Netpay₦350,830.00',
    'Thesefiguresareestimates',
  ]) {
    expect(words).toContain(expected);
  }
  expect(poppler('pdffonts', ['-'], slip.bytes)).toMatch(
    /Inter-Bold.* yes yes yes[^]*Inter-Regular.* yes yes yes/,
  );

  const all = await downloadFrom(page, () => press(page, 'Export all slips (ZIP)'));
  const slips = Object.values(unzipSync(all.bytes));
  expect(slips.map((pdf) => textOf(pdf).match(/Ọláyínká|Uche|Zainab/g))).toEqual([
    ['Ọláyínká'],
    ['Uche'],
    ['Zainab'],
  ]);
  for (const pdf of slips) expect(poppler('pdfinfo', ['-'], pdf)).toMatch(/Pages: +1\n[^]*\(A4\)/);
});

test('known fault 5: a New Year sale from Lagos keeps its day in New York, in the list, PDF and CSV', async ({
  page,
}) => {
  await openBooks(page);
  await openTab(page, 'Ledger');
  await expect(text(page, '1 Jan 2027')).toBeVisible();
  await openTab(page, 'Reports');
  await press(page, /^VAT schedule/);
  await expect(text(page, 'A&B <Ltd>')).toBeVisible();
  await expectAccessible(page);
  const exportAs = (format: RegExp) =>
    downloadFrom(page, async () => {
      await press(page, 'Export');
      await press(page, format);
    });
  expect(textOf((await exportAs(/^PDF/)).bytes)).toContain(
    '1Jan2027SaleA&B<Ltd>"=1+1"Standard₦1,000.00₦75.00',
  );
  expect((await exportAs(/^Plain CSV/)).bytes.toString()).toContain(
    '2027-01-01,2027-01,Sale,,,,,"A&B <Ltd> ""=1+1""",Standard,1000.00',
  );
});
