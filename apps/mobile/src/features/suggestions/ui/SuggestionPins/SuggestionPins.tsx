import { useState } from 'react';
import { View } from 'react-native';

import { boundsMeet } from '@/domain/geometry/bounds';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { groupBy } from '@/domain/plan/groupBy';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms, usePlan } from '@/hooks/useHome';
import { TOUCH_TARGET, usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { toLayer, type Frame } from '@/ui/Viewport';

import { getSuggestionIcon } from '../../lib/suggestionIcon';
import { usePendingSuggestions } from '../../lib/usePendingSuggestions';
import { SuggestionCard } from '../SuggestionCard';
import { styles } from './SuggestionPins.styles';

interface SuggestionPinsProps {
  /** The map's. */
  frame: Frame;
  /** The floor in view. */
  floorLevel: number;
}

/** One pin in each room that has suggestions. A tap offers them, and runs nothing. */
export function SuggestionPins({ frame, floorLevel }: SuggestionPinsProps) {
  const { t } = useFormat();
  const palette = usePalette();
  const { rooms } = deriveFloor(usePlan(), floorLevel);
  const { byDrawnId, byKey } = useHomeRooms();
  const byRoom = groupBy(usePendingSuggestions().pending, ({ roomKey }) => roomKey);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const offered = openKey === null ? undefined : byRoom.get(openKey);
  // Once the last is answered, a later one must not open the sheet by itself.
  if (openKey !== null && !offered) setOpenKey(null);
  const close = () => setOpenKey(null);
  const colors = { backgroundColor: palette.accentTint, borderColor: palette.accent };

  return (
    <>
      {rooms.map((shape) => {
        const room = byDrawnId.get(shape.room.id);
        const own = room && byRoom.get(room.key);
        if (!room || !own?.[0] || !boundsMeet(shape.bounds, frame.window)) return null;
        const { x, y } = toLayer(frame, shape.centre);
        return (
          <Tappable
            key={room.key}
            testID={`suggestion-pin-${room.key}`}
            label={`${room.name}, ${t('insights.count', { count: own.length })}`}
            onPress={() => frame.isMoving() || setOpenKey(room.key)}
            style={[styles.target, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
          >
            <View style={[styles.pin, colors]}>
              <Icon name={getSuggestionIcon(own[0].evidence)} size={20} tone="accent" />
              {own.length > 1 && (
                <Text variant="tag" allowFontScaling={false}>
                  {own.length}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
      {offered && (
        <Sheet
          testID="room-suggestions"
          title={byKey.get(openKey ?? '')?.name ?? ''}
          onClose={close}
        >
          {offered.map((suggestion) => (
            <SuggestionCard key={suggestion.id} suggestion={suggestion} onLeave={close} />
          ))}
        </Sheet>
      )}
    </>
  );
}
