import type { HomePlatform } from '@/domain/platform/platform.typings';
import { HOME_ID, openPlatform } from '../../hub/harness/openPlatform';
import { waitFor } from '../../hub/harness/waitFor';
import { startSeededHub, type SeededHub } from './startSeededHub';

const LAMP = 'light.hall_ceiling';

let hub: SeededHub;
let platform: HomePlatform;

beforeEach(async () => {
  hub = await startSeededHub({ accessories: 500 });
  platform = await openPlatform(hub);
});

afterEach(async () => {
  platform.close();
  await hub.close();
});

async function findLamp() {
  const accessories = await platform.listAccessories(HOME_ID);
  return accessories.find(({ id }) => id === hub.getAccessoryId(LAMP));
}

test('the adapter finds exactly the accessories asked for, each reachable and in a room', async () => {
  const accessories = await platform.listAccessories(HOME_ID);
  expect(accessories).toHaveLength(500);
  expect(accessories.filter((one) => !one.reachable || !one.roomPlatformId)).toEqual([]);
  expect((await platform.listRooms(HOME_ID)).rooms).toHaveLength(42);
  expect(await platform.listScenes()).toHaveLength(21);
});

test('a command is logged, and its state comes back', async () => {
  await platform.setState(hub.getAccessoryId(LAMP), { on: true, brightness: 40 });
  expect(hub.calls).toMatchObject([{ action: 'light.turn_on', entityId: LAMP }]);
  expect((await findLamp())?.state).toMatchObject({ on: true, brightness: 40 });
});

test('a hub that is starting gives no census, and its states arrive when it has started', async () => {
  hub.restart(0);
  await waitFor(async () => expect((await findLamp())?.reachable).toBe(false));
  expect(await platform.takeCensus(HOME_ID)).toBeNull();

  hub.finishStarting();
  await waitFor(async () => expect(await platform.takeCensus(HOME_ID)).not.toBeNull());
  expect((await findLamp())?.reachable).toBe(true);
});

test('a sensor has history', async () => {
  const accessoryId = hub.getAccessoryId('sensor.hall_temperature');
  const span = { from: Date.now() - 24 * 3_600_000, to: Date.now() };
  const [series] = await platform.readHistory([{ accessoryId, metric: 'temp' }], span);
  expect(series?.points.length).toBeGreaterThan(20);
});
