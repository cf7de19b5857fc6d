import { i18n } from '@/copy/i18n';
import type { Home } from '@/domain/home/home.typings';
import { isPlainPublic, parseHubAddress } from '@/domain/platform/hubAddress';
import { getFailure } from '@/domain/platform/platformError';
import { writeHubToken } from '@/hooks/hubToken';
import { newId } from '@/hooks/newId';
import type { Services } from '@/hooks/services';
import { selectHome, useHubsStore, type KnownHub } from '@/store/connectionStore';
import { ask } from '@/store/promptStore';

export interface SignInForm {
  /** As typed. */
  address: string;
  /** As typed. It may be empty. */
  remote: string;
  /** As pasted. */
  token: string;
  /** Keeps the token in a browser beyond the tab's life. */
  remember: boolean;
}

type AddressProblem = Extract<ReturnType<typeof parseHubAddress>, { problem: unknown }>['problem'];
type LinkProblem = 'unreachable' | 'notAHub' | 'mixedContent';

export interface SignInProblem {
  /** Where to show it. */
  field: 'address' | 'remote' | 'token';
  /** What went wrong. */
  cause: AddressProblem | LinkProblem | 'noToken' | 'denied' | 'notStored';
}

export interface Grant {
  /** The hub that accepted the token. */
  hub: Omit<KnownHub, 'name'>;
  /** To pick from. */
  homes: Home[];
}

function toLinkProblem(error: unknown): LinkProblem {
  const failure = getFailure(error);
  return failure === 'notAHub' || failure === 'mixedContent' ? failure : 'unreachable';
}

/** From away only one address answers, so the other is taken on trust if it was typed in full. */
async function locate({ findHub }: Services, urls: string[]) {
  try {
    return { url: await findHub(urls), problem: null };
  } catch (error) {
    const problem = toLinkProblem(error);
    const isExact = urls.length === 1 && problem !== 'notAHub';
    return { url: isExact ? (urls[0] ?? null) : null, problem };
  }
}

async function mayTravelInClear(urls: (string | null)[]): Promise<boolean> {
  const url = urls.find((candidate) => candidate !== null && isPlainPublic(candidate));
  if (!url) return true;
  const answer = await ask({
    title: i18n.t('onboarding.plain.title'),
    message: i18n.t('onboarding.plain.message', { url }),
    confirmLabel: i18n.t('onboarding.plain.confirm'),
  });
  return answer !== null;
}

/** Finds the hub and tries the token on it. Null if the user backed out. Nothing is stored yet. */
export async function requestAccess(
  services: Services,
  form: SignInForm,
  homeId: string | undefined,
  isWanted: () => boolean,
): Promise<Grant | SignInProblem | null> {
  const typedLocal = parseHubAddress(form.address);
  const typedRemote = form.remote.trim() ? parseHubAddress(form.remote) : null;
  if ('problem' in typedLocal) return { field: 'address', cause: typedLocal.problem };
  if (typedRemote && 'problem' in typedRemote) {
    return { field: 'remote', cause: typedRemote.problem };
  }
  if (!form.token.trim()) return { field: 'token', cause: 'noToken' };

  const [local, remote] = await Promise.all([
    locate(services, typedLocal.urls),
    typedRemote && locate(services, typedRemote.urls),
  ]);
  if (!local.url || (local.problem && remote?.problem !== null)) {
    return { field: 'address', cause: local.problem ?? 'unreachable' };
  }
  if (remote && !remote.url) return { field: 'remote', cause: remote.problem ?? 'unreachable' };

  const address = { localUrl: local.url, remoteUrl: remote?.url ?? null };
  if (!isWanted() || !(await mayTravelInClear([address.localUrl, address.remoteUrl]))) return null;

  const known = useHubsStore.getState().hubs.find((hub) => hub.localUrl === local.url);
  const hub = { ...address, homeId: homeId ?? known?.homeId ?? newId() };
  const platform = services.createHub({ ...hub, token: form.token });
  try {
    if ((await platform.requestPermission()) === 'denied') {
      return { field: 'token', cause: 'denied' };
    }
    return { hub, homes: await platform.listHomes() };
  } catch (error) {
    return { field: 'address', cause: toLinkProblem(error) };
  } finally {
    platform.close();
  }
}

/** Stores the token and opens the home. */
export async function enterHome(
  { secrets }: Services,
  hub: KnownHub,
  { token, remember }: SignInForm,
): Promise<SignInProblem | null> {
  try {
    await writeHubToken(secrets, hub, token.trim(), remember);
  } catch {
    return { field: 'token', cause: 'notStored' };
  }
  void useHubsStore.save(({ hubs }) => ({
    hubs: [...hubs.filter(({ homeId }) => homeId !== hub.homeId), hub],
  }));
  void selectHome(hub.homeId);
  return null;
}
