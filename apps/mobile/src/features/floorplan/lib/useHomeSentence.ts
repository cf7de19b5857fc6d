import { isLamp } from '@/domain/rooms/roomActions';
import { describeSecurity } from '@/hooks/format/describeSecurity';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useAccessoryIds, useDirectory } from '@/hooks/useHome';
import { useSecurityStatus } from '@/hooks/useSecurity';

import { countSwitches } from './countSwitches';
import { useUnknownStatus } from './useTabStatus';

/** "4 lights on · Kitchen window open". */
export function useHomeSentence(): string {
  const format = useFormat();
  const { t } = format;
  const { byId } = useDirectory();
  const lamps = useAccessories(useAccessoryIds(isLamp), countSwitches);
  const security = useSecurityStatus();
  const unknown = useUnknownStatus();
  if (unknown) return unknown.text;

  const dark = lamps.unknown > 0 ? t('map.darkBut', { count: lamps.unknown }) : t('map.noLightsOn');
  const parts = [lamps.on > 0 ? t('map.lightsOn', { count: lamps.on }) : dark];
  const { open, unlocked } = security.closures;
  const [only, ...others] = [...open, ...unlocked];
  const name = others.length === 0 && byId.get(only ?? '')?.name;
  const line = describeSecurity(security, format);
  if (name) parts.push(t(open.length > 0 ? 'map.oneOpen' : 'map.oneUnlocked', { name }));
  else if (only || line.tone === 'success') parts.push(line.text);
  return parts.join(' · ');
}
