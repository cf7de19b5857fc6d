import { memo } from 'react';
import { View } from 'react-native';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Point } from '@/domain/plan/plan.schema';
import { usePalette } from '@/theme';
import { getAccessoryIcon } from '@/ui/AccessoryBadge';
import { Icon } from '@/ui/Icon';

import { styles } from '../placement.styles';

/** Given a point of its parent, it floats centred on that. */
interface DeviceDotProps extends Partial<Point> {
  /** Only what it is shows here, never its state. */
  accessory: AccessoryInfo;
  /** Chosen, or being dragged. */
  isInHand?: boolean;
  /** For end-to-end tests. */
  testID?: string;
}

export const DeviceDot = memo(function DeviceDot(props: DeviceDotProps) {
  const { accessory, isInHand, x, y, testID } = props;
  const palette = usePalette();
  const look = isInHand
    ? { backgroundColor: palette.button, borderColor: palette.button }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <View
      testID={testID}
      style={[styles.dot, look, x !== undefined && [styles.floating, { left: x, top: y }]]}
    >
      <Icon
        name={getAccessoryIcon(accessory)}
        size={20}
        color={isInHand ? palette.onButton : palette.text}
      />
    </View>
  );
});
