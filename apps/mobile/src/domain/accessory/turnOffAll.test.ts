import { makeAccessory } from './accessory.fixture';
import { isProtected } from './accessoryRules';
import { listTurnOffActions, type BulkContext } from './turnOffAll';

const on = { on: true };
const home = [
  makeAccessory('lamp', 'light', on),
  makeAccessory('dark lamp', 'light', { on: false }),
  makeAccessory('silent lamp', 'light', {}, { reachable: false }),
  makeAccessory('all lamps', 'light', on, { traits: { power: true, group: true } }),
  makeAccessory('screen', 'light', on, { traits: { power: true, auxiliary: true } }),
  makeAccessory('fan', 'fan', on),
  makeAccessory('plug', 'outlet', on),
  makeAccessory('Fridge', 'outlet', on),
  makeAccessory('pump', 'switch', on),
  makeAccessory('heating', 'thermostat', { mode: 'heat' }),
  makeAccessory('lock', 'lock', { locked: true }),
  makeAccessory('alarm', 'alarm', { alarm: 'away' }),
];

const listIds = (context: Partial<BulkContext>) =>
  listTurnOffActions(home, { types: [], settings: {}, placedByUser: new Set(), ...context }).map(
    ({ accessoryId }) => accessoryId,
  );

test('it takes lit lamps, fans and outlets, and heating only under its own chip', () => {
  expect(listIds({})).toEqual(['lamp', 'fan', 'plug']);
  expect(listIds({ types: ['light'] })).toEqual(['lamp']);
  expect(listIds({ types: ['climate'] })).toEqual(['heating']);
  expect(listIds({ types: ['lock', 'alarm'] })).toEqual([]);
});

test("a plain switch joins on the user's say, which also overrules a name", () => {
  const types = ['outlet'] as const;
  const placedByUser = new Set(['pump']);
  expect(listIds({ types, placedByUser })).toEqual(['plug', 'pump']);
  expect(listIds({ types, placedByUser, settings: { pump: { joinsBulk: false } } })).toEqual([
    'plug',
  ]);
  expect(listIds({ types, settings: { pump: { joinsBulk: true } } })).toEqual(['plug', 'pump']);
  const settings = { Fridge: { protected: false }, plug: { protected: true } };
  expect(listIds({ types, settings })).toEqual(['Fridge']);
});

test.each([
  ['GARAGE FREEZER', true],
  ['Presa frigo', true],
  ['wifi_router_2', true],
  ['Caldàia', true],
  ['Cups warmer', false],
  ['Presa parete', false],
  ['Observer lamp', false],
])('an outlet named "%s" starts protected: %s', (name, expected) => {
  expect(isProtected(makeAccessory(name, 'outlet', on), undefined)).toBe(expected);
});
