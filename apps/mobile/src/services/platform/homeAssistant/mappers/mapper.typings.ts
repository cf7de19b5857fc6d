import type {
  Accessory,
  AccessoryInfo,
  AccessoryState,
  StateChange,
} from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';

import type { HubEntity } from '../mirror/entityStates';

/** As much of an entity as a mapper reads. History rows and scene members have this too. */
export type Reading = Pick<HubEntity, 'state' | 'attributes'>;

/** What the registries add to an entity. With states alone, only the name and unit are known. */
export interface EntityContext {
  /** Its name, in lower-case words without accents or punctuation. */
  words: string;
  /** The hub's temperature unit. */
  unit: TemperatureUnit;
  /** The integration that provides it. */
  platform?: string;
  /** The hub fills in its code. */
  hasDefaultCode?: boolean;
}

export type Shape = Pick<AccessoryInfo, 'type' | 'kind' | 'traits'>;

/** One action on one entity, without its target. */
export interface ServiceStep {
  /** Such as `turn_on`. */
  service: string;
  /** In the hub's words and units. */
  data?: Record<string, unknown>;
}

export interface CommandContext {
  /** The accessory as it is now. */
  accessory: Accessory;
  /** Its entity's attributes. */
  attributes: Record<string, unknown>;
  /** The hub's temperature unit. */
  unit: TemperatureUnit;
}

/** Translates one of the hub's domains. */
export interface DomainMapper {
  /** Null for an entity that the app has no use for. */
  describe(reading: Reading, context: EntityContext): Shape | null;
  /** Fields that are unknown may be left undefined. */
  read(reading: Reading, unit: TemperatureUnit): AccessoryState;
  /** The calls that bring about a change, in order. Sensors have none. */
  command?(change: StateChange, context: CommandContext): ServiceStep[];
}
