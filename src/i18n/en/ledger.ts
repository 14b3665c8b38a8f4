export const ledger = {
  addTransaction: 'Add transaction',
  markPaid: 'Mark paid',
  duplicate: 'Duplicate',
  undone: 'Undone',
  cash: 'Cash',
  cashOf: 'Cash {{cash, naira}}',
  dueOf: 'Due {{cash, naira}}',
  totals: {
    income: 'Income',
    expense: 'Expenses',
    ofYear: '{{year}}, before VAT',
    filtered: 'Filtered, before VAT',
  },
  shortcuts: {
    import: 'Import',
    cashFlow: 'Cash flow',
    assets: 'Assets',
    inventory: 'Inventory',
  },
  statuses: {
    unpaid: 'Unpaid',
    uncategorised: 'Uncategorised',
  },
  withoutCategory: {
    income: 'Money in',
    expense: 'Money out',
    capex: 'Asset bought',
    disposal: 'Asset sold',
    scrapped: 'Asset written off',
  },
  pills: {
    cashOnly: 'Cash only',
    notDeductible: 'Not deductible',
    payroll: 'Payroll',
  },
  filters: {
    search: 'Search the ledger',
    month: 'Month',
    allMonths: 'All months',
    allCategories: 'All categories',
    status: 'Status',
    anyStatus: 'Any status',
    clear: 'Clear filters',
  },
  empty: {
    title: 'No transactions yet',
    text: 'Add what came in and went out in {{year}}, or import a bank statement.',
    add: 'Add a transaction',
    otherYear_one: 'Show {{year}}, which has 1 transaction',
    otherYear_other: 'Show {{year}}, which has {{count, number}} transactions',
    noMatch: 'Nothing matches',
    noMatchText: 'No transaction in {{year}} fits this search and these filters.',
    lookIn: 'Look in {{year}}',
  },
  waiting: {
    text_one:
      '1 transaction of {{cash, naira}} has no category. It moves cash, but is in no total or tax until it has one.',
    text_other:
      '{{count, number}} transactions, {{cash, naira}} in all, have no category. They move cash, but are in no total or tax until they have one.',
    show: 'Show them',
  },
  added: {
    text: 'Your transaction of {{date, day}} is saved. It is further down, or outside these filters.',
    open: 'Open it',
  },
  selecting: {
    start: 'Select',
    all: 'Select all',
    tick: 'Select {{name}}',
    count_one: '1 selected',
    count_other: '{{count, number}} selected',
  },
  recategorise: {
    title: 'Recategorise',
    text_one: 'This transaction keeps its cash. Its value, VAT and WHT are worked back from that.',
    text_other:
      'These {{count, number}} transactions keep their cash. Their value, VAT and WHT are worked back from that.',
    keep: 'Leave as it is',
    others_one: 'For 1 of them the money goes the other way, so it stays as it is, still selected.',
    others_other:
      'For {{count, number}} of them the money goes the other way, so they stay as they are, still selected.',
    done_one: '1 transaction recategorised',
    done_other: '{{count, number}} transactions recategorised',
  },
  deleting: {
    title_one: 'Delete this transaction?',
    title_other: 'Delete {{count, number}} transactions?',
    assetTitle_one: 'Delete its asset too?',
    assetTitle_other: 'Delete their {{count, number}} assets too?',
    assetText_one:
      'What you are deleting bought this asset. If you keep the asset, it stays in the register and goes on earning allowances.',
    assetText_other:
      'What you are deleting bought these assets. If you keep them, they stay in the register and go on earning allowances.',
    keepAsset_one: 'Keep the asset',
    keepAsset_other: 'Keep the assets',
    deleteAsset: 'Delete both',
    done_one: 'Transaction deleted',
    done_other: '{{count, number}} transactions deleted',
  },
  paying: {
    hint: 'The day that the money moved. It places the cash and any WHT.',
    done: 'Marked paid on {{date, day}}',
  },
  faults: {
    assetSold:
      '“{{name}}” was sold on {{date, day}}, so it cannot be deleted. Delete that sale first, or keep the asset.',
    otherType: 'None of these transactions can take that category. Income and expenses each have their own.',
  },
};
