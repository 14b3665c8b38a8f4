import { createHash } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { nodeHasher } from '../../scripts/books/nodeHasher';
import type { Block } from '../../src/services/backup/blocks';
import { createBackup } from '../../src/services/backup/createBackup';
import { BACKUP_FORMAT, upgradesFrom } from '../../src/services/backup/format';
import { inspectBackup, loadConstraints } from '../../src/services/backup/inspectBackup';
import { restoreBackup } from '../../src/services/backup/restore';
import type { Books } from '../../src/services/books/books';
import { emptyBooks, TEST_NOW, testBooks } from '../support/testBooks';
import {
  addAcceptanceRecords,
  backupOf,
  edited,
  everythingIn,
  inspect,
  opened,
  outcomeOf,
  packed,
  sealed,
} from './support';

let books: Books;
let bytes: Uint8Array;
beforeAll(async () => {
  ({ books } = await testBooks());
  await addAcceptanceRecords(books);
  bytes = await backupOf(books);
});

const verdict = (file: Uint8Array) => outcomeOf(inspect(books, file));
const sha256 = (data: Uint8Array) => createHash('sha256').update(data).digest('hex');

test('a backup is a sealed ZIP of a manifest and the data, named for the company and day', async () => {
  const { files, manifest, records } = opened(bytes);
  expect(Object.keys(files).sort()).toEqual(['data.json', 'manifest.json']);
  expect(manifest).toMatchObject({
    schemaVersion: BACKUP_FORMAT.version,
    createdAt: TEST_NOW.toISOString(),
    company: { name: 'Ọjà Foods Ltd' },
    counts: { transactions: 25, assets: 3, company: 1, years: 2, ruleSets: 1 },
    totals: { income: '5210000.00', expense: '700.50', capex: '2700000.00', disposal: '0.00' },
    checksum: sha256(files['data.json']!),
  });
  expect(Buffer.from(bytes.subarray(-64)).toString()).toBe(sha256(bytes.subarray(0, -64)));
  expect(Buffer.from(bytes).readUInt16LE(bytes.length - 66)).toBe(64);
  expect(records.transactions![20]).toMatchObject({ description: 'Ọjà "rent", [1]\\', deductible: true });
  expect(records).not.toHaveProperty('appMeta');
  expect((await createBackup(books, nodeHasher)).name).toBe('Ọjà-Foods-Ltd-2027-01-06.taxbook');
});

test('acceptance 8: a change to each byte, and each truncation, is refused with the books untouched', async () => {
  const before = await everythingIn(books);
  const outcomes = new Set<string>();
  const constraints = await loadConstraints(books);
  const attempt = (file: Uint8Array) =>
    outcomeOf(inspectBackup(constraints, nodeHasher, file).then((checked) => restoreBackup(books, checked)));
  for (let at = 0; at < bytes.length; at++) {
    for (const flip of [1 << (at % 8), 0xff]) {
      const changed = bytes.slice();
      changed[at]! ^= flip;
      outcomes.add(await attempt(changed));
    }
    outcomes.add(await attempt(bytes.subarray(0, at)));
  }
  outcomes.add(await attempt(Buffer.concat([bytes, Buffer.from([0])])));
  expect([...outcomes].sort()).toEqual([
    expect.stringMatching(/^The file has no seal/),
    expect.stringMatching(/its seal does not match/),
    expect.stringMatching(/^This is not a Taxbook backup/),
  ]);
  expect(await everythingIn(books)).toEqual(before);
});

test('a file that was laid out and packed by another tool is read, if it is sealed', async () => {
  expect(await verdict(edited(bytes, () => undefined))).toBe('accepted');
  expect(await verdict(sealed(zipSync(opened(bytes).files, { level: 0 })))).toBe('accepted');
  expect(await verdict(zipSync(opened(bytes).files))).toMatch(/no seal/);
});

test('the checksum is checked before the version, and the version before any row', async () => {
  const newer = { ...opened(bytes).manifest, schemaVersion: 99 };
  expect(await verdict(packed(newer, '{"later":true}', '0'.repeat(64)))).toMatch(
    /do not match their checksum/,
  );
  expect(await verdict(packed({ schemaVersion: 99 }, '{"later":true}'))).toMatch(
    /^Backup made by a newer version/,
  );
});

