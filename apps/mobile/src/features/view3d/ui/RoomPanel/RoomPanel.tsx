import { useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoomDetails } from '@/features/rooms';
import { useHomeRooms } from '@/hooks/useHome';
import { SPACE, useLayout } from '@/theme';
import { PullUpPanel } from '@/ui/PullUpPanel';
import { SidePanel } from '@/ui/SidePanel';

import { ROOM_PANEL_SHARE } from '../../lib/camera/getFrame';
import { openRoom } from '../../lib/openRoom';
import { showOverview } from '../../lib/viewStore';

interface RoomPanelProps {
  /** Whose details it shows. */
  roomKey: string;
  /** Of the screen. */
  height: number;
  /** Measures the side panel. */
  onLayout(event: LayoutChangeEvent): void;
}

export function RoomPanel({ roomKey, height, onLayout }: RoomPanelProps) {
  const { byKey } = useHomeRooms();
  const { top, bottom } = useSafeAreaInsets();
  const [isRaised, setIsRaised] = useState(false);
  const details = (
    <RoomDetails
      roomKey={roomKey}
      origin="3d"
      onStep={(key) => openRoom(byKey.get(key))}
      onClose={showOverview}
    />
  );
  if (useLayout().hasSidePanel) {
    return (
      <SidePanel onLayout={onLayout} style={{ position: 'absolute', top: 0, right: 0, bottom: 0 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingTop: SPACE.md }}
        >
          {details}
        </ScrollView>
      </SidePanel>
    );
  }
  return (
    <PullUpPanel
      lowHeight={Math.round(height * ROOM_PANEL_SHARE)}
      highHeight={height - top - SPACE.lg}
      isRaised={isRaised}
      onRaisedChange={setIsRaised}
      onClose={showOverview}
    >
      <View style={{ paddingBottom: bottom }}>{details}</View>
    </PullUpPanel>
  );
}
