import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';

import { PALETTES, useScheme } from '@/theme';

export function NavigationTheme({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const theme = useMemo(() => {
    const stock = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { page, surface, text, border, accent } = PALETTES[scheme];
    const colors = { background: page, card: surface, text, border, primary: accent };
    return { ...stock, colors: { ...stock.colors, ...colors } };
  }, [scheme]);
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
