import { hashOfWords } from '../../domain/import/narration';
import type { ImportSource, Trace, TraceBatch } from '../../types/import';
import { amountOfKobo } from '../../utils/money';
import { missingEntryIds, type Span, traceBatchesIn } from '../database/importQueries';
import type { Repository } from '../database/repository';
import { createPairing } from './pairing';
import type { BankLine, Statement } from './statement/types';

/** A spreadsheet drops a reference's leading zeros, and rounds a long one to 2.6E+23, which says nothing. */
const referenceHashOf = (reference: string): number =>
  reference === '' || /^[\d.]+e\+?\d+$/i.test(reference) ? 0 : hashOfWords(reference.replace(/^[0']+/, ''));

export const traceOf = (line: BankLine, entryId: string, markedPaid: boolean): Trace => [
  entryId,
  line.day,
  amountOfKobo(line.cash),
  hashOfWords(line.description),
  line.balance === null ? null : amountOfKobo(line.balance),
  referenceHashOf(line.reference),
  markedPaid,
];

export interface EarlierRow {
  trace: Trace;
  batch: TraceBatch;
}

/** Rows that earlier imports brought in over these days, and whose entries have not been deleted since. */
export async function earlierRows(repo: Repository, source: ImportSource, span: Span): Promise<EarlierRow[]> {
  const rows = (await traceBatchesIn(repo, source, span)).flatMap((batch) =>
    batch.traces.map((trace) => ({ trace, batch })),
  );
  const deleted = new Set(
    await missingEntryIds(
      repo,
      rows.map(({ trace }) => trace[0]),
    ),
  );
  return rows.filter(({ trace }) => !deleted.has(trace[0]));
}

/** Finds the lines that an earlier statement held too. The surest evidence is tried first. */
export function pairWithEarlier(
  lines: readonly BankLine[],
  earlier: readonly EarlierRow[],
  { account, firstDay }: Statement,
): Map<BankLine, EarlierRow> {
  const sameAccount = earlier.filter(
    ({ batch }) => (batch.account ?? account) === (account ?? batch.account),
  );
  if (sameAccount.length === 0) return new Map();
  const rows = lines.map((line) => ({ line, trace: traceOf(line, '', false) }));
  const pairing = createPairing(rows, sameAccount);
  const pairBy = (
    keyOf: (trace: Trace) => string | null,
    accepts?: (ours: Trace, theirs: EarlierRow) => boolean,
  ): void =>
    pairing.by(
      ({ trace }) => keyOf(trace),
      ({ trace }) => keyOf(trace),
      accepts && (({ trace }, known) => accepts(trace, known)),
    );

  pairBy(([, day, cash, words, balance, reference]) => `${day}|${cash}|${words}|${balance}|${reference}`);
  // The same account exported in another form words its rows differently.
  pairBy(([, day, cash, , balance]) => (balance === null ? null : `${day}|${cash}|${balance}`));
  pairBy(([, day, cash, , , reference]) => (reference === 0 ? null : `${day}|${cash}|${reference}`));

  // Other balances mean another account, or a second such row that day. But where the files are known to share the
  // whole of that day, the bank has only listed it in another order.
  const overlapping = new Set([...pairing.pairs.values()].map(({ batch }) => batch.importId));
  pairBy(
    ([, day, cash, words]) => `${day}|${cash}|${words}`,
    ([, day, , , balance, reference], { trace: [, , , , theirBalance, theirReference], batch }) =>
      (overlapping.has(batch.importId) && day > firstDay) ||
      ((balance === null || theirBalance === null) && (reference === 0 || theirReference === 0)),
  );
  return new Map([...pairing.pairs].map(([{ line }, known]) => [line, known]));
}
