import { BUILT_IN_CATEGORIES, entryKindOf } from '../../domain/ledger/categories';
import { ruleVersionOf } from '../../domain/rules/versions';
import { yearStartingIn } from '../../domain/years';
import { type Category, EXPENSE_TREATMENTS, INCOME_TREATMENTS } from '../../types/category';
import type { Company } from '../../types/company';
import { GENERAL_STOCK } from '../../types/inventory';
import { Refusal } from '../../types/message';
import type { Payslip } from '../../types/payslip';
import type { Transaction } from '../../types/transaction';
import type { FiscalYear } from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import { koboOf, NIL_AMOUNT } from '../../utils/money';
import type { BookTable } from '../database/backupQueries';
import { scanRows, valueAt } from '../database/columns';
import { type Block, recordsOf } from './blocks';
import type { RecordIndex } from './checkRows';
import type { Pace } from '../import/pacing';
import type { Tally } from './summary';

/**
 * Checks that sound records also make sound books. A restore writes with the database's guards off, so whatever
 * the app relies on is tested here. Each rule must hold for any books that the app itself can make.
 */

export interface YearTally extends Tally {
  yearId: string;
}

export interface CheckedBooks {
  company: Company;
  years: FiscalYear[];
  tallies: YearTally[];
}

const clash = (table: BookTable, id: string, field: string): Refusal =>
  new Refusal('backup.refused.clash', { table, id, field });

function checkYears(blocks: readonly Block[], company: Company): FiscalYear[] {
  const years = recordsOf(blocks, 'years').sort((a, b) => Number(a.id) - Number(b.id));
  const [first] = years;
  if (!first) throw new Refusal('backup.refused.noYears');
  years.forEach((year, index) => {
    const { id, startDate, endDate } = yearStartingIn(Number(first.id) + index, company.fyStartMonth);
    if (year.id !== id) throw new Refusal('backup.refused.yearMissing', { year: id });
    if (year.startDate !== startDate) throw clash('years', id, 'startDate');
    if (year.endDate !== endDate) throw clash('years', id, 'endDate');
    const isClosed = year.status === 'closed';
    const snapshot = year.snapshotJson === null ? null : (JSON.parse(year.snapshotJson) as YearFigures);
    if (snapshot?.yearId !== (isClosed ? id : undefined))
      throw new Refusal('backup.refused.snapshot', { year: year.label });
    if (isClosed && years[index - 1]?.status === 'open') throw clash('years', id, 'status');
  });
  return years;
}

function checkCategories(blocks: readonly Block[]): Map<string, Category> {
  const categories = recordsOf(blocks, 'categories');
  for (const { id, type, treatment, name } of categories) {
    const builtIn = BUILT_IN_CATEGORIES.find((category) => category.id === id);
    const offered: readonly string[] = type === 'income' ? INCOME_TREATMENTS : EXPENSE_TREATMENTS;
    const fits = builtIn
      ? builtIn.type === type && builtIn.treatment === treatment
      : offered.includes(treatment);
    if (!fits) throw clash('categories', id, 'treatment');
    if (!builtIn && name === null) throw clash('categories', id, 'name');
  }
  return new Map(categories.map((category) => [category.id, category]));
}

function fieldOf(index: RecordIndex, table: BookTable, id: string, field: string): unknown {
  const found = index.find(table, id);
  return found && valueAt(found.block, field, found.row);
}

function checkRegisters(blocks: readonly Block[], index: RecordIndex): void {
  const versions = recordsOf(blocks, 'ruleSets').map(ruleVersionOf);
  if (versions.length === 0) throw new Refusal('backup.refused.noRules');
  if (!index.find('inventoryItems', GENERAL_STOCK)) throw new Refusal('backup.refused.noStock');
  const classes = new Set(versions.flatMap(({ rules }) => Object.keys(rules.assetClasses)));
  for (const { id, assetClass, sourceTransactionId: source } of recordsOf(blocks, 'assets')) {
    if (!classes.has(assetClass)) throw clash('assets', id, 'assetClass');
    if (source !== null && fieldOf(index, 'transactions', source, 'type') !== 'capex') {
      throw clash('assets', id, 'sourceTransactionId');
    }
  }
}

function checkPayroll(blocks: readonly Block[], index: RecordIndex): void {
  for (const { id, month, status, ruleVersion } of recordsOf(blocks, 'payrollRuns')) {
    if (id !== month) throw clash('payrollRuns', id, 'month');
    if (status === 'locked' && ruleVersion === null) throw clash('payrollRuns', id, 'ruleVersion');
  }
  for (const block of blocks.filter(({ table }) => table === 'payslips')) {
    scanRows<Payslip>(block, ({ id, runId, month }) => {
      if (fieldOf(index, 'payrollRuns', runId, 'status') !== 'locked') throw clash('payslips', id, 'runId');
      if (month !== runId) throw clash('payslips', id, 'month');
    });
  }
}

/** The field in which an entry disagrees with the rest of the books, if any. */
function clashingField(
  entry: Transaction,
  category: Category | undefined,
  index: RecordIndex,
): keyof Transaction | undefined {
  const { assetId, payrollRunId } = entry;
  if (category && category.type !== entry.type) return 'category';
  if ((entry.type === 'disposal') !== (assetId !== null)) return 'assetId';
  if (assetId !== null && entry.date < String(fieldOf(index, 'assets', assetId, 'acquiredOn'))) return 'date';
  if (payrollRunId === null) {
    // Only a scrapped asset has no amount, and then there were no proceeds to reinvest.
    const mayBeNil = entry.type === 'disposal' && entry.gainRelief !== 'reinvested';
    return entry.amount === NIL_AMOUNT && !mayBeNil ? 'amount' : undefined;
  }
  return fieldOf(index, 'payrollRuns', payrollRunId, 'status') === 'locked' ? undefined : 'payrollRunId';
}

export async function checkBooks(
  blocks: readonly Block[],
  index: RecordIndex,
  pace: Pace,
): Promise<CheckedBooks> {
  const [company, ...others] = recordsOf(blocks, 'company');
  if (!company || others.length > 0) throw new Refusal('backup.refused.company');
  const years = checkYears(blocks, company);
  const categories = checkCategories(blocks);
  checkRegisters(blocks, index);
  checkPayroll(blocks, index);

  // A category fixes its entries' type, so the key is the category, or the type where there is none.
  const ledger = new Map(
    years.map((year) => [year.id, { year, tallies: new Map<Category | string, YearTally>() }]),
  );
  for (const [position, block] of blocks.entries()) {
    if (block.table !== 'transactions') continue;
    scanRows<Transaction>(block, (entry) => {
      const { id, date, type, fiscalYearId: yearId } = entry;
      const { year, tallies } = ledger.get(yearId) ?? {};
      if (!year || !tallies || date < year.startDate || date > year.endDate) {
        throw new Refusal('backup.refused.outsideYear', { id, date, year: year?.label ?? yearId });
      }
      const category = entry.category === null ? undefined : categories.get(entry.category);
      const field = clashingField(entry, category, index);
      if (field) throw clash('transactions', id, field);

      const tally = tallies.get(category ?? type) ?? {
        yearId,
        type,
        kind: entryKindOf(type, category),
        count: 0,
        amount: 0n,
      };
      if (tally.count === 0) tallies.set(category ?? type, tally);
      tally.count += 1;
      tally.amount += koboOf(entry.amount);
    });
    await pace(position / blocks.length);
  }
  return { company, years, tallies: [...ledger.values()].flatMap(({ tallies }) => [...tallies.values()]) };
}
