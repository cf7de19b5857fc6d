import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationSource } from '@/domain/services/whereabouts.typings';

/** About a kilometre, which moves a sunrise by seconds. */
const round = (degrees: number) => Math.round(degrees * 100) / 100;

export const deviceLocation: LocationSource = {
  async locate() {
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
      return { latitude: round(coords.latitude), longitude: round(coords.longitude) };
    } catch {
      return 'unavailable';
    }
  },
};
