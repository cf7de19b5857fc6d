import { getHub, waitFor } from './harness';
import { linkEachTest } from './harness/linkEachTest';
import { HOME_ID } from './harness/openPlatform';

const hub = getHub();
const { getPlatform, find, findById } = linkEachTest(hub);

const updateRow = (entity_id: string, fields: object) =>
  hub.ws({ type: 'config/entity_registry/update', entity_id, ...fields });

it('maps the demo devices by what each supports', async () => {
  const expected = {
    'light.hall_lamp': ['light', { power: true }],
    'light.office_rgbw_lights': ['light', { power: true, brightness: true, color: true }],
    'switch.ac': ['outlet', { power: true }],
    'switch.decorative_lights': ['switch', { power: true }],
    'fan.preset_only_limited_fan': ['fan', { power: true }],
    'cover.garage_door': ['garage', { openClose: true }],
    'cover.pergola_roof': ['awning', { tilt: true, stop: true }],
    'binary_sensor.cellar_leak': ['leak', {}],
    'sensor.bedroom_co2': ['co2', { ambient: true }],
    'sensor.doorbell_battery': ['battery', {}],
  };
  for (const [entityId, shape] of Object.entries(expected)) {
    const accessory = await find(entityId);
    expect([entityId, accessory?.kind, accessory?.traits]).toEqual([entityId, ...shape]);
  }
  expect(await find('sensor.power_consumption')).toBeUndefined();
});

it("folds a diagnostic battery into its device's accessory", async () => {
  expect(await find('sensor.outside_temperature_battery')).toBeUndefined();
  expect((await find('sensor.outside_temperature'))?.state).toEqual({
    currentTemp: 15.6,
    battery: 12,
  });
});

it('follows an accessory through a rename, a new entity id and a move', async () => {
  const id = await hub.getAccessoryId('light.kitchen_lights');
  expect(await findById(id)).toMatchObject({ roomPlatformId: 'kitchen' });
  const topics: unknown[] = [];
  getPlatform().watch((event) => 'changed' in event && topics.push(event.changed));

  await updateRow('light.kitchen_lights', { new_entity_id: 'light.cucina', name: 'Cucina' });
  try {
    await hub.moveToRoom('light.cucina', 'office');
    const name = expect.stringContaining('Cucina');
    const moved = { name, roomPlatformId: 'office', reachable: true };
    await waitFor(async () => expect(await findById(id)).toMatchObject(moved));
    await waitFor(() => expect(topics).toContain('directory'));
    await getPlatform().setState(id, { brightness: 20 });
    expect((await hub.getState('light.cucina')).attributes.brightness).toBe(51);
  } finally {
    await hub.moveToRoom('light.cucina', 'kitchen');
    await updateRow('light.cucina', { new_entity_id: 'light.kitchen_lights', name: null });
  }
});

it('keeps a hidden accessory in the census, drops a removed one, and knows it again', async () => {
  const id = await hub.getAccessoryId('binary_sensor.hall_motion');
  await updateRow('binary_sensor.hall_motion', { hidden_by: 'user' });
  await waitFor(async () => expect(await findById(id)).toBeUndefined());
  expect((await getPlatform().takeCensus(HOME_ID))?.ids.has(id)).toBe(true);
  await updateRow('binary_sensor.hall_motion', { hidden_by: null });

  await hub.ws({ type: 'config/entity_registry/remove', entity_id: 'binary_sensor.hall_motion' });
  await waitFor(async () => {
    const census = await getPlatform().takeCensus(HOME_ID);
    expect([census?.ids.has(id), census?.covers(id)]).toEqual([false, true]);
  });

  await hub.callService('template.reload');
  await waitFor(async () => expect(await findById(id)).toMatchObject({ roomPlatformId: 'hall' }));
});

it('lists an entity without a registry row while it exists, and never vouches for its end', async () => {
  const id = 'entity:light.passing';
  await hub.rest('POST', 'states/light.passing', {
    state: 'on',
    attributes: { brightness: 'high' },
  });
  await waitFor(async () => expect((await findById(id))?.state).toEqual({ on: true }));

  await hub.rest('DELETE', 'states/light.passing');
  await waitFor(async () => expect(await findById(id)).toBeUndefined());
  expect((await getPlatform().takeCensus(HOME_ID))?.covers(id)).toBe(false);
});

it("gives a room's chosen thermometer", async () => {
  const choose = (temperature_entity_id: string | null) =>
    hub.ws({ type: 'config/area_registry/update', area_id: 'bedroom', temperature_entity_id });
  const temperatureSensorId = await hub.getAccessoryId('sensor.bedroom_temperature');
  await choose('sensor.bedroom_temperature');
  await waitFor(async () => {
    const { rooms } = await getPlatform().listRooms(HOME_ID);
    expect(rooms.find(({ id }) => id === 'bedroom')).toMatchObject({ temperatureSensorId });
  });
  await choose(null);
});

it('keeps °C inside when the hub changes to Fahrenheit', async () => {
  const setUnits = (unit_system: string) => hub.ws({ type: 'config/core/update', unit_system });
  const id = await hub.getAccessoryId('climate.heatpump');
  await setUnits('us_customary');
  try {
    await waitFor(async () => {
      expect(await getPlatform().listHomes()).toMatchObject([{ temperatureUnit: 'F' }]);
    });
    await getPlatform().setState(id, { targetTemp: 25 });
    expect((await hub.getState('climate.heatpump')).attributes.temperature).toBe(77);
    await waitFor(async () => expect((await findById(id))?.state.targetTemp).toBe(25));
  } finally {
    await setUnits('metric');
    await hub.callService('climate.set_temperature', 'climate.heatpump', { temperature: 20 });
  }
});
