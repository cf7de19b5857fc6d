import type { SkipOnce } from '@/domain/routines/rule.schema';
import { getTimeOfDay, moment, SECOND } from '@/domain/time';

import { getConfigId } from '../configItems';
import type { HubEntity } from '../mirror/entityStates';
import { writeClock } from './clockValues';
import type { Item } from './syntax';

const GUARD_PREFIX = 'floorplan_skip_';

/** By config id where there is one, which outlasts a rename. Empty once the target is deleted. */
const FIND_TARGETS = `{{ (states.automation | selectattr('attributes.id', 'defined')
  | selectattr('attributes.id', 'eq', config_id) if config_id
  else states.automation | selectattr('entity_id', 'eq', target_entity))
  | map(attribute='entity_id') | list }}`;

export const getGuardId = (skipId: string) => GUARD_PREFIX + skipId;

export const isGuard = (entity: HubEntity) => !!getConfigId(entity)?.startsWith(GUARD_PREFIX);

/** A guard passes its condition only to pause its target, or to end. */
export const isPausing = ({ state, attributes }: HubEntity) =>
  state === 'on' && !!attributes.last_triggered;

/**
 * An automation that switches another off for one skip, and then itself. It wakes at both ends of
 * the pause, and also each minute and at start-up in case the hub was down at either.
 */
export function writeGuard(
  skip: SkipOnce,
  target: HubEntity,
  name: string,
  timeZone: string,
): Item {
  const ends = [skip.pause.from, skip.pause.to];
  const [start, end] = ends.map((at) => Math.floor(at / SECOND));
  const due = moment.tz(skip.occurrence, timeZone).format('YYYY-MM-DD HH:mm');
  const turnOff = (entityId: string) => ({
    action: 'automation.turn_off',
    target: { entity_id: entityId },
    data: { stop_actions: false },
  });
  return {
    // The hub remembers a state by entity id, which it makes from the alias: so never reuse one.
    alias: `Skip once ${skip.id}`,
    description: `Made by the floorplan app. Keeps "${name}" off for its run at ${due}.`,
    mode: 'queued',
    variables: {
      skip,
      start,
      end,
      config_id: getConfigId(target) ?? '',
      target_entity: target.entityId,
      targets: FIND_TARGETS,
    },
    triggers: [
      { trigger: 'time', at: ends.map((at) => writeClock(getTimeOfDay(at, timeZone))) },
      { trigger: 'time_pattern', seconds: 30 },
      { trigger: 'homeassistant', event: 'start' },
    ],
    conditions: `{{ now().timestamp() >= end or (now().timestamp() >= start
      and targets | select('is_state', 'on') | list | count > 0) }}`,
    actions: {
      if: '{{ now().timestamp() < end }}',
      then: turnOff('{{ targets }}'),
      else: [
        {
          // `this` is the guard before this run: only one that has paused its target resumes it.
          if: '{{ this.attributes.last_triggered is not none and targets | count > 0 }}',
          then: { action: 'automation.turn_on', target: { entity_id: '{{ targets }}' } },
        },
        turnOff('{{ this.entity_id }}'),
      ],
    },
  };
}
