import { useState } from 'react';

import type { Automation } from '@/domain/routines/automation.typings';
import type { OwnSkip, PlannedRun } from '@/domain/schedule';
import { askToWrite, attempt } from '@/hooks/routines/attempt';
import { useAutomationListing, useSkipKeeper } from '@/hooks/routines/useSchedule';
import { useSession } from '@/hooks/useSession';

export function useSkipActions({ name }: Automation) {
  const session = useSession();
  const keeper = useSkipKeeper();
  const { refetch } = useAutomationListing();
  const [isBusy, setIsBusy] = useState(false);

  async function perform(work: () => Promise<unknown>) {
    setIsBusy(true);
    if (await attempt(name, work)) await refetch();
    setIsBusy(false);
  }

  return {
    isBusy,
    skip: (run: PlannedRun) =>
      void perform(async () =>
        keeper.skip(run, (await askToWrite(session, 'skip')) ? 'platform' : 'app'),
      ),
    takeBack: (skip: OwnSkip) => void perform(() => keeper.takeBack(skip)),
  };
}
