import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { isPlace } from '@/domain/rooms/roomOrder';
import { Section } from '@/ui/Section';

import type { OpenRoomStore } from '../../lib/openRoomStore';
import {
  listOverviewLines,
  type OverviewLine,
  type OverviewSection,
} from '../../lib/overviewLines';
import { ArrangeRow } from '../ArrangeRow';
import { RoomCard } from '../RoomCard';
import { RoomCardsGate } from './-Gate';
import { styles } from './RoomCards.styles';
import { trackSight } from './trackSight';

interface RoomCardsProps {
  /** By floor. */
  sections: OverviewSection[];
  /** How many cards stand side by side. */
  columns: number;
  /** Shows rows that move, in place of cards. */
  isArranging: boolean;
  /** The room whose details are open. */
  openRoom: OpenRoomStore;
  /** A tap on a card's summary. */
  onOpen(roomKey: string): void;
  /** Scrolls away with the list. */
  header: ReactElement;
  /** Shown while there are no cards. */
  empty: ReactElement | null;
}

/** Draws only the cards near the screen, so that a large home opens as fast as a small one. */
export const RoomCards = memo(function RoomCards(props: RoomCardsProps) {
  const { sections, isArranging, openRoom, onOpen } = props;
  const columns = isArranging ? 1 : props.columns;
  const lines = useMemo(() => {
    const movable = sections.filter(({ cards }) => cards.some(({ room }) => isPlace(room)));
    return listOverviewLines(isArranging ? movable : sections, columns);
  }, [sections, isArranging, columns]);
  const [{ sight, onViewableItemsChanged }] = useState(trackSight);

  function renderLine({ item, index }: { item: OverviewLine; index: number }) {
    if (item.type === 'title') {
      return (
        <View style={styles.title}>
          <Section title={item.title} caption={item.caption} />
        </View>
      );
    }
    return (
      <RoomCardsGate index={index} sight={sight}>
        <View style={styles.line}>
          {item.cards.map(({ room, pickedIds }) =>
            isArranging ? (
              <ArrangeRow key={room.key} room={room} ends={item.ends} />
            ) : (
              <View key={room.key} style={styles.cell}>
                <RoomCard room={room} pickedIds={pickedIds} openRoom={openRoom} onOpen={onOpen} />
              </View>
            ),
          )}
          {Array.from({ length: columns - item.cards.length }, (_, index) => (
            <View key={index} style={styles.cell} />
          ))}
        </View>
      </RoomCardsGate>
    );
  }

  return (
    <FlatList
      testID="room-list"
      data={lines}
      renderItem={renderLine}
      onViewableItemsChanged={onViewableItemsChanged}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      initialNumToRender={isArranging ? 12 : 3}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
});
