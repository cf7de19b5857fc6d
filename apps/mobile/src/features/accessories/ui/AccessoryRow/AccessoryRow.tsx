import { memo } from 'react';

import { togglesOnTap } from '@/domain/accessory/accessoryRules';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useAccessory } from '@/hooks/useAccessory';
import { useCommands } from '@/hooks/useSession';
import { openControls } from '@/store/promptStore';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Row } from '@/ui/Row';
import { Toggle } from '@/ui/Toggle';

import { useStateCaption } from '../../lib/useStateCaption';
import { LockButton } from '../LockButton';

interface AccessoryRowProps {
  /** Nothing shows if the platform no longer has it. */
  id: string;
  /** Its room's name, for a list that mixes rooms. */
  place?: string;
  /** In place of opening its controls at once. */
  onOpen?(id: string): void;
}

function KnownRow(props: AccessoryRowProps & { accessory: LiveAccessory }) {
  const { id, accessory, place, onOpen = openControls } = props;
  const { name, type, state, reachable } = accessory;
  const commands = useCommands();
  const toggle = togglesOnTap(accessory) && (
    <Toggle label={name} value={state.on === true} onChange={() => commands.tap(id)} />
  );
  const lock = type === 'lock' && state.locked === false && (
    <LockButton
      accessory={accessory}
      state={state}
      onChange={(change) => void commands.send(id, change)}
    />
  );
  return (
    <Row
      testID={`row-${id}`}
      title={name}
      caption={[place, useStateCaption(accessory)].filter(Boolean).join(' · ')}
      leading={<AccessoryBadge accessory={accessory} />}
      trailing={reachable && (toggle || lock)}
      onPress={() => onOpen(id)}
    />
  );
}

/** A compact line with an accessory's state and its one safe action. */
export const AccessoryRow = memo(function AccessoryRow(props: AccessoryRowProps) {
  const accessory = useAccessory(props.id);
  return accessory && <KnownRow {...props} accessory={accessory} />;
});
