import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { whtAuthorityFor, whtToDeduct } from '../../src/domain/ledger/whtAdvice';
import { inEnglish } from '../../src/i18n';
import { mergeCategories, saveCategory, setCategoryArchived } from '../../src/services/books/categories';
import {
  deleteCounterparty,
  loadCounterparties,
  mergeCounterparties,
  saveCounterparty,
} from '../../src/services/books/counterparties';
import { closeYear } from '../../src/services/books/yearClose';
import type { CategoryInput } from '../../src/types/category';
import { testBooks } from '../support/testBooks';
import { add, allEntries, profileOf, refusal, stored } from './support';

const PARTY = { name: 'Bola', taxId: '', kind: '', resident: true, address: '', state: '' };
const SECURITY: CategoryInput = {
  type: 'expense',
  name: 'Security',
  treatment: 'deductible',
  defaultVat: 'standard',
  supply: 'services',
};

it.each([
  ['professional', 'company', true, 'T1', '5', 'federal'],
  ['professional', 'company', true, null, '10', 'federal'],
  ['professional', 'individual', false, 'T1', '10', 'federal'],
  ['services', 'individual', true, null, '4', 'state'],
  ['rent', 'individual', true, null, '10', 'state'],
  ['royalty', 'individual', true, 'T1', '5', 'state'],
  ['goods', 'company', false, null, null, 'federal'],
  ['directors', null, true, null, null, 'federal'],
] as const)(
  'WHT on %s to a %s (resident %s, tax ID %s) is %s, %s',
  (payment, kind, resident, taxId, rate, authority) => {
    const party = { kind, resident, taxId };
    expect([whtToDeduct(DEFAULT_RULES, payment, party).rate, whtAuthorityFor(party)]).toEqual([
      rate,
      authority,
    ]);
  },
);

describe('counterparties', () => {
  it('are made from the form once, whatever the case and tone marks', async () => {
    const { books } = await testBooks();
    const { counterpartyId } = await add(books, { counterparty: 'Bọ́lá' });
    await add(books, { counterparty: 'BOLA' });
    expect(await loadCounterparties(books)).toMatchObject([{ name: 'Bọ́lá', entries: 2 }]);
    await expect(saveCounterparty(books, 'other', PARTY)).rejects.toMatchObject(
      refusal('lists.faults.partyExists', 'name'),
    );
    await expect(deleteCounterparty(books, counterpartyId!)).rejects.toMatchObject(
      refusal('lists.faults.partyInUse'),
    );
  });

  it('take deducted WHT to the state when they turn out to be an individual, in open years only', async () => {
    const { books } = await testBooks();
    const deducted = { counterparty: 'Bola', whtRate: '10' };
    const { counterpartyId } = await add(books, deducted);
    await add(books, { ...deducted, date: '2027-01-02' });
    await add(books, { ...deducted, date: '2027-01-03', type: 'income', category: 'sales' });
    await closeYear(books, '2026');
    await saveCounterparty(books, counterpartyId!, { ...PARTY, kind: 'individual' });
    expect((await allEntries(books)).map((entry) => entry.whtAuthority)).toEqual([
      'federal',
      'state',
      'federal',
    ]);
  });

  it('keep an overruled authority through an edit that does not bear on it', async () => {
    const { books } = await testBooks();
    const { id, counterpartyId } = await add(books, {
      counterparty: 'Bola',
      whtRate: '10',
      whtAuthority: 'state',
    });
    await saveCounterparty(books, counterpartyId!, { ...PARTY, address: '1 Marina' });
    expect((await stored(books, id)).whtAuthority).toBe('state');
  });

  it('merge with their entries and details, closed years included', async () => {
    const { books } = await testBooks();
    await saveCounterparty(books, 'from', {
      ...PARTY,
      name: 'Bola A.',
      taxId: 'T1',
      kind: 'individual',
      address: 'Old',
    });
    await saveCounterparty(books, 'into', { ...PARTY, address: 'New' });
    await add(books, { counterparty: 'Bola A.' });
    const { id } = await add(books, { counterparty: 'Bola', whtRate: '10', date: '2027-01-02' });
    await closeYear(books, '2026');
    await mergeCounterparties(books, 'from', 'into');
    expect(await loadCounterparties(books)).toMatchObject([
      { id: 'into', name: 'Bola', taxId: 'T1', kind: 'individual', address: 'New', entries: 2 },
    ]);
    expect((await stored(books, id)).whtAuthority).toBe('state');
  });
});

describe('categories', () => {
  it('can be renamed, but keep their treatment and a name of their own', async () => {
    const { books } = await testBooks();
    const save = (changes: Partial<CategoryInput>) =>
      saveCategory(books, 'security', { ...SECURITY, ...changes }, inEnglish);
    await save({});
    expect(await save({ name: 'Guards' })).toMatchObject({ name: 'Guards', treatment: 'deductible' });
    await expect(save({ treatment: 'cashOnly' })).rejects.toMatchObject(
      refusal('lists.faults.treatmentFixed'),
    );
    await expect(save({ name: 'RENT' })).rejects.toMatchObject(
      refusal('lists.faults.categoryExists', 'name'),
    );
    await expect(
      saveCategory(books, 'odd', { ...SECURITY, treatment: 'turnover' }, inEnglish),
    ).rejects.toMatchObject(refusal('faults.choose', 'treatment'));
  });

  it('merge by the rules of the one that stays, with the same cash', async () => {
    const { books } = await testBooks();
    await saveCategory(books, 'security', SECURITY, inEnglish);
    const { id } = await add(books, { category: 'security', vatStatus: 'standard' });
    expect(await mergeCategories(books, 'security', 'drawings')).toEqual({ moved: 1, left: 0 });
    expect(await stored(books, id)).toMatchObject({
      category: 'drawings',
      amount: '1075.00',
      vatAmount: '0.00',
    });
    expect((await profileOf(books)).categories.has('security')).toBe(false);
  });

  it('leave a closed year’s entries behind in a merge', async () => {
    const { books } = await testBooks();
    await saveCategory(books, 'security', SECURITY, inEnglish);
    await add(books, { category: 'security' });
    await add(books, { category: 'security', date: '2027-01-02' });
    await closeYear(books, '2026');
    expect(await mergeCategories(books, 'security', 'rent')).toEqual({ moved: 1, left: 1 });
    expect((await allEntries(books)).map((entry) => entry.category)).toEqual(['security', 'rent']);
    expect((await profileOf(books)).categories.get('security')?.archived).toBe(true);
  });

  it('that tax payments need cannot be retired, and income cannot become an expense', async () => {
    const { books } = await testBooks();
    await expect(setCategoryArchived(books, 'vat-paid', true)).rejects.toMatchObject(
      refusal('lists.faults.categoryNeeded'),
    );
    await expect(mergeCategories(books, 'sales', 'rent')).rejects.toMatchObject(
      refusal('faults.choose', 'into'),
    );
  });
});
