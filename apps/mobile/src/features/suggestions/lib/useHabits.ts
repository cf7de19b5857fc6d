import { useMemo } from 'react';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { findNightLights, HABIT_DAYS, listNights, rankUsage } from '@/domain/suggestions/habits';
import { DAY, MINUTE } from '@/domain/time/durations';
import { useAccessoryIds, useHome } from '@/hooks/useHome';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';

const isControllable = (accessory: AccessoryInfo) =>
  accessory.type !== 'sensor' && isCounted(accessory);

/** The last week's use of the home, from the platform's own record. */
export function useHabits(isWanted = true) {
  const { timeZone } = useHome();
  const ids = useAccessoryIds(isControllable);
  const idsKey = useMemo(() => ids.join(), [ids]);
  return usePlatformQuery(
    ['history', 'habits', idsKey],
    async ({ platform, live }) => {
      const to = Date.now();
      const span = { from: to - HABIT_DAYS * DAY, to };
      // Starts a day early, to know what was already on as the first night began.
      const activity = await platform.listActivity(ids, { from: span.from - DAY, to });
      const lights = live.getAll(ids).filter(({ type }) => type === 'light');
      return {
        nightLights: findNightLights(lights, activity, listNights(span, timeZone)),
        usage: rankUsage(activity.filter(({ at }) => at >= span.from)),
      };
    },
    { enabled: isWanted && ids.length > 0, staleTime: 15 * MINUTE },
  );
}
