import type { Tone } from '@/theme';

import type { IconName } from '../Icon';
import type { TappableProps } from '../Tappable';

export interface ChipProps extends Omit<TappableProps, 'children' | 'role'> {
  /** The accessible name, where the visible label does not say enough. */
  spokenLabel?: string;
  /** Before the label. */
  icon?: IconName;
  /** While it is not selected. */
  iconTone?: Tone;
  /** Tinted, with an accent border. */
  isSelected: boolean;
  /** `checkbox` unless given. For one choice of several, use `Segmented`. */
  role?: 'checkbox' | 'radio' | 'tab';
}
