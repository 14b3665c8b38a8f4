import { undoRestore } from '../../src/services/backup/restore';
import { saveStockCount } from '../../src/services/books/inventory';
import { lockRun, startRun } from '../../src/services/books/payrollRuns';
import { figuresOfYear, loadTaxPosition } from '../../src/services/books/taxes';
import { closeYear, reopenYear } from '../../src/services/books/yearClose';
import { backupOf, restore } from '../backup/support';
import { entriesIn } from '../import/support';
import { saveStaff, slipsIn } from '../payroll/support';
import { isClosedOn, kobo, type Model, naira } from './model';
import type { CommandMaker, World } from './world';

const LAST_YEAR_CLOSED = 2027;
const MONTH_ENDS = ['01-31', '03-31', '06-30', '11-30', '12-31'];

const copyOf = (model: Model): Model => ({
  years: [...model.years],
  entries: new Map(model.entries),
  assetIds: new Map(model.assetIds),
  stockCounts: new Map(model.stockCounts),
  closed: new Map(model.closed),
  locked: new Map(model.locked),
  imports: new Map(model.imports),
});

const countStock: CommandMaker = ({ books, model, dice }) => {
  const [year, value] = [dice.oneOf(model.years)!, dice.below(50_000_000)];
  return {
    allowed: !model.closed.has(year),
    run: () => saveStockCount(books, 'general', String(year), naira(value)),
    apply: () => model.stockCounts.set(year, value),
  };
};

/** The model keeps no roster: the test is that locked slips stay as they were. */
const changePay: CommandMaker = ({ books, dice }) => {
  const changes = { name: `Ada ${dice.below(100)}`, basic: naira(5_000_000 + dice.below(30_000_000)) };
  return { allowed: true, run: () => saveStaff(books, changes), apply: () => undefined };
};

const lock: CommandMaker = async ({ books, model, dice }) => {
  const date = `${dice.oneOf(model.years)}-${dice.oneOf(MONTH_ENDS)}`;
  const month = date.slice(0, 7);
  // A draft that was left open as its year closed must not lock either.
  const isStarted = await startRun(books, month).then(Boolean, () => false);
  if (!isStarted) return null;
  const [shown, fromBank, isLocked] = [await slipsIn(books, month), dice.chance(40), model.locked.has(month)];
  return {
    allowed: isLocked || !isClosedOn(model, date),
    run: () => lockRun(books, month, shown, { netPay: fromBank ? 'fromBank' : 'monthEnd', paidOn: '' }),
    async apply() {
      if (isLocked) return;
      model.locked.set(month, JSON.stringify(await slipsIn(books, month)));
      const { gross, employerPension, net } = shown[0]!;
      const posted = (await entriesIn(books)).filter(({ payrollRunId }) => payrollRunId === month);
      for (const [kind, amount, paidOn] of [
        ['payroll', kobo(gross) + kobo(employerPension), date],
        ['net-pay', kobo(net), fromBank ? null : date],
      ] as const) {
        const { id } = posted.find(({ category }) => category === kind)!;
        model.entries.set(id, { id, kind, isIn: false, date, paidOn, amount, vat: 0, wht: 0 });
      }
    },
  };
};

const close: CommandMaker = async ({ books, model, dice }) => {
  const year = dice.oneOf(model.years.filter((other) => other <= LAST_YEAR_CLOSED))!;
  const shown = JSON.stringify(figuresOfYear(await loadTaxPosition(books), String(year)));
  return {
    allowed: model.years.every((other) => other >= year || model.closed.has(other)),
    run: () => closeYear(books, String(year)),
    apply() {
      model.closed.set(year, shown);
      if (!model.years.includes(year + 1)) model.years.push(year + 1);
    },
  };
};

const reopen: CommandMaker = ({ books, model, dice }) => {
  const year = dice.oneOf(model.closed.keys());
  if (year === undefined) return null;
  return {
    allowed: !model.closed.has(year + 1),
    run: () => reopenYear(books, String(year)),
    apply: () => model.closed.delete(year),
  };
};

const backUp: CommandMaker = ({ books, model, backups }) => ({
  allowed: true,
  run: async () => backups.push({ bytes: await backupOf(books), model: copyOf(model) }),
  apply: () => undefined,
});

const swap = (world: World, model: Model, beforeRestore: Model | null) =>
  Object.assign(world, { model, beforeRestore, lastDeleted: null });

const restoreABackup: CommandMaker = (world) => {
  const backup = world.dice.oneOf(world.backups.slice(-3));
  if (!backup) return null;
  return {
    allowed: true,
    run: () => restore(world.books, backup.bytes),
    apply: () => swap(world, copyOf(backup.model), world.model),
  };
};

const undoARestore: CommandMaker = (world) => ({
  allowed: world.beforeRestore !== null,
  run: () => undoRestore(world.books),
  apply: () => swap(world, world.beforeRestore!, null),
});

export const BOOKS_COMMANDS = {
  countStock,
  changePay,
  lock,
  close,
  reopen,
  backUp,
  restore: restoreABackup,
  undoRestore: undoARestore,
};
