import { createStore } from 'zustand';

export type OpenRoomStore = ReturnType<typeof createOpenRoomStore>;

/** The key of the room whose details are open. Apart from the list, so that a tap redraws one card. */
export const createOpenRoomStore = () => createStore<string | null>(() => null);
