import { differenceOf } from '../../src/services/import/statement/balances';
import { amountOfKobo } from '../../src/utils/money';
import { blank, each, HEADINGS, MOVES, num, PAYMENTS, USUAL } from './payments';
import { csv, type File, movesOf, problemsOf, read, sample, xlsx } from './support';

test.each([
  ['gtbank-current.csv', 7, '562500.00', '1026125.10', '2026-05-04', '2026-05-29', '1250000.00'],
  ['zenith-soft-copy.xlsx', 7, '14500000.00', '7600053.75', '2026-02-02', '2026-02-26', '3100000.00'],
  ['kuda.xlsx', 6, '475000.50', '268550.00', '2026-09-01', '2026-09-30', '84200.00'],
  ['opay.xlsx', 7, '130000.00', '106500.00', '2026-12-28', '2027-01-01', '0.00'],
  ['moniepoint.xlsx', 6, '145372.50', '236090.00', '2026-10-01', '2026-10-31', '230000.00'],
  ['access-pdf-table.csv', 6, '780412.50', '912595.00', '2026-04-01', '2026-04-30', '660000.00'],
  ['palmpay-pdf-table.csv', 6, '62500.50', '23050.00', '2026-06-01', '2026-06-23', null],
])('the sample %s', async (name, ...expected) => {
  const statement = await read(sample(name));
  const { lines, totalIn, totalOut, firstDay, lastDay, opening } = statement;
  const figures = [lines.length, amountOfKobo(totalIn), amountOfKobo(totalOut), firstDay, lastDay];
  expect([...figures, opening === null ? null : amountOfKobo(opening)]).toEqual(expected);
  expect(differenceOf(statement)).toBe(opening === null ? null : 0n);
  expect([problemsOf(statement), statement.firstBreak]).toEqual([[], null]);
});

const [FIRST, SECOND, THIRD, FOURTH] = USUAL as [string[], string[], string[], string[]];

