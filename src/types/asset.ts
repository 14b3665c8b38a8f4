import { z } from 'zod';
import * as field from './fields';
import * as stored from './stored';

/** Its disposal is a ledger entry, and its written-down value is calculated. */
export const assetSchema = z.object({
  id: stored.id,
  name: stored.name,
  assetClass: stored.id,
  cost: stored.amount,
  acquiredOn: stored.day,
  sourceTransactionId: stored.id.nullable(),
  /** False for private use, or where VAT was due but not charged. */
  earnsAllowance: z.boolean(),
  /** Set only for an asset owned before the books began. */
  openingWdv: stored.amount.nullable(),
  yearsClaimed: z.int().min(0),
});
export type Asset = z.infer<typeof assetSchema>;

export const assetForm = z.object({
  name: field.requiredName,
  assetClass: field.requiredChoice,
  cost: field.amountAboveNil,
  acquiredOn: field.requiredDay,
  sourceTransactionId: field.optionalChoice,
  earnsAllowance: z.boolean(),
  openingWdv: field.optionalAmount,
  yearsClaimed: field.wholeNumber(0, 200),
});
export type AssetInput = z.input<typeof assetForm>;
