import { Inflate, strFromU8, strToU8, Zip, ZipDeflate } from 'fflate';
import { Refusal } from '../../types/message';
import { MEGABYTE } from '../device/fileRules';
import type { Device } from '../device/types';
import { MOST_UNPACKED_BYTES } from './format';
import type { Pace } from '../import/pacing';

/** The ZIP around a backup. Its comment is the seal: the SHA-256, in hex, of every byte before the comment. */

export type Hasher = Pick<Device, 'sha256'>;

const SEAL_LENGTH = 64;
// Signatures, lengths and offsets are those of PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const STORED = 0;
const DEFLATED = 8;

// A phone packs one slice in about a tenth of a second.
const PACKING_SLICE = 128 * 1024;
// Deflate can expand a thousandfold, so this also bounds what one step may allocate.
const UNPACKING_SLICE = 8 * 1024;

export const tooLarge = (): Refusal =>
  new Refusal('backup.refused.tooLarge', { limit: MOST_UNPACKED_BYTES / MEGABYTE });
const unreadable = (cause?: unknown): Refusal => new Refusal('backup.refused.unpack', undefined, { cause });

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export interface ArchiveWriter {
  /** Ends the file before, if any, and starts another. */
  begin(name: string): void;
  write(bytes: Uint8Array, rest: () => Promise<void>): Promise<void>;
  seal(): Promise<Uint8Array>;
}

export function createArchive(hasher: Hasher, madeAt: Date): ArchiveWriter {
  const parts: Uint8Array[] = [];
  let failure: Error | undefined;
  let file: ZipDeflate | undefined;
  let markEnded: () => void;
  const ended = new Promise<void>((resolve) => (markEnded = resolve));
  const zip = new Zip((error, part, isLast) => {
    if (error) failure ??= error;
    else parts.push(part);
    if (error || isLast) markEnded();
  });
  const endFile = (): void => file?.push(new Uint8Array(), true);

  return {
    begin(name) {
      endFile();
      file = new ZipDeflate(name, { level: 1 });
      file.mtime = madeAt;
      zip.add(file);
    },
    async write(bytes, rest) {
      for (let start = 0; start < bytes.length; start += PACKING_SLICE) {
        await rest();
        file?.push(bytes.subarray(start, start + PACKING_SLICE));
      }
    },
    async seal() {
      endFile();
      zip.end();
      await ended;
      if (failure) throw failure;
      const whole = joinBytes([...parts, new Uint8Array(SEAL_LENGTH)]);
      const sealAt = whole.length - SEAL_LENGTH;
      // fflate writes no comment, and the comment's length is the last field that it does write.
      whole[sealAt - 2] = SEAL_LENGTH;
      whole.set(strToU8(await hasher.sha256(whole.subarray(0, sealAt))), sealAt);
      return whole;
    },
  };
}

export interface PackedFile {
  method: number;
  packed: Uint8Array;
  /** What the archive claims that it unpacks to. */
  size: number;
}

// fflate's own readers either unpack a file in one blocking call, or guess where it ends.
function listFiles(bytes: Uint8Array, view: DataView, endAt: number): Map<string, PackedFile> {
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  const files = new Map<string, PackedFile>();
  let at = long(endAt + 16);
  for (let left = short(endAt + 10); left > 0; left--) {
    if (long(at) !== DIRECTORY_HEADER.signature) throw new Error('The ZIP directory is broken.');
    const nameAt = at + DIRECTORY_HEADER.length;
    const localAt = long(at + 42);
    const dataAt = localAt + LOCAL_HEADER.length + short(localAt + 26) + short(localAt + 28);
    files.set(strFromU8(bytes.subarray(nameAt, nameAt + short(at + 28))), {
      method: short(at + 10),
      packed: bytes.subarray(dataAt, dataAt + long(at + 20)),
      size: long(at + 24),
    });
    at = nameAt + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return files;
}

/** Checks the seal, and only then lists the files. */
export async function openArchive(bytes: Uint8Array, hasher: Hasher): Promise<Map<string, PackedFile>> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sealAt = bytes.length - SEAL_LENGTH;
  const endAt = sealAt - END_RECORD.length;
  const startsAsZip = bytes.length >= 4 && view.getUint32(0, true) === LOCAL_HEADER.signature;
  const endsAsSealed = endAt >= 0 && view.getUint32(endAt, true) === END_RECORD.signature;
  if (!endsAsSealed) throw new Refusal(startsAsZip ? 'backup.refused.noSeal' : 'backup.refused.notBackup');
  if (strFromU8(bytes.subarray(sealAt), true) !== (await hasher.sha256(bytes.subarray(0, sealAt)))) {
    throw new Refusal('backup.refused.seal');
  }
  try {
    return listFiles(bytes, view, endAt);
  } catch (cause) {
    throw unreadable(cause);
  }
}

/** Never holds more than the size that the archive claims, and stops as soon as that proves false. */
export async function unpack({ method, packed, size }: PackedFile, pace: Pace): Promise<Uint8Array> {
  if (method === STORED && packed.length === size) return packed;
  if (method !== DEFLATED) throw unreadable();
  const whole = new Uint8Array(size);
  let filled = 0;
  const inflate = new Inflate((part) => {
    // `set` throws past the end.
    whole.set(part, filled);
    filled += part.length;
  });
  for (let start = 0; start < packed.length; start += UNPACKING_SLICE) {
    const end = start + UNPACKING_SLICE;
    try {
      inflate.push(packed.subarray(start, end), end >= packed.length);
    } catch (cause) {
      throw unreadable(cause);
    }
    await pace(start / packed.length);
  }
  if (filled !== size) throw unreadable();
  return whole;
}
