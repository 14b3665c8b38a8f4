import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import type { Books } from '../../src/services/books/books';
import { startRun } from '../../src/services/books/payrollRuns';
import { readTables } from '../../src/services/import/readTables';
import type { FakeDevice } from '../support/fakeDevice';
import { choose, openTab, press, renderApp, settle } from '../support/renderApp';
import { addEntry } from '../support/testBooks';
import { csvRecords, hire, linesOf } from './support';

const sell = (books: Books) =>
  addEntry(books, {
    date: '2027-01-04',
    type: 'income',
    category: 'sales',
    description: 'A&B <Ltd>',
    amount: '100,000',
    vatStatus: 'standard',
  });

async function openReport(name: string) {
  await openTab('Reports');
  await press(name);
}

async function handedOverAfter(device: FakeDevice, ...presses: string[]) {
  const before = device.calls.handedOver.length;
  for (const name of presses) await press(name);
  await waitFor(() => expect(device.calls.handedOver).toHaveLength(before + 1));
  await settle();
  return device.calls.handedOver[before]!;
}

const milestones = async (books: Books) =>
  (await books.read((repo) => repo.appMeta.get('device')))?.milestoneCount;

test('acceptance 10: the VAT schedule escapes special characters, and opens cleanly in every format', async () => {
  const { books, device } = await renderApp({ seed: sell });
  await openReport('VAT schedule');
  expect(await screen.findByText('A&B <Ltd>')).toBeTruthy();
  expect(screen.getByText('1 Jan 2027 to 31 Dec 2027 · Rule set NTA-2025.1')).toBeTruthy();
  expect(screen.getByText(/^These figures are estimates/)).toBeTruthy();

  const csv = await handedOverAfter(device, 'Export', 'Plain CSV');
  expect(csv.name).toBe('Ọjà-Foods-Ltd-vat-schedule-2027.csv');
  expect(csvRecords(csv.bytes)).toMatchObject([
    { Description: 'A&B <Ltd>', 'Amount before VAT': '100000.00', 'Output VAT': '7500.00' },
  ]);
  expect([...(await handedOverAfter(device, 'Export', 'CSV for Excel')).bytes]).toEqual([
    0xef,
    0xbb,
    0xbf,
    ...csv.bytes,
  ]);

  const xlsx = await handedOverAfter(device, 'Export', 'Excel workbook (XLSX)');
  expect(strFromU8(unzipSync(xlsx.bytes)['xl/sharedStrings.xml']!)).toContain('A&amp;B &lt;Ltd&gt;');
  expect((await readTables(xlsx.bytes))[0]!.rows[1]).toContain('A&B <Ltd>');

  expect(linesOf(await handedOverAfter(device, 'Export', 'PDF'))).toContain('A&B <Ltd>');
  expect(await milestones(books)).toBe(4);
});

test('the period chosen is the one previewed and exported', async () => {
  const { device } = await renderApp({ seed: sell });
  await openReport('Ledger');
  await screen.findByTestId('report-preview');
  await choose('Period', 'February 2027');
  expect(await screen.findByText('Nothing to list for this period.')).toBeTruthy();
  const file = await handedOverAfter(device, 'Export', 'Plain CSV');
  expect([file.name, csvRecords(file.bytes)]).toEqual(['Ọjà-Foods-Ltd-ledger-2027-02.csv', []]);
});

test('a full disk is reported, counts no milestone, and the export can be tried again', async () => {
  const { books, device } = await renderApp({ seed: sell, device: { diskFull: true } });
  await openReport('Cash-flow statement');
  await press('Export');
  await press('PDF');
  expect(await screen.findByText(/Could not save file/)).toBeTruthy();
  expect(await milestones(books)).toBe(0);
  device.answers.diskFull = false;
  expect(linesOf(await handedOverAfter(device, 'OK', 'Export', 'PDF'))).toContain('₦107,500.00');
});

test('with no run, a payroll report says what to do first', async () => {
  await renderApp();
  await openReport('PAYE schedule');
  expect(await screen.findByText('No payroll runs yet')).toBeTruthy();
});

test('slips are exported one at a time, or as a file for each employee', async () => {
  const { device } = await renderApp({
    seed: async (books) => {
      await hire(books, 'ola');
      await hire(books, 'ada', { name: 'Ada Obi', staffId: '008' });
      await startRun(books, '2027-01');
    },
  });
  await openReport('Pay slips');
  expect(await screen.findByText(/^DRAFT/)).toBeTruthy();
  expect((await handedOverAfter(device, 'Export this slip (PDF)')).name).toBe(
    'pay-slip-January-2027-draft-008-Ada-Obi.pdf',
  );
  expect(
    Object.keys(unzipSync((await handedOverAfter(device, 'Export all slips (ZIP)')).bytes)),
  ).toHaveLength(2);
});
