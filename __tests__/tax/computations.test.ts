import { changeVatRegistration } from '../../src/services/books/company';
import { loadLineSlips } from '../../src/services/books/lineSlips';
import { loadAwaitedNotes, setWhtNoteReceived } from '../../src/services/books/whtCredits';
import { adoptLedgerTurnover, closeYear } from '../../src/services/books/yearClose';
import { saveAdjustment } from '../../src/services/books/years';
import { payMonth, saveStaff } from '../payroll/support';
import {
  booksOf,
  buy,
  earn,
  editRules,
  enterPersonal,
  figure,
  firstYearOf,
  LARGE,
  lineIn,
  noteIn,
  PERSON,
  spend,
} from './support';

const STANDARD = { vatStatus: 'standard' } as const;

describe('CIT', () => {
  it('takes a sector’s own rate, nil included, and leaves the levy', async () => {
    for (const [citRateOverride, payable] of [
      ['20', '2400000.00'],
      ['0', '400000.00'],
    ] as const) {
      const books = await booksOf({ ...LARGE, sector: 'professional' });
      await earn(books, '10,000,000');
      await editRules(books, 'sectors', {
        'sectors/professional': { exemptIncomeCategories: [], exemptMonths: '', citRateOverride },
      });
      expect(await figure(books, 'cit/2026/payable')).toBe(payable);
      expect(await lineIn(books, 'cit/2026/tax')).toMatchObject({
        kind: 'cit.sectorTax',
        values: { rate: citRateOverride },
      });
    }
  });

  it('uses the rules in force on the year’s last day', async () => {
    const books = await booksOf(LARGE);
    await earn(books, '1,000');
    await editRules(books, 'cit', { 'cit/rate': '20' }, '2027-01-01');
    expect(await figure(books, 'cit/2026/tax')).toBe('300.00');
    await editRules(books, 'cit', { 'cit/rate': '25' }, '2026-12-31');
    expect(await figure(books, 'cit/2026/tax')).toBe('250.00');
  });

  it('disallows a cost, and an asset’s allowances, where VAT was due but not charged', async () => {
    const books = await booksOf(LARGE);
    await earn(books, '10,000,000');
    await spend(books, '1,000,000', { vatNotCharged: true });
    await buy(books, 'plant', '5,000,000', { vatNotCharged: true });
    expect(await figure(books, 'profit/2026/accounting')).toBe('9000000.00');
    expect(await figure(books, 'profit/2026/vatNotCharged')).toBe('1000000.00');
    expect(await figure(books, 'cit/2026/taxableProfit')).toBe('10000000.00');
  });

  it('takes an accountant’s adjustments into adjusted profit alone', async () => {
    const books = await booksOf(LARGE);
    await earn(books, '1,000');
    await saveAdjustment(books, 'a', '2026', { kind: 'addBack', label: 'Provision', amount: '300' });
    await saveAdjustment(books, 'b', '2026', { kind: 'deduction', label: 'Start-up costs', amount: '50' });
    expect(await figure(books, 'profit/2026/accounting')).toBe('1000.00');
    expect(await figure(books, 'profit/2026/adjusted')).toBe('1250.00');
  });

  it('says what the other print would charge a small company, and a professional firm of any size', async () => {
    const books = await booksOf();
    await earn(books, '60,000,000');
    expect(await noteIn(books, 'otherPrint')).toMatchObject({ amount: '20400000' });
    await spend(books, '60,000,000');
    expect(await noteIn(books, 'otherPrint')).toBeUndefined();

    const firm = await booksOf({ sector: 'professional' });
    await earn(firm, '1,000');
    expect(await noteIn(firm, 'otherPrint')).toMatchObject({ amount: '340' });
    await editRules(firm, 'cit', { 'cit/professionalCanBeSmall': false });
    expect(await noteIn(firm, 'otherPrint')).toBeUndefined();
    expect(await figure(firm, 'cit/2026/payable')).toBe('340.00');
  });

  it('says when only the estimate makes the company not small, and can drop it', async () => {
    const books = await booksOf(LARGE);
    await earn(books, '1,000');
    expect(await noteIn(books, 'estimateDecides')).toEqual({ estimate: '500000000', ledger: '1000' });
    await adoptLedgerTurnover(books, '2026');
    expect(await noteIn(books, 'estimateDecides')).toBeUndefined();
    expect(await figure(books, 'cit/2026/payable')).toBe('0.00');
    const heavy = await booksOf({ ...LARGE, fixedAssetsTotal: '300,000,000' });
    expect(await noteIn(heavy, 'estimateDecides')).toBeUndefined();
  });

  it('gives a farm with no start date no exemption, and says so', async () => {
    const books = await booksOf({ sector: 'agriculture' });
    await earn(books, '1,000', { category: 'farm-sales' });
    expect(await figure(books, 'profit/2026/exemptIncome')).toBe('0.00');
    expect(await noteIn(books, 'startDateMissing')).toEqual({});
  });
});

