import { useState } from 'react';
import { View } from 'react-native';

import { Slider, type SliderProps } from '@/ui/Slider';
import { Text } from '@/ui/Text';

import { styles } from '../StateControls.styles';

/** A slider under its name and value. With no value known, it shows none. */
export function StateControlsLevel(props: Omit<SliderProps, 'value'> & { value?: number }) {
  const { label, value, min, describe } = props;
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  return (
    <View>
      <View aria-hidden style={styles.line}>
        <Text variant="name">{label}</Text>
        {shown !== undefined && <Text tone="muted">{describe(shown)}</Text>}
      </View>
      <Slider {...props} value={value ?? min} onPreview={setDragged} />
    </View>
  );
}
