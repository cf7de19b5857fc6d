import { useLayoutEffect } from 'react';

import { useLayout } from '@/theme';

import type { Stage } from '../stage/stage';
import { useMeasure } from '../useMeasure';
import { getFrame, listCovered } from './getFrame';

/** Measures the screen and what floats over it, and keeps the house framed in the rest. */
export function useFraming(stage: Stage, hasRoom: boolean, hasFloorLabels: boolean) {
  const isWide = useLayout().hasSidePanel;
  const [screen, measureScreen] = useMeasure();
  const [header, measureHeader] = useMeasure();
  const [dock, measureDock] = useMeasure();
  const [side, measureSide] = useMeasure();
  const sideWidth = isWide && hasRoom ? (side?.width ?? 0) : 0;

  useLayoutEffect(() => {
    if (!screen || !header) return;
    const overlays = { screen, header, dock, sideWidth, isWide, hasRoom, hasFloorLabels };
    stage.setFrame(getFrame(overlays));
    stage.labels.setCovered(listCovered(overlays));
  }, [stage, screen, header, dock, sideWidth, isWide, hasRoom, hasFloorLabels]);

  return {
    /** Null until the house can be framed. */
    screen: header && screen,
    isWide,
    sideWidth,
    measureScreen,
    measureHeader,
    measureDock,
    measureSide,
  };
}
