import type { Point } from '@/domain/plan/plan.schema';

import type { Vec3 } from '../mesh/mesh.typings';

export interface Pose {
  /** The point that the camera circles. */
  x: number;
  /** Its height. */
  y: number;
  /** Along the plan's y. */
  z: number;
  /** Radians. At 0 the plan is the way up that the map has it. */
  yaw: number;
  /** Radians above the horizon. */
  pitch: number;
  /** Metres from that point. */
  distance: number;
}

/** The canvas, and what covers its edges, in points. */
export interface Frame {
  /** Of the canvas. */
  width: number;
  /** Of the canvas. */
  height: number;
  /** Covered along the top. */
  top: number;
  /** Covered along the bottom. */
  bottom: number;
  /** Covered along the left. */
  left: number;
  /** Covered along the right. */
  right: number;
}

/** A pose in a frame, worked out once so that many points can be projected. */
export interface Lens {
  /** Where the camera is. */
  eye: Vec3;
  /** The screen's right, in the house. */
  right: Vec3;
  /** The screen's up. */
  up: Vec3;
  /** From the house towards the camera. */
  back: Vec3;
  /** Focal length, in points. */
  focal: number;
  /** The middle of the uncovered part of the canvas. */
  centre: Point;
}

/** A long lens, as for a photograph of a model. */
const FOCAL_RATIO = 1.7;
const LEAST_ROOM = 80;

const dot = (p: Vec3, q: Vec3) => p[0] * q[0] + p[1] * q[1] + p[2] * q[2];

export function createLens({ x, y, z, yaw, pitch, distance }: Pose, frame: Frame): Lens {
  const [sin, cos, rise, run] = [Math.sin(yaw), Math.cos(yaw), Math.sin(pitch), Math.cos(pitch)];
  const back: Vec3 = [sin * run, rise, cos * run];
  return {
    eye: [x + back[0] * distance, y + back[1] * distance, z + back[2] * distance],
    right: [cos, 0, -sin],
    up: [-sin * rise, run, -cos * rise],
    back,
    focal: FOCAL_RATIO * Math.max(frame.width, frame.height),
    centre: {
      x: (frame.width + frame.left - frame.right) / 2,
      y: (frame.height + frame.top - frame.bottom) / 2,
    },
  };
}

/** Where a point shows on the canvas. Null behind the camera. */
export function project({ eye, right, up, back, focal, centre }: Lens, point: Vec3): Point | null {
  const offset: Vec3 = [point[0] - eye[0], point[1] - eye[1], point[2] - eye[2]];
  const depth = -dot(offset, back);
  if (depth <= 0) return null;
  return {
    x: centre.x + (dot(offset, right) * focal) / depth,
    y: centre.y - (dot(offset, up) * focal) / depth,
  };
}

/** The place on the plan that shows at a point of the canvas, at a given height. */
export function unproject(lens: Lens, point: Point, height: number): Point | null {
  const { eye, right, up, back, focal, centre } = lens;
  const [u, v] = [(point.x - centre.x) / focal, (centre.y - point.y) / focal];
  const ray = (axis: 0 | 1 | 2) => right[axis] * u + up[axis] * v - back[axis];
  const reach = (height - eye[1]) / ray(1);
  if (!(reach > 0 && reach < Infinity)) return null;
  return { x: eye[0] + ray(0) * reach, y: eye[2] + ray(2) * reach };
}

/** The nearest pose, from a given side, that shows every point in the uncovered part of a frame. */
export function fitPose(points: readonly Vec3[], yaw: number, pitch: number, frame: Frame): Pose {
  const { right, up, back, focal } = createLens(
    { x: 0, y: 0, z: 0, yaw, pitch, distance: 0 },
    frame,
  );
  const most = (measure: (point: Vec3) => number) =>
    points.reduce((best, point) => Math.max(best, measure(point)), -Infinity);

  // Two planes of the view's pyramid, pushed in until each touches a point, meet at the camera.
  function fitAxis(axis: Vec3, room: number) {
    const slope = Math.max(room, LEAST_ROOM) / 2 / focal;
    const high = most((point) => dot(point, axis) + slope * dot(point, back));
    const low = most((point) => slope * dot(point, back) - dot(point, axis));
    return { middle: (high - low) / 2, depth: (high + low) / (2 * slope) };
  }
  const across = fitAxis(right, frame.width - frame.left - frame.right);
  const upwards = fitAxis(up, frame.height - frame.top - frame.bottom);
  const pivot = (most((point) => dot(point, back)) - most((point) => -dot(point, back))) / 2;
  const at = (axis: 0 | 1 | 2) =>
    right[axis] * across.middle + up[axis] * upwards.middle + back[axis] * pivot;
  const distance = Math.max(across.depth, upwards.depth) - pivot;
  return { x: at(0), y: at(1), z: at(2), yaw, pitch, distance };
}
