import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. */
  label: string;
  /** A tap, a click, Enter or the space bar. */
  onPress(): void;
  /** Of the pressable area. */
  style?: StyleProp<ViewStyle>;
  /** What it looks like. */
  children?: ReactNode;
}
