import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { Refusal } from '../../../types/message';
import { MEGABYTE } from '../../device/fileRules';
import { MOST_UNPACKED_BYTES } from '../limits';
import type { Pace } from '../pacing';

export type Parts = Record<string, Uint8Array>;

const PIECE = 32 * 1024;
/** Real workbooks unpack to about 10 or 20 times their size. */
const MOST_GROWTH = 100;
const ALWAYS_ALLOWED_BYTES = 16 * MEGABYTE;
const isNeeded = (name: string): boolean => /^xl\/.*\.(xml|rels)$/.test(name);

/** Unpacks piece by piece, so that a file that lies about its size is stopped at the first byte too many. */
export async function unpack(bytes: Uint8Array, pace: Pace): Promise<Parts> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, { filter: ({ name, originalSize }) => (sizes.set(name, originalSize), false) });
  const total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  const allowed = Math.min(MOST_UNPACKED_BYTES, Math.max(ALWAYS_ALLOWED_BYTES, bytes.length * MOST_GROWTH));
  if (total > allowed) throw new Refusal('importing.file.unpacksTooLarge');
  if (!sizes.has('xl/workbook.xml')) throw new Refusal('importing.file.notWorkbook');

  const parts: Parts = {};
  const archive = new Unzip((file) => {
    if (!isNeeded(file.name) || file.name in parts) return;
    const part = (parts[file.name] = new Uint8Array(sizes.get(file.name) ?? 0));
    let filled = 0;
    file.ondata = (error, piece) => {
      if (error) throw error;
      if (filled + piece.length > part.length) throw new Refusal('importing.file.unpacksTooLarge');
      part.set(piece, filled);
      filled += piece.length;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE) {
    archive.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
    await pace(at / bytes.length);
  }
  return parts;
}
