import type { ReactNode } from 'react';

import type { SheetTitleBarProps } from '../SheetTitleBar';

export interface SheetProps extends SheetTitleBarProps {
  /** The scrolling body. */
  children: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}
