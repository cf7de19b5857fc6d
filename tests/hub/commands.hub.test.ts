import type { StateChange } from '@/domain/accessory/accessory.typings';

import { getHub, waitFor } from './harness';
import { linkEachTest } from './harness/linkEachTest';

const hub = getHub();
const { getPlatform, find } = linkEachTest(hub);

const send = async (entityId: string, change: StateChange, code?: string) =>
  getPlatform().setState(await hub.getAccessoryId(entityId), change, code);

const expectState = (entityId: string, state: object) =>
  waitFor(async () => expect((await find(entityId))?.state).toMatchObject(state));

it.each([undefined, '0000'])('says that the code is wrong when the alarm gets %j', async (code) => {
  const arming = send('alarm_control_panel.security', { alarm: 'home' }, code);
  await expect(arming).rejects.toMatchObject({ reason: 'wrongCode' });
});

it('does not call a jammed lock locked', async () => {
  await send('lock.poorly_installed_door', { locked: true });
  await expectState('lock.poorly_installed_door', { lockPhase: 'jammed' });
  expect((await find('lock.poorly_installed_door'))?.state.locked).toBeUndefined();
});

it('moves one end of a target range and keeps the other', async () => {
  await send('climate.ecobee', { targetLow: 20, targetHigh: 25 });
  await expectState('climate.ecobee', { targetLow: 20, targetHigh: 25 });
  await send('climate.ecobee', { targetLow: 18.5 });
  await expectState('climate.ecobee', { mode: 'heatCool', targetLow: 18.5, targetHigh: 25 });
});

it('gives a three-speed fan its middle speed', async () => {
  await send('fan.ceiling_fan', { speed: 67 });
  await expectState('fan.ceiling_fan', { on: true, speed: 66 });
  await send('fan.ceiling_fan', { on: false });
});

it('tilts and halts covers', async () => {
  await send('cover.pergola_roof', { tilt: 50 });
  await expectState('cover.pergola_roof', { tilt: 50 });

  await send('cover.bedroom_curtains', { open: true });
  await expectState('cover.bedroom_curtains', { moving: 'opening' });
  await send('cover.bedroom_curtains', { stop: true });
  await waitFor(async () => {
    expect((await find('cover.bedroom_curtains'))?.state.moving).toBeUndefined();
  });
});

it('reports what sensors see, and when they go silent', async () => {
  await hub.drive('binary_sensor.entrance_door', 'on');
  await hub.drive('binary_sensor.kitchen_smoke', 'on');
  await hub.drive('sensor.living_aqi', 'unavailable');
  await expectState('binary_sensor.entrance_door', { contact: 'open' });
  await expectState('binary_sensor.kitchen_smoke', { detected: true });
  await waitFor(async () => {
    expect(await find('sensor.living_aqi')).toMatchObject({ kind: 'aqi', reachable: false });
  });
});
