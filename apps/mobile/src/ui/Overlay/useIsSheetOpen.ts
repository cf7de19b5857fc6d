import { useContext } from 'react';

import { OutletsContext } from './outletsContext';

export function useIsSheetOpen(): boolean {
  return useContext(OutletsContext).ids.length > 0;
}
