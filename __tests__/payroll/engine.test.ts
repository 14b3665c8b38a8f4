import { grossToNet, ORDINARY_MONTH } from '../../src/domain/payroll/grossToNet';
import { daysEmployedIn } from '../../src/domain/payroll/employment';
import { termsForNet } from '../../src/domain/payroll/wantedNet';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { NO_EXTRAS } from '../../src/types/payrollRun';
import { NO_DEDUCTIONS, rulesWith, termsOf } from './support';

const withExtras = (extras: Partial<typeof NO_EXTRAS>) =>
  grossToNet(termsOf(), DEFAULT_RULES, { ...ORDINARY_MONTH, extras: { ...NO_EXTRAS, ...extras } });

test('every payroll rule is honoured', () => {
  const rules = rulesWith({
    pensionRate: '10',
    employerPensionRate: '12',
    nhfBase: 'gross',
    nhfRate: '2',
    nhisRate: '4',
    employerNhisOn: true,
    nsitfOn: true,
    itfOn: true,
    itfRate: '0.5',
  });
  const terms = termsOf({ otherAllowances: '50000', benefitsInKind: '20000', nhisOptIn: true });
  // 12 x (520,000 - 67,000) = 5,436,000, taxed 330,000 + 18% of 2,436,000 = 768,480.
  expect(grossToNet(terms, rules, ORDINARY_MONTH)).toMatchObject({
    gross: '500000.00',
    pension: '45000.00',
    nhf: '10000.00',
    nhis: '12000.00',
    paye: '64040.00',
    net: '368960.00',
    employerPension: '54000.00',
    employerNhis: '30000.00',
    nsitf: '5000.00',
    itf: '2500.00',
  });
});

test('the employer pays no pension or NHIS for someone outside the scheme', () => {
  const pay = grossToNet(
    termsOf({ pensionOptIn: false }),
    rulesWith({ employerNhisOn: true }),
    ORDINARY_MONTH,
  );
  expect(pay).toMatchObject({ employerPension: '0.00', employerNhis: '0.00' });
});

test('a part month rounds an exact half kobo up', () => {
  const terms = termsOf({ ...NO_DEDUCTIONS, basic: '100000.01' });
  const pay = grossToNet(terms, DEFAULT_RULES, { ...ORDINARY_MONTH, month: '2026-04', daysEmployed: 15 });
  expect(pay).toMatchObject({ basic: '50000.01', paye: '2500.00' });
});

test.each([
  ['2028-02-15', null, 15],
  [null, '2028-02-01', 1],
  ['2028-02-10', '2028-02-10', 1],
  ['2028-03-01', null, 0],
  [null, '2028-01-31', 0],
])('from %s to %s is %i days of a leap February', (startedOn, leftOn, days) => {
  expect(daysEmployedIn({ startedOn, leftOn }, '2028-02')).toBe(days);
});

test('a bonus that passes the minimum wage makes the whole year taxable', () => {
  const terms = termsOf({ ...NO_DEDUCTIONS, basic: '70000' });
  const pay = grossToNet(terms, DEFAULT_RULES, {
    ...ORDINARY_MONTH,
    extras: { ...NO_EXTRAS, bonus: '10000.00' },
  });
  expect(pay.paye).toBe('7500.00');
});

test('a pay adjustment is taxed at the margin, either way, and bears no contributions', () => {
  expect(withExtras({ payAdjustment: '100000.00' })).toMatchObject({ pension: '36000.00', paye: '73670.00' });
  expect(withExtras({ payAdjustment: '-100000.00' })).toMatchObject({ gross: '350000.00', paye: '37670.00' });
});

test('PAYE stops at nil when pay is taken back, and the rest is shown for the employee to claim', () => {
  expect(withExtras({ payAdjustment: '-400000.00' })).toMatchObject({
    paye: '0.00',
    overDeducted: '16330.00',
    net: '6500.00',
  });
});

test('after-tax amounts leave the tax alone and stop at nil net pay', () => {
  expect(withExtras({ afterTaxAdjustment: '170.00' })).toMatchObject({ paye: '55670.00', net: '351000.00' });
  expect(withExtras({ deduction: '400000.00', afterTaxAdjustment: '-830.00' })).toMatchObject({
    paye: '55670.00',
    afterTaxAdjustment: '-830.00',
    deduction: '350000.00',
    deductionOwed: '50000.00',
    net: '0.00',
  });
});

describe('working back from net pay', () => {
  const basicFor = (net: string) =>
    termsForNet(termsOf({ ...NO_DEDUCTIONS, basic: '' }), net, DEFAULT_RULES)?.basic;

  test('keeps the split between the components', () => {
    const found = termsForNet(
      termsOf({ basic: '6', housing: '2', transport: '1' }),
      '350830.00',
      DEFAULT_RULES,
    )!;
    expect(grossToNet(found, DEFAULT_RULES, ORDINARY_MONTH).net).toBe('350830.00');
    expect(Math.abs(Number(found.basic) - 300_000)).toBeLessThan(0.05);
    expect(Math.abs(Number(found.transport) - 50_000)).toBeLessThan(0.05);
  });

  test('stays under the minimum-wage cliff where it can, and clears it where it must', () => {
    expect(basicFor('69800.00')).toBe('69800.00');
    // Above the cliff, net = 0.85 x gross + 10,000.
    expect(basicFor('70010.00')).toBe('70600.00');
  });

  test('gives nothing for a net that no pay can reach', () => {
    expect(basicFor('999999999999999.99')).toBeUndefined();
  });
});
