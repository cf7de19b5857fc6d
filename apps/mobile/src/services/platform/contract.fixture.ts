import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';
import { isFulfilled } from '@/domain/accessory/stateChange';
import { EVERY_ACCESSORY, type HomePlatform } from '@/domain/platform/platform.typings';
import { PlatformError } from '@/domain/platform/platformError';
import { DAY, HOUR } from '@/domain/time';

/** The accessories that the contract needs, by id. */
export interface Cast {
  /** Takes brightness, colour and warmth, and is in a room. */
  lamp: string;
  outlet: string;
  /** Has speeds. */
  fan: string;
  /** Can heat to one target. */
  thermostat: string;
  /** Goes to any position. */
  cover: string;
  lock: string;
  alarm: string;
  /** A room's temperature sensor. */
  thermometer: string;
  /** A light that does not answer. */
  silent: string;
}

export interface ContractSubject {
  /** With its link open. */
  platform: HomePlatform;
  cast: Cast;
  alarmCode?: string;
  /** Repeats a check while time passes, until it stops throwing. */
  eventually(check: () => unknown): Promise<unknown>;
}

const COMMANDS: [keyof Cast, StateChange[]][] = [
  ['lamp', [{ on: true }, { on: false }, { brightness: 1 }, { brightness: 40 }]],
  ['lamp', [{ color: { hue: 200, saturation: 80 } }, { kelvin: 3000 }]],
  ['outlet', [{ on: true }, { on: false }]],
  ['fan', [{ speed: 100 }, { on: false }, { on: true }]],
  ['thermostat', [{ mode: 'off' }, { mode: 'heat', targetTemp: 23.5 }, { targetTemp: 19 }]],
  ['cover', [{ position: 20 }, { open: false }]],
  ['lock', [{ locked: false }, { locked: true }]],
  ['alarm', [{ alarm: 'away' }, { alarm: 'disarmed' }]],
];

