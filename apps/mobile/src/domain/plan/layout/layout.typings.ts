import type { AccessoryInfo } from '../../accessory/accessory.typings';
import type { Bounds, Segment } from '../../geometry/geometry.typings';
import type { PlatformRoom } from '../../home/home.typings';
import type { RoomUse } from '../roomName';

/** A platform room that is to be laid out. */
export interface RoomBrief {
  /** Where it comes from. */
  source: PlatformRoom;
  /** Guessed from its name. */
  use: RoomUse;
  /** Square metres that it needs. */
  area: number;
  /** Those that will show on the map. */
  accessories: AccessoryInfo[];
}

/** A room with its place on a floor. */
export interface Cell extends RoomBrief {
  /** Its outline. */
  box: Bounds;
}

/** A length of a cell's edge, clockwise around it, with one thing on its other side. */
export interface Stretch extends Segment {
  /** The room to its right. */
  cell: Cell;
  /** The room to its left, or null for open air. */
  beyond: Cell | null;
}
