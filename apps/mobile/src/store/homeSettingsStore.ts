import {
  DEFAULT_HOME_SETTINGS,
  homeSettingsSchema,
  type AccessorySettings,
  type RoomSettings,
} from '@/domain/rooms/homeSettings';

import { createStoredStore } from './createStoredStore';

export const useHomeSettingsStore = createStoredStore({
  scope: 'home',
  name: 'settings',
  version: 1,
  schema: homeSettingsSchema,
  defaults: DEFAULT_HOME_SETTINGS,
});

export function saveAccessorySettings(id: string, change: AccessorySettings): Promise<boolean> {
  return useHomeSettingsStore.save(({ accessories }) => ({
    accessories: { ...accessories, [id]: { ...accessories[id], ...change } },
  }));
}

export function saveRoomSettings(key: string, change: RoomSettings): Promise<boolean> {
  return useHomeSettingsStore.save(({ rooms }) => ({
    rooms: { ...rooms, [key]: { ...rooms[key], ...change } },
  }));
}
