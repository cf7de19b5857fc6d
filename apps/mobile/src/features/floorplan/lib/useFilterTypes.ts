import { useMemo } from 'react';

import { ACCESSORY_TYPES, type AccessoryType } from '@/domain/accessory/accessory.typings';
import { useDirectory } from '@/hooks/useHome';
import { useMapStore } from '@/store/mapStore';

const CHIP_ORDER: readonly AccessoryType[] = [
  ...new Set<AccessoryType>(['light', 'outlet', 'other', ...ACCESSORY_TYPES]),
];

/** The types that the home has, and the chips in force among them. */
export function useFilterTypes(): { offered: AccessoryType[]; types: AccessoryType[] } {
  const { accessories } = useDirectory();
  const chosen = useMapStore((state) => state.filterTypes);
  return useMemo(() => {
    const present = new Set(accessories.map(({ type }) => type));
    const offered = CHIP_ORDER.filter((type) => present.has(type));
    return { offered, types: chosen.filter((type) => present.has(type)) };
  }, [accessories, chosen]);
}
