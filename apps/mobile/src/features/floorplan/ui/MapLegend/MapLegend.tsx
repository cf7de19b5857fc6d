import { describeBand } from '@/hooks/format/describeBand';
import { useFormat } from '@/hooks/useFormat';
import { useMapFocusStore, useMapStore } from '@/store/mapStore';
import { Legend } from '@/ui/Legend';

/** On the Environment tab alone. */
export function MapLegend() {
  const format = useFormat();
  const aspect = useMapStore((state) => state.aspect);
  const isShown = useMapFocusStore(({ tab }) => tab === 'environment');
  return isShown && <Legend aspect={aspect} band={describeBand(aspect, format)} />;
}
