import { z } from 'zod';
import * as field from './fields';
import * as stored from './stored';

export const ENTITY_TYPES = ['company', 'individual', 'ngo'] as const;
export const SECTORS = [
  'general',
  'agriculture',
  'professional',
  'trade',
  'manufacturing',
  'technology',
  'construction',
  'health',
  'education',
] as const;
export type EntityType = (typeof ENTITY_TYPES)[number];

/** What the business brought into its first year here. Opening stock belongs to the inventory items. */
const openingBalances = z.object({
  cash: stored.signedAmount,
  loss: stored.amount,
  unusedAllowances: stored.amount,
  capitalLoss: stored.amount,
  vatCredit: stored.amount,
  whtCredit: stored.amount,
});
export type OpeningBalances = z.infer<typeof openingBalances>;

export const companySchema = z.object({
  id: stored.id,
  entityType: z.enum(ENTITY_TYPES),
  name: stored.name,
  taxId: stored.name.nullable(),
  address: stored.text,
  sector: z.enum(SECTORS),
  fyStartMonth: z.int().min(1).max(12),
  /** This and the next stand for every year that has no figure of its own. */
  turnoverEstimate: stored.amount,
  fixedAssetsTotal: stored.amount,
  businessStartedOn: stored.day.nullable(),
  /** As the books began; `vatChanges` holds what followed, oldest first. */
  vatRegistered: z.boolean(),
  vatChanges: z.array(z.object({ from: stored.day, registered: z.boolean() })),
  etrInScope: z.boolean(),
  /** Null until entered. */
  opening: openingBalances.nullable(),
  isSample: z.boolean(),
  disclaimerAcceptedAt: stored.instant,
  createdAt: stored.instant,
});
export type Company = z.infer<typeof companySchema>;

export const profileForm = z.object({
  entityType: z.enum(ENTITY_TYPES),
  name: field.requiredName,
  taxId: field.optionalName,
  address: field.freeText,
  sector: z.enum(SECTORS),
  fyStartMonth: field.wholeNumber(1, 12),
  turnoverEstimate: field.amountOrNil,
  fixedAssetsTotal: field.amountOrNil,
  businessStartedOn: field.optionalDay,
  etrInScope: z.boolean(),
});
export type ProfileInput = z.input<typeof profileForm>;

export const firstRunForm = profileForm.extend({
  vatRegistered: z.boolean(),
  /** The calendar year in which the first fiscal year starts. */
  firstYear: field.wholeNumber(2025, 2200),
});
export type FirstRunInput = z.input<typeof firstRunForm>;

export const openingForm = z.object({
  cash: field.amountOrNil,
  overdrawn: z.boolean(),
  stock: field.amountOrNil,
  loss: field.amountOrNil,
  unusedAllowances: field.amountOrNil,
  capitalLoss: field.amountOrNil,
  vatCredit: field.amountOrNil,
  whtCredit: field.amountOrNil,
});
export type OpeningInput = z.input<typeof openingForm>;

export const vatChangeForm = z.object({ from: field.requiredDay, registered: z.boolean() });
export type VatChangeInput = z.input<typeof vatChangeForm>;
