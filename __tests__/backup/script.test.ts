import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run as backup } from '../../scripts/books/backup';
import { run as inspect } from '../../scripts/books/inspect';

const CASE = join(__dirname, '../fixtures/cases/core-asset-sold.json');

test('`backup` writes a case, and `inspect` gives one line for each file, good or bad', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'taxbook-script-'));
  const [good, cut, missing] = ['good', 'cut', 'missing'].map((name) => join(folder, `${name}.taxbook`));
  const printed = jest.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await backup([CASE, good!]);
    writeFileSync(cut!, readFileSync(good!).subarray(0, -1));
    await inspect([cut!, good!, missing!]);
    expect(printed.mock.calls.map(([line]) => JSON.parse(line))).toEqual([
      { ok: false, error: expect.stringMatching(/no seal/) },
      { ok: true, company: 'Case Books', transactions: 5, assets: 1 },
      { ok: false, error: expect.stringMatching(/^Could not read missing\.taxbook/) },
    ]);
  } finally {
    printed.mockRestore();
    rmSync(folder, { recursive: true });
  }
});
