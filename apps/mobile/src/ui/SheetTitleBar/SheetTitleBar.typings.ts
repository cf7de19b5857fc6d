import type { ReactNode } from 'react';

export interface SheetTitleBarProps {
  /** Its heading and accessible name. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** Before the title. */
  leading?: ReactNode;
  /** The cross, and every other way of closing. */
  onClose(): void;
}
