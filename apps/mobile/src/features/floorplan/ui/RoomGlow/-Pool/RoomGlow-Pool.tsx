import { memo, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Glow } from '../../../lib/roomGlows';

const REACH_M = { dim: 2.2, full: 4.4 };
const OPACITY = { dim: 0.2, full: 0.68 };

interface RoomGlowPoolProps extends Omit<Glow, 'lampId'> {
  /** The room's shape. */
  path: string;
}

const byStrength = ({ dim, full }: typeof REACH_M, strength: number) =>
  dim + (full - dim) * strength;

/** One lamp's light, which a change in its neighbours does not build again. */
export const RoomGlowPool = memo(function RoomGlowPool(props: RoomGlowPoolProps) {
  const { x, y, color, strength, path } = props;
  const id = `glow${useId().replace(/\W/g, '')}`;
  const opacity = byStrength(OPACITY, strength);
  return (
    <>
      <Defs>
        <RadialGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          cx={x}
          cy={y}
          r={byStrength(REACH_M, strength)}
        >
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.45} />
          <Stop offset={1} stopColor={color} stopOpacity={opacity * 0.08} />
        </RadialGradient>
      </Defs>
      <Path d={path} fill={`url(#${id})`} fillRule="evenodd" />
    </>
  );
});
