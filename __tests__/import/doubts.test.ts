import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { differenceOf } from '../../src/services/import/statement/balances';
import { Refusal } from '../../src/types/message';
import { isDay } from '../../src/utils/dates';
import { csv, movesOf, plain, problemsOf, read, refusalOf, sample, xlsx } from './support';

const banked = (...lines: string[]) => ['Date,Narration,Debit,Credit,Balance', ...lines].join('\n');

describe('day or month order', () => {
  const doubtful = plain('01/02/2026,Sale,100', '03/02/2026,Fuel,-40');

  test('is asked when nothing proves it, and the answer holds for the file', async () => {
    expect(await refusalOf(read(doubtful))).toMatch(/day first or month first \(01\/02\/2026\)/);
    expect(movesOf(await read(doubtful, { order: 'monthFirst' }))).toEqual([
      '2026-01-02 100.00',
      '2026-03-02 -40.00',
    ]);
  });

  test.each([
    'Period,01-Feb-2026 to 28-Feb-2026',
    'From: 01/02/2026 To: 28/02/2026',
    'Start date,2026-02-01\nEnd date,2026-02-28',
  ])('is proved by the period: %s', async (title) =>
    expect((await read(`${title}\n${doubtful}`)).lastDay).toBe('2026-02-03'),
  );

  test('is not proved by a period that fits both', async () => {
    expect(await refusalOf(read(`Period,01-Jan-2026 to 31-Dec-2026\n${doubtful}`))).toMatch(/does not prove/);
  });

  test('is proved by running balances, but not by the order of rows alone', async () => {
    const rows = ['01/11/2026,A,,100,100', '02/03/2026,B,30,,70', '02/04/2026,C,20,,50'];
    expect((await read(banked(...rows))).firstDay).toBe('2026-01-11');
    expect(await refusalOf(read(banked(...rows.map((row) => row.replace(/\d+$/, '')))))).toMatch(
      /does not prove/,
    );
  });

  test('is asked when rows disagree', async () => {
    expect(await refusalOf(read(plain('25/02/2026,A,1', '02/26/2026,B,-1')))).toContain(
      '25/02/2026, 02/26/2026',
    );
  });

  test('is refused where a spreadsheet has turned some dates round', async () => {
    const file = plain('2026-04-05,A,1', '2026-11-05,B,-1', '13/05/2026,C,-1');
    expect(await refusalOf(read(file))).toMatch(/swapped the day and month.*row 2/);
  });

  test('known fault 5: the day is the one written, whatever time or zone follows', async () => {
    const file = plain('2026-12-31T23:59:57-05:00,A,-1', '2027-01-01T00:20:00+01:00,B,1');
    expect(movesOf(await read(file))).toEqual(['2026-12-31 -1.00', '2027-01-01 1.00']);
  });
});