test.each([
  '',
  '{}',
  '[]',
  '[{"createdAt":"2027-01-06T08:30:00.000Z"}',
  '[{"createdAt":"2027-01-06T08:30:00.000Z"},]',
  '[{"createdAt":"2027-01-06T08:30:00.000Z"}] x',
  '[{"createdAt":"2027-01-06T08:30:00.000Z"},{"table":"years","rows":2,"same":{},"each":{"id":["2026"]}}]',
])('data.json of %j is refused as unreadable', async (text) =>
  expect(await verdict(packed(opened(bytes).manifest, text))).toMatch(/data\.json inside it cannot be read/),
);

test('a missing or unreadable part is named', async () => {
  const { files } = opened(bytes);
  expect(await verdict(sealed(zipSync({ 'data.json': files['data.json']! })))).toMatch(
    /manifest\.json is missing/,
  );
  expect(await verdict(sealed(zipSync({ ...files, 'manifest.json': strToU8('{') })))).toMatch(
    /manifest\.json inside it/,
  );
  expect(await verdict(edited(bytes, (_, manifest) => delete manifest.company))).toMatch(
    /manifest\.json inside it/,
  );
});

describe('a file that would unpack past the limit', () => {
  /** Thirty megabytes of zeros, with the size that the ZIP's directory claims for them replaced. */
  function claiming(size: number) {
    const zip = Buffer.from(
      zipSync({ 'manifest.json': opened(bytes).files['manifest.json']!, 'data.json': new Uint8Array(30e6) }),
    );
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return sealed(zip);
  }

  test('is refused on its word', async () => {
    expect(await verdict(claiming(4e9))).toBe(
      'This is too large. A backup can hold up to 750 MB unpacked, and five million records.',
    );
  });

  test('is refused when it lies about its size', async () => {
    expect(await verdict(claiming(1000))).toMatch(/cannot be unpacked/);
    expect(await verdict(claiming(31e6))).toMatch(/cannot be unpacked/);
  });

  test('is refused when a few bytes stand for millions of records', async () => {
    const { header, manifest } = opened(bytes);
    const blocks = Array(1001).fill({ table: 'transactions', rows: 5000, same: {}, each: {} });
    expect(await verdict(packed(manifest, JSON.stringify([header, ...blocks])))).toMatch(/too large/);
  });
});

describe('known fault 9: a backup from another version', () => {
  test.each([BACKUP_FORMAT.version + 1, 0, -1, 1.5, '1', null, undefined])(
    'version %j is refused in plain words',
    async (version) => {
      const file = edited(bytes, (_, manifest) => (manifest.schemaVersion = version));
      expect(await verdict(file)).toBe('Backup made by a newer version. Update the app, then try again.');
    },
  );

  test('an older one is upgraded step by step, with the same totals', async () => {
    // The app is told that it is two versions on, and the file is given the shape that those steps would mend.
    const { version } = BACKUP_FORMAT;
    const older = edited(bytes, (records, manifest) => {
      records.entries = records.transactions!.map(({ amount, ...entry }) => ({ ...entry, value: amount }));
      manifest.counts.entries = 25;
      delete records.transactions;
      delete manifest.counts.transactions;
    });
    const renameTable = (block: Block) =>
      block.table === 'entries' ? { ...block, table: 'transactions' } : block;
    const renameField = ({ same: { value, ...same }, ...block }: Block) => ({
      ...block,
      same: block.table === 'transactions' ? { ...same, amount: value } : same,
    });
    const upgrades = new Map([
      [version, (blocks: Block[]) => blocks.map(renameTable)],
      [version + 1, (blocks: Block[]) => blocks.map(renameField)],
    ]);

    const fresh = (await emptyBooks()).books;
    const checked = await inspectBackup(await loadConstraints(fresh), nodeHasher, older, {
      format: { version: version + 2, upgrades },
    });
    expect(checked.summary.years[0]).toMatchObject({ count: 25, income: '210000.00', expense: '700.50' });
    await restoreBackup(fresh, checked);
    expect(await everythingIn(fresh)).toEqual(await everythingIn(books));
  });

  test('every released version has its way up', () => {
    for (let version = 1; version <= BACKUP_FORMAT.version; version++) {
      expect(upgradesFrom(version, BACKUP_FORMAT)).toHaveLength(BACKUP_FORMAT.version - version);
    }
  });
});
