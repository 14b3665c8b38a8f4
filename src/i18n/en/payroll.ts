export const payroll = {
  oldLaw: 'Old law: not for filing',
  faults: {
    locked: 'This run is locked and cannot be changed. Correct it with an adjustment in a later run.',
    noRun: '{{month, month}} has no run. Start one from the Payroll tab.',
    changed: 'The figures changed after you saw them, so nothing was locked. Check them and lock again.',
    nobody: 'Nobody is employed in this month, so there is nothing to lock.',
    belowNil:
      'This would take the pay of {{name}} below nil. Take back less now, and the rest in a later run.',
    tooLarge: 'This run’s total is too large for the ledger. Check the salaries for extra digits.',
  },
  line: {
    basic: 'Basic pay',
    housing: 'Housing',
    transport: 'Transport',
    otherAllowances: 'Other allowances',
    benefitsInKind: 'Benefits in kind',
    bonus: 'Bonus',
    payAdjustment: 'Pay adjustment',
    gross: 'Gross pay',
    pension: 'Pension',
    nhf: 'NHF',
    nhis: 'NHIS',
    paye: 'PAYE',
    payeSettlement: 'PAYE: year-end settlement',
    deduction: 'After-tax deduction',
    afterTaxAdjustment: 'After-tax adjustment',
    net: 'Net pay',
    employerPension: 'Employer’s pension',
    employerNhis: 'Employer’s NHIS',
    nsitf: 'NSITF',
    itf: 'ITF',
    payeOwed: 'PAYE still owed',
    deductionOwed: 'Deductions still owed',
    overDeducted: 'PAYE over-deducted',
  },
  remark: {
    benefitsInKind: 'Benefits in kind of {{amount, naira}} are taxed, and are not paid in cash.',
    payeOwed: 'PAYE of {{amount, naira}} is still owed, because the pay could not cover it.',
    deductionOwed:
      'After-tax deductions of {{amount, naira}} are still owed. No later slip takes them by itself.',
    overDeducted:
      'PAYE of {{amount, naira}} was over-deducted this year. The employee can claim it from their state’s tax office.',
    settled: 'December settles the year. The tax on the whole year’s pay is {{amount, naira}}.',
    monthsMissing_one: 'The year is not settled, because {{month, month}} has no locked slip.',
    monthsMissing_other:
      'The year is not settled, because {{count}} months have no locked slip, starting with {{month, month}}.',
    earlierPayUnknown:
      'The year is not settled, because the pay from before the first slip of the year is not entered.',
  },
};
