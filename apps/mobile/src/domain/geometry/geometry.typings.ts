import type { Furniture, Opening, Point, Room } from '../plan/plan.schema';

/** An axis-aligned box. */
export interface Bounds {
  /** Left edge. */
  x: number;
  /** Top edge. */
  y: number;
  /** Along x. */
  width: number;
  /** Along y. */
  height: number;
}

export interface Segment {
  /** One end. */
  a: Point;
  /** The other end. */
  b: Point;
}

export interface Shape {
  /** The outer ring, clockwise on screen, without a closing point. */
  outline: Point[];
  /** Rings cut out of it, running the other way. */
  holes: Point[][];
}

export interface RoomGeometry {
  /** The stored room. */
  room: Room;
  /** The floor that shows: its outline less any smaller room that overlaps it. */
  shapes: Shape[];
  /** Box around its outline. */
  bounds: Bounds;
  /** Of `shapes`, in square metres. */
  area: number;
  /** The point deepest inside it. */
  centre: Point;
  /** Metres from `centre` to the nearest edge. */
  clearance: number;
}

/** A straight run of outer wall, the wall at an opening, or a stretch of joined inner walls. */
export interface WallPiece {
  /** Its footprint, clockwise on screen. It has no holes, but may be concave. */
  outline: Point[];
  /** Unit vector out of the building, or null for an inner wall. */
  outward: Point | null;
  /** That of the tallest room beside it. */
  heightM: number;
  /** Set where the piece is the wall above and below an opening. */
  openingId: string | null;
}

export interface OpeningGeometry {
  /** The stored opening. */
  opening: Opening;
  /** Its ends, moved onto the middle of the wall that holds it. */
  a: Point;
  /** The other end. */
  b: Point;
  /** Of the wall that holds it. */
  thickness: number;
  /** Unit vector out of the building, or null in an inner wall. */
  outward: Point | null;
  /** The rooms on its sides, first the one to the right of the way from `a` to `b`. */
  roomIds: string[];
}

/** Everything that the map and the 3D view draw for one floor. */
export interface FloorGeometry {
  /** 0 is the ground floor. */
  level: number;
  /** Box around all of it, walls included. */
  bounds: Bounds;
  /** Largest first. */
  rooms: RoomGeometry[];
  /** The building's outline to the outer face of its walls, without outdoor rooms and trays. */
  footprint: Shape[];
  /** All walls as one mass, before openings are cut out. */
  solidWalls: Shape[];
  /** All walls as one mass, with openings cut out. */
  walls: Shape[];
  /** Doors, windows and passages. One with no wall near it is left out. */
  openings: OpeningGeometry[];
  /** As stored. */
  furniture: Furniture[];
}
