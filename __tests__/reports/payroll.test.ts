import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { inEnglish } from '../../src/i18n';
import { saveProfile } from '../../src/services/books/company';
import { saveExtras, startRun } from '../../src/services/books/payrollRuns';
import { allSlipsFile, buildReport, slipFile } from '../../src/services/reports';
import { BLANK_EXTRAS } from '../../src/types/payrollRun';
import { fakeDevice } from '../support/fakeDevice';
import { TEST_COMPANY, testBooks } from '../support/testBooks';
import { exported, hire, linesOf, lockMonth, printing, recordsOf } from './support';

const kobo = (amount: string) => BigInt(amount.replace(/[₦,.]/g, ''));
const after = (lines: string[], label: string) => lines[lines.indexOf(label) + 1]!;

// 12 × (450,000 − 43,500) = 4,878,000; the tax is 330,000 + 18% of 1,878,000 = 668,040, or 55,670 a month.
test('known fault 6: January’s slip says January in its heading and its name, and adds up', async () => {
  const { books } = await testBooks();
  await hire(books, 'ola');
  await lockMonth(books, '2027-01');
  const file = await slipFile(books, '2027-01', 'ola', printing());
  const lines = linesOf(file);
  expect(file.name).toBe('pay-slip-January-2027-007-Ọláyínká-Ṣẹ́gun.pdf'.normalize('NFC'));
  expect(lines).toContain('January 2027 · Rule set NTA-2025.1');
  expect(
    ['Gross pay', 'Pension', 'NHF', 'PAYE', 'Total deductions', 'Net pay'].map((label) =>
      after(lines, label),
    ),
  ).toEqual(['₦450,000.00', '₦36,000.00', '₦7,500.00', '₦55,670.00', '₦99,170.00', '₦350,830.00']);
  expect(lines.join(' ')).toContain(inEnglish('disclaimer.short'));
  expect(lines.join(' ')).not.toContain('DRAFT');
});

test('a slip reprinted after a rise and new names is unchanged', async () => {
  const { books } = await testBooks();
  await hire(books, 'ola');
  await lockMonth(books, '2026-03');
  const first = await slipFile(books, '2026-03', 'ola', printing());
  await hire(books, 'ola', { basic: '900000', name: 'Ola Bello', bankName: 'Zenith' });
  await saveProfile(books, { ...TEST_COMPANY, name: 'Renamed Ltd' });
  await lockMonth(books, '2026-04');
  expect(await slipFile(books, '2026-03', 'ola', printing())).toEqual(first);
  expect(linesOf(await slipFile(books, '2026-04', 'ola', printing()))).toEqual(
    expect.arrayContaining(['Renamed Ltd', '₦900,000.00']),
  );
});

test('a draft is marked on its slips and in every file’s name', async () => {
  const { books } = await testBooks();
  await hire(books, 'ola');
  await startRun(books, '2026-03');
  const slip = await slipFile(books, '2026-03', 'ola', printing());
  expect(linesOf(slip).join(' ')).toContain('DRAFT');
  expect(slip.name).toContain('draft');
  expect((await exported(books, { report: 'bank-payments', period: '2026-03' }, 'csv')).name).toContain(
    'draft',
  );
});

test('known fault 19: three slips are three files of one A4 page, each with one employee', async () => {
  const { books } = await testBooks();
  // These IDs and names give the same file name.
  await hire(books, 'a', { staffId: 'A/1', name: 'Musa', basic: '111000' });
  await hire(books, 'b', { staffId: 'A-1', name: 'Musa', basic: '222000' });
  await hire(books, 'c', { staffId: 'a.1', name: 'musa', basic: '333000' });
  await lockMonth(books, '2026-03');
  const { pdf, calls } = fakeDevice();
  const progress: number[] = [];
  const zip = await allSlipsFile(books, '2026-03', {
    pdf,
    t: inEnglish,
    onProgress: (done) => progress.push(done),
  });
  const files = unzipSync(zip.bytes);
  expect(new Set(Object.keys(files).map((name) => name.toLowerCase())).size).toBe(3);
  expect(
    Object.values(files)
      .map((bytes) => strFromU8(bytes).match(/₦(111|222|333),000\.00/g))
      .sort(),
  ).toEqual([['₦111,000.00'], ['₦222,000.00'], ['₦333,000.00']]);
  expect(calls.printed.map(({ width, height, pages }) => [width, height, pages.length])).toEqual(
    Array(3).fill([595, 842, 1]),
  );
  expect(progress).toEqual([0, 1, 2, 3]);
});

