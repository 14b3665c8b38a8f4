import type { AppMeta } from '../../types/appMeta';
import type { SqlDriver } from './driver';
import type { Repository } from './repository';

export async function readAppMeta(repo: Repository): Promise<AppMeta> {
  const meta = await repo.appMeta.get('device');
  if (!meta) throw new Error('The database has no device settings.');
  return meta;
}

export async function countChanges(sql: SqlDriver, rows: number): Promise<void> {
  await sql.run('UPDATE appMeta SET changesSinceBackup = changesSinceBackup + ?', [rows]);
}
