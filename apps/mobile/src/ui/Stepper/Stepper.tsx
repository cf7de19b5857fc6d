import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clamp } from '@/domain/geometry/vector';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { styles } from './Stepper.styles';
import type { StepperProps } from './Stepper.typings';

export function Stepper(props: StepperProps) {
  const { label, value, min, max, step, describe, onChange, disabled } = props;
  const { t } = useTranslation();
  const stepBy = (steps: number) => {
    const next = Number(((Math.round(value / step) + steps) * step).toFixed(3));
    onChange(clamp(next, min, max));
  };
  return (
    <View role="group" aria-label={label} testID={props.testID} style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="outlined"
        label={t('common.lower', { name: label })}
        disabled={disabled || value <= min}
        onPress={() => stepBy(-1)}
      />
      <Text variant="heading" aria-live="polite" style={styles.value}>
        {describe(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="outlined"
        label={t('common.raise', { name: label })}
        disabled={disabled || value >= max}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}
