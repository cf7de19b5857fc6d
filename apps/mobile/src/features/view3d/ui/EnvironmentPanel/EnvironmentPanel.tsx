import { View } from 'react-native';

import { ASPECTS } from '@/domain/comfort/comfortBands';
import { describeBand } from '@/hooks/format/describeBand';
import { useFormat } from '@/hooks/useFormat';
import { useMapStore } from '@/store/mapStore';
import { Chip } from '@/ui/Chip';
import { Legend } from '@/ui/Legend';

import { EnvironmentPanelReplay } from './-Replay';
import { styles } from './EnvironmentPanel.styles';

export function EnvironmentPanel() {
  const format = useFormat();
  const chosen = useMapStore((state) => state.aspect);
  return (
    <View>
      <View role="radiogroup" aria-label={format.t('map.tintBy')} style={styles.aspects}>
        {ASPECTS.map((aspect) => (
          <Chip
            key={aspect}
            testID={`view3d-aspect-${aspect}`}
            role="radio"
            label={format.t(`comfort.aspect.${aspect}`)}
            isSelected={aspect === chosen}
            onPress={() => void useMapStore.save({ aspect })}
            style={styles.aspect}
          />
        ))}
      </View>
      <Legend aspect={chosen} band={describeBand(chosen, format)} />
      <EnvironmentPanelReplay />
    </View>
  );
}
