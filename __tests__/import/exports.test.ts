import { strToU8, unzipSync, zipSync } from 'fflate';
import { readTables } from '../../src/services/import/readTables';
import { differenceOf } from '../../src/services/import/statement/balances';
import { each, HEADINGS, MOVES, num, PAYMENTS, USUAL } from './payments';
import { csv, type File, movesOf, problemsOf, read, refusalOf, xlsx } from './support';

const side = (isIn: boolean, [credit, debit]: string) => (isIn ? credit! : debit!);

/** Invented, in the manner of the core banking systems and wallets that are used in Nigeria. */
// prettier-ignore
const EXPORTS: Record<string, File> = {
  'withdrawal (DR) and deposit (CR), with an end mark': csv([
    ['Account No:', '3012345678', '', 'Opening Balance:', '10,000.00'], ['Currency:', 'NGN', '', 'Closing Balance:', '117,900.50'],
    ['Trans Date', 'Ref. Number', 'Transaction Details', 'Value Date', 'Withdrawal(DR)', 'Deposit(CR)', 'Balance'],
    ['', '', 'Opening Balance', '', '', '', '10,000.00'],
    ...each((p) => [`${p.day}-Mar-2026`, '', p.words, `${p.day}-Mar-2026`, p.debit || '0.00', p.credit || '0.00', p.balance]),
    ['', '', 'Closing Balance', '', '', '', '117,900.50'], ['*** END OF STATEMENT ***'],
  ]),
  'pay in and pay out, with short days and years': csv([
    ['Transaction Date', 'Value Date', 'Channel', 'Details', 'Pay In', 'Pay Out', 'Balance'],
    ...each((p) => [`${Number(p.day)}-Mar-26`, `${Number(p.day)}-Mar-26`, 'NIP', p.words, p.credit, p.debit, p.balance]),
  ]),
  'shortened headings': csv([
    ['Pst. Date', 'V. Date', 'Descrip.', 'Deposit Amt.', 'Withdrawal Amt.', 'Bal.'],
    ...each((p) => [`${p.day} Mar 2026`, '31 Mar 2026', p.words, p.credit, p.debit, `${p.balance} Cr`]),
  ]),
  'a posted date after the value date, and Cr/Dr': xlsx({ OpTransactionHistory: [
    ['Transactions List - SAMPLE LTD (NGN) - 0123456789'],
    ['No.', 'Transaction ID', 'Value Date', 'Txn Posted Date', 'ChequeNo.', 'Description', 'Cr/Dr', 'Transaction Amount(NGN)', 'Available Balance(NGN)'],
    ...each((p, i) => [i + 1, `S${i}77`, '31/03/2026', `${p.date} 10:15:02 AM`, '-', p.words, p.isIn ? 'CR' : 'DR', num(p.size), num(p.balance)]),
  ] }),
  'balances at period start and end': csv([
    ['Book Date', 'Reference', 'Descript', 'Value Date', 'Debit', 'Credit', 'Closing Balance'],
    ['01 MAR 26', '', 'Balance at Period Start', '', '', '10,000.00', '10,000.00'],
    ...each((p, i) => [`${p.day} MAR 26`, `FT2606${i}`, p.words, `${p.day} MAR 26`, p.debit && `-${p.debit}`, p.credit, p.balance]),
    ['', '', 'Balance at Period End', '', '', '', '117,900.50'],
  ]),
  'database column names and timestamps': csv([
    ['AC_NO', 'TRN_DT', 'VALUE_DT', 'TRN_REF_NO', 'ADDL_TEXT', 'DRCR_IND', 'FCY_AMOUNT', 'LCY_AMOUNT', 'RUNNING_BAL'],
    ...each((p, i) => ['0123456789', `${p.day}-MAR-26 10.15.02.000000 AM`, '31-MAR-26', `A0${i}`, p.words, side(p.isIn, 'CD'), '', num(p.size), num(p.balance)]),
  ]),
  'a DR/CR column that speaks of the balance': xlsx({ Sheet1: [
    ['Transaction Date', 'Actual Transaction Date', 'Transaction Details', 'Value Date', 'Debit Amount', 'Credit Amount', 'Current Balance', 'DR/CR', 'Doc-Num'],
    ...each((p) => [p.date, p.date, p.words, p.date, p.debit, p.credit, p.balance, 'CR', '0']),
    ['', '', 'Total', '', '42,100.00', '150,000.50'], ['DEB. TRANS', 3], ['CRD. TRANS', 1],
  ] }),
  'a wallet with dates as a browser prints them': csv([
    ['date', 'type', 'amount', 'currency', 'balance_before', 'balance_after', 'reference', 'remarks'],
    ...each((p, i) => [`Mon Mar ${p.day} 2026 10:15:02 GMT+0100 (West Africa Standard Time)`, side(p.isIn, 'CD'), num(p.size), 'NGN', '', num(p.balance), `FLW${i}`, p.words]),
  ]),
  'a balance history with a difference column': csv([
    ['Created At', 'Reason', 'Difference', 'Balance', 'Currency'],
    ...each((p) => [`Mar ${Number(p.day)}th, 2026 10:15:02 am`, p.words, num(p.signed), num(p.balance), 'NGN']).reverse(),
  ]),
  'signs set apart from the naira sign, and a bar before the time': csv([
    ['Date', 'Reference number', 'Transaction details', 'Credit', 'Debit', 'Account balance'],
    ...each((p, i) => [`${Number(p.day)} March, 2026 | 10:15am`, `7${i}`, p.words, p.credit && `+ ₦ ${p.credit}`, p.debit && `- ₦ ${p.debit}`, `₦ ${p.balance}`]),
  ]),
  'tabs before cells, newest first': csv([
    ['Account transactions shown:', '01/03/2026 To 31/03/2026'], [], ['Current Balance', 'NGN 117,900.50 CR'], [],
    ['\tDate', 'Transaction', 'Currency', 'Deposit', 'Withdrawal', 'Running Balance'],
    ...each((p) => [`\t\t${p.date}`, p.words, 'NGN', p.credit, p.debit, `${p.balance} CR`]).reverse(),
  ]),
  'one letter after each figure': csv([
    ['Trans Date', 'Narration', 'Amount', 'Balance'], ['01/03/2026', 'B/F', '', '10,000.00C'],
    ...each((p) => [p.date, p.words, `${p.size}${side(p.isIn, 'CD')}`, `${p.balance}C`]),
  ]),
  'month first at midnight, after a line that names the separator': `sep=;\r\n${csv([
    ['EntryDate', 'Details', 'ValueDate', 'Debit', 'Credit', 'Balance'],
    ...each((p) => [`3/${Number(p.day)}/2026 12:00:00 AM`, p.words, '', p.debit ? `${num(p.debit)}.0000` : '.0000', num(p.credit) || '.0000', num(p.balance)]),
  ], ';')}`,
  'both names for each side, and the time first': csv([
    ['Time & Date', 'Transaction Remarks', 'Debit / Withdrawal', 'Credit / Deposit', 'Balance (₦)'],
    ...each((p) => [`10:15 AM, ${p.date}`, p.words, p.debit, p.credit, p.balance]),
  ]),
  'dates and headings that wrap inside their cells': xlsx({ 'Table 1': [
    ['Transaction\nDate', 'Narration', 'Debit\n(NGN)', 'Credit\n(NGN)', 'Balance\n(NGN)'],
    ...each((p) => [`${p.day}-Mar-\n2026\n10:15:02`, p.words, p.debit, p.credit, p.balance]),
  ] }),
  'an agent’s wallet with pre and post balances': csv([
    ['S/N', 'Date Initiated', 'Service', 'Narration', 'Entry', 'Amount (N)', 'Pre Balance', 'Post Balance', 'Status'],
    ...each((p, i) => [i + 1, `2026/03/${p.day} 10:15`, 'Transfer', p.words, p.isIn ? 'CREDIT' : 'DEBIT', p.size, '', p.balance, 'Approved']),
    [5, '2026/03/18 10:15', 'Airtime', 'MTN', 'DEBIT', '500.00', '117,900.50', '117,900.50', 'Declined'],
  ]),
  'directions in two words, with no balance': csv([
    ['Completion Time', 'Order No', 'Transaction Type', 'Remark', 'Order Amount', 'Order Status'],
    ...each((p, i) => [`2026-03-${p.day} 10:15:02`, `26030${i}`, p.isIn ? 'Inward Transfer' : 'Outward Transfer', p.words, p.size, 'Successful']),
    ['2026-03-18 10:15:02', '260309', 'Outward Transfer', 'RENT', '9,000.00', 'Failed'],
  ]),
  'a time of day under the surest date heading': csv([
    ['Transaction Time', 'Posting Date', 'Narr', 'LCY Debit', 'LCY Credit', 'Run Bal'],
    ...each((p) => ['10:15:02', p.date, p.words, p.debit, p.credit, p.balance]),
  ]),
  'a status under an unknown heading': csv([
    ['Date', 'Narration', 'Amount', 'Response Message'], ...each((p) => [`${p.date} (10am)`, p.words, p.signed, 'Approved']),
    ['18/03/2026', 'RENT', '-9,000.00', 'Insufficient funds'],
  ]),
  'dates as Java prints them': csv([HEADINGS, ...each((p) => [`Mon Mar ${p.day} 23:15:00 WAT 2026`, p.words, p.debit, p.credit, p.balance])]),
  'Payment and Receipt': csv([['Date', 'Particulars', 'Receipt', 'Payment'], ...each((p) => [p.date, p.words, p.credit, p.debit])]),
  'an amount beside how it was paid and its receipt': csv([
    ['Date', 'Particulars', 'Receipt', 'Payment', 'Amount'], ...each((p, i) => [p.date, p.words, `10${i}`, 'Cash', p.signed]),
  ]),
  'each day on a row of its own': csv([
    ['Date', 'Narration', 'Amount'], ...PAYMENTS.flatMap((p, i) => [i === 2 ? [] : [p.date], ['', p.words, p.signed]]),
  ]),
  'days with no year, under a period that gives it': csv([
    ['Period: 01 Dec 2025 to 31 Mar 2026'], HEADINGS, ...each((p) => [`${Number(p.day)}-Mar`, p.words, p.debit, p.credit, p.balance]),
  ]),
  'every cell as a text formula': csv([HEADINGS, ...USUAL.map((cells) => cells.map((cell) => `="${cell}"`))]),
  'a dated total, and a summary whose figures stand under their labels': csv([
    HEADINGS, ...USUAL, ['31/03/2026', 'Total for March', '42,100.00', '150,000.50'], [],
    ['Opening Balance', 'Total Debit', 'Total Credit', 'Closing Balance'], ['10,000.00', '42,100.00', '150,000.50', '117,900.50'],
  ]),
  'an opening balance named in another column': csv([
    [...HEADINGS, 'Ref'], ['01/03/2026', '', '', '10,000.00', '10,000.00', 'Opening Balance'], ...USUAL,
  ]),
  ...Object.fromEntries(['BALANCE AS AT 01/03/2026', 'Brought Fwd', 'Bal. B/Fwd.', 'Balance from previous statement'].map((words) => [
    `an opening credit called ${words}`, csv([HEADINGS, ['01/03/2026', words, '', '10,000.00', '10,000.00'], ...USUAL]),
  ])),
  'a workbook with prefixed names and cells with no places': xlsx(
    { Sheet1: [['Date', 'Narration', 'Amount'], ...each((p) => [p.serial, p.words, num(p.signed)])] },
    (xml) => xml.replace(/ r="\w+"/g, '').replace(/<(\/?)/g, '<$1x:'),
  ),
};

