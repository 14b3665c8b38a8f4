import { z } from 'zod';
import { money } from '../utils/money';
import { SECTORS } from './company';
import { fault } from './message';
import * as stored from './stored';

// prettier-ignore
export const WHT_KINDS = [
  'dividendInterest', 'royalty', 'rent', 'professional', 'goods', 'towers', 'services', 'majorConstruction',
  'otherConstruction', 'brokerage', 'directors', 'lossOfOffice', 'entertainers', 'winnings',
] as const;
export type WhtKind = (typeof WHT_KINDS)[number];

export const WHT_PAYEES = ['company', 'foreignCompany', 'individual', 'foreignIndividual'] as const;
export type WhtPayee = (typeof WHT_PAYEES)[number];

export const MOST_BANDS = 20;

/** A band is as wide as `width`; the last has none and takes the rest. */
const bandsSchema = z
  .array(z.object({ width: stored.amount.nullable(), rate: stored.rate }))
  .min(1)
  .max(MOST_BANDS)
  .superRefine((bands, context) => {
    bands.forEach((band, index) => {
      const isLast = index === bands.length - 1;
      const before = bands[index - 1];
      if (isLast ? band.width !== null : band.width === null || money(band.width).isZero()) {
        context.addIssue({ code: 'custom', path: [index, 'width'], message: fault('faults.bandWidth') });
      }
      if (before && money(band.rate).lt(before.rate)) {
        context.addIssue({ code: 'custom', path: [index, 'rate'], message: fault('faults.bandOrder') });
      }
    });
  });
export type Band = z.infer<typeof bandsSchema>[number];

const dayOfMonth = z.int().min(1).max(31);

export const rulesSchema = z.object({
  pit: z.object({
    bands: bandsSchema,
    rentReliefRate: stored.rate,
    rentReliefCap: stored.amount,
    monthlyMinimumWage: stored.amount,
  }),
  payroll: z.object({
    pensionRate: stored.rate,
    employerPensionRate: stored.rate,
    nhfRate: stored.rate,
    nhfBase: z.enum(['basic', 'gross']),
    nhisRate: stored.rate,
    employerNhisOn: z.boolean(),
    employerNhisRate: stored.rate,
    nsitfOn: z.boolean(),
    nsitfRate: stored.rate,
    itfOn: z.boolean(),
    itfRate: stored.rate,
  }),
  vat: z.object({
    rate: stored.rate,
    smallTurnover: stored.amount,
    smallAssets: stored.amount,
  }),
  cit: z.object({
    rate: stored.rate,
    levyRate: stored.rate,
    smallTurnover: stored.amount,
    smallAssets: stored.amount,
    professionalCanBeSmall: z.boolean(),
    /** The limit in the Act's other official print. It only ever raises a note. */
    otherPrintTurnover: stored.amount,
    etrFloor: stored.rate,
    donationCap: stored.rate,
    /** Allowances are cut once exempt income reaches this share. */
    exemptShareThreshold: stored.rate,
  }),
  sectors: z.array(
    z.object({
      sector: z.enum([...SECTORS, 'ngo']),
      exemptIncomeCategories: z.array(stored.id),
      /** Counted from the month in which business began; null has no end. */
      exemptMonths: z.int().min(1).nullable(),
      citRateOverride: stored.rate.nullable(),
    }),
  ),
  /** Class id to its yearly allowance rate. */
  assetClasses: z.record(stored.id, stored.rate),
  gains: z.object({
    shareProceedsLimit: stored.amount,
    shareGainsLimit: stored.amount,
    movablesLimit: stored.amount,
    compensationLimit: stored.amount,
    vehiclesEachYear: z.int().min(0),
  }),
  wht: z.object({
    table: z.record(
      z.enum(WHT_KINDS),
      z.object({
        /** Null where the Regulations give no rate for that payee. */
        rates: z.record(z.enum(WHT_PAYEES), stored.rate.nullable()),
        doublesWithoutTaxId: z.boolean(),
      }),
    ),
    smallPayerLimit: stored.amount,
  }),
  /** Days are those of the month after the period. */
  due: z.object({
    vatDay: dayOfMonth,
    whtFederalDay: dayOfMonth,
    whtStateDay: dayOfMonth,
    payeDay: dayOfMonth,
    nhfDay: dayOfMonth,
    nhisDay: dayOfMonth,
    pensionWorkingDays: dayOfMonth,
    employerReturnDay: dayOfMonth,
    citMonths: z.int().min(1).max(24),
    pitMonth: z.int().min(1).max(12),
  }),
});
export type Rules = z.infer<typeof rulesSchema>;

/** A version of the rules. It is never changed in place. */
export const ruleSetSchema = z.object({
  id: stored.id,
  /** Counts up from 1 as versions are made. */
  sequence: z.int().min(1),
  version: stored.name,
  effectiveFrom: stored.day,
  ratesJson: stored.jsonOf(rulesSchema),
  createdAt: stored.instant,
});
export type RuleSet = z.infer<typeof ruleSetSchema>;
