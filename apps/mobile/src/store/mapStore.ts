import * as v from 'valibot';
import { create } from 'zustand';

import { ACCESSORY_TYPES, type AccessoryState } from '@/domain/accessory/accessory.typings';
import { ASPECTS } from '@/domain/comfort/comfortBands';

import { createStoredStore } from './createStoredStore';
import { onScopeOpened } from './scopes';

export const MAP_TABS = ['controls', 'environment', 'security', 'ai'] as const;
export type MapTab = (typeof MAP_TABS)[number];

/** How the map was left. */
export const useMapStore = createStoredStore({
  scope: 'home',
  name: 'map',
  version: 1,
  schema: v.object({
    /** Null until the user picks a floor. */
    floorLevel: v.nullable(v.number()),
    /** The chips in force. None means every type. */
    filterTypes: v.array(v.picklist(ACCESSORY_TYPES)),
    /** What rooms are tinted by. */
    aspect: v.picklist(ASPECTS),
  }),
  defaults: { floorLevel: null, filterTypes: [], aspect: 'temp' },
});

export interface HourPreview {
  /** Epoch milliseconds. */
  at: number;
  /** The state expected then, for each light that would differ from now. */
  states: Readonly<Record<string, AccessoryState>>;
}

interface MapFocus {
  /** The tab in front. */
  tab: MapTab;
  /** The room that is zoomed in on, with its details open. */
  roomKey: string | null;
  /** Set while the ribbon is held. No command is sent meanwhile. */
  preview: HourPreview | null;
}

const AT_REST: MapFocus = { tab: 'controls', roomKey: null, preview: null };

/** What the map is showing now. It is not stored. */
export const useMapFocusStore = create<MapFocus>(() => AT_REST);

onScopeOpened('home', async () => useMapFocusStore.setState(AT_REST));
