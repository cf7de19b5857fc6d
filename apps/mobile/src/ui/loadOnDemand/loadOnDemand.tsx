import { useEffect, useState, type ComponentType } from 'react';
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

/**
 * A screen whose code a browser fetches when it first opens, so that the map starts sooner.
 * Suspense would hold the spinner for 300 ms at least.
 */
export function loadOnDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let known: { Screen: ComponentType<Props> } | null = null;
  const loadOnce = async () => (known ??= { Screen: await load() });
  return function OnDemand(props: Props) {
    const [loaded, setLoaded] = useState(known);
    const [failure, setFailure] = useState<unknown>(null);
    useEffect(() => void loadOnce().then(setLoaded, setFailure), []);
    // The error boundary offers to try again.
    if (failure) throw failure;
    return loaded ? <loaded.Screen {...props} /> : <Waiting />;
  };
}
