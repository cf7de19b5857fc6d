export type Attributes = Record<string, unknown>;

/** One row of the hub's `get_states`. */
export interface EntityState {
  entity_id: string;
  state: string;
  attributes: Attributes;
}

export interface SeededEntity extends EntityState {
  /** Its registry id, which is the app's accessory id. Null for an entity with no registry row. */
  id: string | null;
  /** The room it is in. */
  area_id: string | null;
}

export interface SeededHome {
  floors: { floor_id: string; name: string; level: number }[];
  areas: { area_id: string; name: string; floor_id: string }[];
  entities: SeededEntity[];
  /** Stored configurations, by `scene/<id>` and `automation/<id>`. */
  configs: Record<string, object>;
}

/** A service call, on one entity. */
export interface ServiceCall {
  /** Such as `light.turn_on`. */
  action: string;
  entityId: string;
  data: Attributes;
}

/** Where the hub departs from good behaviour. Each takes effect as soon as it is set. */
export interface HubFaults {
  /** How long a command takes to answer and to act. */
  commandDelayMs: number;
  /** What a command does: work, answer with an error, or answer "done" and change nothing. */
  commands: 'work' | 'fail' | 'ignore';
  /** Links stay open, but nothing is answered or sent. */
  silent: boolean;
  /** New links are turned away. */
  down: boolean;
  /** Every token is rejected. */
  denied: boolean;
}
