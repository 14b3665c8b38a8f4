import { inEnglish } from '../../src/i18n';
import { Refusal } from '../../src/types/message';

/** Anything thrown, as one line of English. */
export function failureText(error: unknown): string {
  const text =
    error instanceof Refusal
      ? inEnglish(error.reason.key, error.reason.values)
      : error instanceof Error
        ? error.message
        : String(error);
  return text.replace(/\s*\n\s*/g, ' ');
}
