import { View } from 'react-native';

import { Chip } from '../Chip';
import { styles } from './Segmented.styles';
import type { SegmentedProps } from './Segmented.typings';

export function Segmented<T extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isTabs,
  disabled,
  style,
}: SegmentedProps<T>) {
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.row, style]}>
      {options.map(({ value: own, ...chip }) => (
        <Chip
          {...chip}
          key={String(own)}
          role={isTabs ? 'tab' : 'radio'}
          isSelected={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}
