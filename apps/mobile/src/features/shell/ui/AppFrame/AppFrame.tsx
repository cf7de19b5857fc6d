import { usePathname } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SchemeContext, useScheme } from '@/theme';

import { useLinkProblem } from '../../lib/useLinkProblem';
import { LinkNotice } from '../LinkNotice';

/** Holds every screen of an open home, under the notice of a lost link. */
export function AppFrame({ children }: { children: ReactNode }) {
  const problem = useLinkProblem();
  const insets = useSafeAreaInsets();
  const left = useMemo(() => (problem ? { ...insets, top: 0 } : insets), [problem, insets]);
  const scheme = useScheme();
  const isResting = usePathname() === '/rest';
  return (
    <View style={{ flex: 1 }}>
      <SchemeContext value={isResting ? 'dark' : scheme}>
        {problem && <LinkNotice problem={problem} />}
      </SchemeContext>
      <SafeAreaInsetsContext value={left}>
        <View style={{ flex: 1 }}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}
