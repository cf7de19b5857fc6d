import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/services/device.typings';

export function readDeviceLocale(): DeviceLocale {
  const spoken = getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'it');
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    language: spoken ?? 'en',
    timeZone: timeZone ?? 'UTC',
    uses24Hours: uses24hourClock ?? true,
  };
}
