import { useLayoutEffect } from 'react';

import { getDaylight, getSunPosition, GLOW_DAYLIGHT } from '@/domain/sun';
import { useHome, usePlan } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useScheme, type Scheme } from '@/theme';

import { useViewStore } from '../viewStore';
import { getLighting } from './lighting';
import type { Stage } from './stage';

/** Lights the stage for now or the replayed moment. Returns the scheme, which is dark at night. */
export function useOutdoors(stage: Stage): Scheme {
  const scheme = useScheme();
  const { location } = useHome();
  const { northDeg } = usePlan();
  const now = useNow();
  const at = useViewStore(({ replayAt }) => replayAt ?? now);
  const daylight = location ? Math.round(getDaylight(at, location) * 50) / 50 : 1;
  const position = location && getSunPosition(at, location);
  // In whole degrees, and still at night, so that an idle screen seldom draws.
  const altitude = position && Math.max(0, Math.round(position.altitude));
  const azimuth = altitude ? Math.round(position.azimuth) : 0;

  useLayoutEffect(() => {
    const sun = altitude === null ? null : { altitude, azimuth };
    stage.setLighting(getLighting({ sun, daylight, northDeg, scheme }));
  }, [stage, altitude, azimuth, daylight, northDeg, scheme]);
  return daylight < GLOW_DAYLIGHT ? 'dark' : scheme;
}
