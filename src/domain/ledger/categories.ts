import type { Category, Treatment, VatStatus } from '../../types/category';
import type { Translate } from '../../types/message';
import type { TransactionType } from '../../types/transaction';

type Row = readonly [Treatment, VatStatus, Category['supply']?];

const INCOME = {
  sales: ['turnover', 'standard'],
  services: ['turnover', 'standard'],
  'farm-sales': ['turnover', 'zero'],
  'rent-received': ['turnover', 'exempt'],
  'other-income': ['turnover', 'standard'],
  interest: ['turnover', 'exempt'],
  grants: ['turnover', 'none'],
  'donations-received': ['turnover', 'none'],
  dues: ['turnover', 'none'],
  dividends: ['dividend', 'none'],
  'purchase-refund': ['purchaseRefund', 'standard', 'goods'],
  'capital-in': ['funding', 'none'],
  'loan-in': ['funding', 'none'],
  'transfer-in': ['funding', 'none'],
  'tax-refund': ['cashOnly', 'none'],
} as const satisfies Record<string, Row>;

const EXPENSE = {
  stock: ['stock', 'standard', 'goods'],
  rent: ['deductible', 'exempt'],
  utilities: ['deductible', 'standard'],
  fuel: ['deductible', 'none', 'goods'],
  transport: ['deductible', 'none'],
  'phone-internet': ['deductible', 'standard'],
  supplies: ['deductible', 'standard', 'goods'],
  repairs: ['deductible', 'standard'],
  marketing: ['deductible', 'standard'],
  'professional-fees': ['deductible', 'standard'],
  insurance: ['deductible', 'standard'],
  'bank-charges': ['deductible', 'none'],
  'loan-interest': ['deductible', 'exempt'],
  wages: ['deductible', 'none'],
  'other-expense': ['deductible', 'standard'],
  'sales-refund': ['salesRefund', 'standard'],
  donations: ['donation', 'none'],
  fines: ['addedBack', 'none'],
  depreciation: ['depreciation', 'none'],
  payroll: ['payroll', 'none'],
  drawings: ['cashOnly', 'none'],
  'loan-repayment': ['cashOnly', 'none'],
  'transfer-out': ['transfer', 'none'],
  'net-pay': ['cashOnly', 'none'],
  'vat-paid': ['cashOnly', 'none'],
  'wht-paid': ['cashOnly', 'none'],
  'paye-paid': ['cashOnly', 'none'],
  'pension-paid': ['cashOnly', 'none'],
  'nhf-paid': ['cashOnly', 'none'],
  'nhis-paid': ['cashOnly', 'none'],
  'income-tax-paid': ['cashOnly', 'none'],
} as const satisfies Record<string, Row>;

export type BuiltInCategoryId = keyof typeof INCOME | keyof typeof EXPENSE;

const categoriesOf = (type: Category['type'], rows: Record<string, Row>): Category[] =>
  Object.entries(rows).map(([id, [treatment, defaultVat, supply = 'services']]) => ({
    id,
    type,
    name: null,
    treatment,
    defaultVat,
    supply,
    archived: false,
  }));

export const BUILT_IN_CATEGORIES: readonly Category[] = [
  ...categoriesOf('income', INCOME),
  ...categoriesOf('expense', EXPENSE),
];

export const categoryName = (category: Pick<Category, 'id' | 'name'>, t: Translate): string =>
  category.name ?? t(`categories.${category.id as BuiltInCategoryId}`);

/** What an entry is to the taxes: its category's treatment, or its type where it has no category. */
export type EntryKind = Treatment | 'capex' | 'disposal' | 'uncategorised';

export const entryKindOf = (type: TransactionType, category: Category | undefined): EntryKind =>
  type === 'capex' || type === 'disposal' ? type : (category?.treatment ?? 'uncategorised');

const oneOf = (...kinds: EntryKind[]): ((kind: EntryKind) => boolean) => {
  const set = new Set(kinds);
  return (kind) => set.has(kind);
};

export const isCashOnly = oneOf('cashOnly', 'funding', 'transfer');
/** Costs that are booked without any money moving. */
export const movesNoCash = oneOf('depreciation', 'payroll');
/** Bears output VAT. */
export const isSale = oneOf('turnover', 'dividend', 'salesRefund', 'disposal');
/** Bears input VAT. */
export const isPurchase = oneOf('deductible', 'stock', 'addedBack', 'donation', 'capex', 'purchaseRefund');
export const isRefund = oneOf('salesRefund', 'purchaseRefund');
export const carriesVat = (kind: EntryKind): boolean => isSale(kind) || isPurchase(kind);
export const carriesWht = (kind: EntryKind): boolean => carriesVat(kind) && !isRefund(kind);
/** May be marked as not deductible, or as bought without the VAT that was due. */
export const canBeDisallowed = (kind: EntryKind): boolean => isPurchase(kind) && !isRefund(kind);

export const isMoneyIn = (type: TransactionType): boolean => type === 'income' || type === 'disposal';
