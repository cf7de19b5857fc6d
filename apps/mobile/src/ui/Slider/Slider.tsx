import { useState } from 'react';

import { SliderTrack } from './-Track';
import type { SliderProps } from './Slider.typings';

/** Follows the finger, whatever `value` does meanwhile, and commits once on release. */
export function Slider({ value, onPreview, onCommit, describe, ...rest }: SliderProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  function preview(next: number | null) {
    setDragged(next);
    onPreview?.(next);
  }
  return (
    <SliderTrack
      {...rest}
      value={shown}
      valueText={describe(shown)}
      onSlide={preview}
      onRelease={(next) => {
        onCommit(next);
        preview(null);
      }}
    />
  );
}
