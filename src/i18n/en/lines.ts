export const lines = {
  profit: {
    income: {
      label: '{{name}}',
      how: 'The year’s entries in this category, before VAT, by invoice date. A refund counts against them.',
    },
    turnover: {
      label: 'Turnover',
      how: 'All that the business earned in the year, before VAT and after refunds. Loans, owners’ capital and asset sales are not turnover.',
    },
    cogs: {
      label: 'Cost of goods sold',
      how: 'Opening stock, plus purchases, less closing stock. Stock becomes a cost only when it is sold.',
    },
    cost: {
      label: '{{name}}',
      how: 'The year’s entries in this category, by invoice date. VAT that cannot be claimed is part of the cost.',
    },
    unclaimedVat: {
      label: 'Input VAT not claimed',
      how: 'The share of input VAT that belongs to exempt sales. It cannot be claimed back, so it is a cost.',
    },
    otherCosts: {
      label: 'Other costs',
      how: 'Every running cost apart from stock and payroll. Drawings, loan repayments and tax paid over are not costs.',
    },
    payroll: {
      label: 'Payroll',
      how: 'Gross pay and the employer’s own contributions, as each locked run posted them.',
    },
    accounting: {
      label: 'Accounting profit',
      how: 'Turnover less all costs, before any tax adjustment. Buying and selling assets stays out of it.',
    },
    disallowed: {
      label: '{{name}}: not deductible',
      how: 'Fines, depreciation and entries marked as not deductible do not reduce tax, so they are added back.',
    },
    vatNotCharged: {
      label: 'Costs on which VAT was due but not charged',
      how: 'The Act disallows a cost when the supplier should have charged VAT and did not.',
    },
    donations: {
      label: 'Donations made',
      how: 'The year’s donations, apart from those marked as not deductible.',
    },
    excessDonations: {
      label: 'Donations above the limit',
      how: 'Donations are allowed up to {{rate, percent}} of accounting profit, and not at all in a loss. The rest is added back.',
    },
    personalDonations: {
      label: 'Donations',
      how: 'Only a company may deduct donations, so an individual’s are all added back.',
    },
    allowedCosts: {
      label: 'Costs otherwise allowed',
      how: 'All costs, less those that are added back anyway.',
    },
    exemptCosts: {
      label: 'Costs of exempt income',
      how: 'Exempt income takes its share of the costs with it: allowed costs × exempt income ÷ turnover without dividends.',
    },
    ownAddBack: {
      label: '{{name}}',
      how: 'An add-back entered for this year. It changes adjusted profit, never accounting profit.',
    },
    ownDeduction: {
      label: '{{name}}',
      how: 'A deduction entered for this year. It changes adjusted profit, never accounting profit.',
    },
    addBacks: {
      label: 'Add-backs',
      how: 'Costs in the accounts that the Act does not allow against tax.',
    },
    dividends: {
      label: 'Dividends',
      how: 'Nigerian dividends bear no tax beyond the WHT already taken from them.',
    },
    shareBase: {
      label: 'Turnover without dividends',
      how: 'The whole of which exempt income is a share.',
    },
    exemptCategory: {
      label: '{{name}}',
      how: 'A sector rule exempts this category. In this year it covers entries to the end of {{to, month}}.',
    },
    sectorIncome: {
      label: 'Income under a sector rule',
      how: 'Income in the categories that the rules exempt for this kind of business.',
    },
    sectorExempt: {
      label: 'Sector-exempt income',
      how: 'Income under a sector rule, up to turnover without dividends. Refunds come off other turnover first.',
    },
    exemptIncome: {
      label: 'Exempt income',
      how: 'Income that is in the accounts but is not taxed.',
    },
    adjusted: {
      label: 'Adjusted profit',
      how: 'Accounting profit, plus add-backs, less exempt income and deductions of your own. The Act calls it assessable profit.',
    },
  },
  stock: {
    opening: {
      label: 'Opening stock',
      how: 'The value of all stock at the start of the year.',
    },
    purchases: {
      label: 'Stock purchases',
      how: 'All stock bought in the year, with any VAT that cannot be claimed.',
    },
    closing: {
      label: 'Closing stock',
      how: 'The value of all stock at the end of the year.',
    },
    itemOpening: {
      label: '{{name}}: opening',
      how: 'Last year’s closing stock or, in the first year, the value when the books began.',
    },
    itemPurchases: {
      label: '{{name}}: purchases',
      how: 'The year’s stock entries for this item. Stock bought with no item counts as general stock.',
    },
    itemClosing: {
      label: '{{name}}: closing',
      how: 'The value entered from the year-end count.',
    },
    itemUncounted: {
      label: '{{name}}: closing (provisional)',
      how: 'This item has not been counted, so its closing value is taken to equal its opening value.',
    },
    itemCogs: {
      label: '{{name}}: cost of goods sold',
      how: 'Opening stock, plus purchases, less closing stock.',
    },
  },
  asset: {
    cost: {
      label: '{{name}}: cost',
      how: 'What the asset cost, without VAT that was claimed back.',
    },
    openingWdv: {
      label: '{{name}}: opening written-down value',
      how: 'The cost less all allowances before this year.',
    },
    allowance: {
      label: '{{name}}: allowance',
      how: '{{rate, percent}} of its cost of {{cost, naira}}, and no more than the value left. The year of purchase earns a full year.',
    },
    firstYear: {
      label: '{{name}}: allowance',
      how: '{{rate, percent}} of its cost of {{cost, naira}}, for {{months}} of 12 months, because the business began in this year.',
    },
    takenOn: {
      label: '{{name}}: allowance',
      how: 'It came into the books at {{wdv, naira}}, with {{claimed}} of its years claimed. That value is spread equally over the years left at {{rate, percent}} a year, or taken at once if none is left.',
    },
    noRate: {
      label: '{{name}}: no allowance',
      how: 'This class of asset, like land and shares, earns no allowance.',
    },
    disallowed: {
      label: '{{name}}: no allowance',
      how: 'It is marked as not deductible, or as bought without the VAT that was due.',
    },
    soldAllowance: {
      label: '{{name}}: no allowance (sold)',
      how: 'An asset earns nothing in the year in which it is sold.',
    },
    taxWdv: {
      label: '{{name}}: written-down value',
      how: 'The value at the start of the year, less the year’s allowance.',
    },
    soldWdv: {
      label: '{{name}}: written-down value (sold)',
      how: 'A sold asset has no value left. Its opening value is the tax cost in its gain.',
    },
  },
  gain: {
    proceeds: {
      label: 'Proceeds',
      how: 'The price of {{name}}, sold on {{date, day}}, before VAT.',
    },
    sellingCosts: {
      label: 'Selling costs',
      how: 'Fees and other costs of making the sale.',
    },
    gain: {
      label: 'Gain or loss',
      how: 'Proceeds, less selling costs, less the tax cost: the written-down value at the start of the year, or the cost if bought in it.',
    },
    taxed: {
      label: '{{name}}: gain or loss that counts',
      how: 'The gain or loss on the sale of {{date, day}}, less any exempt part. An exempt sale gives neither a gain nor a loss.',
    },
  },
  exemption: {
    none: {
      label: 'Exempt part',
      how: 'No exemption applies to this sale. One can be chosen on its ledger entry.',
    },
    shares: {
      label: 'Exempt: small share sales',
      how: 'From {{from, month}} to {{to, month}}, share proceeds were {{proceeds, naira}}, under {{shareProceedsLimit, naira}}, and net gains were {{gains, naira}}, within {{shareGainsLimit, naira}}.',
    },
    sharesOver: {
      label: 'Not exempt: share sales over the limit',
      how: 'From {{from, month}} to {{to, month}}, share proceeds were {{proceeds, naira}} and net gains {{gains, naira}}. The exemption needs proceeds under {{shareProceedsLimit, naira}} and gains of at most {{shareGainsLimit, naira}}.',
    },
    reinvested: {
      label: 'Exempt: proceeds reinvested',
      how: '{{reinvested, naira}} of the {{proceeds, naira}} went back into Nigerian shares, so the same share of the gain is exempt.',
    },
    home: {
      label: 'Exempt: own home',
      how: 'An individual’s own house, with up to an acre, is exempt once in a lifetime.',
    },
    homeRefused: {
      label: 'Not exempt as a home',
      how: 'Only an individual has this exemption, and only once.',
    },
    movables: {
      label: 'Exempt: personal belongings',
      how: 'The year’s sales of personal belongings came to {{proceeds, naira}}, within {{limit, naira}}.',
    },
    movablesRefused: {
      label: 'Not exempt as personal belongings',
      how: 'Only an individual has this exemption, for sales of up to {{limit, naira}} in the year. These came to {{proceeds, naira}}.',
    },
    vehicle: {
      label: 'Exempt: private vehicle',
      how: 'A vehicle used only privately or for no profit is exempt. An individual may claim {{most}} a year.',
    },
    vehicleRefused: {
      label: 'Not exempt as a private vehicle',
      how: 'An individual may claim only {{most}} a year, and earlier sales used them.',
    },
    compensation: {
      label: 'Exempt: compensation',
      how: 'The first {{limit, naira}} of compensation for injury or loss of office is exempt.',
    },
    gift: {
      label: 'Exempt: gift',
      how: 'A gift gives no chargeable gain.',
    },
    charity: {
      label: 'Exempt: charity property',
      how: 'A charity’s property is exempt when it is no trading asset and the gain goes to its purposes.',
    },
    charityRefused: {
      label: 'Not exempt as charity property',
      how: 'Only an NGO has this exemption.',
    },
  },
  cgt: {
    shareProceeds: {
      label: 'Share proceeds, twelve months',
      how: 'All sales of shares in Nigerian companies from {{from, month}} to {{to, month}}.',
    },
    shareGains: {
      label: 'Net share gains, twelve months',
      how: 'Gains less losses on shares in Nigerian companies from {{from, month}} to {{to, month}}.',
    },
    netGains: {
      label: 'Gains less losses',
      how: 'The year’s gains on disposals, less its losses on disposals.',
    },
    lossBroughtForward: {
      label: 'Capital losses brought forward',
      how: 'Losses on earlier disposals that have not been used yet.',
    },
    lossArising: {
      label: 'Capital loss of this year',
      how: 'The amount by which this year’s losses on disposals pass its gains.',
    },
    lossAgainstGains: {
      label: 'Earlier capital losses used',
      how: 'Capital losses brought forward, up to this year’s net gains.',
    },
    lossAgainstIncome: {
      label: 'Capital loss set against income',
      how: 'An individual sets this year’s net capital loss against the income that remains. That part does not carry forward.',
    },
    lossUsed: {
      label: 'Capital losses used',
      how: 'Capital losses that reduced this year’s tax.',
    },
    lossCarried: {
      label: 'Capital losses carried forward',
      how: 'These wait, with no time limit, for later gains.',
    },
    chargeableGains: {
      label: 'Chargeable gains',
      how: 'The year’s net gains after earlier capital losses, and never below nil. They join the income that is taxed.',
    },
    taxWithout: {
      label: 'Income tax without the gains',
      how: 'The same computation, run again with no chargeable gains.',
    },
    tax: {
      label: 'Tax on the gains',
      how: 'Income tax with the gains, less income tax without them. It is already inside CIT or PIT, and is not paid on top.',
    },
  },
  relief: {
    lossBroughtForward: {
      label: 'Losses brought forward',
      how: 'Business losses of earlier years that have not been used yet.',
    },
    lossArising: {
      label: 'Loss of this year',
      how: 'A negative adjusted profit is not taxed. It joins the losses.',
    },
    lossAgainstProfit: {
      label: 'Earlier losses against profit',
      how: 'Losses brought forward, up to this year’s adjusted profit.',
    },
    lossAgainstIncome: {
      label: 'This year’s loss against other income',
      how: 'An individual sets a business loss against the same year’s other income.',
    },
    lossUsed: {
      label: 'Loss relief',
      how: 'Losses that reduce this year’s income. They are used before capital allowances.',
    },
    lossCarried: {
      label: 'Losses carried forward',
      how: 'These wait, with no time limit, for later business profit.',
    },
    allowanceBroughtForward: {
      label: 'Allowances brought forward',
      how: 'Allowances of earlier years that profit was too small to use.',
    },
    allowanceOnAssets: {
      label: 'Allowances on the register’s assets',
      how: 'Each asset’s allowance for this year.',
    },
    allowanceExempt: {
      label: 'Share that belongs to exempt income',
      how: 'Once exempt income reaches {{rate, percent}} of turnover, allowances are cut by the same share. Written-down values still fall in full.',
    },
    allowanceForYear: {
      label: 'Allowances of this year',
      how: 'The assets’ allowances, less any share that belongs to exempt income.',
    },
    allowanceAvailable: {
      label: 'Allowances available',
      how: 'Those brought forward and this year’s.',
    },
    remainder: {
      label: 'Income before allowances',
      how: 'What is left to tax after losses, and before capital allowances.',
    },
    allowanceUsed: {
      label: 'Capital allowances',
      how: 'The allowances available, up to the income left after losses. They cannot make a loss.',
    },
    allowanceCarried: {
      label: 'Allowances carried forward',
      how: 'Unused allowances wait, with no time limit, as a balance of their own.',
    },
  },
  size: {
    estimate: {
      label: 'Your turnover estimate',
      how: 'The figure entered for this year, or else the one in the profile.',
    },
    enteredAssets: {
      label: 'Your fixed-asset total',
      how: 'The figure entered for this year, or else the one in the profile.',
    },
    register: {
      label: 'Fixed assets in the register',
      how: 'The written-down values at the year end, shares aside.',
    },
    turnover: {
      label: 'Turnover tested',
      how: 'The higher of your estimate and the ledger’s turnover.',
    },
    fixedAssets: {
      label: 'Fixed assets tested',
      how: 'The higher of your total and the register’s value.',
    },
  },
  cit: {
    taxableProfit: {
      label: 'Taxable profit',
      how: 'Adjusted profit, less losses, plus chargeable gains, less capital allowances.',
    },
    tax: {
      label: 'Company income tax',
      how: '{{rate, percent}} of taxable profit, because the company is not small this year.',
    },
    sectorTax: {
      label: 'Company income tax',
      how: '{{rate, percent}} of taxable profit: the rate that your rules set for this sector.',
    },
    smallTax: {
      label: 'Company income tax',
      how: 'A small company pays 0%. Its turnover is at most {{turnoverLimit, naira}} and its fixed assets at most {{assetsLimit, naira}}. It must still file.',
    },
    levy: {
      label: 'Development levy',
      how: '{{rate, percent}} of adjusted profit, before losses and allowances.',
    },
    smallLevy: {
      label: 'Development levy',
      how: 'A small company pays no levy.',
    },
    payable: {
      label: 'CIT and levy payable',
      how: 'The tax, less WHT credit, plus the levy. Payments already made are shown with what is due.',
    },
    netIncome: {
      label: 'Profit for the rate test',
      how: 'Accounting profit without dividends.',
    },
    taxes: {
      label: 'CIT and levy',
      how: 'The taxes that count towards the effective rate, before WHT credit.',
    },
    etrShortfall: {
      label: 'Shortfall from the floor',
      how: '{{rate, percent}} of that profit, less the taxes. It is a warning, and is not added to what is payable.',
    },
  },
  pit: {
    salary: {
      label: 'Salary from a job',
      how: 'The year’s gross pay from employment, as you entered it.',
    },
    exemptSalary: {
      label: 'Salary within the minimum wage',
      how: 'A salary of no more than twelve months at {{wage, naira}} is exempt. One kobo more, and all of it counts.',
    },
    otherIncome: {
      label: 'Other income',
      how: 'Taxable income from outside the business and your job, as you entered it.',
    },
    totalIncome: {
      label: 'Total income',
      how: 'All income after losses and capital allowances.',
    },
    pension: {
      label: 'Pension contributions',
      how: 'Your own contributions, as you entered them.',
    },
    nhf: {
      label: 'Housing fund (NHF)',
      how: 'Your own contributions, as you entered them.',
    },
    nhis: {
      label: 'Health insurance (NHIS)',
      how: 'Your own contributions, as you entered them.',
    },
    homeLoanInterest: {
      label: 'Home-loan interest',
      how: 'Interest on a loan to develop the home that you live in.',
    },
    lifePremium: {
      label: 'Life assurance premium',
      how: 'The premium paid in the year before, on your own life or your spouse’s.',
    },
    annualRent: {
      label: 'Rent paid',
      how: 'The rent of your own home for this year.',
    },
    rentRelief: {
      label: 'Rent relief',
      how: '{{rate, percent}} of the rent paid, up to {{cap, naira}}.',
    },
    deductions: {
      label: 'Deductions and reliefs',
      how: 'What the Act lets a person take off income. Keep the evidence for each.',
    },
    chargeableIncome: {
      label: 'Chargeable income',
      how: 'Total income less deductions, and never below nil.',
    },
    firstBand: {
      label: '{{rate, percent}} on the first {{width, naira}}',
      how: '{{income, naira}} of chargeable income falls in this band, and is taxed at {{rate, percent}}.',
    },
    band: {
      label: '{{rate, percent}} on the next {{width, naira}}',
      how: '{{income, naira}} of chargeable income falls in this band. Only that part is taxed at {{rate, percent}}.',
    },
    topBand: {
      label: '{{rate, percent}} on the rest',
      how: '{{income, naira}} of chargeable income lies above the other bands. Only that part is taxed at {{rate, percent}}.',
    },
    tax: {
      label: 'Personal income tax',
      how: 'The tax of each band, added up.',
    },
    payePaid: {
      label: 'PAYE deducted from your salary',
      how: 'What your employer deducted in the year, as you entered it.',
    },
    payeUsed: {
      label: 'PAYE already paid',
      how: 'PAYE deducted from your salary, up to the year’s tax.',
    },
    payeOverpaid: {
      label: 'PAYE you may claim back',
      how: 'More was deducted than the year’s tax. Claim it from your state’s revenue service.',
    },
    afterPaye: {
      label: 'Tax after PAYE',
      how: 'The year’s tax, less PAYE already paid.',
    },
    payable: {
      label: 'PIT payable',
      how: 'The tax, less PAYE and WHT credit. Payments already made are shown with what is due.',
    },
  },
  paye: {
    share: {
      label: '{{state}}, {{month, month}}',
      how: 'The PAYE on this run’s slips for staff who live in {{state}}.',
    },
    shareNoState: {
      label: 'No state given, {{month, month}}',
      how: 'The PAYE on this run’s slips for staff who have no state of residence on the roster.',
    },
    month: {
      label: '{{month, month}}',
      how: 'The PAYE deducted in this month’s locked run, owed to each employee’s state of residence.',
    },
    state: {
      label: '{{state}}',
      how: 'The year’s PAYE for staff who live in {{state}}.',
    },
    noState: {
      label: 'No state given',
      how: 'The year’s PAYE for staff who have no state of residence. Add each one’s state on the roster, and their PAYE moves to it.',
    },
    year: {
      label: 'PAYE deducted from staff',
      how: 'All PAYE in the year’s locked runs. A draft run is not counted.',
    },
    pension: {
      label: 'Pension, {{month, month}}',
      how: 'The employees’ and the employer’s contributions in this run.',
    },
    nhf: {
      label: 'NHF, {{month, month}}',
      how: 'The employees’ housing fund contributions in this run.',
    },
    nhis: {
      label: 'NHIS, {{month, month}}',
      how: 'The health insurance contributions in this run.',
    },
  },
  vat: {
    standard: {
      label: 'Standard-rated sales',
      how: 'Sales that bear VAT, before VAT and after refunds. A sale falls in the month of its invoice or its payment, whichever is earlier.',
    },
    zero: {
      label: 'Zero-rated sales',
      how: 'Sales taxed at 0%. Input VAT on them can be claimed.',
    },
    exempt: {
      label: 'Exempt sales',
      how: 'Sales that bear no VAT. Input VAT on them cannot be claimed.',
    },
    outside: {
      label: 'Income outside VAT',
      how: 'Income that is no supply, or was earned while not registered. It plays no part in the return.',
    },
    assetSales: {
      label: 'Assets sold',
      how: 'Disposals before VAT. Their VAT is output VAT, but they are not turnover.',
    },
    output: {
      label: 'Output VAT',
      how: 'The VAT charged on sales and disposals in {{month, month}}, less the VAT on refunds.',
    },
    withheld: {
      label: 'VAT withheld by customers',
      how: 'These customers pay the VAT to the revenue service themselves, so you do not pay it again.',
    },
    goods: {
      label: 'VAT on goods',
      how: 'VAT paid on stock and other goods, less refunds.',
    },
    services: {
      label: 'VAT on services',
      how: 'VAT paid on services, less refunds.',
    },
    assets: {
      label: 'VAT on assets',
      how: 'VAT paid on capital spending.',
    },
    claimable: {
      label: 'VAT on purchases',
      how: 'VAT on deductible purchases made while registered.',
    },
    forTaxable: {
      label: 'Wholly for taxable sales',
      how: 'VAT on purchases marked as wholly for taxable sales. It is claimed in full.',
    },
    forExempt: {
      label: 'Of which wholly for exempt sales',
      how: 'VAT on purchases marked as wholly for exempt sales. None of it is claimed.',
    },
    shared: {
      label: 'VAT on shared purchases',
      how: 'VAT on purchases that serve all of the business’s sales.',
    },
    taxableSales: {
      label: 'Taxable sales, twelve months',
      how: 'Standard and zero-rated sales from {{from, month}} to {{to, month}}, after refunds.',
    },
    exemptSales: {
      label: 'Exempt sales, twelve months',
      how: 'Exempt sales from {{from, month}} to {{to, month}}, after refunds and without dividends.',
    },
    apportioned: {
      label: 'Claimed on shared purchases',
      how: 'Shared VAT × taxable sales ÷ (taxable + exempt sales), over the last twelve months. With no exempt sales, all of it.',
    },
    unclaimed: {
      label: 'Share for exempt sales, {{month, month}}',
      how: 'VAT on purchases that cannot be claimed, because it served exempt sales. It becomes a cost.',
    },
    input: {
      label: 'Input VAT',
      how: 'The VAT on purchases that can be claimed for {{month, month}}.',
    },
    creditBroughtForward: {
      label: 'Credit brought forward',
      how: 'Input VAT of earlier months that has not been used yet.',
    },
    oldLawCredit: {
      label: 'Credit brought forward',
      how: 'A credit from before 2026 arose under the old law, and is not carried into the new.',
    },
    net: {
      label: 'Net VAT',
      how: 'Output VAT, less VAT withheld, input VAT and the credit brought forward.',
    },
    payable: {
      label: 'VAT payable, {{month, month}}',
      how: 'Net VAT when it is above nil. A return is due even when nothing is payable.',
    },
    creditCarried: {
      label: 'Credit carried forward',
      how: 'Net VAT below nil is a credit, which reduces later months’ VAT.',
    },
    yearOutput: {
      label: 'Output VAT for the year',
      how: 'Each month’s output VAT, added up.',
    },
    yearInput: {
      label: 'Input VAT for the year',
      how: 'Each month’s input VAT, added up.',
    },
    yearPayable: {
      label: 'VAT payable for the year',
      how: 'Each month’s VAT payable, added up, before any payment made.',
    },
  },
  wht: {
    suffered: {
      label: 'WHT suffered',
      how: 'WHT that customers took from what they paid you, by date of payment. It is a credit against income tax.',
    },
    final: {
      label: 'Final WHT on dividends',
      how: 'WHT on dividends is the final tax on them, so it gives no credit.',
    },
    federal: {
      label: 'Owed to the federal service (NRS)',
      how: 'WHT that you took from payments to companies and non-residents, by date of payment.',
    },
    state: {
      label: 'Owed to states',
      how: 'WHT that you took from payments to resident individuals, by date of payment.',
    },
    deducted: {
      label: 'WHT deducted',
      how: 'WHT that you took from suppliers and must pay over. It is never netted against WHT suffered.',
    },
    broughtForward: {
      label: 'WHT credit brought forward',
      how: 'WHT suffered in earlier years that has not been used yet.',
    },
    used: {
      label: 'WHT credit used',
      how: 'The credit available, up to the income tax that is left to pay. It does not pay the levy.',
    },
    carried: {
      label: 'WHT credit carried forward',
      how: 'Unused credit waits for later tax, or can be claimed back within six years.',
    },
  },
  cash: {
    opening: {
      label: 'Opening cash',
      how: 'Last year’s closing cash or, in the first year, the opening balance.',
    },
    in: {
      label: 'Cash in',
      how: 'Money received in the year, by date of payment, with VAT and after WHT.',
    },
    out: {
      label: 'Cash out',
      how: 'Money paid in the year, by date of payment, with VAT and after WHT.',
    },
    closing: {
      label: 'Closing cash',
      how: 'Opening cash, plus cash in, less cash out.',
    },
  },
  generalStock: 'General stock',
  sections: {
    profit: 'Profit and loss',
    adjusted: 'Adjusted profit',
    taxable: 'Taxable profit',
    tax: 'Tax to pay',
    size: 'Small-company test',
    etr: 'Effective tax rate',
    income: 'Chargeable income',
    bands: 'Band by band',
    disposal: '{{name}}',
    gains: 'The year’s gains',
    gainsTax: 'Tax on the gains',
    sales: 'Sales',
    inputVat: 'Input VAT',
    netVat: 'VAT to pay',
    payeByMonth: 'PAYE by month',
    payeByState: 'PAYE by state',
    losses: 'Losses',
    allowances: 'Capital allowances',
    capitalLosses: 'Capital losses',
    whtCredit: 'WHT credit',
  },
  notes: {
    beganUnderOldLaw:
      'This year began before 2026, and is worked out under the first rule set of the new Act. Its months before January 2026 are old law: not for filing.',
    openingMissing:
      'No opening balances are entered, so earlier losses, allowances and credits count as nil.',
    uncategorised_one: '{{count}} entry, of {{amount, naira}}, has no category and is in no tax yet.',
    uncategorised_other:
      '{{count}} entries, totalling {{amount, naira}}, have no category and are in no tax yet.',
    stockUncounted_one: '{{count}} stock item has no year-end count, so profit is provisional.',
    stockUncounted_other: '{{count}} stock items have no year-end count, so profit is provisional.',
    startDateMissing:
      'The sector’s exemption runs from the date business began. That date is missing, so no exemption is given.',
    personalMissing:
      'Your own salary, rent and contributions for this year are not entered, so they count as nil.',
    capexNotRegistered_one: '{{count}} capex entry is not in the asset register, so it earns no allowance.',
    capexNotRegistered_other:
      '{{count}} capex entries are not in the asset register, so they earn no allowance.',
    estimateDecides:
      'Only your turnover estimate of {{estimate, naira}} makes the company not small. The ledger shows {{ledger, naira}}, on which it would pay no CIT or levy.',
    otherPrint:
      'Two official prints of the Act disagree. The Gazette’s limits a small company to turnover of {{limit, naira}} and leaves out professional firms. Under it, CIT and levy would be {{amount, naira}}. Ask the revenue service which it applies.',
    etrShortfall:
      'The effective rate is {{rate, percent}}, below the {{floor, percent}} floor by {{amount, naira}}. This is not included in the amount payable.',
    vatOutgrown:
      'The business has outgrown the small-business exemption and should register for VAT. Turnover is {{turnover, naira}} (limit {{smallTurnover, naira}}) and fixed assets are {{assets, naira}} (limit {{smallAssets, naira}}).',
    vatProfessional:
      'A professional-services firm never has the small-business exemption, and should register for VAT whatever its size.',
    stateMissing:
      '{{amount, naira}} of PAYE is for staff with no state of residence. Add their states on the roster.',
  },
};
