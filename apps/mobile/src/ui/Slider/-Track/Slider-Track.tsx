import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';

import { TOUCH_TARGET, usePalette } from '@/theme';

import type { SliderTrackProps } from '../Slider.typings';

export function SliderTrack(props: SliderTrackProps) {
  const { label, value, valueText, min, max, step = 1, onSlide, onRelease } = props;
  const palette = usePalette();
  // Writing the value back during a drag makes the native thumb stutter.
  const [valueAtGrab, setValueAtGrab] = useState<number | null>(null);
  const grabbedAt = useRef<number | null>(null);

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
      onSlidingStart={(start) => {
        grabbedAt.current = start;
        setValueAtGrab(value);
      }}
      // A screen reader changes the value without ever grabbing the thumb.
      onValueChange={(next) => (grabbedAt.current === null ? onRelease(next) : onSlide(next))}
      onSlidingComplete={(next) => {
        // iOS also reports a touch that turned into a scroll, which must send nothing.
        if (next === grabbedAt.current) onSlide(null);
        else onRelease(next);
        grabbedAt.current = null;
        setValueAtGrab(null);
      }}
    />
  );
}
