import type { Vec3 } from '../mesh/mesh.typings';
import type { Arrangement } from '../stage/shelves';
import { fitPose, type Frame, type Pose } from './camera';
import { TOP_PITCH } from './cameraRig';

export type View = Pick<Pose, 'yaw' | 'pitch'>;

/** The way up that the map has. */
export const TOP_VIEW: View = { yaw: 0, pitch: TOP_PITCH };

const PITCHES: Record<Arrangement, number> = { single: 0.84, stacked: 0.4, apart: 0.58 };
const USUAL_YAW = 0.5;
/** On an upright screen, width is scarce and height is not. */
const UPRIGHT = { yaw: 0.3, extraPitch: 0.1 };
const OTHER_YAWS = [0.3, 1.3];
/** Another side has to show the house this much larger to be worth the turn away from the map's. */
const WORTH_TURNING = 1.15;

/** A corner view. A long house is turned to lie along the longer side of the screen. */
export function chooseView(extent: readonly Vec3[], arrangement: Arrangement, frame: Frame): View {
  const isUpright = frame.height - frame.top - frame.bottom > frame.width;
  // From higher up, each floor would hide more of the one below.
  const isSteeper = isUpright && arrangement === 'single';
  const pitch = PITCHES[arrangement] + (isSteeper ? UPRIGHT.extraPitch : 0);
  const usual = isUpright ? UPRIGHT.yaw : USUAL_YAW;
  const getDistance = (yaw: number) => fitPose(extent, yaw, pitch, frame).distance;
  const [other] = [...OTHER_YAWS].sort((p, q) => getDistance(p) - getDistance(q));
  const isBetter = getDistance(other!) * WORTH_TURNING < getDistance(usual);
  return { yaw: isBetter ? other! : usual, pitch };
}
