import { TextInput, View } from 'react-native';

import { usePalette, useScheme } from '@/theme';

import { Text } from '../Text';
import { styles } from './Field.styles';
import type { FieldProps } from './Field.typings';

export function Field({ label, hint, error, isLabelHidden, style, ...rest }: FieldProps) {
  const palette = usePalette();
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: error ? palette.danger : palette.outline,
  };
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <TextInput
        {...rest}
        aria-label={label}
        keyboardAppearance={useScheme()}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accentWash}
        style={[styles.input, colors]}
      />
      {!!error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