describe('what a figure means', () => {
  test('known fault 3: a decimal comma is asked about', async () => {
    const file = 'Date;Description;Amount\n2026-03-01;Sale;1.250,50\n2026-03-02;Fee;-12,5';
    expect(await refusalOf(read(file))).toMatch(/Row 2 has the amount “1.250,50”/);
    expect(movesOf(await read(file, { mark: 'comma' }))).toEqual(['2026-03-01 1250.50', '2026-03-02 -12.50']);
  });

  test('known fault 4: a bracketed amount in a signed column is money out', async () => {
    expect(movesOf(await read(plain('2026-03-01,Rent,"(7,500.00)"')))).toEqual(['2026-03-01 -7500.00']);
  });

  test('amounts with no sign at all are asked about', async () => {
    const file = plain('2026-03-01,Fuel,40');
    expect(await refusalOf(read(file))).toMatch(/money in or money out/);
    expect(movesOf(await read(file, { unmarked: 'out' }))).toEqual(['2026-03-01 -40.00']);
  });

  test('a cash book, whose debits raise the balance, is asked about', async () => {
    const file = banked('2026-03-01,A,100,,100', '2026-03-02,B,50,,150', '2026-03-03,C,,20,130');
    expect(await refusalOf(read(file))).toMatch(/other way round/);
    expect((await read(file, { sides: 'swapped' })).totalIn).toBe(15000n);
  });

  test('a fee is asked about when no balance shows whether it comes on top', async () => {
    const file = 'Date,Description,Amount,Fees\n2026-03-01,Card sale,+1000,15';
    expect(await refusalOf(read(file))).toMatch(/fee of 15/);
    expect((await read(file, { fees: 'extra' })).totalIn).toBe(98500n);
  });

  test('a lone negative debit is a reversal only if the balance says so', async () => {
    const rows = ['2026-03-01,A,30,,70', '2026-03-02,B,20,,50', '2026-03-03,Reversal,-20,,70'];
    expect(movesOf(await read(banked(...rows))).at(-1)).toBe('2026-03-03 20.00');
    const unproved = await read(banked(...rows.map((row) => row.replace(/\d+$/, ''))));
    expect(problemsOf(unproved)).toEqual(['4: “-20” could be money in or money out.']);
  });

  test('a reversed payment counts when its reversal has a row of its own', async () => {
    const file =
      'Date,Description,Amount,Status\n2026-03-01,Airtime,-500,Reversed\n2026-03-01,Reversal,500,Success';
    expect(movesOf(await read(file))).toEqual(['2026-03-01 -500.00', '2026-03-01 500.00']);
  });

  test('an overdraft is a negative balance', async () => {
    const statement = await read(banked('2026-03-01,A,30,,20.00 CR', '2026-03-02,B,70,,50.00 DR'));
    expect([statement.opening, statement.closing, differenceOf(statement)]).toEqual([5000n, -5000n, 0n]);
  });

  test('a missing row shows as a difference, at the row after it', async () => {
    const statement = await read(
      banked('2026-03-01,A,,100,100', '2026-03-02,B,10,,90', '2026-03-04,D,5,,60'),
    );
    expect([differenceOf(statement), statement.firstBreak?.row]).toEqual([-2500n, 4]);
  });
});

describe('a row that cannot be read', () => {
  test.each([
    ['2026-03-02,Sale,about 50', '“about 50” is not an amount of naira.'],
    ['31/02/2026,Balance,50', '“31/02/2026” is not a date, or lacks its year.'],
    [',Sale,50', 'It has an amount but no date.'],
    ['2026-03-02,Sale,1,250.00', expect.stringContaining('more cells than there are headings')],
    [',2026-03-02,Sale,50', expect.stringContaining('not under the table’s headings')],
  ])('known fault 1: is listed, never dropped: %s', async (row, reason) => {
    const statement = await read(plain('2026-03-01,Fuel,-40', row));
    expect(movesOf(statement)).toEqual(['2026-03-01 -40.00']);
    expect(problemsOf(statement).map((problem) => problem.replace('3: ', ''))).toEqual([reason]);
  });

  test('includes a spreadsheet’s error', async () => {
    const file = xlsx(
      {
        A: [
          ['Date', 'Amount'],
          ['2026-03-01', -5],
          ['2026-03-02', 7],
        ],
      },
      (xml) => xml.replace('"><v>7', '" t="e"><v>#VALUE!'),
    );
    expect(problemsOf(await read(file))).toEqual(['3: “#VALUE!” is not an amount of naira.']);
  });

  test('includes one in another currency', async () => {
    const file = 'Date,Amount,Currency\n2026-03-01,-5,NGN\n2026-03-02,7,USD';
    expect(problemsOf(await read(file))).toEqual(['3: It is in USD, not naira.']);
  });
});

