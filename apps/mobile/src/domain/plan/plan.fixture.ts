import fc from 'fast-check';

import type { AccessoryInfo, AccessoryKind, AccessoryType } from '../accessory/accessory.typings';
import { cornersOf } from '../geometry/bounds';
import { add, rotate, roundPoint } from '../geometry/vector';
import { createEmptyPlan } from './createEmptyPlan';
import type { LayoutRequest } from './layOutRooms';
import type { PlacingOptions } from './placeAll';
import type { Floorplan, Opening, Placement, Point, Room } from './plan.schema';

export const SEEDED = { seed: 2027, numRuns: 60 };

let lastId = 0;
export const newId = () => `id-${++lastId}`;

export const PLACING: PlacingOptions = {
  trayNames: {
    light: 'Lights',
    outlet: 'Outlets',
    climate: 'Climate',
    cover: 'Covers',
    lock: 'Locks',
    alarm: 'Alarms',
    sensor: 'Sensors',
    other: 'Other',
  },
  newId,
  now: 0,
};

export const rectangle = (x: number, y: number, width: number, height: number) =>
  cornersOf({ x, y, width, height });

export const makeRoom = (id: string, polygon: Point[], extra?: Partial<Room>): Room => ({
  id,
  platformRoomId: id,
  name: id,
  polygon,
  floorLevel: 0,
  heightM: 2.7,
  kind: 'indoor',
  ...extra,
});

export const makeOpening = (
  id: string,
  [ax, ay, bx, by]: [number, number, number, number],
  extra?: Partial<Opening>,
): Opening => ({
  id,
  floorLevel: 0,
  a: { x: ax, y: ay },
  b: { x: bx, y: by },
  kind: 'door',
  flipped: false,
  links: null,
  ...extra,
});

export const makePlacement = (accessoryId: string, extra?: Partial<Placement>): Placement => ({
  id: `at-${accessoryId}`,
  accessoryId,
  roomId: null,
  floorLevel: 0,
  x: 0,
  y: 0,
  hidden: false,
  byUser: true,
  ...extra,
});

export const makePlan = (parts: Partial<Floorplan>): Floorplan => ({
  ...createEmptyPlan('home', () => 'plan', 0),
  ...parts,
});

const TYPES: Partial<Record<AccessoryKind, AccessoryType>> = {
  light: 'light',
  outlet: 'outlet',
  thermostat: 'climate',
  blind: 'cover',
  garage: 'cover',
  lock: 'lock',
};

export const makeInfo = (
  id: string,
  kind: AccessoryKind,
  roomPlatformId: string | null = null,
): AccessoryInfo => ({
  id,
  name: id,
  kind,
  type: TYPES[kind] ?? 'sensor',
  roomPlatformId,
  traits: {},
});

/** A hall and a kitchen side by side, with a door between them and one window. */
export const TWO_ROOMS = makePlan({
  rooms: [makeRoom('hall', rectangle(0, 0, 4, 4)), makeRoom('kitchen', rectangle(4, 0, 5, 4))],
  openings: [
    makeOpening('door', [4, 1, 4, 2]),
    makeOpening('window', [6, 0, 7.5, 0], { kind: 'window' }),
  ],
});

const decimetres = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

const outline = fc
  .record({
    x: decimetres(0, 12),
    y: decimetres(0, 12),
    width: decimetres(1, 6),
    height: decimetres(1, 6),
    form: fc.constantFrom('box', 'ell', 'triangle'),
    degrees: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 359 })),
  })
  .map(({ width, height, form, degrees, ...origin }) => {
    const [a, b, c, d] = rectangle(0, 0, width, height) as [Point, Point, Point, Point];
    const notch = [
      { x: width, y: height / 2 },
      { x: width / 2, y: height / 2 },
      { x: width / 2, y: height },
    ];
    const ring = { box: [a, b, c, d], ell: [a, b, ...notch, d], triangle: [a, d, b] }[form];
    return ring.map((point) => roundPoint(add(origin, rotate(point, degrees))));
  });

/** Rooms at any angle, concave, overlapping or apart, each with a door drawn on its first edge. */
export const anyPlan = fc
  .array(fc.tuple(outline, fc.constantFrom(2.4, 2.7, 3.2)), { minLength: 1, maxLength: 7 })
  .map((entries) =>
    makePlan({
      rooms: entries.map(([polygon, heightM], index) =>
        makeRoom(`room-${index}`, polygon, { heightM }),
      ),
      openings: entries.map(([[a, b]], index) => {
        const at = (share: number) =>
          [a!.x + (b!.x - a!.x) * share, a!.y + (b!.y - a!.y) * share] as const;
        return makeOpening(`door-${index}`, [...at(0.3), ...at(0.7)]);
      }),
    }),
  );

const NAMES = ['Living room', 'Cucina', 'Bedroom', 'Bagno', 'Hall', 'Garage', 'Garden', 'Snug'];
const KINDS: AccessoryKind[] = [
  'light',
  'light',
  'outlet',
  'temp',
  'door',
  'window',
  'lock',
  'blind',
];
const kinds = fc.array(fc.constantFrom(...KINDS), { maxLength: 10 });

/** Up to a dozen rooms on three floors, and some accessories with no room. */
export const anyHome = fc
  .tuple(
    fc.array(fc.tuple(fc.constantFrom(...NAMES), fc.constantFrom(0, 0, 1, -1), kinds), {
      maxLength: 12,
    }),
    kinds,
  )
  .map(([rooms, roomless]): LayoutRequest => ({
    ...PLACING,
    homeId: 'home',
    floors: [-1, 0, 1].map((level) => ({ id: `floor${level}`, name: `Floor ${level}`, level })),
    rooms: rooms.map(([name, level], index) => ({
      id: `area-${index}`,
      name,
      floorId: `floor${level}`,
      temperatureSensorId: null,
      humiditySensorId: null,
    })),
    accessories: [
      ...rooms.flatMap(([, , own], room) =>
        own.map((kind, index) => makeInfo(`${kind}-${room}-${index}`, kind, `area-${room}`)),
      ),
      ...roomless.map((kind, index) => makeInfo(`loose-${index}`, kind)),
    ],
  }));
