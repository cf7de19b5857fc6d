import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { FloorGeometry, OpeningGeometry } from '@/domain/geometry/geometry.typings';
import type { Floor, Point } from '@/domain/plan/plan.schema';

/** Metres: the plan's x, the height, and the plan's y. */
export type Vec3 = readonly [x: number, y: number, z: number];

/** From the underside to the top, in metres. */
export type Rise = readonly [bottom: number, top: number];

/** Interleaved vertices, laid out as `VERTEX_LAYOUT` says, and their triangles. */
export interface MeshData {
  /** `VERTEX_SIZE` numbers each. */
  vertices: Float32Array;
  /** Three for each triangle. */
  indices: Uint32Array;
}

/** How a part follows the `travel` of its slot, from 0 to 1. */
export type Move =
  | { kind: 'swing'; hinge: Point; radians: number }
  | { kind: 'slide'; getShift(vertex: Vec3): Vec3 }
  /** It faces the camera, and its normal holds the corner. */
  | { kind: 'sprite'; radius: number };

export interface WallSide {
  /** The way out of the building, or null indoors. */
  outward: Point | null;
  /** An outdoor room lies against it, so it never stands higher than the inner walls. */
  isScreen: boolean;
}

/** A door or window in the wall that holds it. */
export interface Hole extends OpeningGeometry {
  /** From its sill to its head. */
  rise: Rise;
  /** It drops with that wall. */
  wall: WallSide;
}

/** Everything about a part but its shape. */
export interface Brush {
  /** The entry of the look table that colours and moves it. */
  slot: number;
  /** One of `FINISH`. Plain unless given. */
  finish?: number;
  /** Set for a part that drops with a wall. */
  wall?: WallSide;
  /** It vanishes once its wall is lower than this. Its own underside unless given. */
  base?: number;
  /** Still unless given. */
  move?: Move;
}

/** An accessory that has a body or a mark in the house. */
export interface Fitting extends Point {
  /** What it stands for. */
  accessory: AccessoryInfo;
  /** The drawn room that it is placed in. */
  roomId: string | null;
  /** In the look table. */
  slot: number;
}

export interface OpeningSlots {
  /** The frame, and a door's leaf or a window's sash. */
  leaf: number;
  /** A window's glass. */
  pane: number;
}

/** A floor seen from above, as a grid. It carries lamplight and the shade at the foot of things. */
export interface LightGrid extends Point {
  /** Cells along x. */
  columns: number;
  /** Cells along the plan's y. */
  rows: number;
  /** Cells to a metre. */
  density: number;
  /** For each cell, one more than the index of its room, or 0 outside. */
  rooms: Uint16Array;
  /** RGBA: lamplight, then how open the cell is to the sky. */
  texels: Uint8Array;
}

/** One floor of the house, with its floor surface at height 0. */
export interface Storey {
  /** As stored. */
  floor: Floor;
  /** What the map draws. */
  geometry: FloorGeometry;
  /** Of its tallest room. */
  height: number;
  /** Corners that the camera keeps in view. Trays count only on a floor that has nothing else. */
  outline: Point[];
  /** The corners of its trays, which the camera can be moved to. */
  trayCorners: Point[];
  /** Everything opaque. */
  solid: MeshData;
  /** Glass, halos and marks. */
  sheer: MeshData;
  /** Repainted as lamps change. */
  grid: LightGrid;
  /** By the id of the drawn room. */
  roomSlots: Map<string, number>;
  /** By opening id. */
  openingSlots: Map<string, OpeningSlots>;
  /** Lamps, covers, thermostats and security devices. */
  fittings: Fitting[];
}

export interface House {
  /** Lowest first. A floor with no room is left out. */
  storeys: Storey[];
  /** The size of the look table. */
  slotCount: number;
}
