import fc from 'fast-check';

import { makeAccessory as make } from '../accessory/accessory.fixture';
import type { Accessory } from '../accessory/accessory.typings';
import type { ManualCommand } from '../commands/manualCommand';
import { readRoomClimate } from '../comfort/roomClimate';
import type { ActivityEntry } from '../history/history.typings';
import { findDevices, findWastedClimate } from './findings';
import { captureRoom, isShade, listChanges, listDimActions } from './roomActions';
import { listRoomFacts } from './roomFacts';
import { createGroup, findNeighbours, moveRoom, orderRooms } from './roomOrder';
import { shortenName } from './shortName';
import { findCause } from './stateCause';
import { pickUseful } from './usefulness';

const silent = make('silent', 'light', {}, { reachable: false });
const dark = make('dark', 'light', { on: false });
const lit = make('lit', 'light', { on: true, brightness: 80 });
const window = make('window', 'window', { contact: 'open' }, { changedAt: 5 });
const heater = make('heater', 'thermostat', { mode: 'heat', activity: 'heating' });
const getIds = (actions: { accessoryId: string }[]) => actions.map((each) => each.accessoryId);

function listFacts(...accessories: Accessory[]) {
  const room = createGroup('room', 'Room', accessories);
  const climate = readRoomClimate(room, (id) => accessories.find((each) => each.id === id));
  return listRoomFacts(room, accessories, climate, {});
}

describe('a room’s sentence', () => {
  it('puts trouble first, and leaves the lights out once there is enough to say', () => {
    expect(listFacts(lit, window, make('air', 'temp', { currentTemp: 26 }))).toEqual([
      { fact: 'comfort', level: 'warm' },
      { fact: 'oneOpen', kind: 'window', since: 5 },
    ]);
  });

  it('does not call the lights off while one is silent', () => {
    expect(listFacts(dark)).toEqual([{ fact: 'lightsOff' }]);
    expect(listFacts(dark, silent)).toEqual([{ fact: 'silent', count: 1 }]);
  });

  it('does not call a room comfortable while it smokes', () => {
    const air = make('air', 'temp', { currentTemp: 21 });
    expect(listFacts(air, make('smoke', 'smoke', { detected: true }))).toEqual([
      { fact: 'alert', kind: 'smoke' },
    ]);
  });
});

it('hiding ends reminders, but hides no open window', () => {
  const settings = { silent: { hidden: true }, window: { hidden: true } };
  expect(findDevices([silent, window], settings)).toMatchObject({ silent: [], open: [window] });
});

it('heating is wasted beside an open window, and not beside an open door', () => {
  expect(findWastedClimate([heater, window])?.thermostatId).toBe('heater');
  expect(findWastedClimate([heater, { ...window, kind: 'door' }])).toBeNull();
});

describe('room-wide actions', () => {
  it('dim the lamps that are on, or all of them in the dark, and skip the silent', () => {
    expect(getIds(listDimActions([lit, dark, silent], 30))).toEqual(['lit']);
    expect(getIds(listDimActions([dark, silent], 30))).toEqual(['dark']);
    expect(listDimActions([lit, dark], 0)).toEqual([{ accessoryId: 'lit', state: { on: false } }]);
  });

  it('open blinds, and never a garage', () => {
    const covers = [
      make('blind', 'blind', { open: false }),
      make('car', 'garage', { open: false }),
    ];
    expect(getIds(listChanges(covers.filter(isShade), { open: true }))).toEqual(['blind']);
  });

  it('save no lock, entrance, protected outlet or unknown state in a scene', () => {
    const spared = [
      make('lock', 'lock', { locked: false }),
      make('car', 'garage', { open: true, position: 100 }),
      make('Fridge', 'outlet', { on: true }),
      silent,
    ];
    const context = { settings: {}, placedByUser: new Set<string>() };
    expect(getIds(captureRoom([lit, dark, ...spared], context))).toEqual(['lit', 'dark']);
  });
});

describe('tiles', () => {
  it('give trouble a place, and take it from the silent', () => {
    expect(pickUseful([window, silent, heater, dark, lit], 3)).toEqual(['dark', 'lit', 'window']);
  });

  it('never move when lamps are switched', () => {
    const pick = (states: boolean[]) =>
      pickUseful([heater, ...states.map((on, index) => make(`${index}`, 'light', { on }))], 5);
    const states = fc.array(fc.boolean(), { minLength: 8, maxLength: 8 });
    const property = fc.property(states, states, (a, b) => expect(pick(a)).toEqual(pick(b)));
    fc.assert(property, { seed: 3 });
  });

  it.each([
    ['Kitchen ceiling', 'Kitchen', 'Ceiling'],
    ['Finestra cucina', 'Cucina', 'Finestra'],
    ['Door to garage', 'Garage', 'Door to garage'],
    ['Hall 2', 'Hall', 'Hall 2'],
    ['Hallway lamp', 'Hall', 'Hallway lamp'],
  ])('call "%s" in %s "%s"', (name, room, short) => expect(shortenName(name, room)).toBe(short));
});

it('rooms move within their floor, and stepping goes round', () => {
  const levels = { cellar: -1, shed: null, bed: 1, hall: 0, study: 0 };
  const rooms = Object.entries(levels).map(([key, floorLevel]) => ({
    ...createGroup(key, key, []),
    floorLevel,
  }));
  const ordered = orderRooms(rooms, ['gone', 'study']);
  expect(moveRoom(ordered, 'hall', 1)).toEqual(['study', 'hall', 'bed', 'cellar', 'shed']);
  expect(moveRoom(ordered, 'hall', -1).slice(0, 2)).toEqual(['hall', 'study']);
  expect(findNeighbours(ordered, 'study')?.previous.key).toBe('shed');
});

describe('the cause of a state', () => {
  const lamp = { ...lit, changedAt: 60_000 };
  const cause = { by: 'automation', name: 'Evening' } as const;
  const entry: ActivityEntry = { accessoryId: 'lit', at: 60_000, state: { on: true }, cause };
  const command: ManualCommand = {
    id: 'dim',
    accessoryId: 'lit',
    change: { brightness: 80 },
    at: 90_000,
    source: 'tap',
  };

  it('is the later of the platform’s word and our own command', () => {
    expect(findCause(lamp, entry, command)?.cause).toEqual({ by: 'you' });
    expect(findCause(lamp, entry, { ...command, at: 55_000 })?.cause).toEqual(cause);
    expect(findCause(lamp, entry, { ...command, failed: true })?.cause).toEqual(cause);
  });

  it('is unknown once the lamp has changed again', () => {
    expect(findCause({ ...lamp, changedAt: 200_000 }, entry, command)).toBeNull();
    expect(findCause({ ...lamp, state: { on: false } }, entry, command)).toBeNull();
  });
});
