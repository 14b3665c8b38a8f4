import { isEmptyRow, type Sheet } from '../../domain/import/cells';
import { Refusal } from '../../types/message';
import { TABLE_FILES, tooManyBytes } from './limits';
import { createPace, type Pace } from './pacing';

const HEAD_LENGTH = 1024;
const OFFICE_CONTAINER = '\xD0\xCF\x11\xE0';
/** The name of the part that holds a locked workbook, as the container spells it. */
const LOCKED_PART = [...'EncryptedPackage'].flatMap((letter) => [letter.charCodeAt(0), 0]);

function isLocked(bytes: Uint8Array): boolean {
  // The container lists its parts in entries of 128 bytes.
  for (let at = 0; at < bytes.length; at += 128) {
    if (LOCKED_PART.every((byte, offset) => bytes[at + offset] === byte)) return true;
  }
  return false;
}

async function sheetsIn(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_LENGTH));
  if (head.startsWith('PK\x03\x04'))
    return (await import('./workbook/readWorkbook')).readWorkbook(bytes, pace);
  if (/^\W*%PDF-/.test(head)) throw new Refusal('importing.file.pdf');
  if (head.startsWith(OFFICE_CONTAINER)) {
    throw new Refusal(isLocked(bytes) ? 'importing.file.password' : 'importing.file.oldExcel');
  }
  if (/^\W*(<(!doctype|\?xml|html|head|meta|style|table|body|div)|mime-version:)/i.test(head)) {
    throw new Refusal('importing.file.webPage');
  }
  if (head.split('\0').length > head.length / 8 + 1 || /^(\x89PNG|\xFF\xD8)/.test(head)) {
    throw new Refusal('importing.file.notText');
  }
  return [(await import('./readCsv')).readCsv(new TextDecoder().decode(bytes))];
}

/** Reads a CSV or XLSX file, judged by its content, into the sheets that hold anything. Other files are refused by name. */
export async function readTables(bytes: Uint8Array, pace: Pace = createPace()): Promise<Sheet[]> {
  if (bytes.length > TABLE_FILES.limitBytes) throw tooManyBytes();
  const sheets = (await sheetsIn(bytes, pace)).filter(({ rows }) => !rows.every(isEmptyRow));
  if (sheets.length === 0) throw new Refusal('importing.file.empty');
  return sheets;
}
