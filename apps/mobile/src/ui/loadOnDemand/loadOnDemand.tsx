import { lazy, Suspense, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme';

import { styles } from './loadOnDemand.styles';

function Waiting() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.waiting, { backgroundColor: palette.page }]}>
      <ActivityIndicator color={palette.accent} aria-label={t('common.loading')} />
    </View>
  );
}

/** A screen whose code a browser fetches when it first opens, so that the map starts sooner. */
export function loadOnDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Screen = lazy(async () => ({ default: await load() }));
  return function OnDemand(props: Props) {
    return (
      <Suspense fallback={<Waiting />}>
        <Screen {...props} />
      </Suspense>
    );
  };
}
