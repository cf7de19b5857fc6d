import { useState } from 'react';

import type { Automation } from '@/domain/routines/automation.typings';
import { attempt } from '@/hooks/routines/attempt';
import { useAutomationListing, useSchedule, useSkipKeeper } from '@/hooks/routines/useSchedule';
import { useSession } from '@/hooks/useSession';

/** Switches automations on and off, and shows each switch at once. */
export function useAutomationSwitch() {
  const { platform } = useSession();
  const { skips } = useSchedule();
  const { refetch } = useAutomationListing();
  const keeper = useSkipKeeper();
  const [pending, setPending] = useState<Record<string, boolean | undefined>>({});

  async function switchTo({ id, name }: Automation, enabled: boolean) {
    setPending((others) => ({ ...others, [id]: enabled }));
    await attempt(name, async () => {
      // The end of a skip would switch it on again.
      const open = skips.filter(
        (skip) =>
          skip.automationId === id && (skip.phase === 'pausing' || skip.pause.to > Date.now()),
      );
      for (const skip of open) await keeper.takeBack(skip);
      await platform.enableAutomation(id, enabled);
    });
    await refetch();
    setPending((others) => ({ ...others, [id]: undefined }));
  }

  return { isEnabled: ({ id, enabled }: Automation) => pending[id] ?? enabled, switchTo };
}
