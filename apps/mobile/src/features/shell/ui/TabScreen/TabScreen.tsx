import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/theme';

import { ScreenGate } from '../ScreenGate';
import { styles } from './TabScreen.styles';

/** A destination's screen. The tabs or the rail have taken one edge's safe area already. */
export function TabScreen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  const left = useMemo(() => ({ ...insets, [hasRail ? 'left' : 'bottom']: 0 }), [insets, hasRail]);
  return (
    <SafeAreaInsetsContext value={left}>
      <View style={useIsFocused() ? styles.shown : styles.behind}>
        <ScreenGate>{children}</ScreenGate>
      </View>
    </SafeAreaInsetsContext>
  );
}
