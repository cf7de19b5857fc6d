import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, useLayout, usePalette } from '@/theme';

import { DragSurface } from '../DragSurface';
import { KeyboardAvoider } from '../Keyboard';
import { OverlayOutlet, SEE_THROUGH_MODAL } from '../Overlay';
import { SheetTitleBar } from '../SheetTitleBar';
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
            <DragSurface gesture={drag}>
              {!isCentred && <View style={[styles.handle, { backgroundColor: palette.outline }]} />}
              <SheetTitleBar {...header} />
            </DragSurface>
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
