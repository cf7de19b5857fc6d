import { useCallback, useMemo } from 'react';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { listTurnOffActions } from '@/domain/accessory/turnOffAll';
import { useAccessories } from '@/hooks/useAccessory';
import { useBulkContext } from '@/hooks/useBulkContext';
import type { FloorInView } from '@/hooks/useFloorInView';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';

import { useFilterTypes } from './useFilterTypes';

/** Acts on the floor in view, whether a device is on its map or only in one of its rooms. */
export function useTurnOffAll({ geometry, placements }: FloorInView) {
  const { t } = useFormat();
  const { live, commands } = useSession();
  const { accessories } = useDirectory();
  const { byAccessoryId } = useHomeRooms();
  const { types } = useFilterTypes();
  const context = useBulkContext();

  const ids = useMemo(() => {
    const placed = new Set(placements.map(({ accessoryId }) => accessoryId));
    const isHere = (id: string) =>
      placed.has(id) || byAccessoryId.get(id)?.floorLevel === geometry.level;
    return accessories
      .filter(({ id, type }) => type !== 'sensor' && isHere(id))
      .map(({ id }) => id);
  }, [accessories, byAccessoryId, placements, geometry.level]);

  const listActions = useCallback(
    (here: Accessory[]) => listTurnOffActions(here, { ...context, types }),
    [context, types],
  );
  const countActions = useCallback((here: Accessory[]) => listActions(here).length, [listActions]);

  return {
    count: useAccessories(ids, countActions),
    turnOff: () =>
      void commands.sendAll(listActions(live.getAll(ids)), {
        source: 'filterOff',
        describe: (count) => t('commands.turnedOff', { count }),
      }),
  };
}
