import { View } from 'react-native';

import { usePalette } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './EmptyState.styles';
import type { EmptyStateProps } from './EmptyState.typings';

export function EmptyState({ icon, title, message, children, testID }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View testID={testID} style={styles.state}>
      <View style={[styles.disc, { backgroundColor: palette.accentTint }]}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
