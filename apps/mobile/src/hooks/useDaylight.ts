import { getDaylight } from '@/domain/sun';
import { useMapFocusStore } from '@/store/mapStore';

import { useHome } from './useHome';
import { useNow } from './useNow';

/** 0–1, now or at the previewed hour. With no location there is no telling, and it stays day. */
export function useDaylight(): number {
  const { location } = useHome();
  const now = useNow();
  return useMapFocusStore(({ preview }) =>
    location ? Math.round(getDaylight(preview?.at ?? now, location) * 50) / 50 : 1,
  );
}
