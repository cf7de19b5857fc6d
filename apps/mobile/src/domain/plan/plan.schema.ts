import * as v from 'valibot';

export const DEFAULT_ROOM_HEIGHT_M = 2.7;

export const FURNITURE_KINDS = [
  'bed',
  'sofa',
  'table',
  'counter',
  'wardrobe',
  'desk',
  'bath',
  'stairs',
] as const;

const finite = v.pipe(v.number(), v.finite());
const level = v.pipe(v.number(), v.integer());

/** Metres, with y growing downwards. */
export const pointSchema = v.object({ x: finite, y: finite });

const floorSchema = v.object({
  /** 0 is the ground floor. */
  level,
  /** Null to name it by its level, in the user's language. */
  name: v.nullable(v.string()),
});

const roomSchema = v.object({
  /** Unique in the plan. */
  id: v.string(),
  /** The platform room that it stands for. */
  platformRoomId: v.nullable(v.string()),
  /** 1–40 characters. */
  name: v.string(),
  /** A simple outline, in either direction, without a closing point. */
  polygon: v.pipe(v.array(pointSchema), v.minLength(3)),
  /** The floor it is on. */
  floorLevel: level,
  /** Floor to ceiling. */
  heightM: finite,
  /** Outdoor rooms have no walls. A tray only holds devices that have no room: it has no climate. */
  kind: v.picklist(['indoor', 'outdoor', 'tray']),
});

const segmentEntries = {
  /** Unique in the plan. */
  id: v.string(),
  /** The floor it is on. */
  floorLevel: level,
  /** One end. */
  a: pointSchema,
  /** The other end. */
  b: pointSchema,
};

/** A wall drawn freely. Most walls follow from room outlines and are not stored. */
const wallSchema = v.object(segmentEntries);

const openingSchema = v.object({
  ...segmentEntries,
  /** A passage is a doorway with no leaf. */
  kind: v.picklist(['door', 'window', 'passage', 'garage']),
  /** A door hinges at `a` and swings clockwise on screen from `b`, or the other way if set. */
  flipped: v.boolean(),
  /** Null links whichever contact sensor and lock are placed beside it. */
  links: v.nullable(
    v.object({ contactId: v.nullable(v.string()), lockId: v.nullable(v.string()) }),
  ),
});

const furnitureSchema = v.object({
  /** Unique in the plan. */
  id: v.string(),
  /** What it is drawn as. */
  kind: v.picklist(FURNITURE_KINDS),
  /** The floor it is on. */
  floorLevel: level,
  /** Its centre. */
  x: finite,
  /** Its centre. */
  y: finite,
  /** Along x before rotation. */
  width: finite,
  /** Along y before rotation. Its back (headboard, backrest, top stair) is at the low-y side. */
  depth: finite,
  /** Clockwise on screen. */
  rotationDeg: finite,
});

const placementSchema = v.object({
  /** Unique in the plan. */
  id: v.string(),
  /** An accessory has one placement at most. */
  accessoryId: v.string(),
  /** Null outside every room. */
  roomId: v.nullable(v.string()),
  /** The floor it is on. */
  floorLevel: level,
  /** Metres. */
  x: finite,
  /** Metres. */
  y: finite,
  /** "Not on map". */
  hidden: v.boolean(),
  /** The user put it here, rather than an automatic layout. */
  byUser: v.boolean(),
});

export const floorplanSchema = v.object({
  /** Unique. */
  id: v.string(),
  /** The home that it draws. */
  homeId: v.string(),
  /** Extent of the editor's grid, in metres. */
  width: finite,
  /** Extent of the editor's grid, in metres. */
  height: finite,
  /** Metres between grid lines. */
  gridSize: finite,
  /** Where north lies, clockwise from the top of the plan. */
  northDeg: finite,
  /** Epoch milliseconds. */
  updatedAt: finite,
  /** Lowest first. */
  floors: v.array(floorSchema),
  /** Of every floor. */
  rooms: v.array(roomSchema),
  /** Of every floor. */
  walls: v.array(wallSchema),
  /** Of every floor. */
  openings: v.array(openingSchema),
  /** Of every floor. */
  furniture: v.array(furnitureSchema),
  /** Of every floor. */
  placements: v.array(placementSchema),
  /** Placements of removed accessories, kept a while in case they are added again. */
  dropped: v.array(v.object({ placement: placementSchema, droppedAt: finite })),
});

export type Point = v.InferOutput<typeof pointSchema>;
export type Floor = v.InferOutput<typeof floorSchema>;
export type Room = v.InferOutput<typeof roomSchema>;
export type Wall = v.InferOutput<typeof wallSchema>;
export type Opening = v.InferOutput<typeof openingSchema>;
export type Furniture = v.InferOutput<typeof furnitureSchema>;
export type Placement = v.InferOutput<typeof placementSchema>;
export type Floorplan = v.InferOutput<typeof floorplanSchema>;
