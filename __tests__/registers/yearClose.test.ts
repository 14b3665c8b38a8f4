import { nodeHasher } from '../../scripts/books/nodeHasher';
import { createBackup } from '../../src/services/backup/createBackup';
import { inspectBackup, loadConstraints } from '../../src/services/backup/inspectBackup';
import { restoreBackup } from '../../src/services/backup/restore';
import { deleteAsset, saveAsset } from '../../src/services/books/assets';
import type { Books } from '../../src/services/books/books';
import { saveProfile } from '../../src/services/books/company';
import { setPaymentDay } from '../../src/services/books/entryChanges';
import { saveStockCount } from '../../src/services/books/inventory';
import { startRun } from '../../src/services/books/payrollRuns';
import { loadProfile } from '../../src/services/books/profile';
import { loadSampleBooks } from '../../src/services/books/sample';
import { loadTaxPosition } from '../../src/services/books/taxes';
import { closeYear, loadClosingCheck, reopenYear } from '../../src/services/books/yearClose';
import type { Repository } from '../../src/services/database/repository';
import { fiscalYearSchema } from '../../src/types/year';
import { addEntry, emptyBooks, TEST_COMPANY, testBooks } from '../support/testBooks';
import { editRules, figure, VAN } from './support';

const yearsOf = async (books: Books) => (await loadProfile(books))!.years;
const sell = (books: Books, amount: string, rest = {}) =>
  addEntry(books, { type: 'income', category: 'sales', amount, ...rest });

describe('closing a year', () => {
  it('known fault 17: the next year opens with the closing figures, once, after a reopen too', async () => {
    const { books } = await testBooks();
    await addEntry(books, { category: 'stock', amount: '5000000' });
    await saveStockCount(books, 'general', '2026', '5000000');
    await addEntry(books, { category: 'rent', amount: '8000000' });
    await saveAsset(books, 'van', VAN);
    const opening = () =>
      Promise.all(
        [
          'stock/2027/opening',
          'relief/2027/lossBroughtForward',
          'asset/2027/van/taxCost',
          'cash/2027/opening',
        ].map((id) => figure(books, id)),
      );

    await closeYear(books, '2026');
    expect(await opening()).toEqual(['5000000.00', '8000000.00', '6000000.00', '-13000000.00']);
    await reopenYear(books, '2026');
    await addEntry(books, { category: 'rent', amount: '1000000' });
    await closeYear(books, '2026');
    expect(await opening()).toEqual(['5000000.00', '9000000.00', '6000000.00', '-14000000.00']);

    await closeYear(books, '2027');
    const years = await yearsOf(books);
    expect(years.map(({ id, status }) => `${id} ${status}`)).toEqual([
      '2026 closed',
      '2027 closed',
      '2028 open',
    ]);
    expect(fiscalYearSchema.parse(years[1])).toMatchObject({
      lossBroughtForward: '9000000',
      wdvCarriedJson: '{"van":"4000000"}',
    });
  });

  it('changes no figure of any year', async () => {
    const { books } = await emptyBooks();
    await loadSampleBooks(books);
    const before = (await loadTaxPosition(books)).years;
    await closeYear(books, '2026', 'estimate');
    expect((await loadTaxPosition(books)).years).toEqual(before);
  });

  it('goes oldest first, reopens newest first, and takes a second tap calmly', async () => {
    const { books } = await testBooks();
    await expect(closeYear(books, '2027')).rejects.toThrow('years.faults.oldestFirst');
    await Promise.all([closeYear(books, '2026'), closeYear(books, '2026'), closeYear(books, '2027')]);
    await expect(reopenYear(books, '2026')).rejects.toThrow('years.faults.newestFirst');
    await reopenYear(books, '2027');
    expect((await yearsOf(books))[1]).toMatchObject({
      status: 'open',
      snapshotJson: null,
      wdvCarriedJson: null,
    });
  });

  it.each([
    ['ledger', '0.00'],
    ['estimate', '18000000.00'],
  ] as const)('needs a choice when only the estimate makes the company large: %s', async (choice, tax) => {
    const { books } = await testBooks({ turnoverEstimate: '150000000' });
    await sell(books, '60000000');
    await expect(closeYear(books, '2026')).rejects.toThrow('years.faults.chooseTurnover');
    await closeYear(books, '2026', choice);
    expect(await figure(books, 'cit/2026/tax')).toBe(tax);
  });

  it('lists only that year’s draft runs', async () => {
    const { books } = await testBooks();
    await startRun(books, '2026-12');
    await startRun(books, '2027-01');
    expect((await loadClosingCheck(books, '2026')).draftRuns).toEqual(['2026-12']);
  });
});

describe('a closed year', () => {
  async function closedBooks() {
    const { books } = await testBooks();
    const { entry } = await sell(books, '200000000', { paid: false, whtRate: '5' });
    await saveAsset(books, 'van', VAN);
    await saveStockCount(books, 'general', '2026', '0');
    await closeYear(books, '2026');
    return { books, entry, frozen: (await loadTaxPosition(books)).years[0] };
  }

  it('ignores later edits of the rules and the profile', async () => {
    const { books, frozen } = await closedBooks();
    await editRules(books, 'cit', { 'cit/rate': '10' }, '2027-01-01');
    await saveProfile(books, { ...TEST_COMPANY, entityType: 'individual', businessStartedOn: '2026-03-01' });
    expect((await loadTaxPosition(books)).years[0]).toEqual(frozen);
    expect(await figure(books, 'cit/2026/tax')).toBe('59400000.00');
  });

  it('survives backup and restore, still closed', async () => {
    const { books, frozen } = await closedBooks();
    const { bytes } = await createBackup(books, nodeHasher);
    const { books: other } = await emptyBooks();
    await restoreBackup(other, await inspectBackup(await loadConstraints(other), nodeHasher, bytes));
    expect(await yearsOf(other)).toEqual(await yearsOf(books));
    expect((await loadTaxPosition(other)).years[0]).toEqual(frozen);
    await expect(deleteAsset(other, 'van')).rejects.toThrow('faults.year.locked');
  });

  it('is guarded by the database itself', async () => {
    const { books, entry } = await closedBooks();
    const changes: ((repo: Repository) => Promise<void>)[] = [
      (repo) => repo.transactions.put({ ...entry, id: 'another' }),
      (repo) => repo.transactions.update(entry.id, { amount: '1.00' }),
      (repo) => repo.transactions.update(entry.id, { paidOn: '2026-12-31' }),
      (repo) => repo.transactions.remove(entry.id),
      (repo) => repo.assets.update('van', { cost: '1.00' }),
      (repo) => repo.stockCounts.remove('2026/general'),
      (repo) => repo.inventoryItems.update('general', { opening: '1.00' }),
      (repo) => repo.years.update('2026', { turnoverEstimate: '1.00' }),
    ];
    for (const change of changes) await expect(books.write(change)).rejects.toThrow('faults.year.locked');
    await expect(deleteAsset(books, 'van')).rejects.toThrow('faults.year.locked');
    await expect(saveAsset(books, 'van', { ...VAN, name: 'Old van' })).resolves.toBeUndefined();
  });

  it('lets an unpaid entry be paid in an open year', async () => {
    const { books, entry, frozen } = await closedBooks();
    await setPaymentDay(books, entry.id, '2027-01-05');
    expect((await loadTaxPosition(books)).years[0]).toEqual(frozen);
    expect(await figure(books, 'cash/2027/closing')).toBe('190000000.00');
    expect(await figure(books, 'wht/2027-01/suffered')).toBe('10000000.00');
  });
});
