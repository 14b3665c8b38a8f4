import { z } from 'zod';
import { paySchema, personSchema } from './employee';
import * as stored from './stored';

/** One pass of a year's pay through the reliefs and the bands. Nothing in it is rounded. */
const annualTaxSchema = z.object({
  /** Cash pay and benefits. */
  pay: stored.exact,
  contributions: stored.exact,
  /** After the reliefs, and at least nil. */
  chargeable: stored.exact,
  /** Within the minimum wage, so the bands were not applied. */
  exempt: z.boolean(),
  tax: stored.exact,
});
export type AnnualTax = z.infer<typeof annualTaxSchema>;

/** The steps by which a slip's PAYE was reached. */
const payeWorkingSchema = z.object({
  rentRelief: stored.exact,
  homeLoanInterest: stored.amount,
  lifePremium: stored.amount,
  /** Twelve months at this month's full pay. */
  regular: annualTaxSchema,
  /** Null with no bonus or pay adjustment. The year's tax with the earlier ones, and then with this one too. */
  oneOff: z
    .object({ earlier: stored.signedAmount, taxBefore: stored.exact, taxAfter: stored.exact })
    .nullable(),
  /** Set when December settled the year. `deducted` is the PAYE taken before December. */
  settlement: annualTaxSchema.extend({ deducted: stored.exact }).nullable(),
  /** Set when December could not settle it. With no month missing, it is the earlier pay that is unknown. */
  unsettled: z.object({ missingMonths: z.array(stored.month), earlierPayUnknown: z.boolean() }).nullable(),
});
export type PayeWorking = z.infer<typeof payeWorkingSchema>;

/**
 * One employee's line in a run, with its own copy of everything that it prints. Only a locked run's are stored.
 * gross = the four cash components + bonus + payAdjustment
 * net   = gross - pension - nhf - nhis - paye - deduction + afterTaxAdjustment
 */
export const payslipSchema = z.object({
  id: stored.id,
  runId: stored.id,
  employeeId: stored.id,
  month: stored.month,
  ruleVersion: z.string(),
  daysEmployed: z.int().min(0).max(31),
  /** These five are what the month paid, after any share for a part month. */
  ...paySchema.shape,
  bonus: stored.amount,
  payAdjustment: stored.signedAmount,
  gross: stored.signedAmount,
  pension: stored.amount,
  nhf: stored.amount,
  nhis: stored.amount,
  /** All the PAYE deducted, `payeSettlement` included. */
  paye: stored.amount,
  payeSettlement: stored.signedAmount,
  /** The after-tax deduction, as far as the pay could bear it. */
  deduction: stored.amount,
  afterTaxAdjustment: stored.signedAmount,
  net: stored.signedAmount,
  employerPension: stored.amount,
  employerNhis: stored.amount,
  nsitf: stored.amount,
  itf: stored.amount,
  /** This and the next are what the pay was too small to bear. */
  payeOwed: stored.signedAmount,
  deductionOwed: stored.amount,
  /** PAYE taken in excess, for the employee to claim. */
  overDeducted: stored.signedAmount,
  note: stored.text,
  employee: personSchema,
  employer: z.object({ name: stored.name, taxId: stored.name.nullable(), address: stored.text }),
  /** The full month's pay, before any share for a part month. */
  monthlyPay: paySchema,
  bands: z.array(z.object({ width: stored.amount.nullable(), rate: stored.rate })),
  working: payeWorkingSchema,
});
export type Payslip = z.infer<typeof payslipSchema>;

/** What a later slip of the same calendar year needs to know of a locked one. */
// prettier-ignore
export const HISTORY_FIELDS = [
  'month', 'employeeId', 'gross', 'benefitsInKind', 'bonus', 'payAdjustment', 'pension', 'nhf', 'nhis', 'paye',
] as const;
export type SlipHistory = Pick<Payslip, (typeof HISTORY_FIELDS)[number]>;
