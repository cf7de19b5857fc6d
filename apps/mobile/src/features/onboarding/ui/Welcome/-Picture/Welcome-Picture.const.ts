import { createEmptyPlan } from '@/domain/plan/createEmptyPlan';
import type { Floorplan, Furniture, Opening, Room } from '@/domain/plan/plan.schema';

type Corners = [number, number, number, number];

export const PICTURE_BOX = { x: -0.3, y: -0.3, width: 8.6, height: 6.6 };

const room = (id: string, [left, top, right, bottom]: Corners): Room => ({
  id,
  name: id,
  platformRoomId: null,
  kind: 'indoor',
  floorLevel: 0,
  heightM: 2.7,
  polygon: [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ],
});

const opening = (kind: Opening['kind'], ends: Corners): Opening => ({
  id: ends.join(),
  kind,
  floorLevel: 0,
  a: { x: ends[0], y: ends[1] },
  b: { x: ends[2], y: ends[3] },
  flipped: false,
  links: null,
});

const piece = (kind: Furniture['kind'], [x, y, width, depth]: Corners, rotationDeg = 0) => {
  return { id: `${x},${y}`, kind, floorLevel: 0, x, y, width, depth, rotationDeg };
};

export const PICTURE_PLAN: Floorplan = {
  ...createEmptyPlan('', () => '', 0),
  rooms: [
    room('lit', [0, 0, 4.6, 6]),
    room('bed', [4.6, 0, 8, 3.6]),
    room('bath', [4.6, 3.6, 8, 6]),
  ],
  openings: [
    opening('window', [1.2, 0, 3.4, 0]),
    opening('window', [0, 3.8, 0, 5.2]),
    opening('window', [8, 2.2, 8, 3.2]),
    opening('door', [4.6, 3.3, 4.6, 2.5]),
    opening('door', [4.6, 4.7, 4.6, 3.9]),
    opening('door', [4.1, 6, 3.2, 6]),
  ],
  furniture: [
    piece('sofa', [0.6, 1.8, 2.2, 0.9], 270),
    piece('table', [1.9, 1.8, 1.1, 0.6], 90),
    piece('table', [1.7, 4.6, 1.5, 0.8]),
    piece('bed', [6.6, 1.1, 1.6, 2]),
    piece('bath', [7.5, 4.8, 1.7, 0.75], 90),
  ],
};

export const LIT_LAMP = { x: 3, y: 2.9 };
export const DARK_LAMP = { x: 6.6, y: 2.85 };
