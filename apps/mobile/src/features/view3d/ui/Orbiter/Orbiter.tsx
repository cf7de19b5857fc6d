import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { Point } from '@/domain/plan/plan.schema';
import { useFormat } from '@/hooks/useFormat';
import { DRAG_SLOP, DragSurface, useDragGuard } from '@/ui/DragSurface';
import { useWheel } from '@/ui/Viewport';

import { createCameraGestures } from '../../lib/camera/gestures';
import { useCameraKeys } from '../../lib/camera/useCameraKeys';
import { LabelHostContext } from '../../lib/labels/labelHost';
import type { Stage } from '../../lib/stage/stage';
import { useSceneTap } from '../../lib/useSceneTap';
import { HouseCanvas } from '../HouseCanvas';
import { styles } from './Orbiter.styles';

/** The canvas under its labels, with every way to move the camera. */
export function Orbiter({ stage, children }: { stage: Stage; children: ReactNode }) {
  const { t } = useFormat();
  const surface = useRef<View>(null);
  const hasInertia = !useReducedMotion();
  const onTap = useSceneTap(stage);
  const { guard, isMoving } = useDragGuard();
  const moves = useMemo(
    () => Gesture.Simultaneous(guard, ...createCameraGestures(stage, hasInertia, DRAG_SLOP)),
    [guard, stage, hasInertia],
  );
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(DRAG_SLOP)
        .onEnd(({ x, y }, hasTapped) => hasTapped && !isMoving() && onTap({ x, y })),
    [isMoving, onTap],
  );
  const host = useMemo(() => ({ board: stage.labels, isMoving }), [stage, isMoving]);
  const zoom = useCallback(
    (about: Point, factor: number) => stage.steer((rig) => rig.zoom(factor, about)),
    [stage],
  );
  useWheel(surface, zoom);
  useCameraKeys(stage);

  return (
    <DragSurface gesture={moves} ref={surface} style={styles.surface}>
      <View aria-hidden style={styles.canvas}>
        <HouseCanvas stage={stage} />
      </View>
      <GestureDetector gesture={tap}>
        <View testID="view3d-scene" collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View role="group" aria-label={t('view3d.scene')} style={styles.labels}>
        <LabelHostContext value={host}>{children}</LabelHostContext>
      </View>
    </DragSurface>
  );
}
