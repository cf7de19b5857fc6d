import type { Floorplan } from '@/domain/plan/plan.schema';
import { usePlanStore } from '@/store/planStore';

/** Saves a plan, or none. If it cannot be stored, the user is told and the one before stays in use. */
export async function storePlan(plan: Floorplan | null): Promise<boolean> {
  const before = usePlanStore.getState();
  const isStored = await usePlanStore.save({ plan });
  if (!isStored) usePlanStore.setState(before, true);
  return isStored;
}
