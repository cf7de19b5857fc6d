import type { Accessory } from '@/domain/accessory/accessory.typings';
import type { PlatformTopic } from '@/domain/platform/platform.typings';
import { PlatformError } from '@/domain/platform/platformError';

import type { Session } from '../link/link.typings';
import { BULK_TIMEOUT_MS, withTimeout } from '../link/timeouts';
import { isMappedDomain } from '../mappers';
import { isSame } from '../wireValues';
import { buildDirectory, type Directory } from './directory';
import { createEntityStates, getDomain, type EntityChange } from './entityStates';
import { createFloodGate } from './floodGate';
import { listsTheSame } from './homeLists';
import {
  fetchRegistries,
  fetchRememberedAttributes,
  REGISTRIES,
  REGISTRY_NAMES,
  type Registries,
  type RegistryName,
} from './registries';

/** Registry events come in bursts, and each refetch is a whole list. */
const REFRESH_DELAY_MS = 300;

export interface MirrorListeners {
  onAccessory(accessory: Accessory): void;
  onTopic(topic: PlatformTopic): void;
}

export type HubMirror = ReturnType<typeof createHubMirror>;

/** The app's copy of the hub's states and registries, and the accessories that follow from it. */
export function createHubMirror({ onAccessory, onTopic }: MirrorListeners) {
  const states = createEntityStates();
  const outdated = new Set<RegistryName>();
  let remembered = new Map<string, Record<string, unknown>>();
  let directory: Directory | undefined;
  /** Set only while caught up. Until then changes are stored, and reported together. */
  let session: Session | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let refreshing = Promise.resolve();
  let takeHeldChanges = () => {};

  function rebuild(registries: Registries) {
    takeHeldChanges();
    const before = directory;
    const awaitsRows = outdated.has('entities');
    const sources = { registries, entities: states.reader, remembered, awaitsRows };
    const after = (directory = buildDirectory(sources, before));
    if (!before) return;
    for (const known of before.list()) {
      const current = after.get(known.id) ?? { ...known, state: {}, reachable: false };
      if (!isSame(known, current)) onAccessory(current);
    }
    if (!listsTheSame(before, after)) onTopic('directory');
  }

  async function fetchOutdated() {
    const asked = session;
    if (!asked) return;
    const names = [...outdated];
    outdated.clear();
    try {
      const fetched = await fetchRegistries(asked, names);
      if (session === asked && directory) rebuild({ ...directory.registries, ...fetched });
    } catch {
      // Rather than go on with stale lists, start over: a new session fetches everything.
      asked.end();
    }
  }

  function refreshNow(): Promise<void> {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    return (refreshing = refreshing.then(fetchOutdated));
  }

  function refreshSoon() {
    if (session) refreshTimer ??= setTimeout(refreshNow, REFRESH_DELAY_MS);
  }

  states.reader.onChange(({ entityId, domain, previous, current }: EntityChange) => {
    if (!session || !directory || !isMappedDomain(domain)) return;
    const { changed, mustRelist } = directory.update(entityId);
    if (changed) onAccessory(changed);
    if (changed && mustRelist) onTopic('directory');
    else if (mustRelist || !previous || !current) refreshSoon();
  });

  function followStates(over: Session): Promise<void> {
    return new Promise((resolve, reject) => {
      const changes = createFloodGate(states.takeChanges);
      takeHeldChanges = changes.flush;
      void over.ended.then(changes.close);
      let hasSnapshot = false;
      const take = (event: unknown) => {
        if (hasSnapshot) return changes.pass(event);
        hasSnapshot = true;
        states.takeSnapshot(event, !directory);
        resolve();
      };
      over.subscribe({ type: 'subscribe_entities' }, take, BULK_TIMEOUT_MS).catch(reject);
    });
  }

  function followRegistry(over: Session, name: RegistryName) {
    const { event } = REGISTRIES[name];
    if (!event) return;
    const markOutdated = () => {
      outdated.add(name);
      refreshSoon();
    };
    // A hub that refuses one of these is still read in full on each connection.
    over.subscribe({ type: 'subscribe_events', event_type: event }, markOutdated).catch(() => {});
  }

  function listStateless({ entities }: Registries): string[] {
    const isStateless = (entityId: string) =>
      !states.reader.get(entityId) && isMappedDomain(getDomain(entityId));
    return [...entities.values()]
      .filter(({ entityId, isOffered }) => isOffered && isStateless(entityId))
      .map(({ entityId }) => entityId);
  }

  return {
    entities: states.reader,

    getDirectory(): Directory {
      if (!directory) throw new PlatformError('unreachable');
      return directory;
    },

    /** Takes in the states that a flood has held back. */
    takeHeldChanges: () => takeHeldChanges(),

    /** Resolves once the state and registry changes heard of so far are in the directory. */
    settle() {
      takeHeldChanges();
      return refreshTimer === undefined ? refreshing : refreshNow();
    },

    /** Everything is asked for at once, so catching up with a running hub takes one round trip. */
    async sync(over: Session): Promise<void> {
      outdated.clear();
      for (const name of REGISTRY_NAMES) followRegistry(over, name);
      const lost = over.ended.then(() => {
        if (session === over) session = null;
        clearTimeout(refreshTimer);
        refreshTimer = undefined;
        throw new PlatformError('unreachable');
      });
      const loaded = Promise.all([fetchRegistries(over, REGISTRY_NAMES), followStates(over)]);
      const [registries] = await withTimeout(Promise.race([loaded, lost]), BULK_TIMEOUT_MS);

      const stateless = listStateless(registries);
      if (stateless.length > 0) {
        remembered = await Promise.race([fetchRememberedAttributes(over, stateless), lost]);
      }
      session = over;
      rebuild(registries);
      if (outdated.size > 0) refreshSoon();
    },
  };
}
