import type { lines as english } from '../en/lines';

export const lines: typeof english = {
  profit: {
    income: {
      label: '{{name}}',
      how: 'Di year entries for dis category, before VAT, by invoice date. Refund dey reduce am.',
    },
    turnover: {
      label: 'Turnover',
      how: 'Everything wey di business earn for di year, before VAT and after refund. Loan, owner capital and asset wey you sell no be turnover.',
    },
    cogs: {
      label: 'Cost of goods wey you sell',
      how: 'Opening stock, plus wetin you buy, minus closing stock. Na when stock sell e go turn cost.',
    },
    cost: {
      label: '{{name}}',
      how: 'Di year entries for dis category, by invoice date. VAT wey you no fit claim join di cost.',
    },
    unclaimedVat: {
      label: 'Input VAT wey you no claim',
      how: 'Di part of input VAT wey belong to exempt sales. You no fit claim am, so na cost.',
    },
    otherCosts: {
      label: 'Other cost',
      how: 'All running cost apart from stock and payroll. Owner drawings, loan repayment and tax wey you remit no be cost.',
    },
    payroll: {
      label: 'Payroll',
      how: 'Gross pay and employer own contribution, as each payroll wey don lock post am.',
    },
    accounting: {
      label: 'Accounting profit',
      how: 'Turnover minus all cost, before any tax adjustment. Asset wey you buy or sell no dey inside.',
    },
    disallowed: {
      label: '{{name}}: you no fit deduct am',
      how: 'Fine, depreciation and entry wey you mark say e no deductible no dey reduce tax, so we add dem back.',
    },
    vatNotCharged: {
      label: 'Cost wey suppose get VAT but dem no charge am',
      how: 'Di Act no allow cost if supplier suppose charge VAT but e no charge am.',
    },
    donations: {
      label: 'Donation wey you give',
      how: 'Di year donations, apart from di ones wey you mark say dem no deductible.',
    },
    excessDonations: {
      label: 'Donation wey pass limit',
      how: 'Law allow donation reach {{rate, percent}} of accounting profit, and nothing if na loss. We add di rest back.',
    },
    personalDonations: {
      label: 'Donation',
      how: 'Na only company fit deduct donation, so we add all your own back.',
    },
    allowedCosts: {
      label: 'Cost wey for dey allowed',
      how: 'All cost, minus di ones wey we don already add back.',
    },
    exemptCosts: {
      label: 'Cost of exempt income',
      how: 'Exempt income dey carry im own share of cost: allowed cost × exempt income ÷ turnover without dividends.',
    },
    ownAddBack: {
      label: '{{name}}',
      how: 'Add-back wey you enter for dis year. E dey change adjusted profit, e no dey touch accounting profit.',
    },
    ownDeduction: {
      label: '{{name}}',
      how: 'Deduction wey you enter for dis year. E dey change adjusted profit, e no dey touch accounting profit.',
    },
    addBacks: {
      label: 'Add-backs',
      how: 'Cost wey dey di accounts but di Act no allow am reduce tax.',
    },
    dividends: {
      label: 'Dividends',
      how: 'Nigerian dividend no dey pay any tax pass di WHT wey dem don comot.',
    },
    shareBase: {
      label: 'Turnover without dividends',
      how: 'Di total wey exempt income be part of.',
    },
    exemptCategory: {
      label: '{{name}}',
      how: 'Sector rule exempt dis category. For dis year e cover entries reach end of {{to, month}}.',
    },
    sectorIncome: {
      label: 'Income wey sector rule cover',
      how: 'Income for di categories wey di rules exempt for dis kind business.',
    },
    sectorExempt: {
      label: 'Sector-exempt income',
      how: 'Income wey sector rule cover, but e no go pass turnover without dividends. Refund go first comot from other turnover.',
    },
    exemptIncome: {
      label: 'Exempt income',
      how: 'Income wey dey di accounts but tax no dey on top am.',
    },
    adjusted: {
      label: 'Adjusted profit',
      how: 'Accounting profit, plus add-backs, minus exempt income and your own deductions. Di Act call am assessable profit.',
    },
  },
  stock: {
    opening: {
      label: 'Opening stock',
      how: 'Di value of all stock as di year start.',
    },
    purchases: {
      label: 'Stock wey you buy',
      how: 'All stock wey you buy for di year, plus VAT wey you no fit claim.',
    },
    closing: {
      label: 'Closing stock',
      how: 'Di value of all stock as di year end.',
    },
    itemOpening: {
      label: '{{name}}: opening',
      how: 'Last year closing stock or, for di first year, di value when di books start.',
    },
    itemPurchases: {
      label: '{{name}}: wetin you buy',
      how: 'Di year stock entries for dis item. Stock wey no get item dey enter general stock.',
    },
    itemClosing: {
      label: '{{name}}: closing',
      how: 'Di value wey you enter from year-end count.',
    },
    itemUncounted: {
      label: '{{name}}: closing (never count)',
      how: 'You never count dis item, so we use di opening value as di closing value.',
    },
    itemCogs: {
      label: '{{name}}: cost of goods wey you sell',
      how: 'Opening stock, plus wetin you buy, minus closing stock.',
    },
  },
  asset: {
    cost: {
      label: '{{name}}: cost',
      how: 'Wetin di asset cost, without VAT wey you claim back.',
    },
    openingWdv: {
      label: '{{name}}: opening written-down value',
      how: 'Di cost minus all allowance before dis year.',
    },
    allowance: {
      label: '{{name}}: allowance',
      how: '{{rate, percent}} of im cost, {{cost, naira}}, but e no go pass di value wey remain. Di year wey you buy am get full allowance.',
    },
    firstYear: {
      label: '{{name}}: allowance',
      how: '{{rate, percent}} of im cost, {{cost, naira}}, for {{months}} out of 12 months, because na dis year di business start.',
    },
    takenOn: {
      label: '{{name}}: allowance',
      how: 'E enter di books at {{wdv, naira}}, and you don claim {{claimed}} of im years. We share dat value equal over di years wey remain at {{rate, percent}} per year, or take am once if no year remain.',
    },
    noRate: {
      label: '{{name}}: no allowance',
      how: 'Dis kind asset, like land and shares, no dey get allowance.',
    },
    disallowed: {
      label: '{{name}}: no allowance',
      how: 'You mark am say e no deductible, or say dem no charge di VAT wey suppose dey.',
    },
    soldAllowance: {
      label: '{{name}}: no allowance (e don sell)',
      how: 'Asset no dey get allowance for di year wey you sell am.',
    },
    taxWdv: {
      label: '{{name}}: written-down value',
      how: 'Di value as di year start, minus di year allowance.',
    },
    soldWdv: {
      label: '{{name}}: written-down value (e don sell)',
      how: 'Asset wey don sell no get value again. Im opening value na di tax cost for im gain.',
    },
  },
  gain: {
    proceeds: {
      label: 'Wetin you sell am',
      how: 'Di price of {{name}}, wey you sell for {{date, day}}, before VAT.',
    },
    sellingCosts: {
      label: 'Cost to sell am',
      how: 'Fees and other money wey you spend to sell am.',
    },
    gain: {
      label: 'Gain or loss',
      how: 'Wetin you sell am, minus cost to sell am, minus tax cost: di written-down value as di year start, or di cost if na dis year you buy am.',
    },
    taxed: {
      label: '{{name}}: gain or loss wey count',
      how: 'Di gain or loss for di sale of {{date, day}}, minus any part wey dey exempt. Exempt sale no dey give gain or loss.',
    },
  },
  exemption: {
    none: {
      label: 'Part wey dey exempt',
      how: 'No exemption cover dis sale. You fit pick one for im ledger entry.',
    },
    shares: {
      label: 'Exempt: small share sales',
      how: 'From {{from, month}} reach {{to, month}}, shares wey you sell na {{proceeds, naira}}, under {{shareProceedsLimit, naira}}, and net gain na {{gains, naira}}, wey no pass {{shareGainsLimit, naira}}.',
    },
    sharesOver: {
      label: 'E no exempt: share sales pass limit',
      how: 'From {{from, month}} reach {{to, month}}, shares wey you sell na {{proceeds, naira}} and net gain na {{gains, naira}}. Di exemption need sales under {{shareProceedsLimit, naira}} and gain wey no pass {{shareGainsLimit, naira}}.',
    },
    reinvested: {
      label: 'Exempt: money wey you invest back',
      how: '{{reinvested, naira}} out of di {{proceeds, naira}} enter Nigerian shares again, so dat same share of di gain dey exempt.',
    },
    home: {
      label: 'Exempt: your own house',
      how: 'Person own house, with land reach one acre, dey exempt one time for life.',
    },
    homeRefused: {
      label: 'E no exempt as house',
      how: 'Na only individual get dis exemption, and na only one time.',
    },
    movables: {
      label: 'Exempt: personal things',
      how: 'Personal things wey you sell for di year na {{proceeds, naira}}, e no pass {{limit, naira}}.',
    },
    movablesRefused: {
      label: 'E no exempt as personal things',
      how: 'Na only individual get dis exemption, for sales wey no pass {{limit, naira}} for di year. Dis ones reach {{proceeds, naira}}.',
    },
    vehicle: {
      label: 'Exempt: private motor',
      how: 'Motor wey na only private or no-profit use dey exempt. One person fit claim {{most}} for one year.',
    },
    vehicleRefused: {
      label: 'E no exempt as private motor',
      how: 'One person fit claim only {{most}} for one year, and earlier sales don use dem.',
    },
    compensation: {
      label: 'Exempt: compensation',
      how: 'Di first {{limit, naira}} of compensation for injury or loss of office dey exempt.',
    },
    gift: {
      label: 'Exempt: gift',
      how: 'Gift no dey give chargeable gain.',
    },
    charity: {
      label: 'Exempt: charity property',
      how: 'Charity property dey exempt if e no be trading asset and di gain go enter di charity work.',
    },
    charityRefused: {
      label: 'E no exempt as charity property',
      how: 'Na only NGO get dis exemption.',
    },
  },
  cgt: {
    shareProceeds: {
      label: 'Money from shares, twelve months',
      how: 'All di Nigerian company shares wey you sell from {{from, month}} reach {{to, month}}.',
    },
    shareGains: {
      label: 'Net gain on shares, twelve months',
      how: 'Gain minus loss on Nigerian company shares from {{from, month}} reach {{to, month}}.',
    },
    netGains: {
      label: 'Gain minus loss',
      how: 'Di year gain from wetin you sell, minus di year loss from wetin you sell.',
    },
    lossBroughtForward: {
      label: 'Capital loss from before',
      how: 'Loss from earlier sales wey you never use.',
    },
    lossArising: {
      label: 'Capital loss for dis year',
      how: 'How much dis year loss from sales take pass di gain.',
    },
    lossAgainstGains: {
      label: 'Old capital loss wey you use',
      how: 'Capital loss from before, but e no go pass dis year net gain.',
    },
    lossAgainstIncome: {
      label: 'Capital loss wey reduce income',
      how: 'Individual fit use dis year net capital loss reduce di income wey remain. Dat part no go carry forward.',
    },
    lossUsed: {
      label: 'Capital loss wey you use',
      how: 'Capital loss wey reduce dis year tax.',
    },
    lossCarried: {
      label: 'Capital loss wey go next year',
      how: 'Dem go wait for future gain, no time limit.',
    },
    chargeableGains: {
      label: 'Chargeable gains',
      how: 'Di year net gain after old capital loss, and e no go below zero. E dey join di income wey dem go tax.',
    },
    taxWithout: {
      label: 'Income tax if gain no dey',
      how: 'Di same calculation again, but without chargeable gains.',
    },
    tax: {
      label: 'Tax on di gain',
      how: 'Income tax with di gain, minus income tax without am. E don already dey inside CIT or PIT; you no go pay am separate.',
    },
  },
  relief: {
    lossBroughtForward: {
      label: 'Loss from before',
      how: 'Business loss from earlier years wey you never use.',
    },
    lossArising: {
      label: 'Loss for dis year',
      how: 'If adjusted profit dey below zero, tax no dey on am. E go join di losses.',
    },
    lossAgainstProfit: {
      label: 'Old loss wey reduce profit',
      how: 'Loss from before, but e no go pass dis year adjusted profit.',
    },
    lossAgainstIncome: {
      label: 'Dis year loss wey reduce other income',
      how: 'Individual fit use business loss reduce other income for di same year.',
    },
    lossUsed: {
      label: 'Loss relief',
      how: 'Loss wey dey reduce dis year income. Na dem we first use before capital allowance.',
    },
    lossCarried: {
      label: 'Loss wey go next year',
      how: 'Dem go wait for future business profit, no time limit.',
    },
    allowanceBroughtForward: {
      label: 'Allowance from before',
      how: 'Allowance from earlier years wey profit no reach to use.',
    },
    allowanceOnAssets: {
      label: 'Allowance on di assets for register',
      how: 'Each asset allowance for dis year.',
    },
    allowanceExempt: {
      label: 'Share wey belong to exempt income',
      how: 'Once exempt income reach {{rate, percent}} of turnover, allowance go reduce by dat same share. Written-down value still dey drop full.',
    },
    allowanceForYear: {
      label: 'Allowance for dis year',
      how: 'Di assets allowance, minus any share wey belong to exempt income.',
    },
    allowanceAvailable: {
      label: 'Allowance wey dey',
      how: 'Di ones from before plus dis year own.',
    },
    remainder: {
      label: 'Income before allowance',
      how: 'Wetin remain to tax after loss, before capital allowance.',
    },
    allowanceUsed: {
      label: 'Capital allowance',
      how: 'Di allowance wey dey, but e no go pass di income wey remain after loss. E no fit create loss.',
    },
    allowanceCarried: {
      label: 'Allowance wey go next year',
      how: 'Allowance wey you no use go wait on im own, no time limit.',
    },
  },
  size: {
    estimate: {
      label: 'Your turnover estimate',
      how: 'Di figure wey you enter for dis year, or di one for your profile.',
    },
    enteredAssets: {
      label: 'Your fixed-asset total',
      how: 'Di figure wey you enter for dis year, or di one for your profile.',
    },
    register: {
      label: 'Fixed assets for di register',
      how: 'Di written-down values as di year end, without shares.',
    },
    turnover: {
      label: 'Turnover wey we test',
      how: 'Di one wey big pass between your estimate and di ledger turnover.',
    },
    fixedAssets: {
      label: 'Fixed assets wey we test',
      how: 'Di one wey big pass between your total and di register value.',
    },
  },
  cit: {
    taxableProfit: {
      label: 'Taxable profit',
      how: 'Adjusted profit, minus loss, plus chargeable gains, minus capital allowance.',
    },
    tax: {
      label: 'Company income tax',
      how: '{{rate, percent}} of taxable profit, because di company no be small company dis year.',
    },
    sectorTax: {
      label: 'Company income tax',
      how: '{{rate, percent}} of taxable profit: di rate wey your rules set for dis sector.',
    },
    smallTax: {
      label: 'Company income tax',
      how: 'Small company dey pay 0%. Im turnover no pass {{turnoverLimit, naira}} and im fixed assets no pass {{assetsLimit, naira}}. E still must file.',
    },
    levy: {
      label: 'Development levy',
      how: '{{rate, percent}} of adjusted profit, before loss and allowance.',
    },
    smallLevy: {
      label: 'Development levy',
      how: 'Small company no dey pay levy.',
    },
    payable: {
      label: 'CIT and levy wey you go pay',
      how: 'Di tax, minus WHT credit, plus di levy. Payment wey you don make dey show for wetin dey due.',
    },
    netIncome: {
      label: 'Profit for di rate test',
      how: 'Accounting profit without dividends.',
    },
    taxes: {
      label: 'CIT and levy',
      how: 'Di taxes wey count for effective rate, before WHT credit.',
    },
    etrShortfall: {
      label: 'Wetin remain to reach di floor',
      how: '{{rate, percent}} of dat profit, minus di taxes. Na warning; we no add am to wetin you go pay.',
    },
  },
  pit: {
    salary: {
      label: 'Salary from work',
      how: 'Di year gross pay from work, as you enter am.',
    },
    exemptSalary: {
      label: 'Salary wey no pass minimum wage',
      how: 'Salary wey no pass twelve months of {{wage, naira}} dey exempt. If e pass by one kobo, all of am go count.',
    },
    otherIncome: {
      label: 'Other income',
      how: 'Taxable income wey no come from di business or your work, as you enter am.',
    },
    totalIncome: {
      label: 'Total income',
      how: 'All income after loss and capital allowance.',
    },
    pension: {
      label: 'Pension contribution',
      how: 'Your own contribution, as you enter am.',
    },
    nhf: {
      label: 'Housing fund (NHF)',
      how: 'Your own contribution, as you enter am.',
    },
    nhis: {
      label: 'Health insurance (NHIS)',
      how: 'Your own contribution, as you enter am.',
    },
    homeLoanInterest: {
      label: 'Home-loan interest',
      how: 'Interest on loan wey you take build di house wey you dey stay.',
    },
    lifePremium: {
      label: 'Life assurance premium',
      how: 'Di premium wey you pay last year, for your life or your husband or wife own.',
    },
    annualRent: {
      label: 'Rent wey you pay',
      how: 'Di rent of di house wey you dey stay for dis year.',
    },
    rentRelief: {
      label: 'Rent relief',
      how: '{{rate, percent}} of di rent wey you pay, but e no go pass {{cap, naira}}.',
    },
    deductions: {
      label: 'Deduction and relief',
      how: 'Wetin di Act allow person comot from income. Keep evidence for each one.',
    },
    chargeableIncome: {
      label: 'Chargeable income',
      how: 'Total income minus deductions, and e no go below zero.',
    },
    firstBand: {
      label: '{{rate, percent}} on di first {{width, naira}}',
      how: '{{income, naira}} of chargeable income enter dis band, and di tax na {{rate, percent}}.',
    },
    band: {
      label: '{{rate, percent}} on di next {{width, naira}}',
      how: '{{income, naira}} of chargeable income enter dis band. Na only dat part dey pay {{rate, percent}}.',
    },
    topBand: {
      label: '{{rate, percent}} on di rest',
      how: '{{income, naira}} of chargeable income pass di other bands. Na only dat part dey pay {{rate, percent}}.',
    },
    tax: {
      label: 'Personal income tax',
      how: 'Di tax for each band, join together.',
    },
    payePaid: {
      label: 'PAYE wey dem comot from your salary',
      how: 'Wetin your employer comot for di year, as you enter am.',
    },
    payeUsed: {
      label: 'PAYE wey you don pay',
      how: 'PAYE wey dem comot from your salary, but e no go pass di year tax.',
    },
    payeOverpaid: {
      label: 'PAYE wey you fit claim back',
      how: 'Wetin dem comot pass di year tax. Claim am from your state revenue service.',
    },
    afterPaye: {
      label: 'Tax after PAYE',
      how: 'Di year tax, minus PAYE wey you don pay.',
    },
    payable: {
      label: 'PIT wey you go pay',
      how: 'Di tax, minus PAYE and WHT credit. Payment wey you don make dey show for wetin dey due.',
    },
  },
  paye: {
    share: {
      label: '{{state}}, {{month, month}}',
      how: 'Di PAYE for dis payroll slips for staff wey dey live for {{state}}.',
    },
    shareNoState: {
      label: 'State no dey, {{month, month}}',
      how: 'Di PAYE for dis payroll slips for staff wey no get state of residence.',
    },
    month: {
      label: '{{month, month}}',
      how: 'Di PAYE wey you comot for dis month payroll. Na each worker state of residence get am.',
    },
    state: {
      label: '{{state}}',
      how: 'Di year PAYE for staff wey dey live for {{state}}.',
    },
    noState: {
      label: 'State no dey',
      how: 'Di year PAYE for staff wey no get state of residence. Add each person state for di staff list, and dia PAYE go move go dat state.',
    },
    year: {
      label: 'PAYE wey you comot from staff',
      how: 'All PAYE for di year payroll wey don lock. Draft no dey count.',
    },
    pension: {
      label: 'Pension, {{month, month}}',
      how: 'Workers and employer contribution for dis payroll.',
    },
    nhf: {
      label: 'NHF, {{month, month}}',
      how: 'Workers housing fund contribution for dis payroll.',
    },
    nhis: {
      label: 'NHIS, {{month, month}}',
      how: 'Health insurance contribution for dis payroll.',
    },
  },
  vat: {
    standard: {
      label: 'Standard-rated sales',
      how: 'Sales wey get VAT, before VAT and after refund. Sale dey enter di month of im invoice or im payment, anyone wey come first.',
    },
    zero: {
      label: 'Zero-rated sales',
      how: 'Sales wey di VAT na 0%. You fit claim input VAT on dem.',
    },
    exempt: {
      label: 'Exempt sales',
      how: 'Sales wey no get VAT. You no fit claim input VAT on dem.',
    },
    outside: {
      label: 'Income wey VAT no concern',
      how: 'Income wey no be supply, or wey enter when you never register. E no concern di return.',
    },
    assetSales: {
      label: 'Asset wey you sell',
      how: 'Asset wey you sell, before VAT. Dia VAT na output VAT, but dem no be turnover.',
    },
    output: {
      label: 'Output VAT',
      how: 'Di VAT wey you charge on sales and asset for {{month, month}}, minus VAT on refund.',
    },
    withheld: {
      label: 'VAT wey customers hold',
      how: 'Dis customers go pay di VAT give revenue service by demself, so you no go pay am again.',
    },
    goods: {
      label: 'VAT on goods',
      how: 'VAT wey you pay on stock and other goods, minus refund.',
    },
    services: {
      label: 'VAT on services',
      how: 'VAT wey you pay on services, minus refund.',
    },
    assets: {
      label: 'VAT on assets',
      how: 'VAT wey you pay on capital spending.',
    },
    claimable: {
      label: 'VAT on wetin you buy',
      how: 'VAT on deductible purchases when you don register.',
    },
    forTaxable: {
      label: 'Only for taxable sales',
      how: 'VAT on purchases wey you mark say na only for taxable sales. You go claim all.',
    },
    forExempt: {
      label: 'Di part wey be only for exempt sales',
      how: 'VAT on purchases wey you mark say na only for exempt sales. You no go claim any.',
    },
    shared: {
      label: 'VAT on shared purchases',
      how: 'VAT on purchases wey dey serve all di business sales.',
    },
    taxableSales: {
      label: 'Taxable sales, twelve months',
      how: 'Standard and zero-rated sales from {{from, month}} reach {{to, month}}, after refund.',
    },
    exemptSales: {
      label: 'Exempt sales, twelve months',
      how: 'Exempt sales from {{from, month}} reach {{to, month}}, after refund and without dividends.',
    },
    apportioned: {
      label: 'Wetin you claim on shared purchases',
      how: 'Shared VAT × taxable sales ÷ (taxable + exempt sales), for di last twelve months. If exempt sales no dey, na all of am.',
    },
    unclaimed: {
      label: 'Share for exempt sales, {{month, month}}',
      how: 'VAT on purchases wey you no fit claim, because na exempt sales e serve. E go turn cost.',
    },
    input: {
      label: 'Input VAT',
      how: 'Di VAT on purchases wey you fit claim for {{month, month}}.',
    },
    creditBroughtForward: {
      label: 'Credit from before',
      how: 'Input VAT from earlier months wey you never use.',
    },
    oldLawCredit: {
      label: 'Credit from before',
      how: 'Credit from before 2026 na under old law, so e no dey cross enter di new one.',
    },
    net: {
      label: 'Net VAT',
      how: 'Output VAT, minus VAT wey customers hold, input VAT and credit from before.',
    },
    payable: {
      label: 'VAT wey you go pay, {{month, month}}',
      how: 'Net VAT if e pass zero. You must file return even if nothing dey to pay.',
    },
    creditCarried: {
      label: 'Credit wey go next month',
      how: 'Net VAT wey dey below zero na credit; e go reduce VAT for later months.',
    },
    yearOutput: {
      label: 'Output VAT for di year',
      how: 'Each month output VAT, join together.',
    },
    yearInput: {
      label: 'Input VAT for di year',
      how: 'Each month input VAT, join together.',
    },
    yearPayable: {
      label: 'VAT wey you go pay for di year',
      how: 'Each month VAT wey you go pay, join together, before any payment.',
    },
  },
  wht: {
    suffered: {
      label: 'WHT wey dem comot from you',
      how: 'WHT wey customers comot from wetin dem pay you, by payment date. Na credit against income tax.',
    },
    final: {
      label: 'Final WHT on dividends',
      how: 'WHT on dividend na di final tax, so e no dey give credit.',
    },
    federal: {
      label: 'For federal (NRS)',
      how: 'WHT wey you comot from payment to companies and people wey no dey Nigeria, by payment date.',
    },
    state: {
      label: 'For states',
      how: 'WHT wey you comot from payment to people wey dey live for Nigeria, by payment date.',
    },
    deducted: {
      label: 'WHT wey you comot',
      how: 'WHT wey you comot from suppliers and must remit. You no fit use WHT wey dem comot from you cancel am.',
    },
    broughtForward: {
      label: 'WHT credit from before',
      how: 'WHT wey dem comot from you for earlier years wey you never use.',
    },
    used: {
      label: 'WHT credit wey you use',
      how: 'Di credit wey dey, but e no go pass di income tax wey remain. E no dey pay levy.',
    },
    carried: {
      label: 'WHT credit wey go next year',
      how: 'Credit wey you no use go wait for future tax, or you fit claim am back within six years.',
    },
  },
  cash: {
    opening: {
      label: 'Opening cash',
      how: 'Last year closing cash or, for di first year, di opening balance.',
    },
    in: {
      label: 'Money wey enter',
      how: 'Money wey you collect for di year, by payment date, with VAT and after WHT.',
    },
    out: {
      label: 'Money wey comot',
      how: 'Money wey you pay for di year, by payment date, with VAT and after WHT.',
    },
    closing: {
      label: 'Closing cash',
      how: 'Opening cash, plus money wey enter, minus money wey comot.',
    },
  },
  generalStock: 'General stock',
  sections: {
    profit: 'Profit and loss',
    adjusted: 'Adjusted profit',
    taxable: 'Taxable profit',
    tax: 'Tax wey you go pay',
    size: 'Small-company test',
    etr: 'Effective tax rate',
    income: 'Chargeable income',
    bands: 'Band by band',
    disposal: '{{name}}',
    gains: 'Di year gain',
    gainsTax: 'Tax on di gain',
    sales: 'Sales',
    inputVat: 'Input VAT',
    netVat: 'VAT wey you go pay',
    payeByMonth: 'PAYE by month',
    payeByState: 'PAYE by state',
    losses: 'Loss',
    allowances: 'Capital allowance',
    capitalLosses: 'Capital loss',
    whtCredit: 'WHT credit',
  },
  notes: {
    beganUnderOldLaw:
      'Dis year start before 2026, and na di first rule set of di new Act we use. Im months before January 2026 na old law: no use dem file.',
    openingMissing: 'You never enter opening balances, so old loss, allowance and credit dey count as zero.',
    uncategorised_one: '{{count}} entry, {{amount, naira}}, no get category and e never enter any tax.',
    uncategorised_other:
      '{{count}} entries, {{amount, naira}} in total, no get category and dem never enter any tax.',
    stockUncounted_one: '{{count}} stock item never get year-end count, so di profit fit still change.',
    stockUncounted_other: '{{count}} stock items never get year-end count, so di profit fit still change.',
    startDateMissing:
      'Di sector exemption dey start from di date business start. Dat date no dey, so we no give exemption.',
    personalMissing:
      'You never enter your own salary, rent and contribution for dis year, so dem dey count as zero.',
    capexNotRegistered_one: '{{count}} capex entry no dey asset register, so e no get allowance.',
    capexNotRegistered_other: '{{count}} capex entries no dey asset register, so dem no get allowance.',
    estimateDecides:
      'Na only your turnover estimate of {{estimate, naira}} make di company no be small. Di ledger show {{ledger, naira}}, and with dat one e no go pay CIT or levy.',
    otherPrint:
      'Two official copy of di Act no agree. Di Gazette own talk say small company turnover no go pass {{limit, naira}}, and professional firm no follow. Under am, CIT and levy go be {{amount, naira}}. Ask revenue service which one dem dey use.',
    etrShortfall:
      'Di effective rate na {{rate, percent}}; e short of di {{floor, percent}} floor by {{amount, naira}}. We no add am to wetin you go pay.',
    vatOutgrown:
      'Di business don big pass small-business exemption, so e suppose register for VAT. Turnover na {{turnover, naira}} (limit {{smallTurnover, naira}}) and fixed assets na {{assets, naira}} (limit {{smallAssets, naira}}).',
    vatProfessional:
      'Professional-services firm no get small-business exemption at all, so e suppose register for VAT no matter im size.',
    stateMissing:
      '{{amount, naira}} of PAYE na for staff wey no get state of residence. Add dia state for di staff list.',
  },
};
