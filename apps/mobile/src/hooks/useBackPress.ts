import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { listenForBack } from './backListener';

/** While given and on the screen in front, takes Android's Back or a keyboard's Escape. */
export function useBackPress(onBack: (() => void) | null): void {
  useFocusEffect(useCallback(() => (onBack ? listenForBack(onBack) : undefined), [onBack]));
}