test('the Lagos upload has the portal’s columns, and only Lagos residents', async () => {
  const { books } = await testBooks();
  await hire(books, 'ola', { nationality: 'Nigerian', jobTitle: 'Cook, senior' });
  await hire(books, 'ada', { staffId: '008', name: 'Ada', state: 'Ogun' });
  await lockMonth(books, '2026-03');
  const { bytes } = await exported(books, { report: 'paye-lagos-upload', period: '2026-03' }, 'csv');
  expect(strFromU8(bytes).split('\r\n')).toEqual([
    'name,tax_payer_number,nationality,designation,no_of_months,1-Basic Salary,2-Housing,3-Transport,4-Furniture,5-Education,6-Lunch,7-Passage,8-Leave,9-Bonus,10-13th Month,11-Utility,12-Other Allowances,13-NHF,14-NHIS,15-National Pension Scheme,16-Life Assurance,gross_income,tax_payable',
    'Ọláyínká Ṣẹ́gun,0012345678901,Nigerian,"Cook, senior",1,300000.00,100000.00,50000.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,7500.00,0.00,36000.00,0.00,450000.00,55670.00'.normalize(
      'NFC',
    ),
    '',
  ]);
  expect(
    await recordsOf(books, { report: 'paye-schedule', period: '2026-03', authority: 'Ogun' }),
  ).toMatchObject([{ Employee: 'Ada', State: 'Ogun', PAYE: '55670.00' }]);
});

test('a list names who lacks a detail, and takes it once it is supplied', async () => {
  const { books } = await testBooks();
  await hire(books, 'ola', { pensionAdministrator: 'Leadway' });
  await hire(books, 'ada', { staffId: '008', name: 'Ada', pensionOptIn: false });
  await lockMonth(books, '2026-03');
  const request = { report: 'pension-list', period: '2026-03' } as const;
  expect((await buildReport(books, request, inEnglish)).warnings).toEqual([
    expect.stringMatching(/^Ọláyínká .* has no pension PIN/),
  ]);
  await hire(books, 'ola', { pensionAdministrator: 'Another', pensionPin: 'PEN001' });
  expect((await buildReport(books, request, inEnglish)).warnings).toEqual([]);
  expect(await recordsOf(books, request)).toMatchObject([
    {
      'Pension administrator': 'Leadway',
      'Pension PIN': 'PEN001',
      'Employee’s share': '36000.00',
      'Employer’s share': '45000.00',
      Total: '81000.00',
    },
  ]);
});

test('a state supplied late gives one row in the annual return, under the latest name', async () => {
  const { books } = await testBooks();
  await hire(books, 'ola', { state: '' });
  await lockMonth(books, '2026-01');
  await hire(books, 'ola');
  await lockMonth(books, '2026-02');
  await hire(books, 'ola', { name: 'Ola Bello' });
  await lockMonth(books, '2026-03');
  const request = { report: 'paye-annual-return', period: '2026', authority: 'Lagos' } as const;
  expect(await recordsOf(books, request)).toMatchObject([
    { Employee: 'Ola Bello', 'Months paid': '3', 'Last month paid': '2026-03', PAYE: '167010.00' },
  ]);
  expect((await buildReport(books, request, inEnglish)).tables[1]!.rows.map(({ cells }) => cells)).toEqual(
    ['2026-01', '2026-02', '2026-03'].map((month) => [month, '1', '450000.00', '55670.00']),
  );
});

test('the annual return equals its locked runs, for each employee and each state', () => {
  const pay = fc.integer({ min: 3_000_000, max: 500_000_000 }).map((amount) => (amount / 100).toFixed(2));
  const month = fc.record({
    basic: pay,
    bonus: fc.option(pay, { nil: '', freq: 2 }),
    state: fc.constantFrom('Lagos', 'Kano'),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(month, { minLength: 1, maxLength: 11 }), async (months) => {
      const { books } = await testBooks();
      await hire(books, 'ada', { staffId: '008', name: 'Ada' });
      const slips = [];
      for (const [index, { bonus, ...changes }] of months.entries()) {
        const period = `2026-${String(index + 1).padStart(2, '0')}`;
        await hire(books, 'ola', changes);
        await startRun(books, period);
        await saveExtras(books, period, 'ola', { ...BLANK_EXTRAS, bonus });
        slips.push(...(await lockMonth(books, period)));
      }
      await startRun(books, '2026-12');

      const rows = await recordsOf(books, { report: 'paye-annual-return', period: '2026' });
      expect(rows.reduce((count, row) => count + Number(row['Months paid']), 0)).toBe(slips.length);
      for (const row of rows) {
        const own = slips.filter(
          ({ employee }) => employee.staffId === row['Staff ID'] && employee.state === row.State,
        );
        for (const [heading, field] of [
          ['Gross pay', 'gross'],
          ['Bonus', 'bonus'],
          ['Pension', 'pension'],
          ['NHF', 'nhf'],
          ['PAYE', 'paye'],
        ] as const) {
          expect(kobo(row[heading]!)).toBe(own.reduce((sum, slip) => sum + kobo(slip[field]), 0n));
        }
      }
    }),
    { seed: 5, numRuns: 12 },
  );
});
