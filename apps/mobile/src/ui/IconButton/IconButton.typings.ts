import type { Tone } from '@/theme';

import type { IconName } from '../Icon';
import type { TappableProps } from '../Tappable';

export interface IconButtonProps extends Omit<TappableProps, 'children'> {
  /** All that shows. The label is only spoken. */
  icon: IconName;
  /** Of the icon. */
  tone?: Tone;
  /** `plain` unless given. */
  variant?: 'plain' | 'outlined';
}
