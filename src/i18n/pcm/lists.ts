import type { lists as english } from '../en/lists';

export const lists: typeof english = {
  "name": "Name",
  "entries_one": "1 transaction",
  "entries_other": "{{count, number}} transactions",
  "showEntries": "Show am for ledger",
  "merge": {
    "title": "Join “{{name}}” with another one",
    "action": "Join am",
    "into": "Join am with",
    "done": "Dem don join"
  },
  "unpaid": {
    "title": "Never pay",
    "sides": {
      "in": "Dem owe you",
      "out": "You owe"
    },
    "total": {
      "in": "Invoice wey dem never pay",
      "out": "Bill wey you never pay"
    },
    "caption": "All the years, with VAT and after WHT",
    "who": {
      "in": "Who owe pass",
      "out": "Who you owe pass"
    },
    "everyone": "Everybody",
    "nobody": "No name",
    "since_one": "1 never pay, since {{since, day}}",
    "since_other": "{{count, number}} never pay, since {{since, day}}",
    "oldestFirst": "Old ones first",
    "age_one": "1 day",
    "age_other": "{{count, number}} days",
    "markPaid": "Mark say e don pay: {{name}}",
    "empty": {
      "in": "Nobody dey owe you",
      "out": "You no dey owe any bill"
    },
    "emptyText": "Transaction go wait here if you off “E don pay” when you save am."
  },
  "parties": {
    "title": "Your people",
    "add": "Add customer or supplier",
    "edit": "Edit customer or supplier",
    "search": "Search with name or tax ID",
    "empty": "No customer or supplier yet",
    "emptyText": "Customers and suppliers go show here when you put their name for transaction. You fit add one now too.",
    "kind": "Company or person",
    "kinds": {
      "company": "Company",
      "individual": "Person"
    },
    "kindHint": "Na this one and where dem dey go decide the WHT rate and who go collect am. If you change am, WHT wey you don hold for open years go follow.",
    "taxId": "Tax ID",
    "taxIdHint": "If e no dey, WHT on goods and services go double.",
    "noTaxId": "No tax ID",
    "resident": "Dem dey Nigeria",
    "abroad": "Abroad",
    "address": "Address",
    "state": "State",
    "deleteTitle": "Make we delete “{{name}}”?",
    "mergeText": "Their transactions go move go the one wey you choose, and e go take any details wey e no get. You no fit undo am."
  },
  "categories": {
    "title": "Categories",
    "add": "Add category",
    "new": {
      "income": "New income category",
      "expense": "New spending category"
    },
    "edit": "Edit category",
    "treatment": "How tax dey treat am",
    "treatmentStays": "Once you make category, this one no fit change.",
    "usualVat": "Normal VAT",
    "usualVatHint": "New transactions go start with this one. The ones wey don save no go change.",
    "supply": "Wetin e dey buy",
    "supplyHint": "VAT return dey list goods and services separate.",
    "supplies": {
      "goods": "Goods",
      "services": "Services"
    },
    "archive": "Keep am aside",
    "restore": "Bring am back",
    "archived": "Wey you keep aside",
    "mergeText": "The transactions go move go the category wey you choose, and their cash no go change. The ones for closed years go remain. You no fit undo am.",
    "mergeWarning": "Tax dey treat that category different, so your tax figures go change.",
    "leftBehind_one": "Dem don join. 1 transaction for closed year keep the old category, wey we don keep aside.",
    "leftBehind_other": "Dem don join. {{count, number}} transactions for closed years keep the old category, wey we don keep aside."
  },
  "treatments": {
    "turnover": "Turnover",
    "dividend": "Dividend",
    "purchaseRefund": "Cost wey dem return",
    "funding": "Funding or transfer",
    "cashOnly": "Only cash",
    "deductible": "Cost wey reduce tax",
    "stock": "Stock",
    "salesRefund": "Sale wey you refund",
    "addedBack": "Cost wey no reduce tax",
    "depreciation": "Depreciation",
    "donation": "Donation",
    "transfer": "Transfer",
    "payroll": "Payroll"
  },
  "treatmentHints": {
    "turnover": "E count as turnover, and tax dey on am unless your sector get exemption.",
    "dividend": "E count as turnover but no more tax. The WHT na final.",
    "purchaseRefund": "E reduce your cost and the VAT wey you claim.",
    "funding": "Na only cash e move. No be income, and e no count for runway.",
    "cashOnly": "Na only cash e move. No be income and no be cost.",
    "deductible": "Business cost wey dey reduce the profit wey dem tax.",
    "stock": "Goods wey you go sell. Dem dey reduce profit as you sell dem.",
    "salesRefund": "E reduce your turnover and the VAT wey you charge.",
    "addedBack": "Na cost, but e no dey reduce tax.",
    "depreciation": "E no move cash and e no reduce tax. Na capital allowance dey do that one.",
    "donation": "Na cost. Company fit deduct am reach part of im profit; individual no fit.",
    "transfer": "E move cash between your own accounts. No be cost.",
    "payroll": "E dey enter when you lock payroll."
  },
  "faults": {
    "noCash": "Depreciation no dey move cash, so you no fit move transactions enter or comot am together. Edit dem one by one.",
    "partyExists": "“{{name}}” dey the list already. Use another name, or join the two.",
    "partyInUse_one": "1 transaction carry this name. Join am with another one instead.",
    "partyInUse_other": "{{count, number}} transactions carry this name. Join am with another one instead.",
    "categoryExists": "Category wey dem call “{{name}}” dey already.",
    "categoryNeeded": "Payroll and tax payment need this category, so you no fit join am or keep am aside.",
    "treatmentFixed": "Category treatment no fit change. Make new one, then join this one with am."
  }
};
