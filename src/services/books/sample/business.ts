import type { FirstRunInput, OpeningInput } from '../../../types/company';
import type { Counterparty } from '../../../types/counterparty';
import type { EmployeeInput } from '../../../types/employee';

/** The sample company and the people it deals with. Every name and number is invented. */

export const SAMPLE_PROFILE: Omit<FirstRunInput, 'firstYear'> = {
  entityType: 'company',
  name: 'Ìrètí Foods Ltd (sample)',
  taxId: '00000000-0001',
  address: '14 Sample Close, Ikeja, Lagos',
  sector: 'trade',
  fyStartMonth: '1',
  turnoverEstimate: '180,000,000',
  fixedAssetsTotal: '60,000,000',
  businessStartedOn: '2019-03-01',
  etrInScope: false,
  vatRegistered: true,
};

export const SAMPLE_OPENING: OpeningInput = {
  cash: '18,400,000',
  overdrawn: false,
  stock: '450,000',
  loss: '3,200,000',
  unusedAllowances: '',
  capitalLoss: '',
  vatCredit: '',
  whtCredit: '180,000',
};

type Party = Pick<Counterparty, 'name' | 'kind' | 'state' | 'address'>;
const party = (name: string, address: string, kind: Party['kind'] = 'company'): Party => ({
  name,
  kind,
  address,
  state: 'Lagos',
});

export const PARTIES = {
  hotel: party('Lagoon View Hotels Ltd', '3 Marina Road, Lagos Island'),
  supermarket: party('Ọjà Tuntun Supermarkets Ltd', '27 Allen Avenue, Ikeja'),
  school: party('Bright Stars Schools Ltd', '8 College Road, Yaba'),
  mill: party('Kura Valley Rice Mills Ltd', '5 Depot Road, Mile 12'),
  bottler: party('Eko Springs Bottling Ltd', '40 Acme Road, Ogba'),
  haulier: party('Okoro & Sons Haulage Ltd', '12 Wharf Road, Apapa'),
  accountant: party('Ngozi Eze', '6 Bode Thomas Street, Surulere', 'individual'),
  landlord: party('Alhaji Musa Ɗanjuma', '2 Sample Close, Ikeja', 'individual'),
  dealer: party('Three Bridges Motors Ltd', '90 Ikorodu Road, Ojota'),
};
export type PartyKey = keyof typeof PARTIES;

/** `counted` is the closing stock of a year that has ended. */
export const STOCK_ITEMS = {
  rice: { name: 'Rice and grains', opening: '3100000.00', counted: '3850000' },
  drinks: { name: 'Bottled drinks', opening: '2400000.00', counted: '2960000' },
};
export type ItemKey = keyof typeof STOCK_ITEMS;
export const GENERAL_STOCK_COUNTED = '520000';

type Staff = [
  name: string,
  jobTitle: string,
  state: string,
  basic: string,
  housing: string,
  transport: string,
  annualRent: string,
];
const STAFF: Staff[] = [
  ['Adébáyọ̀ Ògúnlẹ́yẹ', 'General manager', 'Lagos', '450,000', '180,000', '70,000', '3,000,000'],
  ['Chiamaka Nwosu', 'Accounts officer', 'Lagos', '220,000', '80,000', '40,000', '1,200,000'],
  ['Ibrahim Bello', 'Sales lead', 'Ogun', '200,000', '70,000', '50,000', '900,000'],
  ['Funmilayo Ajayi', 'Storekeeper', 'Ogun', '110,000', '35,000', '25,000', '480,000'],
  ['Emeka Obi', 'Driver', 'Lagos', '85,000', '25,000', '20,000', ''],
  ['Blessing Etim', 'Cleaner', 'Lagos', '50,000', '10,000', '10,000', ''],
];

export const SAMPLE_STAFF: Partial<EmployeeInput>[] = STAFF.map(
  ([name, jobTitle, state, basic, housing, transport, annualRent], index) => ({
    name,
    jobTitle,
    state,
    basic,
    housing,
    transport,
    annualRent,
    staffId: `00${index + 1}`,
    taxId: `00000000-010${index}`,
    nationality: 'Nigerian',
    pensionAdministrator: 'Sample Pensions Ltd',
    pensionPin: `PEN00000000010${index}`,
    nhfNumber: `000000010${index}`,
    bankName: 'Sample Bank',
    bankAccount: `000000020${index}`,
    nhisOptIn: index < 2,
  }),
);
