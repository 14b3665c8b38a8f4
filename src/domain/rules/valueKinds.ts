import { z } from 'zod';
import * as field from '../../types/fields';
import { fault, type Translate } from '../../types/message';
import { type Band, type Rules, rulesSchema } from '../../types/rules';
import { groupedAmount, naira } from '../../utils/money';
import { categoryName } from '../ledger/categories';
import type { CategoryIndex } from '../ledger/totals';

/** The kinds of value that a rule can hold: how each is typed, read back and put into words. */

export type SectorTerms = Omit<Rules['sectors'][number], 'sector'>;
export type TypedBand = Record<keyof Band, string>;
export interface TypedSector {
  exemptIncomeCategories: string[];
  exemptMonths: string;
  citRateOverride: string;
}
export type TypedRule = string | boolean | TypedBand[] | TypedSector | null;

export interface Wording {
  t: Translate;
  categories: CategoryIndex;
}

export interface ValueKind<Value = unknown> {
  control: 'rate' | 'amount' | 'whole' | 'switch' | 'nhfBase' | 'bands' | 'sector';
  /** A blank is an answer: there is no such rate. */
  mayBeBlank?: boolean;
  schema: z.ZodType<Value, TypedRule>;
  typed(value: Value): TypedRule;
  words(value: Value, wording: Wording): string;
}

/** Every decimal is shown, since a rule is quoted and not rounded. */
const rateWords = (value: string): string => `${value}%`;
const typedAmount = (value: string): string => groupedAmount(value).replace(/\.00$/, '');
const amountWords = (value: string): string => naira(value).replace(/\.00$/, '');

export const rate: ValueKind<string> = {
  control: 'rate',
  schema: field.requiredRate,
  typed: (value) => value,
  words: rateWords,
};

export const optionalRate: ValueKind<string | null> = {
  control: 'rate',
  mayBeBlank: true,
  schema: field.optionalRate,
  typed: (value) => value ?? '',
  words: (value, { t }) => (value === null ? t('rules.noRate') : rateWords(value)),
};

export const amount: ValueKind<string> = {
  control: 'amount',
  schema: field.requiredAmount,
  typed: typedAmount,
  words: amountWords,
};

export const whole = (least: number, most: number): ValueKind<number> => ({
  control: 'whole',
  schema: field.wholeNumber(least, most),
  typed: String,
  words: String,
});

export const yesOrNo: ValueKind<boolean> = {
  control: 'switch',
  schema: z.boolean(),
  typed: (value) => value,
  words: (value, { t }) => t(value ? 'common.yes' : 'common.no'),
};

export const nhfBase: ValueKind<Rules['payroll']['nhfBase']> = {
  control: 'nhfBase',
  schema: rulesSchema.shape.payroll.shape.nhfBase,
  typed: (value) => value,
  words: (value, { t }) => t(`rules.nhfBases.${value}`),
};

export const bands: ValueKind<Band[]> = {
  control: 'bands',
  schema: z
    .array(z.object({ width: field.optionalAmount, rate: field.requiredRate }))
    .pipe(rulesSchema.shape.pit.shape.bands),
  typed: (value) =>
    value.map((band) => ({ width: band.width === null ? '' : typedAmount(band.width), rate: band.rate })),
  words: (value, { t }) =>
    value
      .map((band) =>
        t('rules.bands.words', {
          width: band.width === null ? t('rules.bands.rest') : amountWords(band.width),
          rate: rateWords(band.rate),
        }),
      )
      .join('; '),
};

const MOST_EXEMPT_MONTHS = 1200;

/** Null where the sector has no rule. */
export const sectorTerms: ValueKind<SectorTerms | null> = {
  control: 'sector',
  schema: z
    .object({
      exemptIncomeCategories: z.array(z.string()),
      exemptMonths: z
        .string()
        .transform((typed) => typed.trim() || null)
        .pipe(field.wholeNumber(1, MOST_EXEMPT_MONTHS).nullable()),
      citRateOverride: field.optionalRate,
    })
    .refine((terms) => terms.exemptIncomeCategories.length > 0 || terms.citRateOverride !== null, {
      path: ['citRateOverride'],
      error: fault('rules.faults.emptySector'),
    })
    .nullable(),
  typed: (terms) =>
    terms && {
      exemptIncomeCategories: terms.exemptIncomeCategories,
      exemptMonths: String(terms.exemptMonths ?? ''),
      citRateOverride: terms.citRateOverride ?? '',
    },
  words(terms, { t, categories }) {
    if (terms === null) return t('rules.sector.none');
    const { exemptIncomeCategories, exemptMonths, citRateOverride } = terms;
    const names = exemptIncomeCategories
      .map((id) => categoryName(categories.get(id) ?? { id, name: id }, t))
      .join(', ');
    return [
      names && t('rules.sector.exemptWords', { names }),
      exemptMonths && t('rules.sector.monthsWords', { count: exemptMonths }),
      citRateOverride && t('rules.sector.rateWords', { rate: rateWords(citRateOverride) }),
    ]
      .filter(Boolean)
      .join('; ');
  },
};
