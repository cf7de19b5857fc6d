import { lazy, Suspense } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';

import { styles } from './View3dRoute.styles';

const View3dScreen = lazy(async () => {
  const { View3dScreen: screen } = await import('../View3dScreen');
  return { default: screen };
});

/** three is a quarter of the app, so it loads only when this opens. */
export function View3dRoute() {
  const { t } = useFormat();
  const palette = usePalette();
  const waiting = (
    <View style={[styles.waiting, { backgroundColor: palette.page }]}>
      <ActivityIndicator color={palette.accent} aria-label={t('common.loading')} />
    </View>
  );
  return (
    <Suspense fallback={waiting}>
      <View3dScreen />
    </Suspense>
  );
}
