import { parseHubAddress } from '@/domain/platform/hubAddress';
import type { HomePlatform } from '@/domain/platform/platform.typings';
import { findHub } from '@/services/platform/homeAssistant';

import { getHub, waitFor } from './harness';
import { createNodeSocket, createPlatform, HOME_ID } from './harness/openPlatform';
import { startStranger, type Stranger } from './harness/strangers';

const hub = getHub();
let webServer: Stranger;
let deadEnd: Stranger;
let platform: HomePlatform | undefined;

beforeAll(async () => {
  webServer = await startStranger('webServer');
  deadEnd = await startStranger('deadEnd');
});
afterAll(() => Promise.all([webServer.close(), deadEnd.close()]));
afterEach(() => platform?.close());

it('finds the hub from an address pasted untidily', async () => {
  const parsed = parseHubAddress(` ${hub.url.replace('http://', '')}/LOVELACE/0 `);
  await expect(findHub('urls' in parsed ? parsed.urls : [], createNodeSocket)).resolves.toBe(
    hub.url,
  );
});

it('tells another server from an address where nothing answers', async () => {
  const search = (...urls: string[]) => expect(findHub(urls, createNodeSocket)).rejects;
  await search(deadEnd.url).toMatchObject({ reason: 'unreachable' });
  await search(deadEnd.url, webServer.url).toMatchObject({ reason: 'notAHub' });

  platform = createPlatform({ url: webServer.url, token: hub.token });
  await expect(platform.requestPermission()).rejects.toMatchObject({ reason: 'notAHub' });
  expect(platform.getLink()).toBe('lost');
});

it('takes a token that was pasted with spaces and a line break', async () => {
  const token = ` ${hub.token.slice(0, 40)}\n${hub.token.slice(40)} `;
  platform = createPlatform({ url: hub.url, token });
  await expect(platform.requestPermission()).resolves.toBe('granted');
});

it('uses the remote address when the local one fails', async () => {
  platform = createPlatform({ url: deadEnd.url, token: hub.token }, { remoteUrl: hub.url });
  await expect(platform.requestPermission()).resolves.toBe('granted');
});

it('reports a wrong token, even though the other address does not answer', async () => {
  platform = createPlatform({ url: hub.url, token: 'wrong' }, { remoteUrl: deadEnd.url });
  await expect(platform.requestPermission()).resolves.toBe('denied');
  expect(platform.getLink()).toBe('denied');
  await expect(platform.listAccessories(HOME_ID)).rejects.toMatchObject({ reason: 'notAllowed' });
});

it('comes back by itself after a restart of the hub, and loses no accessory on the way', async () => {
  const linked = (platform = createPlatform(hub));
  await linked.requestPermission();
  const listIds = async () => (await linked.listAccessories(HOME_ID)).map(({ id }) => id).sort();
  const lampId = await hub.getAccessoryId('light.bed_light');
  const before = await listIds();
  const links: string[] = [];
  const listings: Promise<string[]>[] = [];
  linked.watch((event) => {
    if ('link' in event) links.push(event.link);
    listings.push(listIds());
  });

  await hub.restart();
  await waitFor(async () => expect(await linked.takeCensus(HOME_ID)).not.toBeNull());
  await waitFor(() => linked.setState(lampId, { on: true }));
  await hub.waitForState('light.bed_light', 'on');

  expect(links).toEqual(['lost', 'live']);
  for (const ids of await Promise.all(listings)) expect(ids).toEqual(before);
});
