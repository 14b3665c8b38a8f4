import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { inEnglish } from '../../src/i18n';
import { readTables } from '../../src/services/import/readTables';
import { MOST_PDF_ROWS } from '../../src/services/reports/catalogue';
import { pdfFile, sheetFile } from '../../src/services/reports/files';
import type { Cell, Report } from '../../src/services/reports/model';
import { layOut } from '../../src/services/reports/paper/layOut';
import { textWidth } from '../../src/services/reports/paper/measure';
import { writeHtml } from '../../src/services/reports/writers/html';
import { linesOf, printing } from './support';

const AWKWARD = ['A&B <Ltd>', `say "hi", it's`, 'two\nlines', '=1+1', 'Ọjà rent, ₦ "cash"'];

const reportOf = (rows: Cell[][], changes: Partial<Report> = {}): Report => ({
  title: 'Schedule',
  issuer: { name: 'Ọjà & <Sons>', taxId: '0012', address: '' },
  period: 'March 2026',
  ruleVersion: 'NTA-2025.1',
  nameParts: ['schedule'],
  warnings: [],
  footnotes: [],
  tables: [
    {
      title: 'Schedule',
      columns: [
        { heading: 'Description', kind: 'text' },
        { heading: 'Amount', kind: 'amount' },
        { heading: 'ID', kind: 'id' },
        { heading: 'Date', kind: 'day' },
      ],
      rows: rows.map((cells) => ({ cells })),
      totals: ['Total', '1.00'],
    },
  ],
  ...changes,
});

const bytesOf = async (rows: Cell[][], format: 'csv' | 'excelCsv' | 'xlsx') =>
  (await sheetFile(reportOf(rows), format, inEnglish)).bytes;
const partOf = (bytes: Uint8Array, path: string) => strFromU8(unzipSync(bytes)[path]!);

describe('CSV', () => {
  test('is one clean table, with awkward text quoted', async () => {
    const bytes = await bytesOf(
      AWKWARD.map((text) => [text, '5.00', '007', '2026-03-01']),
      'csv',
    );
    expect(Buffer.from(bytes).toString().split('\r\n')).toEqual([
      'Description,Amount,ID,Date',
      '"A&B <Ltd>",5.00,007,2026-03-01',
      `"say ""hi"", it's",5.00,007,2026-03-01`,
      '"two\nlines",5.00,007,2026-03-01',
      `"'=1+1",5.00,007,2026-03-01`,
      '"Ọjà rent, ₦ ""cash""",5.00,007,2026-03-01',
      '',
    ]);
  });

  test('known fault 14: the CSV for Excel is the same bytes after a byte-order mark', async () => {
    const rows = [['Ọjà rent, ₦ "cash"', '5.00']];
    expect([...(await bytesOf(rows, 'excelCsv'))]).toEqual([
      0xef,
      0xbb,
      0xbf,
      ...(await bytesOf(rows, 'csv')),
    ]);
  });

  test.each(['=1+1', '+234', '-cmd', '@SUM(A1)', '\tx', '\rx'])(
    'known fault 15: %j is guarded and a negative amount is not',
    async (text) => {
      const { data } = Papa.parse(strFromU8(await bytesOf([[text, '-12500', text]], 'csv')), {
        newline: '\r\n',
      });
      expect(data[1]).toEqual([`'${text}`, '-12500.00', `'${text}`, '']);
    },
  );

  test('rounds a calculated amount half-up, and never to minus nil', async () => {
    const text = strFromU8(
      await bytesOf(
        [
          ['a', '0.005'],
          ['b', '-0.001'],
          ['c', '-0.50'],
        ],
        'csv',
      ),
    );
    expect(text).toContain('a,0.01,,\r\nb,0.00,,\r\nc,-0.50,,');
  });

  test('any text reads back as one cell', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'a"\',;\n\r\t=- Ọ₦&<') }), async (text) => {
        const { data } = Papa.parse<string[]>(strFromU8(await bytesOf([[`x${text}`, '1.00']], 'csv')), {
          delimiter: ',',
          newline: '\r\n',
        });
        expect(data[1]).toEqual([`x${text}`, '1.00', '', '']);
      }),
      { seed: 7 },
    ));
});

