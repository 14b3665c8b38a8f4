import { strToU8 } from 'fflate';
import { dayOfDate } from '../../utils/dates';
import { updateAppMeta } from '../books/appMeta';
import type { Books } from '../books/books';
import { countMilestone } from '../books/milestones';
import { profileIn } from '../books/profile';
import { countRecords, forEachColumnPage } from '../database/backupQueries';
import { readAppMeta } from '../database/metaQueries';
import { storedGroups } from '../database/totalsQueries';
import { safeFileName } from '../device/fileRules';
import type { Device, Handover, OutgoingFile } from '../device/types';
import { createArchive, type Hasher, joinBytes, tooLarge } from './archive';
import { blockText } from './blocks';
import {
  BACKUP_EXTENSION,
  BACKUP_FORMAT,
  DATA_FILE,
  type Manifest,
  MANIFEST_FILE,
  manifestTotals,
  MOST_BLOCK_BYTES,
  MOST_RECORDS,
  MOST_UNPACKED_BYTES,
  ROWS_EACH_BLOCK,
} from './format';
import { createPace, type Watcher } from '../import/pacing';

export interface Backup extends OutgoingFile {
  createdAt: string;
  /** How many of the changes counted since the last backup this one holds. */
  changesHeld: number;
}

/** Writes the books, as they stand at one moment, into a sealed file. It changes nothing. */
export const createBackup = (
  books: Books,
  hasher: Hasher,
  onProgress?: Watcher['onProgress'],
): Promise<Backup> =>
  books.read(async (repo) => {
    const { company } = await profileIn(repo);
    const counts = await countRecords(repo.sql);
    // A file that restore would refuse must never pass for a backup.
    if (Object.values(counts).reduce((sum, count) => sum + count) > MOST_RECORDS) throw tooLarge();

    const madeAt = books.now();
    const createdAt = madeAt.toISOString();
    const pace = createPace({ onProgress });
    const archive = createArchive(hasher, madeAt);
    const data: Uint8Array[] = [];
    let size = 0;
    async function append(text: string, fraction: number): Promise<void> {
      const bytes = strToU8(text);
      size += bytes.length;
      if (bytes.length > MOST_BLOCK_BYTES || size > MOST_UNPACKED_BYTES) throw tooLarge();
      data.push(bytes);
      await archive.write(bytes, () => pace(fraction));
    }

    archive.begin(DATA_FILE);
    await append(`[${JSON.stringify({ createdAt })}`, 0);
    await forEachColumnPage(repo.sql, { rowsEachPage: ROWS_EACH_BLOCK, pagesEachCall: 1 }, (page, fraction) =>
      append(`,\n${blockText(page)}`, fraction),
    );
    await append(']\n', 1);

    const manifest: Manifest = {
      schemaVersion: BACKUP_FORMAT.version,
      createdAt,
      company: { id: company.id, name: company.name },
      counts,
      totals: manifestTotals(await storedGroups(repo)),
      checksum: await hasher.sha256(joinBytes(data.splice(0))),
    };
    archive.begin(MANIFEST_FILE);
    await archive.write(strToU8(JSON.stringify(manifest, null, 2)), () => pace(1));

    return {
      name: safeFileName([company.name, dayOfDate(madeAt)], BACKUP_EXTENSION),
      // A ZIP's own type would have some apps rename the file, or unpack it.
      mimeType: 'application/octet-stream',
      bytes: await archive.seal(),
      createdAt,
      changesHeld: (await readAppMeta(repo)).changesSinceBackup,
    };
  });

/** Opens the share sheet or starts the download, then notes that a backup was made. Nothing can prove it was kept. */
export async function handOverBackup(books: Books, device: Device, backup: Backup): Promise<Handover> {
  const { createdAt, changesHeld, ...file } = backup;
  const handover = await device.files.handOver(file);
  await updateAppMeta(books, ({ changesSinceBackup }) => ({
    lastBackupAt: createdAt,
    changesSinceBackup: Math.max(0, changesSinceBackup - changesHeld),
  }));
  void countMilestone(books, device);
  return handover;
}
