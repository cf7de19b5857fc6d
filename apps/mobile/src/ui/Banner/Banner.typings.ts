import type { ReactNode } from 'react';

import type { CardTint } from '../Card';
import type { IconName } from '../Icon';

export interface BannerProps {
  /** One sentence. */
  text: string;
  /** A second line, which makes the first a heading. */
  detail?: string;
  /** Before the words. */
  icon: IconName;
  /** How much it matters. */
  tint: CardTint;
  /** Outlined buttons. */
  children?: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}
