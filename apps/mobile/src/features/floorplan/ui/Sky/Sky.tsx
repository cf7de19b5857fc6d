import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { GLOW_DAYLIGHT } from '@/domain/sun';
import { useDaylight } from '@/hooks/useDaylight';
import { getSkyColors, useScheme } from '@/theme';

/** The map's background, which follows the sun. */
export const Sky = memo(function Sky() {
  const [top, bottom] = getSkyColors(useScheme(), useDaylight(), GLOW_DAYLIGHT);
  return (
    <View aria-hidden testID="sky" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={top} />
            <Stop offset={1} stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
      </Svg>
    </View>
  );
});
