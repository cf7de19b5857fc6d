import type { Weather, WeatherSource } from '@/domain/services/rest.typings';

/** Serves what the platform's own feed last said. That feed has its own place, so none is used. */
export function createCachedWeather(readCache: () => Weather | null): WeatherSource {
  return { current: async () => readCache() };
}
