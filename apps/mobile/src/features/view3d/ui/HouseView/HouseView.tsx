import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findAlertSource } from '@/domain/security/alertSource';
import { AlertBanner } from '@/features/shell';
import { useBackPress } from '@/hooks/useBackPress';
import { useFloorInView } from '@/hooks/useFloorInView';
import { useAccessoryIds, useDirectory, usePlan } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { PALETTES, SchemeContext, SPACE } from '@/theme';
import { WhileInFront } from '@/ui/WhileInFront';

import { isWatched, listGuards } from '../../lib/security/guards';
import { useShowDevice } from '../../lib/security/useShowDevice';
import { useOutdoors } from '../../lib/stage/useOutdoors';
import { useStage } from '../../lib/stage/useStage';
import { showOverview, useViewStore } from '../../lib/viewStore';
import { CameraTools } from '../CameraTools';
import { HouseLayers } from '../HouseLayers';
import { LayerCard } from '../LayerCard';
import { Orbiter } from '../Orbiter';
import { RoomPanel } from '../RoomPanel';
import { ViewHeader } from '../ViewHeader';
import { styles } from './HouseView.styles';
import { useFraming } from './useFraming';

/** The house fills the screen, and the controls float over it. */
export function HouseView() {
  const { roomKey, subject, arrangement: chosen } = useViewStore();
  const { floors, geometry } = useFloorInView();
  const { level } = geometry;
  const arrangement = subject || floors.length === 1 ? 'single' : chosen;
  const stage = useStage(arrangement, level);
  const scheme = useOutdoors(stage);
  const storeys = useMemo(
    () =>
      stage.house.storeys.filter(({ floor }) => arrangement !== 'single' || floor.level === level),
    [stage, arrangement, level],
  );

  const plan = usePlan();
  const { accessories } = useDirectory();
  const { live } = useSession();
  const watchedIds = useAccessoryIds(isWatched);
  const guards = useMemo(() => listGuards(plan, accessories), [plan, accessories]);
  const showDevice = useShowDevice(guards);
  const hasRoom = roomKey !== null;
  useBackPress(hasRoom || subject ? showOverview : null);

  const insets = useSafeAreaInsets();
  const { screen, isWide, sideWidth, measuring } = useFraming(stage, hasRoom, storeys.length > 1);

  const sides = { paddingLeft: insets.left + SPACE.ms, paddingRight: insets.right + SPACE.ms };
  const tools = <CameraTools stage={stage} arrangement={arrangement} />;
  return (
    <View
      testID="view3d"
      {...measuring.screen}
      style={[styles.screen, { backgroundColor: PALETTES[scheme].page }]}
    >
      <SchemeContext value={scheme}>
        {/* Behind another screen it keeps its stage, and gives the GPU back. */}
        <WhileInFront>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {screen && (
            <Orbiter stage={stage}>
              <HouseLayers stage={stage} storeys={storeys} guards={guards} />
            </Orbiter>
          )}
        </WhileInFront>
        <View
          testID="view3d-header"
          {...measuring.header}
          style={[
            styles.header,
            sides,
            { paddingTop: insets.top + SPACE.ms, marginRight: sideWidth },
          ]}
        >
          <ViewHeader floors={floors} level={arrangement === 'single' ? level : undefined}>
            {isWide && !hasRoom && tools}
          </ViewHeader>
          <AlertBanner
            onViewSensors={(alert) => showDevice(findAlertSource(alert, live.getAll(watchedIds)))}
          />
        </View>
        {!hasRoom && (
          <View
            {...measuring.dock}
            style={[
              styles.dock,
              isWide && styles.wideDock,
              sides,
              { paddingBottom: insets.bottom + SPACE.ms },
            ]}
          >
            {!isWide && tools}
            <LayerCard onShow={showDevice} />
          </View>
        )}
      </SchemeContext>
      {hasRoom && screen && (
        <WhileInFront>
          <RoomPanel roomKey={roomKey} height={screen.height} onLayout={measuring.side.onLayout} />
        </WhileInFront>
      )}
    </View>
  );
}
