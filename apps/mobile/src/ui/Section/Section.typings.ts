import type { ReactNode } from 'react';

export interface SectionProps {
  /** Announced as a heading. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Stacked below. */
  children?: ReactNode;
}
