import fc from 'fast-check';
import { BUILT_IN_CATEGORIES, movesNoCash } from '../../src/domain/ledger/categories';
import { buildEntry } from '../../src/domain/ledger/entry';
import { inputOfEntry, recategorised } from '../../src/domain/ledger/entryInput';
import { changeVatRegistration } from '../../src/services/books/company';
import { saveEntry } from '../../src/services/books/entries';
import {
  deleteEntries,
  recategoriseEntries,
  setPaymentDay,
  undoChange,
} from '../../src/services/books/entryChanges';
import { closeYear } from '../../src/services/books/yearClose';
import { VAT_STATUSES } from '../../src/types/category';
import { parseForm } from '../../src/types/fields';
import {
  BLANK_TRANSACTION,
  type Transaction,
  transactionForm,
  transactionSchema,
} from '../../src/types/transaction';
import { testBooks } from '../support/testBooks';
import { add, addBankLine, allAssets, allEntries, lockPayroll, profileOf, refusal, stored } from './support';

const AS_IS = { vatStatus: '', whtRate: '' };
const kobo = (amount: string) => BigInt(amount.replace('.', ''));
const cashOf = (entry: Transaction) =>
  kobo(entry.amount) + (entry.vatWithheld ? 0n : kobo(entry.vatAmount)) - kobo(entry.whtAmount);

describe('any entry', () => {
  const categories = BUILT_IN_CATEGORIES.filter(({ treatment }) => !movesNoCash(treatment));
  const typed = (min: bigint, max: bigint) =>
    fc.bigInt(min, max).map((value) => `${value / 100n}.${String(value % 100n).padStart(2, '0')}`);
  const forms = fc.record({
    category: fc.constantFrom(...categories),
    importId: fc.constantFrom(null, 'statement'),
    input: fc.record({
      amount: fc.oneof(typed(2000n, 10n ** 6n), typed(2000n, 10n ** 16n)),
      vatStatus: fc.constantFrom(...VAT_STATUSES),
      includesVat: fc.boolean(),
      vatAmount: fc.oneof(fc.constant(''), typed(0n, 500n)),
      vatWithheld: fc.boolean(),
      whtRate: fc.constantFrom('', '2', '5', '7.123456', '40'),
      whtAmount: fc.oneof(fc.constant(''), typed(0n, 500n)),
      deductible: fc.boolean(),
      vatNotCharged: fc.boolean(),
      paid: fc.boolean(),
      paidOn: fc.constantFrom('', '2026-02-01', '2027-01-05'),
    }),
  });
  const SEEDED = { seed: 7, numRuns: 600 };

  async function entries(vatRegistered: boolean) {
    const profile = await profileOf((await testBooks({ vatRegistered })).books);
    const links = {
      id: 'e',
      counterpartyId: null,
      payrollRunId: null,
      updatedAt: '2027-01-06T00:00:00.000Z',
    };
    const made = forms.map(({ category: { id, type }, importId, input }) => {
      const values = parseForm(transactionForm, {
        ...BLANK_TRANSACTION,
        ...input,
        type,
        category: id,
        date: '2026-03-10',
      });
      return buildEntry(values, { ...links, importId }, profile);
    });
    return { profile, links, made };
  }

  it.each([true, false])('is unchanged by opening and saving it (registered: %s)', async (registered) => {
    const { profile, links, made } = await entries(registered);
    fc.assert(
      fc.property(made, (entry) => {
        const values = parseForm(transactionForm, inputOfEntry(entry, '', profile));
        expect(buildEntry(values, { ...links, importId: entry.importId }, profile, entry)).toEqual(entry);
      }),
      SEEDED,
    );
  });

  it('keeps its cash under any other category, VAT and WHT', async () => {
    const { profile, made } = await entries(true);
    const choices = fc.record({
      to: fc.constantFrom(...categories),
      vatStatus: fc.constantFrom(null, ...VAT_STATUSES),
      whtRate: fc.constantFrom(null, '0', '10'),
    });
    fc.assert(
      fc.property(made, choices, (entry, { to, ...taxes }) => {
        fc.pre(to.type === entry.type);
        const after = recategorised(entry, { category: to.id, ...taxes }, profile, entry.updatedAt);
        expect([cashOf(after), after.paidOn, after.category]).toEqual([cashOf(entry), entry.paidOn, to.id]);
        expect(transactionSchema.parse(after)).toEqual(after);
      }),
      SEEDED,
    );
  });
});

describe('editing', () => {
  it('keeps the VAT on a sale after the registration is backdated away', async () => {
    const { books } = await testBooks();
    const { id } = await add(books, { type: 'income', category: 'sales', vatStatus: 'standard' });
    await changeVatRegistration(books, { from: '2026-02-01', registered: false });
    const input = inputOfEntry(await stored(books, id), '', await profileOf(books));
    await saveEntry(books, id, { ...input, description: 'Reworded' });
    expect(await stored(books, id)).toMatchObject({ amount: '1000.00', vatAmount: '75.00' });
  });

  it('works a bank line back from its cash, and leaves its payment day alone', async () => {
    const { books } = await testBooks();
    const line = await addBankLine(books, 'expense', '102500');
    const input = inputOfEntry(line, '', await profileOf(books));
    const edit = {
      category: 'professional-fees',
      vatStatus: 'standard',
      whtRate: '5',
      date: '2026-02-20',
    } as const;
    await saveEntry(books, line.id, { ...input, ...edit });
    expect(await stored(books, line.id)).toMatchObject({
      amount: '100000.00',
      vatAmount: '7500.00',
      whtAmount: '5000.00',
      paidOn: '2026-03-10',
      importId: 'statement',
    });
    await expect(
      saveEntry(books, line.id, { ...input, category: 'rent', whtRate: '100' }),
    ).rejects.toMatchObject(refusal('entry.faults.noValue', 'amount'));
  });
});

