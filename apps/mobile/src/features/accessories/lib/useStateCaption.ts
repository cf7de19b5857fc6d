import { getClosure } from '@/domain/security/securityStatus';
import { describeState } from '@/hooks/format/describeState';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

/** Its state, and how long it has stood open or unlocked. */
export function useStateCaption(accessory: LiveAccessory): string {
  const format = useFormat();
  const now = useNow();
  const state = describeState(accessory, format);
  const closure = getClosure(accessory);
  const { changedAt, pending } = accessory;
  const isSettled = !pending && !accessory.state.moving && !accessory.state.lockPhase;
  if (!isSettled || changedAt === null || (closure !== 'open' && closure !== 'unlocked')) {
    return state;
  }
  return format.t('controls.since', { state, duration: format.duration(now - changedAt) });
}
