import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Accessory, AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { findAlertSource } from '@/domain/security/alertSource';
import { getAlert } from '@/domain/security/securityStatus';
import { useAccessories } from '@/hooks/useAccessory';
import { useAccessoryIds } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';
import { useSession } from '@/hooks/useSession';

import { isWatched } from './guards';
import { getMotionStrength, MOTION_FADE_MS, type Signals } from './guardStatus';

const isMotionSensor = (accessory: AccessoryInfo) =>
  accessory.kind === 'motion' && isWatched(accessory);

const listSources = (accessories: Accessory[]) =>
  accessories.flatMap((accessory) => {
    const alert = getAlert(accessory);
    return alert ? findAlertSource(alert, accessories) : [];
  });

/** A sensor also changes to "clear" when its hub restarts, so that alone proves no motion. */
function useSensorsThatSaw(ids: string[]): ReadonlySet<string> {
  const { live } = useSession();
  const [watched, setWatched] = useState<string[]>([]);
  useEffect(() => {
    function note() {
      const seeing = ids.filter((id) => live.get(id)?.state.detected);
      setWatched((known) =>
        seeing.every((id) => known.includes(id)) ? known : [...new Set([...known, ...seeing])],
      );
    }
    note();
    return live.subscribe(ids, note);
  }, [live, ids]);

  const { data: recorded } = usePlatformQuery(
    ['history', 'motion', ids],
    async ({ platform }) => {
      const to = Date.now();
      const entries = await platform.listActivity(ids, { from: to - 2 * MOTION_FADE_MS, to });
      return entries.filter(({ state }) => state.detected).map(({ accessoryId }) => accessoryId);
    },
    { enabled: ids.length > 0 },
  );
  return useMemo(() => new Set([...watched, ...(recorded ?? [])]), [watched, recorded]);
}

export function useSignals(): Signals {
  const now = useNow();
  const motionIds = useAccessoryIds(isMotionSensor);
  const saw = useSensorsThatSaw(motionIds);
  const readMotion = useCallback(
    (sensors: Accessory[]) =>
      Object.fromEntries(
        sensors.map((sensor) => [sensor.id, getMotionStrength(sensor, saw.has(sensor.id), now)]),
      ),
    [saw, now],
  );
  const motion = useAccessories(motionIds, readMotion);
  const sourceIds = useAccessories(useAccessoryIds(isWatched), listSources);
  return useMemo(() => ({ sourceIds, motion }), [sourceIds, motion]);
}
