import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout, usePalette } from '@/theme';

import { ScreenHeader } from '../ScreenHeader';
import { styles } from './Workbench.styles';

interface WorkbenchProps extends ComponentProps<typeof ScreenHeader> {
  /** The plan being worked on. */
  children: ReactNode;
  /** Its controls. They get a fixed size, so that the plan never shifts under a finger. */
  panel: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}

/** A screen for working on the plan, with a panel below it, or beside it where there is room. */
export function Workbench({ children, panel, testID, ...header }: WorkbenchProps) {
  const { page, surface, border: borderColor } = usePalette();
  const { width, height } = useWindowDimensions();
  const isBeside = useLayout().hasSidePanel || width > height;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
  const panelLook = { backgroundColor: surface, borderColor, paddingBottom: bottom };
  return (
    <View testID={testID} style={[styles.fill, safeArea, { backgroundColor: page }]}>
      <View style={[styles.header, { borderColor }]}>
        <ScreenHeader {...header} />
      </View>
      <View style={isBeside ? styles.beside : styles.fill}>
        <View style={styles.fill}>{children}</View>
        <View style={[isBeside ? styles.sidePanel : styles.bottomPanel, panelLook]}>{panel}</View>
      </View>
    </View>
  );
}
