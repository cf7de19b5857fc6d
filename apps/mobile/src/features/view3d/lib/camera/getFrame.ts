import { SPACE, TOUCH_TARGET } from '@/theme';

import type { Size } from '../useMeasure';
import type { Frame } from './camera';

/** Of a phone's height. */
export const ROOM_PANEL_SHARE = 0.46;

interface Overlays {
  /** The whole screen. */
  screen: Size;
  /** Along the top. */
  header: Size;
  /** The layer's card: along the bottom, or on a wide screen at the left. */
  dock: Size | null;
  /** Of the side panel, while it is open. */
  sideWidth: number;
  /** The screen is wide enough for a side panel. */
  isWide: boolean;
  /** A room's details are open, in place of the dock. */
  hasRoom: boolean;
}

/** The part of the screen that the controls leave to the house. */
export function getFrame({ screen, header, dock, sideWidth, isWide, hasRoom }: Overlays): Frame {
  const margin = isWide ? SPACE.xl : SPACE.ms;
  const open = {
    ...screen,
    top: header.height + SPACE.md,
    bottom: margin,
    left: margin,
    right: margin,
  };
  if (isWide && hasRoom) return { ...open, right: sideWidth + margin };
  if (isWide) return { ...open, top: open.top - TOUCH_TARGET / 2, left: dock?.width ?? margin };
  return {
    ...open,
    bottom: (hasRoom ? screen.height * ROOM_PANEL_SHARE : (dock?.height ?? 0)) + margin,
  };
}
