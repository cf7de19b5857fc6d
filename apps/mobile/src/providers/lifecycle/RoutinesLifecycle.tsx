import { useEffect } from 'react';

import { useAutomationListing, useSkipKeeper } from '@/hooks/routines/useSchedule';
import { watchRuns } from '@/hooks/routines/watchRuns';
import { useDirectory, useHome } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useLink, useSession } from '@/hooks/useSession';
import { useSkipStore } from '@/store/routineStores';

/** Keeps the log of runs up to date, and settles skips: at every start, and as they fall due. */
export function RoutinesLifecycle() {
  const { platform, homeId } = useSession();
  const { timeZone } = useHome();
  // Until the home is read, its time zone and location may not be known.
  const isKnown = useDirectory().status === 'ready';
  const isLive = useLink() === 'live';
  const keeper = useSkipKeeper();
  const listing = useAutomationListing().data;
  const now = useNow();
  const hasSkips = useSkipStore(({ skips }) => skips.length > 0) || !!listing?.skips.length;
  const isListed = isLive && listing !== undefined;

  useEffect(
    () => (isListed ? watchRuns(platform, homeId, timeZone) : undefined),
    [isListed, platform, homeId, timeZone],
  );

  useEffect(() => {
    // Whatever fails here stays due, and is tried again in a minute.
    if (isKnown && isLive && hasSkips) keeper.settle().catch(() => undefined);
  }, [isKnown, isLive, hasSkips, keeper, listing, now]);

  return null;
}
