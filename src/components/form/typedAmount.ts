import { groupedAmount, money } from '../../utils/money';

/** A stored amount as an AmountField starts with it: grouped in thousands, and blank for nil. */
export const typedAmountOf = (amount: string | null): string =>
  !amount || money(amount).isZero() ? '' : groupedAmount(amount);
