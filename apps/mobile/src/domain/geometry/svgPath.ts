import type { Point } from '../plan/plan.schema';
import type { Shape } from './geometry.typings';
import { ringsOf } from './polygon';
import { roundLength } from './vector';

export const formatPoint = ({ x, y }: Point) => `${roundLength(x)} ${roundLength(y)}`;

export const linePath = (points: readonly Point[]) => `M${points.map(formatPoint).join('L')}`;

export const ringPath = (ring: readonly Point[]) => `${linePath(ring)}Z`;

/** Holes run against their outline, so either fill rule draws this properly. */
export const shapesPath = (shapes: readonly Shape[]) => ringsOf(shapes).map(ringPath).join('');
