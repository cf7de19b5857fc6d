import type { Attributes, EntityState } from './seededHub.typings';

interface StampedState extends EntityState {
  /** Epoch seconds. */
  changedAt: number;
}

/** The body of a `subscribe_entities` event. */
export type EntityEvent = { a: object } | { c: object } | { r: string[] };

export type EntityStates = ReturnType<typeof createEntityStates>;

const compress = ({ state, attributes, changedAt }: StampedState) => ({
  s: state,
  a: attributes,
  c: 'seeded',
  lc: changedAt,
});

/** The hub's state machine, which reports each change in the hub's compressed form. */
export function createEntityStates(report: (event: EntityEvent) => void) {
  const states = new Map<string, StampedState>();

  return {
    find: (entityId: string): EntityState | undefined => states.get(entityId),

    list: () =>
      [...states.values()].map(({ entity_id, state, attributes, changedAt }) => {
        const time = new Date(changedAt * 1000).toISOString();
        return { entity_id, state, attributes, last_changed: time, last_updated: time };
      }),

    snapshot: (): EntityEvent => ({
      a: Object.fromEntries([...states].map(([id, state]) => [id, compress(state)])),
    }),

    /** `attributes` are laid over those that the entity has. */
    set(entity_id: string, state: string, attributes: Attributes = {}) {
      const before = states.get(entity_id);
      const now = Date.now() / 1000;
      const changedAt = before?.state === state ? before.changedAt : now;
      const merged = { ...before?.attributes, ...attributes };
      const after = { entity_id, state, attributes: merged, changedAt };
      states.set(entity_id, after);

      if (!before) return report({ a: { [entity_id]: compress(after) } });
      const change = before.state === state ? { lu: now } : { s: state, lc: now };
      report({ c: { [entity_id]: { '+': { ...change, a: attributes } } } });
    },

    remove(entityId: string) {
      if (states.delete(entityId)) report({ r: [entityId] });
    },
  };
}
