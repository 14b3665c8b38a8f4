import type { PillProps } from '../../components';
import { categoryName, isCashOnly, isMoneyIn } from '../../domain/ledger/categories';
import { lockOf } from '../../domain/ledger/entry';
import { kindOfEntry } from '../../domain/ledger/totals';
import type { Profile } from '../../domain/profile';
import type { ListedEntry } from '../../services/books/ledger';
import type { Translate } from '../../types/message';
import { isScrapped, type Transaction } from '../../types/transaction';
import { NIL_AMOUNT } from '../../utils/money';

/** Its category, or its type where it has none. */
export function kindNameOf(entry: Transaction, { categories }: Profile, t: Translate): string {
  const category = categories.get(entry.category ?? '');
  if (category) return categoryName(category, t);
  return t(`ledger.withoutCategory.${isScrapped(entry) ? 'scrapped' : entry.type}`);
}

export const titleOf = (entry: ListedEntry, profile: Profile, t: Translate): string =>
  entry.description || (entry.counterparty ?? kindNameOf(entry, profile, t));

export function cashLabelOf(type: Transaction['type'], isPaid: boolean, t: Translate): string {
  if (isMoneyIn(type)) return t(isPaid ? 'entry.figures.cashIn' : 'entry.figures.toCollect');
  return t(isPaid ? 'entry.figures.cashOut' : 'entry.figures.toPay');
}

/** What sets an entry apart from a paid, ordinary one. */
export function statusPillsOf(entry: Transaction, profile: Profile, t: Translate): PillProps[] {
  const kind = kindOfEntry(entry, profile.categories);
  const pills: (PillProps | false)[] = [
    kind === 'uncategorised' && { label: t('ledger.statuses.uncategorised'), tone: 'warning' },
    entry.paidOn === null && { label: t('ledger.statuses.unpaid'), tone: 'warning' },
    isCashOnly(kind) && { label: t('ledger.pills.cashOnly') },
    (!entry.deductible || entry.vatNotCharged) && { label: t('ledger.pills.notDeductible'), tone: 'danger' },
    lockOf(entry, profile.years) === 'payroll' && { label: t('ledger.pills.payroll'), icon: 'lock' },
  ];
  return pills.filter((pill) => pill !== false);
}

export function taxPillsOf(entry: Transaction, t: Translate): PillProps[] {
  const pills: (PillProps | false)[] = [
    entry.vatAmount !== NIL_AMOUNT && { label: t('entry.figures.vat'), tone: 'info' },
    entry.whtAmount !== NIL_AMOUNT && { label: t('entry.figures.wht'), tone: 'accent' },
  ];
  return pills.filter((pill) => pill !== false);
}
