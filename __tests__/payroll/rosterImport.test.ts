import { strToU8, zipSync } from 'fflate';
import { MOST_ROSTER_ROWS } from '../../src/domain/payroll/rosterSheet';
import { inEnglish } from '../../src/i18n';
import {
  importRoster,
  previewRoster,
  rosterSheetsIn,
  rosterTemplate,
} from '../../src/services/import/rosterImport';
import { testBooks } from '../support/testBooks';
import { saveStaff, loadRoster } from './support';

const csv = async (...lines: string[]) => (await rosterSheetsIn(strToU8(lines.join('\r\n'))))[0];

function workbook(rows: (string | number)[][]) {
  const cell = (value: string | number, place: string) =>
    typeof value === 'number'
      ? `<c r="${place}"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const data = rows.map(
    (row, y) =>
      `<row r="${y + 1}">${row.map((value, x) => cell(value, `${'ABCDEFG'[x]}${y + 1}`)).join('')}</row>`,
  );
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets><sheet name="Staff" sheetId="1" r:id="a"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="a" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${data.join('')}</sheetData></worksheet>`),
  });
}

test('a terminal’s colour codes and a trailing .0 are dropped', async () => {
  const { books } = await testBooks();
  await importRoster(
    books,
    await csv('ID,Name,Basic,TIN', '1,\x1B[32mAda Obi\x1B[0m,70000,1234567890.0'),
    null,
  );
  expect(await loadRoster(books)).toMatchObject([{ name: 'Ada Obi', taxId: '1234567890' }]);
});

test('a clerk’s own sheet imports, with its title, total row and leading zeros', async () => {
  const { books } = await testBooks();
  const sheet = await csv(
    'Staff list 2026',
    'S/N,Staff No,Surname,First Name,Basic Salary (₦),Housing,Gross,Pension,State,Date Joined,Account No',
    '1,007,Adé,Ọláyínká,"₦300,000.00",100000,400000,yes,lagos state,17/10/2026,0123456789',
    '',
    "2,'008,Musa,Bala,70000,-,70000,No,Abuja,01/03/2026,",
    ',,TOTAL,,370000,100000,470000,,,,',
  );
  expect(await importRoster(books, sheet, null)).toBe(2);
  expect(await loadRoster(books)).toMatchObject([
    {
      name: 'Bala Musa',
      staffId: '008',
      housing: '0.00',
      pensionOptIn: false,
      nhfOptIn: true,
      state: 'FCT',
      startedOn: '2026-03-01',
    },
    { name: 'Ọláyínká Adé', staffId: '007', basic: '300000.00', state: 'Lagos', bankAccount: '0123456789' },
  ]);
});

test('a workbook imports, with text IDs, serial dates and a formula’s dust', async () => {
  const { books } = await testBooks();
  const [sheet] = await rosterSheetsIn(
    workbook([
      ['Staff ID', 'Name', 'Basic', 'Start date', 'Tax ID'],
      ['0042', 'Ada Obi', 1025.0999999999999, 46023, 2512345678901],
    ]),
  );
  await importRoster(books, sheet, null);
  expect(await loadRoster(books)).toMatchObject([
    { staffId: '0042', basic: '1025.10', startedOn: '2026-01-01', taxId: '2512345678901' },
  ]);
});

test('every fault is listed by row and column, and nobody is added', async () => {
  const { books } = await testBooks();
  await saveStaff(books);
  const sheet = await csv(
    'Staff ID,Name,Basic,Gross,Pension,Tax ID',
    '1,Good,1000,,,',
    '007,Taken,1000,,,',
    '1,Twice,"12,5",,,',
    '4,,,,none,2.51235E+12',
    '5,Short,1000,1500,,',
    '6,Split,300,000,300,000,yes,',
  );
  const { faults } = await previewRoster(books, sheet, null);
  expect(
    faults.map(({ row, heading, reason }) => `${row} ${heading}: ${inEnglish(reason.key, reason.values)}`),
  ).toEqual([
    '3 Staff ID: Ada Obi already has the staff ID 007.',
    expect.stringMatching(/^4 Basic: Write this amount like/),
    '4 Staff ID: Row 2 has the same staff ID.',
    '5 Pension: Write Yes or No.',
    expect.stringMatching(/^5 Tax ID: The spreadsheet has shortened/),
    '5 Name: Fill this in.',
    '5 Basic: Enter an amount.',
    expect.stringMatching(/^6 Gross: .* add up to ₦1,000.00/),
    expect.stringMatching(/^7 G: This row has more cells/),
  ]);
  await expect(importRoster(books, sheet, null)).rejects.toThrow('roster.import.faults.notImported');
  expect(await loadRoster(books)).toHaveLength(1);
});

test('a date that could be two days is not guessed, and a column that is not read is named', async () => {
  const { books } = await testBooks();
  const sheet = await csv('Staff ID,Name,Basic,Start date,Meal', '1,Ada,1000,03/04/2026,500');
  expect(await previewRoster(books, sheet, null)).toMatchObject({
    doubtfulDate: '03/04/2026',
    employees: [],
    unread: ['Meal'],
  });
  await importRoster(books, sheet, 'monthFirst');
  expect(await loadRoster(books)).toMatchObject([{ startedOn: '2026-03-04' }]);
});

test('the template imports once a row is added, and other files are refused by cause', async () => {
  const { books } = await testBooks();
  const template = new TextDecoder().decode(rosterTemplate().bytes).trim();
  await expect(previewRoster(books, await csv(template), null)).rejects.toThrow(
    'roster.import.faults.nobody',
  );
  expect(await importRoster(books, await csv(template, '01,Ada,Clerk,1000'), null)).toBe(1);
  await expect(csv('Date,Amount', '2026-01-01,5')).rejects.toThrow('roster.import.faults.headings');
  const crowd = await csv(template, ...Array<string>(MOST_ROSTER_ROWS + 1).fill('1,Ada,,1'));
  await expect(previewRoster(books, crowd, null)).rejects.toThrow('roster.import.faults.tooMany');
});