describe('XLSX', () => {
  test('awkward text, IDs and dates read back as they were', async () => {
    const bytes = await bytesOf(
      AWKWARD.map((text) => [text, '-12500.50', '007', '2027-01-01']),
      'xlsx',
    );
    const [sheet, about] = await readTables(bytes);
    expect(sheet!.rows.slice(1)).toEqual(
      AWKWARD.map((text) => [text, '-12500.50', '007', expect.stringMatching(/^2027-01-01/)]),
    );
    expect(about!.rows).toEqual(
      expect.arrayContaining([
        ['Business', 'Ọjà & <Sons>'],
        ['Rule set', 'NTA-2025.1'],
        ['Disclaimer', inEnglish('disclaimer.short')],
      ]),
    );
    expect(partOf(bytes, 'xl/sharedStrings.xml')).toContain('A&amp;B &lt;Ltd&gt;');
  });

  test('known fault 15: a negative amount is a number, and a formula is guarded text', async () => {
    const bytes = await bytesOf([['=1+1', '-12500']], 'xlsx');
    const sheet = partOf(bytes, 'xl/worksheets/sheet1.xml');
    expect(sheet).toMatch(/<c r="B2" s="\d+"><v>-12500.00<\/v>/);
    const style = Number(/<c r="A2" s="(\d+)" t="s">/.exec(sheet)![1]);
    expect(partOf(bytes, 'xl/styles.xml').split('<cellXfs')[1]!.split('<xf ')[style + 1]).toContain(
      'quotePrefix="1"',
    );
    expect(sheet).not.toContain('<f>');
  });

  test('an amount of more than 15 digits is kept as text, and the workbook says so', async () => {
    const bytes = await bytesOf(
      [
        ['fits', '-9999999999999.99'],
        ['too long', '10000000000000.01'],
      ],
      'xlsx',
    );
    const sheet = partOf(bytes, 'xl/worksheets/sheet1.xml');
    expect(sheet).toContain('<v>-9999999999999.99</v>');
    expect(sheet).toMatch(/<c r="B3" s="\d+" t="s">/);
    expect(partOf(bytes, 'xl/sharedStrings.xml')).toMatch(/>10000000000000\.01<.*more than 15 digits/s);
  });

  test('characters that XML forbids are spelled out', async () => {
    expect(partOf(await bytesOf([['bell\x07 _x0041_ \uFFFF\r']], 'xlsx'), 'xl/sharedStrings.xml')).toContain(
      'bell_x0007_ _x005F_x0041_ _xFFFF_&#13;',
    );
  });
});

describe('pages', () => {
  const numbered = (count: number) => Array.from({ length: count }, (_, index) => [`Row ${index}`, '1.00']);

  test('awkward text is printed as text', async () => {
    const report = reportOf(AWKWARD.map((text) => [text, '-12500']));
    expect(linesOf(await pdfFile(report, printing().pdf, inEnglish))).toEqual(
      expect.arrayContaining([...AWKWARD.flatMap((text) => text.split('\n')), '-₦12,500.00']),
    );
    const html = writeHtml(layOut(report, inEnglish), { regular: '', bold: '' });
    expect(html).toContain('>A&amp;B &lt;Ltd&gt;<');
    expect(html).toContain('>say &quot;hi&quot;, it&#39;s<');
    expect(html).not.toMatch(/<(Ltd|Sons)>/);
  });

  test('every page has the headings, the stamp, the disclaimer and its number, and no row is lost', () => {
    const { pages } = layOut(reportOf(numbered(100), { stamp: 'DRAFT' }), inEnglish);
    const texts = pages.map((page) => page.texts.map(({ text }) => text));
    expect(pages).toHaveLength(3);
    texts.forEach((page, index) => {
      expect(page).toEqual(expect.arrayContaining(['Description', 'Amount', `Page ${index + 1} of 3`]));
      for (const words of [
        'DRAFT',
        'Ọjà & <Sons>',
        'March 2026',
        'NTA-2025.1',
        'These figures are estimates',
      ])
        expect(page.join(' ')).toContain(words);
    });
    expect(texts.flat().filter((text) => text.startsWith('Row '))).toEqual(
      numbered(100).map(([text]) => text),
    );
  });

  test('long text and the largest amounts stay whole, and inside the page', () => {
    const rows = [
      ['W'.repeat(2000), '-999999999999999.99', '9'.repeat(200), '2026-12-31'],
      ['x\n'.repeat(300), '1.00'],
    ];
    const { pages, width, height } = layOut(reportOf(rows), inEnglish);
    const texts = pages.flatMap((page) => page.texts);
    for (const text of texts) {
      expect(textWidth(text.text, text)).toBeLessThanOrEqual(text.width + 0.02);
      expect(text.left + text.width).toBeLessThanOrEqual(width - 35);
      expect(text.top).toBeLessThan(height - 36);
    }
    expect(texts.map(({ text }) => text)).toContain('-₦999,999,999,999,999.99');
    expect(texts.flatMap(({ text }) => text.match(/^W+$/) ?? []).join('')).toHaveLength(2000);
    expect(texts.filter(({ text }) => text === 'x')).toHaveLength(300);
  });

  test('a PDF past the row limit is refused, and the message points to CSV', async () => {
    const refusal = await pdfFile(reportOf(numbered(MOST_PDF_ROWS + 1)), printing().pdf, inEnglish).catch(
      (error) => error,
    );
    expect(inEnglish(refusal.reason.key, refusal.reason.values)).toMatch(/3,001 rows.*up to 3,000.*CSV/);
  });
});
