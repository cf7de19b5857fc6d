import { memo, useMemo } from 'react';
import { View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isCounted, isOn } from '@/domain/accessory/accessoryRules';
import { isAtEase } from '@/domain/comfort/comfortBands';
import { pickReading } from '@/domain/comfort/roomClimate';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useAccessories } from '@/hooks/useAccessory';
import type { FloorInView } from '@/hooks/useFloorInView';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useRoomClimate } from '@/hooks/useRoomClimate';
import { useMapStore } from '@/store/mapStore';
import { COMFORT_COLORS, usePalette, useScheme } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { openRoom } from '../../../lib/mapActions';
import { getRoomIcon } from '../../../lib/roomIcon';
import { useUnknownStatus } from '../../../lib/useTabStatus';
import { TabPanelMore } from '../-More';
import { MOST_ROWS } from '../TabPanel.const';
import { styles } from '../TabPanel.styles';

const countLamps = (accessories: Accessory[]) => ({
  lit: accessories.filter((accessory) => accessory.type === 'light' && isOn(accessory)).length,
  silent: accessories.filter((accessory) => !accessory.reachable && isCounted(accessory)).length,
});

const LightsRow = memo(function LightsRow({ room }: { room: HomeRoom }) {
  const { t } = useFormat();
  const palette = usePalette();
  const { lit, silent } = useAccessories(room.accessoryIds, countLamps);
  const parts = [
    lit > 0 && t('map.lightsOn', { count: lit }),
    silent > 0 && t('map.silent', { count: silent }),
  ].filter(Boolean);
  const quiet = room.accessories.some(({ type }) => type === 'light')
    ? t('map.noLightsOn')
    : t('map.devices', { count: room.accessories.length });
  return (
    <Row
      testID={`room-row-${room.key}`}
      title={room.name}
      caption={useUnknownStatus()?.text ?? (parts.join(' · ') || quiet)}
      leading={
        <View
          style={[styles.disc, { backgroundColor: lit > 0 ? palette.lampTint : palette.inset }]}
        >
          <Icon
            name={getRoomIcon(room)}
            size={22}
            color={lit > 0 ? palette.lampInk : palette.muted}
          />
        </View>
      }
      onPress={() => openRoom(room)}
    />
  );
});

const ReadingRow = memo(function ReadingRow({ room }: { room: HomeRoom }) {
  const { t, reading } = useFormat();
  const colors = COMFORT_COLORS[useScheme()];
  const aspect = useMapStore((state) => state.aspect);
  const found = pickReading(useRoomClimate(room), aspect);
  return (
    <Row
      testID={`room-row-${room.key}`}
      title={room.name}
      caption={found ? t(`comfort.level.${found.level}`) : t('common.noData')}
      captionTone={found && !isAtEase(found.level) ? 'warning' : 'muted'}
      leading={
        <View style={[styles.disc, { backgroundColor: colors[found?.level ?? 'noData'] }]}>
          <Icon name={getRoomIcon(room)} size={22} />
        </View>
      }
      trailing={<Text variant="heading">{found && reading(found.metric, found.value)}</Text>}
      onPress={() => openRoom(room)}
    />
  );
});

export function TabPanelRooms({
  floor,
  tab,
}: {
  floor: FloorInView;
  tab: 'controls' | 'environment';
}) {
  const { floorName } = useFormat();
  const { byDrawnId } = useHomeRooms();
  const { level } = floor.geometry;
  const rooms = useMemo(
    () => [...byDrawnId.values()].filter(({ floorLevel }) => floorLevel === level),
    [byDrawnId, level],
  );
  const RoomRow = tab === 'controls' ? LightsRow : ReadingRow;
  return (
    <Section
      title={floorName(floor.floors.find((own) => own.level === level) ?? { level, name: null })}
    >
      {rooms.slice(0, MOST_ROWS).map((room) => (
        <RoomRow key={room.key} room={room} />
      ))}
      <TabPanelMore count={rooms.length - MOST_ROWS} />
    </Section>
  );
}
