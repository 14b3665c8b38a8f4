import fc from 'fast-check';
import { burnWindow } from '../../src/domain/cash';
import { loadCashFlow } from '../../src/services/books/cashFlow';
import { saveOpeningBalances } from '../../src/services/books/company';
import type { TransactionInput } from '../../src/types/transaction';
import { amountOfKobo, toAmount } from '../../src/utils/money';
import { addEntry, testBooks } from '../support/testBooks';

type Entry = Partial<TransactionInput>;
const spend = (date: string, amount: string, rest: Entry = {}): Entry => ({
  date,
  amount,
  category: 'rent',
  ...rest,
});
const earn = (date: string, amount: string, rest: Entry = {}): Entry =>
  spend(date, amount, { type: 'income', category: 'sales', ...rest });

/** Today is 6 January 2027. */
async function cashFlowOf(entries: Entry[], { cash = '', yearId = '2027' } = {}) {
  const { books } = await testBooks();
  const none = { stock: '', loss: '', unusedAllowances: '', capitalLoss: '', vatCredit: '', whtCredit: '' };
  if (cash) await saveOpeningBalances(books, { ...none, cash, overdrawn: false });
  for (const entry of entries) await addEntry(books, entry);
  return loadCashFlow(books, yearId);
}

describe('cash flow', () => {
  it('averages the three months back from today, to the day', async () => {
    const flow = await cashFlowOf(
      [
        spend('2026-10-06', '5000000'),
        spend('2026-10-07', '1000000'),
        spend('2026-02-01', '500000', { paidOn: '2026-10-20' }),
        { type: 'capex', date: '2026-12-01', amount: '2100000' },
        earn('2027-01-06', '600000'),
        spend('2027-01-07', '9000000'),
        spend('2026-11-01', '7000000', { paid: false }),
      ],
      { cash: '12500000' },
    );
    expect(flow).toMatchObject({ balance: '4500000.00', paidLater: 1, openingMissing: false });
    expect(flow.window).toMatchObject({ from: '2026-10-07', to: '2027-01-06' });
    expect(toAmount(flow.burn!)).toBe('1000000.00');
    expect(flow.runway).toMatchObject({ state: 'burning', runsOutOn: '2027-05-21' });
    expect(flow.runway.state === 'burning' && flow.runway.months.toFixed()).toBe('4.5');
    expect(flow.months.at(-1)).toMatchObject({
      month: '2027-01',
      inflow: 60000000n,
      outflow: 0n,
      closing: 450000000n,
    });
  });

  it('leaves capital, loans and transfers out of the burn but in the balance', async () => {
    const flow = await cashFlowOf(
      [
        earn('2026-10-01', '900', { category: 'capital-in' }),
        earn('2026-11-01', '400', { category: 'loan-in' }),
        spend('2026-11-02', '100', { category: 'transfer-out' }),
        spend('2026-11-03', '5000', { category: 'depreciation' }),
        spend('2026-12-31', '300'),
        spend('2027-01-02', '77'),
      ],
      { yearId: '2026' },
    );
    expect(flow).toMatchObject({ asOf: '2026-12-31', balance: '900.00', paidLater: 0, openingMissing: true });
    expect(toAmount(flow.burn!)).toBe('100.00');
  });

  it('averages over less when the books are younger', async () => {
    const flow = await cashFlowOf([spend('2026-11-16', '300')], { cash: '1300', yearId: '2026' });
    expect(flow.window.months.toFixed()).toBe('1.5');
    expect(toAmount(flow.burn!)).toBe('200.00');
  });

  it.each([
    ['no entries', [], 'notEnoughData'],
    ['only capital', [earn('2026-03-01', '5', { category: 'capital-in' })], 'notEnoughData'],
    ['only an unpaid sale', [earn('2026-12-01', '5', { paid: false })], 'notEnoughData'],
    ['a day under a month', [spend('2026-12-08', '5')], 'notEnoughData'],
    ['exactly a month', [spend('2026-12-07', '5')], 'burning'],
    ['a sale today', [earn('2027-01-06', '5')], 'cashPositive'],
    ['as much in as out', [earn('2026-11-01', '5'), spend('2026-11-01', '5')], 'cashPositive'],
  ])('with %s', async (_name, entries, state) => {
    expect((await cashFlowOf(entries)).runway.state).toBe(state);
  });

  it('shows the VAT and WHT that are not paid over yet, and no income tax', async () => {
    const flow = await cashFlowOf([
      earn('2026-11-10', '200000000', { vatStatus: 'standard' }),
      spend('2026-12-21', '14000000', { category: 'vat-paid', taxPeriod: '2026-11' }),
      spend('2027-01-02', '500000', { whtRate: '10' }),
      earn('2027-03-01', '4000', { vatStatus: 'standard' }),
    ]);
    expect(flow.heldForOthers).toBe('1050000.00');
  });

  it('gives an overdrawn business no runway', async () => {
    const { runway } = await cashFlowOf([spend('2026-11-01', '5')]);
    expect(runway.state === 'burning' && [runway.months.toFixed(), runway.runsOutOn]).toEqual(['0', null]);
  });

  it('takes whole months back from the last day of a short one', () => {
    expect(burnWindow('2027-02-28', null).from).toBe('2026-12-01');
  });

  it('agrees with adding up the payments one by one', async () => {
    const day = fc
      .integer({ min: 0, max: 200 })
      .map((n) => new Date(Date.UTC(2026, 7, 1 + n)).toISOString().slice(0, 10));
    const payment = fc.record({
      date: day,
      paidOn: day,
      naira: fc.integer({ min: -9999, max: 9999 }).filter(Boolean),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(payment, { minLength: 10, maxLength: 25 }), async (payments) => {
        const flow = await cashFlowOf([
          spend('2026-01-01', '1'),
          ...payments.map(({ date, paidOn, naira }) =>
            (naira > 0 ? earn : spend)(date, String(Math.abs(naira)), { paidOn }),
          ),
        ]);
        const netFrom = (from: string) =>
          payments.reduce(
            (sum, { paidOn, naira }) => (from <= paidOn && paidOn <= '2027-01-06' ? sum + naira : sum),
            0,
          );
        expect(flow.balance).toBe(`${netFrom('') - 1}.00`);
        expect(amountOfKobo(flow.months.at(-1)!.closing)).toBe(flow.balance);
        expect(toAmount(flow.burn!.times(3))).toBe(`${-netFrom('2026-10-07')}.00`);
      }),
      { seed: 9, numRuns: 10 },
    );
  });
});
