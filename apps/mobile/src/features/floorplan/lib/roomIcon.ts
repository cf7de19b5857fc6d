import { guessRoomUse } from '@/domain/plan/roomName';
import { isTray, type HomeRoom } from '@/domain/rooms/homeRooms';

const ICONS = {
  living: 'sofa-outline',
  kitchen: 'stove',
  bed: 'bed-outline',
  bath: 'shower',
  hall: 'coat-rack',
  study: 'desk',
  dining: 'silverware-fork-knife',
  garage: 'car-outline',
  store: 'package-variant-closed',
  outdoor: 'flower-outline',
  other: 'floor-plan',
} as const;

export function getRoomIcon(room: HomeRoom) {
  return isTray(room) ? 'tray-full' : ICONS[guessRoomUse(room.name)];
}
