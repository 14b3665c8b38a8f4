import type { Transaction, TransactionValues } from '../../types/transaction';
import { amountOfKobo, money, NIL_AMOUNT, percentOf, toAmount } from '../../utils/money';
import { carriesVat, carriesWht, type EntryKind, isRefund, isSale } from './categories';
import { cashOf, koboOfEntry } from './totals';

export type FigureValues = Pick<
  TransactionValues,
  | 'amount'
  | 'vatStatus'
  | 'includesVat'
  | 'vatAmount'
  | 'vatWithheld'
  | 'whtRate'
  | 'whtAmount'
  | 'sellingCosts'
>;

export interface FigureContext {
  kind: EntryKind;
  vatRegistered: boolean;
  vatRate: string;
  /** The sale was invoiced with VAT, so it keeps that VAT even if the registration has since been backdated away. */
  invoicedWithVat?: boolean;
}

export interface EntryFigures extends Pick<
  Transaction,
  'amount' | 'vatStatus' | 'vatAmount' | 'vatWithheld' | 'whtRate' | 'whtAmount' | 'sellingCosts'
> {
  cash: string;
}

/** A business that is not registered charges no VAT, though it still pays it. */
export const takesVat = ({
  kind,
  vatRegistered,
  invoicedWithVat = false,
}: Omit<FigureContext, 'vatRate'>): boolean =>
  carriesVat(kind) && (vatRegistered || invoicedWithVat || !isSale(kind));

function vatOn({ amount, includesVat, vatAmount }: FigureValues, rate: string): string {
  if (vatAmount !== null) return vatAmount;
  return toAmount(
    includesVat ? money(amount).times(rate).div(money(rate).plus(100)) : percentOf(amount, rate),
  );
}

/** The value, VAT, WHT and cash of an entry. The form shows exactly what is then stored. */
export function entryFigures(values: FigureValues, context: FigureContext): EntryFigures {
  const { kind } = context;
  const vatStatus = takesVat(context) ? values.vatStatus : 'none';
  const isStandard = vatStatus === 'standard';
  const vatAmount = isStandard ? vatOn(values, context.vatRate) : NIL_AMOUNT;
  const amount = values.includesVat ? toAmount(money(values.amount).minus(vatAmount)) : values.amount;
  const whtRate = carriesWht(kind) ? values.whtRate : '0';
  const whtAmount = carriesWht(kind)
    ? (values.whtAmount ?? toAmount(percentOf(amount, whtRate)))
    : NIL_AMOUNT;
  const vatWithheld = values.vatWithheld && isStandard && isSale(kind) && !isRefund(kind);
  const sellingCosts = kind === 'disposal' ? values.sellingCosts : NIL_AMOUNT;
  const cash = cashOf({
    kind,
    vatWithheld,
    ...koboOfEntry({ amount, vatAmount, whtAmount, sellingCosts }),
  });
  return {
    amount,
    vatStatus,
    vatAmount,
    vatWithheld,
    whtRate,
    whtAmount,
    sellingCosts,
    cash: amountOfKobo(cash),
  };
}
