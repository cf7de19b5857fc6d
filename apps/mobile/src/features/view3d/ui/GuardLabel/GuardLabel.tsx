import { memo } from 'react';
import { View } from 'react-native';

import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useCommands } from '@/hooks/useSession';
import { usePalette, type Tone } from '@/theme';
import { getAccessoryLook } from '@/ui/AccessoryBadge';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { CalmLabel } from '../../lib/labels/calmLabel';
import { RANK } from '../../lib/labels/ranks';
import { describeGuard } from '../../lib/security/describeGuard';
import type { Guard } from '../../lib/security/guards';
import { getGuardStatus, GUARD_STATUSES } from '../../lib/security/guardStatus';
import type { GuardStatus, Signals } from '../../lib/security/guardStatus';
import { useViewStore } from '../../lib/viewStore';
import { styles } from '../labels.styles';
import { PinnedLabel } from '../PinnedLabel';

interface GuardLabelProps {
  /** What it stands for. */
  guard: Guard;
  /** Alerts and motion. */
  signals: Signals;
  /** What there is room for while it is in order. Anything else always has its words. */
  whenCalm: CalmLabel;
}

const TONES: Record<GuardStatus, Tone> = {
  quiet: 'muted',
  secure: 'success',
  motion: 'accent',
  silent: 'muted',
  unlocked: 'warning',
  open: 'warning',
  alert: 'danger',
};
const OVER_OPENING_M = 2.25;

const listAll = (members: LiveAccessory[]) => members;

export const GuardLabel = memo(function GuardLabel({ guard, signals, whenCalm }: GuardLabelProps) {
  const { level, x, y, accessoryIds, opening } = guard;
  const members = useAccessories(accessoryIds, listAll);
  const isSought = useViewStore(({ deviceId }) => accessoryIds.includes(deviceId ?? ''));
  const format = useFormat();
  const palette = usePalette();
  const commands = useCommands();
  const now = useNow();
  const [first] = members;
  if (!first) return null;

  const status = getGuardStatus(members, signals);
  const isCalm = status === 'quiet' || status === 'secure';
  const isWanted = isSought || !isCalm;
  if (!isWanted && whenCalm === 'nothing') return null;

  const tone = TONES[status];
  const words = [...new Set(members.map((member) => describeGuard(member, signals, now, format)))];
  const urgent = members.find((member) => getGuardStatus([member], signals) === status) ?? first;
  // Of a closed and locked door, the lock says more.
  const telling = status === 'secure' ? members.at(-1)! : urgent;
  const hasWords =
    isWanted || (whenCalm === 'words' && (status === 'secure' || first.type === 'alarm'));
  const icon = status === 'motion' ? 'motion-sensor' : getAccessoryLook(telling, palette).icon;
  const look = {
    backgroundColor: status === 'alert' ? palette.dangerTint : palette.surface,
    borderColor: isCalm ? palette.border : palette[tone],
  };

  return (
    <PinnedLabel
      testID={`label-guard-${first.id}`}
      label={[first.name, ...words].join(', ')}
      pin={{ level, x, y, height: opening ? OVER_OPENING_M : 0.3, sits: 'above' }}
      rank={isSought ? RANK.sought : RANK.guard + GUARD_STATUSES.indexOf(status)}
      onPress={() => commands.tap(members.at(-1)!.id)}
      style={[styles.pill, look, !hasWords && styles.disc, status === 'silent' && styles.dashed]}
    >
      <Icon name={icon} size={16} tone={tone} />
      {hasWords && (
        <View style={styles.words}>
          <Text variant="axis" tone="muted" numberOfLines={1}>
            {first.name}
          </Text>
          <Text variant="tag" numberOfLines={2}>
            {words.join(' · ')}
          </Text>
        </View>
      )}
    </PinnedLabel>
  );
});
