import { countOf } from '../../../domain/ledger/ledgerTotals';
import { type EntryGroup, groupOfEntry } from '../../../domain/ledger/totals';
import { MEASURES } from '../../../domain/tax/measures';
import type { Counterparty } from '../../../types/counterparty';
import type { Transaction } from '../../../types/transaction';
import type { MeasureId } from '../../../types/yearFigures';
import { amountOfKobo } from '../../../utils/money';
import { listEntries } from '../../database/reportQueries';
import type { Table } from '../model';
import type { SpanSource } from '../spanReport';
import { type ColumnOf, columnOf, rowOf, SHEET_ONLY, totalsRow } from '../tables';

/** The entries behind a return. The same measures fill each row and the totals, so the two agree with the tax. */

export interface ListedEntry {
  entry: Transaction;
  /** The entry as a group of one. */
  group: EntryGroup;
  party: Counterparty | undefined;
}

export interface EntryColumn extends ColumnOf<ListedEntry> {
  /** What a group adds to the column's total. A column without this has none. */
  kobo?: (group: EntryGroup) => bigint | null;
}

export const summedColumn = (heading: string, kobo: (group: EntryGroup) => bigint | null): EntryColumn => ({
  heading,
  kind: 'amount',
  kobo,
  read: ({ group }) => {
    const counted = kobo(group);
    return counted === null ? null : amountOfKobo(counted);
  },
});

/** Blank for an entry that none of these measures counts. No entry is counted by two of them. */
export const measureColumn = (heading: string, ...measures: MeasureId[]): EntryColumn =>
  summedColumn(heading, (group) => {
    const counting = measures.find((id) => MEASURES[id].counts(group));
    return counting ? MEASURES[counting].kobo(group) : null;
  });

export const entryColumns = ({
  t,
}: SpanSource): Record<
  'date' | 'party' | 'taxId' | 'invoice' | 'description' | 'state' | 'address',
  EntryColumn
> => ({
  date: columnOf(t('reports.column.date'), 'day', ({ entry }) => entry.date),
  party: columnOf(t('reports.column.counterparty'), 'text', ({ party }) => party?.name ?? null),
  taxId: columnOf(t('reports.column.taxId'), 'id', ({ party }) => party?.taxId ?? null),
  invoice: columnOf(t('entry.invoiceNumber'), 'id', ({ entry }) => entry.invoiceNumber, SHEET_ONLY),
  description: columnOf(t('reports.column.description'), 'text', ({ entry }) => entry.description),
  state: columnOf(t('reports.column.state'), 'text', ({ party }) => party?.state ?? null, SHEET_ONLY),
  address: columnOf(t('reports.column.address'), 'text', ({ party }) => party?.address ?? null, SHEET_ONLY),
});

export async function entryTable(
  { repo, profile, rowLimit, t }: SpanSource,
  list: {
    title: string;
    columns: readonly EntryColumn[];
    groups: readonly EntryGroup[];
    withWhtOnly?: boolean;
  },
): Promise<Table> {
  const { title, columns, groups, withWhtOnly } = list;
  const rows = await listEntries(repo, { groups, limit: rowLimit, withWhtOnly }, (entry, party) =>
    rowOf(columns, { entry, party, group: groupOfEntry(entry, profile.categories) }),
  );
  return {
    title,
    columns,
    rows,
    main: true,
    rowCount: countOf(groups),
    totals: totalsRow(columns, t('common.total'), ({ kobo }) =>
      kobo ? amountOfKobo(groups.reduce((total, group) => total + (kobo(group) ?? 0n), 0n)) : null,
    ),
  };
}
