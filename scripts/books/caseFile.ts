import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { VAT_STATUSES } from '../../src/types/category';
import { ENTITY_TYPES, SECTORS } from '../../src/types/company';
import * as stored from '../../src/types/stored';
import { TRANSACTION_TYPES } from '../../src/types/transaction';
import { PERSONAL_FIELDS } from '../../src/types/year';
import { caseEmployeeSchema, caseRunSchema } from './casePayroll';

const typed = z
  .string()
  .nullish()
  .transform((text) => text ?? '');
const yearId = z.string().regex(/^\d{4}$/);

const caseTransaction = z.strictObject({
  date: z.string(),
  type: z.enum(TRANSACTION_TYPES),
  category: typed,
  amount: typed,
  description: typed,
  vat: z.enum(VAT_STATUSES).default('none'),
  includesVat: z.boolean().default(false),
  vatWithheld: z.boolean().default(false),
  whtRate: typed,
  paidOn: z.string().nullable().default(''),
  deductible: z.boolean().default(true),
  asset: z.string().optional(),
  assetClass: typed,
  sellingCosts: typed,
  refused: z.boolean().default(false),
});
export type CaseTransaction = z.infer<typeof caseTransaction>;

/** One business's books and the figures that they must give. docs/architecture.md describes the format. */
export const caseSchema = z.strictObject({
  about: typed,
  source: typed,
  company: z
    .strictObject({
      entityType: z.enum(ENTITY_TYPES).default('company'),
      sector: z.enum(SECTORS).default('general'),
      firstYearStart: z
        .string()
        .regex(/^\d{4}-\d\d-01$/)
        .default('2026-01-01'),
      businessStartedOn: typed,
      vatRegistered: z.boolean().default(true),
      turnoverEstimate: typed,
      fixedAssetsTotal: typed,
      etrInScope: z.boolean().default(false),
    })
    .prefault({}),
  opening: z
    .strictObject({
      cash: typed,
      stock: typed,
      loss: typed,
      unusedAllowances: typed,
      capitalLoss: typed,
      vatCredit: typed,
      whtCredit: typed,
    })
    .prefault({}),
  assets: z
    .array(
      z.strictObject({
        id: z.string(),
        assetClass: z.string(),
        cost: typed,
        acquiredOn: z.string(),
        taxWdv: z.string().default('0'),
        yearsClaimed: z.number().default(0),
      }),
    )
    .default([]),
  transactions: z.array(caseTransaction).default([]),
  closingStock: z.record(yearId, z.string()).default({}),
  personal: z.record(yearId, z.record(z.enum(PERSONAL_FIELDS), typed)).default({}),
  employees: z.array(caseEmployeeSchema).default([]),
  payroll: z.array(caseRunSchema).default([]),
  expect: z.record(z.string(), z.union([stored.signedAmount, z.boolean()])).default({}),
});
export type Case = z.infer<typeof caseSchema>;

export function readCase(path: string): Case {
  const result = caseSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (result.success) return result.data;
  throw new Error(
    `Not a case file: ${result.error.issues.map((issue) => `${issue.message} at ${issue.path.join('.') || 'the top'}`).join('; ')}`,
  );
}
