import { View } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from '../Toggle.styles';

/** The web's Switch holds a checkbox, which may not nest inside another control. */
export function ToggleTrack({ isOn }: { isOn: boolean }) {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: isOn ? palette.accentWash : palette.outline }]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}