// prettier-ignore
const LAYOUTS: Record<string, File> = {
  'GTBank 2015: serial dates, the opening balance inside a text, an address footer': xlsx({ Sheet1: [
    ['CUSTOMER STATEMENT'], ['Opening Balance: 10,000.00'], ...blank(15),
    ['Trans Date', 'Reference', 'Value Date', 'Debit', 'Credit', 'Balance', 'Remarks'],
    ...each((p) => [p.serial, "'0", p.serial, num(p.debit), num(p.credit), num(p.balance), p.words]),
    [], ['Plot 635, Example Street, Victoria Island. Tel: 01-4480000'],
  ] }),
  'Zenith from October 2024: dates with a leading space, totals in a column of their own': xlsx({ Sheet1: [
    ...blank(16), ['DATE POSTED', '', 'VALUE DATE', 'DESCRIPTION', '', '', 'DEBIT', 'CREDIT', '', 'BALANCE'], [],
    ['', '', '', 'OPENING BALANCE', '', '', 0, 0, '', 10000], [],
    ...each((p) => [` ${p.date}`, '', ` ${p.date}`, p.words, '', '', p.debit || '0.00', p.credit || '0.00', '', p.balance]),
    ['', '', '', 'TOTALS', '', '', '42,100.00', '150,000.50'], ['', '', '', 'TOTAL (CLEARED + UNCLEARED)', '', '', '', '', '117,900.50'],
  ] }),
  'UBA: a dated opening row and a cheque column': xlsx({ Statement: [
    ...blank(16), ['TRAN DATE', 'VALUE DATE', 'NARRATION', 'CHQ. NO', 'DEBIT', 'CREDIT', 'BALANCE'],
    ['01-Mar-2026', '01-Mar-2026', 'Opening Balance', '', '', '10,000.00', '10,000.00'],
    ...each((p) => [`${p.day}-Mar-2026`, `${p.day}-Mar-2026`, p.words, '', p.debit, p.credit, p.balance]),
  ] }),
  'OPay with Trans. Time and a wrong sheet range': xlsx({ Wallet: [
    ['Trans. Time', 'Value Date', 'Description', 'Debit(₦)', 'Credit(₦)', 'Balance After(₦)'],
    ...each((p) => [`2026 Mar ${p.day} 10:02:11`, `${p.day} Mar 2026`, p.words, p.debit || '--', p.credit || '--', p.balance]),
  ] }, (xml) => xml.replace('<sheetData>', '<dimension ref="A1:A1"/><sheetData>')),
  'Moniepoint with styles that do not exist': xlsx(
    { Statement: [HEADINGS, ...each((p) => [p.serial + 0.99999, p.words, num(p.debit), num(p.credit), num(p.balance)])] },
    (xml) => xml.replace(/"><v>/g, '" s="77"><v>'),
  ),
  'Moniepoint as CSV, with a failed row': csv([
    ['Date', 'Transaction Status', 'Transaction Amount (NGN)', 'Settlement Debit (NGN)', 'Settlement Credit (NGN)', 'Balance After (NGN)', 'Charge (NGN)', 'Narration'],
    ...each((p) => [`${p.date} 7:50:49`, 'COMPLETED', '1.00', p.debit || '0.00', p.credit || '0.00', p.balance, '20.00', p.words]),
    ['18/03/2026 7:50:49', 'FAILED', '900.00', '900.00', '0.00', '117,900.50', '0.00', 'Gas'],
  ]),
  'Access with Withdrawals and Lodgements': csv([
    ['Date', 'Transaction Details', 'Reference', 'Value Date', 'Withdrawals', 'Lodgements', 'Balance'],
    ...each((p) => [`${p.day}-MAR-26`, p.words, '', `${p.day}-MAR-26`, p.debit || '-', p.credit || '-', p.balance]),
  ]),
  'Stanbic: a fee column, CR suffixes, page footers and repeated headings': csv([
    ['Transaction date', 'Value Date', 'Transaction description', 'Fee', 'Debits', 'Credits', 'Balance'],
    ['', '', 'Balance brought forward', '', '', '', '10,000.00 CR'],
    ['02-03-2026', '02-03-2026', 'NIP', '', '', '150,000.50', '160,000.50 CR'],
    ['05-03-2026', '05-03-2026', 'STAMP DUTY', '50.00', '', '', '159,950.50 CR'],
    ['Page 1 of 2'], ['Transaction date', 'Value Date', 'Transaction description', 'Fee', 'Debits', 'Credits', 'Balance'],
    ['05-03-2026', '05-03-2026', 'STAMP DUTY', '', '50.00', '', '159,900.50 CR'],
    ['17-03-2026', '17-03-2026', 'TRANSFER', '25.00', '41,975.00', '', '117,900.50 CR'], ['Page 2 of 2'],
  ]),
  'First Bank: wrapped narration': csv([
    ['TransDate', 'Reference', 'Transaction Details', 'ValueDate', 'Deposit', 'Withdrawal', 'Balance'],
    ...PAYMENTS.flatMap((p) => [[`${p.day}-Mar-26`, '', p.words, `${p.day}-Mar-26`, p.credit, p.debit, p.balance], ['', '', 'Ref 00123']]),
  ]),
  'month first with AM and PM, newest first': csv([
    ['Transaction Date', 'Transaction Detail', 'Money In (NGN)', 'Money Out (NGN)'],
    ...each((p) => [`3/${p.day}/26 12:10:00 AM`, p.words, p.credit && `+${p.credit}`, p.debit && `-${p.debit}`]).reverse(),
  ]),
  'one signed column': csv([['Date', 'Details', 'Amount'], ...each((p) => [p.date, p.words, p.signed])]),
  'brackets and an NGN prefix': csv([['Posting Date', 'Memo', 'Amount (NGN)'], ...each((p) => [p.date, p.words, p.isIn ? `NGN ${p.size}` : `(NGN ${p.size})`])]),
  'a DR or CR suffix': csv([['Txn Date', 'Particulars', 'Amount'], ...each((p) => [p.date, p.words, `${p.size}${p.isIn ? 'Cr' : 'Dr'}`])]),
  'a DR or CR column': csv([['Date', 'Narration', 'Amount', 'Dr/Cr'], ...each((p) => [p.date, p.words, p.size, p.isIn ? 'C' : 'D'])]),
  'a type column that says debit or credit': csv([['Type', 'Amount', 'Created At', 'Reason'], ...each((p) => [p.isIn ? 'Credit' : 'Debit', p.size, `2026-03-${p.day}T23:30:00Z`, p.words])]),
  'bare amounts whose balances tell the direction': csv([['Opening balance', '10,000.00'], ['Date', 'Narration', 'Amount', 'Balance'], ...each((p) => [p.date, p.words, p.size, p.balance])]),
  'bare amounts, newest first, between two balances': csv([['Date', 'Amount', 'Balance Before', 'Balance After'], ...each((p, at) => [p.date, p.size, PAYMENTS[at - 1]?.balance ?? '10,000.00', p.balance]).reverse()]),
  'a plain ledger': csv([['date', 'description', 'payee', 'category', 'amount'], ...each((p) => [`2026-03-${p.day}`, p.words, 'Ada', 'Sales', num(p.signed)])]),
  'newest first with balances': csv([HEADINGS, ...[...USUAL].reverse(), ['', 'Opening Balance', '', '', '10,000.00']]),
  'headings never seen before': csv([['S/N', 'Tran. Dt', 'Transaction Remarks', 'Withdrawal Amt.', 'Deposit Amt.', 'Closing Balance'], ...USUAL.map((cells, at) => [at + 1, ...cells])]),
  'headings over two rows': csv([['Transaction', '', 'Money', 'Money', 'Running'], ['Date', 'Details', 'Out', 'In', 'Balance'], ...USUAL]),
  'a summary that looks like headings': csv([['Date', 'Opening Balance', 'Total Debit', 'Total Credit', 'Closing Balance', 'Currency'], ['31/03/2026', '10,000.00', '42,100.00', '150,000.50', '117,900.50', 'NGN'], [], HEADINGS, ...USUAL]),
  'totals, counts and a nameless sum': csv([HEADINGS, ...USUAL, ['', '', '42,100.00', '150,000.50'], ['Grand Total', '', '42,100.00', '150,000.50'], ['', 'Debit count', 3], ['31/03/2026', 'Total', '42,100.00', '150,000.50'], ['*** End of statement ***']]),
  'balances carried from page to page': csv([HEADINGS, FIRST, SECOND, ['', 'Balance c/f', '', '', '159,950.50'], HEADINGS, ['', 'Balance b/f', '', '', '159,950.50'], THIRD, FOURTH]),
  'a row of units': csv([HEADINGS, ['', '', '(NGN)', '(NGN)', '(NGN)'], ...USUAL]),
  'the date printed once a day': csv([HEADINGS, FIRST, SECOND, ['', ...THIRD.slice(1)], FOURTH]),
  'a balance only at the end of each day': csv([HEADINGS, FIRST, SECOND.slice(0, 4), THIRD, FOURTH]),
  'columns that shift on a later page': csv([HEADINGS, FIRST, SECOND, ['', ...HEADINGS], ['', ...THIRD], ['', ...FOURTH]]),
  'failed, pending and reversed rows': csv([
    ['Date', 'Description', 'Amount', 'Status'], ...each((p) => [p.date, p.words, p.signed, 'Successful']),
    ...['Failed', 'PENDING', 'Reversed', 'Unsuccessful'].map((status) => ['20/03/2026', 'Airtime', '-500.00', status]),
  ]),
  'a sheet for each part of the month, after a cover': xlsx({ Cover: [['Notes']], Early: [HEADINGS, FIRST, SECOND], Late: [HEADINGS, THIRD, FOURTH] }),
  'later pages as sheets with no headings': xlsx({ 'Table 1': [HEADINGS, FIRST], 'Table 2': [SECOND, THIRD], 'Table 3': [FOURTH] }),
  'semicolons with unquoted thousands commas': ['Sample Ltd, Lagos', ...[HEADINGS, ...USUAL].map((cells) => cells.join(';'))].join('\n'),
  'tabs, a byte-order mark and old Mac line ends': `\uFEFF${[HEADINGS, ...USUAL].map((cells) => cells.join('\t')).join('\r')}`,
  'a space after each comma': csv([HEADINGS, ...USUAL], ', '),
  'pipes': [HEADINGS, ...USUAL].map((cells) => cells.join('|')).join('\n'),
};

test.each(Object.keys(LAYOUTS))('%s', async (name) => {
  const statement = await read(LAYOUTS[name]!);
  expect(problemsOf(statement)).toEqual([]);
  expect(movesOf(statement)).toEqual(MOVES);
  expect([differenceOf(statement) ?? 0n, statement.opening ?? 1000000n, statement.firstBreak]).toEqual([
    0n,
    1000000n,
    null,
  ]);
});

test('wrapped narration joins its row', async () => {
  expect((await read(LAYOUTS['First Bank: wrapped narration']!)).lines[0]!.description).toBe(
    'NIP FROM EXAMPLE STORES Ref 00123',
  );
});

test('a savings sheet is named, left out, and can be chosen', async () => {
  expect((await read(sample('opay.xlsx'))).otherSheets).toEqual(['Savings Account Transactions']);
  expect(movesOf(await read(sample('opay.xlsx'), { sheet: 1 }))).toEqual([
    '2026-12-28 64000.00',
    '2026-12-30 -41000.00',
  ]);
});

test('a failed row is listed with its reason', async () => {
  const { skipped } = await read(sample('moniepoint.xlsx'));
  expect(skipped).toMatchObject([{ row: 13, isProblem: false, reason: { values: { value: 'FAILED' } } }]);
});
