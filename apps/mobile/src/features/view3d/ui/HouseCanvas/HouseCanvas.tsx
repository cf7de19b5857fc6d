import { Canvas } from '@react-three/fiber';
import { memo, useCallback, useState } from 'react';

import '../../lib/scene/finalization';
import type { Stage } from '../../lib/stage/stage';
import { useAppActive } from '../../lib/useAppActive';
import { HouseCanvasScene } from './-Scene';

const GL = { alpha: false, antialias: true, powerPreference: 'default' } as const;

/** Draws only when the stage asks. A lost context gives way to a new canvas, on the same stage. */
export const HouseCanvas = memo(function HouseCanvas({ stage }: { stage: Stage }) {
  const [losses, setLosses] = useState(0);
  const countLoss = useCallback(() => setLosses((count) => count + 1), []);
  const isActive = useAppActive();
  return (
    <Canvas
      key={losses}
      flat
      gl={GL}
      shadows="percentage"
      frameloop={isActive ? 'demand' : 'never'}
    >
      <HouseCanvasScene stage={stage} onLost={countLoss} />
    </Canvas>
  );
});
