import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';
import { HUB_VERSION, type Command } from './queries';
import type { HubFaults, ServiceCall } from './seededHub.typings';

export const TOKEN = 'seeded-hub-token';

/** The topic of `subscribe_entities`. Every other topic is an event type. */
export const ENTITIES = 'entities';

interface Backend {
  faults: HubFaults;
  queries: Record<string, (command: Command) => unknown>;
  /** What `/api/config/<domain>/config/<id>` reads. */
  configs: Record<string, object>;
  snapshot(): object;
  onCall(call: ServiceCall): void;
  act(call: ServiceCall): void;
}

/** Speaks Home Assistant's WebSocket protocol on a free loopback port. */
export async function listen({ faults, queries, configs, snapshot, onCall, act }: Backend) {
  /** Each link's topics, by subscription id. */
  const links = new Map<WebSocket, Map<number, string>>();

  function send(socket: WebSocket, message: object) {
    if (!faults.silent) socket.send(JSON.stringify(message));
  }

  async function answer(socket: WebSocket, topics: Map<number, string>, command: Command) {
    const { id, type } = command;
    const succeed = (result: unknown = null) =>
      send(socket, { id, type: 'result', success: true, result });
    const fail = (code: string, message: string) =>
      send(socket, { id, type: 'result', success: false, error: { code, message } });

    switch (type) {
      case 'auth':
        if (command.access_token === TOKEN && !faults.denied) {
          return send(socket, { type: 'auth_ok', ha_version: HUB_VERSION });
        }
        send(socket, { type: 'auth_invalid', message: 'Invalid access token or password' });
        return socket.close();
      case 'ping':
        return send(socket, { id, type: 'pong' });
      case 'subscribe_entities':
        topics.set(id, ENTITIES);
        succeed();
        return send(socket, { id, type: 'event', event: snapshot() });
      case 'subscribe_events':
        topics.set(id, command.event_type);
        return succeed();
      case 'unsubscribe_events':
        if (topics.delete(command.subscription)) return succeed();
        return fail('not_found', 'Subscription not found.');
      case 'call_service': {
        const action = `${command.domain}.${command.service}`;
        const calls = [command.target?.entity_id ?? []]
          .flat()
          .map((entityId) => ({ action, entityId, data: command.service_data ?? {} }));
        calls.forEach(onCall);
        await sleep(faults.commandDelayMs, null, { ref: false });
        if (faults.commands === 'fail') return fail('home_assistant_error', 'The device refused');
        if (faults.commands === 'work') calls.forEach(act);
        return succeed({ context: { id: 'seeded' } });
      }
      default: {
        const query = queries[type];
        return query ? succeed(query(command)) : fail('unknown_command', 'Unknown command.');
      }
    }
  }

  const server = createServer(({ method, url = '' }, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'authorization, content-type');
    if (method === 'OPTIONS') return response.end();
    if (url === '/api/') return response.end(JSON.stringify({ message: 'API running.' }));
    const key = url.replace(/^\/api\/config\/(\w+)\/config\//, '$1/');
    const config = method === 'GET' ? configs[key] : undefined;
    response.writeHead(config ? 200 : 404, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(config ?? { message: 'Resource not found' }));
  });

  const verifyClient = () => !faults.down;
  new WebSocketServer({ server, path: '/api/websocket', verifyClient }).on(
    'connection',
    (socket) => {
      const topics = new Map<number, string>();
      links.set(socket, topics);
      socket.on('close', () => links.delete(socket));
      socket.on('error', () => socket.terminate());
      socket.on('message', (data) => {
        if (!faults.silent) void answer(socket, topics, JSON.parse(data.toString()));
      });
      send(socket, { type: 'auth_required', ha_version: HUB_VERSION });
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropLinks = () => links.forEach((_, socket) => socket.terminate());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropLinks,
    countLinks: () => links.size,
    /** Over all links, and over all topics unless one is named. */
    countSubscriptions: (topic?: string) =>
      [...links.values()]
        .flatMap((topics) => [...topics.values()])
        .filter((each) => topic === undefined || each === topic).length,
    publish(topic: string, event: object) {
      for (const [socket, topics] of links) {
        for (const [id, each] of topics) {
          if (each === topic) send(socket, { id, type: 'event', event });
        }
      }
    },
    async close() {
      dropLinks();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
