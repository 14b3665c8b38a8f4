import { z } from 'zod';
import { VAT_STATUSES } from './category';
import * as field from './fields';
import { WHT_KINDS } from './rules';
import * as stored from './stored';
import { WHT_AUTHORITIES } from './transaction';

const SOURCES = ['statement', 'ledger'] as const;
export type ImportSource = (typeof SOURCES)[number];

/** One file brought in. Its entries carry its id as their `importId`. */
export const importSchema = z.object({
  id: stored.id,
  fileName: stored.name,
  importedAt: stored.instant,
  firstDay: stored.day,
  lastDay: stored.day,
  added: z.int().min(0),
  markedPaid: z.int().min(0),
});
export type Import = z.infer<typeof importSchema>;

/**
 * What a file's row looked like and which entry stands for it, so that the row is known again however the entry has
 * been edited since. A tuple, because a large import keeps 100,000 of them.
 */
const traceSchema = z.tuple([
  stored.id,
  stored.day,
  stored.signedAmount,
  z.int(),
  stored.signedAmount.nullable(),
  z.int(),
  z.boolean(),
]);
export type Trace = [
  entryId: string,
  day: string,
  cash: string,
  wordsHash: number,
  balance: string | null,
  /** Nil where the row had no reference. */
  referenceHash: number,
  markedPaid: boolean,
];

/** A few thousand traces of one import, kept as one record. */
export const traceBatchSchema = z.object({
  id: stored.id,
  importId: stored.id,
  source: z.enum(SOURCES),
  account: stored.name.nullable(),
  firstDay: stored.day,
  lastDay: stored.day,
  traces: z.array(traceSchema),
});
export type TraceBatch = z.infer<typeof traceBatchSchema>;

/** What a set of similar bank lines is to the books. */
export const labelForm = z.object({
  /** Blank leaves them uncategorised. */
  category: field.optionalChoice,
  vatStatus: z.enum(VAT_STATUSES),
  vatWithheld: z.boolean(),
  whtKind: field.optionalOneOf(WHT_KINDS),
  whtRate: field.rateOrNil,
  whtAuthority: z.enum(WHT_AUTHORITIES),
  deductible: z.boolean(),
  counterparty: field.optionalName,
});
export type LabelInput = z.input<typeof labelForm>;
export type Label = z.output<typeof labelForm>;

export const NO_LABEL: Label = {
  category: null,
  vatStatus: 'none',
  vatWithheld: false,
  whtKind: null,
  whtRate: '0',
  whtAuthority: 'federal',
  deductible: true,
  counterparty: null,
};

export const labelInputOf = (label: Label): LabelInput => ({
  ...label,
  category: label.category ?? '',
  whtKind: label.whtKind ?? '',
  whtRate: label.whtRate === '0' ? '' : label.whtRate,
  counterparty: label.counterparty ?? '',
});
