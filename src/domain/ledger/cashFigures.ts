import { amountOfKobo, koboOf } from '../../utils/money';
import { carriesWht } from './categories';
import { type EntryFigures, entryFigures, type FigureContext, type FigureValues } from './entryFigures';
import { splitCash } from './workBack';

/**
 * `entryFigures`, or where the amount is a bank line's cash, the figures that give exactly that cash.
 * Null when no value can give it.
 */
export function figuresOf(
  values: FigureValues & { amountIsCash: boolean },
  context: FigureContext,
): EntryFigures | null {
  if (!values.amountIsCash) return entryFigures(values, context);
  const plain = { ...values, includesVat: false };
  // Which taxes apply does not depend on the amount, so the cash can stand in for the value to find that out.
  const applied = entryFigures(plain, context);
  const typedVat = applied.vatStatus === 'standard' ? values.vatAmount : applied.vatAmount;
  const typedWht = carriesWht(context.kind) ? values.whtAmount : applied.whtAmount;

  // A tax given as a figure is taken out first, and those given as rates are worked back from the rest.
  const rest =
    koboOf(values.amount) +
    koboOf(applied.sellingCosts) +
    (typedWht === null ? 0n : koboOf(typedWht)) -
    (typedVat === null || applied.vatWithheld ? 0n : koboOf(typedVat));
  const split = splitCash(amountOfKobo(rest), {
    vatRate: typedVat === null ? context.vatRate : '0',
    whtRate: typedWht === null ? applied.whtRate : '0',
    vatWithheld: applied.vatWithheld,
  });
  if (!split) return null;
  return entryFigures(
    {
      ...plain,
      amount: split.amount,
      vatAmount: typedVat ?? split.vatAmount,
      whtAmount: typedWht ?? split.whtAmount,
    },
    context,
  );
}
