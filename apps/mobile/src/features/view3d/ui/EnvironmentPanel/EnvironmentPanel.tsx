import { View } from 'react-native';

import { ASPECTS } from '@/domain/comfort/comfortBands';
import { describeBand } from '@/hooks/format/describeBand';
import { useFormat } from '@/hooks/useFormat';
import { useMapStore } from '@/store/mapStore';
import { SPACE } from '@/theme';
import { Legend } from '@/ui/Legend';
import { Segmented } from '@/ui/Segmented';

import { EnvironmentPanelReplay } from './-Replay';

export function EnvironmentPanel() {
  const format = useFormat();
  const aspect = useMapStore((state) => state.aspect);
  const options = ASPECTS.map((value) => ({
    value,
    label: format.t(`comfort.aspect.${value}`),
    testID: `view3d-aspect-${value}`,
  }));
  return (
    <View style={{ gap: SPACE.ms }}>
      <Segmented
        label={format.t('map.tintBy')}
        options={options}
        value={aspect}
        onChange={(chosen) => void useMapStore.save({ aspect: chosen })}
      />
      <View>
        <Legend aspect={aspect} band={describeBand(aspect, format)} />
        <EnvironmentPanelReplay />
      </View>
    </View>
  );
}
