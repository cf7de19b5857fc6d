import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { toLayer } from '../camera';
import { styles } from '../Viewport.styles';
import type { Frame } from '../Viewport.typings';

/** A drawing in metres. It covers only the frame's window, since Android makes it one bitmap. */
export function ViewportSvg({ frame, children }: { frame: Frame; children: ReactNode }) {
  const { x, y, width, height } = frame.window;
  const corner = toLayer(frame, frame.window);
  return (
    <View aria-hidden style={[styles.svg, { left: corner.x, top: corner.y }]}>
      <Svg
        width={width * frame.scale}
        height={height * frame.scale}
        viewBox={`${x} ${y} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
