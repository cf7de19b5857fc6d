import { boundsOf } from '../geometry/bounds';
import { polygonArea } from '../geometry/polygon';
import { roundPoint } from '../geometry/vector';
import type { Point } from '../plan/plan.schema';
import { REACH_M } from '../plan/validateRoom';
import { foldText } from '../text/foldText';
import type { Outline } from './outline.schema';
import type { Refusal } from './planFile.typings';

const UNITS: [RegExp, number][] = [
  [/^(m|met(re|er)s?|metri)?$/, 1],
  [/^(cm|centimet(re|er)s?|centimetri)$/, 0.01],
  [/^(mm|millimet(re|er)s?|millimetri)$/, 0.001],
  [/^(ft|feet|foot)$/, 0.3048],
  [/^(in|inch|inches)$/, 0.0254],
];

/** If even the smallest room is this large, the numbers are not metres. */
const VAST_ROOM_M2 = 5000;

/** Converts a file's own units, and brings a drawing in survey coordinates near the origin. */
export function toMetres(outline: Outline): Outline | Refusal {
  const scale = UNITS.find(([words]) => words.test(foldText(outline.units)))?.[1];
  if (scale === undefined) return { cause: 'unknownUnits', subject: outline.units.slice(0, 20) };

  const box = boundsOf(outline.rooms.flatMap((room) => room.polygon));
  const areas = outline.rooms
    .map(({ polygon }) => polygonArea(polygon) * scale ** 2)
    .filter(Boolean);
  const isVast = areas.length > 0 && Math.min(...areas) > VAST_ROOM_M2;
  if (isVast || Math.max(box.width, box.height) * scale > REACH_M / 2)
    return { cause: 'notMetres' };

  const isFar = Math.max(Math.abs(box.x), Math.abs(box.y)) * scale > REACH_M / 4;
  const origin = isFar ? box : { x: 0, y: 0 };
  const convert = ({ x, y }: Point) =>
    roundPoint({ x: (x - origin.x) * scale, y: (y - origin.y) * scale });
  const convertAll = (openings: Outline['doors']) =>
    openings.map((item) => ({ ...item, a: convert(item.a), b: convert(item.b) }));
  return {
    units: 'm',
    rooms: outline.rooms.map((room) => ({ ...room, polygon: room.polygon.map(convert) })),
    doors: convertAll(outline.doors),
    windows: convertAll(outline.windows),
  };
}
