import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { listTurnOffActions } from '@/domain/accessory/turnOffAll';

import { createFakeHub, type FakeState } from './fakeHub.fixture';

const FOLDER = path.join(process.env.CORPUS_DIR ?? '', 'ha-states');
const CONTROLLED = /^(light|switch|fan|climate|cover|lock|alarm_control_panel)\./;

/** The files hold states alone: no registries, so no categories, devices or rooms. */
async function load(file: string, temperature = '°C') {
  const states: FakeState[] = JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));
  const hub = createFakeHub(states);
  hub.config = { state: 'RUNNING', unit_system: { temperature } };
  const { platform, list } = await hub.connect();
  const accessories = await list();
  platform.close();
  const find = (entityId: string) => accessories.find(({ id }) => id === `entity:${entityId}`);
  const listNames = (keep: (each: Accessory) => unknown) =>
    accessories
      .filter(keep)
      .map(({ name }) => name)
      .sort();
  return { states, accessories, find, listNames };
}

beforeEach(() => jest.useFakeTimers());

it.each(readdirSync(FOLDER))(
  'maps every device of %s, and claims only what is known',
  async (file) => {
    const { states, accessories, find } = await load(file);
    for (const { entity_id, state } of states.filter((each) => CONTROLLED.test(each.entity_id))) {
      expect([entity_id, find(entity_id)?.reachable]).toEqual([entity_id, state !== 'unavailable']);
    }
    // A trip through JSON would change a NaN or drop an undefined.
    expect(accessories).toStrictEqual(JSON.parse(JSON.stringify(accessories)));
    expect(accessories.filter(({ name }) => name === '')).toEqual([]);
    for (const { state } of accessories.filter(({ reachable }) => !reachable))
      expect(state).toEqual({});
  },
);

describe('a real install in Fahrenheit', () => {
  const loadInstall = () => load('install-us-2026.json', '°F');

  it('keeps the right values', async () => {
    const { find } = await loadInstall();
    expect(find('climate.upstairs')).toMatchObject({
      state: {
        mode: 'heat',
        activity: 'idle',
        currentTemp: 22.22,
        targetTemp: 19.44,
        humidity: 45,
      },
      traits: { modes: ['heat', 'cool', 'heatCool', 'off'], target: { min: 10, max: 32.22 } },
    });
    expect(find('light.h60a1')?.state).toEqual({ on: true, brightness: 100, kelvin: 4757 });
    expect(find('fan.living_room_ceiling_fan')?.traits).toEqual({ power: true, speedStep: 25 });
    expect(find('cover.garage_door_door')).toMatchObject({
      kind: 'garage',
      state: { open: false },
    });
    expect(find('sensor.upstairs_temperature')?.state).toEqual({ currentTemp: 22.4 });
  });

  it("takes none of the NAS's temperatures for a room's", async () => {
    const { listNames } = await loadInstall();
    expect(listNames(({ kind }) => kind === 'temp')).toHaveLength(7);
    expect(listNames(({ traits }) => traits.ambient)).toEqual([
      'Thermostat temperature',
      'Upstairs Humidity',
    ]);
  });

  it('counts every lamp and no screen', async () => {
    const { accessories } = await loadInstall();
    const lights = accessories.filter(({ type }) => type === 'light');
    expect(lights.filter((each) => !isCounted(each))).toEqual(
      lights.filter(({ id }) => id.endsWith('_screen')),
    );
  });

  it('counts real switches and no setting', async () => {
    const { listNames, find } = await loadInstall();
    expect(listNames((each) => each.kind === 'switch' && isCounted(each))).toEqual([
      'Balcony lights outlet',
      'Balcony lights power strip',
      'Balcony lights power strip Tree lights',
      'Balcony lights power strip Tree topper',
      'Bedroom tree',
      'LIFX Switch 635F07 Govee Light',
      'Washer Dryer combo Power',
    ]);
    expect(find('lock.garage_door_lock_remotes')?.traits.auxiliary).toBe(true);
  });

  it('turns off no setting, screen or server in bulk', async () => {
    const { accessories, listNames } = await loadInstall();
    const actions = listTurnOffActions(accessories, {
      types: [],
      settings: {},
      placedByUser: new Set(),
    });
    const ids = new Set(actions.map(({ accessoryId }) => accessoryId));
    expect(listNames(({ id }) => ids.has(id))).toEqual([
      expect.stringContaining('crate fan'),
      'Entertainment center',
      'ceiling light',
    ]);
  });
});

it('takes neither a fridge nor a weather feed for a room', async () => {
  const isAir = async (file: string, id: string) =>
    (await load(file)).find(id)?.traits.ambient === true;
  expect(await isAir('frontend-demo-1.json', 'sensor.temperature_bedroom')).toBe(true);
  expect(await isAir('frontend-demo-1.json', 'sensor.refrigerator')).toBe(false);
  expect(await isAir('frontend-demo-2.json', 'sensor.bom_temp')).toBe(false);
  expect(await isAir('core-snapshot-devices.json', 'sensor.home_pm2_5')).toBe(false);
});
