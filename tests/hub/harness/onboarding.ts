import { randomUUID } from 'node:crypto';

import { sendCommand, type Hub, type HubLogin } from './hubControl';
import type { TestFloor } from './testHome';

async function post<T>(url: string, body: string | URLSearchParams): Promise<T> {
  const response = await fetch(url, { method: 'POST', body });
  if (!response.ok) throw new Error(`${url} gave ${await response.text()}`);
  return (await response.json()) as T;
}

async function mintToken(url: string, code: string): Promise<string> {
  const form = new URLSearchParams({ grant_type: 'authorization_code', code, client_id: url });
  const session = await post<{ access_token: string }>(`${url}/auth/token`, form);
  return sendCommand(url, session.access_token, {
    type: 'auth/long_lived_access_token',
    client_name: 'Floorplan tests',
    lifespan: 30,
  });
}

async function addUser(url: string, adminToken: string): Promise<string> {
  const credentials = { username: 'member', password: randomUUID() };
  const { user } = await sendCommand<{ user: { id: string } }>(url, adminToken, {
    type: 'config/auth/create',
    name: 'Member',
    group_ids: ['system-users'],
  });
  await sendCommand(url, adminToken, {
    type: 'config/auth_provider/homeassistant/create',
    user_id: user.id,
    ...credentials,
  });
  const flow = await post<{ flow_id: string }>(
    `${url}/auth/login_flow`,
    JSON.stringify({ client_id: url, redirect_uri: url, handler: ['homeassistant', null] }),
  );
  const { result } = await post<{ result: string }>(
    `${url}/auth/login_flow/${flow.flow_id}`,
    JSON.stringify({ client_id: url, ...credentials }),
  );
  return mintToken(url, result);
}

/** Creates the two users. */
export async function onboard(url: string): Promise<HubLogin> {
  const owner = { name: 'Owner', username: 'owner', password: randomUUID(), language: 'en' };
  const { auth_code } = await post<{ auth_code: string }>(
    `${url}/api/onboarding/users`,
    JSON.stringify({ ...owner, client_id: url }),
  );
  const token = await mintToken(url, auth_code);
  return { url, token, userToken: await addUser(url, token) };
}

/** Replaces the rooms that onboarding adds with these. */
export async function furnish(hub: Hub, floors: TestFloor[]): Promise<void> {
  const stock = await hub.ws<{ area_id: string }[]>({ type: 'config/area_registry/list' });
  for (const { area_id } of stock) await hub.ws({ type: 'config/area_registry/delete', area_id });

  for (const { name, level, rooms } of floors) {
    const { floor_id } = await hub.ws<{ floor_id: string }>({
      type: 'config/floor_registry/create',
      name,
      level,
    });
    for (const [roomName, entityIds] of Object.entries(rooms)) {
      const { area_id } = await hub.ws<{ area_id: string }>({
        type: 'config/area_registry/create',
        name: roomName,
        floor_id,
      });
      for (const entityId of entityIds) await hub.moveToRoom(entityId, area_id);
    }
  }
}
