import { clamp } from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

import type { Vec3 } from '../mesh/mesh.typings';
import { createLens, fitPose, type Frame, type Lens, type Pose } from './camera';

export const TOP_PITCH = Math.PI / 2;
const LOWEST_PITCH = 0.2;
const NEAREST_M = 6;
/** How far out the user can zoom, against the distance that shows the house corner on. */
const FARTHEST = 1.8;
const RADIANS_PER_POINT = 0.007;
const LONGEST_FLING = 1;
/** The time in which two thirds of a move is made: under a finger, and in flight. */
const FOLLOW_S = 0.05;
const FLY_S = 0.14;
const NO_FRAME: Frame = { width: 1, height: 1, top: 0, bottom: 0, left: 0, right: 0 };

/** Moves each number towards its goal, and says whether any had far to go. */
function approach<T extends Record<keyof T, number>>(now: T, goal: T, share: number, near: number) {
  const keys = Object.keys(goal) as (keyof T)[];
  const isFar = keys.some((key) => Math.abs(goal[key] - now[key]) * (1 - share) > near);
  for (const key of keys) {
    now[key] = (isFar ? now[key] + (goal[key] - now[key]) * share : goal[key]) as T[keyof T];
  }
  return isFar;
}

/** A camera that eases towards a goal, within limits. Gestures and flights only move the goal. */
export class CameraRig {
  readonly pose: Pose = { x: 0, y: 0, z: 0, yaw: 0, pitch: 1, distance: 30 };
  readonly frame = { ...NO_FRAME };
  goal = { ...this.pose };
  goalFrame = NO_FRAME;

  private extent: readonly Vec3[] = [];
  private lag = FLY_S;

  getLens(): Lens {
    return createLens(this.pose, this.frame);
  }

  /** The points that the user cannot pan or zoom away from. */
  setExtent(points: readonly Vec3[]): void {
    this.extent = points;
  }

  /** What covers the canvas eases in. The canvas's own size changes at once. */
  setFrame(frame: Frame): void {
    this.goalFrame = frame;
    Object.assign(this.frame, { width: frame.width, height: frame.height });
  }

  /** By the shorter way round. */
  flyTo(pose: Pose): void {
    const turns = Math.round((this.pose.yaw - pose.yaw) / (2 * Math.PI));
    const distance = Math.max(pose.distance, NEAREST_M);
    this.goal = { ...pose, distance, yaw: pose.yaw + turns * 2 * Math.PI };
    this.lag = FLY_S;
  }

  /** By a drag, in points. */
  orbit({ x, y }: Point): void {
    this.goal.yaw -= x * RADIANS_PER_POINT;
    this.goal.pitch = clamp(this.goal.pitch + y * RADIANS_PER_POINT * 0.7, LOWEST_PITCH, TOP_PITCH);
    this.lag = FOLLOW_S;
  }

  /** Coasts round by a distance, in points. */
  fling(points: number): void {
    this.goal.yaw -= clamp(points * RADIANS_PER_POINT, -LONGEST_FLING, LONGEST_FLING);
    this.lag = FLY_S;
  }

  /** The house follows a drag, in points. */
  pan({ x, y }: Point): void {
    const { right, up, focal } = createLens(this.goal, this.goalFrame);
    const scale = this.goal.distance / focal;
    (['x', 'y', 'z'] as const).forEach((key, axis) => {
      const now = this.goal[key];
      const low = this.extent.reduce((least, point) => Math.min(least, point[axis]!), now);
      const high = this.extent.reduce((most, point) => Math.max(most, point[axis]!), now);
      this.goal[key] = clamp(now + (up[axis]! * y - right[axis]! * x) * scale, low, high);
    });
    this.lag = FOLLOW_S;
  }

  /** What shows at `about` stays there. */
  zoom(factor: number, about?: Point): void {
    const { goal, goalFrame } = this;
    const whole = fitPose(this.extent, Math.PI / 4, Math.PI / 4, goalFrame).distance;
    const farthest = Math.max(whole * FARTHEST, goal.distance);
    const distance = clamp(goal.distance / factor, NEAREST_M, farthest);
    const { centre } = createLens(goal, goalFrame);
    const { x, y } = about ?? centre;
    const share = 1 - distance / goal.distance;
    this.pan({ x: (centre.x - x) * share, y: (centre.y - y) * share });
    goal.distance = distance;
  }

  /** Says whether it is still on its way. An endless step arrives at once. */
  step(seconds: number): boolean {
    const share = 1 - Math.exp(-seconds / this.lag);
    const isTurning = approach(this.pose, this.goal, share, 0.004);
    return approach(this.frame, this.goalFrame, share, 0.5) || isTurning;
  }
}
