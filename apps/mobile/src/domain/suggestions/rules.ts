import type { Accessory, Range } from '../accessory/accessory.typings';
import { AIR_METRICS, BANDS } from '../comfort/comfortBands';
import type { RoomClimate } from '../comfort/roomClimate';
import type { SeriesPoint } from '../history/history.typings';
import type { Automation } from '../routines/automation.typings';
import { MAX_NAME_LENGTH, type AutomationDraft } from '../routines/rule.schema';
import { WEEKDAYS } from '../time';
import { NIGHT, type NightLight } from './habits';
import { HUMID_SPELL_MS, measureHumidSpell } from './humidSpell';
import { findClimateTarget, findVentilation } from './remedies';
import type { Suggestion } from './suggestion.schema';

const NIGHTS_OF_A_HABIT = 3;

export interface RoomFacts {
  /** The room's key. */
  key: string;
  /** Its readings now. */
  climate: RoomClimate;
  /** Its own comfort band, if it has one. */
  band?: Range;
  /** The history of the sensor that speaks for its humidity. */
  humidity: readonly SeriesPoint[];
  /** What might put it right. */
  accessories: readonly Accessory[];
}

type Finding = Pick<Suggestion, 'kind' | 'evidence' | 'roomKey' | 'action'>;

function suggest(about: string, finding: Finding, now: number): Suggestion {
  const subject = `${finding.evidence.rule}:${about}`;
  return { ...finding, id: subject, subject, source: 'rule', status: 'new', createdAt: now };
}

/** The rules of humidity, air and temperature, for one indoor room. */
export function suggestForRoom(room: RoomFacts, now: number): Suggestion[] {
  const { key, climate, accessories, band = BANDS.temp } = room;
  const found: Omit<Finding, 'roomKey'>[] = [];

  const lastedMs = measureHumidSpell(room.humidity, now);
  if (climate.humidity?.level === 'humid' && lastedMs >= HUMID_SPELL_MS) {
    const evidence = { rule: 'humidity', value: climate.humidity.value, lastedMs } as const;
    found.push({ kind: 'air', evidence, action: findVentilation(accessories) });
  }
  const metric = AIR_METRICS.find((each) => climate[each]?.level === 'poor');
  if (metric && climate[metric]) {
    const evidence = { rule: 'air', metric, value: climate[metric].value } as const;
    found.push({ kind: 'air', evidence, action: findVentilation(accessories) });
  }
  if (climate.temp && climate.temp.level !== 'comfortable') {
    const { value } = climate.temp;
    const action = findClimateTarget(accessories, value, band);
    found.push({ kind: 'comfort', evidence: { rule: 'temperature', value, band }, action });
  }
  return found.map((finding) => suggest(key, { ...finding, roomKey: key }, now));
}

function listSwitchedOffAtNight({ enabled, triggers, actions }: Automation): string[] {
  const runsAtNight = triggers?.some(
    (trigger) => trigger.kind === 'time' && trigger.timeOfDay < NIGHT.to,
  );
  if (!enabled || !runsAtNight) return [];
  return actions.filter(({ state }) => state.on === false).map(({ accessoryId }) => accessoryId);
}

/** Leaves out a light that an automation already turns off in the small hours. */
export function suggestForNights(
  lights: readonly NightLight[],
  automations: readonly Automation[],
  getRoomKey: (accessoryId: string) => string | null,
  now: number,
): Suggestion[] {
  const covered = new Set(automations.flatMap(listSwitchedOffAtNight));
  return lights
    .filter(
      ({ accessoryId, nights }) => nights.length >= NIGHTS_OF_A_HABIT && !covered.has(accessoryId),
    )
    .map(({ accessoryId, nights }) => {
      const action = { accessoryId, state: { on: false } };
      const evidence = { rule: 'nightLight', nights } as const;
      const roomKey = getRoomKey(accessoryId);
      return suggest(accessoryId, { kind: 'routine', evidence, roomKey, action }, now);
    });
}

export function draftNightAutomation(accessoryId: string, name: string): AutomationDraft {
  return {
    id: null,
    name: name.slice(0, MAX_NAME_LENGTH),
    trigger: { kind: 'time', timeOfDay: NIGHT.from, weekdays: [...WEEKDAYS] },
    conditions: [],
    sceneId: null,
    actions: [{ accessoryId, state: { on: false } }],
  };
}
