import type { Transaction } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import type { Repository } from './repository';

/** Marks entries from a day on with the new VAT registration. Returns the capex among them as it stood before. */
export async function restampVatRegistration(
  repo: Repository,
  from: Day,
  registered: boolean,
): Promise<Transaction[]> {
  const stale = 'date >= ? AND vatRegistered <> ? AND payrollRunId IS NULL';
  const params = [from, Number(registered)];
  const capex = await repo.transactions.select(`WHERE ${stale} AND type = 'capex'`, params);
  await repo.sql.run(`UPDATE transactions SET vatRegistered = NOT vatRegistered WHERE ${stale}`, params);
  return capex;
}
