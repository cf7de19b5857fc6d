import { createContext } from 'react';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Home, PlatformRooms } from '@/domain/home/home.typings';
import type { HomeRooms } from '@/domain/rooms/homeRooms';

import type { Format } from './format/createFormat';

/** What the platform has, without any state: it changes only when the home itself does. */
export interface Directory extends PlatformRooms {
  /** Until it is `ready`, the lists are empty. */
  status: 'loading' | 'ready' | 'failed';
  /** How many accessories a home has that `failed` for having too many. */
  refusedCount?: number;
  /** Every accessory on offer. */
  accessories: AccessoryInfo[];
  /** The same, by id. */
  byId: Map<string, AccessoryInfo>;
}

export const HomeContext = createContext<Home | null>(null);
export const DirectoryContext = createContext<Directory | null>(null);
export const HomeRoomsContext = createContext<HomeRooms | null>(null);
export const FormatContext = createContext<Format | null>(null);
