import type { WeatherFeed } from '@/domain/outlook/outlook.typings';
import { MINUTE } from '@/domain/time/durations';
import { useWeatherStore } from '@/store/weatherStore';

import { useIsOnline } from './useIsOnline';
import { usePlatformQuery } from './usePlatformQuery';

/** The platform's own feeds, and the one in use. */
export function useWeatherFeeds(): { feeds: WeatherFeed[] | undefined; feed?: WeatherFeed } {
  const feedId = useWeatherStore((state) => state.feedId);
  const { data: feeds } = usePlatformQuery(['weather'], ({ platform }) => platform.listWeather(), {
    enabled: useIsOnline(),
    refetchInterval: 15 * MINUTE,
  });
  const feed = feeds?.find(({ id }) => id === feedId) ?? feeds?.find(({ current }) => current);
  return { feeds, feed };
}
