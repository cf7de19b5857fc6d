import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { ViewStoreContext } from './viewStore';

/** Tests the part of the ribbon that is in view, and renders again only when the answer changes. */
export function useView(test: (view: { offset: number; width: number }) => boolean): boolean {
  return useStore(useRequiredContext(ViewStoreContext), test);
}

/** Whether to draw what lies between two points: at once in the window, and a moment later outside it. */
export function useIsDue(left: number, right: number): boolean {
  const { offset, width } = useRequiredContext(ViewStoreContext).getState();
  return useDeferredValue(true, right > offset && left < offset + width);
}
