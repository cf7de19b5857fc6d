import { useState } from 'react';

import { padBounds } from '@/domain/geometry/bounds';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import type { Bounds } from '@/domain/geometry/geometry.typings';
import type { Floorplan } from '@/domain/plan/plan.schema';

const BLANK_GRID = { x: 0, y: 0, width: 12, height: 10 };
const MARGIN_M = 1.25;

function findFocus(plan: Floorplan, level: number): Bounds {
  const drawn = [level, level - 1, level + 1]
    .map((near) => deriveFloor(plan, near))
    .find(({ rooms }) => rooms.length > 0);
  return drawn ? padBounds(drawn.bounds, MARGIN_M) : { ...BLANK_GRID };
}

/** What the view frames. It follows a change of floor or an import, but never an edit. */
export function useFocus(plan: Floorplan, level: number): Bounds {
  const key = `${plan.id} ${level}`;
  const [framed, setFramed] = useState(() => ({ key, focus: findFocus(plan, level) }));
  if (framed.key !== key) setFramed({ key, focus: findFocus(plan, level) });
  return framed.focus;
}
