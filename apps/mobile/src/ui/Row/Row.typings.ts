import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

export interface RowProps {
  /** Wraps. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** `muted` unless given. */
  captionTone?: Tone;
  /** An icon or badge. */
  leading?: ReactNode;
  /** A control. Without one, a pressable row shows a chevron. */
  trailing?: ReactNode;
  /** Makes all but the trailing control a button. */
  onPress?(): void;
  /** For end-to-end tests. */
  testID?: string;
}
