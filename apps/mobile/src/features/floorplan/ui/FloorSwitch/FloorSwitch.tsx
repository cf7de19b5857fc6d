import { memo } from 'react';
import { ScrollView } from 'react-native';

import type { FloorInView } from '@/hooks/useFloorInView';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useAlerts } from '@/hooks/useSecurity';
import { Segmented } from '@/ui/Segmented';

import { showFloor } from '../../lib/mapActions';
import { styles } from './FloorSwitch.styles';

/** A row from the lowest floor, or a column from the highest. A floor with an alert is marked. */
export const FloorSwitch = memo(function FloorSwitch({
  floor,
  isColumn,
}: {
  floor: FloorInView;
  isColumn?: boolean;
}) {
  const { t, floorName } = useFormat();
  const { byAccessoryId } = useHomeRooms();
  const alerted = useAlerts().map(({ accessoryId }) => byAccessoryId.get(accessoryId)?.floorLevel);
  if (floor.floors.length < 2) return null;

  const options = floor.floors.map((own) => ({
    value: own.level,
    label: floorName(own),
    icon: alerted.includes(own.level) ? ('alert' as const) : undefined,
    testID: `floor-${own.level}`,
  }));
  return (
    <ScrollView
      horizontal={!isColumn}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={styles.scroller}
    >
      <Segmented
        label={t('map.floors')}
        options={isColumn ? options.reverse() : options}
        value={floor.geometry.level}
        onChange={showFloor}
        style={isColumn ? styles.column : styles.row}
      />
    </ScrollView>
  );
});
