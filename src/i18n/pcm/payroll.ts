import type { payroll as english } from '../en/payroll';

export const payroll: typeof english = {
  "oldLaw": "Old law: no use am file",
  "faults": {
    "locked": "This run don lock, you no fit change am. Use adjustment correct am for later run.",
    "noRun": "{{month, month}} no get run. Start one for Payroll tab.",
    "changed": "The figures don change since you see dem, so nothing lock. Check dem, then lock again.",
    "nobody": "Nobody dey work for this month, so nothing dey to lock.",
    "belowNil": "This one go carry {{name}} pay go under zero. Collect small now, collect the rest for later run.",
    "tooLarge": "This run total too big for the ledger. Check whether any salary get extra digit."
  },
  "line": {
    "basic": "Basic pay",
    "housing": "House allowance",
    "transport": "Transport money",
    "otherAllowances": "Other allowance dem",
    "benefitsInKind": "Benefit wey no be cash",
    "bonus": "Bonus",
    "payAdjustment": "Pay correction",
    "gross": "Full pay",
    "pension": "Pension",
    "nhf": "NHF",
    "nhis": "NHIS",
    "paye": "PAYE",
    "payeSettlement": "PAYE: year-end balance",
    "deduction": "Wetin dem comot after tax",
    "afterTaxAdjustment": "Correction after tax",
    "net": "Take-home pay",
    "employerPension": "Employer pension",
    "employerNhis": "Employer NHIS",
    "nsitf": "NSITF",
    "itf": "ITF",
    "payeOwed": "PAYE wey still remain",
    "deductionOwed": "Deduction wey still remain",
    "overDeducted": "PAYE wey dem over-collect"
  },
  "remark": {
    "benefitsInKind": "Benefit of {{amount, naira}} dey pay tax, but dem no dey pay am as cash.",
    "payeOwed": "PAYE of {{amount, naira}} still remain, because the pay no reach.",
    "deductionOwed": "{{amount, naira}} wey suppose comot after tax still remain. No later slip go collect am by itself.",
    "overDeducted": "Dem over-collect PAYE of {{amount, naira}} this year. The worker fit claim am for im state tax office.",
    "settled": "December dey balance the year. Tax on the whole year pay na {{amount, naira}}.",
    "monthsMissing_one": "The year never balance, because {{month, month}} no get slip wey don lock.",
    "monthsMissing_other": "The year never balance, because {{count}} months no get slip wey don lock, starting from {{month, month}}.",
    "earlierPayUnknown": "The year never balance, because nobody enter the pay wey come before the first slip of the year."
  },
  "cost": "Wetin e cost employer",
  "employees_one": "{{count}} worker",
  "employees_other": "{{count}} workers",
  "rulesUsed": "Rules {{version}}",
  "backToPayroll": "Go Payroll",
  "status": {
    "locked": "E don lock",
    "draft": "Draft",
    "none": "Never run"
  },
  "pill": {
    "partMonth": "{{days}} out of {{of}} days",
    "adjusted": "Dem correct am",
    "settled": "Year don balance",
    "unsettled": "Year never balance",
    "owed": "E still dey owe",
    "belowNil": "E don go under zero"
  },
  "runs": {
    "title": "Run for each month",
    "text": "Pick one month to start or open im run. Lock the months one after the other, so December go fit balance the year tax.",
    "start": "Run payroll for {{month, month}}",
    "continue": "Continue {{month, month}}"
  },
  "run": {
    "title": "Payroll run",
    "missing": "This month no get run.",
    "table": "From full pay reach take-home",
    "afterTax": "After tax",
    "totals": "Total for the month",
    "owed": "Wetin you go remit",
    "nobody": "No active worker dey work for this month. Check the start and leaving dates for the staff list.",
    "addPayee": "Pay person wey no dey this run",
    "discard": "Throway this draft",
    "discardTitle": "Make we throway this draft?",
    "discardText": "Im bonus, deduction and correction dem go follow am go. The staff list no go change."
  },
  "owedTo": {
    "paye": "To each worker state",
    "pension": "The two shares, to the pension administrators",
    "nhf": "To Federal Mortgage Bank",
    "nhis": "To the health insurance scheme",
    "nsitf": "Na cost here, but e no dey the list of wetin due",
    "itf": "Na cost here, but e no dey the list of wetin due"
  },
  "warning": {
    "title": "Check am before you lock",
    "earlierOpen": "{{month, month}} never lock. Lock am first if you fit: December dey balance the year only when no month dey miss.",
    "laterLocked": "{{month, month}} don lock already, and im PAYE no go change to count this month pay.",
    "belowNil_one": "{{name}} pay don go under zero. Reduce the pay correction.",
    "belowNil_other": "{{count}} workers pay don go under zero, starting from {{name}}. Reduce their pay correction.",
    "noState_one": "{{name}} no get state wey e dey live, so im PAYE no fit enter under any state.",
    "noState_other": "{{count}} workers no get state wey dem dey live, so their PAYE no fit enter under any state.",
    "unsettled_one": "December no fit balance the year for {{name}}. Open im slip to see why.",
    "unsettled_other": "December no fit balance the year for {{count}} workers. Open any slip to see why.",
    "owed_one": "{{name}} pay no reach cover everything wey suppose comot.",
    "owed_other": "{{count}} workers pay no reach cover everything wey suppose comot.",
    "wages_one": "Ledger get one wages entry for this month. If na this same pay, delete am, or the cost go count two times.",
    "wages_other": "Ledger get {{count}} wages entries for this month. If na this same pay, delete dem, or the cost go count two times."
  },
  "change": {
    "title": "Wetin change since {{month, month}}",
    "summary_one": "{{count}} worker. Take-home pay change by {{amount, naira}}.",
    "summary_other": "{{count}} workers. Take-home pay change by {{amount, naira}}.",
    "none": "Nothing change since {{month, month}}.",
    "more": "Show more",
    "joined": "E new for this run",
    "absent": "E no dey this run",
    "pay": "Pay move from {{from, naira}} go {{to, naira}}",
    "split": "How dem share the pay, or one benefit, don change",
    "partMonth_one": "E work {{count}} day",
    "partMonth_other": "E work {{count}} days",
    "fullMonth": "Na full month now",
    "terms": "Relief or contribution don change",
    "rules": "The rules don change",
    "account": "Bank account don change",
    "bonus": {
      "now": "Bonus of {{amount, naira}}",
      "gone": "No bonus this time"
    },
    "payAdjustment": {
      "now": "Pay correction of {{amount, naira}}",
      "gone": "No pay correction this time"
    },
    "deduction": {
      "now": "{{amount, naira}} comot after tax",
      "gone": "Nothing comot after tax this time"
    },
    "afterTaxAdjustment": {
      "now": "Correction of {{amount, naira}} after tax",
      "gone": "No correction after tax this time"
    },
    "payeSettlement": {
      "now": "Year-end balance of {{amount, naira}}",
      "gone": "No year-end balance this time"
    }
  },
  "extras": {
    "open": "Edit this line",
    "openFor": "Edit {{name}} line",
    "text": "Na for {{month, month}} only. To change the salary itself, edit the worker.",
    "bonus": "Or 13th month, overtime or any one-time pay. E go pay tax this month.",
    "deduction": "Like loan wey e dey pay back. E no dey change the tax.",
    "correct": "Correct run wey don pass",
    "payAdjustment": "E dey pay tax like bonus. Put minus sign to collect pay back.",
    "afterTaxAdjustment": "E go join take-home pay, no tax. Put minus sign to collect money back.",
    "note": "Note for the slip"
  },
  "lock": {
    "review": "Check and lock",
    "title": "Make we lock {{month, month}}?",
    "text_one": "The pay slip no go fit change again. If mistake dey, na only for later run you go fit correct am.",
    "text_other": "The {{count}} pay slips no go fit change again. If mistake dey, na only for later run you go fit correct am.",
    "posted": "Wetin go enter ledger",
    "costNote": "Expense, with date {{date, day}}",
    "netNote": "Cash wey go comot to your workers",
    "netPay": "When you go pay the take-home?",
    "monthEnd": "On {{date, day}}",
    "otherDay": "Another day",
    "fromBank": "I go import am from bank",
    "fromBankHint": "E go remain unpaid until statement import match am, or you mark say you don pay.",
    "paidOn": "Day wey you pay",
    "owed": "Wetin you go come owe",
    "confirm": "Lock am",
    "done": "{{month, month}} don lock, e don enter ledger."
  },
  "slip": {
    "title": "Pay slip",
    "subtitle": "Pay slip for {{month, month}}",
    "missing": "This pay slip no dey.",
    "employee": "Open worker page",
    "enterEarlierPay": "Enter the pay wey come before"
  },
  "how": {
    "title": "How we take calculate the PAYE",
    "twelveMonths": "Twelve months of this pay",
    "actualPay": "Wetin e really collect this year",
    "payNote": "Benefit wey no be cash follow (Nigeria Tax Act s.14)",
    "exempt": "Pay wey no pass minimum wage no dey pay tax (ss.58 and 162)",
    "contributions": {
      "label": "Pension, NHF and NHIS",
      "law": "Section 30(2)(a)(i) to (iii)"
    },
    "rentRelief": {
      "label": "Rent relief",
      "law": "Section 30(2)(a)(vi)"
    },
    "homeLoanInterest": {
      "label": "Interest on house loan",
      "law": "Section 30(2)(a)(iv)"
    },
    "lifePremium": {
      "label": "Life assurance premium",
      "law": "Section 30(2)(a)(v)"
    },
    "chargeable": "Money wey go pay tax",
    "firstBand": "First {{amount, naira}} at {{rate, percent}}",
    "nextBand": "Next {{amount, naira}} at {{rate, percent}}",
    "yearTax": "Tax for the year",
    "bandsLaw": "Section 58 and Fourth Schedule",
    "oneMonth": "Divide am by twelve",
    "partMonth": "Divide am by twelve, for {{days}} out of {{of}} days",
    "oneOff": "Tax on the bonus or correction",
    "oneOffNote": "E carry the year tax, with bonus wey don pass, from {{before, naira}} go {{after, naira}} (s.26(2))",
    "thisMonth": "PAYE for this month",
    "notRefunded": "PAYE no dey go under zero. The worker go claim this one back.",
    "rounding": "Na once we dey round PAYE, for the end, so the steps fit differ by one kobo.",
    "settlement": "December balance",
    "settlementLaw": "The year PAYE must tally with tax on the year pay (Tax Administration Act s.51(7))",
    "deductedBefore": "PAYE wey don comot already"
  }
};
