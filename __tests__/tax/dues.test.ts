import { nilBacklogOf, pressingOf, stageOf } from '../../src/domain/tax/agenda';
import { owedNow } from '../../src/domain/tax/payments';
import { Declined } from '../../src/services/books/books';
import { changeVatRegistration } from '../../src/services/books/company';
import { markFiled, unmarkFiled } from '../../src/services/books/filings';
import { loadDues } from '../../src/services/books/taxes';
import { loadDueDetail, recordTaxPayment } from '../../src/services/books/taxPayments';
import { payMonth, saveStaff } from '../payroll/support';
import { TEST_NOW, testBooks } from '../support/testBooks';
import { booksOf, dueIn, earn, editRules, figure, PERSON, spend } from './support';

/** ₦75,000 of VAT. */
const sale = (date: string) => ['1,000,000', { date, vatStatus: 'standard' }] as const;
const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

describe('due dates', () => {
  it('follow each kind’s rule, and stop at a short month’s end', async () => {
    const books = await booksOf();
    await earn(books, ...sale('2026-01-10'));
    await spend(books, '200,000', { date: '2026-01-11', whtRate: '5' });
    await spend(books, '100,000', { date: '2026-01-12', whtRate: '2', whtAuthority: 'state' });
    await saveStaff(books, { nhisOptIn: true });
    await payMonth(books, '2026-01');
    const { items } = await loadDues(books);
    const listed = items.filter(({ period }) => period === '2026-01' || period === '2026');
    expect(listed.map(({ kind, dueOn, amount }) => [kind, dueOn, amount])).toEqual([
      ['paye', '2026-02-10', '52970.00'],
      // Seven working days after Saturday 31 January.
      ['pension', '2026-02-10', '81000.00'],
      ['vat', '2026-02-21', '75000.00'],
      ['whtFederal', '2026-02-21', '10000.00'],
      ['whtState', '2026-02-28', '2000.00'],
      ['nhf', '2026-02-28', '7500.00'],
      ['nhis', '2026-02-28', '15000.00'],
      ['employerReturn', '2027-01-31', '0.00'],
      ['cit', '2027-06-30', '0.00'],
    ]);
  });

  it.each([
    [{ fyStartMonth: '4' }, '2027-09-30'],
    [PERSON, '2027-03-31'],
    [{ ...PERSON, fyStartMonth: '7' }, '2028-03-31'],
  ])('put the income tax of %j on %s', async (company, dueOn) => {
    expect(await dueIn(await booksOf(company), 'incomeTax/2026')).toMatchObject({ dueOn });
  });

  it('move with a rule edit, from its date', async () => {
    const books = await booksOf();
    await editRules(books, 'due', { 'due/vatDay': '14' }, '2026-06-01');
    expect((await dueIn(books, 'vat/2026-05'))?.dueOn).toBe('2026-06-21');
    expect((await dueIn(books, 'vat/2026-06'))?.dueOn).toBe('2026-07-14');
  });

  it.each([
    [new Date(2026, 0, 31), 'running', '0'],
    [new Date(2026, 1, 1), 'due', '75000'],
    [new Date(2026, 1, 21, 23, 59), 'due', '75000'],
    [new Date(2026, 1, 22), 'overdue', '75000'],
  ])('make January’s VAT, on %s, %s', async (now, status, owed) => {
    const books = await booksOf({}, now);
    await earn(books, ...sale('2026-01-10'));
    const { items } = await loadDues(books);
    expect(items[0]).toMatchObject({ id: 'vat/2026-01', status });
    expect(owedNow(items).toFixed()).toBe(owed);
  });
});

describe('nil VAT returns', () => {
  const vatMonths = async (books: Awaited<ReturnType<typeof booksOf>>) =>
    (await loadDues(books)).items.filter(({ kind }) => kind === 'vat').map(({ period }) => period);

  it('are listed for each month of registration so far', async () => {
    const books = await booksOf({ vatRegistered: false });
    await changeVatRegistration(books, { from: '2026-11-20', registered: true });
    expect(await vatMonths(books)).toEqual(['2026-11', '2026-12', '2027-01']);
  });

  it('are not listed before the business began, or under the old law', async () => {
    const now = new Date(2026, 2, 5);
    expect(await vatMonths(await booksOf({ businessStartedOn: '2026-02-20' }, now))).toEqual([
      '2026-02',
      '2026-03',
    ]);
    expect(await vatMonths(await booksOf({ fyStartMonth: '10', firstYear: '2025' }, now))).toEqual([
      '2026-01',
      '2026-02',
      '2026-03',
    ]);
  });

  it('stay open until they are marked filed', async () => {
    const books = await booksOf();
    await markFiled(books, ['vat/2026-01']);
    expect((await dueIn(books, 'vat/2026-01'))?.status).toBe('settled');
    await unmarkFiled(books, 'vat/2026-01');
    expect((await dueIn(books, 'vat/2026-01'))?.status).toBe('overdue');
  });

  it('never hide money owed on the hub, nor does money hide a return', async () => {
    const books = await booksOf();
    for (const month of ['08', '09', '10', '11']) await earn(books, ...sale(`2026-${month}-10`));
    const { items } = await loadDues(books);
    expect(nilBacklogOf(items)).toHaveLength(7);
    expect(idsOf(pressingOf(items))).toEqual([
      'vat/2026-08',
      'vat/2026-09',
      'vat/2026-10',
      'vat/2026-12',
      'incomeTax/2026',
    ]);
  });
});

