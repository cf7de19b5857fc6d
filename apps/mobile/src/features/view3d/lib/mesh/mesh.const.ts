/** Each attribute of a vertex, with its size. */
export const VERTEX_LAYOUT = [
  ['position', 3],
  ['normal', 3],
  // Slot, finish, base and cut.
  ['tag', 4],
  ['outward', 2],
  // Three numbers that depend on the kind of move, then the kind.
  ['move', 4],
] as const;

export const VERTEX_SIZE = 16;

/** How a part drops with its wall. A `screen` is an outer wall that would hide a balcony. */
export const CUT = { never: 0, inner: 1, outer: 2, screen: 3 } as const;
export const MOVE = { still: 0, swing: 1, slide: 2, sprite: 3 } as const;

/** What the fragment shader draws on a surface. */
export const FINISH = {
  plain: 0,
  cap: 1,
  planks: 2,
  tiles: 3,
  slats: 4,
  folds: 5,
  /** Casts no shadow, which would lie far from a lamp that hangs from no ceiling. */
  hanging: 6,
  glass: 7,
  /** From here on they are marks, which are left out while they are clear. */
  halo: 8,
  rings: 9,
  waves: 10,
} as const;

/** The first slots of the look table: materials that the whole house shares. */
export const PAINT = {
  wall: 0,
  innerCap: 1,
  outerCap: 2,
  slab: 3,
  wood: 4,
  cabinet: 5,
  linen: 6,
  fabric: 7,
  throw: 8,
  metal: 9,
  water: 10,
  railing: 11,
} as const;

export type Paint = keyof typeof PAINT;

export const SLAB_M = 0.26;
/** The slab's top lies this far under the rooms' floors, so that the two never flicker. */
export const SCREED_M = 0.02;
export const LAMP_HEIGHT_M = 1.75;

/** What is left of a wall that has dropped. */
export const INNER_WALL_LOW_M = 1.05;
export const OUTER_WALL_LOW_M = 0.32;
