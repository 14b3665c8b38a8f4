/** Pairs a file's rows with what the books hold, one to one, so that two real identical rows both stay. */
export interface Pairing<Row, Known> {
  pairs: Map<Row, Known>;
  /** Pairs the rows and records that are still free and have equal keys. A null key pairs with nothing. */
  by(
    rowKey: (row: Row) => string | null,
    knownKey: (known: Known) => string | null,
    accepts?: (row: Row, known: Known) => boolean,
  ): void;
  freeRows(): Row[];
}

/** Keeps the work in step with the count of rows, however many share one key. */
export const MOST_TRIED = 50;

export function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export function createPairing<Row, Known>(
  rows: readonly Row[],
  knowns: readonly Known[],
): Pairing<Row, Known> {
  const pairs = new Map<Row, Known>();
  let freeRows = [...rows];
  // Last first, so that the earliest is taken off the end of its list.
  const freeKnowns = new Set([...knowns].reverse());
  return {
    pairs,
    freeRows: () => freeRows,
    by(rowKey, knownKey, accepts = () => true) {
      if (freeKnowns.size === 0 || freeRows.length === 0) return;
      const waiting = new Map<string | null, Known[]>();
      for (const known of freeKnowns) addTo(waiting, knownKey(known), known);
      waiting.delete(null);
      freeRows = freeRows.filter((row) => {
        const list = waiting.get(rowKey(row)) ?? [];
        for (let at = list.length - 1; at >= Math.max(0, list.length - MOST_TRIED); at -= 1) {
          const known = list[at] as Known;
          if (!accepts(row, known)) continue;
          list.splice(at, 1);
          freeKnowns.delete(known);
          pairs.set(row, known);
          return false;
        }
        return true;
      });
    },
  };
}
