import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { Refusal } from '../../types/message';
import { TRANSACTION_TYPES } from '../../types/transaction';
import type { Books } from '../books/books';
import { BOOK_TABLE_NAMES, type Constraints, readConstraints } from '../database/backupQueries';
import { MEGABYTE } from '../device/fileRules';
import { type Hasher, openArchive, tooLarge, unpack } from './archive';
import { type Block, blockSchema, countRows } from './blocks';
import { checkBooks } from './checkBooks';
import { checkRows, type RecordIndex } from './checkRows';
import {
  BACKUP_FORMAT,
  type BackupFormat,
  DATA_FILE,
  headerSchema,
  type Manifest,
  MANIFEST_FILE,
  manifestSchema,
  manifestTotals,
  MOST_BLOCK_BYTES,
  MOST_RECORDS,
  MOST_UNPACKED_BYTES,
  type Upgrade,
  upgradesFrom,
} from './format';
import { elementsOf } from './jsonArray';
import { Cancelled, createPace, type Pace, partOf, type Watcher } from '../import/pacing';
import { type BooksSummary, summariseYears } from './summary';

/** A file that passed every check, with its records in the current format. Only this can be restored. */
export interface CheckedBackup {
  createdAt: string;
  summary: BooksSummary;
  blocks: readonly Block[];
  index: RecordIndex;
  /** The SHA-256 of each block as it was written. Empty after an upgrade. */
  digests: ReadonlySet<string>;
}

/** The part of the manifest that every version keeps, so that an older app can tell a newer file from a damaged one. */
const envelopeSchema = z.looseObject({ schemaVersion: z.unknown().optional(), checksum: z.string() });

function parseJson<Result>(bytes: Uint8Array, schema: z.ZodType<Result>): Result {
  return schema.parse(JSON.parse(strFromU8(bytes)));
}

const malformed = (file: string, cause: unknown): Error =>
  cause instanceof Refusal || cause instanceof Cancelled
    ? cause
    : new Refusal('backup.refused.malformed', { file }, { cause });

interface Data {
  createdAt: string;
  blocks: Block[];
  digests: Set<string>;
}

async function parseData(data: Uint8Array, hasher: Hasher | null, pace: Pace): Promise<Data> {
  let createdAt = '';
  const blocks: Block[] = [];
  const digests = new Set<string>();
  let [bytesRead, records] = [0, 0];
  try {
    for (const element of elementsOf(data)) {
      if (element.length > MOST_BLOCK_BYTES) throw tooLarge();
      if (createdAt === '') ({ createdAt } = parseJson(element, headerSchema));
      else blocks.push(parseJson(element, blockSchema));
      records += blocks.at(-1)?.rows ?? 0;
      if (records > MOST_RECORDS) throw tooLarge();
      if (hasher) digests.add(await hasher.sha256(element));
      bytesRead += element.length;
      await pace(bytesRead / data.length);
    }
  } catch (cause) {
    throw malformed(DATA_FILE, cause);
  }
  return { createdAt, blocks, digests };
}

interface Reading {
  format: BackupFormat;
  /** False where there are no books to compare the file with. */
  withDigests: boolean;
}

interface Contents extends Data {
  manifest: Manifest;
  upgrades: Upgrade[];
}

/** The seal, the checksum and the version, in that order. The unpacked bytes are let go when this returns. */
async function readContents(
  bytes: Uint8Array,
  hasher: Hasher,
  { format, withDigests }: Reading,
  pace: Pace,
): Promise<Contents> {
  const files = await openArchive(bytes, hasher);
  const [manifestFile, dataFile] = [files.get(MANIFEST_FILE), files.get(DATA_FILE)];
  if (!manifestFile || !dataFile) {
    throw new Refusal('backup.refused.partMissing', { file: manifestFile ? DATA_FILE : MANIFEST_FILE });
  }
  if (manifestFile.size > MEGABYTE || dataFile.size > MOST_UNPACKED_BYTES) throw tooLarge();

  const envelope = await unpack(manifestFile, partOf(pace, 0, 0))
    .then((text) => parseJson(text, envelopeSchema))
    .catch((cause: unknown) => {
      throw malformed(MANIFEST_FILE, cause);
    });
  const data = await unpack(dataFile, partOf(pace, 0, 0.4));
  if (envelope.checksum !== (await hasher.sha256(data))) throw new Refusal('backup.refused.checksum');

  const upgrades = upgradesFrom(envelope.schemaVersion, format);
  if (!upgrades) throw new Refusal('backup.refused.newer');
  const manifest = manifestSchema.safeParse(envelope);
  if (!manifest.success) throw malformed(MANIFEST_FILE, manifest.error);
  return {
    manifest: manifest.data,
    upgrades,
    ...(await parseData(data, withDigests ? hasher : null, partOf(pace, 0.4, 1))),
  };
}

function checkClaim(what: string, claimed: string | number, found: string | number): void {
  if (claimed !== found) throw new Refusal('backup.refused.manifest', { what, claimed, found });
}

export const loadConstraints = (books: Books): Promise<Constraints> =>
  books.read((repo) => readConstraints(repo.sql));

/** Checks a file wholly and changes nothing. It throws a `Refusal` that names the first fault. */
export async function inspectBackup(
  constraints: Constraints,
  hasher: Hasher,
  bytes: Uint8Array,
  { format = BACKUP_FORMAT, withDigests = true, ...watcher }: Watcher & Partial<Reading> = {},
): Promise<CheckedBackup> {
  const pace = createPace(watcher);
  const { manifest, createdAt, upgrades, ...written } = await readContents(
    bytes,
    hasher,
    { format, withDigests },
    partOf(pace, 0, 0.5),
  );
  const countsWritten = countRows(written.blocks);
  const blocks = upgrades.reduce((older, upgrade) => upgrade(older), written.blocks);

  const index = await checkRows(blocks, constraints, partOf(pace, 0.5, 0.9));
  const { company, years, tallies } = await checkBooks(blocks, index, partOf(pace, 0.9, 1));

  for (const table of new Set([...countsWritten.keys(), ...Object.keys(manifest.counts)])) {
    checkClaim(`counts.${table}`, manifest.counts[table] ?? 0, countsWritten.get(table) ?? 0);
  }
  const totals = manifestTotals(tallies);
  for (const type of TRANSACTION_TYPES) checkClaim(`totals.${type}`, manifest.totals[type], totals[type]);
  checkClaim('company.id', manifest.company.id, company.id);
  checkClaim('company.name', manifest.company.name, company.name);
  checkClaim('createdAt', manifest.createdAt, createdAt);

  const counts = countRows(blocks);
  const summary: BooksSummary = {
    company,
    years: summariseYears(years, ({ id }) => tallies.filter(({ yearId }) => yearId === id)),
    counts: Object.fromEntries(
      BOOK_TABLE_NAMES.map((table) => [table, counts.get(table) ?? 0]),
    ) as BooksSummary['counts'],
  };
  return { createdAt, summary, blocks, index, digests: upgrades.length === 0 ? written.digests : new Set() };
}
