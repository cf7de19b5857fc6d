import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { usePalette } from '@/theme';

import { Card } from '../Card';
import { KeyboardAvoider } from '../Keyboard';
import { Text } from '../Text';
import { DialogLayer } from './-Layer';
import { styles } from './Dialog.styles';

interface DialogProps {
  /** Its heading and accessible name. */
  title: string;
  /** Under the title. */
  message?: string;
  /** Back or Escape. A tap beside it does nothing. */
  onDismiss(): void;
  /** Fields and buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const palette = usePalette();
  return (
    <DialogLayer title={title} onDismiss={onDismiss}>
      <KeyboardAvoider style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stage}>
          <Card testID="dialog" style={styles.card}>
            <Text variant="reading" role="heading" aria-level={2}>
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoider>
    </DialogLayer>
  );
}
