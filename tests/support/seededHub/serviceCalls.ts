import type { EntityStates } from './entityStates';
import type { Attributes, EntityState, ServiceCall } from './seededHub.typings';

type Outcome = [state: string, attributes?: Attributes];

const moveCover = (position: unknown): Outcome => [
  position === 0 ? 'closed' : 'open',
  { current_position: position },
];

function turnLightOn(
  { brightness_pct, ...data }: Attributes,
  { attributes }: EntityState,
): Outcome {
  const asked =
    brightness_pct === undefined ? undefined : Math.round(Number(brightness_pct) * 2.55);
  const [color_mode] = (attributes.supported_color_modes as string[] | undefined) ?? [];
  return ['on', { color_mode, brightness: asked ?? attributes.brightness ?? 255, ...data }];
}

/** By action, or by service alone where every domain does the same. */
const OUTCOMES: Record<string, (data: Attributes, before: EntityState) => Outcome> = {
  'light.turn_on': turnLightOn,
  'climate.turn_on': () => ['heat'],
  'scene.turn_on': () => [new Date().toISOString()],
  turn_on: (data) => ['on', data],
  turn_off: () => ['off'],
  set_percentage: (data) => [data.percentage === 0 ? 'off' : 'on', data],
  set_hvac_mode: (data) => [String(data.hvac_mode)],
  set_temperature: ({ hvac_mode, ...data }, { state }) => [String(hvac_mode ?? state), data],
  open_cover: () => moveCover(100),
  close_cover: () => moveCover(0),
  set_cover_position: (data) => moveCover(data.position),
  lock: () => ['locked'],
  unlock: () => ['unlocked'],
  alarm_disarm: () => ['disarmed'],
  alarm_arm_home: () => ['armed_home'],
  alarm_arm_away: () => ['armed_away'],
  alarm_arm_night: () => ['armed_night'],
};

/** Like a real hub, it passes over an entity that is missing or unavailable. */
export function applyCall(states: EntityStates, { action, entityId, data }: ServiceCall): void {
  const before = states.find(entityId);
  const getOutcome = OUTCOMES[action] ?? OUTCOMES[action.replace(/^\w+\./, '')];
  if (!before || before.state === 'unavailable' || !getOutcome) return;
  states.set(entityId, ...getOutcome(data, before));

  if (action !== 'scene.turn_on') return;
  for (const member of before.attributes.entity_id as string[]) {
    applyCall(states, { action: 'light.turn_on', entityId: member, data: {} });
  }
}
