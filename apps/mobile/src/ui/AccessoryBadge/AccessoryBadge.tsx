import { View } from 'react-native';

import { usePalette } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './AccessoryBadge.styles';
import type { AccessoryBadgeProps } from './AccessoryBadge.typings';
import { getAccessoryLook } from './accessoryLook';

/** An accessory's state as a disc, or as a pill when it carries a value. */
export function AccessoryBadge({ accessory, size = 40, value }: AccessoryBadgeProps) {
  const palette = usePalette();
  const { icon, ink, fill, line, isDashed } = getAccessoryLook(accessory, palette);
  const look = {
    minWidth: size,
    height: size,
    backgroundColor: fill,
    borderColor: accessory.pending ? palette.accent : line,
  };
  return (
    <View style={[styles.badge, look, isDashed && styles.dashed, !!value && styles.pill]}>
      <Icon name={icon} size={Math.round(size * (value ? 0.45 : 0.54))} color={ink} />
      {!!value && (
        <Text variant="tag" allowFontScaling={false} numberOfLines={1}>
          {value}
        </Text>
      )}
    </View>
  );
}
