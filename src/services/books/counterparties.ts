import { foldText } from '../../domain/ledger/searchText';
import { whtAuthorityFor } from '../../domain/ledger/whtAdvice';
import { type Counterparty, counterpartyForm, type CounterpartyInput } from '../../types/counterparty';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import {
  counterpartyNamed,
  countEntriesWith,
  entryCountsByParty,
  moveEntriesToParty,
  redirectWht,
} from '../database/counterpartyQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';

export interface ListedCounterparty extends Counterparty {
  entries: number;
}

export const loadCounterparties = (books: Books): Promise<ListedCounterparty[]> =>
  books.read(async (repo) => {
    const counts = await entryCountsByParty(repo);
    return (await repo.counterparties.all()).map((party) => ({ ...party, entries: counts[party.id] ?? 0 }));
  });

/** Learning that a payee is a resident individual, or is not, moves the WHT already deducted to the right authority. */
async function followAuthority(repo: Repository, before: Counterparty, after: Counterparty): Promise<void> {
  const authority = whtAuthorityFor(after);
  if (authority !== whtAuthorityFor(before)) await redirectWht(repo, before.id, authority);
}

export const saveCounterparty = (books: Books, id: string, input: CounterpartyInput): Promise<Counterparty> =>
  books.write(async (repo) => {
    const party = { ...parseForm(counterpartyForm, input), id };
    const before = await repo.counterparties.get(id);
    const isNewName = !before || foldText(before.name) !== foldText(party.name);
    const namesake = isNewName ? await counterpartyNamed(repo, party.name) : undefined;
    if (namesake) throw new Refusal('lists.faults.partyExists', { name: namesake.name }, { field: 'name' });
    await repo.counterparties.put(party);
    if (before) await followAuthority(repo, before, party);
    return party;
  });

/** The one that stays keeps its own details, and takes those that it lacks from the other. */
export const mergeCounterparties = (books: Books, fromId: string, intoId: string): Promise<void> =>
  books.write(async (repo) => {
    const [from, into] = [await repo.counterparties.get(fromId), await repo.counterparties.get(intoId)];
    if (!from || !into || from.id === into.id)
      throw new Refusal('faults.choose', undefined, { field: 'into' });
    const merged: Counterparty = {
      ...into,
      taxId: into.taxId ?? from.taxId,
      kind: into.kind ?? from.kind,
      resident: into.kind === null ? into.resident && from.resident : into.resident,
      address: into.address || from.address,
      state: into.state ?? from.state,
    };
    await followAuthority(repo, from, merged);
    await followAuthority(repo, into, merged);
    await moveEntriesToParty(repo, from.id, into.id);
    await repo.counterparties.put(merged);
    await repo.counterparties.remove(from.id);
  });

export const deleteCounterparty = (books: Books, id: string): Promise<void> =>
  books.write(async (repo) => {
    const count = await countEntriesWith(repo, id);
    if (count > 0) throw new Refusal('lists.faults.partyInUse', { count });
    await repo.counterparties.remove(id);
  });
