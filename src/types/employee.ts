import { z } from 'zod';
import { NIL_AMOUNT } from '../utils/money';
import * as field from './fields';
import { fault } from './message';
import { STATES } from './states';
import * as stored from './stored';

export const CASH_PAY_FIELDS = ['basic', 'housing', 'transport', 'otherAllowances'] as const;
export const PAY_FIELDS = [...CASH_PAY_FIELDS, 'benefitsInKind'] as const;

/** One month's pay. Benefits in kind are taxed and never paid. */
export const paySchema = z.object({
  basic: stored.amount,
  housing: stored.amount,
  transport: stored.amount,
  otherAllowances: stored.amount,
  benefitsInKind: stored.amount,
});
export type Pay = z.infer<typeof paySchema>;

/** Who the employee is. IDs are text, so they keep their leading zeros. */
export const personSchema = z.object({
  name: stored.name,
  staffId: stored.name,
  taxId: stored.name.nullable(),
  jobTitle: stored.name.nullable(),
  /** Of residence, which decides who is owed the PAYE. */
  state: z.enum(STATES).nullable(),
  nationality: stored.name.nullable(),
  pensionAdministrator: stored.name.nullable(),
  pensionPin: stored.name.nullable(),
  nhfNumber: stored.name.nullable(),
  bankName: stored.name.nullable(),
  bankAccount: stored.name.nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const employeeSchema = z.object({
  id: stored.id,
  ...personSchema.shape,
  ...paySchema.shape,
  /** Pay before each change, oldest first, with the last month to which it applied. */
  formerPay: z.array(paySchema.extend({ until: stored.month })),
  /** This and the next two are yearly. */
  annualRent: stored.amount,
  homeLoanInterest: stored.amount,
  lifePremium: stored.amount,
  pensionOptIn: z.boolean(),
  nhfOptIn: z.boolean(),
  nhisOptIn: z.boolean(),
  startedOn: stored.day.nullable(),
  leftOn: stored.day.nullable(),
  /** What one calendar year paid them before their first slip in these books. Null is unknown; nil is an answer. */
  earlierPay: z
    .object({ year: z.int(), gross: stored.amount, contributions: stored.amount, paye: stored.amount })
    .nullable(),
  active: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;

/** The fields that decide a month's figures. */
export const payTermsForm = z.object({
  basic: field.amountOrNil,
  housing: field.amountOrNil,
  transport: field.amountOrNil,
  otherAllowances: field.amountOrNil,
  benefitsInKind: field.amountOrNil,
  annualRent: field.amountOrNil,
  homeLoanInterest: field.amountOrNil,
  lifePremium: field.amountOrNil,
  pensionOptIn: z.boolean(),
  nhfOptIn: z.boolean(),
  nhisOptIn: z.boolean(),
});
export type PayTerms = z.output<typeof payTermsForm>;

export const employeeForm = payTermsForm
  .extend({
    name: field.requiredName,
    staffId: field.requiredName,
    taxId: field.optionalName,
    jobTitle: field.optionalName,
    state: field.optionalOneOf(STATES),
    nationality: field.optionalName,
    pensionAdministrator: field.optionalName,
    pensionPin: field.optionalName,
    nhfNumber: field.optionalName,
    bankName: field.optionalName,
    bankAccount: field.optionalName,
    startedOn: field.optionalDay,
    leftOn: field.optionalDay,
    /** The month in which changed pay starts. Blank is their next run. */
    payFrom: field.optionalChoice.pipe(stored.month.nullable()),
    /** Blank while earlier pay is unknown. */
    earlierYear: z.string().regex(/^(\d{4})?$/, fault('roster.faults.earlierYear')),
    earlierGross: field.amountOrNil,
    earlierContributions: field.amountOrNil,
    earlierPaye: field.optionalAmount,
    active: z.boolean(),
  })
  .refine(({ startedOn, leftOn }) => startedOn === null || leftOn === null || startedOn <= leftOn, {
    path: ['leftOn'],
    error: fault('roster.faults.leftBeforeStart'),
  })
  // A blank taken for nil would make December deduct the earlier pay's whole tax a second time.
  .refine(
    (form) => form.earlierYear === '' || form.earlierGross === NIL_AMOUNT || form.earlierPaye !== null,
    {
      path: ['earlierPaye'],
      error: fault('roster.faults.earlierPaye'),
    },
  );
export type EmployeeInput = z.input<typeof employeeForm>;
export type EmployeeValues = z.output<typeof employeeForm>;

export const BLANK_EMPLOYEE: EmployeeInput = {
  name: '',
  staffId: '',
  taxId: '',
  jobTitle: '',
  state: '',
  nationality: '',
  pensionAdministrator: '',
  pensionPin: '',
  nhfNumber: '',
  bankName: '',
  bankAccount: '',
  basic: '',
  housing: '',
  transport: '',
  otherAllowances: '',
  benefitsInKind: '',
  annualRent: '',
  homeLoanInterest: '',
  lifePremium: '',
  pensionOptIn: true,
  nhfOptIn: true,
  nhisOptIn: false,
  startedOn: '',
  leftOn: '',
  payFrom: '',
  earlierYear: '',
  earlierGross: '',
  earlierContributions: '',
  earlierPaye: '',
  active: true,
};

export const wantedNetForm = z.object({ net: field.amountAboveNil });
