import { getClosure } from '@/domain/security/securityStatus';
import { LockButton } from '@/features/accessories';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { useCommands } from '@/hooks/useSession';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Row } from '@/ui/Row';

import { describeGuard } from '../../../lib/security/describeGuard';

const NO_MOTION = { motion: {} };

export function SecurityPanelItem({ id, onShow }: { id: string; onShow(id: string): void }) {
  const accessory = useAccessory(id);
  const room = useHomeRooms().byAccessoryId.get(id);
  const format = useFormat();
  const commands = useCommands();
  const now = useNow();
  if (!accessory) return null;

  const canLock =
    accessory.type === 'lock' && getClosure(accessory) === 'unlocked' && !accessory.pending;
  return (
    <Row
      testID={`attention-${id}`}
      title={accessory.name}
      caption={[room?.name, describeGuard(accessory, NO_MOTION, now, format)]
        .filter(Boolean)
        .join(' · ')}
      leading={<AccessoryBadge accessory={accessory} size={32} />}
      trailing={
        canLock && (
          <LockButton
            locks
            accessory={accessory}
            state={accessory.state}
            onChange={(change) => void commands.send(id, change)}
          />
        )
      }
      onPress={() => onShow(id)}
    />
  );
}
