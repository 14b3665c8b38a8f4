import type { Recategorising } from '../../types/category';
import { Refusal } from '../../types/message';
import {
  BLANK_TRANSACTION,
  isScrapped,
  type Transaction,
  type TransactionInput,
  type TransactionValues,
} from '../../types/transaction';
import type { Day } from '../../utils/dates';
import { groupedAmount, NIL_AMOUNT } from '../../utils/money';
import type { Profile } from '../profile';
import { figuresOf } from './cashFigures';
import { movesNoCash } from './categories';
import { buildEntry, figureContextOf } from './entry';
import { taxPeriodUnitOf, usualTaxPeriod } from './entryDefaults';
import { kindOfEntry, settlementOf } from './totals';

/** A stored entry, turned back into the values that would make it. */
const valuesOf = (entry: Transaction, amountIsCash: boolean): TransactionValues => ({
  ...entry,
  amount: amountIsCash ? settlementOf(entry) : entry.amount,
  amountIsCash,
  includesVat: false,
  paid: entry.paidOn !== null,
  counterparty: null,
  addToRegister: false,
  assetClass: null,
});

const shown = (amount: string): string => (amount === NIL_AMOUNT ? '' : groupedAmount(amount));

/** The form for an entry. Saved as it is, it gives the same figures. */
export function inputOfEntry(entry: Transaction, counterparty: string, profile: Profile): TransactionInput {
  const isBankLine = entry.importId !== null || kindOfEntry(entry, profile.categories) === 'uncategorised';
  const values = valuesOf(entry, isBankLine && !/^(-|0\.00)/.test(settlementOf(entry)));
  const context = figureContextOf(profile, entry, entry);
  // A tax left blank follows the amount as that is edited, so each is left blank wherever its rate gives it.
  const taxes = [
    { vatAmount: null, whtAmount: null },
    { vatAmount: entry.vatAmount, whtAmount: null },
    { vatAmount: null, whtAmount: entry.whtAmount },
  ].find((blanks) => {
    const figures = figuresOf({ ...values, ...blanks }, context);
    return figures?.vatAmount === entry.vatAmount && figures.whtAmount === entry.whtAmount;
  });
  const { vatAmount, whtAmount } = taxes ?? entry;
  return {
    type: entry.type,
    date: entry.date,
    paid: values.paid,
    // A blank follows the date, which the day on a bank statement must not do.
    paidOn: entry.paidOn === entry.date && !isBankLine ? '' : (entry.paidOn ?? ''),
    category: entry.category ?? '',
    description: entry.description,
    amount: groupedAmount(values.amount),
    scrapped: isScrapped(entry),
    amountIsCash: values.amountIsCash,
    includesVat: false,
    vatStatus: entry.vatStatus,
    vatAmount: vatAmount === null ? '' : groupedAmount(vatAmount),
    vatUse: entry.vatUse,
    vatWithheld: entry.vatWithheld,
    vatNotCharged: entry.vatNotCharged,
    whtRate: entry.whtRate === '0' ? '' : entry.whtRate,
    whtAmount: whtAmount === null ? '' : groupedAmount(whtAmount),
    whtKind: entry.whtKind ?? '',
    whtAuthority: entry.whtAuthority,
    whtNoteReceived: entry.whtNoteReceived,
    counterparty,
    invoiceNumber: entry.invoiceNumber,
    deductible: entry.deductible,
    // Capex that was kept out of the register stays out; an entry that is turned into capex goes in.
    addToRegister: entry.type !== 'capex',
    assetClass: BLANK_TRANSACTION.assetClass,
    assetId: entry.assetId ?? '',
    sellingCosts: shown(entry.sellingCosts),
    gainRelief: entry.gainRelief ?? '',
    reinvested: shown(entry.reinvested),
    inventoryItemId: entry.inventoryItemId ?? '',
    taxPeriod: entry.taxPeriod ?? '',
  };
}

/** The form for another entry like this one, without what can only be true of one. */
export const inputOfCopy = (original: TransactionInput, date: Day, profile: Profile): TransactionInput => ({
  ...original,
  date,
  paidOn: '',
  invoiceNumber: '',
  whtNoteReceived: false,
  addToRegister: true,
  assetId: '',
  taxPeriod: usualTaxPeriod(original.category, date, profile.years),
});

/** The entry under another category, rebuilt by that category's rules. Its cash stays as it was. */
export function recategorised(
  entry: Transaction,
  { category, vatStatus, whtRate }: Recategorising,
  profile: Profile,
  updatedAt: string,
): Transaction {
  const [was, becomes] = [entry, { ...entry, category }].map((each) =>
    movesNoCash(kindOfEntry(each, profile.categories)),
  );
  if (was !== becomes) throw new Refusal('lists.faults.noCash', undefined, { field: 'category' });
  const values: TransactionValues = {
    ...valuesOf(entry, true),
    category,
    taxPeriod: taxPeriodUnitOf(category) === taxPeriodUnitOf(entry.category) ? entry.taxPeriod : null,
    ...(vatStatus !== null && vatStatus !== entry.vatStatus && { vatStatus, vatAmount: null }),
    ...(whtRate !== null && { whtRate, whtAmount: null }),
  };
  const { id, counterpartyId, payrollRunId, importId } = entry;
  return buildEntry(values, { id, counterpartyId, payrollRunId, importId, updatedAt }, profile, entry);
}
