import { memo, useMemo } from 'react';
import { useStore } from 'zustand';

import { METRICS } from '@/domain/comfort/comfortBands';
import { rankSensors } from '@/domain/comfort/roomClimate';
import { isPlace } from '@/domain/rooms/roomOrder';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { usePalette } from '@/theme';
import { Card } from '@/ui/Card';

import type { OpenRoomStore } from '../../lib/openRoomStore';
import type { CardModel } from '../../lib/overviewLines';
import { TileGrid } from '../TileGrid';
import { RoomCardSummary } from './-Summary';
import { styles } from './RoomCard.styles';

interface RoomCardProps extends CardModel {
  /** Says whether its details are open. */
  openRoom: OpenRoomStore;
  /** A tap on its summary. */
  onOpen(roomKey: string): void;
}

const USUAL_CELLS = 6;
const PICKED_CELLS = 8;

/** Holds no live state itself, so a change redraws only its own tile and the summary. */
export const RoomCard = memo(function RoomCard(props: RoomCardProps) {
  const { room, pickedIds, openRoom, onOpen } = props;
  const isOpen = useStore(openRoom, (key) => key === room.key);
  const palette = usePalette();
  const settings = useHomeSettingsStore((state) => state.accessories);
  const own = useHomeSettingsStore((state) => state.rooms[room.key]);
  const ids = useMemo(() => {
    if (pickedIds) return pickedIds;
    // The sensors that speak for the room show as its readings instead.
    const speakers = isPlace(room) ? METRICS.map((each) => rankSensors(room, each, own)[0]) : [];
    return room.accessories
      .filter(
        ({ id, type }) => !settings[id]?.hidden && !(type === 'sensor' && speakers.includes(id)),
      )
      .map(({ id }) => id);
  }, [room, pickedIds, settings, own]);

  return (
    <Card
      testID={`room-card-${room.key}`}
      role="group"
      aria-label={room.name}
      style={[styles.card, isOpen && { borderColor: palette.accent }]}
    >
      <RoomCardSummary room={room} onOpen={onOpen} />
      <TileGrid ids={ids} cells={pickedIds ? PICKED_CELLS : USUAL_CELLS} />
    </Card>
  );
});
