import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { ViewStoreContext } from './viewStore';

/** Tests the part of the ribbon that is in view, and renders again only when the answer changes. */
export function useView(test: (view: { offset: number; width: number }) => boolean): boolean {
  return useStore(useRequiredContext(ViewStoreContext), test);
}
