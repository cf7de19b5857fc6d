import { memo, useMemo } from 'react';

import { pickReading } from '@/domain/comfort/roomClimate';
import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useFormat } from '@/hooks/useFormat';
import { useRoomClimates } from '@/hooks/useRoomClimate';
import { useMapStore } from '@/store/mapStore';
import { TYPE } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { toLayer, type Frame } from '@/ui/Viewport';

import { openRoom } from '../../lib/mapActions';
import { placeLabel } from '../../lib/placeLabel';
import { styles } from './RoomLabel.styles';

/** Of Inter at the label's size. Measuring each name would cost a layout pass. */
const LETTER_WIDTH = { small: 6.8, wide: 10 };
const MARKER_RADIUS = 17;

interface RoomLabelProps {
  frame: Frame;
  shape: RoomGeometry;
  room: HomeRoom;
  /** The room's own markers, to keep clear of. */
  markers: Point[] | undefined;
  /** Clusters that span rooms, likewise. */
  strays: Point[] | undefined;
  hasReading: boolean;
}

function guessWidth(text: string): number {
  const small = text.match(/[a-ln-vx-zà-ÿ0-9 .,'’]/g)?.length ?? 0;
  return small * LETTER_WIDTH.small + (text.length - small) * LETTER_WIDTH.wide;
}

function useReading({ room, hasReading }: RoomLabelProps) {
  const format = useFormat();
  const aspect = useMapStore((state) => state.aspect);
  const watched = useMemo(() => (hasReading ? [room] : []), [hasReading, room]);
  const climates = useRoomClimates(watched);
  if (!hasReading) return {};
  const found = pickReading(climates[room.key] ?? {}, aspect);
  const noData = format.t('common.noData');
  if (!found) return { reading: noData, spokenReading: noData };
  const { metric, value, level } = found;
  const full = format.reading(metric, value);
  return {
    reading: aspect === 'air' ? full : format.shortReading(metric, value),
    spokenReading: `${full}, ${format.t(`comfort.level.${level}`)}`,
  };
}

/** A room's name, wherever it fits. The panel lists every room, for those where it does not. */
export const RoomLabel = memo(function RoomLabel(props: RoomLabelProps) {
  const { frame, shape, room, markers = [], strays = [] } = props;
  const { reading, spokenReading } = useReading(props);
  const { scale } = frame;
  const isNumber = /\d/.test(reading ?? '');
  const height = TYPE.tag.lineHeight + (reading ? TYPE.heading.lineHeight : 0);
  const readingWidth = guessWidth(reading ?? '') * (isNumber ? 1.5 : 1);
  const width = Math.max(guessWidth(room.name), readingWidth) + 4;
  const box = placeLabel(shape, [...markers, ...strays], {
    width: width / scale,
    height: height / scale,
    markerRadius: MARKER_RADIUS / scale,
    prefersMiddle: !!reading,
  });
  if (!box) return null;

  const { x, y } = toLayer(frame, box);
  const place = {
    left: x - (box.width * scale) / 2,
    top: y - height / 2,
    width: box.width * scale,
  };
  const line = { numberOfLines: 1, allowFontScaling: false, selectable: false };
  return (
    <Tappable
      testID={`room-label-${room.key}`}
      label={spokenReading ? `${room.name}, ${spokenReading}` : room.name}
      onPress={() => frame.isMoving() || openRoom(room)}
      style={[styles.label, place]}
    >
      <Text {...line} variant="tag" style={styles.line}>
        {room.name}
      </Text>
      {reading && (
        <Text {...line} variant={isNumber ? 'heading' : 'small'} style={styles.line}>
          {reading}
        </Text>
      )}
    </Tappable>
  );
});
