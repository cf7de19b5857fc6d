import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { AssistantPanel } from '@/features/assistant';
import type { FloorInView } from '@/hooks/useFloorInView';
import { useMapFocusStore } from '@/store/mapStore';

import { TabPanelRooms } from './-Rooms';
import { TabPanelSecurity } from './-Security';
import { styles } from './TabPanel.styles';

/** What the tab in front shows on the map, as a list. */
export const TabPanel = memo(function TabPanel({ floor }: { floor: FloorInView }) {
  // The map changes first, and the list after it.
  const tab = useDeferredValue(useMapFocusStore((state) => state.tab));
  return (
    <View testID={`panel-${tab}`} style={styles.panel}>
      {tab === 'ai' && <AssistantPanel />}
      {tab === 'security' && <TabPanelSecurity />}
      {(tab === 'controls' || tab === 'environment') && <TabPanelRooms floor={floor} tab={tab} />}
    </View>
  );
});
