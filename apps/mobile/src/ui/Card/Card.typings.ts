import type { ViewProps } from 'react-native';

export type CardTint = 'accent' | 'success' | 'warning' | 'danger';

export interface CardProps extends ViewProps {
  /** A plain surface unless given. */
  tint?: CardTint;
}
