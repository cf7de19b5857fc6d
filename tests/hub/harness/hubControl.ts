import assert from 'node:assert/strict';

import WebSocket from 'ws';

import { DRIVEN_ENTITIES, getHelperId } from './testHome';
import { waitFor } from './waitFor';

export const BOOT_TIMEOUT_MS = 180_000;

export interface HubLogin {
  /** Such as `http://127.0.0.1:40123`. */
  url: string;
  /** An administrator's long-lived token. */
  token: string;
  /** The long-lived token of a user who is no administrator. */
  userToken: string;
}

export interface EntityState {
  entity_id: string;
  state: string;
  attributes: Record<string, unknown>;
}

export type Hub = ReturnType<typeof controlHub>;

/** Each command gets a socket of its own, so nothing goes stale when the hub restarts. */
export function sendCommand<T>(url: string, token: string, message: object): Promise<T> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/websocket`);
  return new Promise<T>((resolve, reject) => {
    const send = (data: object) => socket.send(JSON.stringify(data));
    socket.on('error', reject);
    socket.on('close', () => reject(new Error('The hub closed the socket')));
    socket.on('message', (data) => {
      const reply = JSON.parse(data.toString());
      if (reply.type === 'auth_required') send({ type: 'auth', access_token: token });
      else if (reply.type === 'auth_ok') send({ id: 1, ...message });
      else if (reply.success) resolve(reply.result);
      else reject(new Error(`${JSON.stringify(message)} gave ${data.toString()}`));
    });
  }).finally(() => socket.close());
}

/** Acts on the hub from outside the app, as its administrator. */
export function controlHub(login: HubLogin) {
  const ws = <T = unknown>(message: object) => sendCommand<T>(login.url, login.token, message);

  async function rest<T = unknown>(method: string, path: string, body?: object): Promise<T> {
    const response = await fetch(`${login.url}/api/${path}`, {
      method,
      headers: { Authorization: `Bearer ${login.token}` },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} gave ${await response.text()}`);
    return (await response.json()) as T;
  }

  function callService(action: string, entityId?: string | string[], data: object = {}) {
    const [domain, service] = action.split('.');
    const target = entityId && { entity_id: entityId };
    return ws({ type: 'call_service', domain, service, target, service_data: data });
  }

  const getState = (entityId: string) => rest<EntityState>('GET', `states/${entityId}`);

  const waitForState = (entityId: string, state: string) =>
    waitFor(async () => assert.equal((await getState(entityId)).state, state, entityId));

  const waitUntilRunning = () =>
    waitFor(async () => {
      assert.equal((await ws<{ state: string }>({ type: 'get_config' })).state, 'RUNNING');
    }, BOOT_TIMEOUT_MS);

  /** Sets one of `DRIVEN_ENTITIES` to a state, such as `on`, `21.5` or `unavailable`. */
  async function drive(entityId: string, value: string | number) {
    await callService('input_text.set_value', getHelperId(entityId), { value: `${value}` });
  }

  return {
    ...login,
    ws,
    rest,
    callService,
    getState,
    waitForState,
    waitUntilRunning,
    drive,

    /** Puts every driven entity back in its first state. */
    async resetDriven() {
      for (const [id, { initial }] of Object.entries(DRIVEN_ENTITIES)) await drive(id, initial);
    },

    /** The hub refuses a room for a device's main entity, so the device moves if there is one. */
    async moveToRoom(entity_id: string, area_id: string | null) {
      const { device_id } = await ws<{ device_id: string | null }>({
        type: 'config/entity_registry/get',
        entity_id,
      });
      if (device_id) await ws({ type: 'config/device_registry/update', device_id, area_id });
      else await ws({ type: 'config/entity_registry/update', entity_id, area_id });
    },

    /** The id that the app knows an entity by. */
    async getAccessoryId(entityId: string): Promise<string> {
      const rows = await ws<{ id: string; entity_id: string }[]>({
        type: 'config/entity_registry/list',
      });
      return rows.find((row) => row.entity_id === entityId)?.id ?? `entity:${entityId}`;
    },

    /** Resolves once the hub has gone down and runs again. Demo devices lose their state. */
    async restart() {
      // The hub may go down before it replies. The next line checks that it did go down.
      await callService('homeassistant.restart').catch(() => {});
      await waitFor(() => assert.rejects(ws({ type: 'get_config' })), BOOT_TIMEOUT_MS);
      await waitUntilRunning();
    },
  };
}

/** The hub that `npm run test:hub` booted for this run. */
export function getHub(): Hub {
  if (!process.env.TEST_HUB) throw new Error('This test needs a hub: run npm run test:hub');
  return controlHub(JSON.parse(process.env.TEST_HUB));
}
