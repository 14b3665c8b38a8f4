import type { EntrySlice, Line, Note } from '../../types/yearFigures';
import { amountOfKobo, money, type Money, type MoneyLike, sumOf } from '../../utils/money';
import type { EntryGroup } from '../ledger/totals';
import type { LineKind } from './lineKinds';
import { koboOfGroups, type LedgerIndex } from './measures';

/** A line that has been written, as later lines use it. */
export interface Figure {
  id: string;
  value: Money;
}

/** The same figure as a term to subtract. */
export const less = ({ id, value }: Figure): Figure => ({ id: `-${id}`, value: value.neg() });

export const figureOf = (line: Line): Figure => ({ id: line.id, value: money(line.amount) });

type Values = Line['values'];

/**
 * Collects one year's explained lines. A figure can only be made by writing its line, and a sum or a ledger total
 * is worked out from the very terms that it records, so an explanation cannot drift from its amount.
 */
export class Worksheet {
  readonly lines: Record<string, Line> = {};
  readonly notes: Note[] = [];

  constructor(private readonly ledger: LedgerIndex) {}

  private write(
    id: string,
    kind: LineKind,
    value: Money,
    basis: Omit<Line, 'id' | 'kind' | 'amount'>,
  ): Figure {
    this.lines[id] = { id, kind, amount: value.toFixed(), ...basis };
    return { id, value };
  }

  sum(id: string, kind: LineKind, terms: readonly Figure[], values?: Values): Figure {
    return this.write(id, kind, sumOf(terms.map((term) => term.value)), {
      sum: terms.map((term) => term.id),
      values,
    });
  }

  worked(
    id: string,
    kind: LineKind,
    value: Money,
    uses: readonly Figure[],
    values?: Values,
    record?: Line['record'],
  ): Figure {
    return this.write(id, kind, value, { uses: uses.map((figure) => figure.id), values, record });
  }

  entered(id: string, kind: LineKind, value: MoneyLike, record: Line['record'], values?: Values): Figure {
    return this.write(id, kind, money(value), { record, values });
  }

  /** `groups` are the slice's own, for a caller that has picked them already. */
  entries(
    id: string,
    kind: LineKind,
    slice: EntrySlice,
    values?: Values,
    groups: readonly EntryGroup[] = this.ledger.groupsIn(slice),
  ): Figure {
    return this.write(id, kind, money(amountOfKobo(koboOfGroups(slice.measure, groups))), {
      entries: slice,
      values,
    });
  }

  note(kind: Note['kind'], values: Note['values'] = {}): void {
    this.notes.push({ kind, values });
  }
}
