import { findLine } from '../../src/domain/tax/lines';
import { loadUndoPoint } from '../../src/services/backup/restore';
import { createBooks } from '../../src/services/books/books';
import { figuresOfYear, loadTaxPosition } from '../../src/services/books/taxes';
import { Refusal } from '../../src/types/message';
import { toAmount } from '../../src/utils/money';
import { backupOf, everythingIn, inspect } from '../backup/support';
import { entriesIn } from '../import/support';
import { saveStaff, slipsIn } from '../payroll/support';
import { TEST_NOW, testBooks } from '../support/testBooks';
import { BOOKS_COMMANDS } from './booksCommands';
import { ENTRY_COMMANDS } from './entryCommands';
import { emptyModel, expectedFigures, kobo } from './model';
import { type Command, createDice, type World } from './world';

/** `FAULT_SEEDS=500 npx jest faults` makes a longer run. */
const SEEDS = Number(process.env.FAULT_SEEDS ?? 16);
const COMMANDS_EACH_SEED = 150;
const FILES = ['books', 'undo', 'undo2', 'restore'] as const;

const MAKERS = { ...ENTRY_COMMANDS, ...BOOKS_COMMANDS };
type Name = keyof typeof MAKERS;
const NAMES = Object.keys(MAKERS) as Name[];
const DECK: Name[] = [...NAMES, 'save', 'save', 'save', 'save', 'edit', 'import', 'reopen'];

type Outcome = 'done' | 'refused' | 'failed' | 'killed';
const seen = new Set<`${Name} ${Outcome}`>();

let ticks = 0;
const now = () => new Date(TEST_NOW.getTime() + ticks++);

/**
 * Runs a command, and fails its nth statement. A kill fails all that follow too, the rollback included, and then
 * starts the app again on what the files hold.
 */
async function attempt(world: World, command: Command, failAt: number, isKill: boolean) {
  const { storage } = world;
  let [statements, hasFailed] = [0, false];
  storage.beforeStatement = (sql) => {
    if (!(hasFailed && isKill) && (sql === 'ROLLBACK' || statements++ !== failAt)) return;
    hasFailed = true;
    throw new Error(isKill ? 'disk I/O error' : 'database or disk is full');
  };
  const error = await command.run().then(
    () => null,
    (cause: unknown) => cause,
  );
  storage.beforeStatement = undefined;
  if (hasFailed && isKill) {
    // SQLite rolls back an unfinished transaction, if there is one, when it next opens the file.
    for (const name of FILES) await Promise.allSettled([(await storage.open(name)).exec('ROLLBACK')]);
    world.books = await createBooks({ storage, now });
  }
  // A broken rule is refused in its own words, never as a failure to save.
  if (error && !hasFailed && (!(error instanceof Refusal) || error.reason.key === 'faults.writeFailed'))
    throw error;
  const outcome: Outcome = !error ? 'done' : !hasFailed ? 'refused' : isKill ? 'killed' : 'failed';
  return { outcome, statements };
}

async function expectAgreement({ books, model, beforeRestore }: World) {
  const rows = (await entriesIn(books)).map(
    ({ id, date, paidOn, amount, vatAmount, whtAmount }) =>
      `${id} ${date} ${paidOn} ${kobo(amount)} ${kobo(vatAmount)} ${kobo(whtAmount)}`,
  );
  const modelRows = [...model.entries.values()].map(
    ({ id, date, paidOn, amount, vat, wht }) => `${id} ${date} ${paidOn} ${amount} ${vat} ${wht}`,
  );
  expect(rows.sort().join('\n')).toBe(modelRows.sort().join('\n'));

  const position = await loadTaxPosition(books);
  const expected = expectedFigures(model);
  const found = Object.keys(expected).map((id) => [id, kobo(toAmount(findLine(position.years, id)!.amount))]);
  expect(Object.fromEntries(found)).toEqual(expected);

  expect(position.facts.years.map(({ status }) => status === 'closed')).toEqual(
    model.years.map((year) => model.closed.has(year)),
  );
  for (const [year, figures] of model.closed)
    expect(JSON.stringify(figuresOfYear(position, String(year)))).toBe(figures);
  expect(position.facts.lockedRuns).toHaveLength(model.locked.size);
  for (const [month, slips] of model.locked) expect(JSON.stringify(await slipsIn(books, month))).toBe(slips);
  expect((await loadUndoPoint(books))?.entries).toBe(beforeRestore?.entries.size);
}

async function play(seed: number, history: string[]) {
  const dice = createDice(seed);
  const world: World = {
    ...(await testBooks({}, { now })),
    model: emptyModel(),
    beforeRestore: null,
    backups: [],
    statements: [],
    lastDeleted: null,
    dice,
  };
  await saveStaff(world.books);
  const lengths = new Map<Name, number>();

  while (history.length < COMMANDS_EACH_SEED) {
    const name = dice.oneOf(DECK)!;
    const command = await MAKERS[name](world);
    if (!command) continue;
    // Half of the failures come in the last few statements, when most has been written.
    const length = lengths.get(name) ?? 10;
    const place = dice.chance(50) ? dice.below(length) : length - 1 - dice.below(4);
    const failAt = dice.chance(30) ? place : -1;
    const before = failAt >= 0 || !command.allowed ? JSON.stringify(await everythingIn(world.books)) : null;
    history.push(name);
    const { outcome, statements } = await attempt(world, command, failAt, dice.chance(40));
    history[history.length - 1] += ` ${outcome}`;
    seen.add(`${name} ${outcome}`);

    if (outcome === 'done' || outcome === 'refused')
      expect(outcome).toBe(command.allowed ? 'done' : 'refused');
    if (outcome === 'done') {
      lengths.set(name, statements);
      await command.apply();
    } else expect(JSON.stringify(await everythingIn(world.books))).toBe(before);
    await expectAgreement(world);
  }

  // Whatever state the books have reached, their backup passes every check that a restore makes.
  const { summary } = await inspect(world.books, await backupOf(world.books));
  expect(summary.counts.transactions).toBe(world.model.entries.size);
  for (const name of FILES) await world.storage.remove(name);
}

describe('random commands, with failed writes and kills among them', () => {
  test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
    'keep cash, carry-forwards and locked history in step with a model: seed %i',
    async (seed) => {
      const history: string[] = [];
      await play(seed, history).catch((error: Error) => {
        error.message += `\nAt command ${history.length}, after: ${history.slice(-8).join(', ')}`;
        throw error;
      });
    },
  );

  test('met every command done, failed and killed', () => {
    const wanted = NAMES.flatMap((name) => [`${name} done`, `${name} failed`, `${name} killed`] as const);
    expect(wanted.filter((pair) => !seen.has(pair))).toEqual([]);
  });
});
