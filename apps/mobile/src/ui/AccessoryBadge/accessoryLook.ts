import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isStateKnown } from '@/domain/accessory/accessoryRules';
import { getAlert, getClosure } from '@/domain/security/securityStatus';
import { getLampColor, type Palette } from '@/theme';

import type { IconName } from '../Icon';
import { getAccessoryIcon } from './accessoryIcon';

export interface AccessoryLook {
  /** Differs with the state, so that colour is never the only sign. */
  icon: IconName;
  /** Of the icon. */
  ink: string;
  /** Behind the icon. */
  fill: string;
  /** Around it. */
  line: string;
  /** For a device that does not answer. */
  isDashed?: boolean;
}

export function getAccessoryLook(accessory: Accessory, palette: Palette): AccessoryLook {
  const { state } = accessory;
  const plain = { ink: palette.muted, fill: palette.surface, line: palette.outline };
  if (!accessory.reachable) return { ...plain, icon: 'link-variant-off', isDashed: true };
  if (!isStateKnown(accessory)) return { ...plain, icon: 'help' };

  const icon = getAccessoryIcon(accessory, state);
  const tinted = (role: 'accent' | 'success' | 'warning' | 'cool') => {
    return { icon, ink: palette[role], fill: palette[`${role}Tint`], line: palette[role] };
  };
  if (getAlert(accessory)) {
    return { icon, ink: palette.surface, fill: palette.danger, line: palette.danger };
  }
  if (accessory.type === 'light' && state.on) {
    const fill = getLampColor(state);
    return { icon, ink: palette.onLamp, fill, line: fill };
  }
  const closure = getClosure(accessory);
  if (closure === 'open' || closure === 'unlocked') return tinted('warning');
  if (closure === 'locked') return { ...plain, icon, ink: palette.success };
  if (state.alarm && state.alarm !== 'disarmed') return tinted('success');
  if (state.activity === 'cooling') return tinted('cool');
  if (state.on || state.detected || state.activity === 'heating') return tinted('accent');
  return { ...plain, icon };
}
