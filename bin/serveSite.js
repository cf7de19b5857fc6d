const { once } = require('node:events');
const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const DIST_DIR = path.join(__dirname, '../apps/mobile/dist');

/** Files under these folders have their content's hash in their name. */
const HASHED = /^\/(_expo|assets)\//;

/**
 * Serves the built web app: static files, and the app's page for every route.
 * @param {{ host?: string, port?: number, headers?: Record<string, string> }} [options]
 */
async function serveSite({ host = '127.0.0.1', port = 0, headers = {} } = {}) {
  const serveFile = sirv(DIST_DIR, {
    single: true,
    etag: true,
    gzip: true,
    setHeaders(response, pathname) {
      const caching = HASHED.test(pathname) ? 'max-age=31536000, immutable' : 'no-cache';
      response.setHeader('Cache-Control', caching);
      for (const [name, value] of Object.entries(headers)) response.setHeader(name, value);
    },
  });
  const server = createServer(serveFile).listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = { DIST_DIR, serveSite };
