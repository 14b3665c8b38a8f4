import Decimal from 'decimal.js';

/** decimal.js's default of 20 digits loses kobo on sums near the ₦10¹⁵ limit. */
const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

export type Money = Decimal;
/** Never a JavaScript number, so that floating point cannot reach a figure. */
export type MoneyLike = Decimal | string;

export const money = (value: MoneyLike): Money => (typeof value === 'string' ? new Exact(value) : value);

export const NIL: Money = money('0');
export const NIL_AMOUNT = '0.00';

export const sumOf = (values: readonly MoneyLike[]): Money =>
  values.reduce<Money>((total, value) => total.plus(value), NIL);
export const lesserOf = (a: MoneyLike, b: MoneyLike): Money => money(money(a).lte(b) ? a : b);
export const greaterOf = (a: MoneyLike, b: MoneyLike): Money => money(money(a).gte(b) ? a : b);
export const atLeastNil = (value: MoneyLike): Money => greaterOf(value, NIL);
export const percentOf = (value: MoneyLike, rate: MoneyLike): Money => money(value).times(rate).div(100);

/** Division leaves dust in the last of the 40 digits, which must not decide an exact half kobo. */
const DUST_PLACES = 18;

const STORED_FORM = /^(0|-?[1-9]\d{0,30})\.\d\d$/;

/** Rounds half-up to kobo. This is the stored and exported form: `1250000.50`, never `-0.00`. */
export function toAmount(value: MoneyLike): string {
  if (typeof value === 'string' && STORED_FORM.test(value)) return value;
  const exact = money(value);
  const fixed = (exact.dp() > DUST_PLACES ? exact.toDP(DUST_PLACES) : exact).toFixed(2);
  return fixed === '-0.00' ? NIL_AMOUNT : fixed;
}

export const roundToKobo = (value: MoneyLike): Money => money(toAmount(value));

/** Kobo in a stored amount, which always has two decimals. */
export const koboOf = (amount: string): bigint => BigInt(amount.replace('.', ''));

export function amountOfKobo(kobo: bigint): string {
  const digits = (kobo < 0n ? -kobo : kobo).toString().padStart(3, '0');
  return `${kobo < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `1,250,000.50` */
export const groupedAmount = (value: MoneyLike): string => toAmount(value).replace(/\B(?=(\d{3})+\.)/g, ',');

/** `₦1,250,000.50` or `-₦40.00` */
export const naira = (value: MoneyLike): string => groupedAmount(value).replace(/^-?/, '$&₦');

/** `7.5%`, with at most two decimals. */
export const percentText = (rate: MoneyLike): string => `${money(rate).toDP(2).toFixed()}%`;
