import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';

import { TOUCH_TARGET, usePalette } from '@/theme';

import type { SliderTrackProps } from '../Slider.typings';

export function SliderTrack(props: SliderTrackProps) {
  const { label, value, valueText, min, max, step = 1, onSlide, onRelease } = props;
  const palette = usePalette();
  // Writing the value back during a drag makes the native thumb stutter.
  const [valueAtGrab, setValueAtGrab] = useState<number | null>(null);
  const isHeld = useRef(false);

  return (
    <NativeSlider
      testID={props.testID}
      disabled={props.disabled}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={valueAtGrab ?? value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={palette.accentWash}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accentWash}
      style={{ height: TOUCH_TARGET }}
      onSlidingStart={() => {
        isHeld.current = true;
        setValueAtGrab(value);
      }}
      // A screen reader changes the value without ever grabbing the thumb.
      onValueChange={(next) => (isHeld.current ? onSlide(next) : onRelease(next))}
      onSlidingComplete={(next) => {
        isHeld.current = false;
        setValueAtGrab(null);
        onRelease(next);
      }}
    />
  );
}
