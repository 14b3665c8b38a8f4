import { amountOfKobo, koboOf } from '../../utils/money';

/** Adds stored amounts as whole kobo, which is exact and, over a large run, far quicker than decimal.js. */
export const sumOfAmounts = (amounts: readonly string[]): string =>
  amountOfKobo(amounts.reduce((total, amount) => total + koboOf(amount), 0n));
