export const HOLD_MS = 300;
export const RIBBON_HEIGHT = 64;
export const TRACK_MIDDLE = 32;
export const TRACK_HEIGHT = 8;
/** The ribbon cannot grow, so its small words grow only a little. Each marker's sheet has them in full. */
export const MAX_FONT_SCALE = 1.2;
