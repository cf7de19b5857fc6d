import { memo } from 'react';
import { View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { getAlert, getClosure } from '@/domain/security/securityStatus';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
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

const SIGNS = {
  alert: 'alert',
  lit: 'lightbulb',
  open: 'alert-circle-outline',
  plain: null,
} as const;

/** The one thing about its members that a cluster has room to show. */
function getMood(members: Accessory[]): keyof typeof SIGNS {
  if (members.some(getAlert)) return 'alert';
  if (members.some(({ type, state }) => type === 'light' && state.on)) return 'lit';
  const closures = members.map(getClosure);
  return closures.includes('open') || closures.includes('unlocked') ? 'open' : 'plain';
}

/** Markers too close to tap apart. A tap on it switches nothing. */
export const Cluster = memo(function Cluster({ spot, x, y, isMoving, onOpen }: ClusterProps) {
  const { t } = useFormat();
  const palette = usePalette();
  const room = useHomeRooms().byDrawnId.get(spot.roomId ?? '');
  const mood = useShownAccessories(spot.ids, getMood);
  const [backgroundColor, borderColor, color] = {
    alert: [palette.danger, palette.danger, palette.surface],
    lit: [palette.lamp, palette.lamp, palette.onLamp],
    open: [palette.warningTint, palette.warning, palette.warning],
    plain: [palette.surface, palette.outline, palette.text],
  }[mood];
  const devices = t('map.devices', { count: spot.ids.length });
  const sign = SIGNS[mood];

  return (
    <Tappable
      testID="cluster"
      label={[room?.name, devices, mood !== 'plain' && t(`map.cluster.${mood}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => isMoving() || onOpen(spot)}
      style={[markerStyles.target, { left: x, top: y }]}
    >
      <View style={[styles.tile, { backgroundColor, borderColor }]}>
        {sign && <Icon name={sign} size={13} color={color} />}
        <Text variant="tag" allowFontScaling={false} selectable={false} style={{ color }}>
          {spot.ids.length}
        </Text>
      </View>
    </Tappable>
  );
});
