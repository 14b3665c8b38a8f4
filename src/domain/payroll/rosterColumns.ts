import type { Synonyms } from '../import/headings';

/** The headings that a roster file may use. Each field's first is the one in the template. */
// prettier-ignore
export const ROSTER_HEADINGS = {
  staffId: ['Staff ID', 'Staff No', 'Staff Number', 'Staff ID No', 'Employee ID', 'Employee No', 'Employee Number', 'Emp ID', 'Emp No', 'ID'],
  name: ['Name', 'Full Name', 'Employee Name', 'Staff Name', 'Name of Staff', 'Name of Employee', 'Names', 'Employee'],
  firstName: ['First Name', 'Given Name'],
  middleName: ['Middle Name', 'Other Names', 'Other Name'],
  surname: ['Surname', 'Last Name', 'Family Name'],
  jobTitle: ['Job title', 'Designation', 'Position', 'Role'],
  basic: ['Basic', 'Basic Pay', 'Basic Salary', 'Monthly Basic', 'Monthly Basic Salary', 'Basic Monthly'],
  housing: ['Housing', 'Housing Allowance', 'House Allowance', 'Monthly Housing'],
  transport: ['Transport', 'Transport Allowance', 'Transportation', 'Monthly Transport'],
  otherAllowances: ['Other allowances', 'Other Allowance', 'Others', 'Other'],
  gross: ['Gross', 'Gross Pay', 'Gross Salary', 'Monthly Gross', 'Total Pay'],
  benefitsInKind: ['Benefits in kind', 'Benefit in kind', 'BIK'],
  annualRent: ['Annual rent', 'Yearly Rent', 'Annual Rent Paid', 'Rent Paid'],
  homeLoanInterest: ['Home-loan interest', 'Mortgage Interest'],
  lifePremium: ['Life premium', 'Life Assurance', 'Life Insurance'],
  pensionOptIn: ['Pension', 'Pension Opt In', 'Pays Pension'],
  nhfOptIn: ['NHF', 'NHF Opt In', 'Pays NHF'],
  nhisOptIn: ['NHIS', 'NHIS Opt In', 'Pays NHIS'],
  startedOn: ['Start date', 'Started On', 'Date Joined', 'Date Employed', 'Date of Employment', 'Hire Date', 'Resumption Date'],
  leftOn: ['Leaving date', 'Left On', 'Date Left', 'Exit Date', 'End Date'],
  taxId: ['Tax ID', 'TIN', 'Payer ID', 'Tax Payer Number', 'Tax Number'],
  state: ['State of residence', 'State', 'Tax State'],
  nationality: ['Nationality'],
  pensionAdministrator: ['Pension administrator', 'PFA', 'PFA Name'],
  pensionPin: ['Pension PIN', 'RSA PIN', 'RSA Number', 'Pension Number'],
  nhfNumber: ['NHF number', 'NHF No'],
  bankName: ['Bank', 'Bank Name'],
  bankAccount: ['Account number', 'Bank Account', 'Account No', 'Bank Account Number', 'Acct No', 'NUBAN'],
  earlierYear: ['Earlier pay year'],
  earlierGross: ['Earlier gross'],
  earlierContributions: ['Earlier contributions'],
  earlierPaye: ['Earlier PAYE'],
  active: ['Active', 'Status'],
} as const satisfies Synonyms<string>;

export type RosterField = keyof typeof ROSTER_HEADINGS;
export const ROSTER_FIELDS = Object.keys(ROSTER_HEADINGS) as RosterField[];

/** Read when a file has them, but left out of the template. */
const ALTERNATIVES: readonly RosterField[] = ['firstName', 'middleName', 'surname', 'gross'];

export const TEMPLATE_HEADINGS = ROSTER_FIELDS.filter((field) => !ALTERNATIVES.includes(field)).map(
  (field) => ROSTER_HEADINGS[field][0],
);
