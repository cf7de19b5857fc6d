import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False in the background, where iOS ends an app that draws. */
export function useAppActive(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
