import { z } from 'zod';
import { isDay } from '../utils/dates';
import { money, NIL_AMOUNT } from '../utils/money';
import { readTypedAmount } from '../utils/typedAmount';
import { fault, readFault, Refusal } from './message';
import { MOST_NAME_LENGTH, MOST_TEXT_LENGTH } from './stored';

/** Form fields: each takes text as it was typed and gives the stored form, or a fault that names the cause. */

type Field<Output> = z.ZodType<Output, string>;
type Reader<Output> = (typed: string, fail: (message: string) => never) => Output;

const field = <Output>(read: Reader<Output>): Field<Output> =>
  z.string().transform((typed, context) =>
    read(typed, (message) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }),
  );

const orElse =
  <Output, Blank>(blank: Blank, read: Reader<Output>): Reader<Output | Blank> =>
  (typed, fail) =>
    typed.trim() === '' ? blank : read(typed, fail);

const readAmount: Reader<string> = (typed, fail) => {
  const read = readTypedAmount(typed);
  return typeof read === 'string' ? read : fail(fault(`faults.amount.${read.fault}`, read));
};

const readSignedAmount: Reader<string> = (typed, fail) => {
  const unsigned = typed.replace(/^([\s₦$]*)[-−]/, '$1');
  const read = readAmount(unsigned, fail);
  return unsigned === typed || read === NIL_AMOUNT ? read : `-${read}`;
};

const readRate: Reader<string> = (typed, fail) => {
  const digits = typed.trim().replace(/\s*%$/, '');
  return /^(\d+\.?\d{0,6}|\.\d{1,6})$/.test(digits) && money(digits).lte(100)
    ? money(digits).toFixed()
    : fail(fault('faults.rate'));
};

const readDay: Reader<string> = (typed, fail) =>
  isDay(typed) ? typed : fail(fault(typed.trim() === '' ? 'faults.dateMissing' : 'faults.date'));

const readText =
  (most: number): Reader<string> =>
  (typed, fail) => {
    // The two code units dropped here cannot be stored: a NUL, and half of a surrogate pair.
    const text = typed
      .replace(/[\0\p{Cs}]/gu, '')
      .trim()
      .normalize('NFC');
    return text.length <= most ? text : fail(fault('faults.tooLong', { most }));
  };

export const amountAboveNil = field<string>((typed, fail) => {
  const read = readAmount(typed, fail);
  return read === NIL_AMOUNT ? fail(fault('faults.amount.nil')) : read;
});
/** Nil is an answer, but a blank is not. */
export const requiredAmount = field(readAmount);
export const amountOrNil = field(orElse(NIL_AMOUNT, readAmount));
/** A blank stays unknown. */
export const optionalAmount = field(orElse(null, readAmount));
export const signedAmountOrNil = field(orElse(NIL_AMOUNT, readSignedAmount));

export const requiredRate = field(readRate);
export const rateOrNil = field(orElse('0', readRate));
export const optionalRate = field(orElse(null, readRate));

export const requiredDay = field(readDay);
export const optionalDay = field(orElse(null, readDay));

export const requiredName = field<string>((typed, fail) => {
  const read = readText(MOST_NAME_LENGTH)(typed, fail);
  return read === '' ? fail(fault('faults.required')) : read;
});
export const optionalName = field(orElse(null, readText(MOST_NAME_LENGTH)));
export const freeText = field(readText(MOST_TEXT_LENGTH));

/** A select's value: blank when nothing is chosen. */
export const requiredChoice = field<string>((typed, fail) => typed || fail(fault('faults.choose')));
export const optionalChoice = field((typed) => typed || null);
export const optionalOneOf = <Option extends string>(options: readonly Option[]): Field<Option | null> =>
  field(
    orElse(null, (typed, fail) => options.find((option) => option === typed) ?? fail(fault('faults.choose'))),
  );

export const wholeNumber = (least: number, most: number): Field<number> =>
  field((typed, fail) => {
    const value = Number(typed);
    return /^\s*\d+\s*$/.test(typed) && value >= least && value <= most
      ? value
      : fail(fault('faults.wholeNumber', { least, most }));
  });

/** Services read a form's values through the form's own schema, so each rule is declared once. */
export function parseForm<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const { key, values } = readFault(issue?.message ?? result.error.message);
  throw new Refusal(key, values, { field: issue?.path.join('.') });
}
