import type { AccessoryState, StateChange } from '@/domain/accessory/accessory.typings';
import { canTake } from '@/domain/accessory/stateChange';
import { METRICS } from '@/domain/comfort/comfortBands';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import { PlatformError } from '@/domain/platform/platformError';
import { foldText } from '@/domain/text/foldText';

import type { HubEntity } from '../mirror/entityStates';
import { asPercent, compact, lookUp } from '../wireValues';
import { alarm } from './alarm';
import { trait } from './attributes';
import { climate } from './climate';
import { cover } from './cover';
import { fan } from './fan';
import { isAmbient, isAuxiliary, isGroup, type Clues } from './falseDevices';
import { light } from './light';
import { lock } from './lock';
import type {
  CommandContext,
  DomainMapper,
  EntityContext,
  Reading,
  ServiceStep,
  Shape,
} from './mapper.typings';
import { outlet } from './outlet';
import { binarySensor, sensor } from './sensors';

const MAPPERS: Record<string, DomainMapper> = {
  light,
  switch: outlet,
  fan,
  climate,
  cover,
  lock,
  alarm_control_panel: alarm,
  sensor,
  binary_sensor: binarySensor,
};

export interface Surroundings extends Omit<EntityContext, 'words'> {
  /** The entity's name. */
  name: string;
  /** Its room's name. */
  roomName?: string;
  /** The hub files its device as an online service. */
  isService?: boolean;
}

const toWords = (text: string) => foldText(text.replace(/[_\-.,:;/()[\]]/g, ' '));

export const isMappedDomain = (domain: string) => lookUp(MAPPERS, domain) !== undefined;

/** What an entity is to the app, or null if it is no accessory. */
export function describeEntity(entity: HubEntity, surroundings: Surroundings): Shape | null {
  const { name, roomName, unit, platform, hasDefaultCode, isService = false } = surroundings;
  const words = toWords(name);
  const context = { words, unit, platform, hasDefaultCode };
  const shape = lookUp(MAPPERS, entity.domain)?.describe(entity, context);
  if (!shape) return null;

  const { type, kind, traits } = shape;
  const isMeter = METRICS.some((metric) => metric === kind);
  const clues: Clues = {
    kind,
    words,
    idWords: entity.entityId.slice(entity.domain.length + 1).replace(/_/g, ' '),
    roomWords: isMeter && roomName ? toWords(roomName) : undefined,
    platform,
    isService,
    attributes: entity.attributes,
  };
  traits.group = trait(isGroup(clues));
  traits.auxiliary = trait(isAuxiliary(clues));
  traits.ambient = trait(isMeter && isAmbient(clues));
  return { type, kind, traits: compact(traits) };
}

/** In the app's units, with only what is known. */
export function readState(domain: string, reading: Reading, unit: TemperatureUnit): AccessoryState {
  if (reading.state === 'unavailable') return {};
  const battery = asPercent(reading.attributes.battery_level);
  return compact({ battery, ...lookUp(MAPPERS, domain)?.read(reading, unit) });
}

/** Throws `unsupported` for a change that the device cannot take. */
export function planSteps(domain: string, change: StateChange, context: CommandContext) {
  const command = lookUp(MAPPERS, domain)?.command;
  const isEmpty = Object.values(change).every((value) => value === undefined);
  if (!command || isEmpty || !canTake(context.accessory, change)) {
    throw new PlatformError('unsupported');
  }
  return command(change, context) satisfies ServiceStep[];
}
