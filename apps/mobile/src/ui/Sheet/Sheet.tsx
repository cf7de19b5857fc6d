import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, useLayout, usePalette } from '@/theme';

import { KeyboardAvoider } from '../Keyboard';
import { OverlayOutlet, SEE_THROUGH_MODAL } from '../Overlay';
import { SheetHeader } from '../SheetHeader';
import { styles } from './Sheet.styles';
import type { SheetProps } from './Sheet.typings';
import { useSheetDrag } from './useSheetDrag';

/** Modal: from the bottom on a phone, centred on a tablet. It is open while it is rendered. */
export function Sheet({ children, testID, ...header }: SheetProps) {
  const { title, onClose } = header;
  const palette = usePalette();
  const isCentred = useLayout().hasRail;
  const { bottom } = useSafeAreaInsets();
  const { drag, slide } = useSheetDrag(onClose, !isCentred);
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <Modal {...SEE_THROUGH_MODAL} aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        <KeyboardAvoider style={[styles.stage, isCentred && styles.stageCentred]}>
          <Animated.View
            testID={testID}
            style={[styles.sheet, isCentred && styles.sheetCentred, colors, slide]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                {!isCentred && (
                  <View style={[styles.handle, { backgroundColor: palette.outline }]} />
                )}
                <SheetHeader {...header} />
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.body, { paddingBottom: bottom + SPACE.lg }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoider>
        <OverlayOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}
