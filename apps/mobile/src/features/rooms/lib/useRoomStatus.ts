import { useCallback } from 'react';

import { readRoomClimate, type RoomClimate } from '@/domain/comfort/roomClimate';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { listRoomFacts, type RoomFact } from '@/domain/rooms/roomFacts';
import { isPlace } from '@/domain/rooms/roomOrder';
import type { StatusLine } from '@/hooks/format/describeSecurity';
import type { Select } from '@/hooks/live/watchSelection';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useLink } from '@/hooks/useSession';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';

import { describeRoom } from './describeRoom';

/** A room's readings, and one sentence on how it is doing. */
export function useRoomStatus(room: HomeRoom): { climate: RoomClimate; sentence: StatusLine } {
  const format = useFormat();
  const now = useNow();
  const link = useLink();
  const own = useHomeSettingsStore((state) => state.rooms[room.key]);
  const settings = useHomeSettingsStore((state) => state.accessories);
  const select = useCallback<Select<{ climate: RoomClimate; facts: RoomFact[] }>>(
    (accessories, get) => {
      const climate = isPlace(room) ? readRoomClimate(room, get, own) : {};
      return { climate, facts: listRoomFacts(room, accessories, climate, settings) };
    },
    [room, own, settings],
  );
  const { climate, facts } = useAccessories(room.accessoryIds, select);
  if (link === 'live') return { climate, sentence: describeRoom(room, facts, now, format) };
  const text = format.t(link === 'connecting' ? 'common.loading' : 'common.notConnected');
  return { climate, sentence: { text, tone: 'muted' } };
}
