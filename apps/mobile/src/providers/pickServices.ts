import type { Services } from '@/hooks/services';
import { createChatClient, standInAi } from '@/services/ai';
import { deviceCalendar } from '@/services/calendar/deviceCalendar';
import { display } from '@/services/device/display';
import { files } from '@/services/device/files';
import { readDeviceLocale } from '@/services/device/locale';
import { network } from '@/services/device/network';
import { secrets } from '@/services/device/secrets';
import { deviceLocation } from '@/services/location/deviceLocation';
import { createHomeAssistant, findHub } from '@/services/platform/homeAssistant';
import { createCachedWeather } from '@/services/weather/cachedWeather';
import { useWeatherStore } from '@/store/weatherStore';

export function pickServices(): Services {
  return {
    secrets,
    network,
    locale: readDeviceLocale(),
    calendar: deviceCalendar,
    location: deviceLocation,
    files,
    weather: createCachedWeather(() => useWeatherStore.getState().cached),
    display,
    standInAi,
    createAiClient: createChatClient,
    findHub,
    createHub: createHomeAssistant,
  };
}
