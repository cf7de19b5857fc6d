import { useFormat } from '@/hooks/useFormat';
import { Segmented } from '@/ui/Segmented';

import type { ControlProps } from '../../../lib/control.typings';

export function StateControlsAlarm({ accessory, state, onChange }: ControlProps) {
  const { t } = useFormat();
  const choices = ['disarmed' as const, ...(accessory.traits.armedModes ?? [])];
  return (
    <Segmented
      label={t('controls.mode')}
      options={choices.map((value) => ({
        value,
        label: t(`controls.alarm.${value}`),
        testID: `alarm-${value}`,
      }))}
      value={choices.find((choice) => choice === state.alarm)}
      onChange={(alarm) => alarm !== state.alarm && onChange({ alarm })}
    />
  );
}
