import { slipRemarks } from '../../src/domain/payroll/slipLines';
import { inEnglish } from '../../src/i18n';
import type { Books } from '../../src/services/books/books';
import { removeEmployee } from '../../src/services/books/employees';
import { discardDraft, loadRuns, lockRun, saveExtras, startRun } from '../../src/services/books/payrollRuns';
import { loadPayrollHome, loadRunChanges, loadRunView } from '../../src/services/books/payrollViews';
import { closeYear } from '../../src/services/books/yearClose';
import type { Message } from '../../src/types/message';
import { BLANK_EXTRAS, PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import { monthRange } from '../../src/utils/dates';
import { sumOf } from '../../src/utils/money';
import { addEntry, testBooks } from '../support/testBooks';
import {
  draftMonth,
  NO_DEDUCTIONS,
  payMonth,
  postedIn,
  rulesWith,
  saveStaff,
  slipsIn,
  loadRoster,
  lockedSlipsIn,
} from './support';

async function staffed(changes?: Parameters<typeof saveStaff>[1]) {
  const opened = await testBooks();
  await saveStaff(opened.books, changes);
  return opened;
}
const words = (messages: Message[]) => messages.map(({ key, values }) => inEnglish(key, values)).join('\n');
const warningsOf = async (books: Books, month: string) => words((await loadRunView(books, month))!.warnings);

describe('locking', () => {
  test('posts the cost and the net pay, and totals what is owed by state', async () => {
    const { books } = await staffed();
    await saveStaff(books, { name: 'Bala', staffId: '8', state: '', nhisOptIn: true }, 'bala');
    await payMonth(books, '2026-02');
    expect(await postedIn(books)).toEqual([
      { category: 'payroll', amount: '990000.00', date: '2026-02-28', paidOn: '2026-02-28' },
      { category: 'net-pay', amount: '689360.00', date: '2026-02-28', paidOn: '2026-02-28' },
    ]);
    expect((await loadRuns(books))[0]!.totals).toEqual([
      { state: 'Lagos', employees: 1, paye: '55670.00', pension: '81000.00', nhf: '7500.00', nhis: '0.00' },
      { state: null, employees: 1, paye: '52970.00', pension: '81000.00', nhf: '7500.00', nhis: '15000.00' },
    ]);
  });

  test.each([
    ['otherDay', '2026-02-25'],
    ['fromBank', null],
  ] as const)('with %s, net pay is paid on %s', async (netPay, paidOn) => {
    const { books } = await staffed();
    await lockRun(books, '2026-02', await draftMonth(books, '2026-02'), { netPay, paidOn: '2026-02-25' });
    expect((await postedIn(books))[1]).toMatchObject({ category: 'net-pay', paidOn });
  });

  test('posts no net pay when there is none', async () => {
    const { books } = await staffed();
    await payMonth(books, '2026-02', { deduction: '999,999' });
    expect((await postedIn(books)).map(({ category }) => category)).toEqual(['payroll']);
  });

  test('known fault 11: two locks at once give one locked run with every line, posted once', async () => {
    const { books } = await staffed();
    await saveStaff(books, { staffId: '8' }, 'bala');
    const shown = await draftMonth(books, '2026-02');
    await Promise.all([1, 2].map(() => lockRun(books, '2026-02', shown, PAID_AT_MONTH_END)));
    expect(await lockedSlipsIn(books)).toHaveLength(2);
    expect(await postedIn(books)).toHaveLength(2);
  });

  test('is refused when the figures are no longer the ones shown', async () => {
    const { books } = await staffed();
    const shown = await draftMonth(books, '2026-02');
    await saveStaff(books, { basic: '300001' });
    await expect(lockRun(books, '2026-02', shown, PAID_AT_MONTH_END)).rejects.toThrow(
      'payroll.faults.changed',
    );
    expect(await postedIn(books)).toEqual([]);
  });

  test('leaves the draft whole when the last write fails', async () => {
    const { books, storage } = await staffed();
    const shown = await draftMonth(books, '2026-02', { bonus: '1000' });
    storage.beforeStatement = (sql) => {
      if (sql.startsWith('INSERT INTO transactions')) throw new Error('database or disk is full');
    };
    await expect(lockRun(books, '2026-02', shown, PAID_AT_MONTH_END)).rejects.toThrow('faults.diskFull');
    expect(await lockedSlipsIn(books)).toEqual([]);
    expect(await loadRunView(books, '2026-02')).toMatchObject({
      run: { status: 'draft' },
      extras: [{ bonus: '1000.00' }],
    });
  });

  test('needs an open year, someone to pay, and pay at or above nil', async () => {
    const { books } = await staffed({ startedOn: '2026-03-01' });
    await expect(startRun(books, '2025-12')).rejects.toThrow('faults.year.beforeBooks');
    await expect(payMonth(books, '2026-02')).rejects.toThrow('payroll.faults.nobody');
    await expect(payMonth(books, '2026-03', { payAdjustment: '-450000' })).rejects.toThrow(
      'payroll.faults.belowNil',
    );
    await closeYear(books, '2026', 'ledger');
    await expect(payMonth(books, '2026-03')).rejects.toThrow('faults.year.closed');
  });

  test('uses the rules in force on the month’s last day, and keeps them', async () => {
    const { books } = await staffed();
    await payMonth(books, '2026-03');
    const ratesJson = JSON.stringify(rulesWith({ pensionRate: '10' }));
    const createdAt = books.now().toISOString();
    await books.write((repo) =>
      repo.ruleSets.put({
        id: '2',
        sequence: 2,
        version: 'two',
        effectiveFrom: '2026-02-28',
        ratesJson,
        createdAt,
      }),
    );
    expect((await payMonth(books, '2026-01')).pension).toBe('36000.00');
    expect(await payMonth(books, '2026-02')).toMatchObject({ pension: '45000.00', ruleVersion: 'two' });
    expect((await slipsIn(books, '2026-03'))[0]!.pension).toBe('36000.00');
  });
});

describe('a locked run', () => {
  test.each([
    "UPDATE payslips SET net = '1.00'",
    'DELETE FROM payslips',
    'INSERT OR REPLACE INTO payslips SELECT * FROM payslips',
    "UPDATE payrollRuns SET status = 'draft'",
    'DELETE FROM payrollRuns',
    "INSERT OR REPLACE INTO payrollRuns VALUES ('2026-02', '2026-02', 'draft', NULL, '[]', '')",
    "INSERT INTO payExtras VALUES ('x', '2026-02', 'ada', '1.00', '0.00', '0.00', '0.00', '')",
  ])('makes the database itself refuse %s', async (statement) => {
    const { books } = await staffed();
    await payMonth(books, '2026-02');
    await expect(books.write((repo) => repo.sql.run(statement))).rejects.toThrow('payroll.faults.locked');
  });

  test('takes no extras, cannot be discarded, and keeps its employees on record', async () => {
    const { books } = await staffed();
    await payMonth(books, '2026-02');
    await saveStaff(books, { staffId: '8' }, 'bala');
    await expect(saveExtras(books, '2026-02', 'ada', BLANK_EXTRAS)).rejects.toThrow('payroll.faults.locked');
    await expect(discardDraft(books, '2026-02')).rejects.toThrow('payroll.faults.locked');
    expect([await removeEmployee(books, 'ada'), await removeEmployee(books, 'bala')]).toEqual([
      'inactive',
      'deleted',
    ]);
    expect(await loadRoster(books)).toMatchObject([{ id: 'ada', active: false }]);
    expect(await draftMonth(books, '2026-03')).toEqual([]);
  });
});

describe('a salary change', () => {
  const grossIn = async (books: Books, ...months: string[]) => {
    const found = [];
    for (const month of months) found.push((await draftMonth(books, month))[0]!.gross);
    return found;
  };

  test('leaves a locked slip as it was, and an earlier month that is run late', async () => {
    const { books } = await staffed();
    const before = await payMonth(books, '2026-02');
    await saveStaff(books, { name: 'Ada Eze', basic: '400000' });
    expect(await slipsIn(books, '2026-02')).toEqual([before]);
    expect(await grossIn(books, '2026-01', '2026-03')).toEqual(['450000.00', '550000.00']);
  });

  test('can be set for a later month, and corrected until it is used', async () => {
    const { books } = await staffed();
    await payMonth(books, '2026-02');
    await saveStaff(books, { basic: '4000000', payFrom: '2026-06' });
    await saveStaff(books, { basic: '400000' });
    expect(await grossIn(books, '2026-05', '2026-06')).toEqual(['450000.00', '550000.00']);
    await expect(saveStaff(books, { basic: '1', payFrom: '2026-02' })).rejects.toThrow(
      'roster.faults.payFromLocked',
    );
  });
});

describe('the year', () => {
  test('known fault 18: ₦50,000 a month to June and then ₦200,000 pays ₦105,000 for the year', async () => {
    const { books } = await staffed({ ...NO_DEDUCTIONS, basic: '50000' });
    for (const month of monthRange('2026-01', '2026-12')) {
      if (month === '2026-07') await saveStaff(books, { ...NO_DEDUCTIONS, basic: '200000' });
      await payMonth(books, month);
    }
    const slips = await lockedSlipsIn(books);
    expect(sumOf(slips.map((slip) => slip.paye)).toFixed(2)).toBe('105000.00');
    expect(slips.at(-1)).toMatchObject({ paye: '5000.00', payeSettlement: '-15000.00' });
  });

  test('known fault 18: a bonus is gone from the next month, and from the next year’s tax', async () => {
    const { books } = await staffed({ ...NO_DEDUCTIONS, basic: '200000' });
    expect((await payMonth(books, '2026-10', { bonus: '600000' })).paye).toBe('110000.00');
    expect(await payMonth(books, '2026-11')).toMatchObject({ gross: '200000.00', paye: '20000.00' });
    expect((await payMonth(books, '2027-01', { bonus: '600000' })).paye).toBe('110000.00');
  });

  test('bonuses locked out of order still stack, and the draft says that a later month is locked', async () => {
    const { books } = await staffed({ ...NO_DEDUCTIONS, basic: '200000' });
    await payMonth(books, '2026-10', { bonus: '600000' });
    expect((await draftMonth(books, '2026-09', { bonus: '100000' }))[0]!.paye).toBe('38000.00');
    expect(await warningsOf(books, '2026-09')).toContain('October 2026 is already locked');
  });

  test('December says why it cannot settle, and settles once the gap is locked', async () => {
    const { books } = await staffed({ earlierYear: '2026', startedOn: '2026-10-01' });
    await payMonth(books, '2026-10');
    expect(words(slipRemarks((await draftMonth(books, '2026-12'))[0]!))).toContain(
      'November 2026 has no locked slip',
    );
    expect(await warningsOf(books, '2026-12')).toContain('November 2026 is not locked');
    await payMonth(books, '2026-11');
    // 3 x 406,500 = 1,219,500 is taxed 62,925, and 111,340 was deducted.
    expect(await payMonth(books, '2026-12')).toMatchObject({ paye: '0.00', overDeducted: '48415.00' });
  });

  test('earlier pay belongs to its own calendar year', async () => {
    const { books } = await staffed({ earlierYear: '2026', earlierGross: '9000000', earlierPaye: '0' });
    const slip = await payMonth(books, '2027-12');
    expect(slip).toMatchObject({ paye: '55670.00', working: { unsettled: { earlierPayUnknown: true } } });
  });
});

test('a leaver can be paid an adjustment in a later run', async () => {
  const { books } = await staffed({ leftOn: '2026-01-31' });
  expect(await payMonth(books, '2026-02', { payAdjustment: '10000' })).toMatchObject({
    basic: '0.00',
    paye: '1800.00',
    net: '8200.00',
  });
});

test('a staff ID is unique whatever its case, and keeps its zeros', async () => {
  const { books } = await staffed({ staffId: '007a' });
  await expect(saveStaff(books, { staffId: '007A' }, 'bala')).rejects.toMatchObject({ field: 'staffId' });
  await saveStaff(books, { staffId: '7a' }, 'bala');
  expect((await loadRoster(books)).map(({ staffId }) => staffId)).toEqual(['007a', '7a']);
});

test('a draft lists what changed, and warns of wages that would count twice', async () => {
  const { books } = await staffed();
  await saveStaff(books, { name: 'Bala', staffId: '8', leftOn: '2026-02-28' }, 'bala');
  await payMonth(books, '2026-02');
  await saveStaff(books, { basic: '400000', bankAccount: '0123456789' });
  await saveStaff(books, { name: 'Chi', staffId: '9' }, 'chi');
  await addEntry(books, { category: 'wages', amount: '5000' });
  await draftMonth(books, '2026-03');
  const { changes } = (await loadRunChanges(books, '2026-03'))!;
  expect(changes.map(({ name, reasons, netChange }) => [name, words(reasons), netChange])).toEqual([
    ['Bala', 'Not in this run', '-350830.00'],
    ['Chi', 'New in this run', '350830.00'],
    ['Ada Obi', 'Pay went from ₦450,000.00 to ₦550,000.00\nBank account changed', '73390.00'],
  ]);
  expect(await warningsOf(books, '2026-03')).toContain('count twice');
});

test('the next run is this month, then the month after the last, unless a draft waits', async () => {
  const { books } = await staffed();
  const next = async () => (await loadPayrollHome(books)).next;
  expect(await next()).toEqual({ month: '2027-01', started: false });
  await payMonth(books, '2026-05');
  expect(await next()).toEqual({ month: '2026-06', started: false });
  await startRun(books, '2026-03');
  expect(await next()).toEqual({ month: '2026-03', started: true });
});

test('earlier pay needs its PAYE, since a blank is not nil', async () => {
  await expect(staffed({ earlierYear: '2026', earlierGross: '9000000' })).rejects.toMatchObject({
    field: 'earlierPaye',
  });
});