test.each(Object.entries(EXPORTS))('%s', async (_name, file) => {
  const statement = await read(file);
  expect(problemsOf(statement)).toEqual([]);
  expect(movesOf(statement)).toEqual(MOVES);
  expect(statement.lines[3]!.description).toBe('TOTAL ENERGIES');
  expect(differenceOf(statement) ?? 0n).toBe(0n);
});

test('amounts in kobo are not taken for naira', async () => {
  const file = csv([['Date', 'Narration', 'Amount (kobo)'], ...each((p) => [p.date, p.words, '-5000'])]);
  expect(await refusalOf(read(file))).toMatch(/No columns for money/);
});

test.each([
  ['no period', ''],
  ['a period that holds it twice', 'Period: 01 Jan 2026 to 30 Jun 2027'],
  ['a period with no real end', 'Period: 01 Jan 1900 to 31 Dec 9999'],
  ['a period that does not hold it', 'Period: 01 Apr 2026 to 30 Jun 2026'],
  ['a third date in the titles', 'Date opened: 01 Jan 2025. Period: 01 Feb 2026 to 31 Mar 2026'],
])('a day with no year is not guessed, given %s', async (_name, title) => {
  const rows = each((p) => [`${p.day} Mar`, p.words, p.signed]);
  const statement = await read(csv([[title || 'Sample Ltd'], ['Date', 'Narration', 'Amount'], ...rows]));
  expect(statement.lines).toEqual([]);
  expect(problemsOf(statement)[0]).toBe('3: “02 Mar” is not a date, or lacks its year.');
});

