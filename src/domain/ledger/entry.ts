import { Refusal } from '../../types/message';
import { isScrapped, type Transaction, type TransactionValues } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import { koboOf, NIL_AMOUNT } from '../../utils/money';
import type { Profile } from '../profile';
import { rulesOn } from '../rules/versions';
import { openYearFor, vatRegisteredOn, yearHolding } from '../years';
import { canBeDisallowed, isCashOnly, isMoneyIn, isPurchase, isSale, movesNoCash } from './categories';
import type { FigureContext } from './entryFigures';
import { figuresOf } from './cashFigures';
import { kindOfEntry } from './totals';

export const figureContextOf = (
  profile: Profile,
  { type, category, date }: Pick<TransactionValues, 'type' | 'category' | 'date'>,
  before?: Transaction,
): FigureContext => ({
  kind: kindOfEntry({ type, category }, profile.categories),
  vatRegistered: vatRegisteredOn(profile.company, date),
  vatRate: rulesOn(profile.ruleVersions, date).rules.vat.rate,
  invoicedWithVat:
    before !== undefined &&
    before.date === date &&
    before.vatStatus !== 'none' &&
    isSale(kindOfEntry(before, profile.categories)),
});

/** A payment may fall in a year that is not added yet, but not before the books began or in a closed year. */
export function checkPaymentDay(profile: Profile, paidOn: Day): void {
  if (paidOn <= (profile.years.at(-1)?.endDate ?? paidOn)) openYearFor(profile.years, paidOn, 'paidOn');
}

export type EntryLinks = Pick<
  Transaction,
  'id' | 'counterpartyId' | 'payrollRunId' | 'importId' | 'updatedAt'
>;

/** Turns a form's values into the stored entry. Fields that do not apply to its kind are set aside. */
export function buildEntry(
  values: TransactionValues,
  links: EntryLinks,
  profile: Profile,
  before?: Transaction,
): Transaction {
  const { type, date } = values;
  const year = openYearFor(profile.years, date, 'date');
  const category = type === 'income' || type === 'expense' ? values.category : null;
  if (category !== null && profile.categories.get(category)?.type !== type) {
    throw new Refusal('faults.entry.category', undefined, { field: 'category' });
  }

  const context = figureContextOf(profile, { type, category, date }, before);
  const { kind } = context;
  if (kind === 'payroll' && links.payrollRunId === null) {
    throw new Refusal('faults.entry.payrollCategory', undefined, { field: 'category' });
  }
  const paidOn = movesNoCash(kind) ? date : values.paid ? (values.paidOn ?? date) : null;
  if (paidOn !== null && paidOn !== date) checkPaymentDay(profile, paidOn);

  const worked = figuresOf(values, context);
  if (!worked) throw new Refusal('entry.faults.noValue', undefined, { field: 'amount' });
  const { cash: _cash, ...figures } = worked;
  const amount = koboOf(figures.amount);
  const scrapped = isScrapped(values);
  if ((amount <= 0n && !scrapped) || koboOf(figures.vatAmount) > amount) {
    throw new Refusal('faults.entry.vatTooLarge', undefined, { field: 'vatAmount' });
  }
  if (koboOf(figures.whtAmount) > amount) {
    throw new Refusal('faults.entry.whtTooLarge', undefined, { field: 'whtAmount' });
  }

  const hasWht = figures.whtAmount !== NIL_AMOUNT;
  const gainRelief = kind === 'disposal' ? values.gainRelief : null;
  if (scrapped && gainRelief === 'reinvested') {
    throw new Refusal('entry.faults.nothingToReinvest', undefined, { field: 'gainRelief' });
  }
  return {
    ...links,
    ...figures,
    fiscalYearId: year.id,
    date,
    paidOn,
    type,
    category,
    description: values.description,
    invoiceNumber: values.invoiceNumber,
    vatRegistered: context.vatRegistered,
    vatUse: isPurchase(kind) && figures.vatStatus === 'standard' ? values.vatUse : 'shared',
    vatNotCharged: values.vatNotCharged && canBeDisallowed(kind) && figures.vatAmount === NIL_AMOUNT,
    whtKind: hasWht ? values.whtKind : null,
    whtAuthority: (hasWht && !isMoneyIn(type)) || category === 'wht-paid' ? values.whtAuthority : 'federal',
    whtNoteReceived: values.whtNoteReceived && hasWht && isMoneyIn(type),
    deductible: values.deductible || !canBeDisallowed(kind),
    assetId: kind === 'disposal' ? values.assetId : null,
    gainRelief,
    reinvested: gainRelief === 'reinvested' ? values.reinvested : NIL_AMOUNT,
    inventoryItemId: kind === 'stock' ? values.inventoryItemId : null,
    taxPeriod: isCashOnly(kind) ? values.taxPeriod : null,
  };
}

/** Why an entry cannot be edited or deleted, if it cannot. The database holds the same rule. */
export function lockOf(entry: Transaction, years: Profile['years']): 'payroll' | 'closed' | null {
  if (entry.payrollRunId !== null) return 'payroll';
  return isClosedOn(entry.date, years) || isClosedOn(entry.paidOn, years) ? 'closed' : null;
}

export const isClosedOn = (day: Day | null, years: Profile['years']): boolean =>
  day !== null && yearHolding(years, day)?.status === 'closed';
