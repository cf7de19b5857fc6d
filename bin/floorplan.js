#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { copyToWww } = require('./copyToWww');
const { DIST_DIR, serveSite } = require('./serveSite');

const USAGE = `Serves the Floorplan web app. It sends static files and nothing else.

Usage: floorplan [--host <address>] [--port <number>]
       floorplan --www <folder>

  --host  Where to listen. The default, 127.0.0.1, is this computer only;
          0.0.0.0 lets a tablet on your network open it.
  --port  The default is 8080.
  --www   Copies the app into Home Assistant's www folder, for the hub to serve.`;

const LISTEN_ERRORS = {
  EADDRINUSE: 'That port is in use. Choose another with --port.',
  EACCES: 'This user may not open that port. Choose one above 1023 with --port.',
  EADDRNOTAVAIL: 'That address is not one of this computer. Check --host.',
  ENOTFOUND: 'That address is not one of this computer. Check --host.',
};

/** 0.0.0.0 cannot be typed into a tablet, so it stands for each of this computer's addresses. */
function listUrls(url) {
  if (!url.includes('//0.0.0.0:')) return [url];
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => url.replace('0.0.0.0', address));
}

async function main() {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '8080' },
      www: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);

  const [host, port] = [values.host.trim(), values.port.trim()];
  // Node would take an empty host to mean every interface.
  if (host === '') throw new Error('--host needs an address, such as 0.0.0.0.');
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`--port needs a number up to 65535, not "${port}".`);
  }
  if (!existsSync(path.join(DIST_DIR, 'index.html'))) {
    throw new Error('The web app is not built. Run "npm run build:web" first.');
  }

  if (values.www !== undefined) {
    const page = copyToWww(values.www);
    return console.log(`Copied. Floorplan is at your hub's address followed by ${page}`);
  }

  const { url } = await serveSite({ host, port: Number(port) });
  console.log(`Floorplan is at ${listUrls(url).join(' and ')}`);
}

main().catch((error) => {
  console.error(LISTEN_ERRORS[error.code] ?? error.message);
  process.exit(1);
});
