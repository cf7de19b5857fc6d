import type { ReactNode } from 'react';

import type { SheetHeaderProps } from '../SheetHeader';

export interface SheetProps extends SheetHeaderProps {
  /** The scrolling body. */
  children: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}
