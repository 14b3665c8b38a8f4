import { inEnglish } from '../../src/i18n';
import type { Books } from '../../src/services/books/books';
import { saveEntry } from '../../src/services/books/entries';
import { deleteEntries } from '../../src/services/books/entryChanges';
import { lockRun } from '../../src/services/books/payrollRuns';
import { closeYear } from '../../src/services/books/yearClose';
import { groupsWhere, storedGroups } from '../../src/services/database/totalsQueries';
import { loadImports, runImport, undoImport } from '../../src/services/import/imports';
import { Cancelled } from '../../src/services/import/pacing';
import { lineSetsOf, NO_DECISIONS } from '../../src/services/import/plan';
import { outcomeOf } from '../../src/services/import/preview';
import { BLANK_TRANSACTION } from '../../src/types/transaction';
import { backupOf, everythingIn, restore } from '../backup/support';
import { draftMonth, saveStaff } from '../payroll/support';
import { addEntry, emptyBooks, testBooks } from '../support/testBooks';
import {
  entriesIn,
  type File,
  importFile,
  plain,
  problemsOf,
  refusalOf,
  sample,
  statementPlan,
} from './support';

const GTBANK = sample('gtbank-current.csv');
const banked = (...lines: string[]) => ['Date,Narration,Amount,Balance', ...lines].join('\n');
const newIn = async (books: Books, file: File) =>
  outcomeOf(await statementPlan(books, file), NO_DECISIONS).added;
const matchesIn = async (books: Books, file: File) =>
  (await statementPlan(books, file)).lines.map(({ match }) => match?.kind ?? 'new');

describe('importing', () => {
  test('works back from cash to value, VAT and WHT, and leaves the rest uncategorised', async () => {
    const { books } = await testBooks();
    await importFile(books, plain('2026-03-02,Example Oil,1025000', '2026-03-03,Unknown,-70'), {
      Example: { category: 'services', vatStatus: 'standard', whtRate: '5', counterparty: 'Example Oil' },
    });
    expect(await entriesIn(books)).toMatchObject([
      {
        type: 'income',
        amount: '1000000.00',
        vatAmount: '75000.00',
        whtAmount: '50000.00',
        paidOn: '2026-03-02',
        counterpartyId: expect.any(String),
      },
      { type: 'expense', category: null, amount: '70.00', vatStatus: 'none' },
    ]);
  });

  test('charges no VAT for a business that is not registered', async () => {
    const { books } = await testBooks({ vatRegistered: false });
    await importFile(books, plain('2026-03-02,Sale,+1075'), {
      Sale: { category: 'sales', vatStatus: 'standard' },
    });
    expect(await entriesIn(books)).toMatchObject([{ amount: '1075.00', vatAmount: '0.00' }]);
  });

  test('known fault 5: files rows either side of midnight on 31 December in their own years', async () => {
    const { books } = await testBooks();
    await importFile(books, sample('opay.xlsx'));
    expect((await entriesIn(books)).slice(-2)).toMatchObject([
      { date: '2026-12-31', fiscalYearId: '2026' },
      { date: '2027-01-01', fiscalYearId: '2027' },
    ]);
  });

  test('lists rows outside the open years with the cause', async () => {
    const { books } = await testBooks();
    await closeYear(books, '2026');
    const plan = await statementPlan(
      books,
      plain('2025-12-31,A,-1', '2026-05-01,B,-1', '2027-01-02,C,-1', '2028-01-01,D,-1'),
    );
    expect(problemsOf(plan).join('\n')).toMatch(
      /^2: .*before these books began.*\n3: The year 2026 is closed.*\n5: .*Add that year/,
    );
    expect(plan.lines).toHaveLength(1);
  });

  test('refuses a preview that the books have outrun, so a second tap adds nothing', async () => {
    const { books } = await testBooks();
    const plan = await statementPlan(books, GTBANK);
    const outcomes = await Promise.all(
      [1, 2].map(() => refusalOf(runImport(books, 'a.csv', plan, NO_DECISIONS))),
    );
    expect(outcomes).toEqual(['accepted', expect.stringContaining('books changed')]);
    expect(await entriesIn(books)).toHaveLength(7);
  });
});

