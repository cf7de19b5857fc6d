import { memo } from 'react';

import { togglesOnTap } from '@/domain/accessory/accessoryRules';
import { findMetric, readMetric } from '@/domain/comfort/comfortBands';
import type { Format } from '@/hooks/format/createFormat';
import { describeState } from '@/hooks/format/describeState';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { openControls } from '@/store/promptStore';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Tappable } from '@/ui/Tappable';

import type { MarkerPlace } from '../../lib/marker.typings';
import { useShownAccessory } from '../../lib/useShownAccessory';
import { MARKER_SIZE, styles } from './Marker.styles';

function getValue(accessory: LiveAccessory, format: Format): string | undefined {
  const metric = findMetric(accessory);
  const value = metric && readMetric(accessory.state, metric);
  if (!metric || value === undefined) return undefined;
  return metric === 'temp' ? format.degrees(value, 0) : format.shortReading(metric, value);
}

/** One accessory. A tap follows the tap rule, and a long press opens its controls. */
export const Marker = memo(function Marker({ id, x, y, isMoving }: MarkerPlace & { id: string }) {
  const accessory = useShownAccessory(id);
  const format = useFormat();
  const commands = useCommands();
  if (!accessory) return null;

  const isSwitch = togglesOnTap(accessory);
  return (
    <Tappable
      testID={`marker-${id}`}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? accessory.state.on === true : undefined}
      aria-busy={accessory.pending !== undefined}
      label={`${accessory.name}, ${describeState(accessory, format)}`}
      onPress={() => isMoving() || commands.tap(id)}
      onLongPress={() => isMoving() || openControls(id)}
      style={[styles.target, { left: x, top: y }]}
    >
      <AccessoryBadge
        accessory={accessory}
        size={MARKER_SIZE}
        value={getValue(accessory, format)}
      />
    </Tappable>
  );
});
