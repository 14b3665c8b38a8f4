import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveApp } from '../../bin/server';

const installed = mkdtempSync(join(tmpdir(), 'taxbook-server-'));
const HASHED = '/app-0123456789abcdef0123456789abcdef.js';
let server: Awaited<ReturnType<typeof serveApp>>;

// `fetch` would tidy the odd paths away before sending them.
const ask = (path: string, options: RequestOptions = {}) =>
  new Promise<IncomingMessage & { body: string }>((resolve, reject) => {
    request({ host: '127.0.0.1', port: server.port, path, ...options }, async (response) => {
      resolve(Object.assign(response, { body: (await response.toArray()).join('') }));
    })
      .on('error', reject)
      .end();
  });

const command = (...words: string[]) =>
  spawnSync(process.execPath, [join(installed, 'bin/offline-tax-bookkeeping.js'), ...words], {
    encoding: 'utf8',
    timeout: 30_000,
  });

beforeAll(async () => {
  for (const name of ['bin', 'package.json']) {
    cpSync(join(__dirname, '../..', name), join(installed, name), { recursive: true });
  }
  const root = join(installed, 'dist');
  mkdirSync(root);
  writeFileSync(join(root, 'index.html'), 'the app');
  writeFileSync(join(root, HASHED), 'its code');
  server = await serveApp({ port: 0, root });
});

afterAll(async () => {
  await server.stop();
  rmSync(installed, { recursive: true });
});

test("any screen's address gets the app, fresh, under a policy that names no other origin", async () => {
  const { body, headers } = await ask('/tax/vat?month=2026-01');
  expect(body).toBe('the app');
  expect(headers['cache-control']).toBe('no-cache');
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*/);
});

test('a file named by its contents is cached for good', async () => {
  const { body, headers } = await ask(HASHED);
  expect(body).toBe('its code');
  expect(headers['cache-control']).toContain('immutable');
});

test.each([
  ['/missing.js', 404],
  ['/../bin/server.js', 404],
  ['/%2e%2e/bin/server.js', 404],
  ['/..%5cbin%5cserver.js', 400],
  ['/%00.js', 400],
  ['/%E0%A4%A', 400],
])('%s is refused with %i', async (path, status) => {
  expect((await ask(path)).statusCode).toBe(status);
});

test('nothing can be sent to the server', async () => {
  expect((await ask('/', { method: 'POST' })).statusCode).toBe(405);
});

test('localhost leads to the one address under which the browser keeps the books', async () => {
  const { headers } = await ask('/tax', { headers: { Host: `localhost:${server.port}` } });
  expect(headers.location).toBe(`http://127.0.0.1:${server.port}/tax`);
});

test.each(['abc', '0', '65536', '80.5', ''])('the command refuses the port "%s" in one line', (port) => {
  const { status, stderr } = command('--port', port);
  expect(status).toBe(1);
  expect(stderr).toBe(
    `offline-tax-bookkeeping: --port must be a whole number from 1 to 65535, not "${port}".\n`,
  );
});

test('the command says when its port is taken', () => {
  const { status, stderr } = command('--port', String(server.port));
  expect(status).toBe(1);
  expect(stderr).toContain(`Port ${server.port} is already in use`);
});
