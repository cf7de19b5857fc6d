import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createHouseScene } from '../../../lib/scene/houseScene';
import type { Stage } from '../../../lib/stage/stage';

/** The time since the last frame says nothing after a rest, so a move starts with this. */
const FIRST_STEP_S = 1 / 60;

export function HouseCanvasScene({ stage, onLost }: { stage: Stage; onLost(): void }) {
  const canvas = useThree(({ gl }) => gl.domElement);
  const invalidate = useThree((state) => state.invalidate);
  const frameloop = useThree((state) => state.frameloop);
  const isReduced = useReducedMotion();
  const scene = useMemo(() => createHouseScene(stage), [stage]);
  const wasMoving = useRef(false);

  useEffect(() => scene.dispose, [scene]);

  useEffect(() => {
    // A change of loop is the app coming back, which has to catch up.
    invalidate();
    return stage.watch(() => invalidate());
  }, [stage, invalidate, frameloop]);

  useEffect(() => {
    canvas.addEventListener('webglcontextlost', onLost);
    return () => canvas.removeEventListener('webglcontextlost', onLost);
  }, [canvas, onLost]);

  useFrame(({ camera }, elapsed) => {
    const seconds = wasMoving.current ? elapsed : FIRST_STEP_S;
    const { lens, isMoving } = stage.step(isReduced ? Infinity : seconds);
    scene.sync(camera, lens);
    wasMoving.current = isMoving;
    if (isMoving) invalidate();
  });

  return <primitive object={scene.root} />;
}
