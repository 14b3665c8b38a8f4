export type AmountFault =
  | { fault: 'empty' | 'secondPoint' | 'decimals' | 'separatorAfterPoint' | 'separator' | 'tooLarge' }
  | { fault: 'character'; character: string };

/** Typed amounts stay below 10¹⁵. */
const MOST_WHOLE_DIGITS = 15;

/**
 * Reads an amount as people type or paste it and returns it with two decimals.
 * A separator is dropped only where that cannot change the value, so `12,5` is a fault and never 125.
 */
export function readTypedAmount(typed: string): string | AmountFault {
  const text = typed
    .replace(/[₦$]/g, '')
    .replace(/[\s\u200B]/g, ' ')
    .trim();
  const character = /[^\d., ]/u.exec(text)?.[0];
  if (character !== undefined) return { fault: 'character', character };
  if (!/\d/.test(text)) return { fault: 'empty' };

  const [whole = '', fraction = '', ...rest] = text.split('.');
  if (rest.length > 0) return { fault: 'secondPoint' };
  if (/[, ]/.test(fraction)) return { fault: 'separatorAfterPoint' };
  if (fraction.length > 2) return { fault: 'decimals' };
  if (/[, ](?!\d{3}(?!\d))/.test(whole)) return { fault: 'separator' };

  const digits = whole.replace(/[, ]/g, '').replace(/^0+/, '');
  if (digits.length > MOST_WHOLE_DIGITS) return { fault: 'tooLarge' };
  return `${digits || '0'}.${fraction.padEnd(2, '0')}`;
}