/** What every `HomePlatform` must do. */
export function describePlatformContract(open: () => Promise<ContractSubject>): void {
  let subject: ContractSubject;
  let platform: HomePlatform;
  let cast: Cast;
  let homeId: string;

  beforeEach(async () => {
    subject = await open();
    ({ platform, cast } = subject);
    homeId = (await platform.listHomes())[0]?.id ?? '';
  });
  afterEach(() => platform.close());

  async function find(id: string): Promise<Accessory> {
    const found = (await platform.listAccessories(homeId)).find((each) => each.id === id);
    if (!found) throw new Error(`${id} is not listed`);
    return found;
  }

  const expectState = (id: string, change: StateChange) =>
    subject.eventually(async () => {
      const { state } = await find(id);
      expect({ state, change, reached: isFulfilled(state, change) }).toMatchObject({
        reached: true,
      });
    });

  async function command(id: string, change: StateChange) {
    await platform.setState(id, change, change.alarm && subject.alarmCode);
    await expectState(id, change);
  }

  async function expectFailure(call: Promise<unknown>, reason: string) {
    await expect(call).rejects.toBeInstanceOf(PlatformError);
    await expect(call).rejects.toMatchObject({ reason });
  }

  const lastHour = () => ({ from: Date.now() - HOUR, to: Date.now() + 1 });

  it('is live once permitted, and reuses its link', async () => {
    expect(platform.getLink()).toBe('live');
    await expect(platform.requestPermission()).resolves.toBe('granted');
  });

  it('has one home, with its place, zone and unit', async () => {
    expect(await platform.listHomes()).toEqual([
      {
        id: expect.any(String),
        name: expect.any(String),
        location: { latitude: expect.any(Number), longitude: expect.any(Number) },
        timeZone: 'Europe/Rome',
        temperatureUnit: 'C',
        canAdminister: true,
      },
    ]);
  });

  it('lists floors, rooms and accessories that refer only to each other', async () => {
    const { floors, rooms } = await platform.listRooms(homeId);
    const accessories = await platform.listAccessories(homeId);
    const ids = accessories.map(({ id }) => id);
    const roomIds = rooms.map(({ id }) => id);

    expect(new Set(ids).size).toBe(ids.length);
    expect(floors.length).toBeGreaterThan(1);
    expect(roomIds).toContain((await find(cast.lamp)).roomPlatformId);
    for (const { floorId } of rooms)
      expect([null, ...floors.map(({ id }) => id)]).toContain(floorId);
    for (const { roomPlatformId } of accessories)
      expect([null, ...roomIds]).toContain(roomPlatformId);
    const census = await platform.takeCensus(homeId);
    expect(ids.filter((id) => !census?.ids.has(id))).toEqual([]);
  });

  it('says what each accessory is and supports', async () => {
    const traits = { power: true, brightness: true, color: true, kelvin: expect.any(Object) };
    expect(await find(cast.lamp)).toMatchObject({ type: 'light', reachable: true, traits });
    expect(await find(cast.fan)).toMatchObject({ type: 'other', kind: 'fan' });
    expect(await find(cast.thermometer)).toMatchObject({
      kind: 'temp',
      traits: { ambient: true },
      state: { currentTemp: expect.any(Number) },
    });
  });

  it.each(COMMANDS)('carries out commands on the %s: %j', async (role, changes) => {
    for (const change of changes) await command(cast[role], change);
  });

  it('gives a lamp a colour or a warmth, never both', async () => {
    await command(cast.lamp, { color: { hue: 10, saturation: 90 } });
    expect((await find(cast.lamp)).state.kelvin).toBeUndefined();
    await command(cast.lamp, { kelvin: 2700 });
    expect((await find(cast.lamp)).state.color).toBeUndefined();
  });

  it('calls subscribers once per change, until they unsubscribe', async () => {
    await command(cast.outlet, { on: false });
    const heard = { own: [] as unknown[], every: [] as unknown[], other: [] as unknown[] };
    const note = (list: unknown[]) => (each: Accessory) =>
      each.id === cast.outlet && list.push(each.state.on);
    const stop = platform.subscribe(cast.outlet, note(heard.own));
    platform.subscribe(EVERY_ACCESSORY, note(heard.every));
    platform.subscribe(cast.lamp, note(heard.other));

    await command(cast.outlet, { on: true });
    stop();
    await command(cast.outlet, { on: false });
    expect(heard).toEqual({ own: [true], every: [true, false], other: [] });
  });

  it('claims nothing about a silent device, and fails a command to it', async () => {
    const { reachable, state } = await find(cast.silent);
    expect({ reachable, state }).toEqual({ reachable: false, state: {} });
    await expectFailure(platform.setState(cast.silent, { on: true }), 'noResponse');
  });

  it('refuses what a device cannot do', async () => {
    await expectFailure(platform.setState(cast.outlet, { brightness: 50 }), 'unsupported');
    await expectFailure(platform.setState(cast.thermometer, { on: true }), 'unsupported');
    await expectFailure(platform.setState(cast.thermostat, { targetTemp: 99 }), 'unsupported');
    await expectFailure(platform.setState('no-such-accessory', { on: true }), 'noResponse');
  });

  it('saves, runs, changes and deletes a scene', async () => {
    const topics: unknown[] = [];
    platform.watch((event) => 'changed' in event && topics.push(event.changed));
    const lampTarget = { on: true, brightness: 35, kelvin: 2700 };
    const actions = [
      { accessoryId: cast.lamp, state: lampTarget },
      { accessoryId: cast.outlet, state: { on: false } },
    ];
    const findScene = async () => (await platform.listScenes()).find((scene) => scene.id === id);
    await command(cast.lamp, { on: false });

    const id = await platform.saveScene({ id: null, name: 'Caffè <b>', actions });
    const memberIds = [cast.lamp, cast.outlet];
    const saved = { id, name: 'Caffè <b>', memberIds, actions, editable: true, lastRunAt: null };
    expect(await findScene()).toEqual(saved);
    await subject.eventually(() => expect(topics).toContain('scenes'));

    await platform.runScene(id);
    await expectState(cast.lamp, lampTarget);
    expect((await findScene())?.lastRunAt).toEqual(expect.any(Number));
    await subject.eventually(async () => {
      const latest = (await platform.listActivity([cast.lamp], lastHour())).pop();
      expect(latest?.cause).toEqual({ by: 'scene', name: 'Caffè <b>' });
    });

    const changed = { id, name: 'Tea', actions: actions.slice(1) };
    await expect(platform.saveScene(changed)).resolves.toBe(id);
    expect(await findScene()).toMatchObject(changed);

    await platform.deleteScene(id);
    expect(await findScene()).toBeUndefined();
  });

  it('remembers who changed what, oldest first', async () => {
    for (const on of [false, true, false]) await command(cast.outlet, { on });
    await subject.eventually(async () => {
      const entries = await platform.listActivity([cast.outlet, cast.thermometer], lastHour());
      expect(entries.slice(-2)).toMatchObject([
        { accessoryId: cast.outlet, state: { on: true }, cause: { by: 'you' } },
        { accessoryId: cast.outlet, state: { on: false }, cause: { by: 'you' } },
      ]);
    });
  });

  it.each([HOUR, DAY, 30 * DAY])('gives one ordered series per key over %d ms', async (length) => {
    const keys = [
      { accessoryId: cast.thermostat, metric: 'temp' as const },
      { accessoryId: 'no-such-accessory', metric: 'temp' as const },
      { accessoryId: cast.thermometer, metric: 'temp' as const },
    ];
    const span = { from: Date.now() - length, to: Date.now() };
    const series = await platform.readHistory(keys, span);

    expect(series).toMatchObject(keys);
    expect(series.map(({ points }) => points.length > 0)).toEqual([true, false, true]);
    for (const { points } of series) {
      const times = points.map(({ at }) => at);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
      expect(times.filter((at) => at < span.from || at >= span.to)).toEqual([]);
      expect(points.filter(({ value }) => value !== null && !(value > 5 && value < 35))).toEqual(
        [],
      );
    }
  });

  it('has weather and calendar events', async () => {
    const [feed] = await platform.listWeather();
    expect(feed?.current).toEqual({
      temperature: expect.any(Number),
      condition: expect.any(String),
      fetchedAt: expect.any(Number),
    });

    const span = { from: Date.now() - DAY, to: Date.now() + 7 * DAY };
    const events = await platform.listCalendarEvents(span);
    expect(events.length).toBeGreaterThan(0);
    expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
    expect(events.filter(({ start, end }) => start >= span.to || end < span.from)).toEqual([]);
  });

  it('sends nothing once closed', async () => {
    platform.close();
    await expectFailure(platform.setState(cast.lamp, { on: true }), 'unreachable');
  });
}
