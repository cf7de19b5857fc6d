import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePalette } from '@/theme';

import { DragSurface } from '../DragSurface';
import { Tappable } from '../Tappable';
import { styles } from './PullUpPanel.styles';
import type { PullUpPanelProps } from './PullUpPanel.typings';
import { usePanelDrag } from './usePanelDrag';

/**
 * A panel along the bottom of its parent that leaves the rest touchable. While it is low, a drag
 * anywhere pulls it up. Once raised its content scrolls, and its grip pulls it down.
 */
export function PullUpPanel(props: PullUpPanelProps) {
  const { isRaised, onRaisedChange, children } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { sizing, gripDrag, bodyDrag, wasDragged } = usePanelDrag(props);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (!isRaised) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isRaised]);
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <Animated.View style={[styles.panel, colors, sizing]}>
      <DragSurface gesture={gripDrag}>
        <Tappable
          testID="panel-handle"
          label={t(isRaised ? 'common.collapse' : 'common.expand')}
          aria-expanded={isRaised}
          onPress={() => wasDragged() || onRaisedChange(!isRaised)}
          hitSlop={12}
          style={styles.grip}
        >
          <View style={[styles.handle, { backgroundColor: palette.outline }]} />
        </Tappable>
      </DragSurface>
      <ScrollView
        ref={scroller}
        scrollEnabled={isRaised}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <GestureDetector gesture={bodyDrag} touchAction={isRaised ? 'pan-y' : 'pan-x'}>
          <View collapsable={false} style={styles.body}>
            {children}
          </View>
        </GestureDetector>
      </ScrollView>
    </Animated.View>
  );
}
