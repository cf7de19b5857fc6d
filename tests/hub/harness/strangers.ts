import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK } from './configuration';

/** Something that is not a hub: a web server such as a printer's, or a port that hangs up. */
export async function startStranger(kind: 'webServer' | 'deadEnd') {
  const server = createServer((_request, response) => response.end('<title>Printer</title>'));
  if (kind === 'deadEnd') server.on('connection', (socket) => socket.destroy());
  await once(server.listen(0, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type Stranger = Awaited<ReturnType<typeof startStranger>>;
