import { useMemo, useState } from 'react';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { listPlacementSteps } from '@/domain/editor/placementSteps';
import { getMainLevel } from '@/domain/plan/placing/trays';
import type { Point } from '@/domain/plan/plan.schema';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { useUnplaced } from '@/hooks/usePlacing';

import { usePlacementEdits } from './usePlacementEdits';

export type DeviceStatus = 'waiting' | 'skipped' | 'placed' | 'hidden';

export type PlacementFlow = ReturnType<typeof usePlacementFlow>;

/** Guided placement: which room is in hand, what is left in it, and which device is chosen. */
export function usePlacementFlow() {
  const plan = usePlan();
  const { accessories } = useDirectory();
  const unplaced = useUnplaced();
  const edits = usePlacementEdits();
  const steps = useMemo(
    () => listPlacementSteps(plan.rooms, accessories),
    [plan.rooms, accessories],
  );
  const unplacedIds = useMemo(() => new Set(unplaced.map(({ id }) => id)), [unplaced]);
  const spots = useMemo(
    () => new Map(plan.placements.map((spot) => [spot.accessoryId, spot])),
    [plan.placements],
  );

  const [position, setPosition] = useState(() =>
    Math.max(
      0,
      steps.findIndex((step) => step.accessories.some(({ id }) => unplacedIds.has(id))),
    ),
  );
  const [skipped, setSkipped] = useState<ReadonlySet<string>>(new Set());
  const [chosen, setChosen] = useState<AccessoryInfo | null>(null);
  const [pickedLevel, setPickedLevel] = useState<number | null>(null);

  const index = Math.min(position, steps.length - 1);
  const step = steps[index]!;
  const level = pickedLevel ?? step.room?.floorLevel ?? getMainLevel(plan);

  function getStatus({ id }: AccessoryInfo): DeviceStatus {
    if (unplacedIds.has(id)) return skipped.has(id) ? 'skipped' : 'waiting';
    return spots.get(id)?.hidden === false ? 'placed' : 'hidden';
  }

  function goTo(next: number) {
    setPosition(next);
    setChosen(null);
    setPickedLevel(null);
  }

  const counted = step.accessories.filter(({ traits }) => !traits.auxiliary);
  const isLeft = ({ id }: AccessoryInfo) => unplacedIds.has(id);
  const rank = (item: AccessoryInfo) => (isLeft(item) ? Number(skipped.has(item.id)) : 2);

  return {
    ...edits,
    step,
    index,
    stepCount: steps.length,
    goTo,
    level,
    setLevel: setPickedLevel,
    /** Those that wait come first. */
    listed: [...step.accessories].sort((p, q) => rank(p) - rank(q)),
    total: counted.length,
    left: counted.filter(isLeft).length,
    /** No device of the whole home waits for a place. */
    isComplete: unplaced.every(({ traits }) => traits.auxiliary),
    getStatus,
    chosen,
    choose: (item: AccessoryInfo) => setChosen(item.id === chosen?.id ? null : item),
    skip(id: string) {
      setSkipped(new Set(skipped).add(id));
      setChosen(null);
    },
    hide(id: string) {
      edits.hide(id);
      setChosen(null);
    },
    place(id: string, point: Point) {
      edits.place(id, point, level);
      setChosen(null);
    },
  };
}