describe('a large import', () => {
  const LARGE = plain(
    ...Array.from({ length: 6000 }, (_, at) => `2026-0${(at % 9) + 1}-15,Row ${at},-${at + 1}`),
  );

  test('keeps the totals and the guards', async () => {
    const { books } = await testBooks();
    const { schema } = await everythingIn(books);
    await importFile(books, LARGE);
    const groups = await books.read(storedGroups);
    expect(groups.reduce((sum, { amount }) => sum + amount, 0n)).toBe(1800300000n);
    expect(groups).toEqual(await books.read((repo) => groupsWhere(repo, '')));
    expect((await everythingIn(books)).schema).toEqual(schema);
  });

  test('leaves nothing behind when it is cancelled or the disk fills', async () => {
    const { books, storage } = await testBooks();
    const before = await everythingIn(books);
    const plan = await statementPlan(books, LARGE);
    const cancelLate = async (done: number) => {
      if (done > 0.5) throw new Cancelled();
    };
    await expect(runImport(books, 'a.csv', plan, NO_DECISIONS, cancelLate)).rejects.toBeInstanceOf(Cancelled);
    storage.beforeStatement = (sql) => {
      if (sql.startsWith('INSERT INTO importTraces')) throw new Error('database or disk is full');
    };
    expect(await refusalOf(runImport(books, 'a.csv', plan, NO_DECISIONS))).toBe(inEnglish('faults.diskFull'));
    expect(await everythingIn(books)).toEqual(before);
  });
});

describe('rows that were imported before', () => {
  test('known fault 13: identical rows all stay, and a second import adds none', async () => {
    const { books } = await testBooks();
    const file = plain('2026-03-02,Stamp duty,-50', '2026-03-02,Stamp duty,-50', '2026-03-03,Stamp duty,-50');
    await importFile(books, file);
    expect(await refusalOf(importFile(books, file))).toBe('There is nothing new to import.');
    expect((await entriesIn(books)).map(({ amount }) => amount)).toEqual(['50.00', '50.00', '50.00']);
    expect(await newIn(books, `${file}\n2026-03-03,Stamp duty,-50`)).toBe(1);
  });

  test('are known after an edit and after a restore, but not once deleted', async () => {
    const { books } = await testBooks();
    await importFile(books, GTBANK);
    const [first, second] = await entriesIn(books);
    await saveEntry(books, first!.id, {
      ...BLANK_TRANSACTION,
      type: 'income',
      category: 'sales',
      date: '2026-01-09',
      amount: '9',
      description: 'Fees',
    });
    await deleteEntries(books, [second!.id], 'keep');
    const restored = (await emptyBooks()).books;
    await restore(restored, await backupOf(books));
    expect(await matchesIn(restored, GTBANK)).toEqual(['imported', 'new', ...Array(5).fill('imported')]);
  });

  test('are known by their balances when another export words them differently', async () => {
    const { books } = await testBooks();
    await importFile(books, banked('2026-03-02,NIP/EXAMPLE,-50,950'));
    expect(
      await matchesIn(
        books,
        banked('2026-03-02,Transfer to Example,-50,950', '2026-03-02,NIP/EXAMPLE,-50,900'),
      ),
    ).toEqual(['imported', 'new']);
  });

  test('are known when the bank lists a day in another order', async () => {
    const { books } = await testBooks();
    await importFile(books, banked('2026-03-01,A,-10,990', '2026-03-02,B,-20,970', '2026-03-02,C,-30,940'));
    expect(
      await newIn(books, banked('2026-03-01,A,-10,990', '2026-03-02,C,-30,960', '2026-03-02,B,-20,940')),
    ).toBe(0);
  });

  test('are not confused with the same charge on another account', async () => {
    const { books } = await testBooks();
    const charged = (account: string) => `Account Number,${account}\n${plain('2026-03-02,Stamp duty,-50')}`;
    await importFile(books, charged('0000000011'));
    await importFile(books, banked('2026-03-09,Stamp duty,-50,950'));
    expect(await newIn(books, charged('0000000022'))).toBe(1);
    expect(await newIn(books, banked('2026-03-09,Stamp duty,-50,7000'))).toBe(1);
  });
});

