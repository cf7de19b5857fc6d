import { useState } from 'react';
import { View } from 'react-native';

import { moment } from '@/domain/time';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE, usePalette, useScheme } from '@/theme';

import { Text } from '../Text';
import { styles } from './TimeField.styles';
import type { TimeFieldProps } from './TimeField.typings';

export function TimeField({ label, value, onChange, testID }: TimeFieldProps) {
  const palette = usePalette();
  // The input is empty while one of its parts is being retyped, and has to stay so.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <input
        type="time"
        aria-label={label}
        data-testid={testID}
        value={isIncomplete ? '' : moment.utc(value).format('HH:mm')}
        onChange={({ target }) => {
          setIsIncomplete(target.value === '');
          if (target.value !== '') onChange(target.valueAsNumber);
        }}
        onBlur={() => setIsIncomplete(false)}
        style={{
          boxSizing: 'border-box',
          minHeight: TOUCH_TARGET,
          padding: `0 ${SPACE.md}px`,
          border: `1px solid ${palette.outline}`,
          borderRadius: RADIUS.field,
          background: palette.surface,
          color: palette.text,
          colorScheme: useScheme(),
          fontFamily: TYPE.body.fontFamily,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </View>
  );
}
