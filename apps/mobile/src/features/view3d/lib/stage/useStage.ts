import { useLayoutEffect, useMemo } from 'react';

import { useDirectory, usePlan } from '@/hooks/useHome';

import { buildHouse } from '../mesh/buildHouse';
import { useViewStore } from '../viewStore';
import type { Arrangement } from './shelves';
import { Stage } from './stage';

/** The house on its stage. It is built again only when the plan or the list of devices changes. */
export function useStage(arrangement: Arrangement, level: number): Stage {
  const plan = usePlan();
  const { byId } = useDirectory();
  const subject = useViewStore((state) => state.subject);
  const stage = useMemo(() => new Stage(buildHouse(plan, byId)), [plan, byId]);

  useLayoutEffect(() => {
    stage.arrange(arrangement, level);
    stage.show(subject);
  }, [stage, arrangement, level, subject]);

  useLayoutEffect(() => {
    const { leftPose, subject: wanted } = useViewStore.getState();
    if (leftPose && !wanted) stage.restore(leftPose);
    return () => useViewStore.setState({ leftPose: stage.getFreePose() });
  }, [stage]);
  return stage;
}
