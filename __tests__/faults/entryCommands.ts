import { saveEntry } from '../../src/services/books/entries';
import { deleteEntries, setPaymentDay, undoChange } from '../../src/services/books/entryChanges';
import { runImport, undoImport } from '../../src/services/import/imports';
import { BLANK_TRANSACTION } from '../../src/types/transaction';
import { NO_DECISIONS } from '../../src/services/import/plan';
import { entriesIn, plain, statementPlan } from '../import/support';
import { cashOf, isClosedOn, isFrozen, isOpenOn, type Model, type ModelEntry, naira, saleOf } from './model';
import type { BankRow, Command, CommandMaker, World } from './world';

const TYPED_KINDS = ['sales', 'sales', 'rent', 'stock', 'capex', 'disposal', 'loan-in'] as const;

function invented({ model, dice }: World, id: string, kind: ModelEntry['kind']): ModelEntry {
  // Steps of ₦2 keep VAT, WHT and allowances in whole kobo.
  const amount = 200 * (1 + dice.below(200_000));
  const date = dice.day(model.years);
  const isTaxed = kind !== 'loan-in';
  return {
    id,
    kind,
    isIn: kind === 'sales' || kind === 'disposal' || kind === 'loan-in',
    date,
    paidOn: dice.chance(25) ? null : dice.chance(25) ? dice.day(model.years) : date,
    amount,
    vat: isTaxed && dice.chance(60) ? (amount * 75) / 1000 : 0,
    wht: isTaxed && kind !== 'disposal' && dice.chance(30) ? amount / 20 : 0,
  };
}

function fitsRegister(model: Model, { id, date, sells }: ModelEntry) {
  if (sells === undefined) return date <= (saleOf(model, id)?.date ?? date);
  const bought = model.entries.get(sells);
  return bought !== undefined && bought.date <= date && (saleOf(model, sells)?.id ?? id) === id;
}

function saving({ books, model }: World, entry: ModelEntry): Command {
  const { id, kind, date, paidOn } = entry;
  const before = model.entries.get(id);
  const isAsset = kind === 'capex' || kind === 'disposal';
  let newAssetId: string | null = null;
  return {
    allowed: !isFrozen(model, entry) && !(before && isFrozen(model, before)) && fitsRegister(model, entry),
    async run() {
      ({ newAssetId } = await saveEntry(books, id, {
        ...BLANK_TRANSACTION,
        type: isAsset ? kind : entry.isIn ? 'income' : 'expense',
        category: isAsset ? '' : kind,
        date,
        paid: paidOn !== null,
        paidOn: paidOn ?? '',
        amount: naira(entry.amount),
        vatStatus: entry.vat ? 'standard' : 'none',
        whtRate: entry.wht ? '5' : '',
        assetId: model.assetIds.get(entry.sells ?? '') ?? '',
      }));
    },
    apply() {
      model.entries.set(id, entry);
      if (newAssetId) model.assetIds.set(id, newAssetId);
    },
  };
}

const save: CommandMaker = (world) => {
  const { books, model, dice } = world;
  const entry = invented(world, books.newId(), dice.oneOf(TYPED_KINDS)!);
  if (entry.kind !== 'disposal') return saving(world, entry);
  const bought = dice.oneOf([...model.entries.values()].filter(({ kind }) => kind === 'capex'));
  return bought ? saving(world, { ...entry, sells: bought.id }) : null;
};

const edit: CommandMaker = (world) => {
  const before = world.dice.oneOf(world.model.entries.values());
  if (!before) return null;
  const { id, kind, isIn, importId, sells } = before;
  const isTyped = TYPED_KINDS.some((typed) => typed === kind);
  return saving(world, { ...invented(world, id, isTyped ? kind : isIn ? 'sales' : 'rent'), importId, sells });
};

const markPaid: CommandMaker = ({ books, model, dice }) => {
  const entry = dice.oneOf([...model.entries.values()].filter(({ kind }) => kind !== 'payroll'));
  if (!entry) return null;
  const paidOn = dice.chance(30) ? null : dice.day(model.years);
  if (paidOn === entry.paidOn) return null;
  return {
    allowed: !isClosedOn(model, paidOn) && !isClosedOn(model, entry.paidOn),
    run: () => setPaymentDay(books, entry.id, paidOn),
    apply: () => model.entries.set(entry.id, { ...entry, paidOn }),
  };
};

