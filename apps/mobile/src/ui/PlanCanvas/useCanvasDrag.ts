import { useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/plan/plan.schema';

import { DRAG_SLOP } from '../DragSurface';
import type { CanvasDrag, PlanCanvasProps } from './PlanCanvas.typings';
import { getReach } from './reach';

type Inputs = Pick<PlanCanvasProps, 'viewport' | 'onDragStart'>;

function createDragger(first: Inputs) {
  let inputs = first;
  let drag: CanvasDrag | null = null;

  // Functions written into the gesture's chain would become worklets, with copies of these two.
  const handlers = {
    begin(at: Point) {
      const view = inputs.viewport.current;
      drag = view && inputs.onDragStart({ point: view.toPlan(at), reach: getReach(view) });
      view?.lockPan(drag !== null);
    },
    update(at: Point) {
      const view = inputs.viewport.current;
      if (view) drag?.move(view.toPlan(at));
    },
    finish(at: Point, hasEnded: boolean) {
      const view = inputs.viewport.current;
      drag?.end(hasEnded && view ? view.toPlan(at) : null);
      drag = null;
      view?.lockPan(false);
    },
  };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_SLOP)
    .maxPointers(1)
    .onBegin(handlers.begin)
    .onUpdate(handlers.update)
    .onFinalize(handlers.finish);
  return { gesture, setInputs: (next: Inputs) => void (inputs = next) };
}

/** One finger's drag, in metres. The gesture is made once, so that a render never interrupts it. */
export function useCanvasDrag(inputs: Inputs) {
  const [{ gesture, setInputs }] = useState(() => createDragger(inputs));
  useLayoutEffect(() => setInputs(inputs));
  return gesture;
}
