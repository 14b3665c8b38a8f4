// Serves the built app's files on loopback. The books never pass through here: they stay in the browser.
const { readFile } = require('node:fs/promises');
const { createServer } = require('node:http');
const { extname, join, posix } = require('node:path');
const { CONTENT_POLICY } = require('./contentPolicy');

const HOST = '127.0.0.1';
const BUILT_APP = join(__dirname, '..', 'dist');
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
  '.webmanifest': 'application/manifest+json',
  '.woff2': 'font/woff2',
};

/** The file that a request names, or null for a path that no build can hold. */
function fileFor(url) {
  try {
    const path = decodeURIComponent(url.replace(/\?.*/s, ''));
    if (!path.startsWith('/') || /[\\\0]/.test(path)) return null;
    // Any address that names no file is one of the app's own screens.
    return extname(path) in CONTENT_TYPES ? posix.normalize(path) : '/index.html';
  } catch {
    return null; // Broken percent-encoding.
  }
}

function refuse(response, status, reason, headers = {}) {
  response.writeHead(status, { 'Content-Type': 'text/plain', ...headers }).end(reason);
}

async function answer(root, request, response) {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    return refuse(response, 405, 'Only GET and HEAD are served.', { Allow: 'GET, HEAD' });
  }
  const file = fileFor(request.url);
  if (file === null) return refuse(response, 400, 'That is not a valid address.');

  // A browser keeps separate books for each name, so `localhost` would look like losing them.
  const port = request.socket.localPort;
  if (request.headers.host === `localhost:${port}`) {
    return response.writeHead(307, { Location: `http://${HOST}:${port}${request.url}` }).end();
  }

  try {
    const body = await readFile(join(root, file));
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[extname(file)],
      'Content-Length': body.length,
      'Cache-Control': HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      'Content-Security-Policy': `${CONTENT_POLICY}; frame-ancestors 'self'`,
      'X-Content-Type-Options': 'nosniff',
      'Referrer-Policy': 'no-referrer',
    });
    response.end(body);
  } catch (error) {
    if (['ENOENT', 'ENOTDIR', 'EISDIR'].includes(error.code)) refuse(response, 404, 'No such file.');
    else refuse(response, 500, `Could not read that file: ${error.code}`);
  }
}

/**
 * @param {{ port: number, root?: string }} options Port 0 takes any free one.
 * @returns {Promise<{ address: string, port: number, stop(): Promise<void> }>}
 */
function serveApp({ port, root = BUILT_APP }) {
  const server = createServer((request, response) => void answer(root, request, response));
  const stop = () =>
    new Promise((resolve) => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, HOST, () => {
      const bound = server.address().port;
      resolve({ address: `http://${HOST}:${bound}`, port: bound, stop });
    });
  });
}

module.exports = { BUILT_APP, serveApp };
