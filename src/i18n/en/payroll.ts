export const payroll = {
  "oldLaw": "Old law: not for filing",
  "faults": {
    "locked": "This run is locked and cannot be changed. Correct it with an adjustment in a later run.",
    "noRun": "{{month, month}} has no run. Start one from the Payroll tab.",
    "changed": "The figures changed after you saw them, so nothing was locked. Check them and lock again.",
    "nobody": "Nobody is employed in this month, so there is nothing to lock.",
    "belowNil": "This would take the pay of {{name}} below nil. Take back less now, and the rest in a later run.",
    "tooLarge": "This run’s total is too large for the ledger. Check the salaries for extra digits."
  },
  "line": {
    "basic": "Basic pay",
    "housing": "Housing",
    "transport": "Transport",
    "otherAllowances": "Other allowances",
    "benefitsInKind": "Benefits in kind",
    "bonus": "Bonus",
    "payAdjustment": "Pay adjustment",
    "gross": "Gross pay",
    "pension": "Pension",
    "nhf": "NHF",
    "nhis": "NHIS",
    "paye": "PAYE",
    "payeSettlement": "PAYE: year-end settlement",
    "deduction": "After-tax deduction",
    "afterTaxAdjustment": "After-tax adjustment",
    "net": "Net pay",
    "employerPension": "Employer’s pension",
    "employerNhis": "Employer’s NHIS",
    "nsitf": "NSITF",
    "itf": "ITF",
    "payeOwed": "PAYE still owed",
    "deductionOwed": "Deductions still owed",
    "overDeducted": "PAYE over-deducted"
  },
  "remark": {
    "benefitsInKind": "Benefits in kind of {{amount, naira}} are taxed, and are not paid in cash.",
    "payeOwed": "PAYE of {{amount, naira}} is still owed, because the pay could not cover it.",
    "deductionOwed": "After-tax deductions of {{amount, naira}} are still owed. No later slip takes them by itself.",
    "overDeducted": "PAYE of {{amount, naira}} was over-deducted this year. The employee can claim it from their state’s tax office.",
    "settled": "December settles the year. The tax on the whole year’s pay is {{amount, naira}}.",
    "monthsMissing_one": "The year is not settled, because {{month, month}} has no locked slip.",
    "monthsMissing_other": "The year is not settled, because {{count}} months have no locked slip, starting with {{month, month}}.",
    "earlierPayUnknown": "The year is not settled, because the pay from before the first slip of the year is not entered."
  },
  "cost": "Cost to employer",
  "employees_one": "{{count}} employee",
  "employees_other": "{{count}} employees",
  "rulesUsed": "Rules {{version}}",
  "backToPayroll": "Go to Payroll",
  "status": {
    "locked": "Locked",
    "draft": "Draft",
    "none": "Not run"
  },
  "pill": {
    "partMonth": "{{days}} of {{of}} days",
    "adjusted": "Adjusted",
    "settled": "Year settled",
    "unsettled": "Year not settled",
    "owed": "Still owes",
    "belowNil": "Below nil"
  },
  "runs": {
    "title": "Monthly runs",
    "text": "Pick a month to start or open its run. Lock months in order, so that December can settle the year’s tax.",
    "start": "Run payroll for {{month, month}}",
    "continue": "Continue {{month, month}}"
  },
  "run": {
    "title": "Payroll run",
    "missing": "This month has no run.",
    "table": "Gross to net",
    "afterTax": "After tax",
    "totals": "Totals for the month",
    "owed": "To pay onwards",
    "nobody": "No active employee works in this month. Check the start and leaving dates on the roster.",
    "addPayee": "Pay someone who is not in this run",
    "discard": "Discard this draft",
    "discardTitle": "Discard this draft?",
    "discardText": "Its bonuses, deductions and adjustments go with it. The roster does not change."
  },
  "owedTo": {
    "paye": "To each employee’s state",
    "pension": "Both shares, to the pension administrators",
    "nhf": "To the Federal Mortgage Bank",
    "nhis": "To the health insurance scheme",
    "nsitf": "A cost here, but not listed among the due items",
    "itf": "A cost here, but not listed among the due items"
  },
  "warning": {
    "title": "Check before you lock",
    "earlierOpen": "{{month, month}} is not locked. Lock it first if you can: December settles the year only when no month is missing.",
    "laterLocked": "{{month, month}} is already locked, and its PAYE will not change to take in this month’s pay.",
    "belowNil_one": "The pay of {{name}} is below nil. Reduce the pay adjustment.",
    "belowNil_other": "The pay of {{count}} employees is below nil, starting with {{name}}. Reduce their pay adjustments.",
    "noState_one": "{{name}} has no state of residence, so their PAYE cannot be listed under a state.",
    "noState_other": "{{count}} employees have no state of residence, so their PAYE cannot be listed under a state.",
    "unsettled_one": "December cannot settle the year for {{name}}. Open their slip to see why.",
    "unsettled_other": "December cannot settle the year for {{count}} employees. Open a slip to see why.",
    "owed_one": "The pay of {{name}} cannot cover all that should be deducted.",
    "owed_other": "The pay of {{count}} employees cannot cover all that should be deducted.",
    "wages_one": "The ledger has a wages entry in this month. If it is this same pay, delete it, or the cost will count twice.",
    "wages_other": "The ledger has {{count}} wages entries in this month. If they are this same pay, delete them, or the cost will count twice."
  },
  "change": {
    "title": "Changes since {{month, month}}",
    "summary_one": "{{count}} employee. Net pay moves by {{amount, naira}}.",
    "summary_other": "{{count}} employees. Net pay moves by {{amount, naira}}.",
    "none": "Nothing has changed since {{month, month}}.",
    "more": "Show more",
    "joined": "New in this run",
    "absent": "Not in this run",
    "pay": "Pay went from {{from, naira}} to {{to, naira}}",
    "split": "The split of pay, or a benefit, changed",
    "partMonth_one": "Employed for {{count}} day",
    "partMonth_other": "Employed for {{count}} days",
    "fullMonth": "Now a full month",
    "terms": "Reliefs or contributions changed",
    "rules": "The rules changed",
    "account": "Bank account changed",
    "bonus": {
      "now": "Bonus of {{amount, naira}}",
      "gone": "No bonus this time"
    },
    "payAdjustment": {
      "now": "Pay adjustment of {{amount, naira}}",
      "gone": "No pay adjustment this time"
    },
    "deduction": {
      "now": "After-tax deduction of {{amount, naira}}",
      "gone": "No after-tax deduction this time"
    },
    "afterTaxAdjustment": {
      "now": "After-tax adjustment of {{amount, naira}}",
      "gone": "No after-tax adjustment this time"
    },
    "payeSettlement": {
      "now": "Year-end settlement of {{amount, naira}}",
      "gone": "No year-end settlement this time"
    }
  },
  "extras": {
    "open": "Edit this line",
    "openFor": "Edit the line of {{name}}",
    "text": "For {{month, month}} only. To change the salary itself, edit the employee.",
    "bonus": "Or a 13th month, overtime or any one-off pay. It is taxed this month.",
    "deduction": "Such as a loan repayment. It does not change the tax.",
    "correct": "Correct an earlier run",
    "payAdjustment": "Taxed as a bonus is. Type a minus sign to take pay back.",
    "afterTaxAdjustment": "Added to net pay, untaxed. Type a minus sign to take money back.",
    "note": "Note on the slip"
  },
  "lock": {
    "review": "Review and lock",
    "title": "Lock {{month, month}}?",
    "text_one": "This fixes the pay slip for good. A mistake can then be corrected only in a later run.",
    "text_other": "This fixes {{count}} pay slips for good. A mistake can then be corrected only in a later run.",
    "posted": "Posted to the ledger",
    "costNote": "An expense, dated {{date, day}}",
    "netNote": "Cash out, to your staff",
    "netPay": "When is the net pay paid?",
    "monthEnd": "On {{date, day}}",
    "otherDay": "On another day",
    "fromBank": "I will import it from the bank",
    "fromBankHint": "It stays unpaid until a statement import matches it, or you mark it paid.",
    "paidOn": "Paid on",
    "owed": "You will then owe",
    "confirm": "Lock run",
    "done": "{{month, month}} is locked and posted."
  },
  "slip": {
    "title": "Pay slip",
    "subtitle": "Pay slip for {{month, month}}",
    "missing": "There is no such pay slip.",
    "employee": "Open employee",
    "enterEarlierPay": "Enter earlier pay"
  },
  "how": {
    "title": "How the PAYE is worked out",
    "twelveMonths": "Twelve months at this pay",
    "actualPay": "The year’s actual pay",
    "payNote": "Benefits in kind count (Nigeria Tax Act s.14)",
    "exempt": "Pay within the minimum wage is exempt (ss.58 and 162)",
    "contributions": {
      "label": "Pension, NHF and NHIS",
      "law": "Section 30(2)(a)(i) to (iii)"
    },
    "rentRelief": {
      "label": "Rent relief",
      "law": "Section 30(2)(a)(vi)"
    },
    "homeLoanInterest": {
      "label": "Home-loan interest",
      "law": "Section 30(2)(a)(iv)"
    },
    "lifePremium": {
      "label": "Life assurance premium",
      "law": "Section 30(2)(a)(v)"
    },
    "chargeable": "Income to be taxed",
    "firstBand": "First {{amount, naira}} at {{rate, percent}}",
    "nextBand": "Next {{amount, naira}} at {{rate, percent}}",
    "yearTax": "Tax for the year",
    "bandsLaw": "Section 58 and the Fourth Schedule",
    "oneMonth": "One twelfth of that",
    "partMonth": "One twelfth, for {{days}} of {{of}} days",
    "oneOff": "Tax on the bonus or adjustment",
    "oneOffNote": "It takes the year’s tax, earlier bonuses included, from {{before, naira}} to {{after, naira}} (s.26(2))",
    "thisMonth": "PAYE this month",
    "notRefunded": "PAYE stops at nil. The employee claims this back.",
    "rounding": "PAYE is rounded once, at the end, so the steps may differ from it by a kobo.",
    "settlement": "December’s settlement",
    "settlementLaw": "The year’s PAYE must equal the tax on the year’s pay (Tax Administration Act s.51(7))",
    "deductedBefore": "PAYE already deducted"
  }
};
