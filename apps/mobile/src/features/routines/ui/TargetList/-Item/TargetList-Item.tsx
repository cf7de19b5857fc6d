import type { AccessoryAction, StateChange } from '@/domain/accessory/accessory.typings';
import { StateControls } from '@/features/accessories';
import { describeChange } from '@/hooks/format/describeChange';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';

import { editTarget, showTarget } from '../../../lib/targets';
import { styles } from '../TargetList.styles';

interface TargetListItemProps {
  /** The accessory and its target. */
  action: AccessoryAction;
  /** Its controls show. */
  isOpen: boolean;
  /** Shows or hides them. */
  onToggle(): void;
  /** Given the whole new target. */
  onChange(state: StateChange): void;
  /** Takes it off the list. */
  onRemove(): void;
}

export function TargetListItem({
  action,
  isOpen,
  onToggle,
  onChange,
  onRemove,
}: TargetListItemProps) {
  const format = useFormat();
  const { t } = format;
  const accessory = useAccessory(action.accessoryId);
  const room = useHomeRooms().byAccessoryId.get(action.accessoryId);
  const name = accessory?.name ?? t('ribbon.goneAccessory');
  const shown = accessory && {
    ...accessory,
    // A target is a state to end in, so there is nothing to halt.
    traits: { ...accessory.traits, stop: undefined },
    state: showTarget(accessory, action.state),
    reachable: true,
    pending: undefined,
  };

  return (
    <Card testID={`target-${action.accessoryId}`} style={[styles.item, isOpen && styles.open]}>
      <Row
        title={name}
        caption={[room?.name, describeChange(action.state, format)].filter(Boolean).join(' · ')}
        leading={shown && <AccessoryBadge accessory={shown} />}
        trailing={
          <IconButton
            icon="close"
            tone="muted"
            label={t('scenes.editor.remove', { name })}
            onPress={onRemove}
          />
        }
        onPress={onToggle}
      />
      {isOpen && shown && (
        <StateControls
          accessory={shown}
          state={shown.state}
          onChange={(change) => onChange(editTarget(accessory, action.state, change))}
        />
      )}
    </Card>
  );
}
