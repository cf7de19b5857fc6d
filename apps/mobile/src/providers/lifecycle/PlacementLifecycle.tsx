import { useEffect, useRef } from 'react';

import { i18n } from '@/copy/i18n';
import { reconcilePlacements } from '@/domain/plan/reconcilePlacements';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';
import { usePlanStore } from '@/store/planStore';
import { ask } from '@/store/promptStore';

/** Takes really removed accessories off the map, and puts returning ones back. */
export function PlacementLifecycle() {
  const { data: census } = usePlatformQuery(
    ['directory', 'census'],
    ({ platform, homeId }) => platform.takeCensus(homeId),
    { staleTime: Infinity, structuralSharing: false },
  );
  const hasAsked = useRef(false);

  useEffect(() => {
    const saved = usePlanStore.getState().plan;
    if (!census || !saved) return;
    const { plan, noneSurvive } = reconcilePlacements(saved, census, Date.now());
    if (plan !== saved) void usePlanStore.save({ plan });
    if (!noneSurvive || hasAsked.current) return;

    hasAsked.current = true;
    void ask({
      title: i18n.t('shell.otherHub.title'),
      message: i18n.t('shell.otherHub.message'),
      confirmLabel: i18n.t('shell.otherHub.confirm'),
    }).then((answer) => {
      const { plan: current } = usePlanStore.getState();
      if (!answer || !current) return;
      const droppedAt = Date.now();
      const dropped = current.placements.map((placement) => ({ placement, droppedAt }));
      void usePlanStore.save({ plan: { ...current, placements: [], dropped } });
    });
  }, [census]);
  return null;
}
