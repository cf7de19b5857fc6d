import type { Coordinates } from '@/domain/home/home.typings';
import { createEntityStates } from './entityStates';
import { createQueries } from './queries';
import { createRandom } from './random';
import { seedHome, toBareHome, type HomeOptions } from './seededHome';
import type { EntityState, HubFaults, ServiceCall } from './seededHub.typings';
import { ENTITIES, listen, TOKEN } from './server';
import { applyCall } from './serviceCalls';
import { getNextState, isStormy, runStorm, type StormOptions } from './storm';

export interface SeededHubOptions extends HomeOptions {
  /** Serves these states, with empty registries, in place of a seeded home. */
  states?: EntityState[];
  /** The first value of `faults.commandDelayMs`. */
  commandDelayMs?: number;
  /** Where the home is. Milan, unless given. */
  location?: Coordinates;
}

export type SeededHub = Awaited<ReturnType<typeof startSeededHub>>;

/** A stand-in for Home Assistant, for faults and load. Only the real one proves the adapter. */
export async function startSeededHub(options: SeededHubOptions = {}) {
  const home = options.states ? toBareHome(options.states) : seedHome(options);
  const random = createRandom(options.seed ?? 1);
  const calls: ServiceCall[] = [];
  const faults: HubFaults = {
    commandDelayMs: options.commandDelayMs ?? 0,
    commands: 'work',
    silent: false,
    down: false,
    denied: false,
  };
  let isStarting = false;

  const states = createEntityStates((event) => server.publish(ENTITIES, event));
  const server = await listen({
    faults,
    queries: createQueries(home, states, () => isStarting, options.location),
    configs: home.configs,
    snapshot: states.snapshot,
    onCall: (call) => calls.push(call),
    act: (call) => applyCall(states, call),
  });

  function getState(entityId: string): EntityState {
    const found = states.find(entityId);
    if (!found) throw new Error(`The seeded hub has no state for ${entityId}`);
    return found;
  }

  /** Gives the first `count` entities a state, unless they have one, and takes the others' away. */
  function loadStates(count = Infinity) {
    for (const [index, { entity_id, state, attributes }] of home.entities.entries()) {
      if (index >= count) states.remove(entity_id);
      else if (!states.find(entity_id)) states.set(entity_id, state, attributes);
    }
  }

  const announce = (event_type: string, data: object = {}) =>
    server.publish(event_type, { event_type, data });

  loadStates();

  return {
    url: server.url,
    token: TOKEN,
    /** As it was seeded. */
    home,
    /** Every service call so far, logged as it arrives. */
    calls,
    faults,
    getState,
    /** A change from outside the app. */
    setState: states.set,
    dropLinks: server.dropLinks,
    countLinks: server.countLinks,
    countSubscriptions: server.countSubscriptions,
    close: server.close,

    listEntityIds: (domain: string) =>
      home.entities.map(({ entity_id }) => entity_id).filter((id) => id.startsWith(`${domain}.`)),

    /** The id that the app knows an entity by. */
    getAccessoryId: (entityId: string) =>
      home.entities.find(({ entity_id }) => entity_id === entityId)?.id ?? `entity:${entityId}`,

    /** Deletes an entity for good, registry row included. */
    removeEntity(entity_id: string) {
      home.entities = home.entities.filter((entity) => entity.entity_id !== entity_id);
      states.remove(entity_id);
      announce('entity_registry_updated', { action: 'remove', entity_id });
    },

    /** Drops every link and comes back still starting, with states for only `loaded` entities. */
    restart(loaded = 0) {
      server.dropLinks();
      isStarting = true;
      loadStates(loaded);
    },

    /** Ends a `restart`: the missing states arrive, and the hub says that it runs. */
    finishStarting() {
      loadStates();
      isStarting = false;
      announce('core_config_updated');
    },

    /** Changes lights, locks and readings at random, one message each. */
    storm(rate: StormOptions) {
      const entities = home.entities.filter(isStormy);
      return runStorm(rate, () => {
        const { entity_id, state } = getState(random.pick(entities).entity_id);
        states.set(entity_id, getNextState(state, random));
      });
    },
  };
}
