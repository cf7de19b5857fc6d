import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { HOUR, MINUTE, moment } from '@/domain/time';
import { usePalette, useScheme } from '@/theme';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './TimeField.styles';
import type { TimeFieldProps } from './TimeField.typings';

/** The system's own time picker: in place on iOS, as a dialog on Android. */
export function TimeField({ label, value, onChange, uses24Hours = true, testID }: TimeFieldProps) {
  const palette = usePalette();
  const scheme = useScheme();
  const picker = {
    mode: 'time' as const,
    // Any day will do on which no clocks change.
    value: new Date(2001, 0, 15, 0, Math.floor(value / MINUTE)),
    onValueChange: (_: unknown, date: Date) =>
      onChange(date.getHours() * HOUR + date.getMinutes() * MINUTE),
  };
  const shown = moment.utc(value).format(uses24Hours ? 'HH:mm' : 'h:mm A');

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          accentColor={palette.accent}
          themeVariant={scheme}
          accessibilityLabel={label}
          testID={testID}
        />
      ) : (
        <Tappable
          label={`${label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hours })}
          testID={testID}
          style={[styles.box, { backgroundColor: palette.surface, borderColor: palette.outline }]}
        >
          <Text>{shown}</Text>
        </Tappable>
      )}
    </View>
  );
}
