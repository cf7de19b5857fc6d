import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Weather } from '@/domain/services/rest.typings';
import { useHome } from '@/hooks/useHome';
import { useServices } from '@/hooks/useServices';
import { useWeatherStore } from '@/store/weatherStore';

/** Null while nothing is known. */
export function useWeather(): Weather | null {
  const { weather } = useServices();
  const { id, location } = useHome();
  const cached = useWeatherStore((state) => state.cached);
  const { data } = useQuery({
    queryKey: ['weather', id, location, cached],
    queryFn: () => weather.current(location?.latitude, location?.longitude),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? null;
}
