import type { FloorInView } from '@/hooks/useFloorInView';

export interface FloorMapProps {
  /** What to draw. */
  floor: FloorInView;
  /** Raising it brings a view that the user moved back to where it started. */
  fitCount: number;
  /** Points along the top that something else covers. */
  insetTop?: number;
  /** The same along the bottom. */
  insetBottom?: number;
  /** The same along each side. */
  insetSides?: number;
  /** The user panned or zoomed. */
  onMoved(): void;
}
