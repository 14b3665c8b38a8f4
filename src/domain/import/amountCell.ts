import { isBlankCell, plainText } from './cells';

export type DecimalMark = 'point' | 'comma';

/** Kobo, negative for a minus, brackets or `DR`. */
export type AmountCell = bigint | 'blank' | 'unreadable';

const LONGEST = 48;
const KOBO_LIMIT = 10n ** 17n;
const USUAL = /^(-?(?:\d{1,15}|[1-9]\d{0,2}(?:,\d{3}){1,4}))(?:\.(\d\d?))?$/;
// Saving as plain CSV on Windows turns ₦ into a question mark, and opening UTF-8 there turns it into three letters.
const NAIRA = /₦|â‚¦|ngn|naira|^[?\uFFFD#]|(?<=^[-+(] ?)[?\uFFFD]|(?<![a-z])n(?= ?[-\d(.])/i;
const SIDE = /^(dr|cr)\.?(?![a-z])|(?<![a-z])\(?(dr|cr|db|od|(?<=\d ?)[cd])\.?\)?$/i;
const NUMBER = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d*))?$/;
const EXPONENT = /^(\d)(?:\.(\d+))?e([+-]?\d{1,2})$/i;

function koboOfDigits(whole: string, fraction: string): bigint | null {
  const kobo = BigInt(whole + fraction.slice(0, 2).padEnd(2, '0'));
  const rest = fraction.slice(2);
  // A spreadsheet's binary fractions leave dust far down: 1025.0999999999999.
  if (/^(0*$|0000)/.test(rest)) return kobo;
  return rest.startsWith('9999') ? kobo + 1n : null;
}

function readUnsigned(text: string): bigint | null {
  const [, lead, tail = '', power] = EXPONENT.exec(text) ?? [];
  if (lead !== undefined) {
    const point = 1 + Number(power);
    const digits = '0'.repeat(Math.max(0, -point)) + (lead + tail).padEnd(point, '0');
    return koboOfDigits(digits.slice(0, Math.max(0, point)), digits.slice(Math.max(0, point)));
  }
  const [, whole, fraction = ''] = NUMBER.exec(text) ?? [];
  if (whole === undefined || whole + fraction === '') return null;
  // 1.250 is 1,250 where the comma is the decimal mark.
  if (fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) return null;
  return koboOfDigits(whole.replace(/[, ]/g, ''), fraction);
}

/** Whether a cell says `DR` or `CR` beside its figure. */
export const namesItsSide = (cell: string): boolean => SIDE.test(plainText(cell));

/**
 * Reads a sum of naira as banks and spreadsheets write it: `₦2,400.00`, `NGN 950.5`, `(7,500.00)`, `50.00 DR`.
 * Anything that could mean two different sums, such as `12,5`, is unreadable.
 */
export function readAmountCell(cell: string, mark: DecimalMark = 'point'): AmountCell {
  if (cell === '') return 'blank';
  const usual = mark === 'point' ? USUAL.exec(cell) : null;
  if (usual?.[1]) return BigInt(usual[1].replaceAll(',', '') + (usual[2] ?? '').padEnd(2, '0'));
  if (cell.length > LONGEST) return 'unreadable';

  let text = plainText(cell).replace(/^'/, '').trim();
  const [said, before, after] = SIDE.exec(text) ?? [];
  const isCredit = /^c/i.test(before ?? after ?? '');
  if (said !== undefined) text = text.replace(SIDE, '').trim();
  text = text.replace(NAIRA, '').trim();
  if (isBlankCell(text)) return 'blank';

  const signed = /^\((.*)\)$|^-(.*)$|^(.*)-$/.exec(text);
  const digits = (signed ? (signed[1] ?? signed[2] ?? signed[3] ?? '') : text.replace(/^\+/, '')).trim();
  const kobo = readUnsigned(
    mark === 'point' ? digits : digits.replace(/[.,]/g, (found) => (found === ',' ? '.' : ',')),
  );
  if (kobo === null || kobo >= KOBO_LIMIT || (signed && isCredit)) return 'unreadable';
  return signed || (said !== undefined && !isCredit) ? -kobo : kobo;
}
