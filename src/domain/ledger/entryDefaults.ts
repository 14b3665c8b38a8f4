import type { VatStatus } from '../../types/category';
import type { Company } from '../../types/company';
import { BLANK_TRANSACTION, type TransactionInput, type TransactionType } from '../../types/transaction';
import type { FiscalYear } from '../../types/year';
import { type Day, monthOf, shiftMonth } from '../../utils/dates';
import type { Profile } from '../profile';
import { monthsOfYear, vatRegisteredOn, yearHolding } from '../years';
import type { BuiltInCategoryId } from './categories';

const TAX_PAYMENTS = new Map<string, 'month' | 'year'>([
  ['vat-paid', 'month'],
  ['wht-paid', 'month'],
  ['paye-paid', 'month'],
  ['pension-paid', 'month'],
  ['nhf-paid', 'month'],
  ['nhis-paid', 'month'],
  ['income-tax-paid', 'year'],
] satisfies [BuiltInCategoryId, 'month' | 'year'][]);

/** Whether a payment in this category settles a month or a fiscal year, if it is a tax payment at all. */
export const taxPeriodUnitOf = (category: string | null): 'month' | 'year' | undefined =>
  TAX_PAYMENTS.get(category ?? '');

/** Every period that a payment in this category could settle, oldest first, from the one before the books began. */
export function taxPeriodsOf(category: string | null, years: Profile['years']): string[] {
  const unit = taxPeriodUnitOf(category);
  const [first] = years;
  if (!unit || !first) return [];
  return unit === 'month'
    ? [shiftMonth(monthOf(first.startDate), -1), ...years.flatMap(monthsOfYear)]
    : [String(Number(first.id) - 1), ...years.map((year) => year.id)];
}

/** Tax is paid in arrears, so a payment most likely settles the period before its own. */
export function usualTaxPeriod(category: string | null, date: Day, years: Profile['years']): string {
  const unit = taxPeriodUnitOf(category);
  const year = yearHolding(years, date);
  if (!unit || !year) return '';
  return unit === 'month' ? shiftMonth(monthOf(date), -1) : String(Number(year.id) - 1);
}

export function usualCategory(type: TransactionType, { company, categories }: Profile): string {
  const id = type === 'income' ? usualIncomeOf(company) : '';
  return categories.get(id)?.archived === false ? id : '';
}

function usualIncomeOf(company: Company): BuiltInCategoryId {
  if (company.entityType === 'ngo') return 'grants';
  return company.sector === 'agriculture' ? 'farm-sales' : 'sales';
}

/** Land, buildings and securities are exempt from VAT (Nigeria Tax Act 2025, s.185). */
const EXEMPT_ASSET_CLASSES = ['land', 'building', 'shares'];

type Subject = Pick<TransactionInput, 'type' | 'category' | 'date' | 'scrapped'> & { assetClass?: string };

/** VAT follows the category. A business that is not registered starts with none, and adds what an invoice shows. */
export function usualVatStatus(
  { type, category, date, scrapped, assetClass = '' }: Subject,
  profile: Profile,
): VatStatus {
  if (scrapped || !vatRegisteredOn(profile.company, date)) return 'none';
  if (type === 'capex' || type === 'disposal') {
    return EXEMPT_ASSET_CLASSES.includes(assetClass) ? 'exempt' : 'standard';
  }
  return profile.categories.get(category)?.defaultVat ?? 'none';
}

/** Today, unless the user is working in another open year: then the day of that year nearest to today. */
export function usualDate(today: Day, activeYear: FiscalYear): Day {
  if (activeYear.status === 'closed') return today;
  if (today < activeYear.startDate) return activeYear.startDate;
  return today > activeYear.endDate ? activeYear.endDate : today;
}

/** A new entry's form: what was given, and the usual value of all that follows from it. */
export function newEntryInput(
  given: Partial<TransactionInput> & { date: Day },
  profile: Profile,
): TransactionInput {
  const { type = BLANK_TRANSACTION.type, date } = given;
  const { category = usualCategory(type, profile) } = given;
  return {
    ...BLANK_TRANSACTION,
    category,
    vatStatus: usualVatStatus({ ...given, type, category }, profile),
    taxPeriod: usualTaxPeriod(category, date, profile.years),
    ...given,
  };
}
