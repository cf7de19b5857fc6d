import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { hasLowBattery, togglesOnTap } from '@/domain/accessory/accessoryRules';
import { shortenName } from '@/domain/rooms/shortName';
import { getAlert } from '@/domain/security/securityStatus';
import { describeState } from '@/hooks/format/describeState';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useCommands, useLink } from '@/hooks/useSession';
import { openControls } from '@/store/promptStore';
import { usePalette } from '@/theme';
import { getAccessoryIcon, getAccessoryLook } from '@/ui/AccessoryBadge';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { describeBattery } from '../../lib/describeBattery';
import { styles } from './DeviceTile.styles';

interface DeviceTileProps {
  /** Nothing shows if the platform no longer has it. */
  id: string;
  /** Says which room it is in, for a card that mixes rooms. */
  showsRoom?: boolean;
  /** Its place in the grid. */
  style: StyleProp<ViewStyle>;
}

/** A tap follows the tap rule, and a long press opens the controls. */
export const DeviceTile = memo(function DeviceTile({ id, showsRoom, style }: DeviceTileProps) {
  const format = useFormat();
  const { t } = format;
  const palette = usePalette();
  const commands = useCommands();
  const isLive = useLink() === 'live';
  const accessory = useAccessory(id);
  const roomName = useHomeRooms().byAccessoryId.get(id)?.name;
  if (!accessory) return null;

  const { name, type, state, reachable, pending } = accessory;
  const look = getAccessoryLook(accessory, palette);
  const isLit = type === 'light' && state.on === true;
  const isLow = hasLowBattery(state);
  let { ink, fill } = look;
  if (isLit) [ink, fill] = [palette.lampInk, palette.lampTint];
  else if (getAlert(accessory)) [ink, fill] = [palette.danger, palette.dangerTint];
  else if (fill === palette.surface && reachable) fill = palette.inset;
  const restingLine = reachable ? fill : palette.outline;

  const caption = [
    showsRoom && roomName,
    isLive ? describeState(accessory, format) : t('common.notConnected'),
    describeBattery(accessory, format),
  ].filter(Boolean);
  const isSwitch = togglesOnTap(accessory) && state.on !== undefined;

  return (
    <Tappable
      testID={`tile-${id}`}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isSwitch ? state.on : undefined}
      label={[name, ...caption].join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('rooms.openControls') }]}
      onAccessibilityAction={() => openControls(id)}
      onPress={() => commands.tap(id)}
      onLongPress={() => openControls(id)}
      style={[
        styles.tile,
        style,
        !reachable && styles.silent,
        { backgroundColor: fill, borderColor: pending ? palette.accent : restingLine },
      ]}
    >
      <Icon name={isLive ? look.icon : getAccessoryIcon(accessory)} size={20} color={ink} />
      <View style={styles.words}>
        <Text variant="label" tone={reachable ? 'text' : 'muted'}>
          {roomName ? shortenName(name, roomName) : name}
        </Text>
        <Text variant="small" tone={isLow && fill === palette.inset ? 'warning' : 'muted'}>
          {caption.join(' · ')}
        </Text>
      </View>
    </Tappable>
  );
});
