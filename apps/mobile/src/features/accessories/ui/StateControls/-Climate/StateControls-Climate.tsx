import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';

import type { ControlProps } from '../../../lib/control.typings';
import { TargetStepper, type TargetField } from '../../TargetStepper';
import { styles } from '../StateControls.styles';

const TARGET_FIELDS: TargetField[] = ['targetTemp', 'targetLow', 'targetHigh'];

export function StateControlsClimate(props: ControlProps) {
  const { accessory, state, onChange } = props;
  const { t } = useFormat();
  const { modes = [], target } = accessory.traits;
  return (
    <>
      {TARGET_FIELDS.filter((field) => target && state[field] !== undefined).map((field) => (
        <View key={field} style={styles.line}>
          <Text variant="name">{t(`controls.${field}`)}</Text>
          <TargetStepper {...props} field={field} />
        </View>
      ))}
      <View style={styles.group}>
        <Text variant="name">{t('controls.mode')}</Text>
        <Segmented
          label={t('controls.mode')}
          options={modes.map((value) => ({ value, label: t(`state.mode.${value}`) }))}
          value={state.mode}
          onChange={(mode) => onChange({ mode })}
        />
      </View>
    </>
  );
}
