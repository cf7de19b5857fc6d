import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Display } from '@/domain/services/rest.typings';

import { keepAwake } from './keepAwake';

// In turn, or a quick wake and rest would take the dimmed level for the user's own.
let queue: Promise<void> = Promise.resolve();
function enqueue(step: () => Promise<void>) {
  queue = queue.then(step).catch(() => undefined);
}

export const display: Display = {
  hasBacklight: true,
  keepAwake,
  dim(level) {
    let before: number | undefined;
    enqueue(async () => {
      before = await getBrightnessAsync();
      await setBrightnessAsync(Math.min(level, before));
    });
    return () =>
      enqueue(async () => {
        // Android overrides the level for this window only. iOS changes the device's own.
        if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
        else if (before !== undefined) await setBrightnessAsync(before);
      });
  },
};
