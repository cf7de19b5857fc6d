import { readFileSync, writeFileSync } from 'node:fs';

import { getHub, waitFor } from './harness';
import { linkEachTest } from './harness/linkEachTest';
import { HOME_ID, openPlatform } from './harness/openPlatform';

const hub = getHub();
const { getPlatform } = linkEachTest(hub);
const PATH = 'config/scene/config/from_the_hub';

async function storeScene(entities: object, more: object = {}) {
  await hub.rest('POST', PATH, { name: 'From the hub', entities, ...more });
  return waitFor(async () => {
    const scene = (await getPlatform().listScenes()).find(({ name }) => name === 'From the hub');
    if (!scene) throw new Error('The scene is not listed');
    return scene;
  });
}

const readFailedLogins = async () =>
  (await hub.ws<{ notification_id: string }[]>({ type: 'persistent_notification/get' })).filter(
    ({ notification_id }) => notification_id === 'http-login',
  );

afterEach(async () => {
  await hub.rest('DELETE', PATH);
  await waitFor(() => expect(hub.getState('scene.from_the_hub')).rejects.toThrow());
});

it('keeps what it does not edit when it saves a scene back', async () => {
  const lamp = { state: 'on', brightness: 100, friendly_name: 'Bed Light' };
  const scene = await storeScene({ 'light.bed_light': lamp }, { icon: 'mdi:sofa' });
  expect(scene).toMatchObject({
    editable: true,
    actions: [{ state: { on: true, brightness: 39 } }],
  });

  const outlet = { accessoryId: await hub.getAccessoryId('switch.ac'), state: { on: true } };
  await getPlatform().saveScene({ ...scene, actions: [...(scene.actions ?? []), outlet] });
  expect(await hub.rest('GET', PATH)).toMatchObject({
    icon: 'mdi:sofa',
    entities: { 'light.bed_light': lamp, 'switch.ac': { state: 'on' } },
  });
});

it.each([
  ['a member that is no accessory', { 'switch.ac': 'on', 'media_player.walkman': 'off' }],
  ['a light effect', { 'light.bed_light': { state: 'on', effect: 'rainbow' } }],
])('will not edit a scene with %s', async (_what, entities) => {
  const scene = await storeScene(entities);
  expect(scene).toMatchObject({ editable: false, actions: [{ state: { on: true } }] });
  await expect(getPlatform().saveScene({ ...scene, actions: [] })).rejects.toMatchObject({
    reason: 'unsupported',
  });
  expect(await hub.rest('GET', PATH)).toMatchObject({ entities });
});

it('calls its members unknown when one is a lock that the app does not list', async () => {
  const scene = await storeScene({ 'switch.ac': 'on', 'lock.cellar_hatch': 'unlocked' });
  expect(scene).toMatchObject({ memberIds: null, actions: null, editable: false });
});

it('writes targets that the hub can bring about, for every type', async () => {
  const scene = await storeScene({ 'switch.ac': 'on' });
  const targets = {
    'light.bed_light': { on: true, brightness: 60, color: { hue: 120, saturation: 50 } },
    'fan.ceiling_fan': { on: true, speed: 33 },
    'climate.hvac': { mode: 'cool' as const, targetTemp: 24.5 },
    'cover.bedroom_curtains': { position: 50 },
    'cover.pergola_roof': { tilt: 40 },
    'lock.entrance_lock': { locked: false },
  };
  const actions = await Promise.all(
    Object.entries(targets).map(async ([entityId, state]) => ({
      accessoryId: await hub.getAccessoryId(entityId),
      state,
    })),
  );
  await getPlatform().saveScene({ ...scene, actions });
  const saved = expect.objectContaining({ id: scene.id, actions, editable: true });
  expect(await getPlatform().listScenes()).toContainEqual(saved);

  await getPlatform().runScene(scene.id);
  await waitFor(async () => {
    const listed = await getPlatform().listAccessories(HOME_ID);
    const reached = actions.map((action) => listed.find(({ id }) => id === action.accessoryId));
    expect(reached).toMatchObject(actions.map(({ state }) => ({ state })));
  });
  await hub.callService('fan.turn_off', 'fan.ceiling_fan');
});

it('says so when the hub does not load the file that scenes are saved to, and leaves no new one in it', async () => {
  const scene = await storeScene({ 'switch.ac': 'on' });
  const { config_dir } = await hub.ws<{ config_dir: string }>({ type: 'get_config' });
  const file = `${config_dir}/configuration.yaml`;
  const settings = readFileSync(file, 'utf8');
  writeFileSync(file, settings.replace(/^scene:.*$/m, ''));
  try {
    const saving = getPlatform().saveScene({ ...scene, actions: scene.actions ?? [] });
    await expect(saving).rejects.toMatchObject({ reason: 'notLoaded' });

    const adding = getPlatform().saveScene({
      id: null,
      name: 'Unloaded',
      actions: scene.actions ?? [],
    });
    await expect(adding).rejects.toMatchObject({ reason: 'notLoaded' });
    const written = readFileSync(`${config_dir}/scenes.yaml`, 'utf8');
    expect(written).toContain('From the hub');
    expect(written).not.toContain('Unloaded');
  } finally {
    writeFileSync(file, settings);
    await hub.callService('scene.reload');
  }
});

it('lets a user who is no administrator run scenes, without one failed login', async () => {
  const { id } = await storeScene({ 'light.hall_lamp': 'on' });
  await hub.callService('persistent_notification.dismiss_all');
  const member = await openPlatform({ url: hub.url, token: hub.userToken });
  try {
    expect(await member.listHomes()).toMatchObject([{ canAdminister: false }]);
    const memberIds = [await hub.getAccessoryId('light.hall_lamp')];
    const readOnly = expect.objectContaining({ id, memberIds, actions: null, editable: false });
    expect(await member.listScenes()).toContainEqual(readOnly);

    await member.runScene(id);
    await hub.waitForState('light.hall_lamp', 'on');
    const refusal = { reason: 'notAllowed' };
    await expect(member.deleteScene(id)).rejects.toMatchObject(refusal);
    await expect(member.saveScene({ id: null, name: 'Mine', actions: [] })).rejects.toMatchObject(
      refusal,
    );
    expect(await readFailedLogins()).toEqual([]);
  } finally {
    member.close();
  }
});
