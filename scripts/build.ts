// Builds the web app into dist/, unless nothing that goes into it has changed.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { finishPage } from './build/page';
import { writeServiceWorker } from './build/serviceWorker';
import { sourceFingerprint } from './build/sources';

const ROOT = join(__dirname, '..');
const OUTPUT = join(ROOT, 'dist');
// A running server keeps the old build until the new one is whole.
const STAGING = join(ROOT, '.expo', 'web-build');
const STAMP = '.sources';

async function build(): Promise<void> {
  const fingerprint = sourceFingerprint(ROOT);
  const stamp = join(OUTPUT, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log('Building the app. The first build takes a minute or two…');
  const exportArguments = ['export', '--platform', 'web', '--output-dir', STAGING];
  execFileSync(process.execPath, [join(__dirname, 'expo.js'), ...exportArguments], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  rmSync(join(STAGING, 'metadata.json'));
  finishPage(STAGING);
  await writeServiceWorker(STAGING);
  writeFileSync(join(STAGING, STAMP), fingerprint);
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(STAGING, OUTPUT);
  console.log('Built into dist/.');
}

build().catch((error: Error) => {
  console.error(`The build failed: ${error.message}`);
  process.exitCode = 1;
});
