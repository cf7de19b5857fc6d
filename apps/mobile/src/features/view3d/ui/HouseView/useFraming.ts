import { useLayoutEffect } from 'react';

import { useLayout } from '@/theme';
import { useSize } from '@/ui/Size';

import { getCardCorner, getFrame, listCovered } from '../../lib/camera/getFrame';
import type { Stage } from '../../lib/stage/stage';

/** Measures the screen and what floats over it, and keeps the house framed in the rest. */
export function useFraming(stage: Stage, hasRoom: boolean, hasFloorLabels: boolean) {
  const isWide = useLayout().hasSidePanel;
  const [screen, measuringScreen] = useSize();
  const [header, measuringHeader] = useSize();
  const [dock, measuringDock] = useSize();
  const [side, measuringSide] = useSize();
  const sideWidth = isWide && hasRoom ? (side?.width ?? 0) : 0;

  useLayoutEffect(() => {
    if (!screen || !header) return;
    const overlays = { screen, header, dock, sideWidth, isWide, hasRoom, hasFloorLabels };
    stage.setFrame(getFrame(overlays), getCardCorner(overlays));
    stage.labels.setCovered(listCovered(overlays));
  }, [stage, screen, header, dock, sideWidth, isWide, hasRoom, hasFloorLabels]);

  return {
    /** Null until the house can be framed. */
    screen: header && screen,
    isWide,
    sideWidth,
    measuring: {
      screen: measuringScreen,
      header: measuringHeader,
      dock: measuringDock,
      side: measuringSide,
    },
  };
}
