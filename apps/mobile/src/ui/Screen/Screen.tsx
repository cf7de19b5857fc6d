import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, usePalette } from '@/theme';

import { KeyboardScroll } from '../Keyboard';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';
import { styles } from './Screen.styles';

interface ScreenProps extends ScreenHeaderProps {
  /** Its sections. */
  children: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}

/** One scrolling column under a large title, clear of the system's bars and the keyboard. */
export function Screen({ children, testID, ...header }: ScreenProps) {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View testID={testID} style={[styles.screen, safeArea, { backgroundColor: palette.page }]}>
      <KeyboardScroll contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACE.xl }]}>
        <ScreenHeader {...header} />
        {children}
      </KeyboardScroll>
    </View>
  );
}
