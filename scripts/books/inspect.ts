import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { BACKUP_FILES } from '../../src/services/backup/format';
import { inspectBackup, loadConstraints } from '../../src/services/backup/inspectBackup';
import { createBooks } from '../../src/services/books/books';
import type { Constraints } from '../../src/services/database/backupQueries';
import { couldNotRead, refuseOversize } from '../../src/services/device/fileRules';
import { Refusal } from '../../src/types/message';
import { createMemoryStorage } from '../memoryStorage';
import { failureText } from './failure';
import { nodeHasher } from './nodeHasher';

function readAsPicked(path: string): Uint8Array {
  try {
    refuseOversize(basename(path), statSync(path).size, BACKUP_FILES.limitBytes);
    return readFileSync(path);
  } catch (error) {
    throw error instanceof Refusal ? error : couldNotRead(basename(path), error);
  }
}

async function verdictOn(constraints: Constraints, path: string): Promise<object> {
  try {
    const { company, counts } = (await inspectBackup(constraints, nodeHasher, readAsPicked(path))).summary;
    return { ok: true, company: company.name, transactions: counts.transactions, assets: counts.assets };
  } catch (error) {
    return { ok: false, error: failureText(error) };
  }
}

/** `inspect FILE…` checks each backup as the restore preview would, and prints one line of JSON for each. */
export async function run(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: inspect FILE…');
  const constraints = await loadConstraints(await createBooks({ storage: await createMemoryStorage() }));
  for (const path of paths) console.log(JSON.stringify(await verdictOn(constraints, path)));
}
