import { View } from 'react-native';

import { Text } from '../Text';
import { styles } from './Section.styles';
import type { SectionProps } from './Section.typings';

export function Section({ title, caption, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
