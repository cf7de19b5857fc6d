import { createContext } from 'react';
import { createStore } from 'zustand';

/** The part of the ribbon that is in its window, in points. It changes on every frame of a scroll. */
export const createViewStore = () => createStore(() => ({ offset: 0, width: 0 }));

export const ViewStoreContext = createContext<ReturnType<typeof createViewStore> | null>(null);