describe('a payment', () => {
  it('is a cash-only entry that clears its own period, in part or in full', async () => {
    const books = await booksOf();
    await earn(books, ...sale('2026-01-10'));
    await earn(books, ...sale('2026-02-10'));
    const pay = async (amount: string) => {
      const item = (await dueIn(books, 'vat/2026-02'))!;
      await recordTaxPayment(books, books.newId(), item, { amount, date: '2026-03-20', description: '' });
      return dueIn(books, item.id);
    };
    expect(await pay('50,000')).toMatchObject({
      paid: '50000.00',
      outstanding: '25000.00',
      status: 'overdue',
    });
    expect(await pay('30,000')).toMatchObject({ outstanding: '-5000.00', status: 'settled' });
    expect((await loadDueDetail(books, 'vat/2026-02')).payments).toHaveLength(2);
    // February's overpayment is not January's.
    expect(owedNow((await loadDues(books)).items).toFixed()).toBe('75000');
    expect(await figure(books, 'profit/2026/accounting')).toBe('2000000.00');
    expect(await figure(books, 'cash/2026/closing')).toBe('2070000.00');
  });

  it('that names no period settles the oldest ended one, and what is left is reported', async () => {
    const books = await booksOf();
    for (const month of ['01', '02', '03']) await earn(books, ...sale(`2026-${month}-10`));
    await spend(books, '25,000', { category: 'vat-paid', date: '2026-04-20', taxPeriod: '2026-01' });
    await spend(books, '130,000', { category: 'vat-paid', date: '2026-03-20' });
    await spend(books, '9,000', { category: 'vat-paid', date: '2026-05-20', paid: false });
    const { items, unmatched } = await loadDues(books);
    expect(items.slice(0, 3).map(({ outstanding }) => outstanding)).toEqual(['0.00', '0.00', '75000.00']);
    expect(unmatched).toBe('5000.00');
  });

  it('of WHT to a state does not clear what is owed to the federal service', async () => {
    const books = await booksOf();
    await spend(books, '100,000', { whtRate: '5' });
    await spend(books, '100,000', { whtRate: '5', whtAuthority: 'state' });
    await spend(books, '5,000', { category: 'wht-paid', date: '2026-04-20', whtAuthority: 'state' });
    expect((await dueIn(books, 'whtState/2026-03'))?.outstanding).toBe('0.00');
    expect((await dueIn(books, 'whtFederal/2026-03'))?.outstanding).toBe('5000.00');
  });
});

describe('a filed return', () => {
  it('is not changed without consent, even through an earlier month’s credit', async () => {
    const books = await booksOf();
    await earn(books, ...sale('2026-03-10'));
    await markFiled(books, ['vat/2026-03']);
    await expect(spend(books, '100,000', { date: '2026-01-05', vatStatus: 'standard' })).rejects.toThrow(
      Declined,
    );
    await earn(books, ...sale('2026-04-10'));
    expect(await figure(books, 'vat/2026-03/payable')).toBe('75000.00');
  });

  it('comes back to do once it has changed, with the difference', async () => {
    const { books } = await testBooks({}, { now: () => TEST_NOW, confirmFiledChange: async () => true });
    await markFiled(books, ['vat/2026-03']);
    await earn(books, '400,000', { vatStatus: 'zero' });
    const { item, differences } = await loadDueDetail(books, 'vat/2026-03');
    expect(stageOf(item)).toBe('toDo');
    expect(differences).toMatchObject([
      { line: { id: 'vat/2026-03/zero' }, before: '0.00', after: '400000.00' },
    ]);
    await markFiled(books, [item.id]);
    expect(stageOf((await dueIn(books, item.id))!)).toBe('done');
  });
});
