import { ScrollView } from 'react-native-gesture-handler';

import { ASPECTS } from '@/domain/comfort/comfortBands';
import { useFormat } from '@/hooks/useFormat';
import { useMapStore } from '@/store/mapStore';
import { Segmented } from '@/ui/Segmented';

import { styles } from '../TabTools.styles';

const ICONS = { temp: 'thermometer', humidity: 'water-percent', air: 'air-filter' } as const;

export function TabToolsEnvironment() {
  const { t } = useFormat();
  const current = useMapStore((state) => state.aspect);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.fill}>
      <Segmented
        label={t('map.tintBy')}
        options={ASPECTS.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`comfort.aspect.${value}`),
          testID: `aspect-${value}`,
        }))}
        value={current}
        onChange={(aspect) => void useMapStore.save({ aspect })}
        style={styles.unwrapped}
      />
    </ScrollView>
  );
}
