import type { ReactNode } from 'react';

import type { IconName } from '../Icon';

export interface EmptyStateProps {
  /** Above the words. */
  icon: IconName;
  /** What is the matter. */
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons that do it. */
  children?: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}
