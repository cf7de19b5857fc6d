import type { ReactNode } from 'react';

export interface PullUpPanelProps {
  /** At rest, in points, the grip included. */
  lowHeight: number;
  /** When pulled up. Its content scrolls from there. */
  highHeight: number;
  /** Which of the two it is at. */
  isRaised: boolean;
  /** A drag, or a tap on the grip. */
  onRaisedChange(isRaised: boolean): void;
  /** If given, it can be dragged off the screen. */
  onClose?(): void;
  /** Plain views: the panel scrolls them. */
  children: ReactNode;
}
