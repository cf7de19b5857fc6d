import * as v from 'valibot';

import { stateChangeSchema } from '../accessory/stateChange.schema';
import { METRICS } from '../comfort/comfortBands';
import { DAY, WEEKDAYS } from '../time';

export const MAX_NAME_LENGTH = 40;
export const MAX_SUN_OFFSET_MIN = 12 * 60;

/** The states that an automation can wait for or depend on. */
export const WATCHED_STATES = [
  'on',
  'off',
  'open',
  'closed',
  'locked',
  'unlocked',
  'detected',
  'clear',
  'disarmed',
  'home',
  'away',
  'night',
  'triggered',
] as const;

const finite = v.pipe(v.number(), v.finite());
const id = v.pipe(v.string(), v.nonEmpty());
const name = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));
/** Milliseconds after 00:00 on the home's clocks. */
const timeOfDay = v.pipe(v.number(), v.minValue(0), v.maxValue(DAY - 1));
const weekdays = v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty());

const actionSchema = v.object({ accessoryId: id, state: stateChangeSchema });

const thresholdSchema = v.object({
  kind: v.literal('threshold'),
  /** A sensor, or a thermostat for its own reading. */
  accessoryId: id,
  /** What is compared. */
  metric: v.picklist(METRICS),
  /** The side of `value` that counts. */
  side: v.picklist(['above', 'below']),
  /** In the app's units. */
  value: finite,
});

const stateSchema = v.object({
  kind: v.literal('state'),
  /** The accessory to watch. */
  accessoryId: id,
  /** The state that counts. */
  state: v.picklist(WATCHED_STATES),
});

export const draftTriggerSchema = v.variant('kind', [
  v.object({ kind: v.literal('time'), timeOfDay, weekdays }),
  v.object({
    kind: v.literal('sun'),
    /** What it follows. */
    event: v.picklist(['sunrise', 'sunset']),
    /** Negative for before. */
    offsetMin: v.pipe(finite, v.minValue(-MAX_SUN_OFFSET_MIN), v.maxValue(MAX_SUN_OFFSET_MIN)),
  }),
  thresholdSchema,
  stateSchema,
]);

export const draftConditionSchema = v.variant('kind', [
  /** From `after` until `before`, across midnight if that comes first. Equal times mean all day. */
  v.object({ kind: v.literal('time'), after: timeOfDay, before: timeOfDay, weekdays }),
  v.object({ kind: v.literal('sun'), isUp: v.boolean() }),
  thresholdSchema,
  stateSchema,
]);

export const sceneDraftSchema = v.object({
  id: v.nullable(id),
  name,
  actions: v.pipe(v.array(actionSchema), v.nonEmpty()),
});

export const automationDraftSchema = v.pipe(
  v.object({
    /** Null for a new automation. */
    id: v.nullable(id),
    /** 1–40 characters. */
    name,
    /** What starts it. */
    trigger: draftTriggerSchema,
    /** All must hold. */
    conditions: v.array(draftConditionSchema),
    /** A scene to run. */
    sceneId: v.nullable(id),
    /** States to bring about, after the scene. */
    actions: v.array(actionSchema),
  }),
  v.forward(
    v.partialCheck(
      [['sceneId'], ['actions']],
      (draft) => draft.sceneId !== null || draft.actions.length > 0,
    ),
    ['actions'],
  ),
);

export const skipSchema = v.object({
  /** Unique. */
  id,
  /** The automation that sits one run out. */
  automationId: id,
  /** When that run was due, in epoch milliseconds. */
  occurrence: finite,
  /** Epoch milliseconds. */
  createdAt: finite,
  /** While the automation has to be off. */
  pause: v.object({ from: finite, to: finite }),
});

export type WatchedState = (typeof WATCHED_STATES)[number];
export type ThresholdTest = v.InferOutput<typeof thresholdSchema>;
export type StateTest = v.InferOutput<typeof stateSchema>;
export type DraftTrigger = v.InferOutput<typeof draftTriggerSchema>;
export type DraftCondition = v.InferOutput<typeof draftConditionSchema>;
export type AutomationDraft = v.InferOutput<typeof automationDraftSchema>;
export type SkipOnce = v.InferOutput<typeof skipSchema>;

/** The paths of a draft's fields that do not pass, such as `name` and `conditions.0.value`. */
export function listWrongFields(schema: v.GenericSchema, draft: unknown): string[] {
  return v.safeParse(schema, draft).issues?.map((issue) => v.getDotPath(issue) ?? '') ?? [];
}
