import { getHub, waitFor } from './harness';
import { HOME_ID, openPlatform } from './harness/openPlatform';

const hub = getHub();

it('comes back by itself after a restart of the hub, with the same accessories', async () => {
  const platform = await openPlatform(hub);
  const listIds = async () => (await platform.listAccessories(HOME_ID)).map(({ id }) => id).sort();
  const lampId = await hub.getAccessoryId('light.bed_light');
  const before = await listIds();
  const links: string[] = [];
  platform.watch((event) => 'link' in event && links.push(event.link));
  try {
    await hub.restart();
    await waitFor(async () => expect(await platform.takeCensus(HOME_ID)).not.toBeNull());
    await waitFor(async () => expect(await listIds()).toEqual(before));
    expect(links).toEqual(['lost', 'live']);
    await platform.setState(lampId, { on: true });
    await hub.waitForState('light.bed_light', 'on');
  } finally {
    platform.close();
  }
});
