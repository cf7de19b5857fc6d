import { useDeferredValue, useMemo } from 'react';

import type { Automation } from '@/domain/routines/automation.typings';
import type { SkipOnce } from '@/domain/routines/rule.schema';
import type { Scene } from '@/domain/routines/scene.typings';
import {
  buildTimetable,
  isPausing,
  type OwnSkip,
  type Place,
  type Timetable,
} from '@/domain/schedule';
import { useHomeInfoStore } from '@/store/homeStore';
import { useSkipStore } from '@/store/routineStores';

import { useDirectory, useHome } from '../useHome';
import { useNow } from '../useNow';
import { usePlatformQuery } from '../usePlatformQuery';
import { useScenes } from '../useScenes';
import { useSession } from '../useSession';
import { rememberLast } from './rememberLast';
import { createSkipKeeper } from './skipKeeper';

export interface Schedule extends Timetable {
  /** One that is off only for a skip counts as enabled. */
  automations: Automation[];
  /** The same, by id. */
  byId: Map<string, Automation>;
  /** The platform's and the app's. */
  skips: OwnSkip[];
}

interface Listing {
  automations: Automation[];
  skips: SkipOnce[];
}

const getPlace = rememberLast((timeZone: string, location: Place['location']) => ({
  timeZone,
  location,
}));

const getSchedule = rememberLast(
  (
    listing: Listing | undefined,
    scenes: Scene[] | undefined,
    own: OwnSkip[],
    place: Place,
    now: number,
  ): Schedule => {
    const skips = [
      ...own,
      ...(listing?.skips ?? [])
        .filter((held) => !own.some(({ id }) => id === held.id))
        .map((held): OwnSkip => ({ ...held, holder: 'platform', phase: 'waiting' })),
    ];
    const paused = new Set(
      skips.filter((skip) => isPausing(skip, now)).map((skip) => skip.automationId),
    );
    const automations = (listing?.automations ?? []).map((automation) =>
      paused.has(automation.id) ? { ...automation, enabled: true } : automation,
    );
    return {
      ...buildTimetable({ automations, scenes: scenes ?? [], skips }, place, now),
      automations,
      byId: new Map(automations.map((automation) => [automation.id, automation])),
      skips,
    };
  },
);

/** Automations follow the platform's own sun, wherever the user has set the app's. */
export function useSchedulePlace(): Place {
  const { timeZone, location } = useHome();
  return getPlace(timeZone, useHomeInfoStore(({ home }) => home?.location) ?? location);
}

export function useAutomationListing() {
  // The map comes first: a hub is asked about each automation.
  const enabled = useDeferredValue(useDirectory().status === 'ready');
  return usePlatformQuery(
    ['automations'],
    async ({ platform }): Promise<Listing> => {
      const [automations, skips] = await Promise.all([
        platform.listAutomations(),
        platform.listSkips(),
      ]);
      return { automations, skips };
    },
    { staleTime: Infinity, enabled },
  );
}

/** The automations, and what they will do. It is worked out once for every screen and row. */
export function useSchedule(): Schedule {
  const own = useSkipStore(({ skips }) => skips);
  return getSchedule(
    useAutomationListing().data,
    useScenes().data,
    own,
    useSchedulePlace(),
    useNow(),
  );
}

export function useSkipKeeper() {
  const { platform } = useSession();
  const place = useSchedulePlace();
  return useMemo(() => createSkipKeeper(platform, place), [platform, place]);
}
