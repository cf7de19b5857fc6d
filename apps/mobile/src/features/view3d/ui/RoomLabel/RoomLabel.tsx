import { memo, useMemo } from 'react';
import { View } from 'react-native';

import type { Accessory, Metric } from '@/domain/accessory/accessory.typings';
import { isAtEase } from '@/domain/comfort/comfortBands';
import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { TREND_ICONS } from '@/features/history';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { ShownReading } from '../../lib/environment/readings';
import { RANK } from '../../lib/labels/ranks';
import { useIsRoomy } from '../../lib/labels/useIsRoomy';
import { openRoom } from '../../lib/openRoom';
import { styles } from '../labels.styles';
import { PinnedLabel } from '../PinnedLabel';

interface RoomLabelProps extends Partial<ShownReading> {
  /** As the user knows it. */
  room: HomeRoom;
  /** As it is drawn. */
  geometry: RoomGeometry;
  /** `name` leaves the reading out. In the `past`, what is heating now is left out. */
  shows: 'name' | 'now' | 'past';
  /** Space is short, so a reading stands without the room's name. */
  isTerse: boolean;
  /** A reading may yet arrive. */
  isAwaited: boolean;
}

/** These are bare numbers without their unit. */
const NEEDS_UNIT: readonly Metric[] = ['aqi', 'co2', 'pm25'];

const findActivity = (thermostats: Accessory[]) =>
  (['heating', 'cooling'] as const).find((activity) =>
    thermostats.some(({ state }) => state.activity === activity),
  );

export const RoomLabel = memo(function RoomLabel(props: RoomLabelProps) {
  const { room, geometry, shows, isTerse, isAwaited, metric, value, level, trend } = props;
  const { t, reading, shortReading } = useFormat();
  const palette = usePalette();
  const isRoomy = useIsRoomy();
  const thermostatIds = useMemo(
    () => room.accessories.flatMap(({ id, type }) => (type === 'climate' ? id : [])),
    [room],
  );
  const running = useAccessories(thermostatIds, findActivity);
  const activity = shows === 'now' ? running : undefined;

  const isKnown = metric !== undefined && value !== undefined;
  const isSpoken = shows !== 'name' && (isKnown || geometry.room.kind === 'indoor');
  // Where space is short, the hatched floor is left to say that there is no data.
  const isNameOnly = !isSpoken || (isTerse && !isKnown);
  const lack = t(isAwaited ? 'common.loading' : 'common.noData');
  const spoken = [
    isKnown ? reading(metric, value) : lack,
    level && t(`comfort.level.${level}`),
    trend && t(`chart.trend.${trend}`),
    activity && t(`view3d.activity.${activity}`),
  ];
  const knownRank = level && !isAtEase(level) ? RANK.uneasyRoom : RANK.room;
  const look = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <PinnedLabel
      testID={`label-room-${room.key}`}
      label={[room.name, ...(isSpoken ? spoken : [])].filter(Boolean).join(', ')}
      pin={{ ...geometry.centre, level: geometry.room.floorLevel, height: 0.2, sits: 'on' }}
      rank={(isKnown && !isNameOnly ? knownRank : RANK.name) - 1 / (2 + geometry.area)}
      onPress={() => openRoom(room)}
      style={[
        styles.pill,
        look,
        !isRoomy && styles.stacked,
        (isTerse || isNameOnly) && styles.slim,
      ]}
    >
      {(isNameOnly || !isTerse) && (
        <Text
          variant={isRoomy && shows !== 'name' ? 'caption' : 'axis'}
          tone={isRoomy && !isNameOnly ? 'text' : 'muted'}
          numberOfLines={1}
          style={styles.words}
        >
          {room.name}
        </Text>
      )}
      {!isNameOnly && (
        <View style={styles.line}>
          {activity === 'heating' && <Icon name="fire" size={14} tone="accent" />}
          {activity === 'cooling' && <Icon name="snowflake" size={14} tone="cool" />}
          {isKnown ? (
            <Text variant={isTerse ? 'tag' : 'label'} style={styles.value}>
              {(NEEDS_UNIT.includes(metric) ? reading : shortReading)(metric, value)}
            </Text>
          ) : (
            <Text variant="small" tone="muted">
              {lack}
            </Text>
          )}
          {trend && trend !== 'steady' && <Icon name={TREND_ICONS[trend]} size={13} tone="muted" />}
        </View>
      )}
    </PinnedLabel>
  );
});
