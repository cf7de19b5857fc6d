import { useEffect, useMemo } from 'react';

import type { AccessoryInfo, AccessoryState } from '@/domain/accessory/accessory.typings';
import type { TimeSpan } from '@/domain/history/history.typings';
import { groupBy } from '@/domain/plan/groupBy';
import { expectState, recallState } from '@/domain/schedule';
import { useSchedule } from '@/hooks/routines/useSchedule';
import { useAccessoryIds } from '@/hooks/useHome';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';
import { useSession } from '@/hooks/useSession';
import { useMapFocusStore } from '@/store/mapStore';

const isLight = ({ type }: AccessoryInfo) => type === 'light';

/** Has the map show another hour: as the automations will leave it, or as it was recorded. */
export function useHourPreview(at: number | null, span: TimeSpan, now: number): void {
  const { live } = useSession();
  const { changes } = useSchedule();
  const lightIds = useAccessoryIds(isLight);
  const isPast = at !== null && at < now;
  const { data: entries } = usePlatformQuery(
    ['history', 'lights', span.from],
    ({ platform }) => platform.listActivity(lightIds, { from: span.from, to: Date.now() + 1 }),
    { enabled: isPast, staleTime: 0 },
  );
  const activity = useMemo(
    () => groupBy(entries ?? [], ({ accessoryId }) => accessoryId),
    [entries],
  );

  useEffect(() => {
    if (at === null) return useMapFocusStore.setState({ preview: null });
    const shown = useMapFocusStore.getState().preview?.states;
    const states: Record<string, AccessoryState> = {};
    for (const id of lightIds) {
      const light = live.get(id);
      if (!light?.reachable) continue;
      const state = isPast
        ? recallState(light, activity.get(id) ?? [], at)
        : expectState(light, changes.get(id) ?? [], at);
      if (state === light.state) continue;
      // The same object while nothing differs, so that its marker is not drawn again.
      const previous = shown?.[id];
      states[id] =
        previous && JSON.stringify(previous) === JSON.stringify(state) ? previous : state;
    }
    useMapFocusStore.setState({ preview: { at, states } });
  }, [at, isPast, activity, changes, lightIds, live]);

  useEffect(() => () => useMapFocusStore.setState({ preview: null }), []);
}
