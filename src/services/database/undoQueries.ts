import type { DatabaseName, SqlDriver } from './driver';

/** Two files take turns, so that the earlier undo copy stays whole until a restore has succeeded. */
export const UNDO_FILES: readonly DatabaseName[] = ['undo', 'undo2'];

export interface UndoPoint {
  file: DatabaseName;
  companyName: string;
  entries: number;
  replacedAt: string;
}

export const readUndoPoint = async (sql: SqlDriver): Promise<UndoPoint | null> =>
  (await sql.all<UndoPoint>('SELECT file, companyName, entries, replacedAt FROM undoPoint'))[0] ?? null;

export async function writeUndoPoint(sql: SqlDriver, point: UndoPoint | null): Promise<void> {
  await sql.run('DELETE FROM undoPoint');
  if (!point) return;
  const { file, companyName, entries, replacedAt } = point;
  await sql.run('INSERT INTO undoPoint VALUES (?, ?, ?, ?)', [file, companyName, entries, replacedAt]);
}
