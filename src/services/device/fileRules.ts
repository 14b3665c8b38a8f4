import { Refusal } from '../../types/message';

// File systems allow 255 bytes, and one character can take four.
const LONGEST_STEM = 60;
export const MEGABYTE = 1024 * 1024;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Joins users' text into a name that is one plain file on every system: `Ọjà-Ltd-2027-01.pdf`. */
export function safeFileName(parts: readonly string[], extension: string): string {
  const words = parts.map((part) => part.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? []);
  const pieces = words.map((list) => [...list.join('-')]).filter((piece) => piece.length > 0);
  // The longest part gives way first, so that a long company name cannot push out the date or staff ID.
  const room = Math.max(LONGEST_STEM - pieces.length + 1, pieces.length);
  const lengthAt = (cap: number): number =>
    pieces.reduce((sum, piece) => sum + Math.min(piece.length, cap), 0);
  let cap = room;
  while (lengthAt(cap) > room) cap -= 1;
  const stem = pieces.map((piece) => piece.slice(0, cap).join('').replace(/-$/, '')).join('-') || 'file';
  return `${WINDOWS_DEVICE_NAME.test(stem) ? `${stem}-file` : stem}.${extension}`;
}

export function refuseOversize(name: string, size: number, limitBytes: number): void {
  if (size > limitBytes) {
    throw new Refusal('device.fileTooLarge', { name, limit: Math.floor(limitBytes / MEGABYTE) });
  }
}

export const couldNotSave = (cause?: unknown): Refusal =>
  new Refusal('faults.diskFull', undefined, { cause });

export const couldNotRead = (name: string, cause: unknown): Refusal =>
  new Refusal('device.couldNotRead', { name }, { cause });
