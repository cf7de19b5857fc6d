import type { Bounds } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';
import { SPACE } from '@/theme';

import type { Frame } from './camera';

/** Of a phone's height. */
export const ROOM_PANEL_SHARE = 0.46;

type Size = Pick<Bounds, 'width' | 'height'>;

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
  /** Several floors show, each with its label at the left. */
  hasFloorLabels: boolean;
}

const FLOOR_LABEL_WIDTH = 110;
/** Kept clear under a lower card too, so that a change of layer seldom moves the house. */
const USUAL_CARD_HEIGHT = 270;

/** The part of the screen that the controls leave to the house. */
export function getFrame(overlays: Overlays): Frame {
  const { screen, header, dock, sideWidth, isWide, hasRoom, hasFloorLabels } = overlays;
  const margin = isWide ? SPACE.xl : SPACE.ms;
  const top = header.height + SPACE.md;
  const open = { ...screen, top, bottom: margin, left: margin, right: margin };
  if (!isWide) {
    const covered = hasRoom ? screen.height * ROOM_PANEL_SHARE : (dock?.height ?? 0);
    // A floor's corner points at its label, so the two can share some of a phone's width.
    const left = hasFloorLabels ? FLOOR_LABEL_WIDTH * 0.7 : margin;
    return { ...open, left, bottom: covered + margin };
  }
  if (hasRoom) return { ...open, right: sideWidth + margin };
  return { ...open, left: (dock?.width ?? margin) + (hasFloorLabels ? FLOOR_LABEL_WIDTH : 0) };
}

/** The top right of what the layer's card takes of a wide screen. */
export function getCardCorner(overlays: Overlays): Point | null {
  const { screen, dock, isWide, hasRoom, hasFloorLabels } = overlays;
  if (!isWide || hasRoom || !dock) return null;
  return {
    x: dock.width + (hasFloorLabels ? FLOOR_LABEL_WIDTH : 0),
    y: screen.height - Math.max(dock.height, USUAL_CARD_HEIGHT),
  };
}

/** The panel that lies over a side of a wide screen. */
export function listCovered({ screen, dock, sideWidth, isWide, hasRoom }: Overlays): Bounds[] {
  if (!isWide) return [];
  if (hasRoom)
    return [{ x: screen.width - sideWidth, y: 0, width: sideWidth, height: screen.height }];
  return dock ? [{ ...dock, x: 0, y: screen.height - dock.height }] : [];
}
