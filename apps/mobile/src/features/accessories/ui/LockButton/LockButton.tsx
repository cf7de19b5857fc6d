import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

import type { ControlProps } from '../../lib/control.typings';

/** Offers to unlock a locked lock and to lock any other, unless `locks` says which. */
export function LockButton(props: ControlProps & { locks?: boolean }) {
  const { accessory, state, onChange, locks = state.locked !== true } = props;
  const { t } = useFormat();
  const action = t(locks ? 'controls.lock' : 'controls.unlock');
  return (
    <Button
      testID={locks ? 'lock' : 'unlock'}
      icon={locks ? 'lock' : 'lock-open-variant'}
      label={action}
      spokenLabel={t('controls.of', { action, name: accessory.name })}
      onPress={() => onChange({ locked: locks })}
    />
  );
}