describe('a file that cannot be imported', () => {
  const officeFile = (part: string) => {
    const bytes = new Uint8Array(2048);
    bytes.set([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]);
    bytes.set(Buffer.from(part, 'utf16le'), 1024 + 128);
    return bytes;
  };
  const bomb = () => zipSync({ 'xl/workbook.xml': new Uint8Array(20_000_000) }, { level: 1 });
  const lyingBomb = () => {
    const bytes = Buffer.from(bomb());
    bytes.writeUInt32LE(100, 22);
    bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  };

  test.each([
    ['a PDF', () => '%PDF-1.7\n', /This is a PDF/],
    ['a locked workbook', () => officeFile('EncryptedPackage'), /needs a password/],
    ['an old workbook', () => officeFile('Workbook'), /old Excel file/],
    ['HTML named .xls', () => '\uFEFF <html><table></table></html>', /web page/],
    ['UTF-16', () => Buffer.from(plain('2026-03-01,A,-1'), 'utf16le'), /CSV UTF-8/],
    ['another ZIP', () => zipSync({ 'a.csv': strToU8('a') }), /not an .xlsx workbook/],
    ['half a workbook', () => sample('kuda.xlsx').subarray(0, 3000), /damaged/],
    ['nothing', () => '', /empty/],
    ['headings alone', () => plain(), /no rows that moved money/],
    ['a stray quote', () => plain('2026-03-01,"A,-1', '2026-03-02,B,-1'), /Row 2 has a stray quotation mark/],
    [
      'no money columns',
      () => 'Date,Narration,Debit,Owo\n2026-03-01,A,,5',
      /No columns for money in and out/,
    ],
    ['dollars', () => `Currency:,USD\n${plain('2026-03-01,A,-1')}`, /in USD/],
    ['too many rows', () => plain() + '\n2026-03-01,A,-1'.repeat(250_000), /250,000 rows/],
    [
      'a far-off cell',
      () => xlsx({ A: [['a']] }, (xml) => xml.replace('r="1"', 'r="9000"').replace('A1', 'XFD9000')),
      /10 million cells/,
    ],
    ['a ZIP bomb', bomb, /too large once unpacked/],
    ['a ZIP bomb that lies about its size', lyingBomb, /too large once unpacked/],
  ])('says why: %s', async (_, file, reason) => expect(await refusalOf(read(file()))).toMatch(reason));

  test('can be mapped by hand when it has no headings', async () => {
    const file = '2026-03-01,Fuel,40,\n2026-03-02,Sale,,90';
    expect(await refusalOf(read(file))).toMatch(/No columns for money/);
    const columns = { date: 0, description: 1, moneyOut: 2, moneyIn: 3 };
    expect(movesOf(await read(file, { columns }))).toEqual(['2026-03-01 -40.00', '2026-03-02 90.00']);
  });
});

describe('fuzzing', () => {
  async function readsOrRefuses(file: string | Uint8Array) {
    const outcome = await read(file).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    expect(outcome?.lines.every(({ day, cash }) => isDay(day) && cash !== 0n)).not.toBe(false);
  }

  test('any cells under any headings', () => {
    const heading = fc.constantFrom(
      'Date',
      'Value Date',
      'Narration',
      'Debit',
      'Credit',
      'Amount',
      'Balance',
      'Fee',
      'Status',
      'Dr/Cr',
      '',
    );
    const cell = fc.oneof(
      fc.constantFrom(
        '',
        '01/02/2026',
        '25/03/26',
        '2026-04-05',
        '50',
        '-50',
        '1,000.00',
        '12,5',
        'DR',
        'Failed',
        'Total',
        'Opening Balance',
      ),
      fc.string({ maxLength: 6 }),
    );
    const headings = fc.array(heading, { maxLength: 4 }).map((more) => ['Date', 'Amount', ...more]);
    const rows = fc.array(fc.array(cell, { maxLength: 7 }), { maxLength: 12 });
    return fc.assert(
      fc.asyncProperty(headings, rows, (top, rest) => readsOrRefuses(csv([top, ...rest]))),
      { seed: 2027, numRuns: 400 },
    );
  });

  test.each(['gtbank-current.csv', 'moniepoint.xlsx'])('%s with bytes changed', (name) => {
    const edits = fc.array(fc.tuple(fc.nat(sample(name).length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 6,
    });
    const spoiled = (changes: [number, number][]) =>
      changes.reduce((bytes, [at, byte]) => bytes.fill(byte, at, at + 1), sample(name));
    return fc.assert(
      fc.asyncProperty(edits, (changes) => readsOrRefuses(spoiled(changes))),
      { seed: 2027, numRuns: 100 },
    );
  });
});
