import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { inEnglish } from '../../src/i18n';
import { BACKUP_FILES } from '../../src/services/backup/format';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import { type Books, createBooks } from '../../src/services/books/books';
import { couldNotRead, refuseOversize } from '../../src/services/device/fileRules';
import { reasonFor, Refusal } from '../../src/types/message';
import { createMemoryStorage } from '../memoryStorage';
import { nodeHasher } from './nodeHasher';

function readAsPicked(path: string): Uint8Array {
  try {
    refuseOversize(basename(path), statSync(path).size, BACKUP_FILES.limitBytes);
    return readFileSync(path);
  } catch (error) {
    throw error instanceof Refusal ? error : couldNotRead(basename(path), error);
  }
}

async function verdictOn(books: Books, path: string): Promise<object> {
  try {
    const { company, counts } = (await inspectBackup(books, nodeHasher, readAsPicked(path))).summary;
    return { ok: true, company: company.name, transactions: counts.transactions, assets: counts.assets };
  } catch (error) {
    const { key, values } = reasonFor(error);
    return { ok: false, error: inEnglish(key, values) };
  }
}

/** `inspect FILE…` checks each backup as the restore preview would, and prints one line of JSON for each. */
export async function run(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: inspect FILE…');
  const books = await createBooks({ storage: await createMemoryStorage() });
  for (const path of paths) console.log(JSON.stringify(await verdictOn(books, path)));
}
