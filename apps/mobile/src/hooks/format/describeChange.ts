import type { StateChange } from '@/domain/accessory/accessory.typings';

import type { Format } from './createFormat';

/** The state that a change leads to, in a word or two: "Off", "60%", "Heat, 21°". */
export function describeChange(change: StateChange, { t, percent, degrees }: Format): string {
  const { on, mode, targetTemp, targetLow, targetHigh, open, position, tilt, locked, alarm } =
    change;
  const level = change.brightness ?? change.speed;
  if (on === false || level === 0) return t('state.off');
  if (level !== undefined) return percent(level);
  if (on || change.color || change.kelvin !== undefined) return t('state.on');
  if (locked !== undefined) return t(locked ? 'state.locked' : 'state.unlocked');
  if (alarm) return t(`state.alarm.${alarm}`);
  if (position && position < 100) return t('state.partlyOpen', { percent: percent(position) });
  if (open !== undefined || position !== undefined)
    return t(open || position ? 'state.open' : 'state.closed');
  if (tilt !== undefined) return t('scenes.tilted', { percent: percent(tilt) });
  if (change.stop) return t('scenes.stopped');
  const targets = [targetTemp, targetLow, targetHigh].flatMap((it) =>
    it === undefined ? [] : degrees(it),
  );
  return [mode && t(`state.mode.${mode}`), targets.join('–')].filter(Boolean).join(', ');
}
