import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { DEMO_HOME_ID } from '@/domain/platform/demo.typings';
import { SessionContext, type Session } from '@/hooks/session';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useHubsStore } from '@/store/connectionStore';
import { clearPrompts } from '@/store/promptStore';
import { Later } from '@/ui/Later';

import { getDirectoryQuery } from './directoryQuery';
import { HomeModelProvider } from './HomeModelProvider';
import { InsightsLifecycle } from './lifecycle/InsightsLifecycle';
import { LinkLifecycle } from './lifecycle/LinkLifecycle';
import { PlacementLifecycle } from './lifecycle/PlacementLifecycle';
import { RoutinesLifecycle } from './lifecycle/RoutinesLifecycle';
import { SamplerLifecycle } from './lifecycle/SamplerLifecycle';
import { openHome } from './openHome';

interface HomeProviderProps {
  /** Shown until a home is chosen, and when its token has to be entered again. */
  fallback: ReactNode;
  /** Shown inside an open home. */
  children: ReactNode;
}

/** A hub at hand answers within this. The saved plan waits no longer for one that does not. */
const FIRST_ANSWER_MS = 400;

/** Drawing the map once, with its devices, is quicker than drawing it bare and then again. */
function waitForDevices(queryClient: QueryClient, session: Session) {
  return Promise.race([
    queryClient.prefetchQuery(getDirectoryQuery(session)),
    new Promise((resolve) => setTimeout(resolve, FIRST_ANSWER_MS)),
  ]);
}

/** Opens the selected home, and closes it when another is selected. */
export function HomeProvider({ fallback, children }: HomeProviderProps) {
  const services = useServices();
  const queryClient = useQueryClient();
  const selected = useHubsStore((state) => state.selected);
  const language = useLanguage();
  // Only the demo home's names depend on the language.
  const homeLanguage = selected?.homeId === DEMO_HOME_ID ? language : 'en';
  const [opened, setOpened] = useState<{ selected: object; session: Session | null } | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => {
    if (!selected) return;
    let isWanted = true;
    const opening = openHome(services, selected.homeId, homeLanguage);
    opening.then(async (session) => {
      if (isWanted && session) await waitForDevices(queryClient, session);
      if (isWanted) setOpened({ selected, session });
    }, setFailure);
    return () => {
      isWanted = false;
      clearPrompts();
      opening.then((session) => {
        session?.close();
        queryClient.removeQueries({ queryKey: [session?.id] });
      }, setFailure);
    };
  }, [services, queryClient, selected, homeLanguage]);

  // The error boundary offers to try again.
  if (failure) throw failure;
  if (!selected) return fallback;
  if (opened?.selected !== selected) return null;
  if (!opened.session) return fallback;
  return (
    <SessionContext value={opened.session}>
      <HomeModelProvider>
        <LinkLifecycle />
        <Later>
          <PlacementLifecycle />
          <SamplerLifecycle />
          <RoutinesLifecycle />
          <InsightsLifecycle />
        </Later>
        {children}
      </HomeModelProvider>
    </SessionContext>
  );
}
