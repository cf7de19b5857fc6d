import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../Icon';

export interface SegmentedOption<T> {
  /** Given to `onChange`. */
  value: T;
  /** On its chip. */
  label: string;
  /** Before the label. */
  icon?: IconName;
  /** For end-to-end tests. */
  testID?: string;
}

export interface SegmentedProps<T> {
  /** The group's accessible name. */
  label: string;
  /** One chip each. They wrap. */
  options: readonly SegmentedOption<T>[];
  /** Undefined selects none. */
  value: T | undefined;
  /** Also for the one already selected. */
  onChange(value: T): void;
  /** It switches views, rather than setting a value. */
  isTabs?: boolean;
  /** Of every chip. */
  disabled?: boolean;
  /** Of the row. */
  style?: StyleProp<ViewStyle>;
}
