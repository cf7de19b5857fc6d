import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** For a server in another process, which cannot tell us the port that it chose. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
