import type { Repository } from '../database/repository';

type Load<Result> = (repo: Repository) => Promise<Result>;

interface Memory {
  result: unknown;
  readsLedger: boolean;
}

const memories = new WeakMap<Repository, Map<Load<unknown>, Memory>>();

/** A statement that changes entries. Their triggers write only to the ledger's totals. */
const LEDGER_WRITE = /^(INSERT INTO|UPDATE|DELETE FROM) transactions /;

/**
 * Keeps a query's result until the next write, since several screens ask for the same. Callers must not alter it.
 * One that reads no entry or total can say so, and is then kept through the commonest writes.
 */
export function remembered<Result>(load: Load<Result>, { readsLedger = true } = {}): Load<Result> {
  return async (repo) => {
    const kept = memories.get(repo) ?? new Map<Load<unknown>, Memory>();
    memories.set(repo, kept);
    const memory = kept.get(load) ?? { result: await load(repo), readsLedger };
    kept.set(load, memory);
    return memory.result as Result;
  };
}

export function forgetRemembered(repo: Repository): void {
  memories.delete(repo);
}

/** Forgets whatever this one statement could change. */
export function forgetChangedBy(repo: Repository, statement: string): void {
  if (!LEDGER_WRITE.test(statement)) return forgetRemembered(repo);
  const kept = memories.get(repo);
  kept?.forEach(({ readsLedger }, load) => readsLedger && kept.delete(load));
}
