import type { StateChange } from '@/domain/accessory/accessory.typings';
import { fromCelsius, toCelsius } from '@/domain/comfort/temperatureUnit';
import { useFormat } from '@/hooks/useFormat';
import { Stepper } from '@/ui/Stepper';

import type { ControlProps } from '../../lib/control.typings';
import { useSettledValue } from '../../lib/useSettledValue';

export type TargetField = 'targetTemp' | 'targetLow' | 'targetHigh';

/** Steps in the home's unit. Nothing shows unless the thermostat has that target now. */
export function TargetStepper(props: ControlProps & { field?: TargetField }) {
  const { accessory, state, onChange, field = 'targetTemp' } = props;
  const { t, unit, number } = useFormat();
  const { targetLow, targetHigh, [field]: celsius } = state;
  const limits = accessory.traits.target;
  const inUnit = (value: number) => Number(fromCelsius(value, unit).toFixed(2));

  const [value, step] = useSettledValue(inUnit(celsius ?? 0), (next) => {
    // A range is always sent whole.
    const others: StateChange = field === 'targetTemp' ? {} : { targetLow, targetHigh };
    onChange({ ...others, [field]: toCelsius(next, unit) });
  });
  if (!limits || celsius === undefined) return null;

  return (
    <Stepper
      label={t('controls.of', { action: t(`controls.${field}`), name: accessory.name })}
      value={value}
      min={inUnit(field === 'targetHigh' ? (targetLow ?? limits.min) : limits.min)}
      max={inUnit(field === 'targetLow' ? (targetHigh ?? limits.max) : limits.max)}
      step={Number((inUnit(limits.step) - inUnit(0)).toFixed(1))}
      describe={(shown) => `${number(shown, 1)}°`}
      onChange={step}
    />
  );
}
