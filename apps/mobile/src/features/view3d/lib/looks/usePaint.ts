import { useLayoutEffect } from 'react';

import { useSession } from '@/hooks/useSession';

import type { Storey } from '../mesh/mesh.typings';
import type { Guard } from '../security/guards';
import type { Stage } from '../stage/stage';
import { paintMaterials, paintStorey } from './paintStorey';
import type { Scenery } from './scenery';

/** Keeps the shown storeys painted as the home is. A device's change reaches them with no render. */
export function usePaint(
  stage: Stage,
  storeys: readonly Storey[],
  guards: readonly Guard[],
  scenery: Scenery,
): void {
  const { live } = useSession();
  useLayoutEffect(() => {
    paintMaterials(stage, scenery);
    const stops = storeys.map((storey) => {
      const own = guards.filter(({ level }) => level === storey.floor.level);
      const ids = [
        ...storey.fittings.map(({ accessory }) => accessory.id),
        ...own.flatMap(({ accessoryIds }) => accessoryIds),
      ];
      const paint = () => paintStorey(stage, storey, own, scenery);
      paint();
      return live.subscribe(ids, paint);
    });
    return () => stops.forEach((stop) => stop());
  }, [live, stage, storeys, guards, scenery]);
}
