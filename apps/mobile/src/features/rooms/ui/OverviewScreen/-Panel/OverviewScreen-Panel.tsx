import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout, usePalette } from '@/theme';
import { PullUpPanel } from '@/ui/PullUpPanel';
import { SidePanel } from '@/ui/SidePanel';
import { WhileInFront } from '@/ui/WhileInFront';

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
  // The cards paint first.
  const isComplete = useDeferredValue(true, false);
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
            isComplete && <HomeGlance onOpen={onOpen} />
          ) : (
            <RoomDetails roomKey={roomKey} origin="rooms" onStep={onOpen} onClose={onClose} />
          )}
        </WhileInFront>
      </ScrollView>
    </SidePanel>
  );
}

/** A room's details: beside the list on a tablet, and over it on a phone. */
export const OverviewScreenPanel = memo(function OverviewScreenPanel(props: PanelProps) {
  const { roomKey } = props;
  if (useLayout().hasSidePanel) return <Side {...props} />;
  return <WhileInFront>{roomKey !== null && <Sheet {...props} roomKey={roomKey} />}</WhileInFront>;
});
