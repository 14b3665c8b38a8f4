export const entry = {
  "title": "Transaction",
  "newTitle": "New transaction",
  "editTitle": "Edit transaction",
  "saveAndAdd": "Save and add another",
  "saved": "Saved, dated {{date, day}}",
  "type": "Type",
  "types": {
    "income": "Income",
    "expense": "Expense",
    "capex": "Capex",
    "disposal": "Disposal"
  },
  "typeHints": {
    "capex": "Buying something that lasts, such as a vehicle, a machine or a building.",
    "disposal": "Selling something from your asset register."
  },
  "amount": "Amount",
  "amountBeforeVat": "The value before VAT. If your figure includes VAT, say so below.",
  "amountWithVat": "The total, with its VAT.",
  "amountIsCash": "The cash on the bank statement. The value, VAT and WHT are worked back from it.",
  "category": "Category",
  "shelves": {
    "income": {
      "usual": "Earnings",
      "special": "Special treatment",
      "cashOnly": "Cash only, not income"
    },
    "expense": {
      "usual": "Running costs",
      "special": "Special treatment",
      "cashOnly": "Cash only, not a cost"
    }
  },
  "counterparty": "Counterparty",
  "counterpartyIn": "The customer, or whoever pays you.",
  "counterpartyOut": "The supplier, or whoever you pay.",
  "nobody": "Nobody named",
  "description": "Description",
  "date": "Date",
  "dateHint": "The date on the invoice or receipt.",
  "yearMissing": "This date is in {{year}}, which these books do not have yet.",
  "addYear": "Add {{year}}",
  "paid": "Paid",
  "paidHint": "Switch off if the money has not moved yet.",
  "unpaidHint": "It counts for profit and VAT now, and waits under Unpaid until you mark it paid.",
  "paidOn": "Paid on",
  "paidOnHint": "Leave blank if it was the same day.",
  "stockItem": "Stock item",
  "generalStock": "General stock",
  "netPay": {
    "text": "Payroll for {{month, month}} is locked, so its cost is in the books already. If this is that month’s pay, record it as net pay, or it is deducted twice.",
    "use": "Use net pay instead"
  },
  "taxPeriod": {
    "month": "Month it pays for",
    "year": "Year it pays for",
    "hint": "The Tax tab takes this payment off what is due for that period.",
    "none": "No period in these books"
  },
  "workedOut": "Worked out at {{rate, percent}}. Type over it to match the invoice.",
  "typedOver": "Your own figure. Clear it to go back to {{rate, percent}}.",
  "more": "More details",
  "moreSummary": "Invoice number and special tax cases",
  "invoiceNumber": "Invoice number",
  "deductible": "Deductible",
  "deductibleHint": "Switch off for a private or disallowed cost. It is added back to profit, and its VAT is not claimed.",
  "deductibleAssetHint": "Switch off for a private asset. It earns no allowance, and its VAT is not claimed.",
  "figures": {
    "title": "What will be saved",
    "value": "Value",
    "vat": "VAT",
    "wht": "WHT",
    "cashIn": "Cash in",
    "cashOut": "Cash out",
    "toCollect": "To collect",
    "toPay": "To pay"
  },
  "vat": {
    "status": "VAT",
    "statuses": {
      "standard": "Standard",
      "zero": "Zero-rated",
      "exempt": "Exempt",
      "none": "No VAT"
    },
    "hints": {
      "standard": "VAT at {{rate, percent}}, as on most goods and services.",
      "zero": "VAT at 0%, as on basic food, medicine, books and exports.",
      "exempt": "Exempt by law, as are rent, land, buildings and interest.",
      "none": "Outside VAT, or from someone who does not charge it."
    },
    "included": "Amount includes VAT",
    "amount": "VAT amount",
    "purchaseUnregistered": "You are not registered for VAT on this date, so this VAT cannot be claimed. It is part of the cost.",
    "saleUnregistered": "You are not registered for VAT on this date, but this sale was recorded with VAT. Choose No VAT if none was charged.",
    "notCharged": "VAT was due but not charged",
    "notChargedHint": "The Act then disallows the cost, or an asset’s allowances.",
    "use": "Bought for",
    "uses": {
      "shared": "The whole business",
      "taxable": "Taxable sales only",
      "exempt": "Exempt sales only"
    },
    "useHints": {
      "shared": "If you make exempt sales too, only a share of this VAT is claimed.",
      "taxable": "All of this VAT is claimed.",
      "exempt": "None of this VAT is claimed."
    },
    "withheld": "The customer withheld the VAT",
    "withheldHint": "Government bodies and some large buyers pay it straight to the tax office, so you do not."
  },
  "wht": {
    "title": "Withholding tax (WHT)",
    "summary": {
      "in": "If the customer kept back tax from this payment",
      "out": "If you keep back tax from this payment"
    },
    "applied": {
      "in": "{{amount, naira}} kept back by the customer",
      "out": "{{amount, naira}} kept back, for you to pay over"
    },
    "kind": "Kind of payment",
    "kindHint": "Choose one to get the rate, or type the rate yourself.",
    "payees": {
      "company": "a company in Nigeria",
      "foreignCompany": "a company abroad",
      "individual": "an individual in Nigeria",
      "foreignIndividual": "an individual abroad"
    },
    "suggested": "Suggested for {{payee}}: {{rate, percent}}. You can change it.",
    "noRate": "The Regulations give no rate for this payment to {{payee}}.",
    "doubled": "That is twice the usual rate, because no tax ID is on record for {{name}}.",
    "wouldDouble": "It doubles if the payee has no tax ID.",
    "kindUnknown": "{{name}} is taken as a company until you say otherwise.",
    "editParty": "Edit their details",
    "rate": "WHT rate",
    "amount": "WHT amount",
    "authority": "Paid over to",
    "authorityHint": "WHT on individuals in Nigeria goes to their state. The rest goes to the Nigeria Revenue Service.",
    "authorities": {
      "federal": "Federal",
      "state": "State"
    },
    "noteReceived": "The credit note has arrived",
    "noteHint": "You need it to claim this WHT against your income tax.",
    "individuals": "Individuals need not deduct WHT. You may still record it if you did.",
    "smallPayer": "A small company need not deduct if the supplier has a valid tax ID and the month’s dealings with them are {{limit, naira}} or less.",
    "withinLimit": "With this one, {{month, month}} comes to {{total, naira}}, which is within that.",
    "overLimit": "With this one, {{month, month}} comes to {{total, naira}}, which is over that."
  },
  "capex": {
    "addToRegister": "Add to register",
    "onHint": "The asset’s own form opens after you save.",
    "offHint": "What is not in the asset register earns no capital allowance.",
    "assetClass": "Asset class",
    "allowance": "{{rate, percent}} allowance a year",
    "noAllowance": "No allowance",
    "linked": "In the asset register. Its cost and date follow this transaction."
  },
  "disposal": {
    "title": "The gain",
    "asset": "Asset sold",
    "bought": "Bought on {{date, day}} for {{cost, naira}}",
    "noAssets": "The register has no asset to sell. Add the asset first.",
    "addAsset": "Add an asset",
    "sellingCosts": "Selling costs",
    "sellingCostsHint": "Agent’s and legal fees. They reduce the gain and the cash, so do not enter them again as an expense.",
    "relief": "Exemption",
    "noRelief": "None claimed",
    "sharesTested": "Nigerian shares are exempt anyway if twelve months’ sales are under {{shareProceedsLimit, naira}} and their gains at most {{shareGainsLimit, naira}}. Your records decide it.",
    "reinvested": "Amount reinvested"
  },
  "reliefs": {
    "taxable": "Taxable whatever the amount",
    "reinvested": "Reinvested in Nigerian shares",
    "home": "My own home",
    "movables": "Personal belongings",
    "vehicle": "A private or non-profit vehicle",
    "compensation": "Compensation for injury or loss of office",
    "gift": "A gift",
    "charity": "A charity’s property"
  },
  "reliefHints": {
    "taxable": "For shares that the thresholds do not cover, such as those of a foreign company.",
    "reinvested": "In the same year. Only the share of the proceeds that you did not reinvest is taxed.",
    "home": "A house and up to one acre, once in a lifetime.",
    "movables": "While the year’s proceeds are at most {{movablesLimit, naira}}.",
    "vehicle": "Never used for business. At most {{vehiclesEachYear}} a year for an individual.",
    "compensation": "The first {{compensationLimit, naira}} is exempt.",
    "gift": "Given away, not sold.",
    "charity": "Not a trading asset, and the gain goes to the charity’s purposes."
  },
  "locked": {
    "asset": "Asset",
    "seeYears": "See fiscal years",
    "markUnpaid": "Mark unpaid",
    "changePayment": "Change payment date"
  },
  "faults": {
    "gone": "This transaction is no longer in the books.",
    "noValue": "No value gives this cash with that VAT and WHT. Check them both."
  }
};
