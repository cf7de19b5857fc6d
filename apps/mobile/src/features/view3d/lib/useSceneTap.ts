import { useCallback } from 'react';

import type { Point } from '@/domain/plan/plan.schema';
import { useHomeRooms } from '@/hooks/useHome';
import { useCommands } from '@/hooks/useSession';

import { openRoom } from './openRoom';
import { pickLamp, pickRoom } from './stage/pick';
import type { Stage } from './stage/stage';
import { showOverview, useViewStore } from './viewStore';

/** A tap on a lamp follows the tap rule, one on a room opens it, and one beside the house leaves. */
export function useSceneTap(stage: Stage): (point: Point) => void {
  const commands = useCommands();
  const { byDrawnId } = useHomeRooms();
  return useCallback(
    (point) => {
      const { layer, replayAt } = useViewStore.getState();
      const [shelves, lens] = [stage.shelves, stage.rig.getLens()];
      const lampId = layer === 'environment' && replayAt === null && pickLamp(shelves, lens, point);
      if (lampId) return commands.tap(lampId);
      const roomId = pickRoom(shelves, lens, point);
      if (roomId === null) showOverview();
      else openRoom(byDrawnId.get(roomId));
    },
    [stage, commands, byDrawnId],
  );
}
