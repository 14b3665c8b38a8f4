import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  "title": "Transaction",
  "newTitle": "New transaction",
  "editTitle": "Edit transaction",
  "saveAndAdd": "Save, add another one",
  "saved": "E don save, date na {{date, day}}",
  "type": "Type",
  "types": {
    "income": "Income",
    "expense": "Spending",
    "capex": "Capex",
    "disposal": "Disposal"
  },
  "typeHints": {
    "capex": "You buy something wey go last, like motor, machine or building.",
    "disposal": "You sell something wey dey your asset register."
  },
  "amount": "Amount",
  "amountBeforeVat": "The value before VAT. If VAT dey inside your figure, talk am for down.",
  "amountWithVat": "The total, with the VAT inside.",
  "amountIsCash": "The cash wey dey the bank statement. Na from am we dey work out the value, VAT and WHT.",
  "category": "Category",
  "shelves": {
    "income": {
      "usual": "Wetin you earn",
      "special": "E get special rule",
      "cashOnly": "Only cash, no be income"
    },
    "expense": {
      "usual": "Cost of running business",
      "special": "E get special rule",
      "cashOnly": "Only cash, no be cost"
    }
  },
  "counterparty": "Customer or supplier",
  "counterpartyIn": "The customer, or anybody wey dey pay you.",
  "counterpartyOut": "The supplier, or anybody wey you dey pay.",
  "nobody": "No name",
  "description": "Wetin e be",
  "date": "Date",
  "dateHint": "The date wey dey the invoice or receipt.",
  "yearMissing": "This date dey inside {{year}}, and these books never get that year.",
  "addYear": "Add {{year}}",
  "paid": "E don pay",
  "paidHint": "Off am if the money never move.",
  "unpaidHint": "E go count for profit and VAT now, and e go wait under Never pay until you mark say e don pay.",
  "paidOn": "Day wey e pay",
  "paidOnHint": "Leave am empty if na the same day.",
  "stockItem": "Which stock",
  "generalStock": "General stock",
  "netPay": {
    "text": "Payroll for {{month, month}} don lock, so the cost dey the books already. If na that month pay be this, record am as take-home pay, or e go count two times.",
    "use": "Use take-home pay instead"
  },
  "taxPeriod": {
    "month": "Month wey e pay for",
    "year": "Year wey e pay for",
    "hint": "The Tax tab go comot this payment from wetin you owe for that period.",
    "none": "No be any period for these books"
  },
  "workedOut": "We work am out at {{rate, percent}}. Type your own make e match the invoice.",
  "typedOver": "Na your own figure. Clear am make e go back to {{rate, percent}}.",
  "more": "More details",
  "moreSummary": "Invoice number and special tax matter",
  "invoiceNumber": "Invoice number",
  "deductible": "E fit reduce tax",
  "deductibleHint": "Off am if na private cost or cost wey law no allow. E go add back to profit, and you no go claim the VAT.",
  "deductibleAssetHint": "Off am if na private asset. E no go get allowance, and you no go claim the VAT.",
  "figures": {
    "title": "Wetin go save",
    "value": "Value",
    "vat": "VAT",
    "wht": "WHT",
    "cashIn": "Cash enter",
    "cashOut": "Cash comot",
    "toCollect": "To collect",
    "toPay": "To pay"
  },
  "vat": {
    "status": "VAT",
    "statuses": {
      "standard": "Standard",
      "zero": "Zero rate",
      "exempt": "Exempt",
      "none": "No VAT"
    },
    "hints": {
      "standard": "VAT na {{rate, percent}}, like most goods and services.",
      "zero": "VAT na 0%, like basic food, medicine, books and export.",
      "exempt": "Law exempt am, like rent, land, building and interest.",
      "none": "VAT no concern am, or the person no dey charge VAT."
    },
    "included": "VAT dey inside the amount",
    "amount": "VAT amount",
    "purchaseUnregistered": "You no register for VAT on this date, so you no fit claim this VAT. E join the cost.",
    "saleUnregistered": "You no register for VAT on this date, but this sale carry VAT. Choose No VAT if you no charge am.",
    "notCharged": "VAT suppose dey but dem no charge am",
    "notChargedHint": "The Act no go allow the cost, or the asset allowance.",
    "use": "Wetin you buy am for",
    "uses": {
      "shared": "The whole business",
      "taxable": "Only sales wey get VAT",
      "exempt": "Only exempt sales"
    },
    "useHints": {
      "shared": "If you get exempt sales too, na only part of this VAT you go claim.",
      "taxable": "You go claim all this VAT.",
      "exempt": "You no go claim any of this VAT."
    },
    "withheld": "The customer hold the VAT",
    "withheldHint": "Government and some big buyers dey pay am straight to tax office, so you no go pay am."
  },
  "wht": {
    "title": "Withholding tax (WHT)",
    "summary": {
      "in": "If the customer hold tax from this payment",
      "out": "If you hold tax from this payment"
    },
    "applied": {
      "in": "Customer hold {{amount, naira}}",
      "out": "You hold {{amount, naira}} wey you go remit"
    },
    "kind": "Which kind payment",
    "kindHint": "Choose one make you see the rate, or type the rate by yourself.",
    "payees": {
      "company": "company wey dey Nigeria",
      "foreignCompany": "company wey dey abroad",
      "individual": "person wey dey Nigeria",
      "foreignIndividual": "person wey dey abroad"
    },
    "suggested": "Rate wey we suggest for {{payee}}: {{rate, percent}}. You fit change am.",
    "noRate": "The Regulations no give any rate for this payment to {{payee}}.",
    "doubled": "Na double the normal rate, because we no get tax ID for {{name}}.",
    "wouldDouble": "E go double if the person wey collect no get tax ID.",
    "kindUnknown": "We take {{name}} as company until you talk another thing.",
    "editParty": "Edit their details",
    "rate": "WHT rate",
    "amount": "WHT amount",
    "authority": "Who you go remit am give",
    "authorityHint": "WHT on person wey dey Nigeria dey go their state. The rest dey go Nigeria Revenue Service.",
    "authorities": {
      "federal": "Federal",
      "state": "State"
    },
    "noteReceived": "The credit note don come",
    "noteHint": "You need am to use this WHT reduce your income tax.",
    "individuals": "Individual no need to hold WHT. You fit still record am if you hold am.",
    "smallPayer": "Small company no need to hold WHT if the supplier get correct tax ID and wetin you buy from dem that month no pass {{limit, naira}}.",
    "withinLimit": "With this one, {{month, month}} reach {{total, naira}}, so e never pass.",
    "overLimit": "With this one, {{month, month}} reach {{total, naira}}, so e don pass."
  },
  "capex": {
    "addToRegister": "Add am to register",
    "onHint": "The asset form go open after you save.",
    "offHint": "Wetin no dey the asset register no go get capital allowance.",
    "assetClass": "Asset class",
    "allowance": "{{rate, percent}} allowance every year",
    "noAllowance": "No allowance",
    "linked": "E dey the asset register. The cost and date dey follow this transaction."
  },
  "disposal": {
    "title": "The gain",
    "asset": "Asset wey you sell",
    "bought": "You buy am {{cost, naira}} on {{date, day}}",
    "noAssets": "No asset dey the register to sell. Add the asset first.",
    "addAsset": "Add asset",
    "sellingCosts": "Wetin e cost to sell",
    "sellingCostsHint": "Agent and lawyer fees. Dem reduce the gain and the cash, so no enter dem again as spending.",
    "relief": "Exemption",
    "noRelief": "I no claim any",
    "sharesTested": "Nigerian shares dey exempt anyhow if twelve months sales no reach {{shareProceedsLimit, naira}} and the gain no pass {{shareGainsLimit, naira}}. Na your records go decide.",
    "reinvested": "Amount wey you invest again"
  },
  "reliefs": {
    "taxable": "Tax dey, no matter the amount",
    "reinvested": "I use am buy Nigerian shares again",
    "home": "My own house",
    "movables": "My personal things",
    "vehicle": "Private or non-profit motor",
    "compensation": "Compensation for injury or because work end",
    "gift": "Na gift",
    "charity": "Charity property"
  },
  "reliefHints": {
    "taxable": "For shares wey the limits no cover, like foreign company own.",
    "reinvested": "For the same year. Na only the part wey you no invest again go pay tax.",
    "home": "House and land wey no pass one acre, only once for life.",
    "movables": "As long as wetin you sell for the year no pass {{movablesLimit, naira}}.",
    "vehicle": "You never use am do business. One person no fit pass {{vehiclesEachYear}} for one year.",
    "compensation": "The first {{compensationLimit, naira}} no get tax.",
    "gift": "You dash am out, you no sell am.",
    "charity": "No be trading asset, and the gain dey go for the charity work."
  },
  "locked": {
    "asset": "Asset",
    "seeYears": "See the years",
    "markUnpaid": "Mark say e never pay",
    "changePayment": "Change the day wey e pay"
  },
  "faults": {
    "gone": "This transaction no dey the books again.",
    "noValue": "No value fit give this cash with that VAT and WHT. Check the two."
  }
};
