import type { HomeRoom } from '@/domain/rooms/homeRooms';

import { lookAt } from './viewStore';

/** Opens its details, and flies there if it is drawn. */
export function openRoom(room: HomeRoom | undefined): void {
  if (!room) return;
  const { key, drawn } = room;
  lookAt({ roomKey: key, subject: drawn && { level: drawn.floorLevel, corners: drawn.polygon } });
}
