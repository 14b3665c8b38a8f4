import { GROUPING_FIELDS, SUMMED_FIELDS } from '../../../domain/ledger/totals';

/**
 * `entryTotals` holds the ledger summed by month and treatment, and triggers keep it so. The taxes read only this.
 * A sum of kobo can pass SQLite's 64 bits, so each is kept in two parts, above and below `SPLIT`.
 */
export const SPLIT = 1_000_000_000n;

/** The SQL for the key of the group that an entry belongs to. */
export const groupKeyOf = (row: string): string =>
  `concat_ws('|', substr(${row}.date, 1, 7), ifnull(substr(${row}.paidOn, 1, 7), ''), ${GROUPING_FIELDS.map((field) => `ifnull(${row}.${field}, '')`).join(', ')})`;

/** The SQL for a stored amount in kobo. */
export const koboIn = (column: string): string => `CAST(replace(${column}, '.', '') AS INTEGER)`;

export const SUM_COLUMNS = SUMMED_FIELDS.flatMap((field) => [`${field}High`, `${field}Low`]);

/** The SQL for an entry's share of each of `SUM_COLUMNS`. */
const sumPartsOf = (row: string): string[] =>
  SUMMED_FIELDS.flatMap((field) =>
    ['/', '%'].map((operator) => `${koboIn(`${row}.${field}`)} ${operator} ${SPLIT}`),
  );

const post = (row: 'OLD' | 'NEW', sign: '+' | '-'): string =>
  `INSERT INTO entryTotals VALUES (${groupKeyOf(row)}, 1, ${sumPartsOf(row).join(', ')})
   ON CONFLICT DO UPDATE SET ${['count', ...SUM_COLUMNS].map((column) => `${column} = ${column} ${sign} excluded.${column}`).join(', ')};`;

const unpost = `${post('OLD', '-')} DELETE FROM entryTotals WHERE key = ${groupKeyOf('OLD')} AND count = 0;`;

export const totalsSchema = `
CREATE TABLE entryTotals (
  key TEXT PRIMARY KEY, count INTEGER NOT NULL, ${SUM_COLUMNS.map((column) => `${column} INTEGER NOT NULL`).join(', ')}
) STRICT, WITHOUT ROWID;
CREATE TRIGGER totals_insert AFTER INSERT ON transactions BEGIN ${post('NEW', '+')} END;
CREATE TRIGGER totals_update AFTER UPDATE ON transactions BEGIN ${unpost} ${post('NEW', '+')} END;
CREATE TRIGGER totals_delete AFTER DELETE ON transactions BEGIN ${unpost} END;
`;
