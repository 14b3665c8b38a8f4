import type { MessageKey } from '../../../types/message';

/** A trigger's error text starts with this, and ends with the key of the message to show. */
export const GUARD_PREFIX = 'refused:';

export const refuseWhen = (name: string, event: string, condition: string, message: MessageKey): string =>
  `CREATE TRIGGER ${name} BEFORE ${event} WHEN ${condition}
   BEGIN SELECT RAISE(ABORT, '${GUARD_PREFIX}${message}'); END;`;

export const inClosedYear = (row: 'OLD' | 'NEW'): string =>
  `${row}.fiscalYearId IN (SELECT id FROM years WHERE status = 'closed')`;

/** Refuses every change to a table's rows that belong to a closed year. */
export const closedYearGuards = (table: string): string =>
  [
    refuseWhen(`${table}_closed_insert`, `INSERT ON ${table}`, inClosedYear('NEW'), 'faults.year.locked'),
    refuseWhen(
      `${table}_closed_update`,
      `UPDATE ON ${table}`,
      `${inClosedYear('OLD')} OR ${inClosedYear('NEW')}`,
      'faults.year.locked',
    ),
    refuseWhen(`${table}_closed_delete`, `DELETE ON ${table}`, inClosedYear('OLD'), 'faults.year.locked'),
  ].join('\n');