describe('rows that stand for an entry', () => {
  const INVOICE = {
    type: 'income',
    category: 'sales',
    amount: '100000',
    vatStatus: 'standard',
    paid: false,
  } as const;

  test('a typed entry is matched once, by its cash, within a few days', async () => {
    const { books } = await testBooks();
    await addEntry(books, { category: 'repairs', amount: '1000', vatStatus: 'standard' });
    const file = plain(
      '2026-03-01,Too early,-1075',
      '2026-03-12,Mechanic,-1075',
      '2026-03-13,Mechanic,-1075',
    );
    expect(await matchesIn(books, file)).toEqual(['new', 'typed', 'new']);
    await importFile(books, file);
    expect(await entriesIn(books)).toHaveLength(3);
    expect(await matchesIn(books, plain('2026-03-10,Someone else,-1075'))).toEqual(['new']);
  });

  test('parts that name an invoice and add up to it settle it, on the day of the last', async () => {
    const { books } = await testBooks();
    await addEntry(books, { ...INVOICE, invoiceNumber: 'INV-042' });
    const file = plain(
      '2026-03-12,Deposit inv042,+50000',
      '2026-03-13,Cash sale,+7500',
      '2026-04-02,Bal INV/042,+57500',
    );
    expect(await matchesIn(books, file)).toEqual(['unpaid', 'new', 'unpaid']);
    await importFile(books, file);
    expect(await entriesIn(books)).toMatchObject([{ paidOn: '2026-04-02' }, { amount: '7500.00' }]);
  });

  test('a part payment does not take its customer’s usual category, so turnover is not doubled', async () => {
    const { books } = await testBooks();
    await addEntry(books, { ...INVOICE, counterparty: 'Ọlá Farms' });
    const file = plain('2026-03-01,NIP FROM OLA FARMS,+1075', '2026-03-20,NIP FROM OLA FARMS,+50000');
    expect(lineSetsOf(await statementPlan(books, file), NO_DECISIONS)).toMatchObject([
      { label: { category: 'sales' }, invoice: undefined },
      { label: { category: null }, invoice: { title: 'Ọlá Farms', day: '2026-03-10' } },
    ]);
    await importFile(books, file);
    expect((await entriesIn(books)).at(-1)).toMatchObject({ amount: '50000.00', category: null });
  });

  test('a payment settles the invoice that it names, and undo makes it unpaid again', async () => {
    const { books } = await testBooks();
    await addEntry(books, { ...INVOICE, date: '2026-03-01', counterparty: 'Other Stores' });
    await addEntry(books, { ...INVOICE, counterparty: 'Ọlá Farms' });
    const before = await everythingIn(books);
    const record = await importFile(
      books,
      plain('2026-04-20,NIP FROM OLA FARMS,107500', '2026-04-21,Fuel,-5'),
    );
    expect(record).toMatchObject({ added: 1, markedPaid: 1 });
    expect((await entriesIn(books)).map(({ paidOn }) => paidOn)).toEqual([null, '2026-04-20', '2026-04-21']);
    await undoImport(books, record.id);
    expect(await everythingIn(books)).toEqual(before);
  });

  test('the user can overrule a match', async () => {
    const { books } = await testBooks();
    const { entry } = await addEntry(books, INVOICE);
    const plan = await statementPlan(books, plain('2026-03-20,Transfer,+107500'));
    expect(plan.lines[0]!.match?.kind).toBe('unpaid');
    await runImport(books, 'a.csv', plan, { ...NO_DECISIONS, overruled: new Set([entry.id]) });
    expect((await entriesIn(books)).map(({ paidOn }) => paidOn)).toEqual([null, '2026-03-20']);
  });

  test.each([
    ['one line', 'fromBank', ['2026-03-26,BULK PAYMENT,-701660'], '2026-03-26'],
    [
      'a line for each person',
      'fromBank',
      ['2026-03-26,TRF ADA,-350830', '2026-03-27,TRF OBI,-350830'],
      '2026-03-27',
    ],
    ['two batches', 'fromBank', ['2026-04-02,SALARY 1,-700000', '2026-04-02,SALARY 2,-1660'], '2026-04-02'],
    ['one line, when it was recorded as paid', 'monthEnd', ['2026-03-26,SALARIES,-701660'], '2026-03-31'],
  ] as const)('net pay is known as %s', async (_, netPay, lines, paidOn) => {
    const { books } = await testBooks();
    await saveStaff(books);
    await saveStaff(books, { name: 'Obi Eze', staffId: '008' }, 'obi');
    await lockRun(books, '2026-03', await draftMonth(books, '2026-03'), { netPay, paidOn: '' });
    expect(await importFile(books, plain(...lines))).toMatchObject({ added: 0 });
    expect((await entriesIn(books)).find(({ category }) => category === 'net-pay')).toMatchObject({ paidOn });
    expect(await matchesIn(books, plain(...lines))).toEqual(lines.map(() => 'imported'));
  });
});

describe('undo', () => {
  test('removes one import alone, with the asset that one of its rows became', async () => {
    const { books } = await testBooks();
    const first = await importFile(books, plain('2026-03-02,Generator,-900000'));
    await saveEntry(books, (await entriesIn(books))[0]!.id, {
      ...BLANK_TRANSACTION,
      type: 'capex',
      date: '2026-03-02',
      amount: '900000',
    });
    const second = await importFile(books, GTBANK);
    await undoImport(books, first.id);
    expect([(await entriesIn(books)).length, await books.read((repo) => repo.assets.count())]).toEqual([
      7, 0,
    ]);
    expect(await loadImports(books)).toEqual([second]);
  });

  test('is refused, and changes nothing, once the year is closed', async () => {
    const { books } = await testBooks();
    const { id } = await importFile(books, sample('opay.xlsx'));
    await closeYear(books, '2026');
    expect(await refusalOf(undoImport(books, id))).toMatch(/closed year/);
    expect(await entriesIn(books)).toHaveLength(7);
  });
});