const remove: CommandMaker = (world) => {
  const { books, model, dice } = world;
  const entry = dice.oneOf(model.entries.values());
  if (!entry) return null;
  return {
    allowed: !isFrozen(model, entry) && !saleOf(model, entry.id),
    run: async () => (world.lastDeleted = { entry, undo: await deleteEntries(books, [entry.id], 'delete') }),
    apply: () => model.entries.delete(entry.id),
  };
};

/** Undo stays on the screen for a while, so other commands can come between. */
const undoDelete: CommandMaker = (world) => {
  const { books, model, lastDeleted } = world;
  if (!lastDeleted) return null;
  const { entry, undo } = lastDeleted;
  return {
    allowed: !isFrozen(model, entry) && fitsRegister(model, entry),
    run: () => undoChange(books, undo),
    apply() {
      model.entries.set(entry.id, entry);
      world.lastDeleted = null;
    },
  };
};

/** New rows, with the payments of some entries that the books hold already. */
function newStatement({ model, dice, statements }: World): BankRow[] {
  const known = [...model.entries.values()].filter((entry) => cashOf(entry) !== 0 && dice.chance(10));
  const rows = [
    ...known.map((entry) => ({ day: entry.paidOn ?? entry.date, cash: cashOf(entry) })),
    ...Array.from({ length: 1 + dice.below(4) }, () => ({
      day: dice.day(model.years),
      cash: (1 + dice.below(9_000_000)) * (dice.chance(50) ? 1 : -1),
    })),
    { day: '2026-03-15', cash: -5000 - statements.length },
  ].map((row, index) => ({ ...row, words: `Row ${index} of file ${statements.length}` }));
  statements.push(rows);
  return rows;
}

/** The model takes the preview's word for which entry a row stands for, but only where the cash agrees. */
const importStatement: CommandMaker = async (world) => {
  const { books, model, dice } = world;
  const rows = (dice.chance(35) && dice.oneOf(world.statements)) || newStatement(world);
  const file = plain(...rows.map(({ day, words, cash }) => `${day},${words},${naira(cash)}`));
  const plan = await statementPlan(books, file);
  const matchOf = ({ words }: BankRow) => plan.lines.find(({ line }) => line.description === words)!.match;
  const seen = [...model.imports.values()].flat().filter(({ entryId }) => model.entries.has(entryId));
  const fresh = rows.filter(
    ({ day, words }) => isOpenOn(model, day) && !seen.some(({ row }) => row === words),
  );
  let importId = '';
  return {
    allowed: fresh.length > 0,
    run: async () => ({ id: importId } = await runImport(books, 'bank.csv', plan, NO_DECISIONS)),
    async apply() {
      const added = (await entriesIn(books)).filter((entry) => entry.importId === importId);
      const traces = fresh.map((bankRow) => {
        const { day, words: row, cash } = bankRow;
        const known = model.entries.get(matchOf(bankRow)?.entryId ?? '');
        if (!known) {
          const { id } = added.find(({ description }) => description === row)!;
          const figures = { amount: Math.abs(cash), vat: 0, wht: 0 };
          model.entries.set(id, {
            id,
            kind: 'bank',
            isIn: cash > 0,
            date: day,
            paidOn: day,
            ...figures,
            importId,
          });
          return { row, entryId: id };
        }
        expect(cashOf(known)).toBe(cash);
        model.entries.set(known.id, { ...known, paidOn: known.paidOn ?? day });
        return { row, entryId: known.id, paidOn: known.paidOn === null ? day : undefined };
      });
      model.imports.set(importId, traces);
    },
  };
};

const undoAnImport: CommandMaker = ({ books, model, dice }) => {
  const [importId, traces] = dice.oneOf(model.imports) ?? [];
  if (!importId || !traces) return null;
  const own = [...model.entries.values()].filter((entry) => entry.importId === importId);
  const markedPaid = traces.flatMap(({ entryId, paidOn }) => {
    const entry = model.entries.get(entryId);
    return entry && entry.paidOn === paidOn ? [entry] : [];
  });
  return {
    allowed:
      !own.some((entry) => isFrozen(model, entry)) &&
      !markedPaid.some(({ paidOn }) => isClosedOn(model, paidOn)),
    run: () => undoImport(books, importId),
    apply() {
      for (const entry of markedPaid) model.entries.set(entry.id, { ...entry, paidOn: null });
      for (const { id } of own) model.entries.delete(id);
      model.imports.delete(importId);
    },
  };
};

export const ENTRY_COMMANDS = {
  save,
  edit,
  markPaid,
  delete: remove,
  undoDelete,
  import: importStatement,
  undoImport: undoAnImport,
};
