import type { Accessory, AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { isCounted, isOn } from '@/domain/accessory/accessoryRules';
import { describeSecurity } from '@/hooks/format/describeSecurity';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useAccessoryIds, useDirectory } from '@/hooks/useHome';
import { useSecurityStatus } from '@/hooks/useSecurity';

import { useUnknownStatus } from './useTabStatus';

const isLamp = (accessory: AccessoryInfo) => accessory.type === 'light' && isCounted(accessory);
const countOn = (lamps: Accessory[]) => lamps.filter(isOn).length;

/** "4 lights on · Kitchen window open". */
export function useHomeSentence(): string {
  const format = useFormat();
  const { t } = format;
  const { byId } = useDirectory();
  const count = useAccessories(useAccessoryIds(isLamp), countOn);
  const security = useSecurityStatus();
  const unknown = useUnknownStatus();
  if (unknown) return unknown.text;

  const parts = [count > 0 ? t('map.lightsOn', { count }) : t('map.noLightsOn')];
  const { open, unlocked } = security.closures;
  const [only, ...others] = [...open, ...unlocked];
  const name = others.length === 0 && byId.get(only ?? '')?.name;
  const line = describeSecurity(security, format);
  if (name) parts.push(t(open.length > 0 ? 'map.oneOpen' : 'map.oneUnlocked', { name }));
  else if (only || line.tone === 'success') parts.push(line.text);
  return parts.join(' · ');
}
