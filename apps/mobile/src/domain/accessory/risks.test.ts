import { isShade } from '../rooms/roomActions';
import { makeAccessory } from './accessory.fixture';
import type { AccessoryKind, AccessoryTraits, StateChange } from './accessory.typings';
import { findRisk, listRiskyMembers, listRiskyTargets } from './risks';

const make = (id: string, kind: AccessoryKind, traits: AccessoryTraits = {}) =>
  makeAccessory(id, kind, {}, { traits });

const home = [
  make('Blind', 'blind'),
  make('Garage', 'garage'),
  make('Fridge', 'outlet'),
  make('Kettle', 'outlet'),
  make('Relay', 'switch', { opener: true }),
  make('All covers', 'blind', { group: true, presumed: true, memberIds: ['Blind', 'Garage'] }),
  make('Upstairs', 'blind', { group: true, presumed: true, memberIds: ['Blind'] }),
  make('Outside', 'blind', { group: true, presumed: true, memberIds: ['Blind', 'hidden'] }),
  make('All blinds', 'blind', { group: true, memberIds: ['hidden'] }),
  make('Kitchen', 'switch', { group: true, memberIds: ['Kettle', 'Fridge', 'House'] }),
  make('House', 'switch', { group: true, memberIds: ['Kitchen'] }),
];
const context = { getAccessory: (id: string) => home.find((each) => each.id === id), settings: {} };

test.each<[string, StateChange, string | null]>([
  ['Relay', { on: true }, 'open'],
  ['Kettle', { on: false }, null],
  ['All covers', { open: true }, 'open'],
  ['All covers', { position: 20 }, 'open'],
  ['All covers', { open: false }, null],
  ['Upstairs', { open: true }, null],
  ['Outside', { open: true }, 'open'],
  ['All blinds', { open: true }, null],
  ['House', { on: false }, 'cutPower'],
  ['House', { on: true }, null],
])('%s told %j has the risk %s', (id, change, risk) => {
  expect(findRisk(context.getAccessory(id)!, change, context)).toBe(risk);
});

test('an outlet is protected however its name is run together', () => {
  const vital = ['FridgePlug', 'Minifridge', 'NASOutlet', 'ServerRack', 'WiFi', 'presa_frigo2'];
  const others = ['Observer lamp', 'Cups', 'Parete', 'Bananas'];
  const asks = (name: string) => findRisk(make(name, 'outlet'), { on: false }, context);
  expect([...vital, ...others].filter(asks)).toEqual(vital);
});

test('a scene that hides its targets is judged by the worst that each member could do', () => {
  const memberIds = ['Blind', 'Kettle', 'Relay', 'All covers', 'Upstairs', 'Kitchen'];
  const risky = listRiskyMembers({ memberIds, actions: null }, context);
  expect(risky?.map(({ id }) => id)).toEqual(['Relay', 'All covers', 'Kitchen']);
});

test('an automation is harmless only if its scene is known to be', () => {
  const scene = { name: 'Scene', actions: null, editable: false, lastRunAt: null };
  const scenes = [
    { ...scene, id: 'tea', memberIds: ['Kettle'] },
    { ...scene, id: 'leave', memberIds: ['Garage'] },
    { ...scene, id: 'hue', memberIds: null },
  ];
  const list = (sceneId: string | null, accessoryId = 'Blind') =>
    listRiskyTargets(
      { sceneId, actions: [{ accessoryId, state: { open: true } }] },
      scenes,
      context,
    )?.map(({ id }) => id);
  expect([list(null), list('tea')]).toEqual([[], []]);
  expect([list('leave'), list('leave', 'Garage')]).toEqual([['Garage'], ['Garage']]);
  expect([list('hue'), list('not loaded')]).toEqual([undefined, undefined]);
  expect(list('hue', 'Garage')).toEqual(['Garage']);
});

test("a room's Open passes over a nameless cover that only opens and closes", () => {
  expect(isShade(make('Left', 'blind', { presumed: true, openClose: true }))).toBe(false);
  expect(isShade(make('Left', 'blind', { presumed: true, position: true }))).toBe(true);
});
