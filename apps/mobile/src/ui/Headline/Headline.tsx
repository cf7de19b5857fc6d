import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { styles } from './Headline.styles';

interface HeadlineProps {
  /** Announced as a heading. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** The title's type. `heading` unless given. */
  variant?: ComponentProps<typeof Text>['variant'];
  /** 1 for the main heading of a screen. */
  level?: 1 | 2;
  /** Before the title. */
  leading?: ReactNode;
  /** Buttons after the title. */
  children?: ReactNode;
}

/** The first line of a screen, a section or a panel. */
export function Headline(props: HeadlineProps) {
  const { title, caption, variant = 'heading', level = 2, leading, children } = props;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.words}>
        <Text variant={variant} role="heading" aria-level={level}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
