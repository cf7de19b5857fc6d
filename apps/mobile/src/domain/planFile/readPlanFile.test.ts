import fc from 'fast-check';

import { polygonArea } from '../geometry/polygon';
import { layOutRooms } from '../plan/layOutRooms';
import { anyHome, rectangle, SEEDED, TWO_ROOMS } from '../plan/plan.fixture';
import { DEFAULT_HOME_SETTINGS } from '../rooms/homeSettings';
import { writeBackup } from './backupFile';
import { MAX_FILE_BYTES } from './limits';
import { importText, makeContext } from './planFile.fixture';
import { readPlanFile } from './readPlanFile';

const square = rectangle(0, 0, 4, 4);
const room = (name: string | null, polygon = square) => ({ name, floorLevel: 0, polygon });
const read = (data: unknown) => importText(JSON.stringify(data));
const points = (...xy: number[]) => xy.flatMap((x, at) => (at % 2 ? [] : { x, y: xy[at + 1]! }));
const backup = () => JSON.parse(writeBackup(TWO_ROOMS, DEFAULT_HOME_SETTINGS));

describe('an outline file', () => {
  it('links rooms by name whatever the case, and puts terraces outdoors', () => {
    const { plan } = read({
      rooms: [room(' CAFFÈ\u0000 '), room('Terrazza', rectangle(4, 0, 2, 4))],
    });
    expect(plan.rooms).toMatchObject([
      { name: 'CAFFÈ', platformRoomId: 'cafe', kind: 'indoor' },
      { platformRoomId: null, kind: 'outdoor' },
    ]);
  });

  it('gives the same plan however it was saved', () => {
    const reordered = {
      rooms: [
        { polygon: square.map(({ x, y }) => ({ y: `${y},0`, z: 1, x })), name: 'Caffe\u0300' },
      ],
      by: 'me',
    };
    const saved = `\uFEFF${JSON.stringify(reordered, null, 2).replace(/\n/g, '\r\n')}`;
    expect(importText(saved)).toEqual(read({ rooms: [room('Caffè')] }));
  });

  it('converts the units that it names', () => {
    const { plan } = read({ units: 'cm', rooms: [room('Hall', rectangle(0, 0, 400, 400))] });
    expect(plan.rooms[0]!.polygon).toEqual(square);
  });

  it('says which rooms had their holes filled', () => {
    const { plan, notes } = read({
      rooms: [
        { ...room('Gallery'), holes: [rectangle(1, 1, 2, 2)] },
        { ...room('Hall', rectangle(4, 0, 2, 4)), holes: [] },
        { ...room('Study', rectangle(6, 0, 2, 4)), holes: null },
      ],
    });
    expect(plan.rooms[0]!.polygon).toEqual(square);
    expect(notes).toEqual([{ code: 'filled', name: 'Gallery' }]);
  });

  it('tidies what is harmless and lists what it left out', () => {
    const { plan, notes } = read({
      rooms: [
        room('Repeats', [...square, square[3]!, square[0]!]),
        room('Spike', points(5, 0, 9, 0, 11, 0, 9, 0, 9, 4, 5, 4)),
        room(null, rectangle(0, 5, 3, 3)),
        room(null, rectangle(1, 1, 2, 2)),
        room('Shaft', rectangle(20, 0, 0.1, 3)),
        room('Bow tie', points(20, 5, 24, 9, 24, 5, 20, 9)),
        room('Line', points(0, 0, 1, 1)),
      ],
      doors: [{ floorLevel: 0, a: { x: 50, y: 0 }, b: { x: 51, y: 0 } }],
    });
    expect(plan.rooms.map(({ name, polygon }) => [name, polygonArea(polygon)])).toEqual([
      ['Repeats', 16],
      ['Spike', 16],
      ['Room 3', 9],
    ]);
    expect(notes.map(({ code, name }) => `${code} ${name}`).sort()).toEqual([
      'covered Room 4',
      'crossesItself Bow tie',
      'named Room 3',
      'sliver Shaft',
      'strayOpening null',
      'tidied Spike',
      'tooFewPoints Line',
    ]);
  });
});

describe('a backup', () => {
  it('gives back the same plan and settings', () => {
    const settings = { ...DEFAULT_HOME_SETTINGS, rooms: { hall: { band: { min: 17, max: 22 } } } };
    fc.assert(
      fc.property(anyHome, (home) => {
        const plan = layOutRooms(home);
        fc.pre(plan.rooms.length > 0);
        expect(importText(writeBackup(plan, settings))).toEqual({ plan, settings, notes: [] });
      }),
      SEEDED,
    );
  });

  it('holds nothing that is not part of the plan', () => {
    const plan = { ...TWO_ROOMS, token: 'secret' };
    expect(writeBackup(plan, DEFAULT_HOME_SETTINGS)).not.toContain('secret');
  });
});

const REFUSED: [cause: string, data: unknown, subject?: string][] = [
  ['tooLarge', ' '.repeat(MAX_FILE_BYTES + 1)],
  ['empty', '\r\n'],
  ['notJson', '{"rooms": ['],
  ['notAPlan', [1, 2]],
  ['notAPlan', { name: 'package' }],
  ['noUsableRoom', { rooms: [] }],
  ['tooManyRooms', { rooms: Array(1001).fill(room('Hall')) }],
  ['tooManyOverlaps', { rooms: Array(1000).fill(room('Hall')) }],
  ['notMetres', { rooms: [room('Hall', rectangle(0, 0, 400, 300))] }],
  ['unknownUnits', { units: 'px', rooms: [room('Hall')] }, 'px'],
  ['badValue', { rooms: [{ polygon: [{ x: 0, y: null }] }] }, 'rooms[0].polygon[0].y'],
  ['tooLargeToKeep', { ...backup(), plan: { ...TWO_ROOMS, id: 'x'.repeat(2_000_000) } }],
  ['newerVersion', { ...backup(), version: 2 }],
  [
    'badValue',
    { ...backup(), plan: { ...TWO_ROOMS, floors: [{ level: 3, name: null }] } },
    'plan.rooms[0]',
  ],
  [
    'badRoom',
    {
      ...backup(),
      plan: {
        ...TWO_ROOMS,
        rooms: [{ ...TWO_ROOMS.rooms[0], polygon: points(0, 0, 2, 2, 2, 0, 0, 2) }],
      },
    },
    'hall',
  ],
];

it.each(REFUSED)('refuses a file as %s', (...[cause, data, subject]) => {
  const text = typeof data === 'string' ? data : JSON.stringify(data);
  expect(readPlanFile(text, makeContext())).toEqual({ cause, subject });
});
