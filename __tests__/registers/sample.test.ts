import { loadCashFlow } from '../../src/services/books/cashFlow';
import { loadRuns } from '../../src/services/books/payrollRuns';
import { loadProfile } from '../../src/services/books/profile';
import { loadSampleBooks } from '../../src/services/books/sample';
import { loadDues } from '../../src/services/books/taxes';
import { transactionSchema } from '../../src/types/transaction';
import { emptyBooks, testBooks } from '../support/testBooks';

async function sampleOn(now: Date) {
  const { books } = await emptyBooks({ now: () => now });
  await loadSampleBooks(books);
  return { books, entries: await books.read((repo) => repo.transactions.all()) };
}

describe('sample books', () => {
  it('are marked, and hold something for every screen', async () => {
    const { books, entries } = await sampleOn(new Date(2027, 0, 6, 9));
    expect((await loadProfile(books))?.company).toMatchObject({
      isSample: true,
      name: expect.stringContaining('sample'),
    });
    const seen = (read: (entry: (typeof entries)[number]) => unknown) => new Set(entries.map(read));
    expect(seen((entry) => entry.vatStatus)).toEqual(new Set(['standard', 'zero', 'exempt', 'none']));
    expect(seen((entry) => entry.type)).toEqual(new Set(['income', 'expense', 'capex', 'disposal']));
    expect(seen((entry) => entry.whtAmount !== '0.00' && entry.type)).toEqual(
      new Set([false, 'income', 'expense']),
    );
    expect(seen((entry) => entry.paidOn === null && entry.type)).toEqual(
      new Set([false, 'income', 'expense']),
    );

    const runs = await loadRuns(books);
    expect(runs.map((run) => run.status)).toEqual([...Array(12).fill('locked'), 'draft']);
    expect(runs[0]!.totals.map(({ state }) => state)).toEqual(['Lagos', 'Ogun']);
    expect((await loadCashFlow(books, '2027')).runway.state).toBe('burning');
  });

  it.each([
    [new Date(2026, 0, 1, 9), ['2026']],
    [new Date(2026, 5, 15, 9), ['2026']],
    [new Date(2027, 0, 6, 9), ['2026', '2027']],
    [new Date(2028, 1, 29, 9), ['2027', '2028']],
    [new Date(2030, 11, 31, 9), ['2029', '2030']],
  ])('end on the day they are made, and are never overdrawn or overdue: %s', async (now, yearIds) => {
    const { books, entries } = await sampleOn(now);
    expect((await loadProfile(books))?.years.map((year) => year.id)).toEqual(yearIds);
    expect(entries.filter((entry) => (entry.paidOn ?? entry.date) > books.today())).toEqual([]);
    expect(entries.filter((entry) => !transactionSchema.safeParse(entry).success)).toEqual([]);
    expect((await loadDues(books)).items.filter(({ status }) => status === 'overdue')).toEqual([]);
    const { months } = await loadCashFlow(books, yearIds.at(-1)!);
    expect(months.filter((month) => month.closing < 0n)).toEqual([]);
  });

  it('never replace real books', async () => {
    const { books } = await testBooks();
    await expect(loadSampleBooks(books)).rejects.toThrow('faults.alreadySetUp');
    expect(await books.read((repo) => repo.transactions.count())).toBe(0);
  });
});
