import type { Repository } from '../database/repository';

type Load<Result> = (repo: Repository) => Promise<Result>;

const memory = new WeakMap<Repository, Map<Load<unknown>, unknown>>();

/** Keeps a query's result until the next write, since several screens ask for the same. Callers must not alter it. */
export function remembered<Result>(load: Load<Result>): Load<Result> {
  return async (repo) => {
    const results = memory.get(repo) ?? new Map<Load<unknown>, unknown>();
    memory.set(repo, results);
    if (!results.has(load)) results.set(load, await load(repo));
    return results.get(load) as Result;
  };
}

export function forgetRemembered(repo: Repository): void {
  memory.delete(repo);
}
