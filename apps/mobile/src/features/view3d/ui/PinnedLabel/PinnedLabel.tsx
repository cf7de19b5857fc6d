import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useSize } from '@/ui/Size';
import { Tappable, type TappableProps } from '@/ui/Tappable';

import type { Pin } from '../../lib/labels/labelBoard';
import { LabelHostContext } from '../../lib/labels/labelHost';
import { moveLabel } from '../../lib/labels/moveLabel';
import { styles } from './PinnedLabel.styles';

interface PinnedLabelProps extends TappableProps {
  /** Where in the house it belongs. */
  pin: Pin;
  /** Of two that meet, the lower rank gives way. */
  rank: number;
  /** Opens a device's controls. */
  onLongPress?(): void;
}

const LEAST_TARGET = 44;

/** A button that follows a place in the house. One that has given way shows again when focused. */
export function PinnedLabel(props: PinnedLabelProps) {
  const { pin, rank, style, children, onPress, onLongPress, ...rest } = props;
  const { level, x, y, height, sits } = pin;
  const { board, isMoving } = useRequiredContext(LabelHostContext);
  const holder = useRef<View>(null);
  const isUnseen = useRef(true);
  const [size, measuring] = useSize();
  const [isFocused, setIsFocused] = useState(false);

  useLayoutEffect(() => {
    if (!size) return undefined;
    return board.add({
      pin: { level, x, y, height, sits },
      rank: isFocused ? Number.MAX_SAFE_INTEGER : rank,
      size,
      move(corner) {
        isUnseen.current = corner === null;
        if (holder.current) moveLabel(holder.current, corner);
      },
    });
  }, [board, level, x, y, height, sits, rank, size, isFocused]);

  // No further than a thumb needs, or it would take taps meant for the label beside it.
  const reach = Math.max(0, Math.ceil((LEAST_TARGET - (size?.height ?? LEAST_TARGET)) / 2));

  return (
    <View ref={holder} collapsable={false} style={[styles.holder, { margin: -reach }]}>
      <Tappable
        {...rest}
        onPress={() => isMoving() || onPress()}
        onLongPress={onLongPress && (() => isMoving() || onLongPress())}
        onFocus={() => setIsFocused(isUnseen.current)}
        onBlur={() => setIsFocused(false)}
        style={{ padding: reach }}
      >
        <View {...measuring} style={style}>
          {children}
        </View>
      </Tappable>
    </View>
  );
}
