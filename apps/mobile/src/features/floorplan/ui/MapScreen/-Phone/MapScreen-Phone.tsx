import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DayRibbon } from '@/features/ribbon';
import { AlertBanner } from '@/features/shell';
import { useBackPress } from '@/hooks/useBackPress';
import { useMapFocusStore } from '@/store/mapStore';
import { SchemeContext, SPACE, TOUCH_TARGET } from '@/theme';
import { PANEL_GRIP_HEIGHT, PullUpPanel } from '@/ui/PullUpPanel';
import { useSize } from '@/ui/Size';
import { WhileInFront } from '@/ui/WhileInFront';

import { closeRoom } from '../../../lib/mapActions';
import type { MapView } from '../../../lib/useMapView';
import { FitButton } from '../../FitButton';
import { FloorMap } from '../../FloorMap';
import { FloorSwitch } from '../../FloorSwitch';
import { MapButtons } from '../../MapButtons';
import { MapLegend } from '../../MapLegend';
import { MapTabs } from '../../MapTabs';
import { MapTitle } from '../../MapTitle';
import { OpenRoom } from '../../OpenRoom';
import { PlaceNewButton } from '../../PlaceNewButton';
import { TabPanel } from '../../TabPanel';
import { TabTools } from '../../TabTools';
import { styles } from '../MapScreen.styles';

const TOOLS_HEIGHT = TOUCH_TARGET + SPACE.sm;
const AI_PEEK = 190;
const ROOM_PANEL_SHARE = 0.56;

function useHeight() {
  const [size, measuring] = useSize();
  return [size?.height ?? 0, measuring] as const;
}

/** The map fills the screen, and everything to press sits low, under one thumb. */
export function MapScreenPhone({ view }: { view: MapView }) {
  const { floor, roomKey, sceneScheme } = view;
  const { top } = useSafeAreaInsets();
  const tab = useMapFocusStore((state) => state.tab);
  const [height, measureScreen] = useHeight();
  const [topHeight, measureTop] = useHeight();
  const [dockHeight, measureDock] = useHeight();
  const [isDockRaised, setIsDockRaised] = useState(false);
  const [isRoomRaised, setIsRoomRaised] = useState(false);
  if (!roomKey && isRoomRaised) setIsRoomRaised(false);
  const lowerDock = useCallback(() => setIsDockRaised(false), []);
  useBackPress(isDockRaised && !roomKey ? lowerDock : null);

  // The AI tab has no line of tools, and shows the top of its list instead.
  const dock = dockHeight + PANEL_GRIP_HEIGHT + (tab === 'ai' ? AI_PEEK : 0);
  const roomPanel = Math.round(height * ROOM_PANEL_SHARE);
  // More than two floors need a line of their own.
  const hasManyFloors = floor.floors.length > 2;
  const isMeasured = height > 0 && topHeight > 0 && (dockHeight > 0 || !!roomKey);

  return (
    <View {...measureScreen} style={styles.fill}>
      {isMeasured && (
        <FloorMap
          floor={floor}
          fitCount={view.fitCount}
          onMoved={view.onMoved}
          insetTop={roomKey ? top : topHeight}
          insetBottom={roomKey ? roomPanel : dock + TOOLS_HEIGHT * (hasManyFloors ? 2 : 1)}
        />
      )}
      <SchemeContext value={sceneScheme}>
        <View {...measureTop} style={[styles.top, { paddingTop: top + SPACE.md }]}>
          <AlertBanner />
          {/* The plan slides under the title once it moves, so the title gives way. */}
          <View style={[styles.title, (view.isMoved || !!roomKey) && styles.faded]}>
            <MapTitle caption={tab === 'environment' ? <MapLegend /> : undefined} />
          </View>
        </View>
        {isMeasured && !roomKey && (
          <View style={[styles.tools, { bottom: dock + SPACE.sm }]}>
            <View style={styles.toolLine}>
              <PlaceNewButton />
              <View style={styles.gap} />
              <FitButton view={view} />
              {hasManyFloors && <MapButtons />}
            </View>
            <View style={styles.toolLine}>
              <FloorSwitch floor={floor} />
              <View style={styles.gap} />
              {!hasManyFloors && <MapButtons />}
            </View>
          </View>
        )}
      </SchemeContext>
      <View aria-hidden={!!roomKey} style={[styles.cover, !!roomKey && styles.covered]}>
        <PullUpPanel
          lowHeight={dock}
          highHeight={Math.round(height * 0.8)}
          isRaised={isDockRaised}
          onRaisedChange={setIsDockRaised}
        >
          <View {...measureDock} style={styles.dock}>
            <DayRibbon />
            <MapTabs />
            {tab !== 'ai' && <TabTools floor={floor} />}
          </View>
          {(isDockRaised || tab === 'ai') && <TabPanel floor={floor} />}
        </PullUpPanel>
      </View>
      {isMeasured && roomKey && (
        <WhileInFront>
          <PullUpPanel
            lowHeight={roomPanel}
            highHeight={height - top - SPACE.lg}
            isRaised={isRoomRaised}
            onRaisedChange={setIsRoomRaised}
            onClose={closeRoom}
          >
            <OpenRoom roomKey={roomKey} />
          </PullUpPanel>
        </WhileInFront>
      )}
    </View>
  );
}
