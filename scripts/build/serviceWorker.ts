import { join } from 'node:path';

const LARGEST_FILE_BYTES = 16 * 1024 * 1024;

/** Caches every file of a build, so that the app starts with no server. public/offline.js installs it. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default skips assets/node_modules, where SQLite and the fonts are.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  // A warning means that a file was left out, and the app would not start without its server.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