describe('recategorising', () => {
  it('changes only the entries of the category’s type, and can be undone', async () => {
    const { books } = await testBooks();
    const [sale, cost] = [
      await addBankLine(books, 'income', '1075'),
      await addBankLine(books, 'expense', '50'),
    ];
    const change = await recategoriseEntries(books, [sale.id, cost.id], {
      ...AS_IS,
      category: 'sales',
      vatStatus: 'standard',
    });
    expect(await allEntries(books)).toMatchObject([
      { category: 'sales', amount: '1000.00', vatAmount: '75.00' },
      cost,
    ]);
    await undoChange(books, change);
    expect(await allEntries(books)).toEqual([sale, cost]);
  });

  it('folds VAT and WHT into the amount of a cash-only entry', async () => {
    const { books } = await testBooks();
    const { id } = await add(books, { category: 'repairs', vatStatus: 'standard', whtRate: '2' });
    await recategoriseEntries(books, [id], { ...AS_IS, category: 'drawings' });
    expect(await stored(books, id)).toMatchObject({
      amount: '1055.00',
      vatStatus: 'none',
      vatAmount: '0.00',
      whtAmount: '0.00',
    });
  });

  it('refuses depreciation, which would make the cash vanish', async () => {
    const { books } = await testBooks();
    const entry = await add(books, {});
    await expect(
      recategoriseEntries(books, [entry.id], { ...AS_IS, category: 'depreciation' }),
    ).rejects.toMatchObject(refusal('lists.faults.noCash', 'category'));
    expect(await allEntries(books)).toEqual([entry]);
  });
});

describe('deleting capex', () => {
  async function withVan(sold: boolean) {
    const { books } = await testBooks();
    const { id } = await add(books, { type: 'capex', description: 'Van', assetClass: 'vehicle' });
    const assets = await allAssets(books);
    const sale = sold
      ? await add(books, { type: 'disposal', assetId: assets[0]!.id, date: '2026-09-01' })
      : undefined;
    return { books, id, sale, assets, entries: await allEntries(books) };
  }

  it.each(['keep', 'delete'] as const)('can %s the asset, and undo brings back the link', async (choice) => {
    const { books, id, assets, entries } = await withVan(false);
    const change = await deleteEntries(books, [id], choice);
    expect(await allEntries(books)).toEqual([]);
    expect(await allAssets(books)).toEqual(
      choice === 'keep' ? [{ ...assets[0], sourceTransactionId: null }] : [],
    );
    await undoChange(books, change);
    expect([await allEntries(books), await allAssets(books)]).toEqual([entries, assets]);
  });

  it('refuses to delete an asset that was sold, unless the sale goes too', async () => {
    const { books, id, sale, assets, entries } = await withVan(true);
    await expect(deleteEntries(books, [id], 'delete')).rejects.toMatchObject(
      refusal('ledger.faults.assetSold'),
    );
    expect(await allEntries(books)).toEqual(entries);
    const change = await deleteEntries(books, [id, sale!.id], 'delete');
    expect(await allAssets(books)).toEqual([]);
    await undoChange(books, change);
    expect([await allEntries(books), await allAssets(books)]).toEqual([entries, assets]);
  });

  it('will not undo a sale of an asset that has been sold again', async () => {
    const { books, sale } = await withVan(true);
    const change = await deleteEntries(books, [sale!.id], 'keep');
    await add(books, { type: 'disposal', assetId: sale!.assetId!, date: '2026-10-01' });
    await expect(undoChange(books, change)).rejects.toMatchObject(refusal('faults.asset.alreadySold'));
  });
});

describe('locked entries', () => {
  it('of a closed year can be marked paid in an open one, and nothing else', async () => {
    const { books } = await testBooks();
    const { id } = await add(books, { paid: false });
    await closeYear(books, '2026');
    await expect(deleteEntries(books, [id], 'keep')).rejects.toMatchObject(refusal('faults.year.locked'));
    await expect(setPaymentDay(books, id, '2026-12-31')).rejects.toMatchObject(
      refusal('faults.year.closed', 'paidOn'),
    );
    await expect(setPaymentDay(books, id, '2025-12-31')).rejects.toMatchObject(
      refusal('faults.year.beforeBooks', 'paidOn'),
    );
    await setPaymentDay(books, id, '2027-01-05');
    expect((await stored(books, id)).paidOn).toBe('2027-01-05');
  });

  it('that payroll posted stop the whole delete', async () => {
    const { books } = await testBooks();
    await add(books, {});
    await lockPayroll(books, '2026-03');
    const before = await allEntries(books);
    await expect(
      deleteEntries(
        books,
        before.map(({ id }) => id),
        'keep',
      ),
    ).rejects.toMatchObject(refusal('faults.entry.posted'));
    expect(await allEntries(books)).toEqual(before);
  });
});