test('PIT gives its effective rate on total income, and PAYE paid comes off before WHT credit', async () => {
  const books = await booksOf(PERSON);
  await earn(books, '1,000,000', { whtRate: '10' });
  await enterPersonal(books, { salary: '2,000,000', payePaid: '300,000' });
  expect(await firstYearOf(books)).toMatchObject({ effectiveRate: '11', marginalRate: '18' });
  expect(await figure(books, 'pit/2026/whtUsed')).toBe('30000.00');
  expect(await figure(books, 'pit/2026/whtCarried')).toBe('70000.00');
});

describe('VAT', () => {
  it('apportions only the purchases that are not marked for one kind of sale', async () => {
    const books = await booksOf();
    await earn(books, '3,000,000', STANDARD);
    await earn(books, '1,000,000', { vatStatus: 'exempt' });
    await spend(books, '400,000', STANDARD);
    await spend(books, '200,000', { ...STANDARD, vatUse: 'taxable' });
    await spend(books, '100,000', { ...STANDARD, vatUse: 'exempt' });
    // Three quarters of 30,000, all of 15,000 and none of 7,500.
    expect(await figure(books, 'vat/2026-03/input')).toBe('37500.00');
    expect(await figure(books, 'profit/2026/accounting')).toBe('3285000.00');
  });

  it('starts on the day of registration: before it, none is charged and what is paid is a cost', async () => {
    const books = await booksOf({ vatRegistered: false });
    await changeVatRegistration(books, { from: '2026-03-15', registered: true });
    for (const date of ['2026-03-14', '2026-03-15']) {
      await earn(books, '1,000,000', { ...STANDARD, date });
      await spend(books, '200,000', { ...STANDARD, date });
    }
    expect(await figure(books, 'vat/2026-03/payable')).toBe('60000.00');
    expect(await figure(books, 'profit/2026/accounting')).toBe('1585000.00');
  });

  it('carries no credit from the old law into 2026', async () => {
    const books = await booksOf({ fyStartMonth: '10', firstYear: '2025' });
    await spend(books, '1,000,000', { ...STANDARD, date: '2025-12-10' });
    await earn(books, '1,000,000', { ...STANDARD, date: '2026-01-10' });
    expect(await figure(books, 'vat/2026-01/payable')).toBe('75000.00');
  });

  it('tells an unregistered professional firm that it was never exempt, until it registers', async () => {
    const books = await booksOf({ vatRegistered: false, sector: 'professional' });
    expect(await noteIn(books, 'vatProfessional')).toEqual({});
    await changeVatRegistration(books, { from: '2026-06-01', registered: true });
    expect(await noteIn(books, 'vatProfessional')).toBeUndefined();
  });
});

test('WHT credit notes are awaited until marked, in a closed year too, and never move the credit', async () => {
  const books = await booksOf();
  const { entry } = await earn(books, '1,000,000', { whtRate: '5' });
  await earn(books, '200,000', { whtRate: '2' });
  await earn(books, '900,000', { whtRate: '10', category: 'dividends' });
  await earn(books, '900,000', { whtRate: '5', paid: false });
  await spend(books, '900,000', { whtRate: '5' });
  const awaited = () => loadAwaitedNotes(books, { measure: 'whtSuffered', from: '2026-01', to: '2026-12' });
  expect(await awaited()).toEqual({ count: 2, amount: '54000.00' });
  await closeYear(books, '2026');
  await setWhtNoteReceived(books, entry.id, true);
  expect(await awaited()).toEqual({ count: 1, amount: '4000.00' });
  expect(await figure(books, 'cit/2027/whtBroughtForward')).toBe('54000.00');
});

test('a state supplied after a run was locked takes its PAYE, and a closed year keeps what it had', async () => {
  const books = await booksOf();
  const staff = (id: string, state: string) => saveStaff(books, { name: id, staffId: id, state }, id);
  const behind = async (state: string) => {
    const line = await lineIn(books, `paye/2026-01/state/${state}`);
    return [line.amount, ...(await loadLineSlips(books, line)).map(({ slip }) => slip.employeeId)];
  };
  await staff('ada', 'Lagos');
  await staff('bola', '');
  await staff('chidi', '');
  await payMonth(books, '2026-01');
  expect(await behind('none')).toEqual(['111340', 'bola', 'chidi']);

  await staff('ada', 'Kano');
  await staff('bola', 'Lagos');
  expect(await behind('Lagos')).toEqual(['111340', 'ada', 'bola']);
  expect(await noteIn(books, 'stateMissing')).toEqual({ amount: '55670' });

  await closeYear(books, '2026');
  await staff('bola', 'Oyo');
  await staff('chidi', 'Lagos');
  expect(await behind('Lagos')).toEqual(['111340', 'ada', 'bola']);
  expect(await behind('none')).toEqual(['55670', 'chidi']);
});
