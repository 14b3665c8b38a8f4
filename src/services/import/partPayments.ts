import { tellingWords } from '../../domain/import/narration';
import { foldText } from '../../domain/ledger/searchText';
import type { Day } from '../../utils/dates';
import { type Pace, ROWS_EACH_STEP } from './pacing';
import { addTo, MOST_TRIED } from './pairing';
import { sizeOf } from './statement/movements';
import type { BankLine } from './statement/types';

export interface Unpaid {
  date: Day;
  cash: bigint;
  party: string;
  invoiceNumber: string;
}

const piecesOf = (text: string): string[] => foldText(text).match(/[a-z]+|\d+/g) ?? [];
/** The piece that fewest other names are likely to have. */
const longestOf = (pieces: readonly string[]): string =>
  pieces.reduce((best, piece) => (piece.length >= best.length ? piece : best), '');

/** Finds the first entry, oldest first, that a line fits and whose name it holds in full. */
function createFinder<Entry>(
  entries: readonly Entry[],
  nameOf: (entry: Entry) => string[],
): (pieces: readonly string[], fits: (entry: Entry) => boolean) => Entry | undefined {
  const named = new Map<string, [Entry, string[]][]>();
  for (const entry of entries) {
    const name = nameOf(entry);
    if (name.join('').length > 2) addTo(named, longestOf(name), [entry, name]);
  }
  return (pieces, fits) =>
    pieces
      .flatMap((piece) => named.get(piece)?.slice(0, MOST_TRIED) ?? [])
      .find(([entry, name]) => name.every((piece) => pieces.includes(piece)) && fits(entry))?.[0];
}

/** For each unpaid entry, the later and smaller lines that name its number or its counterparty, up to its whole sum. */
export async function linesPayingPart<Entry extends Unpaid>(
  lines: readonly BankLine[],
  unpaid: readonly Entry[],
  pace: Pace,
): Promise<Map<Entry, BankLine[]>> {
  const parts = new Map<Entry, BankLine[]>();
  const paid = new Map<Entry, bigint>();
  const byNumber = createFinder(unpaid, ({ invoiceNumber }) => piecesOf(invoiceNumber));
  const byParty = createFinder(unpaid, ({ party }) => tellingWords(party).flatMap(piecesOf));
  for (const [index, line] of unpaid.length > 0 ? lines.entries() : []) {
    if (index % ROWS_EACH_STEP === 0) await pace(index / lines.length);
    const fits = (entry: Entry): boolean =>
      entry.date <= line.day &&
      entry.cash > 0n === line.cash > 0n &&
      sizeOf(line.cash) < sizeOf(entry.cash) &&
      sizeOf(line.cash + (paid.get(entry) ?? 0n)) <= sizeOf(entry.cash);
    const pieces = piecesOf(`${line.description} ${line.payee}`);
    const entry = byNumber(pieces, fits) ?? byParty(pieces, fits);
    if (!entry) continue;
    addTo(parts, entry, line);
    paid.set(entry, line.cash + (paid.get(entry) ?? 0n));
  }
  return parts;
}
