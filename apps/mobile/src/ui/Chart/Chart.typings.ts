import type { SeriesPoint, TimeSpan } from '@/domain/history/history.typings';

export interface ChartBand {
  /** Its lower edge, which may be -Infinity. */
  min: number;
  /** Its upper edge, which may be Infinity. */
  max: number;
  /** Washed behind the line. */
  color: string;
}

export interface ChartTick {
  /** Epoch milliseconds. */
  at: number;
  /** Under the plot. */
  label: string;
}

export interface ChartProps {
  /** In the unit that is shown. Nothing is drawn unless one has a value. */
  points: SeriesPoint[];
  /** From the left edge to the right. */
  span: TimeSpan;
  /** The value axis covers at least this much. */
  leastSpread: number;
  /** Drawn as far as they are in view. */
  bands: ChartBand[];
  /** Along the time axis. */
  timeTicks: ChartTick[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Words a tick of the value axis. */
  describeTick(value: number): string;
  /** The instant under the finger, or null. */
  cursorAt: number | null;
  /** As a finger or the mouse moves over the plot, and with null when it leaves. */
  onCursorChange(at: number | null): void;
}
