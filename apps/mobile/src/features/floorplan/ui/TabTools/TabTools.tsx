import { memo } from 'react';
import { View } from 'react-native';

import type { FloorInView } from '@/hooks/useFloorInView';
import { useMapFocusStore } from '@/store/mapStore';
import { Later } from '@/ui/Later';

import { TabToolsControls } from './-Controls';
import { TabToolsEnvironment } from './-Environment';
import { TabToolsSecurity } from './-Security';
import { styles } from './TabTools.styles';

/** One line of chips and buttons for the tab in front. */
export const TabTools = memo(function TabTools({ floor }: { floor: FloorInView }) {
  const tab = useMapFocusStore((state) => state.tab);
  return (
    <View style={styles.line}>
      <Later>
        {tab === 'controls' && <TabToolsControls floor={floor} />}
        {tab === 'environment' && <TabToolsEnvironment />}
        {tab === 'security' && <TabToolsSecurity />}
      </Later>
    </View>
  );
});
