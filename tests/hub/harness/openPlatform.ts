import WebSocket from 'ws';

import type { HubAccess } from '@/domain/platform/hub.typings';
import type { HomePlatform } from '@/domain/platform/platform.typings';
import { createHomeAssistant } from '@/services/platform/homeAssistant';

export const HOME_ID = 'test-home';

/** Node 20 has no WebSocket of its own. */
export const createNodeSocket = (url: string) =>
  new WebSocket(url) as unknown as globalThis.WebSocket;

/** The app's adapter for a hub, not yet linked. */
export function createPlatform(login: { url: string; token: string }, more?: Partial<HubAccess>) {
  const access = { homeId: HOME_ID, localUrl: login.url, remoteUrl: null, token: login.token };
  return createHomeAssistant({ ...access, ...more }, createNodeSocket);
}

/** The app's adapter, with its link live. Close it when the test ends. */
export async function openPlatform(login: { url: string; token: string }): Promise<HomePlatform> {
  const platform = createPlatform(login);
  if ((await platform.requestPermission()) === 'denied') throw new Error('The token was rejected');
  return platform;
}
