import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT_POLICY } from '../../bin/contentPolicy';

/** Adds to the exported page what only a finished build may have: the development server needs neither. */
export function finishPage(folder: string): void {
  const page = join(folder, 'index.html');
  const additions = [
    // In the page as well as in the server's headers, so that it holds wherever dist/ is hosted.
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}" />`,
    '<script src="/offline.js" defer></script>',
  ];
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', `${additions.join('\n')}\n<title>`));
}
