import { togglesOnTap } from '@/domain/accessory/accessoryRules';
import type { Placement } from '@/domain/plan/plan.schema';
import { describeState } from '@/hooks/format/describeState';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { openControls } from '@/store/promptStore';
import { AccessoryBadge } from '@/ui/AccessoryBadge';

import { RANK } from '../../lib/labels/ranks';
import { LAMP_HEIGHT_M } from '../../lib/mesh/mesh.const';
import { PinnedLabel } from '../PinnedLabel';

const SIZE = 34;

/** A device of the open room. A tap follows the tap rule, and a long press opens its controls. */
export function DeviceLabel({ placement }: { placement: Placement }) {
  const { accessoryId: id, floorLevel: level, x, y } = placement;
  const accessory = useAccessory(id);
  const format = useFormat();
  const commands = useCommands();
  if (!accessory) return null;

  const isSwitch = togglesOnTap(accessory);
  return (
    <PinnedLabel
      testID={`label-device-${id}`}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? accessory.state.on === true : undefined}
      label={`${accessory.name}, ${describeState(accessory, format)}`}
      pin={{ level, x, y, height: accessory.type === 'light' ? LAMP_HEIGHT_M : 0.9, sits: 'on' }}
      rank={RANK.device + Number(accessory.type !== 'sensor')}
      onPress={() => commands.tap(id)}
      onLongPress={() => openControls(id)}
    >
      <AccessoryBadge accessory={accessory} size={SIZE} />
    </PinnedLabel>
  );
}
