import { z } from 'zod';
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
