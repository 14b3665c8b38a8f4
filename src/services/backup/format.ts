import { z } from 'zod';
import * as stored from '../../types/stored';
import { TRANSACTION_TYPES, type TransactionType } from '../../types/transaction';
import { amountOfKobo } from '../../utils/money';
import { SCHEMA_VERSION } from '../database/migrations';
import { MEGABYTE } from '../device/fileRules';
import type { Block } from './blocks';

/** docs/backups.md describes the file. */

export const BACKUP_EXTENSION = 'taxbook';
export const MANIFEST_FILE = 'manifest.json';
export const DATA_FILE = 'data.json';

/** A million entries unpack to about 180 MB. */
export const MOST_UNPACKED_BYTES = 750 * MEGABYTE;
export const MOST_RECORDS = 5_000_000;
export const MOST_BLOCK_BYTES = 128 * MEGABYTE;
export const ROWS_EACH_BLOCK = 5000;

/** For the file picker. */
export const BACKUP_FILES = { limitBytes: MOST_UNPACKED_BYTES, extensions: [BACKUP_EXTENSION] };

export const manifestSchema = z.object({
  schemaVersion: z.int(),
  createdAt: stored.instant,
  company: z.object({ id: z.string(), name: z.string() }),
  counts: z.record(z.string(), z.int()),
  totals: z.record(z.enum(TRANSACTION_TYPES), z.string()),
  checksum: z.string(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The first element of `data.json`. */
export const headerSchema = z.strictObject({ createdAt: stored.instant });

/** The plain sum of each type of entry, which no later change to the app's own totals can move. */
export function manifestTotals(
  groups: readonly { type: TransactionType; amount: bigint }[],
): Manifest['totals'] {
  const totalOf = (type: TransactionType): string =>
    amountOfKobo(groups.reduce((sum, group) => (group.type === type ? sum + group.amount : sum), 0n));
  return Object.fromEntries(TRANSACTION_TYPES.map((type) => [type, totalOf(type)])) as Manifest['totals'];
}

export type Upgrade = (blocks: Block[]) => Block[];

export interface BackupFormat {
  version: number;
  /** Entry N takes the records of version N to version N + 1. They are checked after the last step. */
  upgrades: ReadonlyMap<number, Upgrade>;
}

export const BACKUP_FORMAT: BackupFormat = { version: SCHEMA_VERSION, upgrades: new Map() };

/** The steps that bring a file up to date, or null if its version is newer or unknown. */
export function upgradesFrom(version: unknown, format: BackupFormat): Upgrade[] | null {
  if (version === format.version) return [];
  if (typeof version !== 'number') return null;
  const step = format.upgrades.get(version);
  const rest = step && upgradesFrom(version + 1, format);
  return step && rest ? [step, ...rest] : null;
}
