import { useState } from 'react';

import { hideAccessory, placeAccessory } from '@/domain/editor/placementEdits';
import type { PlacementStep } from '@/domain/editor/placementSteps';
import { placeAll } from '@/domain/plan/placeAll';
import type { Floorplan, Point } from '@/domain/plan/plan.schema';
import { newId } from '@/hooks/newId';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { usePlacingOptions } from '@/hooks/usePlacing';
import { usePlanStore } from '@/store/planStore';

/** Each change is saved at once, and can be taken back while the screen is open. */
export function usePlacementEdits() {
  const plan = usePlan();
  const { accessories } = useDirectory();
  const getOptions = usePlacingOptions();
  const [earlier, setEarlier] = useState<Floorplan[]>([]);

  function save(next: Floorplan) {
    if (next === plan) return;
    setEarlier([...earlier, plan]);
    void usePlanStore.save({ plan: { ...next, updatedAt: Date.now() } });
  }

  return {
    place: (id: string, point: Point, floorLevel: number) =>
      save(placeAccessory(plan, id, { point, floorLevel }, newId)),
    hide: (id: string) => save(hideAccessory(plan, id, newId)),
    /** All that is left in a step, or else in the home. */
    placeRest(step?: PlacementStep) {
      const only = step && new Set(step.accessories.map(({ id }) => id));
      save(placeAll(plan, accessories, { ...getOptions(), only }));
    },
    canUndo: earlier.length > 0,
    undo() {
      void usePlanStore.save({ plan: earlier[earlier.length - 1] ?? plan });
      setEarlier(earlier.slice(0, -1));
    },
  };
}
