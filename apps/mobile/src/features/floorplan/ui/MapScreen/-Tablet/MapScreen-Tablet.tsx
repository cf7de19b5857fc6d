import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DayRibbon } from '@/features/ribbon';
import { AlertBanner } from '@/features/shell';
import { SchemeContext, SPACE } from '@/theme';
import { Later } from '@/ui/Later';
import { SidePanel } from '@/ui/SidePanel';
import { WhileInFront } from '@/ui/WhileInFront';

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

/** Below this height, as on a phone on its side, the map needs its whole column. */
const SHORT_HEIGHT = 560;
const BESIDE_FLOOR_SWITCH = 132;
const BESIDE_BUTTONS = 64;

/** Tabs above the map, chips and the ribbon below it, and details in the side panel. */
export function MapScreenTablet({ view }: { view: MapView }) {
  const { floor, roomKey, sceneScheme } = view;
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_HEIGHT;
  const margin = isShort ? 0 : SPACE.md;

  return (
    <View style={styles.columns}>
      <View style={[styles.stage, { paddingTop: top + margin, paddingBottom: bottom + margin }]}>
        <SchemeContext value={sceneScheme}>
          <View style={styles.band}>
            {!isShort && <MapTabs isRoomy />}
            <AlertBanner />
          </View>
        </SchemeContext>
        <View style={styles.fill}>
          <FloorMap
            floor={floor}
            fitCount={view.fitCount}
            onMoved={view.onMoved}
            insetBottom={SPACE.md}
            insetSides={floor.floors.length > 1 ? BESIDE_FLOOR_SWITCH : BESIDE_BUTTONS}
          />
          <SchemeContext value={sceneScheme}>
            <View style={styles.left}>
              <FloorSwitch floor={floor} isColumn />
            </View>
            <View style={styles.right}>
              <MapButtons />
              <FitButton view={view} />
            </View>
            <View style={styles.legend}>
              <MapLegend />
            </View>
          </SchemeContext>
        </View>
        {!isShort && (
          <SchemeContext value={sceneScheme}>
            <View style={styles.band}>
              <TabTools floor={floor} />
              <DayRibbon />
            </View>
          </SchemeContext>
        )}
      </View>
      <SidePanel>
        <Later>
          {roomKey ? (
            <WhileInFront>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.sideDock}
              >
                <OpenRoom roomKey={roomKey} />
              </ScrollView>
            </WhileInFront>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              {isShort ? (
                <View style={[styles.dock, styles.sideDock]}>
                  <MapTabs />
                  <TabTools floor={floor} />
                  <DayRibbon />
                </View>
              ) : (
                <View style={styles.sideTitle}>
                  <MapTitle />
                  <PlaceNewButton />
                </View>
              )}
              <TabPanel floor={floor} />
            </ScrollView>
          )}
        </Later>
      </SidePanel>
    </View>
  );
}
