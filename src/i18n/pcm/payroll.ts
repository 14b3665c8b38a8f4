import type { payroll as english } from '../en/payroll';

export const payroll: typeof english = {
  oldLaw: 'Old law: no use am file',
  faults: {
    locked: 'This run don lock, you no fit change am. Use adjustment correct am for later run.',
    noRun: '{{month, month}} no get run. Start one for Payroll tab.',
    changed: 'The figures don change since you see dem, so nothing lock. Check dem, then lock again.',
    nobody: 'Nobody dey work for this month, so nothing dey to lock.',
    belowNil:
      'This one go carry {{name}} pay go under zero. Collect small now, collect the rest for later run.',
    tooLarge: 'This run total too big for the ledger. Check whether any salary get extra digit.',
  },
  line: {
    basic: 'Basic pay',
    housing: 'House allowance',
    transport: 'Transport money',
    otherAllowances: 'Other allowance dem',
    benefitsInKind: 'Benefit wey no be cash',
    bonus: 'Bonus',
    payAdjustment: 'Pay correction',
    gross: 'Full pay',
    pension: 'Pension',
    nhf: 'NHF',
    nhis: 'NHIS',
    paye: 'PAYE',
    payeSettlement: 'PAYE: year-end balance',
    deduction: 'Wetin dem comot after tax',
    afterTaxAdjustment: 'Correction after tax',
    net: 'Take-home pay',
    employerPension: 'Employer pension',
    employerNhis: 'Employer NHIS',
    nsitf: 'NSITF',
    itf: 'ITF',
    payeOwed: 'PAYE wey still remain',
    deductionOwed: 'Deduction wey still remain',
    overDeducted: 'PAYE wey dem over-collect',
  },
  remark: {
    benefitsInKind: 'Benefit of {{amount, naira}} dey pay tax, but dem no dey pay am as cash.',
    payeOwed: 'PAYE of {{amount, naira}} still remain, because the pay no reach.',
    deductionOwed:
      '{{amount, naira}} wey suppose comot after tax still remain. No later slip go collect am by itself.',
    overDeducted:
      'Dem over-collect PAYE of {{amount, naira}} this year. The worker fit claim am for im state tax office.',
    settled: 'December dey balance the year. Tax on the whole year pay na {{amount, naira}}.',
    monthsMissing_one: 'The year never balance, because {{month, month}} no get slip wey don lock.',
    monthsMissing_other:
      'The year never balance, because {{count}} months no get slip wey don lock, starting from {{month, month}}.',
    earlierPayUnknown:
      'The year never balance, because nobody enter the pay wey come before the first slip of the year.',
  },
};
