import type { Rules } from '../../types/rules';

/** The Nigeria Tax Act 2025 applies from this day. */
export const ACT_START = '2026-01-01';

type Rate = string | null;
const whtRow = (
  [company, foreignCompany, individual, foreignIndividual]: [Rate, Rate, Rate, Rate],
  doublesWithoutTaxId: boolean,
): Rules['wht']['table']['rent'] => ({
  rates: { company, foreignCompany, individual, foreignIndividual },
  doublesWithoutTaxId,
});

export const DEFAULT_RULES: Rules = {
  pit: {
    bands: [
      { width: '800000.00', rate: '0' },
      { width: '2200000.00', rate: '15' },
      { width: '9000000.00', rate: '18' },
      { width: '13000000.00', rate: '21' },
      { width: '25000000.00', rate: '23' },
      { width: null, rate: '25' },
    ],
    rentReliefRate: '20',
    rentReliefCap: '500000.00',
    monthlyMinimumWage: '70000.00',
  },
  payroll: {
    pensionRate: '8',
    employerPensionRate: '10',
    nhfRate: '2.5',
    nhfBase: 'basic',
    nhisRate: '5',
    employerNhisOn: false,
    employerNhisRate: '10',
    nsitfOn: false,
    nsitfRate: '1',
    itfOn: false,
    itfRate: '1',
  },
  vat: { rate: '7.5', smallTurnover: '100000000.00', smallAssets: '250000000.00' },
  cit: {
    rate: '30',
    levyRate: '4',
    smallTurnover: '100000000.00',
    smallAssets: '250000000.00',
    professionalCanBeSmall: true,
    otherPrintTurnover: '50000000.00',
    etrFloor: '15',
    donationCap: '10',
    exemptShareThreshold: '10',
  },
  sectors: [
    {
      sector: 'ngo',
      exemptIncomeCategories: ['grants', 'donations-received', 'dues', 'interest'],
      exemptMonths: null,
      citRateOverride: null,
    },
    {
      sector: 'agriculture',
      exemptIncomeCategories: ['farm-sales'],
      exemptMonths: 60,
      citRateOverride: null,
    },
  ],
  assetClasses: {
    building: '10',
    agricultural: '10',
    mast: '10',
    intangible: '10',
    'heavy-transport': '10',
    plant: '20',
    'farm-equipment': '20',
    furniture: '20',
    mining: '20',
    equipment: '20',
    vehicle: '25',
    software: '25',
    other: '25',
    land: '0',
    shares: '0',
  },
  gains: {
    shareProceedsLimit: '150000000.00',
    shareGainsLimit: '10000000.00',
    movablesLimit: '5000000.00',
    compensationLimit: '50000000.00',
    vehiclesEachYear: 2,
  },
  wht: {
    table: {
      dividendInterest: whtRow(['10', '10', '10', '10'], false),
      royalty: whtRow(['10', '10', '5', '5'], false),
      rent: whtRow(['10', '10', '10', '10'], false),
      professional: whtRow(['5', '10', '5', '10'], true),
      goods: whtRow(['2', null, '2', null], true),
      towers: whtRow(['2', '5', '2', '5'], true),
      services: whtRow(['2', '5', '2', '5'], true),
      majorConstruction: whtRow(['2', '5', '2', '5'], true),
      otherConstruction: whtRow(['5', '10', '5', '10'], true),
      brokerage: whtRow(['5', '10', '5', '10'], true),
      directors: whtRow([null, null, '15', '20'], false),
      lossOfOffice: whtRow([null, null, '10', '10'], false),
      entertainers: whtRow([null, '15', null, '15'], false),
      winnings: whtRow([null, null, '5', '15'], false),
    },
    smallPayerLimit: '2000000.00',
  },
  due: {
    vatDay: 21,
    whtFederalDay: 21,
    whtStateDay: 30,
    payeDay: 10,
    nhfDay: 31,
    nhisDay: 31,
    pensionWorkingDays: 7,
    employerReturnDay: 31,
    citMonths: 6,
    pitMonth: 3,
  },
};
