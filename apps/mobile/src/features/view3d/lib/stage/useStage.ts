import { useLayoutEffect, useMemo } from 'react';

import { useDirectory, usePlan } from '@/hooks/useHome';

import { useViewStore } from '../viewStore';
import { createStage } from './createStage';
import type { Arrangement } from './shelves';
import type { Stage } from './stage';

/** The house on its stage. It is built again only when the plan or the list of devices changes. */
export function useStage(arrangement: Arrangement, level: number): Stage {
  const plan = usePlan();
  const { byId } = useDirectory();
  const subject = useViewStore((state) => state.subject);
  const stage = useMemo(() => createStage(plan, byId), [plan, byId]);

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
