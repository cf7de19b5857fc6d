import { useCallback, useState } from 'react';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { pickUseful } from '@/domain/rooms/usefulness';
import { useAccessories } from '@/hooks/useAccessory';

const PAGE = 24;

/** The most useful of some accessories in `cells` places, one of which may go to "N more". */
export function useUsefulIds(ids: readonly string[], cells: number) {
  const [pages, setPages] = useState(0);
  const room = cells + pages * PAGE;
  const count = ids.length > room ? room - 1 : room;
  const pick = useCallback((accessories: Accessory[]) => pickUseful(accessories, count), [count]);
  return {
    shown: useAccessories(ids, pick),
    restCount: Math.max(0, ids.length - count),
    isExpanded: pages > 0,
    showMore: () => setPages(pages + 1),
    showLess: () => setPages(0),
  };
}
