import { amountOfKobo, groupedAmount, koboOf, NIL_AMOUNT } from '../../utils/money';

/** Adds stored amounts as whole kobo, which is exact and, over a large run, far quicker than decimal.js. */
export const sumOfAmounts = (amounts: readonly string[]): string =>
  amountOfKobo(amounts.reduce((total, amount) => total + koboOf(amount), 0n));

/** A stored amount as a form shows it, with nil left blank. */
export const asTyped = (amount: string): string => (amount === NIL_AMOUNT ? '' : groupedAmount(amount));
