import type { ledger as english } from '../en/ledger';

export const ledger: typeof english = {
  addTransaction: 'Add transaction',
  markPaid: 'Mark say e don pay',
  duplicate: 'Copy am',
  undone: 'E don go back as e be',
  cash: 'Cash',
  cashOf: 'Cash {{cash, naira}}',
  dueOf: 'E remain {{cash, naira}}',
  totals: {
    income: 'Money wey enter',
    expense: 'Spending',
    ofYear: '{{year}}, before VAT',
    filtered: 'Wetin you filter, before VAT',
  },
  shortcuts: {
    import: 'Import',
    cashFlow: 'Cash flow',
    assets: 'Assets',
    inventory: 'Stock',
  },
  statuses: {
    unpaid: 'Never pay',
    uncategorised: 'No category',
  },
  withoutCategory: {
    income: 'Money enter',
    expense: 'Money comot',
    capex: 'Asset wey you buy',
    disposal: 'Asset wey you sell',
    scrapped: 'Asset wey you write off',
  },
  pills: {
    cashOnly: 'Only cash',
    notDeductible: 'E no reduce tax',
    payroll: 'Payroll',
  },
  filters: {
    search: 'Search the ledger',
    month: 'Month',
    allMonths: 'All the months',
    allCategories: 'All the categories',
    status: 'Status',
    anyStatus: 'Any status',
    clear: 'Comot filters',
  },
  empty: {
    title: 'No transaction dey yet',
    text: 'Add money wey enter and wey comot for {{year}}, or import bank statement.',
    add: 'Add one transaction',
    otherYear_one: 'Show {{year}}, e get 1 transaction',
    otherYear_other: 'Show {{year}}, e get {{count, number}} transactions',
    noMatch: 'Nothing match',
    noMatchText: 'No transaction for {{year}} match this search and these filters.',
    lookIn: 'Check {{year}}',
  },
  waiting: {
    text_one:
      '1 transaction of {{cash, naira}} no get category. E move cash, but e no go enter any total or tax until e get one.',
    text_other:
      '{{count, number}} transactions, {{cash, naira}} altogether, no get category. Dem move cash, but dem no go enter any total or tax until dem get one.',
    show: 'Show dem',
  },
  added: {
    text: 'Your transaction of {{date, day}} don save. E dey down the list, or these filters hide am.',
    open: 'Open am',
  },
  selecting: {
    start: 'Select',
    all: 'Select all',
    tick: 'Select {{name}}',
    count_one: 'You select 1',
    count_other: 'You select {{count, number}}',
  },
  recategorise: {
    title: 'Change category',
    text_one:
      'The cash for this transaction no go change. Na from there we go work out the value, VAT and WHT.',
    text_other:
      'The cash for these {{count, number}} transactions no go change. Na from there we go work out the value, VAT and WHT.',
    keep: 'Leave am as e be',
    others_one: 'For 1 of dem, the money go the other way, so e go remain as e be, still selected.',
    others_other:
      'For {{count, number}} of dem, the money go the other way, so dem go remain as dem be, still selected.',
    done_one: '1 transaction don change category',
    done_other: '{{count, number}} transactions don change category',
  },
  deleting: {
    title_one: 'Make we delete this transaction?',
    title_other: 'Make we delete {{count, number}} transactions?',
    assetTitle_one: 'Make we delete the asset too?',
    assetTitle_other: 'Make we delete their {{count, number}} assets too?',
    assetText_one:
      'Na wetin you wan delete buy this asset. If you keep the asset, e go stay for the register and still dey get allowance.',
    assetText_other:
      'Na wetin you wan delete buy these assets. If you keep dem, dem go stay for the register and still dey get allowance.',
    keepAsset_one: 'Keep the asset',
    keepAsset_other: 'Keep the assets',
    deleteAsset: 'Delete the two',
    done_one: 'Transaction don delete',
    done_other: '{{count, number}} transactions don delete',
  },
  paying: {
    hint: 'The day wey the money move. Na that day the cash and any WHT go count.',
    done: 'We don mark say e pay on {{date, day}}',
  },
  faults: {
    assetSold:
      'You sell “{{name}}” on {{date, day}}, so e no fit delete. Delete that sale first, or keep the asset.',
    otherType:
      'None of these transactions fit take that category. Income get im own, and spending get im own.',
  },
};
