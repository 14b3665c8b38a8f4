import { PAID_BY } from '../../domain/tax/dueItems';
import { findLine } from '../../domain/tax/lines';
import { changedFigures, type DueItem } from '../../domain/tax/payments';
import { Refusal } from '../../types/message';
import { BLANK_TRANSACTION, type Transaction } from '../../types/transaction';
import type { TaxPaymentInput } from '../../types/year';
import type { Line } from '../../types/yearFigures';
import { entriesInGroups } from '../database/totalsQueries';
import type { Books } from './books';
import { saveEntry } from './entries';
import { duesIn, taxPositionIn } from './taxes';

/** More than any one period's payments. */
const MOST_PAYMENTS_LISTED = 500;

export interface DueDetail {
  item: DueItem;
  /** The entries that name this item's period. */
  payments: Transaction[];
  /** The declared figures that are no longer as they were filed. */
  differences: { line: Line | undefined; before: string; after: string }[];
}

export const loadDueDetail = (books: Books, id: string): Promise<DueDetail> =>
  books.read(async (repo) => {
    const item = (await duesIn(repo, books.today())).items.find((due) => due.id === id);
    if (!item) throw new Refusal('due.gone');
    const { facts, years } = await taxPositionIn(repo);
    const paidBy = PAID_BY[item.kind];
    const groups = facts.groups.filter(
      ({ category, whtAuthority, taxPeriod, paidMonth }) =>
        paidMonth !== null &&
        taxPeriod === item.period &&
        category === paidBy?.category &&
        whtAuthority === paidBy.whtAuthority,
    );
    return {
      item,
      payments: await entriesInGroups(repo, groups, { limit: MOST_PAYMENTS_LISTED }),
      differences: changedFigures(item.filing?.figures ?? {}, item.figures).map(
        ({ id: lineId, before, after }) => ({ line: findLine(years, lineId), before, after }),
      ),
    };
  });

/** Makes the cash-only ledger entry that pays a due item. */
export async function recordTaxPayment(
  books: Books,
  entryId: string,
  item: DueItem,
  input: TaxPaymentInput,
): Promise<void> {
  const paidBy = PAID_BY[item.kind];
  if (!paidBy) throw new Refusal('due.nothingToPay');
  await saveEntry(books, entryId, { ...BLANK_TRANSACTION, ...paidBy, ...input, taxPeriod: item.period });
}
