import { Switch, View } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from '../Toggle.styles';

export function ToggleTrack({ isOn }: { isOn: boolean }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={isOn}
        trackColor={{ true: palette.accentWash, false: palette.outline }}
        thumbColor={styles.thumb.backgroundColor}
      />
    </View>
  );
}