test('a nameless figure under a day’s heading is not taken for a payment', async () => {
  const rows = [['17/03/2026'], ['', 'RENT', '-500.00'], ['', '', '-700.00']];
  const statement = await read(csv([['Date', 'Narration', 'Amount'], ...rows]));
  expect(movesOf(statement)).toEqual(['2026-03-17 -500.00']);
  expect(problemsOf(statement)).toEqual(['4: It has an amount but no date.']);
});

test('payments under an unreadable day do not take the day before', async () => {
  const rows = [['17/03/2026'], ['', 'RENT', '-500.00'], ['81/03/2026'], ['', 'FUEL', '-700.00']];
  const statement = await read(csv([['Date', 'Narration', 'Amount'], ...rows]));
  expect(movesOf(statement)).toEqual(['2026-03-17 -500.00']);
  expect(problemsOf(statement)).toEqual(['5: It has an amount but no date.']);
});

test('a receipt’s number is not taken for money in, where that column’s heading is unknown', async () => {
  const rows = each((p) => [p.date, p.words, p.isIn ? '1001' : '', p.debit, p.credit]);
  const file = csv([['Date', 'Narration', 'Receipt', 'Debit', 'Takings'], ...rows]);
  expect(await refusalOf(read(file))).toMatch(/No columns for money/);
});

