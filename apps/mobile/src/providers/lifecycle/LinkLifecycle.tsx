import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { tickMinute } from '@/hooks/minuteClock';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useHubsStore } from '@/store/connectionStore';

/** Keeps what was read from the platform true: on its word, after a lost link, and on waking. */
export function LinkLifecycle() {
  const { id, platform, demo } = useSession();
  const { network } = useServices();
  const queryClient = useQueryClient();
  const demoFaults = useHubsStore((state) => state.demoFaults);

  useEffect(
    () =>
      platform.watch((event) => {
        if ('changed' in event) {
          void queryClient.invalidateQueries({ queryKey: [id, event.changed] });
        } else if (event.link === 'lost') {
          // Stale queries are read again when the link enables them.
          void queryClient.invalidateQueries({ queryKey: [id], refetchType: 'none' });
        }
      }),
    [id, platform, queryClient],
  );

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      tickMinute();
      platform.checkLink();
    });
    const stopWatching = network.watch(() => platform.checkLink());
    return () => {
      foreground.remove();
      stopWatching();
    };
  }, [platform, network]);

  useEffect(() => demo?.setFaults(demoFaults), [demo, demoFaults]);
  return null;
}
