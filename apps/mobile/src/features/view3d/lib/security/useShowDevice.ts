import { boundsAround, cornersOf } from '@/domain/geometry/bounds';
import { useHomeRooms } from '@/hooks/useHome';
import { openControls } from '@/store/promptStore';

import { openRoom } from '../openRoom';
import { lookAt, showLayer } from '../viewStore';
import type { Guard } from './guards';

const SURROUNDINGS_M = 2.4;

/** Flies to a security device. One that is not on the plan shows its room, or else its controls. */
export function useShowDevice(guards: readonly Guard[]): (accessoryId: string) => void {
  const { byAccessoryId } = useHomeRooms();
  return (deviceId) => {
    const guard = guards.find(({ accessoryIds }) => accessoryIds.includes(deviceId));
    const room = byAccessoryId.get(deviceId);
    showLayer('security');
    if (guard) {
      const corners = cornersOf(boundsAround(guard, SURROUNDINGS_M));
      lookAt({ deviceId, subject: { level: guard.level, corners } });
    } else if (room) {
      openRoom(room);
    } else {
      openControls(deviceId);
    }
  };
}
