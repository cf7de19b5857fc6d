import { useMemo } from 'react';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Home } from '@/domain/home/home.typings';
import type { Floorplan } from '@/domain/plan/plan.schema';
import type { HomeRooms } from '@/domain/rooms/homeRooms';
import { usePlanStore } from '@/store/planStore';

import { DirectoryContext, HomeContext, HomeRoomsContext, type Directory } from './homeModel';
import { useRequiredContext } from './useRequiredContext';
import { useSession } from './useSession';

/** Known before the link is up. Its location is the user's own, if they gave one. */
export function useHome(): Home {
  return useRequiredContext(HomeContext);
}

export function useDirectory(): Directory {
  return useRequiredContext(DirectoryContext);
}

export function useHomeRooms(): HomeRooms {
  return useRequiredContext(HomeRoomsContext);
}

export function usePlan(): Floorplan {
  const { firstPlan } = useSession();
  return usePlanStore(({ plan }) => plan) ?? firstPlan;
}

/** The ids of the accessories that pass a test, for `useAccessories`. Keep the test stable. */
export function useAccessoryIds(test: (accessory: AccessoryInfo) => boolean): string[] {
  const { accessories } = useDirectory();
  return useMemo(() => accessories.filter(test).map(({ id }) => id), [accessories, test]);
}
