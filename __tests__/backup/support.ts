import { createHash } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { nodeHasher } from '../../scripts/books/nodeHasher';
import { inEnglish } from '../../src/i18n';
import { createBackup } from '../../src/services/backup/createBackup';
import { inspectBackup, loadConstraints } from '../../src/services/backup/inspectBackup';
import { restoreBackup } from '../../src/services/backup/restore';
import type { Books } from '../../src/services/books/books';
import { lockRun, startRun } from '../../src/services/books/payrollRuns';
import { loadRunSlips } from '../../src/services/books/payslips';
import { reasonFor } from '../../src/types/message';
import { PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import { addEntry, testBooks } from '../support/testBooks';

export const backupOf = async (books: Books) => (await createBackup(books, nodeHasher)).bytes;
export const inspect = async (books: Books, bytes: Uint8Array) =>
  inspectBackup(await loadConstraints(books), nodeHasher, bytes);
export const restore = async (books: Books, bytes: Uint8Array) =>
  restoreBackup(books, await inspect(books, bytes));

/** The message that the user would read, or `accepted`. */
export const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'accepted',
    (error) => inEnglish(reasonFor(error).key, reasonFor(error).values),
  );

/** Every column of every table but the device's own, and the schema, read with plain SQL. */
export const everythingIn = (books: Books) =>
  books.read(async ({ sql }) => {
    const schema = await sql.all<{ type: string; name: string }>(
      'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
    );
    const tables: Record<string, unknown[]> = { schema };
    for (const { type, name } of schema) {
      if (type !== 'table' || name === 'appMeta' || name === 'undoPoint') continue;
      tables[name] = await sql.all(`SELECT * FROM ${name} ORDER BY 1`);
    }
    return tables;
  });

export const entryCount = (books: Books) => books.read((repo) => repo.transactions.count());

/** Sales of ₦1,000, ₦2,000 and so on. */
export async function addSales(books: Books, count: number, description = 'Sale') {
  for (let number = 1; number <= count; number++) {
    await addEntry(books, {
      type: 'income',
      category: 'sales',
      amount: `${number}000`,
      description: `${description} ${number}`,
    });
  }
}

/** 25 transactions and 3 assets, all in 2026. Income is ₦210,000 and expenses are ₦700.50. */
export async function addAcceptanceRecords(books: Books) {
  await addSales(books, 20);
  await addEntry(books, {
    category: 'rent',
    amount: '700.50',
    counterparty: 'Adé & Sons',
    description: 'Ọjà "rent", [1]\\',
  });
  await addEntry(books, { type: 'income', category: 'loan-in', amount: '5,000,000' });
  for (const description of ['Van', 'Oven', 'Freezer'])
    await addEntry(books, { type: 'capex', amount: '900,000', description });
}

export async function runPayroll(books: Books, month: string) {
  await startRun(books, month);
  await lockRun(books, month, (await loadRunSlips(books, month))!.slips, PAID_AT_MONTH_END);
}

export async function booksWithSales(count: number, name = 'Client A Ltd') {
  const opened = await testBooks({ name });
  await addSales(opened.books, count, name);
  return opened;
}

const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Seals a plain ZIP the way the documentation says, with none of the app's code. */
export function sealed(zip: Uint8Array) {
  const body = Buffer.from(zip);
  body.writeUInt16LE(64, body.length - 2);
  return Buffer.concat([body, Buffer.from(sha256(body))]);
}

export type Records = Record<string, Record<string, unknown>[]>;
type Manifest = Record<string, unknown> & { counts: Record<string, number>; totals: Record<string, string> };
type Block = { table: string; rows: number; same: object; each: Record<string, unknown[]> };

/** Reads a backup the way the documentation says. */
export function opened(bytes: Uint8Array) {
  const files = unzipSync(bytes);
  const [header, ...blocks] = JSON.parse(strFromU8(files['data.json']!)) as [object, ...Block[]];
  const records: Records = {};
  for (const { table, rows, same, each } of blocks) {
    for (let row = 0; row < rows; row++) {
      const own = Object.entries(each).map(([field, values]) => [field, values[row]]);
      (records[table] ??= []).push({ ...same, ...Object.fromEntries(own) });
    }
  }
  return { files, header, records, manifest: JSON.parse(strFromU8(files['manifest.json']!)) as Manifest };
}

/** A sealed file around this text, with a true checksum unless the manifest's is to be kept. */
export function packed(manifest: object, dataText: string, checksum = sha256(strToU8(dataText))) {
  const files = {
    'manifest.json': strToU8(JSON.stringify({ ...manifest, checksum })),
    'data.json': strToU8(dataText),
  };
  return sealed(zipSync(files));
}

/** A backup with its contents edited and then sealed again, so that only the deeper checks can catch it. */
export function edited(bytes: Uint8Array, edit: (records: Records, manifest: Manifest) => unknown) {
  const { header, records, manifest } = opened(bytes);
  edit(records, manifest);
  const blocks = Object.entries(records).flatMap(([table, rows]) =>
    rows.map((same) => ({ table, rows: 1, same, each: {} })),
  );
  return packed(manifest, JSON.stringify([header, ...blocks], null, 1));
}
