import type { Accessory } from '../accessory/accessory.typings';
import type { ActivityEntry, TimeSpan } from '../history/history.typings';
import { groupBy } from '../plan/groupBy';
import { findClockTime, HOUR, listLocalDays } from '../time';

export const HABIT_DAYS = 7;
export const NIGHT = { from: 1 * HOUR, to: 5 * HOUR };

export interface NightLight {
  /** A light. */
  accessoryId: string;
  /** The start of each night that it was on throughout, oldest first. */
  nights: number[];
}

export interface Usage {
  /** Something that can be controlled. */
  accessoryId: string;
  /** How often its state was changed. */
  count: number;
}

/** Each 01:00 to 05:00 that lies wholly in a span. A clock change makes one shorter or longer. */
export function listNights(span: TimeSpan, timeZone: string): TimeSpan[] {
  return listLocalDays(span, timeZone).flatMap((day) => {
    // Where spring leaves 01:00 out, the night starts as the clocks jump.
    const [from = day.from + NIGHT.from] = findClockTime(day, NIGHT.from, timeZone);
    const [to = Infinity] = findClockTime(day, NIGHT.to, timeZone);
    return from >= span.from && to <= span.to ? { from, to } : [];
  });
}

/** Most nights first. A stretch in which a light's state is unknown does not count as on. */
export function findNightLights(
  lights: readonly Accessory[],
  activity: readonly ActivityEntry[],
  nights: readonly TimeSpan[],
): NightLight[] {
  const stories = groupBy(activity, ({ accessoryId }) => accessoryId);
  return lights
    .map(({ id, state, changedAt }) => {
      // One that has been on all week has no entries.
      const story = stories.get(id) ?? (changedAt === null ? [] : [{ at: changedAt, state }]);
      const wasOn = ({ from, to }: TimeSpan) =>
        story.filter(({ at }) => at <= from).at(-1)?.state.on === true &&
        story.every((entry) => entry.at <= from || entry.at >= to || entry.state.on === true);
      return { accessoryId: id, nights: nights.filter(wasOn).map(({ from }) => from) };
    })
    .filter((light) => light.nights.length > 0)
    .sort((a, b) => b.nights.length - a.nights.length);
}

/** Most used first. Automations, scenes and a device's dropping out and back are no use of it. */
export function rankUsage(activity: readonly ActivityEntry[]): Usage[] {
  const isKnown = (entry?: ActivityEntry) => !entry || Object.keys(entry.state).length > 0;
  const isUse = (entry: ActivityEntry, index: number, story: ActivityEntry[]) =>
    entry.cause?.by !== 'automation' &&
    entry.cause?.by !== 'scene' &&
    !entry.state.moving &&
    !entry.state.lockPhase &&
    isKnown(entry) &&
    isKnown(story[index - 1]);
  return [...groupBy(activity, ({ accessoryId }) => accessoryId)]
    .map(([accessoryId, story]) => ({ accessoryId, count: story.filter(isUse).length }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}
