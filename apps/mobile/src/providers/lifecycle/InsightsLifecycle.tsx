import { useEffect } from 'react';

import { useWeatherFeeds } from '@/hooks/useWeatherFeeds';
import { useWeatherStore } from '@/store/weatherStore';

/** Keeps the weather's cache filled, so that the rest screen has a value with no network. */
export function InsightsLifecycle() {
  const current = useWeatherFeeds().feed?.current;
  useEffect(() => {
    if (current) void useWeatherStore.save({ cached: current });
  }, [current]);
  return null;
}
