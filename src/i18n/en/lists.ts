export const lists = {
  "name": "Name",
  "entries_one": "1 transaction",
  "entries_other": "{{count, number}} transactions",
  "showEntries": "Show in ledger",
  "merge": {
    "title": "Merge “{{name}}”",
    "action": "Merge",
    "into": "Merge into",
    "done": "Merged"
  },
  "unpaid": {
    "title": "Unpaid",
    "sides": {
      "in": "Owed to you",
      "out": "You owe"
    },
    "total": {
      "in": "Unpaid invoices",
      "out": "Unpaid bills"
    },
    "caption": "All years, with VAT and after WHT",
    "who": {
      "in": "Who owes most",
      "out": "Whom you owe most"
    },
    "everyone": "Everyone",
    "nobody": "No counterparty",
    "since_one": "1 unpaid, since {{since, day}}",
    "since_other": "{{count, number}} unpaid, since {{since, day}}",
    "oldestFirst": "Oldest first",
    "age_one": "1 day",
    "age_other": "{{count, number}} days",
    "markPaid": "Mark paid: {{name}}",
    "empty": {
      "in": "Nobody owes you",
      "out": "You have no unpaid bills"
    },
    "emptyText": "A transaction waits here when you save it with Paid switched off."
  },
  "parties": {
    "title": "Counterparties",
    "add": "Add a counterparty",
    "edit": "Edit counterparty",
    "search": "Search by name or tax ID",
    "empty": "No counterparties yet",
    "emptyText": "Customers and suppliers appear here when you name them on a transaction. You can also add one now.",
    "kind": "Company or individual",
    "kinds": {
      "company": "Company",
      "individual": "Individual"
    },
    "kindHint": "This and where they live decide the WHT rate and who gets it. A change moves WHT already deducted in open years.",
    "taxId": "Tax ID",
    "taxIdHint": "Without one, WHT on goods and services doubles.",
    "noTaxId": "No tax ID",
    "resident": "Resident in Nigeria",
    "abroad": "Abroad",
    "address": "Address",
    "state": "State",
    "deleteTitle": "Delete “{{name}}”?",
    "mergeText": "Their transactions move to the one that you choose, which also takes any details that it lacks. This cannot be undone."
  },
  "categories": {
    "title": "Categories",
    "add": "Add a category",
    "new": {
      "income": "New income category",
      "expense": "New expense category"
    },
    "edit": "Edit category",
    "treatment": "Tax treatment",
    "treatmentStays": "A category keeps its treatment once it is made.",
    "usualVat": "Usual VAT",
    "usualVatHint": "New transactions start with this. Saved ones stay as they are.",
    "supply": "What it buys",
    "supplyHint": "The VAT return lists goods and services apart.",
    "supplies": {
      "goods": "Goods",
      "services": "Services"
    },
    "archive": "Archive",
    "restore": "Bring back",
    "archived": "Archived",
    "mergeText": "Its transactions move to the category that you choose, and each keeps its cash. Those in closed years stay. This cannot be undone.",
    "mergeWarning": "That category is taxed differently, so your tax figures will change.",
    "leftBehind_one": "Merged. 1 transaction in a closed year keeps the old category, now archived.",
    "leftBehind_other": "Merged. {{count, number}} transactions in closed years keep the old category, now archived."
  },
  "treatments": {
    "turnover": "Turnover",
    "dividend": "Dividend",
    "purchaseRefund": "Refund of a cost",
    "funding": "Funding or transfer",
    "cashOnly": "Cash only",
    "deductible": "Deductible cost",
    "stock": "Stock",
    "salesRefund": "Refund of a sale",
    "addedBack": "Cost that is not deductible",
    "depreciation": "Depreciation",
    "donation": "Donation",
    "transfer": "Transfer",
    "payroll": "Payroll"
  },
  "treatmentHints": {
    "turnover": "Counts as turnover, and is taxed unless your sector is exempt.",
    "dividend": "Counts as turnover but is not taxed again. Its WHT is final.",
    "purchaseRefund": "Reduces your costs and the VAT that you claimed.",
    "funding": "Moves cash only. It is not income, and does not count towards runway.",
    "cashOnly": "Moves cash only. It is neither income nor a cost.",
    "deductible": "A business cost, which reduces taxable profit.",
    "stock": "Goods for resale. They reduce profit as they are sold.",
    "salesRefund": "Reduces your turnover and the VAT that you charged.",
    "addedBack": "A cost, but it does not reduce tax.",
    "depreciation": "Moves no cash and does not reduce tax. Capital allowances do that instead.",
    "donation": "A cost. A company may deduct it up to a share of its profit; an individual may not.",
    "transfer": "Moves cash between your own accounts. It is not a cost.",
    "payroll": "Posted when a payroll run is locked."
  },
  "faults": {
    "noCash": "Depreciation moves no cash, so transactions cannot be moved into or out of it together. Edit each one instead.",
    "partyExists": "“{{name}}” is in the list already. Use another name, or merge the two.",
    "partyInUse_one": "1 transaction names this counterparty. Merge it into another instead.",
    "partyInUse_other": "{{count, number}} transactions name this counterparty. Merge it into another instead.",
    "categoryExists": "There is already a category called “{{name}}”.",
    "categoryNeeded": "Payroll and tax payments need this category, so it cannot be merged or archived.",
    "treatmentFixed": "A category keeps its treatment. Make a new one, and merge this one into it."
  }
};
