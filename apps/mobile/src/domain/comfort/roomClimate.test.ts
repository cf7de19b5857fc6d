import { makeAccessory } from '../accessory/accessory.fixture';
import type { Accessory } from '../accessory/accessory.typings';
import { gatherHomeRooms } from '../rooms/homeRooms';
import type { RoomSettings } from '../rooms/homeSettings';
import { rateReading } from './comfortBands';
import { pickReading, readRoomClimate } from './roomClimate';

const fridge = makeAccessory('fridge', 'temp', { currentTemp: 4 }, { traits: {} });
const thermostat = makeAccessory('thermostat', 'thermostat', { currentTemp: 23 });
const shelf = makeAccessory('shelf', 'temp', { currentTemp: 21 });
const sill = makeAccessory('sill', 'temp', { currentTemp: 17 });

function read(devices: Accessory[], hubChoice: string | null = null, settings?: RoomSettings) {
  const rooms = [
    {
      id: 'k',
      name: 'Kitchen',
      floorId: null,
      temperatureSensorId: hubChoice,
      humiditySensorId: null,
    },
  ];
  const inRoom = devices.map((device) => ({ ...device, roomPlatformId: 'k' }));
  const [room] = gatherHomeRooms(null, { floors: [], rooms }, inRoom).rooms;
  return readRoomClimate(room!, (id) => devices.find((device) => device.id === id), settings);
}

test("the user's choice speaks for a room, then the hub's, an ambient sensor, the thermostat", () => {
  const all = [fridge, thermostat, shelf, sill];
  expect(read(all, 'sill', { sensors: { temp: 'thermostat' } }).temp?.value).toBe(23);
  expect(read(all, 'sill').temp).toMatchObject({ value: 17, level: 'cold' });
  expect(read(all).temp?.value).toBe(21);
  expect(read([fridge, thermostat, { ...shelf, state: {} }]).temp?.value).toBe(23);
  expect(read([fridge])).toEqual({});
});

test('a room has its own comfort band, and its air is the worst it has', () => {
  expect(read([sill], null, { band: { min: 16, max: 19 } }).temp?.level).toBe('comfortable');
  const air = read([
    makeAccessory('aqi', 'aqi', { aqi: 20 }),
    makeAccessory('co2', 'co2', { co2: 1300 }),
  ]);
  expect(pickReading(air, 'air')).toMatchObject({ metric: 'co2', level: 'poor' });
});

test.each([
  ['temp', [17.9, 18, 24, 24.1], ['cold', 'comfortable', 'comfortable', 'warm']],
  ['humidity', [34, 35, 65, 66], ['dry', 'comfortable', 'comfortable', 'humid']],
  ['aqi', [49, 50, 100, 101], ['good', 'moderate', 'moderate', 'poor']],
  ['co2', [799, 800, 1200, 1201], ['good', 'moderate', 'moderate', 'poor']],
  ['pm25', [14, 15, 35, 36], ['good', 'moderate', 'moderate', 'poor']],
] as const)('the edges of the %s bands', (metric, values, levels) => {
  expect(values.map((value) => rateReading(metric, value))).toEqual(levels);
});
