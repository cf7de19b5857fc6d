import { useImperativeHandle, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DragSurface } from '../DragSurface';
import { useSize, type Size } from '../Size';
import { toPlan } from './camera';
import { getZoomHint } from './layerHints';
import { useCamera } from './useCamera';
import { useCameraGestures } from './useCameraGestures';
import { useWheel } from './useWheel';
import { styles } from './Viewport.styles';
import type { ViewportProps } from './Viewport.typings';

/** The moving layer is laid out at this many points per metre, and scaled from there. */
const BASE_SCALE = 40;

/** A plan that pans and zooms. It moves as one layer, and is laid out afresh when it comes to rest. */
export function Viewport(props: ViewportProps) {
  const [size, measuring] = useSize();
  return (
    <View {...measuring} testID={props.testID} style={styles.viewport}>
      {size && <MeasuredViewport {...props} size={size} />}
    </View>
  );
}

function MeasuredViewport(props: ViewportProps & { size: Size }) {
  const { ref, extent, gesture, onTap, children } = props;
  const surface = useRef<View>(null);
  const rig = useCamera(props);
  const { camera, scale, window } = rig;
  const { moves, isMoving, lockPan } = useCameraGestures(rig);
  useWheel(surface, rig.zoomAt);
  useImperativeHandle(ref, () => ({
    fit: rig.fit,
    lockPan,
    toPlan: (point) => toPlan(camera.get(), point),
  }));

  const moving = useAnimatedStyle(() => {
    const now = camera.get();
    return {
      ...getZoomHint(now.scale !== scale),
      transform: [
        { translateX: now.x + extent.x * now.scale },
        { translateY: now.y + extent.y * now.scale },
        { scale: now.scale / BASE_SCALE },
      ],
    };
  });
  const frame = useMemo(
    () => ({ scale, extent, window, isMoving }),
    [scale, extent, window, isMoving],
  );
  const sizeAt = (perMetre: number) => ({
    width: extent.width * perMetre,
    height: extent.height * perMetre,
  });

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (isMoving()) return;
    surface.current?.measure((_x, _y, _width, _height, left, top) =>
      onTap?.(toPlan(camera.get(), { x: pageX - left, y: pageY - top })),
    );
  }

  return (
    <DragSurface
      ref={surface}
      gesture={gesture ? Gesture.Simultaneous(moves, gesture) : moves}
      style={StyleSheet.absoluteFill}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={handlePress} style={styles.viewport}>
        <Animated.View style={[styles.layer, sizeAt(BASE_SCALE), moving]}>
          {/* React undoes the scale in the very commit that lays out for it, so nothing jumps. */}
          <View
            style={[styles.layer, sizeAt(scale), { transform: [{ scale: BASE_SCALE / scale }] }]}
          >
            {children(frame)}
          </View>
        </Animated.View>
      </Pressable>
    </DragSurface>
  );
}
