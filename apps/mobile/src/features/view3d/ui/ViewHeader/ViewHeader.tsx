import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Floor } from '@/domain/plan/plan.schema';
import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';

import { showFloor } from '../../lib/viewStore';
import { styles } from './ViewHeader.styles';

interface ViewHeaderProps {
  /** Lowest first. */
  floors: readonly Floor[];
  /** Of the floor that shows alone, if one does. */
  level: number | undefined;
  /** At the right end. */
  children: ReactNode;
}

export function ViewHeader({ floors, level, children }: ViewHeaderProps) {
  const { t, floorName } = useFormat();
  const options = floors.map((floor) => ({
    value: floor.level,
    label: floorName(floor),
    testID: `view3d-floor-${floor.level}`,
  }));
  return (
    <View style={styles.header}>
      <IconButton
        testID="view3d-back"
        variant="outlined"
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => goBack()}
      />
      {floors.length > 1 ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
          <Segmented
            label={t('map.floors')}
            options={options}
            value={level}
            onChange={showFloor}
            style={styles.floors}
          />
        </ScrollView>
      ) : (
        <Text variant="heading" role="heading" aria-level={1}>
          {t('view3d.title')}
        </Text>
      )}
      {children && <View style={styles.end}>{children}</View>}
    </View>
  );
}
