import { BANDS } from '@/domain/comfort/comfortBands';
import { fromCelsius } from '@/domain/comfort/temperatureUnit';
import { useFormat } from '@/hooks/useFormat';
import { useMapFocusStore, useMapStore } from '@/store/mapStore';
import { Legend } from '@/ui/Legend';

/** On the Environment tab alone. */
export function MapLegend() {
  const { number, unit } = useFormat();
  const aspect = useMapStore((state) => state.aspect);
  if (useMapFocusStore(({ tab }) => tab !== 'environment')) return null;
  const { temp, humidity } = BANDS;
  const bands = {
    temp: `${number(fromCelsius(temp.min, unit))}–${number(fromCelsius(temp.max, unit))} °${unit}`,
    humidity: `${humidity.min}–${humidity.max}%`,
    air: undefined,
  };
  return <Legend aspect={aspect} band={bands[aspect]} />;
}
