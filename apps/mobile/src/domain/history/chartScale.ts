import type { Range } from '../accessory/accessory.typings';
import type { TimeSpan } from './history.typings';
import type { KnownPoint } from './seriesValues';

/** Widens a range about its middle, so that a sensor's noise does not fill a chart. */
export function widenRange({ min, max }: Range, leastSpread: number): Range {
  const extra = Math.max(0, leastSpread - (max - min)) / 2;
  const low = min >= 0 ? Math.max(0, min - extra) : min - extra;
  return { min: low, max: Math.max(max + extra, low + leastSpread) };
}

/** Round values, at most six, from at or below a range to at or above it. */
export function listValueTicks({ min, max }: Range): number[] {
  const rough = (max - min) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10) * power;
  const first = Math.floor(min / step);
  return Array.from({ length: Math.ceil(max / step) - first + 1 }, (_, index) =>
    Number(((first + index) * step).toFixed(6)),
  );
}

/** Maps time and value onto a box, with y growing downwards. */
export function createScale(span: TimeSpan, range: Range, width: number, height: number) {
  const toX = (at: number) => ((at - span.from) / (span.to - span.from)) * width;
  const toY = (value: number) => ((range.max - value) / (range.max - range.min)) * height;
  const toPair = ({ at, value }: KnownPoint) => `${toX(at).toFixed(1)} ${toY(value).toFixed(1)}`;
  return {
    toX,
    toY,
    toPath: (lines: KnownPoint[][]) =>
      lines.map((line) => `M${line.map(toPair).join('L')}`).join(''),
  };
}
