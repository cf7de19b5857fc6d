import type { Vec3 } from '../mesh/mesh.typings';
import type { Arrangement } from '../stage/shelves';
import { fitPose, type Frame, type Pose } from './camera';
import { TOP_PITCH } from './cameraRig';

export type View = Pick<Pose, 'yaw' | 'pitch'>;

/** The way up that the map has. */
export const TOP_VIEW: View = { yaw: 0, pitch: TOP_PITCH };

const PITCHES: Record<Arrangement, number> = { single: 0.84, stacked: 0.4, apart: 0.58 };
const UPRIGHT_PITCH = 0.96;
const USUAL_YAW = 0.5;
const OTHER_YAWS = [0.3, 1.25];
/** Another side has to show the house this much larger to be worth the turn away from the map's. */
const WORTH_TURNING = 1.15;

/** A corner view. A long house is turned to lie along the longer side of the screen. */
export function chooseView(extent: readonly Vec3[], arrangement: Arrangement, frame: Frame): View {
  const isUpright = frame.height - frame.top - frame.bottom > frame.width;
  const pitch = isUpright && arrangement === 'single' ? UPRIGHT_PITCH : PITCHES[arrangement];
  const getDistance = (yaw: number) => fitPose(extent, yaw, pitch, frame).distance;
  const [other] = [...OTHER_YAWS].sort((p, q) => getDistance(p) - getDistance(q));
  const isBetter = getDistance(other!) * WORTH_TURNING < getDistance(USUAL_YAW);
  return { yaw: isBetter ? other! : USUAL_YAW, pitch };
}
