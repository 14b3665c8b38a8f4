import { z } from 'zod';
import { isDay } from '../utils/dates';

/** The shapes that values take in the database and in a backup. `fields.ts` reads typed text into them. */

export const MOST_NAME_LENGTH = 200;
export const MOST_TEXT_LENGTH = 2000;

export const id = z.string().regex(/^[\w./-]{1,80}$/);
/** Sixteen digits leave room for a posted total above the typed limit, and still fit SQLite's integers as kobo. */
export const amount = z.string().regex(/^(0|[1-9]\d{0,15})\.\d\d$/);
export const signedAmount = z.string().regex(/^-?(0|[1-9]\d*)\.\d\d$/);
/** A calculated figure, which is never rounded. */
export const exact = z.string().regex(/^-?\d+(\.\d+)?$/);
export const rate = z.string().regex(/^(100|\d{1,2}(\.\d{1,6})?)$/);
export const day = z.string().refine(isDay);
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instant = z.iso.datetime();

// SQLite cuts text at a NUL.
const withoutNul = /^[^\0]*$/;
export const name = z.string().min(1).max(MOST_NAME_LENGTH).regex(withoutNul);
export const text = z.string().max(MOST_TEXT_LENGTH).regex(withoutNul);

/** JSON text whose content must fit a schema. */
export const jsonOf = (content: z.ZodType): z.ZodType<string, string> =>
  z.string().superRefine((json, context) => {
    try {
      content.parse(JSON.parse(json));
    } catch (error) {
      context.addIssue({
        code: 'custom',
        message: error instanceof z.ZodError ? z.prettifyError(error) : String(error),
      });
    }
  });
