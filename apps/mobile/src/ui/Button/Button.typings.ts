import type { IconName } from '../Icon';
import type { TappableProps } from '../Tappable';

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  /** The accessible name, where the visible label does not say enough. */
  spokenLabel?: string;
  /** Before the label. */
  icon?: IconName;
  /** `outlined` unless given. A screen has one filled button at most. */
  variant?: 'filled' | 'outlined' | 'text';
  /** For an action that destroys something. */
  isDanger?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}
