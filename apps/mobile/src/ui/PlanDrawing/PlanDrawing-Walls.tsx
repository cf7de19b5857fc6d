import { memo } from 'react';
import { Path } from 'react-native-svg';

import { shapesPath } from '@/domain/geometry/svgPath';

import type { PlanLayerProps } from './PlanDrawing.typings';

export const PlanWalls = memo(function PlanWalls({ floor, colors }: PlanLayerProps) {
  return <Path d={shapesPath(floor.walls)} fill={colors.wall} />;
});
