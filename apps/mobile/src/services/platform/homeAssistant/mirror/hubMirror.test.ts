import fc from 'fast-check';

import { createFakeHub, ROUND_TRIP_MS, type FakeState } from '../fakeHub.fixture';

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const row = (entity_id: string, fields: object = {}) => ({
  id: `id:${entity_id}`,
  entity_id,
  ...fields,
});
const sensor = (entity_id: string, device_class: string, state: string) => ({
  entity_id,
  state,
  attributes: { device_class },
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('keeps all 200 devices listed while a starting hub has 140, then none, then all', async () => {
  const all = Array.from({ length: 200 }, (_, n) =>
    n % 2
      ? sensor(`binary_sensor.d${n}`, 'door', 'off')
      : { entity_id: `light.d${n}`, state: 'on' },
  );
  const rows = all.map(({ entity_id }) => row(entity_id, { original_device_class: 'door' }));
  const hub = createFakeHub(all.slice(0, 140), rows);
  hub.config = { state: 'STARTING' };
  const { platform, list } = await hub.connect();

  const look = async () => {
    const accessories = await list();
    const census = await platform.takeCensus('home');
    return [
      accessories.length,
      accessories.filter((each) => each.reachable).length,
      census?.ids.size,
    ];
  };
  expect(await look()).toEqual([200, 140, undefined]);

  hub.states = [];
  hub.dropLinks();
  await pass(1);
  expect(await look()).toEqual([200, 0, undefined]);

  const a = Object.fromEntries(
    all.map((each: FakeState) => [each.entity_id, { s: each.state, a: each.attributes }]),
  );
  hub.publish('subscribe_entities', { a });
  hub.config = { state: 'RUNNING' };
  hub.publish('core_config_updated', {});
  await pass(1);
  expect(await look()).toEqual([200, 200, 200]);
});

it.each(['safe_mode', 'recovery_mode'])('takes no census in %s', async (mode) => {
  const hub = createFakeHub([]);
  hub.config = { state: 'RUNNING', [mode]: true };
  expect(await (await hub.connect()).platform.takeCensus('home')).toBeNull();
});

it("names a group's members by their own ids", async () => {
  const attributes = { entity_id: ['switch.fridge', 'switch.rowless'] };
  const hub = createFakeHub(
    [{ entity_id: 'switch.all', state: 'on', attributes }],
    [row('switch.fridge', { hidden_by: 'integration' })],
  );
  const group = (await (await hub.connect()).list()).find(({ traits }) => traits.group);
  expect(group?.traits.memberIds).toEqual(['id:switch.fridge', 'entity:switch.rowless']);
});

it('prunes an entity that vanished while the link was down', async () => {
  const hub = createFakeHub([{ entity_id: 'light.gone', state: 'on' }]);
  const { list, changes, events } = await hub.connect();
  hub.states = [];
  hub.dropLinks();
  await pass(1);
  expect(await list()).toEqual([]);
  expect(changes).toMatchObject([{ id: 'entity:light.gone', reachable: false }]);
  expect(events).toContainEqual({ changed: 'directory' });
});

it('says nothing about changes that the app has no use for', async () => {
  const hub = createFakeHub([
    { entity_id: 'light.lamp', state: 'on' },
    { entity_id: 'media_player.tv', state: 'idle' },
    sensor('sensor.power', 'power', '40'),
  ]);
  const { changes, events } = await hub.connect();
  hub.setState('light.lamp', 'on', { linkquality: 87 });
  hub.setState('media_player.tv', 'playing');
  hub.setState('sensor.power', '41');
  hub.publish('device_registry_updated', {});
  await pass(1);
  expect([changes, events]).toEqual([[], []]);
});

it('reports a burst of new devices once, from one fetch, under their registry ids', async () => {
  const hub = createFakeHub([]);
  const { list, events } = await hub.connect();
  for (const entityId of ['light.a', 'light.b', 'light.c']) {
    hub.rows.push(row(entityId));
    hub.publish('entity_registry_updated', {});
    hub.publish('subscribe_entities', { a: { [entityId]: { s: 'on' } } });
  }
  await pass(1);
  expect(events).toEqual([{ changed: 'directory' }]);
  expect((await list()).map(({ id }) => id)).toEqual(['id:light.a', 'id:light.b', 'id:light.c']);
  const fetches = hub.sockets[0]?.received.filter(({ type }) =>
    type.endsWith('entity_registry/list'),
  );
  expect(fetches).toHaveLength(2);
});

it('has the app list again when a name or a trait changes, but not when a device goes silent', async () => {
  const attributes = { friendly_name: 'Door', code_format: '^\\d{4}$' };
  const hub = createFakeHub([{ entity_id: 'lock.door', state: 'locked', attributes }]);
  const { list, events } = await hub.connect();
  const silence = { '+': { s: 'unavailable' }, '-': { a: Object.keys(attributes) } };
  hub.publish('subscribe_entities', { c: { 'lock.door': silence } });
  await pass(1);
  const code = { format: 'number', toSecure: true };
  expect(await list()).toMatchObject([{ name: 'Door', reachable: false, traits: { code } }]);
  expect(events).toEqual([]);

  hub.setState('lock.door', 'locked', { friendly_name: 'Front door' });
  await pass(1);
  expect(events).toEqual([{ changed: 'directory' }]);
});

it('judges a device afresh when it is renamed', async () => {
  const hub = createFakeHub([{ entity_id: 'light.x', state: 'on' }]);
  const { changes } = await hub.connect();
  for (const friendly_name of ['Tablet screen', 'Desk lamp']) {
    hub.setState('light.x', 'on', { friendly_name });
  }
  await pass(1);
  expect(changes.map(({ traits }) => traits.auxiliary)).toEqual([true, undefined]);
});

it("takes a room from the entity, else its device, else that device's parent", async () => {
  const rows = [
    row('light.own', { area_id: 'study', device_id: 'strip' }),
    row('light.device', { device_id: 'strip' }),
    row('light.child', { device_id: 'socket' }),
    row('light.lost', { area_id: 'deleted' }),
  ];
  const hub = createFakeHub([], rows);
  hub.areas = ['study', 'hall'].map((name) => ({ area_id: name, name }));
  hub.devices = [
    { id: 'strip', area_id: 'hall' },
    { id: 'socket', parent_device_id: 'strip' },
  ];
  const accessories = await (await hub.connect()).list();
  expect(accessories.map((each) => each.roomPlatformId)).toEqual(['study', 'hall', 'hall', null]);
});

it("shows a device's battery on its main accessory alone, and follows it", async () => {
  const states = [
    sensor('sensor.a_temperature', 'temperature', '20'),
    sensor('binary_sensor.door', 'door', 'off'),
    sensor('sensor.battery', 'battery', '80'),
    sensor('binary_sensor.battery', 'battery', 'off'),
  ];
  const rows = states.map(({ entity_id }) =>
    row(entity_id, {
      device_id: 'one',
      entity_category: /battery/.test(entity_id) ? 'diagnostic' : null,
    }),
  );
  const hub = createFakeHub(states, rows);
  const { list, changes } = await hub.connect();
  expect((await list()).map(({ state }) => state)).toEqual([
    { currentTemp: 20 },
    { contact: 'closed', battery: 80, batteryLow: false },
  ]);

  hub.setState('sensor.battery', '9');
  await pass(1);
  expect(changes).toMatchObject([{ id: 'id:binary_sensor.door', state: { battery: 9 } }]);
});

it('passes over malformed entities, rows and events', async () => {
  const logged = jest.spyOn(console, 'error');
  const domain = fc.constantFrom(
    'light',
    'fan',
    'climate',
    'cover',
    'lock',
    'sensor',
    'scene',
    'weather',
  );
  const key = fc.constantFrom(
    ...[
      'friendly_name',
      'device_class',
      'supported_features',
      'supported_color_modes',
      'entity_id',
    ],
    ...['brightness', 'hs_color', 'hvac_modes', 'temperature', 'current_position', 'code_format'],
  );
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('on', 'constructor', 'temperature'),
  );
  const entity = fc.record({
    entity_id: domain.map((name) => `${name}.odd`),
    state: value,
    attributes: fc.oneof(value, fc.dictionary(key, value)),
  });
  const property = fc.asyncProperty(fc.array(entity), value, async (states, junk) => {
    const hub = createFakeHub(
      [...states, { entity_id: 'light.sound', state: 'off' }],
      [{} as never],
    );
    hub.areas = hub.devices = [junk as object];
    const { platform, changes } = await hub.connect();
    for (const event of [junk, { a: junk, c: { 'light.odd': junk }, r: junk }]) {
      hub.publish('subscribe_entities', event);
    }
    hub.setState('light.sound', 'on');
    await pass(1);
    await Promise.all([platform.listScenes(), platform.listWeather(), platform.listRooms('home')]);
    expect(changes).toContainEqual(expect.objectContaining({ name: 'Sound', state: { on: true } }));
    platform.close();
  });
  await fc.assert(property, { seed: 11, numRuns: 60 });
  expect(logged).not.toHaveBeenCalled();
});

describe('in a flood of changes', () => {
  async function flood() {
    const lamps = Array.from({ length: 30 }, (_, n) => ({
      entity_id: `light.d${n}`,
      state: 'off',
    }));
    const hub = createFakeHub(lamps);
    const attached = await hub.connect();
    for (const { entity_id } of lamps) hub.setState(entity_id, 'on');
    return attached;
  }

  it('a reply does not overtake the changes that the hub sent before it', async () => {
    const { platform, changes } = await flood();
    const seenAtReply = platform
      .setState('entity:light.d29', { on: true })
      .then(() => changes.length);
    await pass(1);
    expect(await seenAtReply).toBe(30);
  });

  it('a list holds every change that has arrived', async () => {
    const { list } = await flood();
    await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
    expect((await list()).filter(({ state }) => state.on)).toHaveLength(30);
  });
});
