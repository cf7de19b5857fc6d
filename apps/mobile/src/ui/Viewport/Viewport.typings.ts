import type { ReactNode, Ref } from 'react';
import type { ComposedGesture, GestureType } from 'react-native-gesture-handler';

import type { Bounds } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';

/** What the content is laid out for. It changes only when the view comes to rest. */
export interface Frame {
  /** Points per metre. */
  scale: number;
  /** The layer covers this, so its origin is this box's corner. */
  extent: Bounds;
  /** The part worth drawing: what shows, and a margin. */
  window: Bounds;
  /** True if the touch now ending was a pan or a pinch, and so must not count as a tap. */
  isMoving(): boolean;
}

export interface ViewportHandle {
  /** Glides to show a box, in metres. */
  fit(bounds: Bounds): void;
  /** From points in the viewport to metres. */
  toPlan(point: Point): Point;
  /** While locked, one finger does not pan: a tool is using it. */
  lockPan(isLocked: boolean): void;
}

export interface ViewportProps {
  /** All that can be drawn, in metres. Keep it stable. */
  extent: Bounds;
  /** What to show. The view glides there whenever its identity, or the room for it, changes. */
  focus: Bounds;
  /** Points along the top that something else covers. */
  insetTop?: number;
  /** The same along the bottom. */
  insetBottom?: number;
  /** The same along each side. */
  insetSides?: number;
  /** Runs alongside pan and pinch. */
  gesture?: GestureType | ComposedGesture;
  /** A tap that nothing inside took, in metres. */
  onTap?(point: Point): void;
  /** The user moved the view. */
  onMoved?(): void;
  /** Absolutely placed views: see `ViewportSvg` and `toLayer`. */
  children(frame: Frame): ReactNode;
  /** Set once it has been measured. */
  ref?: Ref<ViewportHandle>;
  /** For end-to-end tests. */
  testID?: string;
}
