import { z } from 'zod';
import * as field from './fields';
import { fault } from './message';
import { STATES } from './states';
import * as stored from './stored';

/** What a locked run owes for the staff who live in one state. The tax engine reads these, never the slips. */
const stateTotalsSchema = z.object({
  state: z.enum(STATES).nullable(),
  employees: z.int().min(0),
  paye: stored.signedAmount,
  /** This and `nhis` hold the employees' share and the employer's together. */
  pension: stored.signedAmount,
  nhf: stored.signedAmount,
  nhis: stored.signedAmount,
});
export type StateTotals = z.infer<typeof stateTotalsSchema>;

export const payrollRunSchema = z.object({
  id: stored.id,
  month: stored.month,
  status: z.enum(['draft', 'locked']),
  /** Null, and `totals` empty, until it is locked. */
  ruleVersion: z.string().nullable(),
  totals: z.array(stateTotalsSchema),
  createdAt: stored.instant,
});
export type PayrollRun = z.infer<typeof payrollRunSchema>;

/** What a draft adds to one employee's month. Locking moves it on to the slip. */
export const payExtrasSchema = z.object({
  id: stored.id,
  runId: stored.id,
  employeeId: stored.id,
  bonus: stored.amount,
  /** Taken after tax, such as a loan repayment. */
  deduction: stored.amount,
  /** This and the next correct a locked run. Above nil, the employee gets more. */
  payAdjustment: stored.signedAmount,
  afterTaxAdjustment: stored.signedAmount,
  note: stored.text,
});
export type PayExtras = z.infer<typeof payExtrasSchema>;

export const extrasForm = z.object({
  bonus: field.amountOrNil,
  deduction: field.amountOrNil,
  payAdjustment: field.signedAmountOrNil,
  afterTaxAdjustment: field.signedAmountOrNil,
  note: field.freeText,
});
export type ExtrasInput = z.input<typeof extrasForm>;
export type Extras = z.output<typeof extrasForm>;

export const BLANK_EXTRAS: ExtrasInput = {
  bonus: '',
  deduction: '',
  payAdjustment: '',
  afterTaxAdjustment: '',
  note: '',
};
export const NO_EXTRAS: Extras = extrasForm.parse(BLANK_EXTRAS);

/** With `fromBank` the net pay is left unpaid, for a statement import to settle. */
export const NET_PAY_CHOICES = ['monthEnd', 'otherDay', 'fromBank'] as const;

export const lockForm = z
  .object({ netPay: z.enum(NET_PAY_CHOICES), paidOn: z.string() })
  .transform((form) => (form.netPay === 'otherDay' ? form : { ...form, paidOn: '' }))
  .pipe(z.object({ netPay: z.enum(NET_PAY_CHOICES), paidOn: field.optionalDay }))
  .refine((form) => form.netPay !== 'otherDay' || form.paidOn !== null, {
    path: ['paidOn'],
    error: fault('faults.dateMissing'),
  });
export type LockInput = z.input<typeof lockForm>;
export type LockValues = z.output<typeof lockForm>;

export const PAID_AT_MONTH_END: LockInput = { netPay: 'monthEnd', paidOn: '' };
