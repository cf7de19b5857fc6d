import { useRef, useState } from 'react';

import { SliderTrack } from './-Track';
import type { SliderProps } from './Slider.typings';

/** The thumb stays where it was let go until the new value has had time to come back. */
const HOLD_MS = 150;

/** Follows the finger, whatever `value` does meanwhile, and commits once on release. */
export function Slider({ value, onPreview, onCommit, describe, ...rest }: SliderProps) {
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  function preview(next: number | null) {
    clearTimeout(release.current);
    onPreview?.(next);
    if (next === null) release.current = setTimeout(() => setDragged(null), HOLD_MS);
    else setDragged(next);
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
