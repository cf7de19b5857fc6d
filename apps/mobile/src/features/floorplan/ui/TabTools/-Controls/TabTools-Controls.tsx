import { ScrollView } from 'react-native-gesture-handler';

import type { FloorInView } from '@/hooks/useFloorInView';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/Segmented';

import { filterBy } from '../../../lib/mapActions';
import { useFilterTypes } from '../../../lib/useFilterTypes';
import { useTurnOffAll } from '../../../lib/useTurnOffAll';
import { styles } from '../TabTools.styles';

function TurnOffAll({ floor }: { floor: FloorInView }) {
  const { t } = useFormat();
  const { count, turnOff } = useTurnOffAll(floor);
  return (
    <Button
      testID="turn-off-all"
      icon="power"
      label={count > 0 ? t('map.turnOffCount', { count }) : t('map.turnOffAll')}
      disabled={count === 0}
      onPress={turnOff}
      style={styles.action}
    />
  );
}

export function TabToolsControls({ floor }: { floor: FloorInView }) {
  const { t } = useFormat();
  const borderColor = usePalette().border;
  const { offered, types } = useFilterTypes();
  const options = [null, ...offered].map((value) => ({
    value,
    label: value ? t(`common.type.${value}`) : t('map.all'),
    testID: `filter-${value ?? 'all'}`,
  }));
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={[styles.fill, styles.fenced, { borderColor }]}
      >
        <Segmented
          label={t('map.filter')}
          options={options}
          value={types[0] ?? null}
          onChange={(type) => filterBy(type === types[0] ? null : type)}
          style={styles.unwrapped}
        />
      </ScrollView>
      <TurnOffAll floor={floor} />
    </>
  );
}