test('a workbook’s cells read as a spreadsheet shows them', async () => {
  const cells = [
    '<c t="s"><v>0</v></c>',
    '<c s="1"><v>44620.5</v></c>',
    '<c s="2"><v>44620</v></c>',
    '<c s="3"><v>44620</v></c>',
    '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>',
    '<c t="str"><f>A1</f><v><![CDATA[A&B]]></v></c>',
    '<c t="d"><v>2026-12-31T23:30:00-05:00</v></c>',
  ];
  const parts = unzipSync(xlsx({ A: [[]] }, (xml) => xml.replace('</row>', `${cells.join('')}</row>`)));
  const written = {
    'xl/workbook.xml': '<workbook><workbookPr date1904="true"/><sheet name="A" r:id="s0"/></workbook>',
    'xl/sharedStrings.xml':
      '<sst><si><r><t>Ọjà &amp; </t></r><r><t>Co_x000D_</t></r><rPh><t>oja</t></rPh></si></sst>',
    'xl/styles.xml': `<styleSheet><numFmt numFmtId="164" formatCode="[$-409]dd\\-mmm\\-yy;@"/>
      <numFmt numFmtId="165" formatCode="#,##0.00 &quot;Dr&quot;;[Red]0"/><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf/><xf numFmtId="22"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`,
  };
  for (const [name, xml] of Object.entries(written)) parts[name] = strToU8(xml);
  expect((await readTables(zipSync(parts)))[0]!.rows).toEqual([
    ['Ọjà & Co', '2026-03-01 12:00:00', '2026-03-01', '44620', '#DIV/0!', 'A&B', '2026-12-31T23:30:00-05:00'],
  ]);
});
