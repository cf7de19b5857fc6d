import type { CSSProperties } from 'react';

import { DISABLED_OPACITY, TOUCH_TARGET, usePalette } from '@/theme';

import type { SliderTrackProps } from '../Slider.typings';

const TRACK = `height: 8px; border-radius: 4px;
  background: linear-gradient(to right, var(--fill) var(--share), var(--rest) var(--share));`;
const THUMB = `appearance: none; box-sizing: border-box; width: 26px; height: 26px; margin-top: -9px;
  border-radius: 13px; border: 2px solid var(--fill); background: white;`;
const CSS = `
.slider { appearance: none; width: 100%; height: ${TOUCH_TARGET}px; margin: 0; background: none;
  cursor: pointer; touch-action: pan-y; }
.slider:disabled { opacity: ${DISABLED_OPACITY}; }
.slider::-webkit-slider-runnable-track { ${TRACK} }
.slider::-moz-range-track { ${TRACK} }
.slider::-webkit-slider-thumb { ${THUMB} }
.slider::-moz-range-thumb { ${THUMB} }`;

/** The community slider takes no keyboard focus on the web, and tells a screen reader no value. */
export function SliderTrack(props: SliderTrackProps) {
  const { label, value, valueText, min, max, step = 1, onSlide, onRelease } = props;
  const palette = usePalette();
  // After the change event, if one is coming.
  const letGo = () => setTimeout(() => onSlide(null));
  const colors = {
    '--fill': palette.accentWash,
    '--rest': palette.border,
    '--share': `${((value - min) / (max - min)) * 100}%`,
  };

  return (
    <>
      <style href="slider" precedence="default">
        {CSS}
      </style>
      <input
        type="range"
        className="slider"
        style={colors as CSSProperties}
        data-testid={props.testID}
        disabled={props.disabled}
        aria-label={label}
        aria-valuetext={valueText}
        min={min}
        max={max}
        step={step}
        value={value}
        onChange={({ currentTarget }) => onSlide(currentTarget.valueAsNumber)}
        onPointerUp={letGo}
        onPointerCancel={letGo}
        // The DOM's own change event marks a release, by any kind of input. React does not pass it on.
        ref={(input) => {
          if (input) input.onchange = () => onRelease(input.valueAsNumber);
        }}
      />
    </>
  );
}
