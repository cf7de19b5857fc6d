import type { AccessoryState, StateChange } from '@/domain/accessory/accessory.typings';
import { canTake } from '@/domain/accessory/stateChange';
import { METRICS } from '@/domain/comfort/comfortBands';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import { PlatformError } from '@/domain/platform/platformError';
import { foldText } from '@/domain/text/foldText';

import type { HubEntity } from '../mirror/entityStates';
import { asPercent, asText, compact, lookUp } from '../wireValues';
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

function judge(entity: HubEntity, kind: Shape['kind'], words: string, around: Surroundings) {
  const isMeter = METRICS.some((metric) => metric === kind);
  const clues: Clues = {
    kind,
    words,
    idWords: entity.entityId.slice(entity.domain.length + 1).replace(/_/g, ' '),
    roomWords: isMeter && around.roomName ? toWords(around.roomName) : undefined,
    platform: around.platform,
    isService: around.isService ?? false,
    credit: asText(entity.attributes.attribution),
  };
  return { auxiliary: trait(isAuxiliary(clues)), ambient: trait(isMeter && isAmbient(clues)) };
}

interface Judgement {
  name: string;
  words: string;
  kind?: Shape['kind'];
  credit?: unknown;
  traits?: Shape['traits'];
}

/** By entity id. Judging a name is the costly part of a change, so verdicts are kept. */
export type Judgements = Map<string, Judgement>;

/** What an entity is to the app, or null if it is no accessory. */
export function describeEntity(
  entity: HubEntity,
  around: Surroundings,
  judgements?: Judgements,
): Shape | null {
  const { name, unit, platform, hasDefaultCode } = around;
  const { entityId, domain, attributes } = entity;
  let known = judgements?.get(entityId);
  if (known?.name !== name) {
    known = { name, words: toWords(name) };
    judgements?.set(entityId, known);
  }
  const { words } = known;
  const shape = lookUp(MAPPERS, domain)?.describe(entity, {
    words,
    unit,
    hasDefaultCode,
    platform,
  });
  if (!shape) return null;

  const { type, kind, traits } = shape;
  if (known.kind !== kind || known.credit !== attributes.attribution) {
    known.kind = kind;
    known.credit = attributes.attribution;
    known.traits = judge(entity, kind, words, around);
  }
  const group = trait(isGroup(attributes, platform));
  return { type, kind, traits: compact({ ...traits, ...known.traits, group }) };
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
