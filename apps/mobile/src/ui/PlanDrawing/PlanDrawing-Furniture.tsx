import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { drawFurniture } from './furnitureGlyphs';
import type { PlanLayerProps } from './PlanDrawing.typings';

const LINE_M = 0.028;

/** All of a floor's furniture, in two paths. */
export const PlanFurniture = memo(function PlanFurniture({ floor, colors }: PlanLayerProps) {
  if (floor.furniture.length === 0) return null;
  const glyphs = floor.furniture.map(drawFurniture);
  return (
    <G stroke={colors.furnitureLine} strokeWidth={LINE_M} strokeLinejoin="round">
      <Path d={glyphs.flatMap(({ body }) => body).join('')} fill={colors.furniture} />
      <Path d={glyphs.flatMap(({ detail }) => detail).join('')} fill="none" />
    </G>
  );
});
