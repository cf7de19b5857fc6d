import type { AccessoryType } from '@/domain/accessory/accessory.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useMapFocusStore, useMapStore, type MapTab } from '@/store/mapStore';
import { closeControls } from '@/store/promptStore';

export function openRoom(room: HomeRoom): void {
  const floorLevel = room.drawn?.floorLevel;
  if (floorLevel !== undefined && floorLevel !== useMapStore.getState().floorLevel) {
    void useMapStore.save({ floorLevel });
  }
  closeControls();
  useMapFocusStore.setState({ roomKey: room.key });
}

export function closeRoom(): void {
  useMapFocusStore.setState({ roomKey: null });
}

export function showFloor(floorLevel: number): void {
  closeRoom();
  void useMapStore.save({ floorLevel });
}

export function showTab(tab: MapTab): void {
  closeControls();
  useMapFocusStore.setState({ tab, roomKey: null });
}

/** One chip at a time, so that "Turn off all" never takes more than the chip in sight says. */
export function filterBy(type: AccessoryType | null): void {
  void useMapStore.save({ filterTypes: type ? [type] : [] });
}
