import { useCallback, useMemo } from 'react';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import type { FloorGeometry } from '@/domain/geometry/geometry.typings';
import { resolveLinks } from '@/domain/plan/resolveLinks';
import { getOpeningClosure } from '@/domain/security/openingStatus';
import { useAccessories } from '@/hooks/useAccessory';
import { useHeldWhileBehind } from '@/hooks/useHeldWhileBehind';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { useMapFocusStore } from '@/store/mapStore';

const STATUSES = {
  open: 'open',
  unknown: 'silent',
  closed: 'secure',
  locked: 'secure',
  unlocked: 'unlocked',
} as const;

type OpeningStatus = (typeof STATUSES)[keyof typeof STATUSES];

/** By opening id. What stands open shows on every tab, and the rest on Security alone. */
export function useOpeningStatuses(floor: FloorGeometry): Record<string, OpeningStatus> {
  const plan = useHeldWhileBehind(usePlan());
  const { accessories } = useDirectory();
  const isSecurity = useMapFocusStore(({ tab }) => tab === 'security');
  // Leaving the other floors out spares working out their walls.
  const everyLink = useMemo(() => {
    const floors = plan.floors.filter(({ level }) => level === floor.level);
    return resolveLinks({ ...plan, floors }, accessories);
  }, [plan, floor.level, accessories]);

  const { links, ids } = useMemo(() => {
    const own = floor.openings.map(({ opening: { id } }) => {
      const { contactId, lockId } = everyLink.get(id) ?? {};
      return { id, linkedIds: [contactId, isSecurity && lockId].flatMap((linked) => linked || []) };
    });
    return { links: own, ids: own.flatMap(({ linkedIds }) => linkedIds) };
  }, [floor, everyLink, isSecurity]);

  const select = useCallback(
    (_: unknown, getAccessory: (id: string) => Accessory | undefined) => {
      const statuses: Record<string, OpeningStatus> = {};
      for (const { id, linkedIds } of links) {
        const closure = getOpeningClosure(linkedIds.map(getAccessory));
        const status = closure && STATUSES[closure];
        if (status && (isSecurity || status === 'open')) statuses[id] = status;
      }
      return statuses;
    },
    [links, isSecurity],
  );
  return useAccessories(ids, select);
}
