import type { ReactNode, RefObject } from 'react';

import type { Bounds, FloorGeometry } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';

import type { Frame, ViewportHandle } from '../Viewport';

export interface Aim {
  /** In metres. */
  point: Point;
  /** Half a touch target, in metres at the present zoom. */
  reach: number;
}

export interface CanvasDrag {
  move(to: Point): void;
  /** Null if it was interrupted, as by a second finger. */
  end(at: Point | null): void;
}

export interface PlanCanvasProps {
  /** What is drawn. */
  floor: FloorGeometry;
  /** Drawn faintly underneath, as a guide. */
  below?: FloorGeometry;
  /** Metres between grid lines, if there is a grid. */
  gridSize?: number;
  /** Colours that replace the usual floor, by room id. Keep it stable. */
  fills?: Record<string, string>;
  /** What to show. The view glides there when its identity changes. */
  focus: Bounds;
  /** Points along the top that something else covers. */
  insetTop?: number;
  /** Filled with the view's handle once it is measured. */
  viewport: RefObject<ViewportHandle | null>;
  /** A tap that nothing on the plan took. */
  onTap(aim: Aim): void;
  /** Asked as a finger comes down. Null lets the drag pan the view. */
  onDragStart(aim: Aim): CanvasDrag | null;
  /** Drawn over the plan. */
  children(frame: Frame): ReactNode;
  /** Controls and hints along the top, which stay put while the plan moves. */
  overlay: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}
