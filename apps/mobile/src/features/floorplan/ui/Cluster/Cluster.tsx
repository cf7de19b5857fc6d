import { memo } from 'react';
import { View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { getAlert, getClosure } from '@/domain/security/securityStatus';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { usePalette } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import type { MarkerSpot } from '../../lib/clusterMarkers';
import type { MarkerPlace } from '../../lib/marker.typings';
import { useShownAccessories } from '../../lib/useShownAccessories';
import { markerStyles } from '../Marker';
import { styles } from './Cluster.styles';

interface ClusterProps extends MarkerPlace {
  spot: MarkerSpot;
  onOpen(spot: MarkerSpot): void;
}

/** The one thing about its members that a cluster has room to show, and how many it is true of. */
function summarise(members: Accessory[]) {
  const tests = {
    alert: getAlert,
    lit: ({ type, state }: Accessory) => type === 'light' && state.on,
    open: (member: Accessory) => ['open', 'unlocked'].includes(getClosure(member) ?? ''),
    silent: ({ reachable }: Accessory) => !reachable,
  };
  for (const mood of ['alert', 'lit', 'open', 'silent'] as const) {
    const count = members.filter(tests[mood]).length;
    if (count > 0) return { mood, count };
  }
  return { mood: 'plain' as const, count: 0 };
}

/** Markers too close to tap apart. A tap on it switches nothing. */
export const Cluster = memo(function Cluster({ spot, x, y, isMoving, onOpen }: ClusterProps) {
  const { t } = useFormat();
  const palette = usePalette();
  const room = useHomeRooms().byDrawnId.get(spot.roomId ?? '');
  const { mood, count } = useShownAccessories(spot.ids, summarise);
  const [backgroundColor, borderColor, color] = {
    alert: [palette.danger, palette.danger, palette.surface],
    lit: [palette.lamp, palette.lamp, palette.onLamp],
    open: [palette.warningTint, palette.warning, palette.warning],
    silent: [palette.surface, palette.outline, palette.muted],
    plain: [palette.surface, palette.outline, palette.text],
  }[mood];
  const devices = t('map.devices', { count: spot.ids.length });

  return (
    <Tappable
      testID="cluster"
      label={[room?.name, devices, mood !== 'plain' && t(`map.cluster.${mood}`, { count })]
        .filter(Boolean)
        .join(', ')}
      onPress={() => isMoving() || onOpen(spot)}
      style={[markerStyles.target, { left: x, top: y }]}
    >
      <View
        style={[styles.tile, mood === 'silent' && styles.dashed, { backgroundColor, borderColor }]}
      >
        <Text variant="tag" allowFontScaling={false} selectable={false} style={{ color }}>
          {count > 0 ? `${count}/${spot.ids.length}` : spot.ids.length}
        </Text>
      </View>
    </Tappable>
  );
});
