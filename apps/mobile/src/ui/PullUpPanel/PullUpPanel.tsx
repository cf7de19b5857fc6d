import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MOTION_MS, usePalette } from '@/theme';

import { Tappable } from '../Tappable';
import { styles } from './PullUpPanel.styles';
import type { PullUpPanelProps } from './PullUpPanel.typings';

const MOTION = { duration: MOTION_MS };
const DRAG_SLOP: [number, number] = [-8, 8];

/** A bottom panel that leaves what is behind it touchable. It fills its parent. */
export function PullUpPanel(props: PullUpPanelProps) {
  const { lowHeight, highHeight, isRaised, onRaisedChange, onClose, children } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const heights = useMemo(
    () => [lowHeight, Math.max(highHeight, lowHeight + 1)],
    [lowHeight, highHeight],
  );

  return (
    <BottomSheet
      index={isRaised ? 1 : 0}
      snapPoints={heights}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      animationConfigs={MOTION}
      enablePanDownToClose={onClose !== undefined}
      // Sideways drags belong to the sliders and the ribbon inside.
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={null}
      onChange={(index) => (index < 0 ? onClose?.() : onRaisedChange(index === 1))}
    >
      <View
        style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.border }]}
      >
        <Tappable
          testID="panel-handle"
          label={t(isRaised ? 'common.collapse' : 'common.expand')}
          aria-expanded={isRaised}
          onPress={() => onRaisedChange(!isRaised)}
          hitSlop={12}
          style={styles.grip}
        >
          <View style={[styles.handle, { backgroundColor: palette.outline }]} />
        </Tappable>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {children}
        </BottomSheetScrollView>
      </View>
    </BottomSheet>
  );
}
