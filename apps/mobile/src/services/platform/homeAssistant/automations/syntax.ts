import { asRecord, compact } from '../wireValues';

/** A trigger, condition or action, as the hub stores it. */
export type Item = Record<string, unknown>;

export interface Rule {
  /** With `trigger` naming each kind. */
  triggers: Item[];
  /** With `condition` naming each kind. */
  conditions: Item[];
  /** With a call's `action`, `target` and `data` each in its own key. */
  actions: Item[];
}

/** The hub takes one value wherever it takes a list. */
export function toList(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value : [value];
}

export function toEntityIds(value: unknown): string[] {
  return toList(value).flatMap((ids) =>
    String(ids)
      .split(',')
      .map((id) => id.trim()),
  );
}

function updateTriggers(value: unknown): Item[] {
  return toList(value).flatMap((entry) => {
    const { platform, triggers, ...item } = asRecord(entry);
    return triggers ? updateTriggers(triggers) : { trigger: platform, ...item };
  });
}

export function updateConditions(value: unknown): Item[] {
  return toList(value).map((entry) => {
    if (typeof entry === 'string') return { condition: 'template', value_template: entry };
    const item = asRecord(entry);
    if (Array.isArray(item.condition))
      return { ...item, condition: 'and', conditions: item.condition };
    const shorthand = ['and', 'or', 'not'].find((word) => word in item);
    return shorthand ? { ...item, condition: shorthand, conditions: item[shorthand] } : item;
  });
}

function updateAction(entry: unknown): Item {
  const item = asRecord(entry);
  const { service, scene, entity_id, data_template, metadata, ...rest } = item;
  if (scene) return updateAction({ ...rest, action: 'scene.turn_on', entity_id: scene });
  if (!service && !rest.action) return item;
  const { entity_id: inData, ...data } = { ...asRecord(rest.data), ...asRecord(data_template) };
  const target = compact({ entity_id: entity_id ?? inData, ...asRecord(rest.target) });
  // A template can stand for the whole of the data, and then none of it is known.
  return {
    action: service,
    ...rest,
    target,
    data: typeof rest.data === 'string' ? rest.data : data,
  };
}

/** Brings a configuration in the old syntax or the new to the new one. */
export function readRule(config: Item): Rule {
  return {
    triggers: updateTriggers(config.triggers ?? config.trigger),
    conditions: updateConditions(config.conditions ?? config.condition),
    actions: toList(config.actions ?? config.action).map(updateAction),
  };
}

export const isEnabled = (item: Item) => item.enabled !== false;

/** A template decides whether the item counts. */
export const isInDoubt = ({ enabled }: Item) =>
  enabled !== undefined && typeof enabled !== 'boolean';
