import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { SEE_THROUGH_MODAL } from '../../Overlay';

interface DialogLayerProps {
  /** The dialog's accessible name. */
  title: string;
  /** Back, Escape, or VoiceOver's scrub. */
  onDismiss(): void;
  /** The scrim and the card. */
  children: ReactNode;
}

export function DialogLayer({ title, onDismiss, children }: DialogLayerProps) {
  // iOS loses track of a modal when a sheet opens or closes with it, as on a turn of the phone.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal {...SEE_THROUGH_MODAL} aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
