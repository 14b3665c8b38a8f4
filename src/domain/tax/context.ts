import type { Asset } from '../../types/asset';
import type { OpeningBalances } from '../../types/company';
import type { Employee } from '../../types/employee';
import type { InventoryItem, StockCount } from '../../types/inventory';
import type { PayrollRun } from '../../types/payrollRun';
import type { Rules } from '../../types/rules';
import type { Transaction } from '../../types/transaction';
import type { Adjustment, FiscalYear } from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import type { Month } from '../../utils/dates';
import { NIL } from '../../utils/money';
import type { EntryGroup } from '../ledger/totals';
import type { Profile } from '../profile';
import type { LineKind } from './lineKinds';
import type { LedgerIndex } from './measures';
import { type Figure, figureOf, type Worksheet } from './worksheet';

/** A locked slip that names no state of residence, with the state that the roster gives now. */
export interface StatelessSlip {
  employeeId: string;
  paye: string;
  state: Employee['state'];
}

/** Everything that the taxes are worked out from. */
export interface TaxFacts extends Profile {
  groups: readonly EntryGroup[];
  assets: readonly Asset[];
  disposals: readonly Transaction[];
  items: readonly InventoryItem[];
  stockCounts: readonly StockCount[];
  adjustments: readonly Adjustment[];
  lockedRuns: readonly PayrollRun[];
  /** By month, for the runs in which someone has been given a state since the run was locked. */
  laterStates: ReadonlyMap<Month, readonly StatelessSlip[]>;
}

/** One open year being worked out. */
export interface YearContext {
  facts: TaxFacts;
  ledger: LedgerIndex;
  sheet: Worksheet;
  year: FiscalYear;
  span: { from: Month; to: Month };
  /** Those in force on the year's last day. */
  rules: Rules;
  previous: YearFigures | undefined;
}

/** A line of the year before, if there is such a year and it has that line. */
export function previousFigure(
  { previous }: YearContext,
  id: (year: YearFigures) => string,
): Figure | undefined {
  const line = previous?.lines[id(previous)];
  return line && figureOf(line);
}

/** What the year before carried forward or, in the first year, the opening balance. */
export function broughtForward(
  context: YearContext,
  line: {
    id: string;
    kind: LineKind;
    carried: (year: YearFigures) => string;
    opening: keyof OpeningBalances;
  },
): Figure {
  const { sheet, facts } = context;
  const carried = previousFigure(context, line.carried);
  if (carried) return sheet.sum(line.id, line.kind, [carried]);
  return sheet.entered(line.id, line.kind, facts.company.opening?.[line.opening] ?? NIL, {
    type: 'opening',
    id: line.opening,
  });
}

/** Sorts things into lists by a key, keeping their order. */
export function listsBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const lists = new Map<string, Item[]>();
  for (const item of items) {
    const list = lists.get(keyOf(item));
    if (list) list.push(item);
    else lists.set(keyOf(item), [item]);
  }
  return lists;
}
