import type { Language } from '@/copy/i18n';
import { createEmptyPlan } from '@/domain/plan/createEmptyPlan';
import { DEMO_HOME_ID } from '@/domain/platform/demo.typings';
import { readHubToken } from '@/hooks/hubToken';
import { newId } from '@/hooks/newId';
import type { Services } from '@/hooks/services';
import { openSession, type Session } from '@/hooks/session';
import { useHubsStore } from '@/store/connectionStore';
import { useDemoStore } from '@/store/demoStore';
import { loadHomeStores } from '@/store/loadStores';

async function openDemo({ locale }: Services, language: Language): Promise<Session> {
  const { createDemoPlatform } = await import('@/services/platform/demo');
  const demo = createDemoPlatform({
    language,
    timeZone: locale.timeZone,
    faults: useHubsStore.getState().demoFaults,
    storage: {
      read: async () => useDemoStore.getState().routines,
      write: (routines) => void useDemoStore.save({ routines }),
    },
  });
  return openSession({ homeId: DEMO_HOME_ID, platform: demo, demo, firstPlan: demo.drawPlan() });
}

async function openHub({ secrets, createHub }: Services, homeId: string) {
  const hub = useHubsStore.getState().hubs.find((known) => known.homeId === homeId);
  const token = hub && (await readHubToken(secrets, hub));
  if (!hub || !token) return null;
  const firstPlan = createEmptyPlan(homeId, newId, Date.now());
  return openSession({ homeId, platform: createHub({ ...hub, token }), demo: null, firstPlan });
}

/** Resolves as soon as the saved plan can be drawn, not when the link is up. Null with no token. */
export async function openHome(
  services: Services,
  homeId: string,
  language: Language,
): Promise<Session | null> {
  const [session] = await Promise.all([
    homeId === DEMO_HOME_ID ? openDemo(services, language) : openHub(services, homeId),
    loadHomeStores(homeId),
  ]);
  return session;
}
