import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { NIGHT_BRIGHTNESS } from '@/domain/rest/restRules';
import { useServices } from '@/hooks/useServices';

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

/** Holds the screen awake and dimmed only while this screen, and the app, are in front. */
export function useRestingDisplay(isDimmed: boolean): void {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const isShown = useSyncExternalStore(watchAppState, isInForeground) && isFocused;
  useEffect(() => (isShown ? display.keepAwake() : undefined), [display, isShown]);
  useEffect(
    () => (isShown && isDimmed ? display.dim(NIGHT_BRIGHTNESS) : undefined),
    [display, isShown, isDimmed],
  );
}
