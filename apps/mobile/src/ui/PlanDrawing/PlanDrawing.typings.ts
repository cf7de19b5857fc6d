import type { FloorGeometry } from '@/domain/geometry/geometry.typings';
import type { PlanColors } from '@/theme';

/** `secure` and `unlocked` are closed; `silent` has a sensor that does not answer. */
export type OpeningStatus = 'open' | 'unlocked' | 'secure' | 'silent';

export interface PlanLayerProps {
  /** The floor to draw, in metres. */
  floor: FloorGeometry;
  /** The light or the dark set. */
  colors: PlanColors;
}

export interface PlanFloorsProps extends PlanLayerProps {
  /** Colours that replace the usual floor, by the id of the drawn room. */
  fills?: Readonly<Record<string, string | undefined>>;
}

export interface PlanOpeningsProps extends PlanLayerProps {
  /** By opening id. One with no status is drawn neutral. */
  statuses?: Readonly<Record<string, OpeningStatus | undefined>>;
}
