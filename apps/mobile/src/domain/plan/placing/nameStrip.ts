import type { Bounds } from '../../geometry/geometry.typings';

export const NAME_STRIP_M = 1.15;
const NAME_WIDTH_M = 2.6;

/** The bottom centre of a room, which is kept free for its name. */
export function getNameStrip(room: Bounds): Bounds {
  const width = Math.min(NAME_WIDTH_M, room.width * 0.6);
  const height = Math.min(NAME_STRIP_M, room.height / 3.5);
  return { x: room.x + (room.width - width) / 2, y: room.y + room.height - height, width, height };
}
