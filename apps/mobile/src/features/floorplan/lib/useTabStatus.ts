import { useCallback, useMemo } from 'react';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { ASPECT_LEVELS } from '@/domain/comfort/comfortBands';
import { pickReading } from '@/domain/comfort/roomClimate';
import { fromCelsius } from '@/domain/comfort/temperatureUnit';
import { describeSecurity, type StatusLine } from '@/hooks/format/describeSecurity';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useAccessoryIds, useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useSecurityStatus } from '@/hooks/useSecurity';
import { useLink } from '@/hooks/useSession';
import { useMapStore } from '@/store/mapStore';

import { countSwitches } from './countSwitches';
import { useFilterTypes } from './useFilterTypes';

const SWITCHED = ['light', 'outlet', 'other'];

/** What stands in for every summary until the home's states are known. Null once they are. */
export function useUnknownStatus(): StatusLine | null {
  const { t } = useFormat();
  const link = useLink();
  const { status } = useDirectory();
  if (link === 'live' && status === 'ready') return null;
  const isWaiting = link === 'connecting' || (link === 'live' && status === 'loading');
  return { text: t(isWaiting ? 'map.waiting' : 'map.offline'), tone: 'muted' };
}

/** Of the whole home, within the filter where that holds anything with a switch. */
export function useControlsStatus(): StatusLine {
  const { t } = useFormat();
  const { types } = useFilterTypes();
  const counts = useCallback(
    (accessory: AccessoryInfo) => {
      const switched = types.filter((type) => SWITCHED.includes(type));
      const isInFilter = switched.length === 0 || switched.includes(accessory.type);
      return isInFilter && SWITCHED.includes(accessory.type) && isCounted(accessory);
    },
    [types],
  );
  const { on, unknown } = useAccessories(useAccessoryIds(counts), countSwitches);
  const quiet = unknown > 0 ? t('map.unknown', { count: unknown }) : t('map.noneOn');
  const text = on > 0 ? t('map.on', { count: on }) : quiet;
  return useUnknownStatus() ?? { text, tone: 'muted' };
}

/** The spread over the rooms indoors, or their worst air. */
export function useEnvironmentStatus(): StatusLine {
  const { t, number, unit } = useFormat();
  const aspect = useMapStore((state) => state.aspect);
  const { rooms } = useHomeRooms();
  const indoors = useMemo(() => rooms.filter(({ drawn }) => drawn?.kind !== 'outdoor'), [rooms]);
  const readings = Object.values(useRoomClimates(indoors)).flatMap(
    (climate) => pickReading(climate, aspect) ?? [],
  );
  const unknown = useUnknownStatus();
  if (unknown) return unknown;
  if (readings.length === 0) return { text: t('common.noData'), tone: 'muted' };

  if (aspect === 'air') {
    const found = ASPECT_LEVELS.air.filter((own) => readings.some(({ level }) => level === own));
    const worst = found.at(-1) ?? 'good';
    return { text: t(`comfort.level.${worst}`), tone: worst === 'poor' ? 'warning' : 'muted' };
  }
  const values = readings.map(({ value }) =>
    aspect === 'temp' ? fromCelsius(value, unit) : value,
  );
  const ends = new Set([number(Math.min(...values)), number(Math.max(...values))]);
  return { text: [...ends].join('–') + (aspect === 'temp' ? '°' : '%'), tone: 'muted' };
}

export function useSecurityLine(): StatusLine {
  const line = describeSecurity(useSecurityStatus(), useFormat());
  return useUnknownStatus() ?? line;
}
