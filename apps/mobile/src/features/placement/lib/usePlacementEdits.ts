import { useState } from 'react';

import { hideAccessory, placeAccessory } from '@/domain/editor/placementEdits';
import type { PlacementStep } from '@/domain/editor/placementSteps';
import { placeAll } from '@/domain/plan/placeAll';
import type { Floorplan, Point } from '@/domain/plan/plan.schema';
import { newId } from '@/hooks/newId';
import { storePlan } from '@/hooks/storePlan';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { usePlacingOptions } from '@/hooks/usePlacing';

/** Each change is saved at once, and can be taken back while the screen is open. */
export function usePlacementEdits() {
  const plan = usePlan();
  const { accessories } = useDirectory();
  const getOptions = usePlacingOptions();
  const [earlier, setEarlier] = useState<Floorplan[]>([]);

  async function save(next: Floorplan) {
    if (next === plan) return;
    if (await storePlan({ ...next, updatedAt: Date.now() })) setEarlier((list) => [...list, plan]);
  }

  async function undo() {
    const last = earlier[earlier.length - 1];
    if (last && (await storePlan(last))) setEarlier((list) => list.filter((own) => own !== last));
  }

  return {
    place: (id: string, point: Point, floorLevel: number) =>
      void save(placeAccessory(plan, id, { point, floorLevel }, newId)),
    hide: (id: string) => void save(hideAccessory(plan, id, newId)),
    /** All that is left in a step, or else in the home. */
    placeRest(step?: PlacementStep) {
      const only = step && new Set(step.accessories.map(({ id }) => id));
      void save(placeAll(plan, accessories, { ...getOptions(), only }));
    },
    canUndo: earlier.length > 0,
    undo: () => void undo(),
  };
}
