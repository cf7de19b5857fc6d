import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { layOutRooms } from '@/domain/plan/layOutRooms';
import { storePlan } from '@/hooks/storePlan';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { usePlacingOptions } from '@/hooks/usePlacing';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';

/** "Lay out my rooms". If the platform has not listed its rooms yet, it waits for them. */
export function useAutoLayout(onSaved: () => void) {
  const { t } = useFormat();
  const { homeId } = useSession();
  const { status, floors, rooms, accessories } = useDirectory();
  const getOptions = usePlacingOptions();
  const [isBusy, setIsBusy] = useState(false);

  const layOut = useEffectEvent(async () => {
    const plan = layOutRooms({ homeId, floors, rooms, accessories, ...getOptions() });
    if (plan.rooms.length === 0) {
      const text = t(status === 'failed' ? 'editor.start.noAnswer' : 'editor.start.nothing');
      showToast({ text, isProblem: true });
      return;
    }
    if (!(await storePlan(plan))) return;
    onSaved();
    // Trays alone leave nowhere to move a device to.
    if (rooms.length > 0 && accessories.length > 0) router.replace('/placement');
    else router.dismissTo('/');
  });
  const isDue = isBusy && status !== 'loading';
  useEffect(() => {
    if (isDue) void layOut().finally(() => setIsBusy(false));
  }, [isDue]);

  return { isBusy, start: () => setIsBusy(true) };
}
