import { z } from 'zod';
import * as field from './fields';
import { fault } from './message';
import * as stored from './stored';

export const INCOME_TREATMENTS = ['turnover', 'dividend', 'purchaseRefund', 'funding', 'cashOnly'] as const;
export const EXPENSE_TREATMENTS = [
  'deductible',
  'stock',
  'salesRefund',
  'addedBack',
  'depreciation',
  'donation',
  'transfer',
  'cashOnly',
] as const;
/** `funding` and `transfer` are cash only, and also stay out of the burn rate. Only a locked run posts `payroll`. */
export const TREATMENTS = [...INCOME_TREATMENTS, ...EXPENSE_TREATMENTS, 'payroll'] as const;
export type Treatment = (typeof TREATMENTS)[number];

export const VAT_STATUSES = ['standard', 'zero', 'exempt', 'none'] as const;
export type VatStatus = (typeof VAT_STATUSES)[number];

export const categorySchema = z.object({
  id: stored.id,
  type: z.enum(['income', 'expense']),
  /** Null for a built-in category that keeps its translated name. */
  name: stored.name.nullable(),
  /** Fixed once made, because closed years rely on it. */
  treatment: z.enum(TREATMENTS),
  defaultVat: z.enum(VAT_STATUSES),
  /** The VAT return splits purchases this way. */
  supply: z.enum(['goods', 'services']),
  archived: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

export const TREATMENTS_OF: Record<Category['type'], readonly Treatment[]> = {
  income: INCOME_TREATMENTS,
  expense: EXPENSE_TREATMENTS,
};

export const categoryForm = categorySchema
  .pick({ type: true, treatment: true, defaultVat: true, supply: true })
  .extend({ name: field.requiredName })
  .refine(({ type, treatment }) => TREATMENTS_OF[type].includes(treatment), {
    path: ['treatment'],
    error: fault('faults.choose'),
  });
export type CategoryInput = z.input<typeof categoryForm>;

/** A blank VAT status or WHT rate leaves each entry's own. */
export const recategoriseForm = z.object({
  category: field.requiredChoice,
  vatStatus: field.optionalOneOf(VAT_STATUSES),
  whtRate: field.optionalRate,
});
export type RecategoriseInput = z.input<typeof recategoriseForm>;
export type Recategorising = z.output<typeof recategoriseForm>;

export const mergeForm = z.object({ into: field.requiredChoice });
