import type { ReactNode } from 'react';

export interface ScreenHeaderProps {
  /** Announced as the main heading. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Shows a back arrow, on a screen that is one level deep. */
  onBack?(): void;
}
