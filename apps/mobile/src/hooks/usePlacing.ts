import { useMemo } from 'react';

import { ACCESSORY_TYPES, type AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { listUnplaced } from '@/domain/plan/listUnplaced';
import type { PlacingOptions } from '@/domain/plan/placeAll';
import type { TrayNames } from '@/domain/plan/placing/trays';

import { newId } from './newId';
import { useFormat } from './useFormat';
import { useDirectory, usePlan } from './useHome';

/** Accessories that wait for a place on the map. Screens and settings never do. */
export function useUnplaced(): AccessoryInfo[] {
  const plan = usePlan();
  const { accessories } = useDirectory();
  return useMemo(
    () => listUnplaced(plan, accessories).filter(({ traits }) => !traits.auxiliary),
    [plan, accessories],
  );
}

/** Gives what automatic placing needs from outside the domain, at the moment it is called. */
export function usePlacingOptions(): () => PlacingOptions {
  const { t } = useFormat();
  return () => {
    const names = ACCESSORY_TYPES.map((type) => [type, t(`common.type.${type}`)]);
    return { trayNames: Object.fromEntries(names) as TrayNames, newId, now: Date.now() };
  };
}
