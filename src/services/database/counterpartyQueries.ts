import { foldText } from '../../domain/ledger/searchText';
import type { Counterparty } from '../../types/counterparty';
import type { Transaction, TransactionType } from '../../types/transaction';
import { firstDayOf, lastDayOf, type Month } from '../../utils/dates';
import { EDITABLE } from './ledgerQueries';
import type { Repository } from './repository';
import { queryJson } from './table';

/** Case and tone marks aside. Where two names differ only in those, the exact one wins. */
export const counterpartyNamed = async (repo: Repository, name: string): Promise<Counterparty | undefined> =>
  (
    await repo.counterparties.select('WHERE searchText = ? ORDER BY name = ? DESC LIMIT 1', [
      foldText(name),
      name,
    ])
  )[0];

export const counterpartiesWithIds = (repo: Repository, ids: readonly string[]): Promise<Counterparty[]> =>
  repo.counterparties.select('WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);

/** How many entries name each counterparty, by id. */
export const entryCountsByParty = (repo: Repository): Promise<Record<string, number>> =>
  queryJson(
    repo.sql,
    `SELECT json_group_object(counterpartyId, count) AS json FROM (
       SELECT counterpartyId, count(*) AS count FROM transactions WHERE counterpartyId IS NOT NULL GROUP BY counterpartyId)`,
  );

export const countEntriesWith = (repo: Repository, partyId: string): Promise<number> =>
  repo.transactions.count('WHERE counterpartyId = ?', [partyId]);

export const lastEntryWith = async (
  repo: Repository,
  partyId: string,
  type: TransactionType,
): Promise<Transaction | undefined> =>
  (
    await repo.transactions.select(
      `WHERE counterpartyId = ? AND type = ? AND (category IS NOT NULL OR type IN ('capex', 'disposal'))
       ORDER BY date DESC, id DESC LIMIT 1`,
      [partyId, type],
    )
  )[0];

export const spendingWith = (repo: Repository, partyId: string, month: Month): Promise<Transaction[]> =>
  repo.transactions.select(
    "WHERE counterpartyId = ? AND date BETWEEN ? AND ? AND type IN ('expense', 'capex')",
    [partyId, firstDayOf(month), lastDayOf(month)],
  );

/** Sends the WHT deducted from a party to another authority, in the entries that can still be changed. */
export async function redirectWht(
  repo: Repository,
  partyId: string,
  authority: Transaction['whtAuthority'],
): Promise<void> {
  await repo.sql.run(
    `UPDATE transactions SET whtAuthority = ? WHERE counterpartyId = ? AND whtAuthority <> ?
     AND whtAmount <> '0.00' AND type IN ('expense', 'capex') AND ${EDITABLE}`,
    [authority, partyId, authority],
  );
}

export async function moveEntriesToParty(repo: Repository, fromId: string, intoId: string): Promise<void> {
  await repo.sql.run('UPDATE transactions SET counterpartyId = ? WHERE counterpartyId = ?', [intoId, fromId]);
}
