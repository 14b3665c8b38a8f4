import { foldText } from '../../domain/ledger/searchText';
import type { Counterparty } from '../../types/counterparty';
import type { Repository } from './repository';

/** Case and tone marks aside. Where two names differ only in those, the exact one wins. */
export const counterpartyNamed = async (repo: Repository, name: string): Promise<Counterparty | undefined> =>
  (
    await repo.counterparties.select('WHERE searchText = ? ORDER BY name = ? DESC LIMIT 1', [
      foldText(name),
      name,
    ])
  )[0];
