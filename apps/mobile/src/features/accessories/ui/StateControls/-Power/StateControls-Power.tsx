import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import type { ControlProps } from '../../../lib/control.typings';
import { getBrightness, toDimming } from '../../../lib/dimming';
import { StateControlsColors } from '../-Colors';
import { StateControlsLevel } from '../-Level';
import { styles } from '../StateControls.styles';

/** Lights, outlets and fans. */
export function StateControlsPower(props: ControlProps) {
  const { accessory, state, onChange } = props;
  const { t, percent, number } = useFormat();
  const { power, brightness, kelvin, color, speedStep } = accessory.traits;
  const scale = { min: 0, max: 100, describe: percent };
  return (
    <>
      {power && (
        <View style={styles.line}>
          <Text variant="name">{t('controls.power')}</Text>
          <Toggle
            label={t('controls.power')}
            value={state.on === true}
            onChange={(on) => onChange({ on })}
          />
        </View>
      )}
      {brightness && (
        <StateControlsLevel
          {...scale}
          label={t('controls.brightness')}
          value={getBrightness(state)}
          onCommit={(level) => onChange(toDimming(level))}
        />
      )}
      {speedStep !== undefined && (
        <StateControlsLevel
          label={t('controls.speed')}
          min={0}
          max={Math.round(100 / speedStep)}
          describe={(steps) => percent(Math.min(100, steps * speedStep))}
          value={state.on ? state.speed && Math.round(state.speed / speedStep) : 0}
          onCommit={(steps) => {
            const speed = Math.min(100, Math.floor(steps * speedStep + 0.01));
            onChange(speed > 0 ? { on: true, speed } : { on: false });
          }}
        />
      )}
      {kelvin && (
        <StateControlsLevel
          {...kelvin}
          step={10}
          label={t('controls.warmth')}
          describe={(value) => t('controls.kelvin', { value: number(value) })}
          value={state.on ? state.kelvin : undefined}
          onCommit={(value) => onChange({ on: true, kelvin: value })}
        />
      )}
      {color && <StateControlsColors {...props} />}
    </>
  );
}
