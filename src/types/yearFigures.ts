import { z } from 'zod';
import * as stored from './stored';

/** What the tax engine returns for a year. It is plain JSON, because a closed year keeps it as its snapshot. */

// prettier-ignore
export const MEASURE_IDS = [
  'turnover', 'dividends', 'purchases', 'cost', 'payroll', 'disallowed', 'vatNotCharged', 'donations',
  'salesStandard', 'salesZero', 'salesExempt', 'salesOutside', 'salesTaxable', 'assetSales', 'vatOutput', 'vatWithheld',
  'vatOnGoods', 'vatOnServices', 'vatOnAssets', 'vatForTaxable', 'vatForExempt', 'vatShared',
  'whtSuffered', 'whtFinal', 'whtFederal', 'whtState', 'cashIn', 'cashOut',
] as const;
export type MeasureId = (typeof MEASURE_IDS)[number];

/** Names the ledger entries behind a line: those that a measure counts over some months. */
const entrySliceSchema = z.object({
  measure: z.enum(MEASURE_IDS),
  from: stored.month,
  to: stored.month,
  category: stored.id.optional(),
  item: stored.id.optional(),
});
export type EntrySlice = z.infer<typeof entrySliceSchema>;

const lineSchema = z.object({
  /** Unique across the books, such as `cit/2026/tax` or `vat/2026-03/output`. */
  id: z.string(),
  /** Picks the label and the explanation: `lines.<kind>.label` and `.how`. */
  kind: z.string(),
  amount: stored.exact,
  /** The rates, names and dates that the label and explanation quote. */
  values: z.record(z.string(), z.string()).optional(),
  /** Lines that add up to this one; an id with a leading `-` is subtracted. */
  sum: z.array(z.string()).optional(),
  /** Lines that this one was worked out from, where it is no plain sum. */
  uses: z.array(z.string()).optional(),
  /** Ledger entries that add up to this line. */
  entries: entrySliceSchema.optional(),
  /** The one record in which this figure was entered. */
  record: z
    .object({
      type: z.enum(['transaction', 'asset', 'run', 'item', 'adjustment', 'opening', 'personal', 'yearSize']),
      id: z.string(),
    })
    .optional(),
});
export type Line = z.infer<typeof lineSchema>;

// prettier-ignore
export const NOTE_KINDS = [
  'beganUnderOldLaw', 'openingMissing', 'uncategorised', 'stockUncounted', 'startDateMissing', 'personalMissing',
  'capexNotRegistered', 'estimateDecides', 'otherPrint', 'etrShortfall', 'vatOutgrown', 'vatProfessional', 'stateMissing',
] as const;

/** Something that the reader must know beside the figures: a missing fact, or a warning. */
const noteSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type Note = z.infer<typeof noteSchema>;

const sizeTestSchema = z.object({
  small: z.boolean(),
  turnoverFrom: z.enum(['estimate', 'ledger']),
  assetsFrom: z.enum(['entered', 'register']),
  turnoverLimit: stored.exact,
  assetsLimit: stored.exact,
  barredAsProfessional: z.boolean(),
});
export type SizeTest = z.infer<typeof sizeTestSchema>;

export const yearFiguresSchema = z.object({
  yearId: stored.id,
  /** `cit` for a company or an NGO, `pit` for an individual. */
  incomeTax: z.enum(['cit', 'pit']),
  ruleVersion: z.string(),
  lines: z.record(z.string(), lineSchema),
  notes: z.array(noteSchema),
  /** Null for an individual. */
  sizeTest: sizeTestSchema.nullable(),
  /** Percentages; null where there is nothing to divide by, or the rate does not apply. */
  effectiveRate: stored.exact.nullable(),
  marginalRate: stored.exact.nullable(),
  months: z.array(z.object({ month: stored.month, vatRegistered: z.boolean(), oldLaw: z.boolean() })),
  /** Assets held at some time in the year. */
  assetIds: z.array(stored.id),
});
export type YearFigures = z.infer<typeof yearFiguresSchema>;
