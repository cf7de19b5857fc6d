import { useEffect } from 'react';

import type { Point } from '@/domain/plan/plan.schema';

import type { Stage } from '../stage/stage';
import { TOP_VIEW } from './chooseView';
import type { useCameraKeys as useNativeKeys } from './useCameraKeys';

const STEP = 36;
const ZOOM_STEP = 1.25;
const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -STEP, y: 0 },
  ArrowRight: { x: STEP, y: 0 },
  ArrowUp: { x: 0, y: -STEP },
  ArrowDown: { x: 0, y: STEP },
};
/** These have their own use for the keys. */
const KEEPS_KEYS = 'input, textarea, [aria-modal], [role="complementary"]';

function handleKey(stage: Stage, { key, shiftKey }: KeyboardEvent): boolean {
  const drag = ARROWS[key];
  if (drag) stage.steer((rig) => (shiftKey ? rig.pan(drag) : rig.orbit(drag)));
  else if (key === '+' || key === '=') stage.steer((rig) => rig.zoom(ZOOM_STEP));
  else if (key === '-') stage.steer((rig) => rig.zoom(1 / ZOOM_STEP));
  else if (key === '0' || key === 'Home') stage.lookFrom(null);
  else if (key.toLowerCase() === 't') stage.lookFrom(TOP_VIEW);
  else return false;
  return true;
}

export const useCameraKeys: typeof useNativeKeys = (stage) => {
  useEffect(() => {
    function listen(event: KeyboardEvent) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.target instanceof Element && event.target.closest(KEEPS_KEYS)) return;
      if (handleKey(stage, event)) event.preventDefault();
    }
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [stage]);
};
