import { useMemo } from 'react';

import { pickReading } from '@/domain/comfort/roomClimate';
import type { SeriesKey } from '@/domain/history/history.typings';
import { getSeriesId, getTrend, getValueAt } from '@/domain/history/seriesValues';
import { useHomeRooms } from '@/hooks/useHome';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useSeries } from '@/hooks/useSeries';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { useMapStore } from '@/store/mapStore';

import type { Storey } from '../mesh/mesh.typings';
import { listRoomSeries, readPastClimate, type RoomReadings } from './readings';

/** What the rooms of some storeys are tinted by: now, or at a moment of the last 24 hours. */
export function useReadings(storeys: readonly Storey[], replayAt: number | null) {
  const { byDrawnId } = useHomeRooms();
  const aspect = useMapStore((state) => state.aspect);
  const settings = useHomeSettingsStore((state) => state.rooms);
  const rooms = useMemo(
    () =>
      storeys
        .flatMap(({ geometry }) => geometry.rooms)
        .flatMap(({ room }) => byDrawnId.get(room.id) ?? []),
    [storeys, byDrawnId],
  );
  const keys = useMemo(
    () => rooms.flatMap((room) => listRoomSeries(room, aspect, settings[room.key])),
    [rooms, aspect, settings],
  );
  const climates = useRoomClimates(rooms);
  const { series, span, isLoading } = useSeries(keys, '24h');

  const readings = useMemo((): RoomReadings => {
    const byId = new Map(series.map((each) => [getSeriesId(each), each.points]));
    const getPoints = (key: SeriesKey) => byId.get(getSeriesId(key)) ?? [];
    const at = replayAt ?? span.to;
    const entries = rooms.map((room) => {
      const climate =
        replayAt === null
          ? climates[room.key]
          : readPastClimate(room, (key) => getValueAt(getPoints(key), at), settings[room.key]);
      const reading = pickReading(climate ?? {}, aspect);
      const trend = reading && getTrend(getPoints(reading), reading.metric, at);
      return [room.drawn?.id, reading && { ...reading, trend }];
    });
    return Object.fromEntries(entries);
  }, [rooms, climates, series, span, aspect, settings, replayAt]);
  return { readings, isAwaited: isLoading && replayAt !== null };
}
