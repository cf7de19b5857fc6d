import { useMemo } from 'react';

import { isAtEase } from '@/domain/comfort/comfortBands';
import { summariseSecurity } from '@/domain/security/securityStatus';
import type { Format } from '@/hooks/format/createFormat';
import { describeSecurity, type StatusLine } from '@/hooks/format/describeSecurity';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useLink } from '@/hooks/useSession';
import { usePalette } from '@/theme';
import { Text } from '@/ui/Text';

import type { ShownReading } from '../../lib/environment/readings';
import { RANK } from '../../lib/labels/ranks';
import type { Scenery } from '../../lib/looks/scenery';
import type { Storey } from '../../lib/mesh/mesh.typings';
import type { Guard } from '../../lib/security/guards';
import { showFloor } from '../../lib/viewStore';
import { styles } from '../labels.styles';
import { PinnedLabel } from '../PinnedLabel';

interface FloorLabelProps {
  /** What it stands beside. */
  storey: Storey;
  /** Of the whole house. */
  guards: readonly Guard[];
  /** The layer, and what it shows. */
  scenery: Scenery;
}

function describeComfort(readings: ShownReading[], { t }: Format): StatusLine {
  if (readings.length === 0) return { text: t('common.noData'), tone: 'muted' };
  const levels = readings.map(({ level }) => level);
  const uneasy = [...new Set(levels.filter((level) => !isAtEase(level)))];
  if (uneasy.length === 0) return { text: t(`comfort.level.${levels[0]!}`), tone: 'success' };
  const counts = uneasy.map((level) => {
    const count = levels.filter((own) => own === level).length;
    return t('view3d.roomsAt', { level: t(`comfort.level.${level}`), count });
  });
  return { text: counts.join('\n'), tone: 'warning' };
}

/** A floor's name and how it is doing. A tap shows that floor alone. */
export function FloorLabel({ storey: { floor, geometry }, guards, scenery }: FloorLabelProps) {
  const format = useFormat();
  const palette = usePalette();
  const isLive = useLink() === 'live';
  const ids = useMemo(
    () => guards.flatMap(({ level, accessoryIds }) => (level === floor.level ? accessoryIds : [])),
    [guards, floor],
  );
  const security = useAccessories(ids, summariseSecurity);

  function describe(): StatusLine {
    if (!isLive) return { text: format.t('common.notConnected'), tone: 'muted' };
    if (scenery.layer === 'environment') {
      if (scenery.isAwaited) return { text: format.t('common.loading'), tone: 'muted' };
      const readings = geometry.rooms.flatMap(({ room }) => scenery.readings[room.id] ?? []);
      return describeComfort(readings, format);
    }
    const hasAlert = scenery.signals.sourceIds.some((id) => ids.includes(id));
    if (hasAlert) return { text: format.t('security.alarm'), tone: 'danger' };
    return describeSecurity(security, format);
  }
  const { text, tone } = describe();
  const name = format.floorName(floor);

  return (
    <PinnedLabel
      testID={`label-floor-${floor.level}`}
      label={`${name}, ${text.replace(/\n/g, ', ')}`}
      pin={{ level: floor.level, x: 0, y: floor.level, height: 0, sits: 'beside' }}
      rank={RANK.floor}
      onPress={() => showFloor(floor.level)}
      style={[styles.floor, { backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      <Text variant="tag" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" tone={tone}>
        {text}
      </Text>
    </PinnedLabel>
  );
}
