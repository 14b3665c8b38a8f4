import { z } from 'zod';
import * as field from './fields';
import * as stored from './stored';
import { yearFiguresSchema } from './yearFigures';

export const PERSONAL_FIELDS = [
  'salary',
  'payePaid',
  'otherIncome',
  'pension',
  'nhf',
  'nhis',
  'homeLoanInterest',
  'lifePremium',
  'annualRent',
] as const;

/** An individual's income and reliefs outside the business, for one year. */
const personalSchema = z.record(z.enum(PERSONAL_FIELDS), stored.amount);
export type Personal = z.infer<typeof personalSchema>;
export const personalForm = z.record(z.enum(PERSONAL_FIELDS), field.amountOrNil);
export type PersonalInput = z.input<typeof personalForm>;

export const fiscalYearSchema = z.object({
  /** The calendar year in which it starts. */
  id: z.string().regex(/^\d{4}$/),
  label: stored.name,
  startDate: stored.day,
  endDate: stored.day,
  status: z.enum(['open', 'closed']),
  /** This and the next are null while the profile's figure stands. */
  turnoverEstimate: stored.signedAmount.nullable(),
  fixedAssetsTotal: stored.amount.nullable(),
  personal: personalSchema.nullable(),
  /** The last three are written by year close and are null in an open year. */
  snapshotJson: stored.jsonOf(yearFiguresSchema).nullable(),
  lossBroughtForward: stored.exact.nullable(),
  wdvCarriedJson: stored.jsonOf(z.record(stored.id, stored.exact)).nullable(),
});
export type FiscalYear = z.infer<typeof fiscalYearSchema>;

export const yearSizeForm = z.object({
  turnoverEstimate: field.optionalAmount,
  fixedAssetsTotal: field.optionalAmount,
});
export type YearSizeInput = z.input<typeof yearSizeForm>;

const ADJUSTMENT_KINDS = ['addBack', 'deduction'] as const;

/** An accountant's own change to a year's adjusted profit. */
export const adjustmentSchema = z.object({
  id: stored.id,
  fiscalYearId: stored.id,
  kind: z.enum(ADJUSTMENT_KINDS),
  label: stored.name,
  amount: stored.amount,
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const adjustmentForm = z.object({
  kind: z.enum(ADJUSTMENT_KINDS),
  label: field.requiredName,
  amount: field.amountAboveNil,
});
export type AdjustmentInput = z.input<typeof adjustmentForm>;

/** A return that the user has marked as filed, with the figures that it then showed. */
export const filingSchema = z.object({
  /** The due item's id, such as `vat/2026-03`. */
  id: stored.id,
  filedOn: stored.day,
  amount: stored.signedAmount,
  /** Line id to amount. */
  figures: z.record(z.string(), stored.signedAmount),
});
export type Filing = z.infer<typeof filingSchema>;

export const taxPaymentForm = z.object({
  amount: field.amountAboveNil,
  date: field.requiredDay,
  description: field.freeText,
});
export type TaxPaymentInput = z.input<typeof taxPaymentForm>;
