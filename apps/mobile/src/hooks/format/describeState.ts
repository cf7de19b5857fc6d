import type { AccessoryState, StateChange } from '@/domain/accessory/accessory.typings';
import { guardsHome } from '@/domain/accessory/accessoryRules';
import { findMetric, readMetric } from '@/domain/comfort/comfortBands';

import type { LiveAccessory } from '../live/liveAccessories';
import type { Format } from './createFormat';

type Describable = Pick<LiveAccessory, 'type' | 'kind' | 'state' | 'reachable' | 'pending'>;

/** A few words on what an accessory is doing: "60%", "Heating to 22°", "No response". */
export function describeState(accessory: Describable, format: Format): string {
  const { t } = format;
  if (!accessory.reachable) return t('state.noResponse');
  const { pending } = accessory;
  const underway = pending && guardsHome(accessory) && getUnderway(pending);
  if (underway) return t(`state.${underway}`);
  return describeKnown(accessory, format) ?? t('state.unknown');
}

function getUnderway({ locked, alarm, open, position }: StateChange) {
  if (locked !== undefined) return locked ? 'locking' : 'unlocking';
  if (alarm) return alarm === 'disarmed' ? 'alarm.disarming' : 'alarm.arming';
  if (open === undefined && position === undefined) return null;
  return open || position ? 'opening' : 'closing';
}

function describeKnown({ type, kind, state }: Describable, format: Format): string | undefined {
  const { t } = format;
  if (type === 'climate') return describeClimate(state, format);
  if (type === 'cover') return describeCover(state, format);
  if (state.on !== undefined) {
    const level = state.brightness ?? state.speed;
    if (!state.on) return t('state.off');
    return level ? format.percent(level) : t('state.on');
  }
  if (state.lockPhase) return t(`state.${state.lockPhase}`);
  if (state.locked !== undefined) return t(state.locked ? 'state.locked' : 'state.unlocked');
  if (state.alarm) return t(`state.alarm.${state.alarm}`);
  if (state.contact) return t(`state.contact.${state.contact}`);
  if (state.detected !== undefined && (kind === 'motion' || kind === 'smoke' || kind === 'leak')) {
    return t(`state.${kind}.${state.detected ? 'detected' : 'clear'}`);
  }
  if (kind === 'battery') return describeBattery(state, format);
  const metric = findMetric({ kind });
  const value = metric && readMetric(state, metric);
  return metric && value !== undefined ? format.reading(metric, value) : undefined;
}

function describeClimate(state: AccessoryState, { t, degrees }: Format): string | undefined {
  const { mode, activity, targetTemp, targetLow, targetHigh } = state;
  if (mode === undefined) return undefined;
  if (mode === 'off') return t('state.off');
  if (targetTemp !== undefined) {
    const doing = activity === 'heating' || activity === 'cooling' ? activity : 'set';
    return t(`state.climate.${doing}`, { target: degrees(targetTemp) });
  }
  if (targetLow === undefined || targetHigh === undefined) return t(`state.mode.${mode}`);
  return t('state.climate.range', { low: degrees(targetLow), high: degrees(targetHigh) });
}

function describeCover(state: AccessoryState, { t, percent }: Format): string | undefined {
  const { moving, position, open } = state;
  if (moving) return t(`state.${moving}`);
  if (position && position < 100) return t('state.partlyOpen', { percent: percent(position) });
  if (open === undefined) return undefined;
  return t(open ? 'state.open' : 'state.closed');
}

function describeBattery({ battery, batteryLow }: AccessoryState, { t, percent }: Format) {
  if (battery !== undefined) return percent(battery);
  if (batteryLow === undefined) return undefined;
  return t(batteryLow ? 'state.batteryLow' : 'state.batteryFine');
}
