import type { ReactNode } from 'react';

export interface SheetProps {
  /** Its heading and accessible name. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** Before the title. */
  leading?: ReactNode;
  /** A tap on the scrim or the cross, Back, Escape, or a drag down. */
  onClose(): void;
  /** The scrolling body. */
  children: ReactNode;
  /** For end-to-end tests. */
  testID?: string;
}
