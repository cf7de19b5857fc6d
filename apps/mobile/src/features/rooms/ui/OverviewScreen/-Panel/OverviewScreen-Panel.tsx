import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBackPress } from '@/hooks/useBackPress';
import { useLayout, usePalette } from '@/theme';
import { Later } from '@/ui/Later';
import { PullUpPanel } from '@/ui/PullUpPanel';
import { SidePanel } from '@/ui/SidePanel';
import { WhileInFront } from '@/ui/WhileInFront';

import type { OpenRoomStore } from '../../../lib/openRoomStore';
import { useOrderedRooms } from '../../../lib/useOrderedRooms';
import { HomeGlance } from '../../HomeGlance';
import { RoomDetails } from '../../RoomDetails';
import { styles } from '../OverviewScreen.styles';

interface PanelProps {
  /** The room that is open. */
  roomKey: string | null;
  /** Opens another. */
  onOpen(roomKey: string): void;
  /** By any way of closing. */
  onClose(): void;
}

/** Leaves the tabs and a strip of the list in sight. */
const ABOVE_AND_BELOW = 112;
const LOW_SHARE = 0.8;

function Sheet({ roomKey, onOpen, onClose }: PanelProps & { roomKey: string }) {
  const backgroundColor = usePalette().scrim;
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - ABOVE_AND_BELOW;
  const [isRaised, setIsRaised] = useState(true);
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      />
      <PullUpPanel
        lowHeight={Math.round(height * LOW_SHARE)}
        highHeight={height}
        isRaised={isRaised}
        onRaisedChange={setIsRaised}
        onClose={onClose}
      >
        <RoomDetails roomKey={roomKey} origin="rooms" onStep={onOpen} onClose={onClose} />
      </PullUpPanel>
    </>
  );
}

function Side({ roomKey, onOpen, onClose }: PanelProps) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [roomKey]);
  return (
    <SidePanel>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.side}
      >
        <WhileInFront>
          {roomKey === null ? (
            <Later>
              <HomeGlance onOpen={onOpen} />
            </Later>
          ) : (
            <RoomDetails roomKey={roomKey} origin="rooms" onStep={onOpen} onClose={onClose} />
          )}
        </WhileInFront>
      </ScrollView>
    </SidePanel>
  );
}

/** A room's details: beside the list on a tablet, and over it on a phone. */
export const OverviewScreenPanel = memo(function OverviewScreenPanel({
  openRoom,
  onOpen,
}: {
  openRoom: OpenRoomStore;
  onOpen(roomKey: string): void;
}) {
  const chosenKey = useStore(openRoom);
  const roomKey = useOrderedRooms().some(({ key }) => key === chosenKey) ? chosenKey : null;
  const onClose = useCallback(() => openRoom.setState(null, true), [openRoom]);
  useBackPress(roomKey === null ? null : onClose);

  const handlers = { onOpen, onClose };
  if (useLayout().hasSidePanel) return <Side {...handlers} roomKey={roomKey} />;
  return (
    <WhileInFront>{roomKey !== null && <Sheet {...handlers} roomKey={roomKey} />}</WhileInFront>
  );
});
