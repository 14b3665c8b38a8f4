import type { MemoryStorage } from '../../scripts/memoryStorage';
import type { Books } from '../../src/services/books/books';
import type { Undoable } from '../../src/services/books/entryChanges';
import type { Model, ModelEntry } from './model';

export interface BankRow {
  day: string;
  words: string;
  cash: number;
}

/** The app, the model of it, and what a user would have to hand outside the books. */
export interface World {
  storage: MemoryStorage;
  books: Books;
  model: Model;
  beforeRestore: Model | null;
  backups: { bytes: Uint8Array; model: Model }[];
  statements: BankRow[][];
  lastDeleted: { undo: Undoable; entry: ModelEntry } | null;
  dice: Dice;
}

export interface Command {
  /** Whether the model lets it happen. */
  allowed: boolean;
  /** Runs on the app, and may meet an injected failure. */
  run(): Promise<unknown>;
  /** Changes the model, once `run` has succeeded. */
  apply(): unknown;
}

/** Null when the books hold nothing for it to act on. */
export type CommandMaker = (world: World) => Command | null | Promise<Command | null>;

export type Dice = ReturnType<typeof createDice>;

/** Park and Miller's generator, so that a seed always gives the same run. */
export function createDice(seed: number) {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  const below = (limit: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * limit);
  };
  const oneOf = <Item>(items: Iterable<Item>): Item | undefined => {
    const list = [...items];
    return list[below(list.length)];
  };
  return {
    below,
    oneOf,
    chance: (percent: number) => below(100) < percent,
    /** Often at a year's edge, where records fall on the wrong side. */
    day: (years: number[]) =>
      `${oneOf(years)}-${oneOf(['01-01', '01-02', '02-28', '03-15', '06-30', '07-01', '11-20', '12-30', '12-31'])}`,
  };
}
