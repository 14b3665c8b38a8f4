#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { parseArgs } = require('node:util');
const { name, version } = require('../package.json');
const { BUILT_APP, serveApp } = require('./server');

const USUAL_PORT = 8417;
const HIGHEST_PORT = 65535;
const HELP = `Usage: ${name} [--port NUMBER]

Serves Taxbook to this computer only. Open the address that it prints in a browser.

  --port NUMBER  The port to serve on (default ${USUAL_PORT}). A browser keeps separate books for each port.
  --version      Print the version.
  --help         Print this page.`;

function readPort(text) {
  const port = /^\d+$/.test(text) ? Number(text) : 0;
  if (port < 1 || port > HIGHEST_PORT) {
    throw new Error(`--port must be a whole number from 1 to ${HIGHEST_PORT}, not "${text}".`);
  }
  return port;
}

function explainListenFailure(error, port) {
  const reasons = {
    EADDRINUSE: `Port ${port} is already in use. If Taxbook is running there, open it; if not, stop the other program or choose another port with --port.`,
    EACCES: `Port ${port} needs administrator rights. Choose one above 1023 with --port.`,
  };
  return error.code in reasons ? new Error(reasons[error.code]) : error;
}

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(USUAL_PORT) },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const port = readPort(values.port);
  if (!existsSync(join(BUILT_APP, 'index.html'))) {
    throw new Error('The app has not been built. Run "npm run build" in its folder first.');
  }
  const { address } = await serveApp({ port }).catch((error) => {
    throw explainListenFailure(error, port);
  });
  console.log(`Taxbook is at ${address}`);
  console.log(
    'Your browser keeps the books under this address, so use the same one each time. Ctrl+C stops.',
  );
}

main().catch((error) => {
  console.error(`${name}: ${error.message}`);
  process.exitCode = 1;
});
