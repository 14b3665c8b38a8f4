import { writeFileSync } from 'node:fs';
import { createBackup } from '../../src/services/backup/createBackup';
import { loadCase } from './loadCase';
import { nodeHasher } from './nodeHasher';

/** `backup CASE OUT` loads a case and writes its backup file. */
export async function run([casePath, outPath, ...rest]: string[]): Promise<void> {
  if (!casePath || !outPath || rest.length > 0) throw new Error('Usage: backup CASE OUT');
  const { books } = await loadCase(casePath);
  writeFileSync(outPath, (await createBackup(books, nodeHasher)).bytes);
}
