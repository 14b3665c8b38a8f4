import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const SOURCES =
  /^(App\.tsx|index\..*|app\.json|(babel|metro)\.config\.js|package(-lock)?\.json|assets|bin|public|scripts|src)$/;

/** Every file at or under a path, in a fixed order. */
export const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/** Changes whenever anything that goes into the web build does. */
export function sourceFingerprint(root: string): string {
  const hash = createHash('sha256');
  const sources = readdirSync(root).filter((name) => SOURCES.test(name));
  for (const file of sources.sort().flatMap((name) => filesUnder(join(root, name)))) {
    hash.update(`${relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}
